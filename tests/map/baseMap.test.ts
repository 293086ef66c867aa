import { readdirSync, readFileSync, statSync } from 'node:fs';
import { expect, it } from 'vitest';
import { packNameOf, tileFromPack } from '../../core/map/groundPack';
import { decodeGroundTile, encodeGroundTile } from '../../core/map/groundTile';
import { hillshade } from '../../core/map/rasters';
import { tileAt, toWorld } from '../../core/mercator';
import { sum } from '../../core/numbers';
import { bundledRasterAt } from '../../server/terrain/bundled';
import { groundHeightM } from '../../server/terrain/elevation';
import { labelWidthOf, placeLabels, townsOf } from '../../ui/map/ground/placeLabels';
import { coverView, tilesOf } from '../../ui/map/tileRange';
import { project } from '../../ui/map/view';
import { NORMAN, viewAt } from './views';

const readTile = (tile) =>
  tileFromPack(readFileSync(`assets/basemap/${packNameOf(tile)}.bin`), tile);

it('is under 25 MB', () => {
  const sizes = readdirSync('assets/basemap').map(
    (file) => statSync(`assets/basemap/${file}`).size,
  );
  expect(sum(sizes)).toBeLessThan(25e6);
});

it.each([
  ['Norman', 35.22, -97.44, 357, 15],
  ['Denver', 39.74, -104.98, 1609, 30],
  ['Death Valley', 36.25, -116.82, -85, 30],
  ['Vienna', 48.21, 16.37, 190, 40],
  ['Mexico City', 19.43, -99.13, 2240, 40],
  ['the Atlantic', 0, -30, 0, 0],
  ['the pole at the date line', 90, 180, 0, 0],
])('knows the height of %s', (_name, lat, lon, metres, tolerance) => {
  expect(Math.abs(groundHeightM({ lat, lon }) - metres)).toBeLessThanOrEqual(tolerance);
});

it.each([
  ['Lake Michigan', 43, -87, true],
  ['the Gulf of Mexico', 28, -90, true],
  ['the Pacific at 180°', 0, -180, true],
  ['Milwaukee', 43.04, -88, false],
  ['Death Valley', 36.25, -116.82, false],
])('tells water from land at %s', (_name, lat, lon, isWater) => {
  const { bytes, size, column, row } = bundledRasterAt('cover', toWorld({ lat, lon }));
  expect(bytes[2 * (Math.floor(row) * size + Math.floor(column))] > 128).toBe(isWater);
});

it('stores a tile without loss', () => {
  const id = tileAt({ lat: 36.25, lon: -116.82 }, 7);
  const tile = readTile(id);
  const copy = decodeGroundTile(new Uint8Array(Buffer.concat(encodeGroundTile(tile))), id);
  expect(copy.lines.length).toBeGreaterThan(1000);
  for (const part of Object.keys(tile))
    expect(String(copy[part]) === String(tile[part])).toBe(true);
});

it('lights slopes that face the north-west, up to the edge of a tile', () => {
  const shadeOf = (rise) =>
    hillshade(Int16Array.of(0, rise, rise, 2 * rise), { z: 12, x: 0, y: 2048 });
  expect([...shadeOf(0)]).toEqual([128, 128, 128, 128]);
  expect(Math.min(...shadeOf(100))).toBeGreaterThan(150);
  expect(Math.max(...shadeOf(-100))).toBeLessThan(100);
});

it.each([
  [30, 0, 0],
  [120, 62, 0],
  [120, 80, 200],
  [600, 30, 90],
])('names towns without collisions across %d km, tilted %d°', (spanKm, pitchDeg, bearingDeg) => {
  const view = viewAt({ center: NORMAN, spanKm, pitchDeg, bearingDeg });
  const tiles = tilesOf(coverView(view, { minZoom: 2, maxZoom: 7, maxTiles: 12 })).map(readTile);
  const labels = placeLabels(townsOf(tiles), view, () => 0);
  expect(labels.map(({ name }) => name)).toContain('Oklahoma City');
  expect(labels.length).toBeGreaterThan(6);
  const boxes = labels.map((town) => ({
    ...project(view, town.world, 0),
    half: labelWidthOf(town) / 2,
  }));
  const overlap = (a, b) =>
    a !== b && Math.abs(a.x - b.x) < a.half + b.half && Math.abs(a.y - b.y) < 24;
  expect(boxes.filter((a) => boxes.some((b) => overlap(a, b)))).toEqual([]);
});

it('keeps a name from under a badge or a control, but not off a dot on the town itself', () => {
  const view = viewAt({ center: NORMAN, spanKm: 30 });
  const tiles = tilesOf(coverView(view, { minZoom: 2, maxZoom: 7, maxTiles: 12 })).map(readTile);
  const norman = townsOf(tiles).find(({ name }) => name === 'Norman');
  const namedBeside = (room) =>
    placeLabels([norman], view, () => 0, { pins: [{ ...norman, ...room }] });
  expect(namedBeside({ width: 8, height: 8 })).toEqual([norman]);
  expect(namedBeside({ width: 20, height: 60 })).toEqual([]);
  const { x, y } = project(view, norman.world, 0);
  const controls = [{ left: x + 15, right: x + 60, top: y - 40, bottom: y }];
  expect(placeLabels([norman], view, () => 0, { controls })).toEqual([]);
});
