import { MINUTE } from '../clock';
import { modulo } from '../numbers';

export const MINUTES_A_DAY = 24 * 60;
export const QUIET_HOURS_FORM = 'Give two different times on the 24-hour clock, like 22:00-07:00.';

/** Minutes after local midnight. `end` is before `start` when the hours cross midnight. */
export interface QuietHours {
  start: number;
  end: number;
}

function readMinutes(text = ''): number | null {
  const [, hour, minute = 0] = /^([01]?\d|2[0-4])(?:[:.]([0-5]\d))?$/.exec(text.trim()) ?? [];
  const minutes = Number(hour) * 60 + Number(minute);
  return minutes <= MINUTES_A_DAY ? minutes % MINUTES_A_DAY : null;
}

export function readQuietHours(text: string | null): QuietHours | null {
  const [start, end, ...rest] = (text ?? '').split(/[-–—]|to/i).map(readMinutes);
  return start == null || end == null || start === end || rest.length ? null : { start, end };
}

const writeMinutes = (minutes: number) => new Date(minutes * MINUTE).toISOString().slice(11, 16);

export const writeQuietHours = ({ start, end }: QuietHours): string =>
  `${writeMinutes(start)}-${writeMinutes(end)}`;

export function isQuietAt(quietHours: string | null, instant: number, offsetMin: number): boolean {
  const hours = readQuietHours(quietHours);
  if (!hours) return false;
  const sinceStart = modulo(instant / MINUTE + offsetMin - hours.start, MINUTES_A_DAY);
  return sinceStart < modulo(hours.end - hours.start, MINUTES_A_DAY);
}
