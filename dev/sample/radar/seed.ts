import { LOOP_SLOTS, SLOT_MS, type RadarSite } from '../../../core/api/radar';
import type { LatLon } from '../../../core/geo';
import { readMessages } from '../../../server/formats/level2/messages';
import type { Context } from '../../../server/platform/context';
import { threadTask } from '../../../server/platform/threads';
import { buildSweep } from '../../../server/radar/buildSweep';
import { gatherCuts } from '../../../server/radar/cuts';
import { markFilled, wantFeeds } from '../../../server/radar/feeds';
import { sitesByView } from '../../../server/radar/sightLines';
import { readSweepFacts, storeSweeps } from '../../../server/radar/store';
import { CUT_MS, SAMPLE_TILTS_DEG, sampleCut, volumeStarts } from './scan';

export function scanSample(order: { site: RadarSite; volumeStart: number; cuts: number[] }) {
  const { site, volumeStart } = order;
  const runs = order.cuts.flatMap((cut) => readMessages(sampleCut(site, volumeStart, cut)).runs);
  return gatherCuts(runs, SAMPLE_TILTS_DEG).map((cut) => buildSweep({ volumeStart, cut }));
}

const scanSampleTask = threadTask(__filename, scanSample);

/** Stores a whole loop for the radar nearest a place. Other radars fill when they are needed. */
export async function seedRadarNear(ctx: Context, place: LatLon): Promise<void> {
  const [site] = sitesByView(place);
  if (!site) return;
  const now = ctx.clock.now();
  const from = now - LOOP_SLOTS * SLOT_MS;
  const held = new Set((await readSweepFacts(ctx.db, site.id, from, now)).map(({ time }) => time));
  const volumes = await Promise.all(
    volumeStarts(from, now).map((volumeStart) => {
      const cuts = SAMPLE_TILTS_DEG.map((_, index) => index + 1).filter((cut) => {
        const time = volumeStart + cut * CUT_MS;
        return time <= now && !held.has(time);
      });
      return cuts.length ? ctx.threads.run(scanSampleTask, { site, volumeStart, cuts }) : [];
    }),
  );
  await wantFeeds(ctx, [site.id], 'place');
  await storeSweeps(ctx, site, volumes.flat(), (tx) => markFilled(tx, site.id, ctx.clock.now()));
}
