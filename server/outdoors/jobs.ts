import { DAY, HOUR } from '../../core/clock';
import { defineJob } from '../platform/job';
import { describeFeed, isDue } from './feeds';
import {
  deleteFeedsUnusedSince,
  feedStates,
  feedsUsedSince,
  feedValue,
  markFeedFailed,
  saveFeed,
} from './store';

export const FOLLOWED_FOR = 12 * HOUR;
const RETENTION = 60 * DAY;

export const refreshFeed = defineJob<{ key: string }>({
  name: 'outdoors.refresh',
  timeLimitSeconds: 300,
  concurrency: 4,
  // SWPC rewrites its files in place, so a broken read is usually whole a moment later.
  retries: 1,
  async run({ db, clock, http, settings }, { key }, signal) {
    const [state] = await feedStates(db, [key]);
    const source = describeFeed(key);
    if (!state || !source || !isDue(key, state.fetchedAt, clock.now())) return;
    try {
      const previous = (await feedValue(db, key))?.value;
      const value = await source.fetch({ http, settings, signal, previous, now: clock.now() });
      await saveFeed(db, key, value, clock.now());
    } catch (error) {
      await markFeedFailed(db, key);
      throw error;
    }
  },
});

export const tendFeeds = defineJob({
  name: 'outdoors.upkeep',
  timeLimitSeconds: 120,
  everySeconds: 600,
  async run({ db, clock, queue }) {
    const now = clock.now();
    await deleteFeedsUnusedSince(db, now - RETENTION);
    const followed = await feedsUsedSince(db, now - FOLLOWED_FOR);
    for (const { key } of followed.filter(({ key, fetchedAt }) => isDue(key, fetchedAt, now))) {
      await queue.send(refreshFeed, { key }, { priority: -1 });
    }
  },
});
