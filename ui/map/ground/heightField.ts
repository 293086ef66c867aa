import { heightAt } from '../../../core/map/rasters';
import { shorterWay, type WorldPoint } from '../../../core/mercator';
import type { TileRange } from '../tileRange';

/** A range with its tiles in the order of `tilesOf`; null where there is none. */
export interface Loaded<Tile> {
  range: TileRange;
  tiles: readonly Tile[];
}

/** Metres above sea level, or null outside the tiles. */
export function heightWithin(
  { range, tiles }: Loaded<{ heights: Uint8Array } | null>,
  point: WorldPoint,
): number | null {
  const count = 2 ** range.z;
  const half = range.columns / 2;
  const x = shorterWay(point.x - (range.x + half) / count) * count + half;
  const y = point.y * count - range.y;
  const isInside = x >= 0 && x < range.columns;
  const heights = isInside && tiles[Math.floor(y) * range.columns + Math.floor(x)]?.heights;
  if (!heights) return null;
  const size = Math.sqrt(heights.length / 2);
  return heightAt(heights, size, (x % 1) * size, (y % 1) * size);
}
