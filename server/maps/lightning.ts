import type { RequestOf } from '../../core/api/endpoint';
import {
  LIGHTNING_WINDOW,
  NEAREST_FLASH_KM,
  type getLightning,
  type Lightning,
} from '../../core/api/maps';
import { floorTo, MINUTE, SECOND, toIso } from '../../core/clock';
import { bearingDeg, distanceKm, type LatLon } from '../../core/geo';
import { nearestFlash, SATELLITE_LONS, SATELLITES, type Flash } from '../../core/lightning';
import { toWorld, type WorldPoint } from '../../core/mercator';
import { roundTo } from '../../core/numbers';
import { perContext, type Context } from '../platform/context';
import { mergeViews, thinned } from './flashes';
import { CHECK_EVERY, fetchLightningJob } from './jobs';
import { checkedSince, listStoredFiles, readFlashes, type StoredFile } from './lightningStore';

export const FILE_SPAN = 20 * SECOND;
export const SILENT_AFTER = 5 * MINUTE;
/** With no check in this time, nobody was looking and the files have yet to be caught up with. */
const IDLE_AFTER = 2 * MINUTE;

interface Period {
  fileCount: number;
  flashes: (Flash & WorldPoint)[];
}

const memory = perContext(() => ({ periods: new Map<number, Period>(), askedAt: -Infinity }));

const periodOf = ({ start }: StoredFile) => floorTo(start, FILE_SPAN);

/** Newest first. Only the periods that have gained a file are read again. */
async function recentFlashes(ctx: Context, files: StoredFile[]) {
  const known = memory(ctx).periods;
  const counts = new Map<number, number>();
  for (const period of files.map(periodOf)) counts.set(period, (counts.get(period) ?? 0) + 1);
  const changed = files.filter(
    (file) => known.get(periodOf(file))?.fileCount !== counts.get(periodOf(file)),
  );
  const read = changed.length
    ? await readFlashes(
        ctx.db,
        changed.map(({ start }) => start),
      )
    : [];

  const periods = new Map<number, Period>();
  for (const [period, fileCount] of counts) {
    const views = read.filter((file) => periodOf(file) === period);
    const merged = mergeViews(
      Object.fromEntries(views.map((file) => [file.satellite, file.flashes])),
    )
      .sort((a, b) => b.time - a.time)
      .map((flash) => Object.assign(flash, toWorld(flash)));
    periods.set(period, {
      fileCount,
      flashes: views.length ? merged : (known.get(period)?.flashes ?? []),
    });
  }
  memory(ctx).periods = periods;
  return ([] as Period['flashes']).concat(...[...periods.values()].map(({ flashes }) => flashes));
}

async function keepFetching(ctx: Context, now: number): Promise<void> {
  if (Math.abs(now - memory(ctx).askedAt) < CHECK_EVERY) return;
  memory(ctx).askedAt = now;
  for (const satellite of SATELLITES) await ctx.queue.send(fetchLightningJob, { satellite });
}

export async function lightningAround(
  ctx: Context,
  place: LatLon,
  range: RequestOf<typeof getLightning>['query'],
): Promise<Lightning> {
  const now = ctx.clock.now();
  await keepFetching(ctx, now);
  const isCaughtUp = (await checkedSince(ctx.db, now - IDLE_AFTER)).length === SATELLITES.length;
  const files = (await listStoredFiles(ctx.db, now - LIGHTNING_WINDOW)).filter(
    (file) => file.isReadable,
  );
  const reporting = SATELLITES.filter((satellite) =>
    files.some((file) => file.satellite === satellite && now - file.start < SILENT_AFTER),
  );
  const until = files[0] ? files[0].start + FILE_SPAN : now;
  const flashes = await recentFlashes(ctx, files);
  const nearest = nearestFlash(flashes, place, NEAREST_FLASH_KM);
  return {
    state: !isCaughtUp ? 'loading' : reporting.length ? 'current' : 'unavailable',
    observedUntil: files.length ? toIso(until) : null,
    satelliteLons: reporting.map((satellite) => SATELLITE_LONS[satellite]),
    flashes: thinned(flashes, range).map(({ lat, lon, time }) => [
      lat,
      lon,
      Math.round((until - time) / SECOND),
    ]),
    nearest: nearest && {
      distanceKm: roundTo(distanceKm(place, nearest), 1),
      bearingDeg: Math.round(bearingDeg(place, nearest)),
      time: toIso(nearest.time),
    },
  };
}
