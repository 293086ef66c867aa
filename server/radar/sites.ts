import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { RadarSite } from '../../core/api/radar';
import { distanceKm, KM_PER_DEGREE, type LatLon } from '../../core/geo';
import { roundTo } from '../../core/numbers';
import type { Antenna } from '../formats/level2/radial';
import { assetPath } from '../platform/assets';

/** Beyond this the lowest beam is over 5 km up, and passes above most weather. */
export const COVERAGE_KM = 230;
// The list gives the ground's height; a radar's own data corrects this.
const USUAL_TOWER_M = 25;

type ListedSite = { site: RadarSite; isRetired: boolean };
let listed: ListedSite[] | undefined;

const listedSites = (): ListedSite[] =>
  (listed ??= parse<Record<'id' | 'name' | 'lat' | 'lon' | 'groundM' | 'retired', string>>(
    readFileSync(assetPath('radar', 'sites.csv')),
    { columns: true },
  ).map(({ id, name, lat, lon, groundM, retired }) => ({
    site: { id, name, lat: +lat, lon: +lon, altitudeM: +groundM + USUAL_TOWER_M },
    isRetired: retired !== '',
  })));

export const siteById = (id: string): RadarSite | undefined =>
  listedSites().find(({ site }) => site.id === id)?.site;

/** It sends no more, and is listed for its recordings. */
export const isRetired = (id: string): boolean =>
  listedSites().some((entry) => entry.isRetired && entry.site.id === id);

const sitesByDegree = new Map<number, RadarSite[]>();

/** The few radars that reach any part of the square degree around a point. */
export function sitesAround(point: LatLon): readonly RadarSite[] {
  const centre = { lat: Math.round(point.lat), lon: Math.round(point.lon) };
  const key = centre.lat * 1000 + centre.lon;
  const sites =
    sitesByDegree.get(key) ??
    listedSites()
      .map(({ site }) => site)
      .filter((site) => distanceKm(centre, site) <= COVERAGE_KM + KM_PER_DEGREE);
  sitesByDegree.set(key, sites);
  return sites;
}

/** Nearest first. */
export const sitesInRange = (point: LatLon): RadarSite[] =>
  sitesAround(point)
    .map((site) => ({ site, km: distanceKm(point, site) }))
    .filter(({ km }) => km <= COVERAGE_KM)
    .sort((a, b) => a.km - b.km)
    .map(({ site }) => site);

/** A radar where its own data puts it, unless that is plainly wrong. */
export function locateSite(id: string, antenna: Antenna | null): RadarSite | undefined {
  const site = siteById(id);
  if (!antenna) return site;
  const isOnEarth = Math.abs(antenna.lat) <= 90 && Math.abs(antenna.lon) <= 180;
  const altitudeM = antenna.groundM + antenna.towerM;
  const isAstray =
    site && (distanceKm(site, antenna) > 50 || Math.abs(altitudeM - site.altitudeM) > 300);
  if (!isOnEarth || isAstray) return site;
  return {
    id,
    name: site?.name ?? id,
    lat: roundTo(antenna.lat, 5),
    lon: roundTo(antenna.lon, 5),
    altitudeM,
  };
}
