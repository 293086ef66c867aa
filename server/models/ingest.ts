import PQueue from 'p-queue';
import { toIso } from '../../core/clock';
import { perContext, type Context } from '../platform/context';
import { codeOf, messageOf } from '../platform/errors';
import { ProviderError } from '../platform/httpClient';
import { createModelClient } from '../providers/models/client';
import type { WeatherModel } from '../providers/models/model';
import { chosenModels } from './coverage';
import { shelvesInUse, type Block } from './blocks';
import { ingestBlock, type Ingest } from './ingestBlock';
import { candidateRuns, lateAfter, storedFor, wantedBlocks } from './schedule';
import { dropShelf, listBlocks, listShelves } from './store';

const LOCK_NOT_AVAILABLE = '55P03';
/** One bad block does not hold back the hours after it, but a bad run is not downloaded whole. */
const MOST_FAILED_BLOCKS = 2;

/** Models take turns, a block each, so that a process holds only one. */
const blocksInMemory = perContext(() => new PQueue({ concurrency: 1 }));

interface IngestOptions {
  signal?: AbortSignal;
  /** Asked after each block; false leaves the rest for a later call. */
  carryOn?(): boolean;
}

export const startIngest = (ctx: Context, model: WeatherModel, signal?: AbortSignal): Ingest => ({
  ctx,
  model,
  client: createModelClient(ctx.http, model.mirrors(ctx.settings), signal),
});

/** A run counts as published once the file of its last step is there. */
export async function findNewestRun({ ctx, model, client }: Ingest, stored: Block[] = []) {
  for (const runTime of candidateRuns(model, ctx.settings, ctx.clock.now())) {
    if (runTime === stored[0]?.runTime) return runTime;
    const [lastFile] = model.files(runTime, Math.max(...model.steps(runTime)));
    if (lastFile && (await client.exists(lastFile))) return runTime;
  }
  return null;
}

async function catchUp(ingest: Ingest, { signal, carryOn }: IngestOptions): Promise<boolean> {
  const { ctx, model } = ingest;
  const now = ctx.clock.now();
  const stored = (await listBlocks(ctx.db)).filter((block) => block.model === model.id);
  const newest = await findNewestRun(ingest, stored);
  if (newest === null || now - newest > lateAfter(model, ctx.settings)) {
    const found =
      newest === null ? 'no recent run is published' : `its newest run is of ${toIso(newest)}`;
    ctx.log.warn({ model: model.id }, `${model.id} is late: ${found}`);
  }
  if (newest === null) return true;

  let failedBlocks = 0;
  for (const plan of wantedBlocks(model, ctx.settings, newest, now)) {
    const earlier = storedFor(plan, stored);
    if (earlier && (earlier.retryAt ?? Infinity) > now) continue;
    const details = { model: model.id, run: toIso(plan.runTime), part: plan.part };
    try {
      await blocksInMemory(ctx).add(() => ingestBlock(ingest, plan, (earlier?.attempts ?? 0) + 1));
    } catch (error) {
      const isOutage = error instanceof ProviderError || signal?.aborted;
      if (isOutage || ++failedBlocks > MOST_FAILED_BLOCKS) throw error;
      ctx.log.warn(details, `${model.id}: could not store a part of a run (${messageOf(error)})`);
      continue;
    }
    if (plan.part === plan.lastPart) ctx.log.info(details, `${model.id}: stored a run`);
    if (carryOn?.() === false) return false;
  }
  return true;
}

/**
 * Stores what is missing of a model's newest run, so it also resumes after a crash. A failure is
 * logged, and leaves the stored runs as they are. Gives false if `carryOn` stopped it.
 */
export async function ingestModel(ctx: Context, model: WeatherModel, options: IngestOptions = {}) {
  try {
    return await catchUp(startIngest(ctx, model, options.signal), options);
  } catch (error) {
    const cause = options.signal?.aborted ? 'shutdown or time limit' : messageOf(error);
    ctx.log.warn({ model: model.id }, `${model.id}: stopped, keeping what is stored (${cause})`);
    return true;
  }
}

/** Brings every chosen model up to date without the queue. */
export async function ingestModels(ctx: Context): Promise<void> {
  for (const model of chosenModels(ctx.settings)) await ingestModel(ctx, model);
}

export async function dropUnusedRuns({ db, clock, settings }: Context): Promise<void> {
  // In this order, a shelf that is being created is either not listed or has its block.
  const shelves = await listShelves(db);
  const blocks = (await listBlocks(db)).filter(({ model }) => settings.MODELS.includes(model));
  const inUse = shelvesInUse(blocks, clock.now());
  try {
    for (const shelf of shelves) if (!inUse.has(shelf)) await dropShelf(db, shelf);
  } catch (error) {
    if (codeOf(error) !== LOCK_NOT_AVAILABLE) throw error;
  }
}
