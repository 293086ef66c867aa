import { readdirSync, readFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import { MAX_GROUND_ZOOM, packNameOf, tileFromPack, WORLD_ZOOM } from '../../core/map/groundPack';
import { GROUND_RASTERS, type GroundRaster } from '../../core/map/groundTile';
import { tileKey, type WorldPoint } from '../../core/mercator';
import { clamp } from '../../core/numbers';
import { assetPath } from '../platform/assets';

let packFiles: Set<string> | undefined;

// The heights of all the world's land fit.
const rasters = new LRUCache<string, Uint8Array>({
  maxSize: 48 * 2 ** 20,
  sizeCalculation: (bytes) => bytes.length,
});

/** The finest bundled raster over a point, and where in its cells the point lies. */
export function bundledRasterAt(name: GroundRaster, point: WorldPoint) {
  packFiles ??= new Set(readdirSync(assetPath('basemap')));
  for (let z = MAX_GROUND_ZOOM; ; z--) {
    const count = 2 ** z;
    const x = clamp(point.x * count, 0, count - 1e-6);
    const y = clamp(point.y * count, 0, count - 1e-6);
    const tile = { z, x: Math.floor(x), y: Math.floor(y) };
    const file = `${packNameOf(tile)}.bin`;
    if (z > WORLD_ZOOM && !packFiles.has(file)) continue;

    const key = `${name} ${tileKey(tile)}`;
    const bytes =
      rasters.get(key) ??
      tileFromPack(readFileSync(assetPath('basemap', file)), tile)[name].slice();
    rasters.set(key, bytes);
    const { size } = GROUND_RASTERS[name];
    return { bytes, size, column: (x % 1) * size, row: (y % 1) * size };
  }
}
