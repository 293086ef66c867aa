import { MINUTE } from '../../core/clock';
import type { Context } from '../platform/context';
import { passingCache } from '../platform/passingCache';
import { filteredSweepTask } from './filteredSweep';
import { readSweep } from './store';
import type { Sweep, SweepFacts } from './sweep';

const unpackedSweeps = passingCache<Sweep, { siteId: string; facts: SweepFacts }>(
  2 * MINUTE,
  ({ db, threads }) => ({
    // A radar with storms reads about 25 MB of these again at each new sweep.
    maxSize: 384 * 2 ** 20,
    sizeCalculation: ({ reflectivity, velocity }) =>
      1 + reflectivity.length + (velocity?.length ?? 0),
    ttlAutopurge: true,
    async fetchMethod(_key, _stale, { context: { siteId, facts } }) {
      const packed = await readSweep(db, siteId, facts);
      return packed && threads.run(filteredSweepTask, packed);
    },
  }),
);

/** These stored sweeps, filtered and unpacked. */
export async function readFiltered(
  ctx: Context,
  siteId: string,
  wanted: readonly SweepFacts[],
): Promise<Sweep[]> {
  const sweeps = await Promise.all(
    wanted.map((facts) => {
      const key = [siteId, facts.volumeStart, facts.cut, facts.missingRays].join();
      return unpackedSweeps(ctx).fetch(key, { context: { siteId, facts } });
    }),
  );
  return sweeps.filter((sweep) => sweep !== undefined);
}
