import type { Coverage, Watch } from '../api/alerts';
import { SILENT_AFTER_MS } from '../api/radar';
import { DETECTION_RANGE_KM, WARNINGS_SILENCE } from './rules';

/** From here out the lowest beam passes over the foot of a tornado's parent vortex. */
export const LOW_LEVEL_RANGE_KM = 145;

/** A stored answer ages too: without a newer one, nothing shows that the radar still watches. */
export function coverageStateAt({ state, radar }: Coverage, now: number): Coverage['state'] {
  const isOld = radar?.scannedAt && now - Date.parse(radar.scannedAt) >= SILENT_AFTER_MS;
  return state === 'watching' && isOld ? 'silent' : state;
}

/** How far past a place its radar sees, if that falls short of the radius. */
export function shortReachKm({ radar }: Coverage, radiusKm: number): number | null {
  const km = radar ? DETECTION_RANGE_KM - radar.distanceKm : Infinity;
  return km < radiusKm ? km : null;
}

export const areWarningsCurrent = ({ warningsCheckedAt }: Watch, now: number): boolean =>
  warningsCheckedAt !== null && now - Date.parse(warningsCheckedAt) < WARNINGS_SILENCE;
