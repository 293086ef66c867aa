import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR } from '../../core/clock';
import { distanceKm, toRadians } from '../../core/geo';
import { scattered } from '../../dev/sample/models/grids';
import { nearestLand } from '../../server/models/cells';
import { isothermHeights, landAround, rotateWinds } from '../../server/models/derive';
import { centreOf, project } from '../../core/models/grid';
import { geometryOf } from '../../server/models/layout';
import { regrid } from '../../server/models/regrid';
import { readCell, squareEnd } from '../../server/models/squares';
import { stitch } from '../../server/models/stitch';
import { cutIntoTiles, joinTiles, readPatch, tileOf } from '../../server/models/tiling';
import { hrrr } from '../../server/providers/models/hrrr';

it('reads every cell back from its area and from its patch', () => {
  const size = fc.integer({ min: 1, max: 150 });
  const seeds = fc.int16Array({ minLength: 1, maxLength: 50 });
  fc.assert(
    fc.property(size, size, seeds, fc.nat(15), (columns, rows, seed, calm) => {
      const values = new Int16Array(columns * rows).map((_, i) => seed[i % seed.length] >> calm);
      const plane = { columns, rows, values };
      const [alone, patches] = [cutIntoTiles(plane, 16), cutIntoTiles(plane, 128)];
      const other = cutIntoTiles({ ...plane, values: values.toReversed() }, 16);
      const areas = joinTiles([other, alone], 0, alone.offsets.length - 1);
      const cut = ({ bytes, offsets }, tile) => bytes.subarray(offsets[tile], offsets[tile + 1]);
      const unpacked = [];
      return values.every((value, i) => {
        const [column, row] = [i % columns, Math.floor(i / columns)];
        const area = cut(areas, tileOf(plane, 16, { column, row }));
        const tile = tileOf(plane, 128, { column, row });
        unpacked[tile] ??= readPatch(plane, tile, cut(patches, tile));
        return (
          readCell(area, squareEnd(area, 0), column % 16, row % 16) === value &&
          unpacked[tile][(row % 128) * 128 + (column % 128)] === value
        );
      });
    }),
    { numRuns: 50 },
  );
});

it.each([
  ['Seattle', { lat: 47.61, lon: -122.33 }, -15.5],
  ['New York', { lat: 40.71, lon: -74.01 }, 14.6],
])('turns HRRR’s winds to true north at %s', (_, point, degrees) => {
  const { x, y } = project(geometryOf(hrrr.region).lambert, point);
  const [u, v] = [Float32Array.of(3), Float32Array.of(10)];
  rotateWinds({ columns: 1, rows: 1, x0: x, y0: y, dx: 1, dy: 1 }, u, v);
  const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  expect(u[0]).toBeCloseTo(3 * cos + 10 * sin, 1);
  expect(v[0]).toBeCloseTo(10 * cos - 3 * sin, 1);
});

it('finds -20 °C between the two pressure levels around it', () => {
  const level = (height, ...temps) => ({
    temps: Float32Array.from(temps),
    heights: Float32Array.of(height, height),
  });
  const heights = isothermHeights(-20, [
    level(3000, 5, -10),
    level(5600, -10, -30),
    level(8100, -30, -45),
  ]);
  expect([...heights]).toEqual([6850, 4300]);
});

describe('scattered cells', () => {
  const { points } = scattered(400);
  const column = (of) => Float32Array.from(points, of);

  it.each([
    ['degrees from 0 to 360', (degrees) => degrees],
    ['radians', toRadians],
  ])('give each grid point its nearest, in %s', (_, unit) => {
    const { grid, indexOf } = regrid(
      column(({ lat }) => unit(lat)),
      column(({ lon }) => unit((lon + 360) % 360)),
    );
    for (let i = 0; i < grid.columns * grid.rows; i++) {
      const cell = { column: i % grid.columns, row: Math.floor(i / grid.columns) };
      const centre = centreOf(grid, cell);
      const distances = points.map((point) => distanceKm(point, centre));
      expect(distances[indexOf(cell.column, cell.row)]).toBeCloseTo(Math.min(...distances), 1);
    }
  });

  it('are refused if they are not a world’s', () => {
    expect(() =>
      regrid(
        column(({ lat }) => lat / 2),
        column(({ lon }) => lon),
      ),
    ).toThrow('not those of a world grid');
  });
});

it('reads a shore from the land beside it, across the date line too, and the open sea from none', () => {
  const grid = { columns: 36, rows: 19, x0: -180, y0: -90, dx: 10, dy: 10 };
  const shares = Object.assign(new Float32Array(36 * 19), {
    [9 * 36 + 35]: 0.8,
    [10 * 36 + 1]: 1,
    [9 * 36]: 0.3,
  });
  const masks = landAround(grid, shares);
  expect(nearestLand(grid, { lat: 1, lon: 179 }, masks[9 * 36])).toEqual({ column: 35, row: 9 });
  expect(nearestLand(grid, { lat: 4, lon: -176 }, masks[9 * 36])).toEqual({ column: 1, row: 10 });
  expect(nearestLand(grid, { lat: 0, lon: 0 }, masks[9 * 36 + 18])).toBeNull();
});

it('takes each value from the newest run that has it, and keeps rain totals', () => {
  const at = (hour, values, precipHours = 0) => ({
    time: hour * HOUR,
    value: (field) => values[field] ?? null,
    precipHours,
  });
  const newer = [at(6, { temp: 16 }), at(9, { temp: 19 }), at(12, { temp: 22, precip: 6 }, 6)];
  const older = [
    at(0, { temp: 0 }),
    at(3, { temp: 3 }),
    at(6, { temp: 6, gust: 7, precip: 1 }, 3),
    at(15, { temp: 15, precip: 4 }, 6),
    at(18, { temp: 18 }),
  ];
  expect(stitch([...newer, ...older], HOUR)).toMatchObject({
    times: [3, 6, 9, 12, 15, 18].map((hour) => hour * HOUR),
    temp: [3, 16, 19, 22, 15, 18],
    gust: [null, 7, null, null, null, null],
    precip: [null, 1, 3, 3, 2, null],
  });
});
