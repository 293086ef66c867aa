import type { LatLon } from '../../core/geo';
import { clamp } from '../../core/numbers';
import { offsetFrom } from '../../core/radar/beam';

/** The distance to a closed ring's edge, or 0 from inside it. */
export function kmToOutline(point: LatLon, ring: readonly LatLon[]): number {
  const corners = ring.map((corner) => offsetFrom(point, corner));
  let isInside = false;
  let nearestKm = Infinity;
  corners.forEach((from, i) => {
    const to = corners[i + 1];
    if (!to) return;
    const east = to.eastKm - from.eastKm;
    const north = to.northKm - from.northKm;
    const straddles = from.northKm > 0 !== to.northKm > 0;
    if (straddles && from.eastKm - (from.northKm * east) / north > 0) isInside = !isInside;

    const along = -(from.eastKm * east + from.northKm * north) / (east ** 2 + north ** 2);
    const share = clamp(along || 0, 0, 1);
    const km = Math.hypot(from.eastKm + share * east, from.northKm + share * north);
    nearestKm = Math.min(nearestKm, km);
  });
  return isInside ? 0 : nearestKm;
}
