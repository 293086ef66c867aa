import { EARTH_RADIUS_KM, toDegrees, toRadians, wrapLongitude, type LatLon } from './geo';
import { clamp } from './numbers';

export const MAX_MERCATOR_LAT = 85.05112878;

/** Web Mercator, with the world as a unit square: x eastward from 180° W, y southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export function toWorld({ lat, lon }: LatLon): WorldPoint {
  const stretched = Math.asinh(
    Math.tan(toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT))),
  );
  return { x: lon / 360 + 0.5, y: 0.5 - stretched / (2 * Math.PI) };
}

export const fromWorld = ({ x, y }: WorldPoint): LatLon => ({
  lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))),
  lon: wrapLongitude((x - 0.5) * 360),
});

/** The length of the parallel at `y`: how many kilometres one world unit is there. */
export const worldKmAt = (y: number): number =>
  (2 * Math.PI * EARTH_RADIUS_KM) / Math.cosh(Math.PI * (1 - 2 * y));

/** The shorter way round, for a difference of two `x`. */
export const shorterWay = (dx: number): number => dx - Math.round(dx);

export function tileAt(point: LatLon, z: number): TileId {
  const { x, y } = toWorld(point);
  const index = (share: number) => clamp(Math.floor(share * 2 ** z), 0, 2 ** z - 1);
  return { z, x: index(x), y: index(y) };
}

export const tileKey = ({ z, x, y }: TileId): string => `${z}/${x}/${y}`;
