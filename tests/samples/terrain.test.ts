import { afterAll, beforeAll, expect, it } from 'vitest';
import { decodeFineTile } from '../../core/map/fineTile';
import { fromWorld } from '../../core/mercator';
import { mean } from '../../core/numbers';
import { groundHeightM } from '../../server/terrain/elevation';
import { heightWithin } from '../../ui/map/ground/heightField';
import { startBackend } from '../support/backend';
import { samplePath } from '../support/samples';

let backend, user, reports;
beforeAll(async () => {
  backend = await startBackend();
  user = await backend.signUp([]);
  const add = (folder) => backend.ops('terrain', 'import', samplePath('terrain', folder));
  reports = [await add('terrarium'), await add('colorado')];
});
afterAll(() => backend.close());

/** Reads a served tile as the app does. */
async function served(key) {
  const [z, x, y] = key.split('/').map(Number);
  const { version } = (await user.get('/terrain')).body;
  const tiles = [decodeFineTile((await user.get(`/terrain/${version}/${key}`)).body)];
  const worldAt = (column, row) => ({
    x: (x + (column + 0.5) / 256) / 2 ** z,
    y: (y + (row + 0.5) / 256) / 2 ** z,
  });
  const range = { z, x, y, columns: 1, rows: 1 };
  return {
    worldAt,
    metresAt: (column, row) => heightWithin({ range, tiles }, worldAt(column, row)),
  };
}

it('imports every tile', () => {
  expect(reports).toMatchObject([
    { added: 11, skipped: [] },
    { added: 94, skipped: [] },
  ]);
});

it.each([
  ['the Golden Gate, whose floor is at -84 m', '12/654/1582', 0],
  ['San Francisco', '12/654/1583', 121],
  ['the Grand Canyon', '12/759/1608', 1485],
  ['the Sangre de Cristo range', '9/106/198', 2745],
])('serves the height of %s', async (_name, key, metres) => {
  expect((await served(key)).metresAt(128, 128)).toBeCloseTo(metres, 3);
});

it('agrees with the bundled ground on where the mountains are', async () => {
  const { worldAt, metresAt } = await served('9/106/198');
  const errorWhenShifted = (east, south) =>
    mean(
      Array.from({ length: 1024 }, (_, i) => {
        const [column, row] = [8 * (i % 32), 8 * Math.floor(i / 32)];
        return Math.abs(
          metresAt(column, row) - groundHeightM(fromWorld(worldAt(column + east, row + south))),
        );
      }),
    );
  // Eight cells are 2 km, half a cell of the bundled source.
  const shifted = [
    [8, 0],
    [-8, 0],
    [0, 8],
    [0, -8],
  ].map((shift) => errorWhenShifted(...shift));
  expect(errorWhenShifted(0, 0)).toBeLessThan(Math.min(100, ...shifted));
});
