import type { RequestOf } from '../../core/api/endpoint';
import { getRadarLoop, getRadarTile, type RadarLoop } from '../../core/api/radar';
import { HOUR, MINUTE, toIso } from '../../core/clock';
import { sum } from '../../core/numbers';
import { MAX_TILE_BYTES, tileBytes } from '../../core/radar/tileWindow';
import type { Context } from '../platform/context';
import { passingCache } from '../platform/passingCache';
import { HttpProblem, notFound } from '../platform/errors';
import { GzippedReply } from '../platform/gzippedReply';
import { enforceLimit } from '../platform/rateLimit';
import { route } from '../platform/route';
import { cutTileTask } from './cutTile';
import { readFeeds } from './feeds';
import { frameAt, LOOP_SPAN_MS, scanAt, slotTimes, type FrameChoice } from './frames';
import { watchFromMap } from './jobs';
import { parseScanName } from './scanName';
import { readSweepFacts, readTilts } from './store';
import type { SweepFacts } from './sweep';
import { readStoredTile, storeTile } from './tileStore';

// A loop that follows a moving view asks for about 24 every few seconds.
const NEW_TILES = { name: 'radar-tiles', max: 1200, windowMs: MINUTE };
const LONGEST_FILLING = 5 * MINUTE;

const recentSweeps = passingCache<SweepFacts[], string>(5 * MINUTE, ({ db, clock }) => ({
  max: 200,
  fetchMethod: (_key, _stale, { context: siteId }) =>
    readSweepFacts(db, siteId, clock.now() - LOOP_SPAN_MS, clock.now() + HOUR),
}));

const settledSlots = passingCache<RadarLoop['slots']>(5 * MINUTE, () => ({ max: 1000 }));

/** All but the last slot are the same for a radar's viewers, until its sweeps or the marks change. */
function slotsOf(
  ctx: Context,
  sweepsKey: string,
  sweeps: SweepFacts[],
  choice: FrameChoice | null,
  now: number,
) {
  const slotAt = (time: number) => ({
    time: toIso(time),
    frame: choice && frameAt(sweeps, time, choice),
  });
  const marks = slotTimes(now).slice(0, -1);
  const key = JSON.stringify([sweepsKey, marks[0], choice]);
  const settled = settledSlots(ctx).get(key) ?? marks.map(slotAt);
  settledSlots(ctx).set(key, settled);
  return [...settled, slotAt(now)];
}

const loopRoute = route(getRadarLoop, async (ctx, { query }) => {
  const { state, site, silentSite, newestAt, feed } = await watchFromMap(ctx, query, query.siteId);
  const now = ctx.clock.now();
  const key = `${feed?.siteId} ${feed?.revision} ${newestAt}`;
  const sweeps = feed ? await recentSweeps(ctx).forceFetch(key, { context: feed.siteId }) : [];
  const { product, moment, heightKm, tiltDeg } = query;
  const choice = site && { siteId: site.id, product, moment, heightKm, tiltDeg };
  const isUnfilled = feed !== undefined && (feed.filledAt ?? -Infinity) < feed.wantedSince;
  return {
    state,
    site,
    silentSite,
    newestScanTime: newestAt === null ? null : toIso(newestAt),
    isFilling: isUnfilled && now - feed.wantedSince < LONGEST_FILLING,
    tiltsDeg:
      scanAt(sweeps, newestAt ?? now, query.moment)?.sweeps.map(({ tiltDeg }) => tiltDeg) ?? [],
    slots: slotsOf(ctx, key, sweeps, choice, now),
  };
});

type TileRequest = RequestOf<typeof getRadarTile>;

async function cutAskedTile(ctx: Context, { params, query: window }: TileRequest) {
  const { siteId, moment } = params;
  const slice =
    params.slice === 'volume' || params.slice === 'tilt' ? params.slice : parseFloat(params.slice);
  if (tileBytes(window, slice === 'volume') > MAX_TILE_BYTES) {
    throw new HttpProblem(400, 'That tile is too large. Ask for fewer cells.');
  }
  const scan = parseScanName(params.scan);
  if (!scan || (slice !== 'tilt' && moment !== 'reflectivity')) throw notFound('radar tile');

  const [[feed], tilts] = await Promise.all([
    readFeeds(ctx.db, [siteId]),
    readTilts(ctx.db, params, scan.sweeps),
  ]);
  const isAsNamed =
    tilts.length === scan.sweeps.length &&
    sum(tilts.map(({ missingRays }) => missingRays)) === scan.missingRays;
  if (!feed?.site || !isAsNamed) throw notFound('radar scan');
  const { altitudeM } = feed.site;
  return ctx.threads.run(cutTileTask, { tilts, moment, slice, window, altitudeM });
}

const tiles = passingCache<Uint8Array, TileRequest>(LOOP_SPAN_MS, (ctx) => ({
  maxSize: 128 * 2 ** 20,
  sizeCalculation: ({ length }) => length + 500,
  async fetchMethod(name, _stale, { context }) {
    const tile = await cutAskedTile(ctx, context);
    await storeTile(ctx.db, name, tile, ctx.clock.now());
    return tile;
  },
}));

const tileRoute = route(getRadarTile, async (ctx, { params, query, user }) => {
  const name = JSON.stringify([params, query]);
  if (!tiles(ctx).has(name)) {
    const stored = await readStoredTile(ctx.db, name);
    if (stored) tiles(ctx).set(name, stored);
    else await enforceLimit(ctx, NEW_TILES, user.id);
  }
  return GzippedReply.immutable(await tiles(ctx).forceFetch(name, { context: { params, query } }));
});

export const radarRoutes = [loopRoute, tileRoute];
