import { WEEKDAYS } from '../query/language';
import { slipsBetween } from '../query/problem';

const wordsOf = (text: string) => text.split(/\s+/);

const SHORTHAND = new Map(
  Object.entries({
    you: 'u ya',
    are: 'r',
    what: 'wat wats wut',
    when: 'whens',
    will: 'itll gona',
    please: 'plz thx lol',
    weather: 'wx',
    today: '2day',
    tonight: '2nite 2night',
    tomorrow: '2moro 2morrow tmro tomoz',
    point: 'pt',
  }).flatMap(([word, spellings]) => wordsOf(spellings).map((typed) => [typed, word] as const)),
);

/** Long enough that one slip leaves no doubt. */
const LONG_WORDS = [
  ...WEEKDAYS.filter((day) => day.length > 6),
  ...wordsOf(`temperature temperatures precipitation humidity rainfall snowfall forecast weather
    tomorrow yesterday weekend january february september october november december fahrenheit
    celsius average hottest coldest warmest wettest windiest snowiest freezing tonight christmas`),
];

/** One wrong letter makes another word of these ("slow", "wine"), so only surer slips count. */
const SHORT_WORDS = wordsOf(`rain raining snow snowing wind windy temp cloud cloudy humid today
  monday friday sunday week weeks month months year years march april august last next the what
  when will much`);

const isJumbleOf = (typed: string, known: string) =>
  [...typed].sort().join() === [...known].sort().join();

/** "Agust", or "nxt" with no vowels at all. */
const lacksVowelsOf = (typed: string, known: string) =>
  typed === known.replace(/\B[aeiou]/g, '') ||
  (typed.length > 3 &&
    [...known.matchAll(/[aeiou]/g)].some(
      ({ index }) => typed === known.slice(0, index) + known.slice(index + 1),
    ));

/** The word that a slip or a short form was meant to be, if any. */
export function respelt(typed: string): string | undefined {
  const alike = (words: string[]) => words.filter((known) => known[0] === typed[0]);
  const allowedSlips = (known: string) =>
    known.length > 9 || known === 'tomorrow' || known === 'wednesday' ? 2 : 1;
  // Most pairs of letters could stand for many words, or for a state.
  const isTooShort = typed.length < 3 && !/^(wk|yr)$/.test(typed);
  return (
    SHORTHAND.get(typed) ??
    alike(LONG_WORDS).find((known) => slipsBetween(typed, known) <= allowedSlips(known)) ??
    alike(isTooShort ? [] : [...SHORT_WORDS, ...LONG_WORDS]).find(
      (known) => isJumbleOf(typed, known) || lacksVowelsOf(typed, known),
    )
  );
}
