import { MINUTE } from '../../core/clock';
import { openContainer, type Level2Record } from '../formats/level2/container';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { messageOf } from '../platform/errors';
import { CLOCK_SLACK_MS } from '../providers/nexrad';
import type { Cut } from './cuts';
import { buildSweeps } from './decode';
import { locateSite } from './sites';
import { readSweep, storeSweeps } from './store';

const LONGEST_VOLUME = 20 * MINUTE;

/** A file that is not Level II costs only its own rays. */
export function recordsOf(ctx: Context, key: string, bytes: Uint8Array): Level2Record[] {
  try {
    return openContainer(bytes).records;
  } catch (error) {
    ctx.log.warn({ key }, messageOf(error));
    return [];
  }
}

/** Builds and stores finished cuts of one volume, leaving out any whose clock cannot be right. */
export async function ingestCuts(
  ctx: Context,
  { siteId, volumeStart }: { siteId: string; volumeStart: number },
  cuts: readonly Cut[],
  recordProgress?: (tx: Queryable) => Promise<unknown>,
): Promise<void> {
  const latest = Math.min(volumeStart + LONGEST_VOLUME, ctx.clock.now() + CLOCK_SLACK_MS);
  const sound = cuts.filter(({ time }) => time > volumeStart - CLOCK_SLACK_MS && time <= latest);
  if (sound.length < cuts.length) ctx.log.warn({ siteId }, 'Left out sweeps with a wrong clock');

  const [first] = sound;
  const site = locateSite(siteId, first?.runs[0]?.antenna ?? null);
  if (!site) throw new Error(`No radar site ${siteId} is known.`);
  const stored = first && (await readSweep(ctx.db, siteId, { volumeStart, cut: first.number - 1 }));
  const sweeps = await buildSweeps(ctx.threads, volumeStart, sound, stored);
  await storeSweeps(ctx, site, sweeps, recordProgress);
}
