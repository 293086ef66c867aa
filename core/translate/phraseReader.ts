import type { Translation } from '../api/translate';
import {
  BANDS,
  isAmount,
  namesOf,
  QUERY_FIELDS,
  type Measure,
  type Query,
} from '../query/language';
import { parseQuery } from '../query/parse';
import { printQuery } from '../query/print';
import { listOf } from '../query/problem';
import { resolveQuery, resolveText } from '../query/resolve';
import { noteOnDirection } from './conditions';
import { findPlace, mayBeName, type PlaceLookup } from './findPlace';
import { hasCue, ofKind, type Token } from './meaning';
import {
  checkedQuestion,
  Declined,
  NO_CHANCES,
  NotUnderstood,
  ONE_PLACE,
  WHAT_CAN_BE_ASKED,
} from './question';
import { selectionOf } from './selection';
import { timingOf } from './timing';
import { momentOf, tokenize } from './tokenize';
import { splitWords } from './words';

const MOST_WORDS_QUOTED = 3;
/** Stands in for a place's name, so that the words around it don't run together. */
const PLACE_MARK = { typed: 'here', plain: 'here' };

function requireUnderstood(tokens: Token[]): void {
  const [unanswerable] = ofKind(tokens, 'unanswerable');
  if (unanswerable) throw new Declined(unanswerable.reason);
  const unknown = tokens.filter(mayBeName).map(({ text }) => `“${text.slice(0, 24)}”`);
  if (!unknown.length) return;
  const words = listOf(unknown.slice(0, MOST_WORDS_QUOTED));
  throw new NotUnderstood(`Skyweft doesn’t understand ${words} here. ${WHAT_CAN_BE_ASKED}`);
}

/** Gives each field the models that were named, and drops what changes nothing. */
function tidied(query: Query, tokens: Token[], today: string): Query {
  const { from, to, every } = resolveQuery(query, today);
  const isHourly = every === '1h';
  const variants = ofKind(tokens, 'variant').map(({ variant }) => variant);
  const tidy = ({ field, stat }: Measure, variant = variants[0]): Measure => ({
    field,
    stat: isHourly || stat === QUERY_FIELDS[field].stat ? null : stat,
    variant: variant ?? null,
  });
  const lines = variants.length
    ? variants
    : [undefined, ...(hasCue(tokens, 'band') ? namesOf(BANDS) : [])];
  const { fields, where } = query;
  const pick = from === to && !isHourly ? null : query.pick;
  return {
    ...query,
    fields: fields.flatMap((measure) => lines.map((variant) => tidy(measure, variant))),
    where: where.map((condition) => ({ ...condition, measure: tidy(condition.measure) })),
    pick: pick?.by ? { ...pick, by: tidy(pick.by) } : pick,
  };
}

/**
 * Turns a common question into a query, with no language model. It throws `Declined` unless every
 * word is explained. `today` is YYYY-MM-DD.
 */
export function readQuestion(text: string, today: string, lookUp?: PlaceLookup): Translation {
  const question = checkedQuestion(text);
  const typedQuery = /^get /i.test(question) && parseQuery(question).query;
  if (typedQuery) return { query: printQuery(typedQuery), notes: [], by: 'reader' };

  const words = splitWords(question);
  const moment = momentOf(words, today);
  const withName = tokenize(words, moment);
  const place = findPlace(words, withName, lookUp);
  const tokens = place
    ? tokenize([...words.slice(0, place.start), PLACE_MARK, ...words.slice(place.end)], moment)
    : withName;
  requireUnderstood(tokens);
  const alsoAsksOfHere = hasCue(tokens, 'versus', 'or') ? /\bhere\b/i : /\b(here and|and here)\b/i;
  if (place && alsoAsksOfHere.test(question)) throw new Declined(ONE_PLACE);

  const selection = selectionOf(tokens, moment);
  const { period, every } = timingOf(tokens, selection, moment);
  const { from, to } = period;
  const format = ofKind(tokens, 'format')[0]?.format ?? null;
  const draft = tidied(
    { ...selection, place: place?.name ?? null, from, to, every, format },
    tokens,
    today,
  );
  const { query, problem } = resolveText(printQuery(draft), today);
  if (problem) throw new Declined(problem.message);

  const unitsNote = hasCue(tokens, 'units')
    ? 'Results are in the units that you chose in Settings.'
    : undefined;
  const chanceNote =
    hasCue(tokens, 'chance') && query.fields.some(({ field }) => isAmount(field))
      ? NO_CHANCES
      : undefined;
  return {
    query: printQuery(query),
    notes: [period.note, noteOnDirection(tokens, query.where), unitsNote, chanceNote].flatMap(
      (note) => note ?? [],
    ),
    by: 'reader',
  };
}
