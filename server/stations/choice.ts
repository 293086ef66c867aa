import { distanceKm, type LatLon } from '../../core/geo';
import type { Queryable } from '../platform/database';
import { reportingStationsAround, type Candidate, type Station } from './store';

export interface Site extends LatLon {
  elevationM: number;
}

export interface NearbyStation {
  station: Station;
  distanceKm: number;
  /** The place's height less the station's. */
  heightDifferenceM: number;
}

const REACH_KM = 90;
// 400 m of height changes the weather about as much as 50 km of distance.
const KM_PER_METRE_OF_HEIGHT = 50 / 400;
// A station that closes at night teaches nothing of the low, so a farther one may be better.
const PART_TIME = { silentHours: 6, penaltyKm: 25 };
const HALF_CELL_DIAGONAL_KM = 80;

/** The station whose weather is likeliest to be the site's. */
export function chooseStation(candidates: readonly Candidate[], site: Site): NearbyStation | null {
  let best: NearbyStation | null = null;
  let leastCost = Infinity;
  for (const station of candidates) {
    const km = distanceKm(site, station);
    const heightDifferenceM = site.elevationM - station.elevationM;
    const remoteness = Math.hypot(km, heightDifferenceM * KM_PER_METRE_OF_HEIGHT);
    const cost =
      remoteness + (station.silentHours >= PART_TIME.silentHours ? PART_TIME.penaltyKm : 0);
    if (remoteness <= REACH_KM && cost < leastCost) {
      best = { station, distanceKm: km, heightDifferenceM };
      leastCost = cost;
    }
  }
  return best;
}

export async function stationOf(db: Queryable, site: Site): Promise<NearbyStation | null> {
  return chooseStation(await reportingStationsAround(db, site, REACH_KM), site);
}

/** The stations of many sites, with one query for each square degree that holds any. */
export async function stationIdsOf(db: Queryable, sites: readonly Site[]): Promise<string[]> {
  const candidatesByCell = new Map<string, Candidate[]>();
  const ids = new Set<string>();
  for (const site of sites) {
    const centre = { lat: Math.round(site.lat), lon: Math.round(site.lon) };
    const cell = `${centre.lat} ${centre.lon}`;
    const candidates =
      candidatesByCell.get(cell) ??
      (await reportingStationsAround(db, centre, REACH_KM + HALF_CELL_DIAGONAL_KM));
    candidatesByCell.set(cell, candidates);
    const chosen = chooseStation(candidates, site);
    if (chosen) ids.add(chosen.station.id);
  }
  return [...ids];
}
