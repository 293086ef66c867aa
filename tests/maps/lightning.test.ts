import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { HOUR, MINUTE, SECOND } from '../../core/clock';
import { destination } from '../../core/geo';
import { toWorld } from '../../core/mercator';
import { writeGlm } from '../../dev/sample/lightning';
import { mergeViews, thinned } from '../../server/maps/flashes';
import { fetchLightningJob, lightningRetentionJob } from '../../server/maps/jobs';
import { startOfFile } from '../../server/providers/goesLightning';
import { startBackend, TEST_NOW } from '../support/backend';

it('counts a flash once wherever both satellites see it, though they place it apart', () => {
  const near = (middle, reach) =>
    fc.integer({ min: -1000, max: 1000 }).map((n) => middle + (n * reach) / 1000);
  const flash = fc.record({ lon: fc.oneof(near(-106, 0.7), near(-106, 30)), apart: near(0, 0.25) });
  fc.assert(
    fc.property(fc.array(flash, { maxLength: 9 }), (flashes) => {
      const east = flashes.map(({ lon }, i) => ({ lat: 39, lon, time: 2000 * i }));
      const west = east.map((seen, i) => ({
        lat: 39,
        lon: seen.lon + flashes[i].apart,
        time: seen.time + 40,
      }));
      expect(mergeViews({ east, west })).toHaveLength(flashes.length);
      expect(mergeViews({ west })).toEqual(west);
    }),
    { numRuns: 500 },
  );
});

it('thins a crowd of flashes to the newest, and keeps a lone one across the date line', () => {
  const crowd = Array.from({ length: 40_000 }, (_, i) =>
    toWorld({ lat: 10 + (i % 200) / 5, lon: 100 + i / 600 }),
  );
  const [lone, outside] = [-170, 0].map((lon) => toWorld({ lat: 20, lon }));
  const kept = thinned([...crowd, lone, outside], { z: 2, x: 3, y: 1, columns: 2, rows: 1 });
  expect(kept.length).toBeLessThanOrEqual(1500);
  expect([kept[0], kept.at(-1)]).toEqual([crowd[0], lone]);
});

it('fetches lightning on demand, loses only a corrupt file, and never calls an outage calm', async () => {
  const now = Date.parse(TEST_NOW);
  let isDown = false;
  const backend = await startBackend({
    async answer({ url }) {
      if (isDown || url.host.includes('goes18')) return new Response('', { status: 503 });
      const start = startOfFile(url.pathname);
      if (!start) return undefined;
      const km = 12 + (now - start) / (5 * SECOND);
      const file = await writeGlm(start, [
        { ...destination(user.place, 90, km), time: start + 15 * SECOND },
      ]);
      return new Response(start === now - MINUTE ? file.subarray(0, 900) : file);
    },
  });
  onTestFinished(backend.close);
  const user = await backend.signUp();
  const ask = async () =>
    (await user.get(`/places/${user.place.id}/lightning?z=7&x=29&y=50&columns=2&rows=1`)).body;

  expect(await ask()).toMatchObject({ state: 'loading', flashes: [], nearest: null });
  await backend.drain(fetchLightningJob);
  const { flashes, ...lightning } = await ask();
  expect(lightning).toMatchObject({
    state: 'current',
    satelliteLons: [-75.2],
    nearest: { distanceKm: 16, bearingDeg: 90 },
  });
  expect(flashes.map(([, , age]) => age).slice(0, 3)).toEqual([5, 25, 65]);
  expect(flashes).toHaveLength(89);
  expect(backend.logs.join()).toContain('cut short, corrupt');

  isDown = true;
  backend.clock.advance(6 * MINUTE);
  await ask();
  await backend.drain(fetchLightningJob);
  expect(await ask()).toMatchObject({ state: 'unavailable', satelliteLons: [] });

  backend.clock.advance(HOUR);
  await backend.runJob(lightningRetentionJob);
  expect(await backend.ctx.db.rows('select 1 from lightning_files')).toEqual([]);
});
