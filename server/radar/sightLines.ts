import { sort } from 'd3-array';
import { LRUCache } from 'lru-cache';
import type { RadarSite } from '../../core/api/radar';
import { bearingDeg, distanceKm, type LatLon } from '../../core/geo';
import { beamHeightKm } from '../../core/radar/beam';
import { risesToward, type Rise } from './blockage';
import { sitesInRange } from './sites';

const USUAL_LOWEST_TILT_DEG = 0.5;

const surveyed = new LRUCache<string, Rise[], { site: RadarSite; degree: number }>({
  max: 60_000,
  memoMethod: (_key, _stale, { context }) => risesToward(context.site, context.degree),
});

/** The tilt that grazes the mountains on the way to a point. Null if the lowest beam clears them. */
function crestTiltDeg(site: RadarSite, point: LatLon): number | null {
  const km = distanceKm(site, point);
  const degree = Math.floor(bearingDeg(site, point));
  const crest = surveyed
    .memo(`${site.id} ${site.altitudeM} ${degree}`, { context: { site, degree } })
    .findLast((rise) => rise.km < km);
  return crest && crest.tiltDeg >= USUAL_LOWEST_TILT_DEG ? crest.tiltDeg : null;
}

const lowestSeenKm = (site: RadarSite, point: LatLon) =>
  beamHeightKm(distanceKm(site, point), crestTiltDeg(site, point) ?? USUAL_LOWEST_TILT_DEG);

/** The height above sea level under which mountains hide the air over a point. Null if none do. */
export const hiddenBelowM = (site: RadarSite, point: LatLon): number | null =>
  crestTiltDeg(site, point) && site.altitudeM + 1000 * lowestSeenKm(site, point);

/** The radars in range, by how low they see: nearest first, unless mountains block that one. */
export function sitesByView(point: LatLon): RadarSite[] {
  const sites = sitesInRange(point);
  const isBlocked = sites[0] && crestTiltDeg(sites[0], point);
  return isBlocked ? sort(sites, (site) => lowestSeenKm(site, point)) : sites;
}
