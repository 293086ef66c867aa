import { searchPlaces } from '../../core/api/places';
import { printPlace, townName } from '../../core/query/print';
import { suggest, type Suggestion } from '../../core/query/suggest';
import { suggestQuestions } from '../../core/translate/examples';
import { usePlaces } from '../places';
import { useFormat } from '../preferences';
import { useDebounced } from '../useDebounced';
import { useEndpoint } from '../useEndpoint';
import type { Command } from './entries';

const LEAST_LETTERS = 3;
const MOST_TOWNS = 5;

/** Worked out on the device. Only a name that starts no saved place is looked up in the place list. */
export function useSuggestions({ text, mode }: Command): Suggestion[] {
  const { data: places = [] } = usePlaces();
  const { units } = useFormat();
  const { suggestions, placeTyped } = suggest(
    text,
    places.map(({ name }) => name),
    units.choice,
  );

  const name = placeTyped?.name.trim() ?? '';
  const isKnown = ['here', ...places.map((place) => place.name.toLowerCase())].some(
    (known) => known.startsWith(name) || name.startsWith(`${known} `),
  );
  const wanted = mode === 'dsl' && name.length >= LEAST_LETTERS && !isKnown ? name : '';
  const q = useDebounced(wanted, 250);
  const { data: towns = [] } = useEndpoint(
    searchPlaces,
    q && q === wanted ? { query: { q } } : null,
  );

  if (mode === 'natural') return suggestQuestions(text);

  const fromList = [...new Set(towns.map(townName))]
    .slice(0, MOST_TOWNS)
    .map((label): Suggestion => ({
      label,
      kind: 'place',
      text: `${placeTyped?.lead} ${printPlace(label)} `,
    }));
  return [...suggestions, ...fromList];
}
