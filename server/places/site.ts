import zoneAt from '@photostructure/tz-lookup';
import { bisectLeft, least } from 'd3-array';
import { distanceKm, KM_PER_DEGREE, roundCoordinate, type LatLon } from '../../core/geo';
import { groundHeightM } from '../terrain/elevation';
import { gazetteer } from './gazetteer';
import type { Site } from './store';

const NAMING_REACH_KM = 40;
// This near a town's centre, its own height and zone beat those of the coarse grids.
const TOWN_CENTRE_KM = 2;

function townsAround(point: LatLon) {
  const towns = gazetteer('towns');
  const reach = NAMING_REACH_KM / KM_PER_DEGREE;
  const end = bisectLeft(towns.lat, point.lat + reach);
  const nearby = [];
  for (let town = bisectLeft(towns.lat, point.lat - reach); town < end; town++) {
    const km = distanceKm(point, { lat: towns.lat[town]!, lon: towns.lon[town]! });
    if (km > NAMING_REACH_KM) continue;
    nearby.push({
      km,
      name: towns.name[town]!,
      // About 11 km for a million people.
      radiusKm: 1 + Math.sqrt(towns.population[town]!) / 100,
      isDistrict: towns.isDistrict[town],
      timeZone: towns.zones[towns.zone[town]!],
      elevationM: towns.elevationM[town],
    });
  }
  return nearby;
}

const describePosition = ({ lat, lon }: LatLon) =>
  `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lon).toFixed(2)}°${lon < 0 ? 'W' : 'E'}`;

/** The name, time zone and height of a point, rounded as it is stored. */
export function siteAt({ lat, lon }: LatLon): Site {
  const point = { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
  const nearby = townsAround(point);
  const centre = least(
    nearby.filter(({ km }) => km <= TOWN_CENTRE_KM),
    ({ km }) => km,
  );
  const town = least(
    nearby.filter(({ isDistrict }) => !isDistrict),
    ({ km, radiusKm }) => km / radiusKm,
  );
  const townName = town && (town.km <= 3 * town.radiusKm ? town.name : `Near ${town.name}`);

  return {
    ...point,
    name: townName ?? describePosition(point),
    timeZone: centre?.timeZone ?? zoneAt(point.lat, point.lon),
    elevationM: centre?.elevationM ?? groundHeightM(point),
  };
}
