import type { TerrainPack } from '../../../core/api/terrain';
import type { Camera } from '../camera';
import type { TileRange } from '../tileRange';

const SIDE = 4;
/** How many widths of the view the finer ground should reach across. */
const LEAST_SPANS = 1.5;

/** The finest tiles of the pack around the camera's target, or null when it has none to add. */
export function fineRangeFor({ x, y, span }: Camera, { zooms }: TerrainPack): TileRange | null {
  const around = (share: number, z: number, min: number, max: number) => {
    const first = Math.round(share * 2 ** z - SIDE / 2);
    const start = Math.max(first, min);
    return [start, Math.min(first + SIDE, max + 1) - start] as const;
  };
  for (const { z, minX, maxX, minY, maxY } of [...zooms].sort((a, b) => b.z - a.z)) {
    const [west, columns] = around(x, z, minX, maxX);
    const [north, rows] = around(y, z, minY, maxY);
    if (SIDE / 2 ** z >= LEAST_SPANS * span && columns > 0 && rows > 0) {
      return { z, x: west, y: north, columns, rows };
    }
  }
  return null;
}
