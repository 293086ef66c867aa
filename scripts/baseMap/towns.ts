import { readFileSync } from 'node:fs';
import { MAX_GROUND_ZOOM, WORLD_ZOOM } from '../../core/map/groundPack';
import type { Town } from '../../core/map/groundTile';
import { tileAt, tileKey, type TileId } from '../../core/mercator';
import { roundTo } from '../../core/numbers';

/** GeoNames' codes for parts of a town, and for places that no longer exist. */
const NOT_TOWNS = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

/** The largest towns of each tile, from GeoNames' table. */
export function readTowns(file: string) {
  const towns = readFileSync(file, 'utf8')
    .split('\n')
    .map((line) => line.split('\t'))
    .filter((row) => row[1] && !NOT_TOWNS.includes(row[7] ?? ''))
    .map((row): Town => [
      row[1]!,
      roundTo(Number(row[4]), 3),
      roundTo(Number(row[5]), 3),
      Number(row[14]),
    ])
    .sort((a, b) => b[3] - a[3]);

  const byTile = new Map<string, Town[]>();
  for (const town of towns) {
    for (let z = 0; z <= MAX_GROUND_ZOOM; z++) {
      const key = tileKey(tileAt({ lat: town[1], lon: town[2] }, z));
      const kept = byTile.get(key) ?? [];
      if (kept.length < (z < WORLD_ZOOM ? 40 : 400)) kept.push(town);
      byTile.set(key, kept);
    }
  }
  return (tile: TileId): Town[] => byTile.get(tileKey(tile)) ?? [];
}
