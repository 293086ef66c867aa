import { greatest } from 'd3-array';
import { foldName } from '../../core/foldName';
import type { PlaceLookup } from '../../core/translate/findPlace';
import { meansRegion, OUTWEIGHS_A_REGION } from '../places/regions';
import { searchPlaces } from '../places/search';

/** Most English words are also the name of some smaller town. */
const CITY_POPULATION = 40_000;

export const lookUpPlace: PlaceLookup = (name) => {
  const folded = foldName(name);
  const towns = searchPlaces(name).filter(
    ({ isExact, name: own, population }) =>
      isExact && (population >= OUTWEIGHS_A_REGION || `${folded} `.startsWith(`${foldName(own)} `)),
  );
  const town = greatest(towns, ({ population }) => population);
  if (meansRegion(name, town)) return 'region';
  return town && (town.population >= CITY_POPULATION ? 'city' : 'town');
};
