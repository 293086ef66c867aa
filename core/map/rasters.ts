import { worldKmAt, type TileId } from '../mercator';
import { clamp, lerp } from '../numbers';

/** A square of samples, row after row from the north-west, each centred in its cell. */
export interface RasterShape {
  size: number;
  bytesPerSample: 1 | 2 | 4;
}

export const byteLengthOf = ({ size, bytesPerSample }: RasterShape): number =>
  size * size * bytesPerSample;

/** Heights are little-endian 16-bit metres. */
function cellHeight(heights: Uint8Array, size: number, column: number, row: number): number {
  const i = 2 * (clamp(row, 0, size - 1) * size + clamp(column, 0, size - 1));
  return ((heights[i + 1]! << 24) >> 16) | heights[i]!;
}

/** Interpolates at a position counted in cells from the raster's north-west corner. */
export function heightAt(heights: Uint8Array, size: number, x: number, y: number): number {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  const [upper = 0, lower = 0] = [row, row + 1].map((r) =>
    lerp(
      cellHeight(heights, size, column, r),
      cellHeight(heights, size, column + 1, r),
      x - 0.5 - column,
    ),
  );
  return lerp(upper, lower, y - 0.5 - row);
}

/**
 * The hillshade of a square of heights lit from the north-west, with 128 as level. Slopes count by
 * their logarithm, so that the Plains show their valleys and the Rockies do not turn black.
 */
export function hillshade(metres: Int16Array | Float32Array, tile: TileId): Uint8Array {
  const size = Math.sqrt(metres.length);
  const cellM = (1000 * worldKmAt((tile.y + 0.5) / 2 ** tile.z)) / (size * 2 ** tile.z);
  // Slopes steepen as cells shrink. Allowing for that keeps every zoom equally shaded.
  const gentleRiseM = 0.16 * Math.sqrt(cellM);
  const shade = new Uint8Array(metres.length).fill(128);
  for (let row = 0, i = 0; row < size; row++) {
    const above = row > 0 ? 1 : 0;
    const below = row < size - 1 ? 1 : 0;
    for (let column = 0; column < size; column++, i++) {
      const left = column > 0 ? 1 : 0;
      const right = column < size - 1 ? 1 : 0;
      const east = (metres[i + right]! - metres[i - left]!) / (left + right);
      const south = (metres[i + below * size]! - metres[i - above * size]!) / (above + below);
      const rise = Math.sqrt(east * east + south * south);
      if (!rise) continue;
      const strength = Math.min(1, Math.log1p(rise / gentleRiseM) / 4.4);
      shade[i] = 128.5 + 94 * strength * ((east + south) / (rise * Math.SQRT2) - 0.34 * strength);
    }
  }
  return shade;
}
