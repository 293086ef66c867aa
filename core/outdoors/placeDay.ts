import { z } from 'zod';
import { isoTime } from '../api/fields';
import { offsetMinOf, toLocalIso } from '../localTime';

/** One of a place's days, with all that a phone needs to tell the time in it. */
export const placeDaySchema = z.object({
  date: z.iso.date(),
  from: isoTime,
  to: isoTime,
  clocksChangeAt: isoTime.nullable(),
});
export type PlaceDay = z.infer<typeof placeDaySchema>;

export const spanOf = ({ from, to }: PlaceDay) => ({
  start: Date.parse(from),
  end: Date.parse(to),
});

export function isWithin(day: PlaceDay, instant: number): boolean {
  const { start, end } = spanOf(day);
  return instant >= start && instant < end;
}

export function timeIn(
  { from, to, clocksChangeAt }: Omit<PlaceDay, 'date'>,
  instant: number,
): string {
  const hasChanged = clocksChangeAt !== null && instant >= Date.parse(clocksChangeAt);
  return toLocalIso(instant, offsetMinOf(hasChanged ? to : from));
}

/** From midnight to midnight, both included. */
export function instantsOf(day: PlaceDay, step: number): number[] {
  const { start, end } = spanOf(day);
  return Array.from({ length: Math.floor((end - start) / step) + 1 }, (_, i) => start + i * step);
}

/** Reads a curve that was sampled at `instantsOf`. Null outside the day and in a gap. */
export function curveAt(
  day: PlaceDay,
  curve: readonly (number | null)[],
  instant: number,
): number | null {
  const { start, end } = spanOf(day);
  const position = ((instant - start) / (end - start)) * (curve.length - 1);
  const [before, after] = [curve[Math.floor(position)], curve[Math.ceil(position)]];
  return before == null || after == null ? null : before + (after - before) * (position % 1);
}
