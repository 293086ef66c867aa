import { setImmediate } from 'node:timers/promises';
import { shuffle } from 'd3-array';
import { MINUTE } from '../../core/clock';
import { distanceKm, type LatLon } from '../../core/geo';
import { followedPoints } from '../places/store';
import type { Context } from '../platform/context';
import { defineJob } from '../platform/job';
import { backfill } from './backfill';
import { chooseRadar, lapsingBy, radarWatching, type Coverage } from './coverage';
import { WANTED_FOR, wantedFeeds, wantFeeds } from './feeds';
import { followChunks } from './follow';
import { LOOP_SPAN_MS } from './frames';
import { dropPartitionsBefore } from './partitions';
import { sitesByView } from './sightLines';
import { sitesAround } from './sites';
import { deleteTilesBefore } from './tileStore';

// Nearer than this, even the top tilt passes under a storm's hail, so a second radar is needed.
const CONE_OF_SILENCE_KM = 30;
// A storm can knock out its own radar, so the next is followed long before this one counts as silent.
const FALTERING_MS = 3 * MINUTE;
const BACKFILL_EVERY_MS = 2 * MINUTE;

export const followRadarJob = defineJob<{ siteId: string }>({
  name: 'radar.follow',
  timeLimitSeconds: 120,
  retries: 0,
  concurrency: 8,
  run: (ctx, { siteId }) => followChunks(ctx, siteId),
});

export const backfillRadarJob = defineJob<{ siteId: string }>({
  name: 'radar.backfill',
  timeLimitSeconds: 600,
  retries: 0,
  concurrency: 2,
  run: (ctx, { siteId }, signal) => backfill(ctx, siteId, signal),
});

export const pollRadarsJob = defineJob({
  name: 'radar.poll',
  timeLimitSeconds: 30,
  everySeconds: 3,
  async run(ctx) {
    const feeds = await wantedFeeds(ctx);
    // In one transaction, the workers are woken once rather than for each radar.
    await ctx.db.transaction(async (tx) => {
      for (const { siteId, filledAt } of feeds) {
        await ctx.queue.send(followRadarJob, { siteId }, { tx });
        const isFillDue = ctx.clock.now() - (filledAt ?? 0) >= BACKFILL_EVERY_MS;
        if (isFillDue) await ctx.queue.send(backfillRadarJob, { siteId }, { tx });
      }
    });
  },
});

export const chooseRadarsJob = defineJob({
  name: 'radar.choose',
  timeLimitSeconds: 60,
  everySeconds: 60,
  async run(ctx) {
    const [points, feeds] = await Promise.all([followedPoints(ctx), wantedFeeds(ctx)]);
    const now = ctx.clock.now();
    const needed = new Set<string>();
    const faltering = feeds.filter(({ newestAt }) => now - (newestAt ?? now) > FALTERING_MS);
    // In any order but a geographic one, nearly every radar is soon needed and the rest is skipped.
    for (const [index, at] of shuffle(points).entries()) {
      // Live sweeps share this event loop.
      if (index % 500 === 0) await setImmediate();
      if (sitesAround(at).every(({ id }) => needed.has(id))) continue;
      const sites = sitesByView(at);
      const seeingAloft = sites.filter((site) => distanceKm(at, site) > CONE_OF_SILENCE_KM);
      const sending = sites.filter(({ id }) => !faltering.some(({ siteId }) => siteId === id));
      for (const among of [sites, seeingAloft, sending]) {
        chooseRadar(among, feeds, now).neededSiteIds.forEach((id) => needed.add(id));
      }
    }
    await wantFeeds(ctx, [...needed], 'place');
  },
});

export const expireRadarJob = defineJob({
  name: 'radar.retention',
  timeLimitSeconds: 60,
  everySeconds: 600,
  async run({ db, clock }) {
    await deleteTilesBefore(db, clock.now() - LOOP_SPAN_MS);
    await dropPartitionsBefore(db, clock.now() - LOOP_SPAN_MS);
  },
});

export async function watchFromPlace(ctx: Context, place: LatLon): Promise<void> {
  const renewBefore = ctx.clock.now() + WANTED_FOR.place - 2 * MINUTE;
  const lapsing = lapsingBy(await radarWatching(ctx, place), renewBefore);
  if (lapsing.length) await wantFeeds(ctx, lapsing, 'place');
}

/** Finds a map's radar and keeps it followed, with at most one write a minute for all viewers. */
export async function watchFromMap(ctx: Context, at: LatLon, siteId?: string): Promise<Coverage> {
  const renewBefore = ctx.clock.now() + WANTED_FOR.map - MINUTE;
  for (;;) {
    const coverage = await radarWatching(ctx, at, siteId);
    // One at a time: a radar that seemed silent only because nobody followed it needs no stand-in.
    const [lapsing] = lapsingBy(coverage, renewBefore);
    if (!lapsing) return coverage;
    await wantFeeds(ctx, [lapsing], 'map');
  }
}
