import { LRUCache } from 'lru-cache';
import { GROUPING_WINDOW } from '../../core/alerts/rules';
import { codeOfValue } from '../../core/radar/codes';
import { readIsothermHeights } from '../models/read';
import { perContext, type Context } from '../platform/context';
import { readFeeds } from '../radar/feeds';
import type { Sweep, Volume } from '../radar/sweep';
import { readVolume } from '../radar/volumes';
import { findCoupletsTask, type Couplet, type SearchedSweep } from './couplets';
import { detectStormsTask, VOLUME_SPAN } from './detect';
import type { Detection } from './detection';
import { seasonalIsotherms, type Isotherms } from './isotherms';
import { LONGEST_SCAN_GAP } from './motion';
import { readScanProgress, type ScanProgress } from './scanStore';

const STORMY_CODE = codeOfValue('reflectivity', 40);

function isStormy({ reflectivity }: Sweep): boolean {
  for (let at = 0; at < reflectivity.length; at++)
    if (reflectivity[at]! >= STORMY_CODE) return true;
  return false;
}

const knownCouplets = perContext(
  ({ threads }) =>
    new LRUCache<string, Couplet[], Sweep>({
      max: 10_000,
      fetchMethod: (_key, _stale, { context }) => threads.run(findCoupletsTask, context),
    }),
);

const searched = (ctx: Context, { site, sweeps }: Volume, since: number) =>
  Promise.all(
    sweeps.map(async (sweep): Promise<SearchedSweep> => {
      if (!sweep.velocity || sweep.time < since) return sweep;
      const key = [site.id, sweep.volumeStart, sweep.cut, sweep.missingRays].join();
      return { ...sweep, couplets: await knownCouplets(ctx).fetch(key, { context: sweep }) };
    }),
  );

/** Trouble with the models must not cost an alert. */
async function isothermsOver(ctx: Context, { site }: Volume, time: number): Promise<Isotherms> {
  const modelled = await readIsothermHeights(ctx.db, site, time).catch((err: unknown) =>
    ctx.log.warn({ err }, 'Could not read the freezing level'),
  );
  return modelled ?? seasonalIsotherms(site.lat, time);
}

/** What a radar shows now. Save the progress only once the detections are dealt with. */
export async function scanRadar(
  ctx: Context,
  siteId: string,
): Promise<{ detections: Detection[]; progress: ScanProgress } | null> {
  const [[feed], before] = await Promise.all([
    readFeeds(ctx.db, [siteId]),
    readScanProgress(ctx.db, siteId),
  ]);
  const until = feed?.newestAt;
  if (!until || ctx.clock.now() - until > GROUPING_WINDOW) return null;
  const readLast = (span: number) => readVolume(ctx, siteId, { after: until - span, until });

  // Most radars are calm most of the time, and then only their new sweeps are read.
  const unread = await readLast(Math.min(VOLUME_SPAN, until - (before?.scannedAt ?? 0)));
  const stormyAt = unread?.sweeps.some(isStormy) ? until : (before?.stormyAt ?? null);
  const progress = { siteId, scannedAt: until, stormyAt };
  if (stormyAt === null || until - stormyAt > VOLUME_SPAN) return { detections: [], progress };

  let volume = await readLast(2 * VOLUME_SPAN);
  if (new Set(volume?.sweeps.map(({ volumeStart }) => volumeStart)).size < 2) {
    volume = await readLast(VOLUME_SPAN + LONGEST_SCAN_GAP);
  }
  if (!volume) return null;
  const [sweeps, isotherms] = await Promise.all([
    searched(ctx, volume, until - VOLUME_SPAN),
    isothermsOver(ctx, volume, until),
  ]);
  const input = { volume: { ...volume, sweeps }, isotherms };
  return { detections: await ctx.threads.run(detectStormsTask, input), progress };
}
