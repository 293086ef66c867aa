import type { LatLon } from '../../core/geo';
import { heightAt } from '../../core/map/rasters';
import { toWorld } from '../../core/mercator';
import { bundledRasterAt } from './bundled';

/** Whole metres above sea level, from the bundled map: 4 km cells in the US, 9 km elsewhere. */
export function groundHeightM(point: LatLon): number {
  const { bytes, size, column, row } = bundledRasterAt('heights', toWorld(point));
  return Math.round(heightAt(bytes, size, column, row)) + 0;
}
