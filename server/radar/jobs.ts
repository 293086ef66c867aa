import { setImmediate } from 'node:timers/promises';
import { MINUTE } from '../../core/clock';
import { distanceKm, type LatLon } from '../../core/geo';
import { followedPoints } from '../places/store';
import type { Context } from '../platform/context';
import { defineJob } from '../platform/job';
import { backfill } from './backfill';
import { chooseRadar, radarWatching, type Coverage } from './coverage';
import { readFeeds, WANTED_FOR, wantedFeeds, wantFeeds } from './feeds';
import { followChunks } from './follow';
import { LOOP_SPAN_MS } from './frames';
import { dropPartitionsBefore } from './partitions';
import { sitesInRange } from './sites';

// Nearer than this, even the top tilt passes under a storm's hail, so a second radar is needed.
const CONE_OF_SILENCE_KM = 30;
const BACKFILL_EVERY_MS = 2 * MINUTE;

export const followRadarJob = defineJob<{ siteId: string }>({
  name: 'radar-follow',
  timeLimitSeconds: 120,
  retries: 0,
  concurrency: 8,
  run: (ctx, { siteId }) => followChunks(ctx, siteId),
});

export const backfillRadarJob = defineJob<{ siteId: string }>({
  name: 'radar-backfill',
  timeLimitSeconds: 600,
  retries: 0,
  concurrency: 2,
  run: (ctx, { siteId }, signal) => backfill(ctx, siteId, signal),
});

export const pollRadarsJob = defineJob({
  name: 'radar-poll',
  timeLimitSeconds: 30,
  everySeconds: 3,
  async run(ctx) {
    for (const { siteId, filledAt } of await wantedFeeds(ctx)) {
      await ctx.queue.send(followRadarJob, { siteId });
      const isFillDue = ctx.clock.now() - (filledAt ?? 0) >= BACKFILL_EVERY_MS;
      if (isFillDue) await ctx.queue.send(backfillRadarJob, { siteId });
    }
  },
});

export const chooseRadarsJob = defineJob({
  name: 'radar-choose',
  timeLimitSeconds: 60,
  everySeconds: 60,
  async run(ctx) {
    const [points, feeds] = await Promise.all([followedPoints(ctx), wantedFeeds(ctx)]);
    const now = ctx.clock.now();
    const needed = new Set<string>();
    for (const [index, at] of points.entries()) {
      const sites = sitesInRange(at);
      const seeingAloft = sites.filter((site) => distanceKm(at, site) > CONE_OF_SILENCE_KM);
      for (const among of [sites, seeingAloft]) {
        chooseRadar(among, feeds, now).neededSiteIds.forEach((id) => needed.add(id));
      }
      // Live sweeps share this event loop.
      if (index % 500 === 0) await setImmediate();
    }
    await wantFeeds(ctx, [...needed], 'place');
  },
});

export const expireRadarJob = defineJob({
  name: 'radar-expire',
  timeLimitSeconds: 60,
  everySeconds: 600,
  run: ({ db, clock }) => dropPartitionsBefore(db, clock.now() - LOOP_SPAN_MS),
});

export async function watchFromPlace(ctx: Context, place: LatLon): Promise<void> {
  await wantFeeds(ctx, (await radarWatching(ctx, place)).neededSiteIds, 'place');
}

/** Finds a map's radar and keeps it followed, with at most one write a minute for all viewers. */
export async function watchFromMap(ctx: Context, at: LatLon, siteId?: string): Promise<Coverage> {
  const renewBefore = ctx.clock.now() + WANTED_FOR.map - MINUTE;
  for (;;) {
    const coverage = await radarWatching(ctx, at, siteId);
    const feeds = await readFeeds(ctx.db, coverage.neededSiteIds);
    // One at a time: a radar that seemed silent only because nobody followed it needs no stand-in.
    const lapsing = coverage.neededSiteIds.find(
      (id) => !feeds.some((feed) => feed.siteId === id && feed.wantedUntil > renewBefore),
    );
    if (!lapsing) return coverage;
    await wantFeeds(ctx, [lapsing], 'map');
  }
}
