import { distance } from 'fastest-levenshtein';

/** Offsets into the query's text. */
export interface Span {
  start: number;
  end: number;
}

export interface QueryProblem extends Span {
  code: string;
  message: string;
  /** Each `text` is the whole query, mended. */
  fixes: { label: string; text: string }[];
}

export const replaceSpan = (text: string, { start, end }: Span, replacement: string): string =>
  text.slice(0, start) + replacement + text.slice(end);

export class QueryError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly span: Span,
    /** What could stand in place of the span. An empty one removes it. */
    readonly replacements: readonly string[] = [],
  ) {
    super(message);
  }

  problemIn(text: string): QueryProblem {
    const { start, end } = this.span;
    const gap = start === end && start > 0 ? ' ' : '';
    const fixes = this.replacements.map((replacement) => ({
      label: replacement || `Remove “${text.slice(start, end)}”`,
      text: replaceSpan(text, this.span, gap + replacement)
        .replace(/\s+/g, ' ')
        .trim(),
    }));
    return { code: this.code, message: this.message, start, end, fixes };
  }
}

const sortedLetters = (word: string) => [...word].sort().join('');

/** Edits between two words, where the same letters in another order count as one slip. */
export const slipsBetween = (a: string, b: string): number =>
  Math.min(distance(a, b), sortedLetters(a) === sortedLetters(b) ? 1 : Infinity);

export function nearest<Word extends string>(typed: string, words: readonly Word[]): Word {
  const cost = (word: string) => (word.startsWith(typed) ? 0.5 : slipsBetween(typed, word));
  return words.reduce((best, word) => (cost(word) < cost(best) ? word : best));
}

/** The nearest word, if it is near enough to be what was meant. */
export function likelyMeant<Word extends string>(typed: string, words: readonly Word[]) {
  const word = nearest(typed, words);
  return slipsBetween(typed, word) <= (word.length > 5 ? 2 : 1) ? word : undefined;
}

/** "a, b or c" */
export const listOf = (words: readonly string[], joiner = 'or'): string =>
  words.length > 1 ? `${words.slice(0, -1).join(', ')} ${joiner} ${words.at(-1)}` : words.join('');
