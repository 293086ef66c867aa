import { greatest, median, pairs } from 'd3-array';
import {
  POOL_MEASURES,
  POOL_TREND_DAYS,
  type PoolMeasure,
  type Reservoir,
  type Reservoirs,
} from '../../core/api/outdoors/reservoirs';
import { DAY, HOUR } from '../../core/clock';
import type { SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import type { Sample } from '../providers/outdoors/reply';
import { feed } from './feeds';
import { offer, within } from './nearby';
import { mapPart, readFeed, readFeeds, waitingOn } from './parts';
import type { PlaceClock } from './placeClock';
import { hasHappened, readingOf, trendOf } from './samples';
import { chosenStationId } from './store';

const REACH_KM = 250;
const SILENT_AFTER = 3 * DAY;
const TREND_STEPS = [2 * HOUR, 6 * HOUR, 12 * HOUR];

export async function projectsNear(ctx: Context, place: SavedPlace) {
  const [list, chosenId] = await Promise.all([
    readFeed(ctx, feed('projects')),
    chosenStationId(ctx.db, place.id, 'reservoir'),
  ]);
  const silentBefore = Date.parse(list.fetchedAt ?? '') - SILENT_AFTER;
  return offer(
    mapPart(list, (projects) => within(projects, place, REACH_KM)),
    chosenId,
    ({ gauges }) => (gauges.elevation?.latest?.time ?? 0) > silentBefore,
  );
}

/** Some gauges are read once a day, which must not look like gaps. */
function stepFor(samples: Sample[]): number {
  const usual = median(pairs(samples, (a, b) => b.time - a.time)) ?? DAY;
  return TREND_STEPS.find((step) => step >= usual) ?? DAY;
}

export async function reservoirsAt(
  ctx: Context,
  place: SavedPlace,
  clock: PlaceClock,
): Promise<Pick<Reservoirs, 'projects' | 'trends'>> {
  const nearby = await projectsNear(ctx, place);
  const shown = nearby.data?.shown;
  if (!shown) return { projects: waitingOn(nearby), trends: waitingOn(nearby) };

  const gauges = POOL_MEASURES.flatMap((measure) => {
    const gauge = shown.gauges[measure];
    return gauge ? { measure, key: feed('pool', shown.district, gauge.seriesId, measure) } : [];
  });
  const files = await readFeeds(
    ctx,
    gauges.map(({ key }) => key),
  );
  const series = new Map(
    gauges.map(({ measure }, i) => [
      measure,
      files.data?.[i]?.filter(hasHappened(clock.now)) ?? [],
    ]),
  );

  const describe = ({ gauges: own, district, ...project }: typeof shown): Reservoir => {
    const latestOf = (measure: PoolMeasure) => {
      const known = [
        own[measure]?.latest ?? [],
        (project.id === shown.id && series.get(measure)?.at(-1)) || [],
      ].flat();
      const newest = greatest(known.filter(hasHappened(clock.now)), ({ time }) => time);
      return [measure, newest && readingOf(newest, clock)];
    };
    return { ...project, latest: Object.fromEntries(POOL_MEASURES.map(latestOf)) };
  };
  const trends = [...series]
    .filter(([, samples]) => samples.length)
    .map(([measure, samples]) => [
      measure,
      trendOf(samples, clock, POOL_TREND_DAYS * DAY, stepFor(samples)),
    ]);

  return {
    projects: mapPart(nearby, ({ options, isChosen }) => ({
      options: options.map(describe),
      shown: describe(shown),
      isChosen,
    })),
    trends: mapPart(files, () => Object.fromEntries(trends)),
  };
}
