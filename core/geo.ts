import { modulo, roundTo } from './numbers';

export interface LatLon {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;
export const wrapLongitude = (lon: number): number => modulo(lon + 180, 360) - 180;

/** Great-circle distance, by the haversine formula. */
export function distanceKm(a: LatLon, b: LatLon): number {
  const haversine =
    Math.sin(toRadians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(toRadians(a.lat)) *
      Math.cos(toRadians(b.lat)) *
      Math.sin(toRadians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction in which `to` lies, in degrees clockwise from north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonStep = toRadians(to.lon - from.lon);
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return modulo(toDegrees(Math.atan2(east, north)), 360);
}

export function destination(from: LatLon, headingDeg: number, km: number): LatLon {
  const arc = km / EARTH_RADIUS_KM;
  const heading = toRadians(headingDeg);
  const fromLat = toRadians(from.lat);
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(heading);
  const lonStep = Math.atan2(
    Math.sin(heading) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return { lat: toDegrees(Math.asin(sinLat)), lon: wrapLongitude(from.lon + toDegrees(lonStep)) };
}

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const compassPoint = (degrees: number): CompassPoint =>
  COMPASS_POINTS[modulo(Math.round(degrees / 45), 8)] ?? 'N';

/** About 1 km: the finest position that may leave the device. */
export const roundCoordinate = (degrees: number): number => roundTo(degrees, 2);
