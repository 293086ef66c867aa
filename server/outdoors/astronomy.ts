import { LRUCache } from 'lru-cache';
import type { Astronomy } from '../../core/api/outdoors/astronomy';
import type { TabHead } from '../../core/api/outdoors/tab';
import type { SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import { feed } from './feeds';
import { mapPart, readFeed } from './parts';
import type { PlaceClock } from './placeClock';
import { magneticLatitude } from './sky/magneticLatitude';
import { moonQuarters, skyDay } from './sky/skyDay';

/** Enough for tonight, and for a saved copy to last a weekend out of reach. */
const DAYS_SHOWN = 3;
const QUARTERS_SHOWN = 5;
/** Two days back and three ahead. */
const KP_PERIODS_SHOWN = 40;

const almanacOf = (place: SavedPlace, clock: PlaceClock, firstDay: number) => ({
  days: clock.days(firstDay, DAYS_SHOWN).map((day) => skyDay(place, day)),
  quarters: moonQuarters(clock.startOf(firstDay), QUARTERS_SHOWN).map(({ quarter, time }) => ({
    quarter,
    time: clock.timeOf(time),
  })),
  magneticLatitude: magneticLatitude(place),
});

const almanacs = new LRUCache<string, ReturnType<typeof almanacOf>, Parameters<typeof almanacOf>>({
  max: 5000,
  memoMethod: (_key, _stale, { context }) => almanacOf(...context),
});

export async function astronomyAt(
  ctx: Context,
  place: SavedPlace,
  clock: PlaceClock,
  firstDay: number,
): Promise<Omit<Astronomy, keyof TabHead>> {
  const [kp, scales, bulletins] = await Promise.all([
    readFeed(ctx, feed('kp')),
    readFeed(ctx, feed('scales')),
    readFeed(ctx, feed('bulletins')),
  ]);
  const inLocalTime = <Row extends { time: number }>(row: Row) => ({
    ...row,
    time: clock.timeOf(row.time),
  });
  return {
    ...almanacs.memo(`${place.lat} ${place.lon} ${place.timeZone} ${firstDay}`, {
      context: [place, clock, firstDay],
    }),
    kp: mapPart(kp, (periods) => periods.slice(-KP_PERIODS_SHOWN).map(inLocalTime)),
    scales: mapPart(scales, inLocalTime),
    bulletins: mapPart(bulletins, (all) =>
      all
        .filter(({ until }) => until > clock.now)
        .map((bulletin) => ({
          ...bulletin,
          issuedAt: clock.timeOf(bulletin.issuedAt),
          until: clock.timeOf(bulletin.until),
        })),
    ),
  };
}
