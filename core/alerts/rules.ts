import { MINUTE } from '../clock';
import { bearingDeg, destination, distanceKm, toRadians, type LatLon } from '../geo';
import { roundTo } from '../numbers';

export const THREAT_TYPES = ['hail', 'rotation'] as const;
export type ThreatType = (typeof THREAT_TYPES)[number];

export const SEVERITIES = ['low', 'moderate', 'high'] as const;
export type Severity = (typeof SEVERITIES)[number];
export const rankOf = (severity: Severity): number => SEVERITIES.indexOf(severity);

export const RADIUS_KM = { min: 5, max: 100, usual: 40 } as const;

/** Beyond this the lowest beam is over 5 km up, and the official algorithms stop too. */
export const DETECTION_RANGE_KM = 230;

/** A detection this soon after the last joins its alert. An older one raises none. */
export const GROUPING_WINDOW = 15 * MINUTE;
export const ALERT_LIFETIME = 60 * MINUTE;
export const HISTORY_DAYS = 30;
/** With no answer for this long, official warnings are unavailable. */
export const WARNINGS_SILENCE = 5 * MINUTE;
/** A device's position that is older may no longer be where its user is, so it goes by its name. */
export const POSITION_LIFETIME = 30 * MINUTE;
/** Below this a heading is noise. */
export const STATIONARY_MS = 1;

export interface Motion {
  speedMs: number;
  headingDeg: number;
}

export const hailSeverity = (sizeMm: number): Severity =>
  sizeMm < 25 ? 'low' : sizeMm < 50 ? 'moderate' : 'high';

/** Where a cell is after `elapsed` ms, if it keeps its course. */
export const carriedFor = (from: LatLon, motion: Motion | null, elapsed: number): LatLon =>
  motion ? destination(from, motion.headingDeg, (motion.speedMs * elapsed) / 1e6) : from;

/** A cell as seen from a place. */
export function sighting(place: LatLon, cell: LatLon, motion: Motion | null) {
  const km = distanceKm(place, cell);
  const moving = motion !== null && motion.speedMs >= STATIONARY_MS;
  return {
    distanceKm: roundTo(km, 1),
    bearingDeg: Math.round(bearingDeg(place, cell)) % 360,
    etaMin: moving ? Math.round((km * 1000) / motion.speedMs / 60) : null,
    approaching: moving
      ? Math.cos(toRadians(bearingDeg(cell, place) - motion.headingDeg)) > 0
      : null,
  };
}
