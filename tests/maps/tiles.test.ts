import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { HOUR } from '../../core/clock';
import { toWorld } from '../../core/mercator';
import { packValueTile, unpackValueTile } from '../../core/models/valueTile';
import { atmosphereAt } from '../../dev/sample/atmosphere';
import { ingestModel } from '../../server/models/ingest';
import { hrrr } from '../../server/providers/models/hrrr';
import { valueAt } from '../../ui/maps/values';
import { startBackend } from '../support/backend';
import { copySampleModels } from '../support/modelSnapshot';
import { frameAround, runsFor } from './frames';

let backend, user, regional, world;
beforeAll(async () => {
  backend = await startBackend();
  user = await backend.signUp();
  await copySampleModels(backend.ctx);
  [regional, world] = await runsFor(user);
});
afterAll(() => backend.close());

const read = async (run, hour, field, point, z) =>
  valueAt(await frameAround(user, run, hour, field, point, z), field, toWorld(point));
function airOf({ model, runTime }, hour, { lat, lon }) {
  return atmosphereAt(Date.parse(runTime) + hour * HOUR, { model, runTime: Date.parse(runTime) })(
    lat,
    lon,
  );
}

it('packs any tile without loss', () =>
  fc.assert(
    fc.property(fc.int16Array({ minLength: 1, maxLength: 40 }), (seed) => {
      const values = new Int16Array(128 * 128).map((_, i) => seed[i % seed.length]);
      return unpackValueTile(packValueTile(values)).every((value, i) => value === values[i]);
    }),
  ));

it('lists only the hours that exist, in the place’s zone, with each rain period', () => {
  expect(regional.hours.map(({ hour }) => hour)).toEqual([...Array(19).keys()]);
  expect(regional.runTime).toMatch(/^2026-05-20T09:00.*-05:00$/);
  expect(regional.hours[0].fields).toEqual(['temp', 'cloud', 'reflectivity', 'windU', 'windV']);
  expect(world.hours.slice(120, 122)).toMatchObject([
    { hour: 120, precipHours: 1 },
    { hour: 123, precipHours: 3 },
  ]);
  expect(world.hours.at(-1).hour).toBe(384);
});

it.each([-180, -179.9, -177.5, -2.5, -0.1, 0, 0.1, 177.5, 179.9])(
  'has no seam at longitude %d',
  async (lon) => {
    for (const z of [0, 4]) {
      const temp = await read(world, 12, 'temp', { lat: 40, lon }, z);
      expect(Math.abs(temp - airOf(world, 12, { lat: 40, lon }).temp)).toBeLessThan(0.3);
    }
  },
);

it('gives HRRR’s wind toward true east and north at the grid’s far corner', async () => {
  const offshore = { lat: 46, lon: -128 };
  for (const field of ['windU', 'windV']) {
    expect(
      Math.abs((await read(regional, 5, field, offshore, 6)) - airOf(regional, 5, offshore)[field]),
    ).toBeLessThan(0.12);
  }
});

it('sends an empty, cacheable tile outside a model’s area', async () => {
  const { status, body, headers } = await user.get(`/maps/HRRR/${regional.run}/1/temp/5/16/10`);
  expect([status, body.length]).toEqual([200, 0]);
  expect(headers.get('cache-control')).toContain('immutable');
});

it.each([
  ['1/temp/10/0/0', 400],
  ['1/temp/2/4/0', 400],
  ['1/temp/2/0/-1', 400],
  ['1.5/temp/0/0/0', 400],
  ['385/temp/0/0/0', 400],
  ['1/gust/0/0/0', 400],
  ['121/temp/0/0/0', 404],
  ['0/precip/0/0/0', 404],
  ['1/reflectivity/0/0/0', 404],
])('refuses GFS tile %s with %i', async (path, status) => {
  expect((await user.get(`/maps/GFS/${world.run}/${path}`)).status).toBe(status);
});

it('refuses an unknown run, and a caller with no token', async () => {
  expect((await user.get('/maps/GFS/1999010100/1/temp/0/0/0')).status).toBe(404);
  expect((await backend.get(`/maps/GFS/${world.run}/1/temp/0/0/0`)).status).toBe(401);
});

it('shows a new run only once it is whole, and says when a run is old', async () => {
  backend.clock.advance(HOUR);
  const shortRun = { ...hrrr, steps: () => [0, 1, 2] };
  await ingestModel(backend.ctx, shortRun, { carryOn: () => false });
  expect((await runsFor(user))[0]).toEqual(regional);
  await ingestModel(backend.ctx, shortRun);
  expect((await runsFor(user))[0]).toMatchObject({
    runTime: expect.stringContaining('T10:00'),
    isLate: false,
  });
  backend.clock.advance(6 * HOUR);
  expect((await runsFor(user))[0]).toMatchObject({ isWhole: true, isLate: true });
});
