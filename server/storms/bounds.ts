import { KM_PER_DEGREE, toRadians, type LatLon } from '../../core/geo';

export type Bounds = [south: number, north: number, west: number, east: number];

/** Holds everything within `marginKm` of the points. No radar reaches the 180th meridian. */
export function boundsAround(points: readonly LatLon[], marginKm: number): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const latMargin = marginKm / KM_PER_DEGREE;
  const south = Math.min(...lats) - latMargin;
  const north = Math.max(...lats) + latMargin;
  const lonMargin = latMargin / Math.cos(toRadians(Math.min(89, Math.max(north, -south))));
  return [south, north, Math.min(...lons) - lonMargin, Math.max(...lons) + lonMargin];
}

export const boundsOverlap = ([south, north, west, east]: Bounds, other: Bounds): boolean =>
  south <= other[1] && other[0] <= north && west <= other[3] && other[2] <= east;
