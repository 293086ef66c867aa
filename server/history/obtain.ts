import { LRUCache } from 'lru-cache';
import { DAY, MINUTE } from '../../core/clock';
import { perContext, type Context } from '../platform/context';
import type { ArchiveFile } from './files';
import { importHistory, isCurrent } from './jobs';
import { markUsed, readPacked, readStates } from './store';

/** Why a record can't be given now. `progress` runs from 0 to 1. */
export type Unready =
  | { status: 'importing'; progress: number; message: string }
  | { status: 'none' | 'failed'; message: string };

export const ARCHIVE_FAILED: Unready = {
  status: 'failed',
  message: 'NOAA’s archive of past weather isn’t answering. Try again in a few minutes.',
};

type Obtained<Value> =
  | { status: 'ready'; value: Value; index: number; fetchedAt: number }
  | { status: 'importing'; index: number; hasStarted: boolean }
  | { status: 'none' }
  | { status: 'failed' };

const PAUSE_AFTER_FAILURE = MINUTE;
const UNPACKED_PER_PACKED_BYTE = 4;

const unpackedFiles = perContext(
  ({ db }) =>
    new LRUCache<
      string,
      { value: unknown; size: number; fetchedAt: number },
      { file: ArchiveFile<unknown>; fetchedAt: number }
    >({
      maxSize: 192 * 2 ** 20,
      sizeCalculation: ({ size }) => size,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _stale, { context: { file, fetchedAt } }) {
        const bytes = await readPacked(db, file.key);
        return (
          bytes && {
            value: file.unpack(bytes),
            size: bytes.length * UNPACKED_PER_PACKED_BYTE,
            fetchedAt,
          }
        );
      },
    }),
);

/**
 * Our copy of the first of these files that the archive has. It never waits for a download: it
 * queues one, and meanwhile gives the old copy if there is one.
 */
export async function obtainFirst<Value>(
  ctx: Context,
  files: ArchiveFile<Value>[],
): Promise<Obtained<Value>> {
  const now = ctx.clock.now();
  const keys = files.map(({ key }) => key);
  const states = await readStates(ctx.db, keys);
  if ([...states.values()].some(({ usedAt }) => now - usedAt > DAY))
    await markUsed(ctx.db, keys, now);

  for (const [index, file] of files.entries()) {
    const state = states.get(file.key);
    const isResting = now - (state?.failedAt ?? -Infinity) < PAUSE_AFTER_FAILURE;
    if (!isResting && !(state && isCurrent(state, now))) {
      await ctx.queue.send(importHistory, { keys: keys.slice(index) }, { key: file.key });
    }
    if (!state?.fetchedAt) {
      return state?.failedAt
        ? { status: 'failed' }
        : { status: 'importing', index, hasStarted: Boolean(state) };
    }
    if (!state.isPresent) continue;
    const { fetchedAt } = state;
    const held = await unpackedFiles(ctx).fetch(file.key, {
      context: { file, fetchedAt },
      forceRefresh: unpackedFiles(ctx).peek(file.key)?.fetchedAt !== fetchedAt,
    });
    if (held) return { status: 'ready', value: held.value as Value, index, fetchedAt };
  }
  return { status: 'none' };
}
