import { max, sort } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { distanceKm, KM_PER_DEGREE } from '../../core/geo';
import type { ArchiveStation, DailyStation } from '../providers/ghcn/stationLists';
import type { Site } from '../stations/choice';

export const REACH_KM = 100;
/** Listed stations can lack a file, so the next best are tried too. */
const CANDIDATES = 4;

// Every drawback is priced as the extra distance that we would go to avoid it.
const KM_PER_METRE_OF_HEIGHT = 1 / 8;
const KM_PER_HALVING_OF_RECORD = 12;
const FULL_RECORD_YEARS = 100;
const CLOSED_KM = 60;
const NO_GAUGE_KM = 40;
/** Airports also measure wind and humidity, and their day ends at midnight. */
const NOT_AN_AIRPORT_KM = 10;

export type Nearby<Station> = Station & {
  distanceKm: number;
  /** The place's height less the station's; 0 when that is unknown. */
  heightDifferenceM: number;
};

/** The third letter of an id is its network: W is US airports, and I those elsewhere. */
export const isAirport = ({ id }: ArchiveStation): boolean => id[2] === 'W' || id[2] === 'I';

function best<Station extends ArchiveStation>(
  stations: readonly Station[],
  site: Site,
  drawbackKm: (station: Station) => number,
): Nearby<Station>[] {
  const nearby = stations
    .filter(
      (station) =>
        Math.abs(station.lat - site.lat) * KM_PER_DEGREE <= REACH_KM &&
        distanceKm(site, station) <= REACH_KM,
    )
    .map((station) => ({
      ...station,
      distanceKm: distanceKm(site, station),
      heightDifferenceM: site.elevationM - (station.elevationM ?? site.elevationM),
    }));
  const cost = (station: Nearby<Station>) =>
    Math.hypot(station.distanceKm, station.heightDifferenceM * KM_PER_METRE_OF_HEIGHT) +
    (isAirport(station) ? 0 : NOT_AN_AIRPORT_KM) +
    drawbackKm(station);
  return sort(nearby, cost).slice(0, CANDIDATES);
}

function rankDailyStations(stations: readonly DailyStation[], site: Site) {
  const newestYear = max(stations, ({ lastYear }) => lastYear) ?? 0;
  return best(stations, site, ({ firstYear, lastYear, hasPrecip }) => {
    const halvings = Math.max(
      0,
      Math.log2(FULL_RECORD_YEARS / Math.max(1, lastYear - firstYear + 1)),
    );
    return (
      halvings * KM_PER_HALVING_OF_RECORD +
      (lastYear < newestYear - 1 ? CLOSED_KM : 0) +
      (hasPrecip ? 0 : NO_GAUGE_KM)
    );
  });
}

const choicesByList = new WeakMap<object, LRUCache<string, Nearby<DailyStation>[]>>();

/** Best first, by distance, height and length of record. Remembered, as the list is long. */
export function chooseDailyStations(stations: readonly DailyStation[], site: Site) {
  const choices = choicesByList.get(stations) ?? new LRUCache({ max: 5000 });
  const key = `${site.lat} ${site.lon} ${site.elevationM}`;
  const chosen = choices.get(key) ?? rankDailyStations(stations, site);
  choicesByList.set(stations, choices.set(key, chosen));
  return chosen;
}

export const chooseHourlyStations = (stations: readonly ArchiveStation[], site: Site) =>
  best(stations, site, () => 0);
