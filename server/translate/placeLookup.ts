import { foldName } from '../../core/foldName';
import type { PlaceLookup } from '../../core/translate/findPlace';
import { gazetteer } from '../places/gazetteer';
import { searchPlaces } from '../places/search';

/** Most English words are also the name of some smaller town. */
const CITY_POPULATION = 40_000;
/** New York and Singapore are cities first; Florida and Wyoming are not. */
const OUTWEIGHS_A_REGION = 500_000;

export const lookUpPlace: PlaceLookup = (name) => {
  const folded = foldName(name);
  const towns = searchPlaces(name).filter(
    ({ isExact, name: own, population }) =>
      isExact && (population >= OUTWEIGHS_A_REGION || `${folded} `.startsWith(`${foldName(own)} `)),
  );
  const population = Math.max(0, ...towns.map((town) => town.population));
  const isRegion =
    folded.length > 3 &&
    gazetteer('towns').regions.some(({ spellings }) => spellings.includes(folded));
  if (isRegion && population < OUTWEIGHS_A_REGION) return 'region';
  return population >= CITY_POPULATION ? 'city' : towns.length ? 'town' : undefined;
};
