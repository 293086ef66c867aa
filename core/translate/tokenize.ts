import { dayOfDate } from '../query/days';
import { AMOUNT_WORDS, FREEZING_POINT } from './amountWords';
import { inContext } from './inContext';
import type { Meaning, Token } from './meaning';
import type { Moment } from './period';
import { FILLER, QUESTION_WORDS } from './questionWords';
import { readPeriod } from './readPeriod';
import { respelt } from './spelling';
import { WEATHER_WORDS } from './weatherWords';
import { longestMatch, phrase, type Found, type Rule, type Word } from './words';

const VOCABULARY: Rule<Meaning>[] = [
  ...Object.entries<Meaning>({
    ...QUESTION_WORDS,
    ...WEATHER_WORDS,
    [FILLER]: { kind: 'filler' },
  }).map(([source, meaning]): Rule<Meaning> => [phrase(source), () => meaning]),
  ...AMOUNT_WORDS,
];

const FUTURE =
  /\b(will|itll|going to|gonn?a|last (until|till|through|thru)|expect\w*|forecast|supposed|should|chances?|likely|ne?xt|(long|days) (until|till)|when does .* start)\b/;
const PAST =
  /\b(was(?! wondering)|were|did|has|had|been|have (we|i|there)|fell|fallen|rained|snowed|got|gotten|dropped|recorded|so far|to date)\b/;

/** In "the last 5 days with snow", the days are counted and not a stretch of dates. */
const COUNTED_ROWS =
  /^(the )?(last|next) \d+ (day|night|month|year)s (with|that|when|where|it|above|below|over|under) /;
const LEADS_TO_DATES = /^(in|over|for|during|of|within|from)$/;

export function momentOf(words: Word[], today: string): Moment {
  const text = words.map(({ plain }) => plain).join(' ');
  return {
    today: dayOfDate(today),
    tense: FUTURE.test(text) ? 'future' : PAST.test(text) ? 'past' : null,
  };
}

function readMeaning(
  text: string,
  previous: Token | undefined,
  moment: Moment,
): Found<Meaning> | undefined {
  const freezing =
    (previous?.kind === 'comparison' || previous?.text === 'than') &&
    /^freezing( point)?\b/.exec(text);
  if (freezing) return { value: FREEZING_POINT, length: freezing[0].length };

  const word = longestMatch(VOCABULARY, text, undefined);
  if (COUNTED_ROWS.test(text) && !LEADS_TO_DATES.test(previous?.text ?? '')) return word;
  const dates = readPeriod(text, moment);
  return dates && dates.length >= (word?.length ?? 0)
    ? { value: { kind: 'period', period: dates.value }, length: dates.length }
    : word;
}

function readTokens(words: string[], moment: Moment): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const rest = words.slice(index).join(' ');
    const found = readMeaning(rest, tokens.at(-1), moment);
    const text = found ? rest.slice(0, found.length) : (words[index] ?? '');
    tokens.push({ ...(found?.value ?? { kind: 'unknown' }), text, index });
    index += text.split(' ').length;
  }
  return tokens;
}

/** Every word ends up in exactly one token, which is `unknown` if nothing explains it. */
export function tokenize(words: Word[], moment: Moment): Token[] {
  const plain = words.map((word) => word.plain);
  const tokens = readTokens(plain, moment);
  const mended = [...plain];
  for (const { kind, text, index } of tokens)
    if (kind === 'unknown') mended[index] = respelt(text) ?? text;
  const read = mended.join() === plain.join() ? tokens : readTokens(mended, moment);
  return inContext(read, words, moment);
}
