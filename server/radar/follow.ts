import { SILENT_AFTER_MS } from '../../core/api/radar';
import { MINUTE, SECOND } from '../../core/clock';
import { sum } from '../../core/numbers';
import type { RecordContent } from '../formats/level2/record';
import type { Context } from '../platform/context';
import { passingCache } from '../platform/passingCache';
import {
  fetchChunk,
  findNewestVolume,
  listChunks,
  volumeAfter,
  type Chunk,
  type ChunkVolume,
} from '../providers/nexrad';
import { gatherCuts } from './cuts';
import { planAmong, readRecords } from './decode';
import { markChecked, readProgress, saveCursor, type ChunkCursor } from './feeds';
import { LOOP_SPAN_MS } from './frames';
import { ingestCuts, recordsOf } from './ingest';

// Chunks have come up to 15 s late. Past this, one counts as lost and the archive mends it later.
const LATE_CHUNK_MS = 20 * SECOND;
// The slowest scan plan sends a chunk about this often.
const STALLED_MS = 30 * SECOND;
const SEARCH_EVERY_MS = MINUTE;
// Bounds the memory of joining a volume that is nearly over.
const CHUNKS_AT_ONCE = 18;

/** Saves fetching an unfinished sweep's chunks at each poll. Another worker just fetches them again. */
const readChunks = passingCache<RecordContent[]>(2 * MINUTE, (ctx) => ({
  maxSize: 256 * 2 ** 20,
  sizeCalculation: (contents) => 1000 + sum(contents.map(({ inflatedBytes }) => inflatedBytes)),
  async fetchMethod(key) {
    const records = recordsOf(ctx, key, await fetchChunk(ctx, key));
    const contents = await readRecords(ctx.threads, records);
    for (const { fault } of contents) if (fault) ctx.log.warn({ key }, `A radar chunk ${fault}`);
    return contents;
  },
}));

/** The chunks still needed, up to the first hole that a late one may yet fill. */
function usableChunks(needed: Chunk[], cursor: ChunkCursor, waitsFrom: number): Chunk[] {
  const end = needed.findIndex(({ number, modifiedAt }, index) => {
    const expected = (needed[index - 1]?.number ?? cursor.firstNeeded - 1) + 1;
    return number > expected && modifiedAt > waitsFrom;
  });
  return end < 0 ? needed : needed.slice(0, end);
}

async function contentsOf(ctx: Context, chunks: Chunk[]) {
  const contents = await Promise.all(chunks.map(({ key }) => readChunks(ctx).forceFetch(key)));
  const runsByChunk = contents.map((records) => records.flatMap(({ runs }) => runs));
  return { runsByChunk, runs: runsByChunk.flat(), plan: planAmong(contents.flat()) };
}

/** Stores the sweeps that new chunks complete. With `isOver`, it stores whatever has come. */
async function readOn(
  ctx: Context,
  siteId: string,
  cursor: ChunkCursor,
  isOver: boolean,
): Promise<ChunkCursor> {
  if (cursor.hasEnded) return cursor;
  const now = ctx.clock.now();
  const needed = await listChunks(ctx, siteId, cursor, cursor.firstNeeded);
  const usable = usableChunks(needed, cursor, isOver ? Infinity : now - LATE_CHUNK_MS);
  const earlier = usable.filter(({ number }) => number <= cursor.lastRead);
  const fresh = usable.slice(earlier.length, earlier.length + CHUNKS_AT_ONCE);
  if (!fresh.length && !isOver) return cursor;
  const hasMore = earlier.length + fresh.length < usable.length;

  const { runsByChunk, runs, plan = cursor.plannedTiltsDeg } = await contentsOf(ctx, fresh);
  const newest = gatherCuts(runs, plan).findLast(({ number }) => number >= (cursor.openCut ?? 0));
  const hasEnded = Boolean((isOver && !hasMore) || fresh.at(-1)?.isLast || newest?.endsVolume);
  const openCut = hasEnded || newest?.hasEnded ? undefined : (newest?.number ?? cursor.openCut);
  const lastRead = fresh.at(-1)?.number ?? cursor.lastRead;
  const advanced = {
    ...cursor,
    openCut,
    lastRead,
    hasEnded,
    advancedAt: now,
    plannedTiltsDeg: plan,
  };

  if (openCut !== undefined && openCut === cursor.openCut) {
    await saveCursor(ctx.db, siteId, advanced);
  } else {
    const opening = fresh.find((_, index) =>
      runsByChunk[index]?.some(({ cut }) => cut === openCut),
    );
    advanced.firstNeeded = opening?.number ?? lastRead + 1;
    const finished = [...(await contentsOf(ctx, earlier)).runs, ...runs].filter(
      ({ cut }) => cut !== openCut,
    );
    // A copy, since the cached chunks must survive a failed attempt.
    const cuts = gatherCuts(structuredClone(finished), plan);
    await ingestCuts(ctx, { siteId, ...cursor }, cuts, (tx) => saveCursor(tx, siteId, advanced));
    for (const { key, number } of usable)
      if (number < advanced.firstNeeded) readChunks(ctx).delete(key);
  }
  return hasMore ? readOn(ctx, siteId, advanced, isOver) : advanced;
}

async function beginVolume(ctx: Context, siteId: string, volume: ChunkVolume) {
  const unread = { firstNeeded: 1, lastRead: 0, hasEnded: false, plannedTiltsDeg: [] };
  const cursor = { ...volume, ...unread, advancedAt: ctx.clock.now() };
  await saveCursor(ctx.db, siteId, cursor);
  return readOn(ctx, siteId, cursor, false);
}

/** Reads to the end of what has arrived, going on to the next volume when one ends or stalls. */
async function catchUp(ctx: Context, siteId: string, from: ChunkCursor): Promise<ChunkCursor> {
  for (let cursor = from; ;) {
    const isStalled = ctx.clock.now() - cursor.advancedAt > STALLED_MS;
    const reach = isStalled ? 2 : Number(cursor.hasEnded);
    const next = await volumeAfter(ctx, siteId, cursor, reach);
    if (!next) return cursor;
    await readOn(ctx, siteId, cursor, true);
    cursor = await beginVolume(ctx, siteId, next);
  }
}

async function skipToNewest(ctx: Context, siteId: string, cursor: ChunkCursor | null) {
  const now = ctx.clock.now();
  const newest = await findNewestVolume(ctx, siteId);
  if (newest && newest.volumeStart > Math.max(cursor?.volumeStart ?? 0, now - LOOP_SPAN_MS)) {
    await catchUp(ctx, siteId, await beginVolume(ctx, siteId, newest));
  }
  await markChecked(ctx.db, siteId, now);
}

/** One poll of a radar's live chunks. All progress is in the database, so any worker can make it. */
export async function followChunks(ctx: Context, siteId: string): Promise<void> {
  const now = ctx.clock.now();
  const progress = await readProgress(ctx.db, siteId);
  if (!progress) return;
  let { cursor } = progress;
  try {
    // After a long break the newest volume matters most, and the archive has those between.
    if (cursor && now - cursor.advancedAt < SILENT_AFTER_MS) {
      cursor = await catchUp(ctx, siteId, await readOn(ctx, siteId, cursor, false));
    }
  } finally {
    // A volume that keeps failing must not hide those after it.
    const idleMs = now - Math.max(cursor?.advancedAt ?? 0, progress.checkedAt ?? 0);
    if (idleMs >= SEARCH_EVERY_MS) await skipToNewest(ctx, siteId, cursor);
  }
}
