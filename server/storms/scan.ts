import { MINUTE } from '../../core/clock';
import { GROUPING_WINDOW } from '../../core/alerts/rules';
import { codeOfValue } from '../../core/radar/codes';
import { readIsothermHeights } from '../models/read';
import type { Context } from '../platform/context';
import { passingCache } from '../platform/passingCache';
import { readFeeds } from '../radar/feeds';
import { readSweepFacts } from '../radar/store';
import { isSameTilt, type Sweep, type SweepFacts, type Volume } from '../radar/sweep';
import { readFiltered } from '../radar/volumes';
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

/** Detection reads the last two volumes, and the lowest tilt of earlier ones for motion. */
function neededOf(held: SweepFacts[]): SweepFacts[] {
  const lastTwo = [...new Set(held.map(({ volumeStart }) => volumeStart))].slice(-2);
  const lowest = { tiltDeg: Math.min(...held.map(({ tiltDeg }) => tiltDeg)) };
  return held.filter(
    (sweep) =>
      lastTwo.includes(sweep.volumeStart) || (isSameTilt(sweep, lowest) && !sweep.isSecondTurn),
  );
}

const knownCouplets = passingCache<Couplet[], Sweep>(15 * MINUTE, ({ threads }) => ({
  max: 10_000,
  fetchMethod: (_key, _stale, { context }) => threads.run(findCoupletsTask, context),
}));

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
  const { site, newestAt: until } = feed ?? {};
  if (!site || !until || ctx.clock.now() - until > GROUPING_WINDOW) return null;
  const held = await readSweepFacts(ctx.db, siteId, until - VOLUME_SPAN - LONGEST_SCAN_GAP, until);

  // Most radars are calm most of the time, and then only their new sweeps are read.
  const since = Math.max(until - VOLUME_SPAN, before?.scannedAt ?? 0);
  const unread = await readFiltered(
    ctx,
    siteId,
    held.filter(({ time }) => time > since),
  );
  const stormyAt = unread.some(isStormy) ? until : (before?.stormyAt ?? null);
  const progress = { siteId, scannedAt: until, stormyAt };
  if (stormyAt === null || until - stormyAt > VOLUME_SPAN) return { detections: [], progress };

  const volume = { site, sweeps: await readFiltered(ctx, siteId, neededOf(held)) };
  const [sweeps, isotherms] = await Promise.all([
    searched(ctx, volume, until - VOLUME_SPAN),
    isothermsOver(ctx, volume, until),
  ]);
  const input = { volume: { ...volume, sweeps }, isotherms };
  return { detections: await ctx.threads.run(detectStormsTask, input), progress };
}
