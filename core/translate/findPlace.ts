import { LIMITS } from '../query/language';
import type { Token } from './meaning';
import { Declined } from './question';
import { isCapitalised, type Word } from './words';

/** What a place list knows of a name. A city is large enough to be meant by its name alone. */
export type PlaceLookup = (name: string) => 'city' | 'town' | 'region' | undefined;

export interface NamedPlace {
  name: string;
  /** Its first word, and the one after its last. */
  start: number;
  end: number;
}

const LONGEST_NAME = 6;
const OFTEN_SAVED = /^(home|work|school|office|cabin|cottage|farm|ranch|(lake|beach) house)$/i;
/** Known words that may be part of a name, before and after: Hot Springs, Cape May, Gary, IN. */
const WIDENINGS = [
  [2, 0],
  [1, 1],
  [1, 0],
  [0, 1],
  [0, 0],
] as const;

/** Alone, these name no place ("in general"), though a town may bear the name. */
const IDIOM =
  /^(general|time|ages|advance|case|fact|person|detail|english|kelvin|north|south|early|mid|late|dawn|dusk|once|worst|best)$/i;

const isSpeltLikeName = (name: string) =>
  !IDIOM.test(name) && name.length <= LIMITS.placeName && /^\p{L}[\p{L}\p{M} .,'-]*$/u.test(name);

export const mayBeName = (token: Token): boolean =>
  token.kind === 'unknown' || /^\d{5}$/.test(token.text);

const nameAt = (words: Word[], start: number, end: number): NamedPlace => ({
  name: words
    .slice(start, end)
    .map(({ typed }) => typed)
    .join(' ')
    .replace(/^'|[.,']+$/g, ''),
  start,
  end,
});

function prepositionBefore(words: Word[], start: number): string | undefined {
  const before = words.slice(0, start).map(({ plain }) => plain);
  return /(?:^| )(in|at|near|around|for)(?: the| my| our)?$/.exec(before.join(' '))?.[1];
}

/** Maine, Oregon and Indiana in small letters. "Boston, in March" is not Boston, Indiana. */
function isStateAt(words: Word[], index: number): boolean {
  const [before, word, after] = [-1, 0, 1].map((offset) => words[index + offset]?.typed ?? '');
  return /( me|, or)\W* |, in\W* ($|to[dmn]|yester|this|next|last|on$)/.test(
    `${before} ${word} ${after}`,
  );
}

function listedPlace(words: Word[], first: number, end: number, lookUp: PlaceLookup) {
  for (const [left, right] of WIDENINGS) {
    const endsHere = /^([a-z]{1,2})?$/.test(words[end]?.typed ?? '') && !isStateAt(words, end);
    if (left > first || (right && endsHere)) continue;
    const place = nameAt(words, first - left, end + right);
    // "At the wedding" is not the district of Berlin.
    const followsArticle = /^(the|an?|my|our|any)$/.test(words[place.start - 1]?.plain ?? '');
    if (followsArticle && /^[a-z]+$/.test(place.name)) continue;
    const kind = lookUp(place.name);
    if (kind === 'region')
      throw new Declined(`“${place.name}” is a large area. Name a town in it.`);
    const isClearlyName = /[ \d]/.test(place.name) || prepositionBefore(words, place.start);
    if (kind === 'city' || (kind === 'town' && isClearlyName)) return place;
  }
  return undefined;
}

/** The one place that explains every unknown word, if there is one. */
export function findPlace(
  words: Word[],
  tokens: Token[],
  lookUp?: PlaceLookup,
): NamedPlace | undefined {
  const unknown = tokens.filter(mayBeName).map(({ index }) => index);
  let [start, end] = [Math.min(...unknown), Math.max(...unknown) + 1];
  if (!unknown.length || end - start > LONGEST_NAME) return undefined;
  const core = nameAt(words, start, end);
  if (/^\d{5}$/.test(core.name)) return core;
  if (!isSpeltLikeName(core.name)) return undefined;
  const isIntroduced = (word: number) =>
    /^(in|at|near|around)$/.test(prepositionBefore(words, word) ?? '');
  if (OFTEN_SAVED.test(core.name))
    return isIntroduced(start) || /^[A-Z]/.test(core.name) ? core : undefined;

  const listed = lookUp && listedPlace(words, start, end, lookUp);
  if (listed || end - start > unknown.length) return listed;

  // Not on any list, so a saved place or a slip: running the query will say which.
  const [before, after] = [words[start - 1], words[end]];
  if (before && start > 1 && isCapitalised(before.typed) && !isIntroduced(start)) start--;
  if (/^[A-Z]{2}\b/.test(after?.typed ?? '') || isStateAt(words, end)) end++;
  const looksLikeName = words.slice(start, end).every(({ typed }) => isCapitalised(typed));
  const isPlace = lookUp
    ? looksLikeName && isIntroduced(start)
    : looksLikeName
      ? prepositionBefore(words, start)
      : words[start - 1]?.plain === 'in';
  return isPlace ? nameAt(words, start, end) : undefined;
}

/** "My lawn", "I'm sailing", "remind me". */
const isCommonWord = (words: Word[], { name, start, end }: NamedPlace) =>
  (!isCapitalised(name) || start === 0) &&
  (/^(i|im|we|my|our|an?)$/.test(words[start - 1]?.plain ?? '') ||
    /^(me|my|our)$/.test(words[end]?.plain ?? ''));

/** What a model may choose from: each run of unknown words that reads like a place's name. */
export function possibleNames(words: Word[], tokens: Token[]) {
  const runs: Token[][] = [];
  for (const token of tokens.filter(mayBeName)) {
    const run = runs.at(-1);
    if (run?.at(-1)?.index === token.index - 1) run.push(token);
    else runs.push([token]);
  }
  const introduced = runs.flatMap((run) =>
    run.flatMap((_, i) => findPlace(words, run.slice(0, i + 1))?.name ?? []).slice(-1),
  );
  const isClear = (name: string) => isCapitalised(name) || /^\d/.test(name);
  const bare = runs
    .map((run) => nameAt(words, run[0]?.index ?? 0, (run.at(-1)?.index ?? 0) + 1))
    .filter((place) => isSpeltLikeName(place.name) && !isCommonWord(words, place));
  // A capital says nothing of a question's first word.
  const inside = bare.filter(({ start }) => start > 0).map(({ name }) => name);
  const certain = [introduced, inside].find((names) => names.some(isClear))?.filter(isClear);
  const isSecondName = ({ start }: NamedPlace) =>
    /^(and|or|vs|versus|than)$/.test(words[start - 1]?.plain ?? '') &&
    bare.some(({ name, end }) => end === start - 1 && (isClear(name) || introduced.includes(name)));
  return {
    names: [...new Set(certain ?? [...introduced, ...bare.map(({ name }) => name)])],
    isCertain: certain !== undefined,
    areSeveral: bare.some(isSecondName),
  };
}
