import {
  bearingDeg,
  destination,
  distanceKm,
  EARTH_RADIUS_KM,
  toDegrees,
  toRadians,
  type LatLon,
} from '../geo';

/** How far from a radar its data is kept and drawn. */
export const RADAR_RANGE_KM = 256;
export const BEAM_WIDTH_DEG = 0.95;

// Air bends a beam as if it ran straight over a larger Earth (Doviak and Zrnić, 1993).
const RADIUS_KM = (4 / 3) * EARTH_RADIUS_KM;

/** The height of a gate above the antenna. */
export const gateHeightKm = (slantKm: number, tiltDeg: number): number =>
  Math.sqrt(
    slantKm ** 2 + RADIUS_KM ** 2 + 2 * slantKm * RADIUS_KM * Math.sin(toRadians(tiltDeg)),
  ) - RADIUS_KM;

export const gateGroundKm = (slantKm: number, tiltDeg: number): number =>
  RADIUS_KM *
  Math.asin(
    (slantKm * Math.cos(toRadians(tiltDeg))) / (RADIUS_KM + gateHeightKm(slantKm, tiltDeg)),
  );

/** How far along the beam it stands over a point of the ground. */
export function slantOverKm(groundKm: number, tiltDeg: number): number {
  const arc = groundKm / RADIUS_KM;
  return (RADIUS_KM * Math.sin(arc)) / Math.cos(toRadians(tiltDeg) + arc);
}

/** The height of the beam's centre above the antenna, over a point of the ground. */
export function beamHeightKm(groundKm: number, tiltDeg: number): number {
  const tilt = toRadians(tiltDeg);
  return (RADIUS_KM * Math.cos(tilt)) / Math.cos(tilt + groundKm / RADIUS_KM) - RADIUS_KM;
}

/** The tilt whose beam is at this height above the antenna, over a point of the ground. */
export function tiltTowardDeg(groundKm: number, heightKm: number): number {
  const arc = groundKm / RADIUS_KM;
  return toDegrees(Math.atan2(Math.cos(arc) - RADIUS_KM / (RADIUS_KM + heightKm), Math.sin(arc)));
}

/** A position on the plane that keeps distance and bearing from the radar true. */
export interface Offset {
  eastKm: number;
  northKm: number;
}

export function offsetFrom(site: LatLon, point: LatLon): Offset {
  const km = distanceKm(site, point);
  const bearing = toRadians(bearingDeg(site, point));
  return { eastKm: km * Math.sin(bearing), northKm: km * Math.cos(bearing) };
}

export const pointAt = (site: LatLon, { eastKm, northKm }: Offset): LatLon =>
  destination(site, toDegrees(Math.atan2(eastKm, northKm)), Math.hypot(eastKm, northKm));
