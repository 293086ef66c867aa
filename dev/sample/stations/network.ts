import { distanceKm } from '../../../core/geo';
import { roundTo } from '../../../core/numbers';
import { gazetteer } from '../../../server/places/gazetteer';
import type { Station } from '../../../server/stations/store';

type Town = Pick<Station, 'name' | 'lat' | 'lon' | 'elevationM'>;

const CITY_POPULATION = 500_000;
const SPACING_KM = 10;

const isInUnitedStates = ({ lat, lon }: Town) => lat > 25 && lat < 49 && lon > -125 && lon < -67;

function stationNear(town: Town): Station {
  const country = isInUnitedStates(town) ? 'US' : null;
  const position = Math.round((town.lat + 90) * 10) * 3607 + Math.round((town.lon + 180) * 10);
  return {
    id: (country ? 'K' : 'X') + (position % 36 ** 3).toString(36).toUpperCase().padStart(3, '0'),
    name: `${town.name} Airfield`,
    lat: roundTo(town.lat - Math.sign(town.lat) * 0.03, 2),
    lon: town.lon,
    elevationM: town.elevationM,
    country,
  };
}

function cityStations(): Station[] {
  const { name, lat, lon, elevationM, population } = gazetteer('towns');
  return [...population.keys()]
    .filter((i) => population[i]! >= CITY_POPULATION)
    .map((i) =>
      stationNear({ name: name[i]!, lat: lat[i]!, lon: lon[i]!, elevationM: elevationM[i] ?? 0 }),
    );
}

let stationsById: Map<string, Station> | undefined;
const network = () =>
  (stationsById ??= new Map(cityStations().map((station) => [station.id, station])));

/** Made-up stations: one beside each large city, and beside each place that was added here. */
export const sampleStations = (): Station[] => [...network().values()];
export const sampleStation = (id: string): Station | undefined => network().get(id);

export function ensureSampleStation(town: Town): Station {
  const station =
    sampleStations().find((other) => distanceKm(other, town) < SPACING_KM) ?? stationNear(town);
  network().set(station.id, station);
  return station;
}
