import { foldName } from '../../core/foldName';
import { distanceKm } from '../../core/geo';
import { townName } from '../../core/query/print';
import { likelyMeant, listOf } from '../../core/query/problem';
import { meansRegion } from '../places/regions';
import { searchPlaces } from '../places/search';
import { siteAt } from '../places/site';
import type { SavedPlace, Site } from '../places/store';
import { refuse, type Run } from './run';

/** A town this many times the size of its namesakes is the one that people mean. */
const DOMINANCE = 5;
const SAME_PLACE_KM = 15;
const MOST_FIXES = 4;

type Asking = Pick<Run, 'query' | 'spans'>;

function offer(asking: Asking, code: string, message: string, names: string[]) {
  const offered = [...new Set(names)].slice(0, MOST_FIXES);
  const advice = offered.length
    ? ` Did you mean ${listOf(offered.map((name) => `“${name}”`))}?`
    : '';
  return refuse(
    asking,
    code,
    'place',
    message + advice,
    offered.length ? offered.map((place) => [place, { place }]) : [['here', { place: null }]],
  );
}

/** `here`, a saved place, or else a town of the place list. */
export function findSite(
  asking: Asking,
  saved: readonly SavedPlace[],
  here: SavedPlace | undefined,
): Site {
  const name = asking.query.place;
  if (name === null) {
    if (here) return here;
    throw refuse(
      asking,
      'unknown-place',
      'place',
      'You have no place yet for “here” to mean. Add one, or name a town after “at”.',
    );
  }

  const fold = (text: string) => foldName(text) || text;
  const own = saved.filter((place) => fold(place.name) === fold(name));
  const chosen = own.find((place) => place.id === here?.id) ?? own[0];
  if (chosen) {
    if (chosen.id === here?.id || own.every((place) => distanceKm(place, chosen) < SAME_PLACE_KM))
      return chosen;
    throw offer(
      asking,
      'ambiguous-place',
      `“${name}” is ambiguous: ${own.length} of your places have that name. Rename one in Settings.`,
      [],
    );
  }

  const matches = searchPlaces(name);
  const [town, ...namesakes] = matches.filter(({ isExact }) => isExact);
  const isSpeltOut = town && foldName(townName(town)) === fold(name);
  if (!isSpeltOut && meansRegion(name, town)) {
    const message = `“${name}” is a state or country. Name a town.`;
    throw offer(asking, 'ambiguous-place', message, matches.slice(0, 2).map(townName));
  }
  if (!town) {
    const savedName = saved.length
      ? likelyMeant(
          fold(name),
          saved.map((place) => fold(place.name)),
        )
      : undefined;
    const near = saved.filter((place) => fold(place.name) === savedName).map((place) => place.name);
    throw offer(asking, 'unknown-place', `There is no place called “${name}”.`, [
      ...near,
      ...matches.slice(0, 2).map(townName),
    ]);
  }
  const rivals = namesakes.filter(
    (other) =>
      other.population * DOMINANCE >= town.population &&
      townName(other) !== townName(town) &&
      distanceKm(other, town) >= SAME_PLACE_KM &&
      // A town that is only nicknamed so doesn't compete with one that has the name.
      (foldName(other.name) === foldName(town.name) || !fold(name).startsWith(foldName(town.name))),
  );
  if (rivals.length && !isSpeltOut) {
    throw offer(
      asking,
      'ambiguous-place',
      `“${name}” is ambiguous.`,
      [town, ...rivals].map(townName),
    );
  }
  return { ...siteAt(town), name: townName(town), timeZone: town.timeZone };
}
