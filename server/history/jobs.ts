import { DAY } from '../../core/clock';
import type { Context } from '../platform/context';
import { defineJob } from '../platform/job';
import { ghcnClient } from '../providers/ghcn/client';
import { fileOf } from './files';
import {
  deleteUnusedSince,
  markFailed,
  markStarted,
  readStates,
  saveFile,
  statesUsedSince,
  type FileState,
} from './store';

export const KEPT_CURRENT_FOR = 7 * DAY;
const RETENTION = 90 * DAY;

export const isCurrent = ({ key, fetchedAt }: FileState, now: number): boolean =>
  fetchedAt !== null && now - fetchedAt < fileOf(key).lifetime(fetchedAt);

/** Says whether we hold the file afterwards. */
async function refresh(ctx: Context, key: string, signal: AbortSignal): Promise<boolean> {
  const { db, clock } = ctx;
  const state = (await readStates(db, [key])).get(key);
  if (state && isCurrent(state, clock.now())) return state.isPresent;

  await markStarted(db, key, clock.now());
  try {
    const file = fileOf(key);
    const value = await file.download(ghcnClient(ctx, signal));
    await saveFile(db, key, value === null ? null : file.pack(value), clock.now());
    return value !== null || Boolean(state?.isPresent);
  } catch (error) {
    await markFailed(db, key, clock.now());
    throw error;
  }
}

/** Fetches the first of these files that the archive has. */
export const importHistory = defineJob<{ keys: string[] }>({
  name: 'history.import',
  timeLimitSeconds: 600,
  concurrency: 3,
  retryDelaySeconds: 20,
  async run(ctx, { keys }, signal) {
    for (const key of keys) if (await refresh(ctx, key, signal)) return;
  },
});

export const keepHistoryCurrent = defineJob({
  name: 'history.upkeep',
  timeLimitSeconds: 120,
  everySeconds: 3600,
  async run({ db, clock, queue }) {
    const now = clock.now();
    await deleteUnusedSince(db, now - RETENTION);
    for (const state of await statesUsedSince(db, now - KEPT_CURRENT_FOR)) {
      // Behind the imports that someone is waiting for.
      if (!isCurrent(state, now))
        await queue.send(importHistory, { keys: [state.key] }, { key: state.key, priority: -1 });
    }
  },
});
