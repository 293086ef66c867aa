import { distanceKm, KM_PER_DEGREE, type LatLon } from './geo';

/** A little inside the true edge of a lightning mapper's view, which is a rounded square. */
const VIEW = { lat: 54, arcDeg: 62 };

export const isSeenFrom = (satelliteLon: number, point: LatLon): boolean =>
  Math.abs(point.lat) <= VIEW.lat &&
  distanceKm(point, { lat: 0, lon: satelliteLon }) <= VIEW.arcDeg * KM_PER_DEGREE;

export const SATELLITE_LONS = { east: -75.2, west: -137 } as const;
export type Satellite = keyof typeof SATELLITE_LONS;
export const SATELLITES = ['east', 'west'] as const;

export interface Flash extends LatLon {
  time: number;
}

export function nearestFlash(
  flashes: readonly Flash[],
  to: LatLon,
  withinKm: number,
): Flash | null {
  let nearest = null;
  let reachDeg = withinKm / KM_PER_DEGREE;
  for (const flash of flashes) {
    if (Math.abs(flash.lat - to.lat) > reachDeg) continue;
    const arcDeg = distanceKm(flash, to) / KM_PER_DEGREE;
    if (arcDeg < reachDeg) [nearest, reachDeg] = [flash, arcDeg];
  }
  return nearest;
}
