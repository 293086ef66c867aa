import { range } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { DAY, MINUTE, toIso } from '../../core/clock';
import { toLocalIso } from '../../core/localTime';
import { timeIn, type PlaceDay } from '../../core/outdoors/placeDay';
import { dateOfDay } from '../../core/query/days';

function workOutDay(zone: string, day: number) {
  const [from, to] = [day, day + 1].map((each) => DateTime.fromISO(dateOfDay(each), { zone })) as [
    DateTime,
    DateTime,
  ];
  const [start, end] = [from.toMillis(), to.toMillis()];
  const change =
    from.offset === to.offset
      ? undefined
      : range(start, end + 1, 15 * MINUTE).find(
          (instant) => from.zone.offset(instant) === to.offset,
        );
  const placeDay: PlaceDay = {
    date: dateOfDay(day),
    from: toLocalIso(start, Math.round(from.offset)),
    to: toLocalIso(end, Math.round(to.offset)),
    clocksChangeAt: change === undefined ? null : toIso(change),
  };
  return { placeDay, start, end };
}

// Asking a zone is slow, and a reply holds hundreds of times.
const knownDays = new LRUCache<string, ReturnType<typeof workOutDay>, [string, number]>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) => workOutDay(...context),
});

/** Tells the time at a place. Days are counted from 1970. */
export function placeClock(zone: string, now: number) {
  const known = (day: number) => knownDays.memo(`${zone} ${day}`, { context: [zone, day] });
  function dayOf(instant: number): number {
    const utcDay = Math.floor(instant / DAY);
    const { start, end } = known(utcDay);
    return utcDay - Number(instant < start) + Number(instant >= end);
  }
  return {
    now,
    today: dayOf(now),
    days: (first: number, count: number) =>
      range(first, first + count).map((day) => known(day).placeDay),
    startOf: (day: number) => known(day).start,
    timeOf: (instant: number) => timeIn(known(dayOf(instant)).placeDay, instant),
  };
}

export type PlaceClock = ReturnType<typeof placeClock>;
