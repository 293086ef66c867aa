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

const TWO_DIGITS = Array.from({ length: 31 }, (_, i) => padded(i + 1));
// A result writes up to 10,000 dates in a row, so the month last written is remembered.
let lastMonth = { first: 0, end: 0, prefix: '' };

export function dateOfDay(day: number): string {
  if (!(day >= lastMonth.first && day < lastMonth.end)) {
    const { year, month, date } = partsOfDay(day);
    const first = Math.floor(day) - date + 1;
    lastMonth = {
      first,
      end: first + Math.max(28, date),
      prefix: `${padded(year, 4)}-${TWO_DIGITS[month - 1]}-`,
    };
  }
  return lastMonth.prefix + TWO_DIGITS[Math.floor(day) - lastMonth.first];
}

export const daysInMonth = (year: number, month: number): number =>
  dayAt(year, month + 1) - dayAt(year, month);

/** Monday is 0. */
export const weekdayOf = (day: number): number => modulo(day + 3, 7);
