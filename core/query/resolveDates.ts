import { clamp, modulo } from '../numbers';
import { dayAt, daysInMonth, partsOfDay, weekdayOf } from './days';
import { namesOf, RECORD_START, WEEKDAYS, type DateWord, type Query } from './language';

/** Its first and last day. */
type Period = [number, number];

const oneDay = (day: number): Period => [day, day];
const week = (monday: number): Period => [monday, monday + 6];
const wholeMonth = (year: number, month: number): Period => [
  dayAt(year, month),
  dayAt(year, month + 1) - 1,
];
const wholeYear = (year: number): Period => [dayAt(year), dayAt(year + 1) - 1];

function namedPeriods(today: number): Record<DateWord, Period> {
  const { year, month } = partsOfDay(today);
  const monday = today - weekdayOf(today);
  return {
    today: oneDay(today),
    yesterday: oneDay(today - 1),
    tomorrow: oneDay(today + 1),
    weekend: [monday + 5, monday + 6],
    'this-week': week(monday),
    'last-week': week(monday - 7),
    'next-week': week(monday + 7),
    'this-month': wholeMonth(year, month),
    'last-month': wholeMonth(year, month - 1),
    'this-year': wholeYear(year),
    'last-year': wholeYear(year - 1),
  };
}

function shifted(today: number, count: number, unit: string): number {
  if (unit === 'd' || unit === 'w') return today + count * (unit === 'w' ? 7 : 1);
  const { year, month, date } = partsOfDay(today);
  const target = month + count * (unit === 'y' ? 12 : 1);
  return dayAt(year, target, Math.min(date, daysInMonth(year, target)));
}

/** A weekday is the first such day from `earliest` on. */
function periodOf(date: string, today: number, earliest = today): Period {
  const named = namedPeriods(today);
  const word = namesOf(named).find((name) => name === date);
  if (word) return named[word];

  const weekday = WEEKDAYS.indexOf(date.replace('last-', ''));
  if (weekday >= 0) {
    const base = date.startsWith('last-') ? today - 7 : earliest;
    return oneDay(base + modulo(weekday - weekdayOf(base), 7));
  }

  const [, count, unit] = /^([-+]\d+)(\w+)$/.exec(date) ?? [];
  if (unit)
    return oneDay(clamp(shifted(today, Number(count), unit), dayAt(0), dayAt(9999, 12, 31)));

  const [year = 0, month, day] = date.split('-').map(Number);
  if (!month) return wholeYear(year);
  return day ? oneDay(dayAt(year, month, day)) : wholeMonth(year, month);
}

/** The first and last day, or null without dates. The start of the record is -Infinity. */
export function resolveDates(
  { from, to }: Pick<Query, 'from' | 'to'>,
  today: number,
): Period | null {
  if (from === null) return to === null ? null : [today, periodOf(to, today)[1]];
  const [first, endOfFirst] = from === RECORD_START ? oneDay(-Infinity) : periodOf(from, today);
  if (to === null) return [first, first < today ? today : endOfFirst];
  const [, last] = periodOf(to, today, Math.max(first, today));
  // "from monday to today" means the Monday that has passed.
  const looksBack = first > last && WEEKDAYS.includes(from.replace('last-', ''));
  return [looksBack ? first - 7 : first, last];
}
