import { DAY } from '../clock';
import { modulo } from '../numbers';

// A day is a whole number, counted from 1970-01-01. It belongs to no time zone.

/** `month` counts from 1. A month or date past its end runs on into the next. */
export const dayAt = (year: number, month = 1, date = 1): number =>
  new Date(0).setUTCFullYear(year, month - 1, date) / DAY;

export const dayOfDate = (date: string): number => Date.parse(date.slice(0, 10)) / DAY;

export function partsOfDay(day: number) {
  const date = new Date(day * DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, date: date.getUTCDate() };
}

export const padded = (value: number, width = 2): string => String(value).padStart(width, '0');

/** "-01-07" at index 1 × 32 + 7, since a result writes up to 10,000 dates. */
const DATE_ENDINGS = Array.from(
  { length: 13 * 32 },
  (_, i) => `-${padded(Math.floor(i / 32))}-${padded(i % 32)}`,
);

export function dateOfDay(day: number): string {
  const { year, month, date } = partsOfDay(day);
  return padded(year, 4) + DATE_ENDINGS[month * 32 + date];
}

export const daysInMonth = (year: number, month: number): number =>
  dayAt(year, month + 1) - dayAt(year, month);

/** Monday is 0. */
export const weekdayOf = (day: number): number => modulo(day + 3, 7);
