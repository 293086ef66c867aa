import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { HOUR } from '../../core/clock';
import { toLocalIso } from '../../core/localTime';
import { localIso } from '../places/zones';

export interface LocalDay {
  date: string;
  /** The first whole UTC hour that begins in the day, and in the next. */
  from: number;
  to: number;
  /** Each of its hours, with the offset in force. */
  validTimes: string[];
}

const firstWholeHour = (midnight: DateTime) => Math.ceil(midnight.toMillis() / HOUR) * HOUR;

function daysFrom(zone: string, now: number, count: number): LocalDay[] {
  const days: LocalDay[] = [];
  let midnight = DateTime.fromMillis(now, { zone }).startOf('day');
  while (days.length < count) {
    const next = midnight.plus({ days: 1 }).startOf('day');
    const [from, to] = [firstWholeHour(midnight), firstWholeHour(next)];
    // Asking the zone is slow, so it is asked hour by hour only on a day when the clocks change.
    const steadyOffset = midnight.offset === next.offset ? next.offset : null;
    const validTimes = Array.from({ length: (to - from) / HOUR }, (_, i) =>
      steadyOffset === null
        ? localIso(from + i * HOUR, zone)
        : toLocalIso(from + i * HOUR, steadyOffset),
    );
    days.push({ date: midnight.toFormat('yyyy-MM-dd'), from, to, validTimes });
    midnight = next;
  }
  return days;
}

const recentDays = new LRUCache<string, { now: number; days: LocalDay[] }>({ max: 200 });

/** The zone's today and the days after it. Every forecast of a zone and hour has the same ones. */
export function localDays(zone: string, now: number, count: number): LocalDay[] {
  const known = recentDays.get(`${zone} ${count}`);
  if (known?.now === now) return known.days;
  const days = daysFrom(zone, now, count);
  recentDays.set(`${zone} ${count}`, { now, days });
  return days;
}
