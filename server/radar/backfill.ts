import { groups } from 'd3-array';
import { HOUR } from '../../core/clock';
import type { Context } from '../platform/context';
import { messageOf } from '../platform/errors';
import { fetchArchiveFile, listArchive } from '../providers/nexrad';
import { readCuts } from './decode';
import { markFilled, markKeyRead, readProgress } from './feeds';
import { LOOP_SPAN_MS } from './frames';
import { ingestCuts, recordsOf } from './ingest';
import { readSweepFacts } from './store';
import type { SweepFacts } from './sweep';

const isWhole = (volume: SweepFacts[]) =>
  volume.every(({ missingRays }) => missingRays === 0) &&
  volume.some(({ endsVolume, cut }) => endsVolume && cut === volume.length);

/** Fetches the archive's copy of each volume of the loop that is missing or has holes, newest first. */
export async function backfill(ctx: Context, siteId: string, signal: AbortSignal): Promise<void> {
  const now = ctx.clock.now();
  const from = now - LOOP_SPAN_MS;
  try {
    const [archived, held, progress] = await Promise.all([
      listArchive(ctx, siteId, from),
      readSweepFacts(ctx.db, siteId, from, now + HOUR),
      readProgress(ctx.db, siteId),
    ]);
    const volumes = new Map(groups(held, ({ volumeStart }) => volumeStart));

    for (const { key, volumeStart } of archived.reverse()) {
      if (progress?.readKeys.includes(key) || isWhole(volumes.get(volumeStart) ?? [])) continue;
      if (signal.aborted) return;
      try {
        const records = recordsOf(ctx, key, await fetchArchiveFile(ctx, key, signal));
        const { cuts, faults } = await readCuts(ctx.threads, records);
        for (const fault of faults) ctx.log.warn({ key }, fault);
        await ingestCuts(ctx, { siteId, volumeStart }, cuts, (tx) => markKeyRead(tx, siteId, key));
      } catch (error) {
        // The next run tries this file again, and the older ones need not wait for it.
        ctx.log.warn({ key }, messageOf(error));
      }
    }
  } finally {
    if (!signal.aborted) await markFilled(ctx.db, siteId, ctx.clock.now());
  }
}
