import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import { DAY, HOUR, MINUTE } from '../../core/clock';
import { toLocalIso } from '../../core/localTime';
import { partsOfDay } from '../../core/query/days';

const midnights = new LRUCache<string, number, { zone: IANAZone; day: number }>({
  max: 20_000,
  memoMethod(_key, _stale, { context: { zone, day } }) {
    const { year, month, date } = partsOfDay(day);
    return Math.ceil(DateTime.fromObject({ year, month, day: date }, { zone }).toMillis() / HOUR);
  },
});

/** Converts between a zone's days and whole UTC hours, both counted from 1970. */
export function zoneHours(name: string) {
  const zone = IANAZone.create(name);
  const offsets = new Map<number, number>();
  const exactOffset = (hour: number) => {
    const offset = offsets.get(hour) ?? Math.round(zone.offset(hour * HOUR));
    offsets.set(hour, offset);
    return offset;
  };
  // Asking the zone is slow, so it is asked hour by hour only on a day when the clocks change.
  const offsetAt = (hour: number) => {
    const midnight = Math.floor(hour / 24) * 24;
    return exactOffset(exactOffset(midnight) === exactOffset(midnight + 24) ? midnight : hour);
  };

  return {
    timeOf: (hour: number) => toLocalIso(hour * HOUR, offsetAt(hour)),
    dayOf: (instant: number) => Math.floor((instant + zone.offset(instant) * MINUTE) / DAY),
    firstHourOf(day: number): number {
      return midnights.memo(`${name} ${day}`, { context: { zone, day } });
    },
  };
}

export type ZoneHours = ReturnType<typeof zoneHours>;

export const utcYearOf = (hour: number): number => new Date(hour * HOUR).getUTCFullYear();
