import { resolveDates } from '../query/resolveDates';

/** When a question is asked, and which way it looks. */
export interface Moment {
  today: number;
  tense: 'past' | 'future' | null;
}

export interface Period {
  /** Dates of the query language. Both are null for the next 48 hours. */
  from: string | null;
  to: string | null;
  note?: string;
  /** Hours were asked for, and these are the days around them. */
  isHours?: boolean;
  /** For “2023 or 2024”: the two neighbours that were listed. */
  listed?: [Period, Period];
  /** For a date that was given without a year: the same date in any year. */
  inYear?(year: number): Period;
}

export const on = (date: string): Period => ({ from: date, to: date });

export const daysAway = (days: number): string =>
  ['yesterday', 'today', 'tomorrow'][days + 1] ?? `${days > 0 ? '+' : ''}${days}d`;

export const NEXT_48_HOURS: Period = { from: null, to: null };
export const WHOLE_RECORD: Period = { from: 'start', to: 'yesterday' };
export const WHOLE_YEARS: Period = { from: 'start', to: 'last-year' };
export const WHOLE_FORECAST: Period = { from: 'today', to: '+9d' };

export function daysOf(period: Period, today: number) {
  const [first, last] = resolveDates(period, today) ?? [today, today + 1];
  return { first, last, count: last - first + 1 };
}
