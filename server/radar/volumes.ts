import { LRUCache } from 'lru-cache';
import { perContext, type Context } from '../platform/context';
import { readFeeds } from './feeds';
import { filteredSweepTask } from './filteredSweep';
import { readSweep, readSweepFacts } from './store';
import type { Sweep, SweepFacts, Volume } from './sweep';

const unpackedSweeps = perContext(
  ({ db, threads }) =>
    new LRUCache<string, Sweep, { siteId: string; facts: SweepFacts }>({
      maxSize: 128 * 2 ** 20,
      sizeCalculation: ({ rays, gates }) => 1 + 2 * rays * gates,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _stale, { context: { siteId, facts } }) {
        const packed = await readSweep(db, siteId, facts);
        return packed && threads.run(filteredSweepTask, packed);
      },
    }),
);

/** A radar's filtered sweeps that ended after one time and by another, oldest first. */
export async function readVolume(
  ctx: Context,
  siteId: string,
  { after, until }: { after: number; until: number },
): Promise<Volume | null> {
  const [[feed], found] = await Promise.all([
    readFeeds(ctx.db, [siteId]),
    readSweepFacts(ctx.db, siteId, after, until),
  ]);
  if (!feed?.site || !found.length) return null;
  const sweeps = await Promise.all(
    found.map((facts) => {
      const key = [siteId, facts.volumeStart, facts.cut, facts.missingRays].join();
      return unpackedSweeps(ctx).fetch(key, { context: { siteId, facts } });
    }),
  );
  return { site: feed.site, sweeps: sweeps.filter((sweep) => sweep !== undefined) };
}
