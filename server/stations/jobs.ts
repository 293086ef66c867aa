import { groups } from 'd3-array';
import { DAY, floorTo, HOUR } from '../../core/clock';
import { followedPoints } from '../places/store';
import type { Context } from '../platform/context';
import { defineJob } from '../platform/job';
import { fetchLatestReports, fetchObservations, fetchStationList } from '../providers/metar/client';
import { stationIdsOf, type Site } from './choice';
import { deleteOldObservations, saveObservations } from './observations';
import * as store from './store';

const BACKFILL_DAYS = 14;
/** Reports arrive late and get corrected, so hours already fetched are asked for again. */
const OVERLAP = HOUR;
// At three reports an hour, this many still fit in one answer.
const STATION_HOURS_PER_REQUEST = 120;
/** A longer gap is filled one station at a time. */
const LONGEST_SHARED_GAP = 12 * HOUR;

const recentFrom = (now: number) => floorTo(now, HOUR) - OVERLAP;
const isBehind = (fetchedUntil: number | null, now: number) =>
  (fetchedUntil ?? 0) < now - LONGEST_SHARED_GAP;

async function fetchAndSave(ctx: Context, ids: string[], from: number, now: number) {
  await saveObservations(ctx.db, await fetchObservations(ctx, ids, from, now));
  await store.markFetched(ctx.db, ids, now);
}

/** Fetches the past of a station that is newly followed, or was missed during a long outage. */
export const backfillJob = defineJob<{ stationId: string }>({
  name: 'stations.backfill',
  timeLimitSeconds: 300,
  async run(ctx, { stationId }) {
    const now = ctx.clock.now();
    const fetchedUntil = await store.fetchedUntil(ctx.db, stationId);
    if (!isBehind(fetchedUntil, now)) return;
    const from = recentFrom(Math.max(fetchedUntil ?? 0, now - BACKFILL_DAYS * DAY));
    await fetchAndSave(ctx, [stationId], from, now);
  },
});

async function queueBackfills(ctx: Context, stations: store.FollowedStation[], now: number) {
  for (const { id, fetchedUntil } of stations) {
    if (isBehind(fetchedUntil, now)) await ctx.queue.send(backfillJob, { stationId: id });
  }
}

export async function followStationsOf(ctx: Context, sites: readonly Site[]): Promise<void> {
  const now = ctx.clock.now();
  const followed = await store.followStations(ctx.db, await stationIdsOf(ctx.db, sites), now);
  await queueBackfills(ctx, followed, now);
}

export const observeJob = defineJob({
  name: 'stations.observe',
  everySeconds: 600,
  timeLimitSeconds: 540,
  async run(ctx) {
    const now = ctx.clock.now();
    const stations = await store.followedStations(ctx.db, now);
    await queueBackfills(ctx, stations, now);

    const byFirstHour = groups(
      stations.filter(({ fetchedUntil }) => !isBehind(fetchedUntil, now)),
      ({ fetchedUntil }) => recentFrom(Math.min(fetchedUntil ?? now, now)),
    );
    const batches = [];
    for (const [from, alike] of byFirstHour) {
      const ids = alike.map(({ id }) => id);
      const perRequest = Math.floor(STATION_HOURS_PER_REQUEST / Math.ceil((now - from) / HOUR + 1));
      while (ids.length) batches.push(fetchAndSave(ctx, ids.splice(0, perRequest), from, now));
    }
    // A batch that fails must not cost the others theirs.
    await Promise.allSettled(batches);
    await Promise.all(batches);
  },
});

/** Learns which stations exist and which are reporting, then follows the best one for each place. */
export const rollCallJob = defineJob({
  name: 'stations.roll-call',
  everySeconds: 3600,
  timeLimitSeconds: 600,
  retries: 3,
  retryDelaySeconds: 60,
  async run(ctx) {
    const { db } = ctx;
    const now = ctx.clock.now();
    const isFirstToday = ((await store.newestReportTime(db)) ?? 0) < floorTo(now, DAY);
    try {
      if (isFirstToday) await store.saveStations(db, await fetchStationList(ctx));
      await store.saveRollCall(db, await fetchLatestReports(ctx), now);
    } finally {
      await followStationsOf(ctx, await followedPoints(ctx));
    }
  },
});

export const retentionJob = defineJob({
  name: 'stations.retention',
  everySeconds: 3600,
  timeLimitSeconds: 600,
  run: ({ db, clock }) => deleteOldObservations(db, clock.now()),
});
