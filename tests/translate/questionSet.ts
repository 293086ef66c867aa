import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { foldName } from '../../core/foldName';
import type { Query } from '../../core/query/language';
import { parseQuery } from '../../core/query/parse';
import { resolveQuery } from '../../core/query/resolve';

export const ASKED_ON = '2026-05-20';
const NO_ANSWER = '-';

export interface Labelled {
  question: string;
  answers: string[];
}
export type Verdict = 'right' | 'declined' | 'wrong';

export const readQuestions = (part: 'tuning' | 'unusual' | 'unseen'): Labelled[] =>
  readFileSync(join(__dirname, 'questions', `${part}.tsv`), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'))
    .map(([question = '', ...answers]) => ({ question, answers }));

function meaningOf(query: Query) {
  // The whole record may end today or yesterday.
  const to = query.from === 'start' && query.to === 'yesterday' ? 'today' : query.to;
  const { fields, place, where, ...rest } = resolveQuery({ ...query, to }, ASKED_ON);
  return {
    ...rest,
    fields: new Set(fields),
    place: foldName(place),
    where: new Set(where.map((condition) => JSON.stringify(condition))),
  };
}

function meansTheSame(text: string, label: string): boolean {
  const [given, wanted] = [parseQuery(text).query, parseQuery(label).query];
  if (!given || !wanted) return false;
  const anyStepWillDo = !wanted.every && !wanted.where.length && !wanted.pick;
  return isDeepStrictEqual(
    meaningOf(given),
    meaningOf(anyStepWillDo ? { ...wanted, every: given.every } : wanted),
  );
}

/** `query` is null for a refusal, which is right only where the question has no answer. */
export function judge({ answers }: Labelled, query: string | null): Verdict {
  if (query === null) return answers.includes(NO_ANSWER) ? 'right' : 'declined';
  return answers.some((label) => meansTheSame(query, label)) ? 'right' : 'wrong';
}
