import type { UnitChoice } from '../units';
import { unitWordFor } from './amounts';
import {
  FIELD_NAMES,
  FORMATS,
  LIMITS,
  namesOf,
  OPERATORS,
  RECORD_START,
  statsOf,
  STEPS,
  variantsOf,
} from './language';
import { readQuery } from './parse';
import { printPlace } from './print';
import { QueryError } from './problem';
import { NAMED_DATES } from './readDate';
import { Reader, type Expectation } from './reader';

export interface Suggestion {
  label: string;
  kind: Expectation['kind'];
  /** The text up to the caret once the suggestion is taken. */
  text: string;
}

export interface Suggestions {
  suggestions: Suggestion[];
  /** The part of a place's name that is being typed, and the text before it, for a search of the place list. */
  placeTyped: { lead: string; name: string } | null;
}

const ROUND_AMOUNTS: Record<string, number[]> = {
  C: [0, 20, 30],
  F: [32, 70, 90],
  mm: [0, 1, 25],
  cm: [0, 5, 15],
  in: [0, 1, 6],
  '%': [20, 50, 80],
};

function expectationsAfter(text: string): Expectation[] {
  const reader = new Reader(text);
  try {
    readQuery(reader);
  } catch (error) {
    if (!(error instanceof QueryError)) throw error;
  }
  return reader.expected;
}

function fieldWords(typed: string): string[] {
  const [name, suffix] = typed.split('.');
  const field = FIELD_NAMES.find((known) => known === name);
  if (!field) return FIELD_NAMES;
  const stat = statsOf(field).find((known) => known === suffix);
  return stat
    ? variantsOf(field).map((variant) => `${field}.${stat}.${variant}`)
    : [...statsOf(field), ...variantsOf(field)].map((next) => `${field}.${next}`);
}

function wordsFor(expectation: Expectation, typed: string, choice: UnitChoice): readonly string[] {
  switch (expectation.kind) {
    case 'word':
      return [expectation.word];
    case 'field':
      return fieldWords(typed);
    case 'place':
      return [];
    case 'date': {
      const [near, others] = [NAMED_DATES.slice(0, 3), NAMED_DATES.slice(3)];
      const offsets = expectation.allowsStart ? ['-7d', '-30d', RECORD_START] : ['+3d', '+7d'];
      return [...near, ...offsets, ...others];
    }
    case 'amount': {
      const unit = unitWordFor(expectation.field, choice);
      const digits = /^-?[\d.]+/.exec(typed);
      return (digits ?? ROUND_AMOUNTS[unit] ?? [10, 20, 50]).map((amount) => amount + unit);
    }
    case 'step':
      return namesOf(STEPS);
    case 'format':
      return FORMATS;
    case 'operator':
      return namesOf(OPERATORS);
    case 'count':
      return ['1', '5', '10'];
  }
}

const bare = (name: string) => name.replace(/^["'“‘]/, '').toLowerCase();

/** What may come next, by the parser's own account. `text` is the query up to the caret. */
export function suggest(
  text: string,
  placeNames: readonly string[],
  choice: UnitChoice,
): Suggestions {
  if (text.length > LIMITS.characters) return { suggestions: [], placeTyped: null };
  const wordStart = text.search(/[^\s,<>=]*$/);
  const before = text.slice(0, wordStart);
  const typed = text.slice(wordStart).toLowerCase();
  const suggestions: Suggestion[] = [];
  let placeTyped: Suggestions['placeTyped'] = null;
  let isWhole = /\d$|.["”]$/.test(typed);

  for (const expectation of expectationsAfter(before)) {
    const { kind } = expectation;
    if (expectation.kind === 'place') {
      const lead = text.slice(0, expectation.start).trimEnd();
      const name = bare(text.slice(expectation.start).trimStart());
      placeTyped = { lead, name };
      for (const label of new Set(['here', ...placeNames])) {
        if (bare(label) === name) isWhole = true;
        else if (bare(label).startsWith(name))
          suggestions.push({ label, kind, text: `${lead} ${printPlace(label)} ` });
      }
    }
    isWhole ||= kind === 'field';
    for (const label of wordsFor(expectation, typed, choice)) {
      if (label.toLowerCase() === typed) isWhole = true;
      else if (label.toLowerCase().startsWith(typed)) {
        // A field is left open for a suffix or a comma.
        const completed =
          label === ','
            ? `${before.trimEnd()},`
            : `${before}${label}${kind === 'field' ? '' : ' '}`;
        suggestions.push({ label, kind, text: completed });
      }
    }
  }

  if (!typed || !isWhole) return { suggestions, placeTyped };
  const following = suggest(`${text} `, placeNames, choice).suggestions;
  return {
    suggestions: [...following.slice(0, 2), ...suggestions, ...following.slice(2)],
    placeTyped,
  };
}
