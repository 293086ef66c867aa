import { DAY, HOUR, MINUTE } from './clock';
import { DASH } from './units';

/**
 * A time as a place's clocks show it: ISO text with the place's offset, a bare date, or an instant
 * with an offset. Zone names are never used, since phones' zone tables disagree and can throw.
 */
export type LocalTime = string | { instant: number; offsetMin: number };
export type ClockFormat = '12h' | '24h';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const pad = (value: number) => String(value).padStart(2, '0');

/** Minutes east of UTC that ISO text carries. */
export function offsetMinOf(iso: string): number {
  const match = /T.*([+-])(\d\d):?(\d\d)$/.exec(iso);
  if (!match) return 0;
  return (match[1] === '-' ? -1 : 1) * (Number(match[2]) * 60 + Number(match[3]));
}

/** A Date whose UTC fields read as the place's clock. */
function wallClock(time: LocalTime): Date {
  return typeof time === 'string'
    ? new Date(Date.parse(time) + offsetMinOf(time) * MINUTE)
    : new Date(time.instant + time.offsetMin * MINUTE);
}

/** "2026-06-26T22:00:00-04:00" */
export function toLocalIso(instant: number, offsetMin: number): string {
  const size = Math.abs(offsetMin);
  const offset = `${offsetMin < 0 ? '-' : '+'}${pad(Math.floor(size / 60))}:${pad(size % 60)}`;
  return wallClock({ instant, offsetMin }).toISOString().slice(0, 19) + offset;
}

/** "2026-06-26" */
export const localDate = (time: LocalTime): string => wallClock(time).toISOString().slice(0, 10);

export const localHour = (time: LocalTime): number => wallClock(time).getUTCHours();

/** "45 min", "3 h 20 min", "4 days" */
export function formatDuration(span: number | null | undefined): string {
  if (span == null) return DASH;
  const minutes = Math.round(Math.abs(span) / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 48 * 60) return `${Math.floor(minutes / (24 * 60))} days`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** "just now", "12 min ago", "8 h ago", "3 days ago" */
export function formatAge(age: number): string {
  if (age < MINUTE) return 'just now';
  return `${formatDuration(age - (age % (age < HOUR ? MINUTE : HOUR)))} ago`;
}

const orDash = (write: (wall: Date) => string) => (time: LocalTime | null | undefined) =>
  time == null ? DASH : write(wallClock(time));

const longWeekday = (wall: Date) => WEEKDAYS[wall.getUTCDay()] ?? DASH;
const weekday = (wall: Date) => longWeekday(wall).slice(0, 3);
const date = (wall: Date) => `${MONTH_NAMES[wall.getUTCMonth()]?.slice(0, 3)} ${wall.getUTCDate()}`;

/** Whole days from the place's today to `time`. `now` carries the place's offset at present. */
export const daysFromToday = (time: LocalTime, now: LocalTime): number =>
  Math.round((Date.parse(localDate(time)) - Date.parse(localDate(now))) / DAY);

export function timesFor(format: ClockFormat) {
  const hourOf12 = (wall: Date) => wall.getUTCHours() % 12 || 12;
  const half = (wall: Date) => (wall.getUTCHours() < 12 ? 'AM' : 'PM');
  const clock = (wall: Date) =>
    format === '24h'
      ? `${pad(wall.getUTCHours())}:${pad(wall.getUTCMinutes())}`
      : `${hourOf12(wall)}:${pad(wall.getUTCMinutes())} ${half(wall)}`;

  return {
    /** "14:05" or "2:05 PM" */
    clock: orDash(clock),
    /** "14:00" or "2 PM". Keeps the minutes where a zone's hours fall on the half. */
    hour: orDash((wall) =>
      format === '12h' && !wall.getUTCMinutes() ? `${hourOf12(wall)} ${half(wall)}` : clock(wall),
    ),
    /** "Fri" */
    weekday: orDash(weekday),
    /** "Friday" */
    longWeekday: orDash(longWeekday),
    /** "Jun 26" */
    date: orDash(date),
    /** "Jun 26, 2026" */
    fullDate: orDash((wall) => `${date(wall)}, ${wall.getUTCFullYear()}`),
    /** "Fri 14:05" */
    weekdayClock: orDash((wall) => `${weekday(wall)} ${clock(wall)}`),
    /** "Jun 26, 14:05" */
    dateClock: orDash((wall) => `${date(wall)}, ${clock(wall)}`),
    /** "Today", or else "Fri" */
    day: (time: LocalTime, now: LocalTime) =>
      daysFromToday(time, now) === 0 ? 'Today' : weekday(wallClock(time)),
  };
}

export type Times = ReturnType<typeof timesFor>;
