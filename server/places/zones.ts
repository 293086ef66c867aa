import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';
import { MINUTE } from '../../core/clock';
import { toLocalIso } from '../../core/localTime';

/** Today's zones change their clocks only on a quarter of an hour. */
const STEADY_FOR = 15 * MINUTE;

// Asking Intl costs more than the rest of describing a place or an alert.
const offsets = new LRUCache<string, number, { zone: string; instant: number }>({
  max: 20_000,
  memoMethod: (_key, _stale, { context }) => IANAZone.create(context.zone).offset(context.instant),
});

/** Minutes ahead of UTC. */
export const offsetIn = (zone: string, instant: number): number =>
  offsets.memo(`${zone} ${Math.floor(instant / STEADY_FOR)}`, { context: { zone, instant } });

export const localIso = (instant: number, zone: string): string =>
  toLocalIso(instant, offsetIn(zone, instant));
