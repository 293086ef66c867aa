import { foldName } from '../../core/foldName';
import { gazetteer, type Region } from './gazetteer';

/** New York and Washington are cities first; Florida and Wyoming are not. */
export const OUTWEIGHS_A_REGION = 500_000;
const LONGEST_CODE = 3;

export const regionsNamed = (folded: string): Region[] =>
  gazetteer('towns').regions.filter(({ spellings }) => spellings.includes(folded));

/** Whether people mean a state or country by this name, and not the town that shares it. */
export function meansRegion(name: string, town?: { region: string; population: number }): boolean {
  const folded = foldName(name);
  if (folded.length <= LONGEST_CODE || (town?.population ?? 0) >= OUTWEIGHS_A_REGION) return false;
  const regions = regionsNamed(folded);
  // Luxembourg and Monaco lie in the country of their name, and stand for it.
  const standsForIt = (label: string) => label === town?.region && foldName(label) === folded;
  return regions.length > 0 && !regions.some(({ label }) => standsForIt(label));
}
