import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveText } from '../../core/query/resolve';
import { maybe, toGbnf, type Pattern } from '../../core/translate/gbnf';
import { grammarFor, NO_QUERY } from '../../core/translate/grammar';
import { WORKED_EXAMPLES } from '../../core/translate/prompt';
import { jumbledQuestion } from './jumbledQuestion';
import { ASKED_ON } from './questionSet';

function sentenceOf(pattern: Pattern): fc.Arbitrary<string> {
  if (typeof pattern === 'string') return fc.constant(pattern);
  if (Array.isArray(pattern))
    return fc.tuple(...pattern.map(sentenceOf)).map((parts) => parts.join(''));
  return fc.oneof(...pattern.oneOf.map(sentenceOf));
}

function sourceOf(pattern: Pattern): string {
  if (typeof pattern === 'string') return pattern.replace(/[.+]/g, '\\$&');
  return Array.isArray(pattern)
    ? pattern.map(sourceOf).join('')
    : `(${pattern.oneOf.map(sourceOf).join('|')})`;
}
const allows = (question: string, reply: string) =>
  new RegExp(`^${sourceOf(grammarFor(question, ASKED_ON))}$`).test(reply);

test('whatever is asked, the grammar holds only valid queries and the refusal', () => {
  const replies = jumbledQuestion.chain((question) =>
    fc.tuple(fc.constant(question), sentenceOf(grammarFor(question, ASKED_ON))),
  );
  fc.assert(
    fc.property(replies, ([question, reply]) => {
      expect(allows(question, NO_QUERY)).toBe(true);
      if (reply !== NO_QUERY) expect(resolveText(reply, ASKED_ON).problem).toBeUndefined();
    }),
    { numRuns: 300 },
  );
});

test.for(WORKED_EXAMPLES)(
  'the grammar allows the prompt’s own answer to: %s',
  ([question, reply]) => {
    expect(allows(question, reply)).toBe(true);
  },
);

test('a model can’t invent a place, a date or a number', () => {
  const question = 'Count the days over 30C in Lyon in 2019';
  const right = 'get temp.max at "Lyon" on 2019 where temp.max > 30C';
  expect(allows(question, right)).toBe(true);
  for (const [said, invented] of [
    ['Lyon', 'Paris'],
    ['"Lyon"', 'here'],
    ['2019', '2018'],
    ['30C', '30F'],
  ])
    expect(allows(question, right.replace(said, invented))).toBe(false);
});

test('a ZIP code is no amount, and a question without dates is not about the whole record', () => {
  expect(allows('Kite wind at 10001?', 'get wind at "10001"')).toBe(true);
  expect(allows('Kite wind at 10001?', 'get wind at "10001" from start to yesterday')).toBe(false);
});

test('a grammar is written as GBNF', () => {
  expect(toGbnf(['at "Lyon"', maybe(' as csv')])).toBe(
    'root ::= "at \\"Lyon\\"" ("" | " as csv")\n',
  );
});
