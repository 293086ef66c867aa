import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveText } from '../../core/query/resolve';
import { maybe, toGbnf, type Pattern } from '../../core/translate/gbnf';
import { grammarFor, NO_QUERY } from '../../core/translate/grammar';
import { WORKED_EXAMPLES } from '../../core/translate/prompt';
import { jumbledQuestion } from './jumbledQuestion';
import { ASKED_ON } from './questionSet';
import { sentenceOf } from './sentenceOf';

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
      expect(allows(question, NO_QUERY) || allows(question, 'About music\nnone')).toBe(true);
      const query = reply.split('\n').at(-1);
      if (query !== NO_QUERY) expect(resolveText(query, ASKED_ON).problem).toBeUndefined();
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
  const right = 'About the weather in Lyon\nget temp.max at "Lyon" on 2019 where temp.max > 30C';
  expect(allows(question, right)).toBe(true);
  for (const [said, invented] of [
    ['Lyon', 'Paris'],
    ['"Lyon"', 'here'],
    ['2019', '2018'],
    ['30C', '30F'],
  ])
    expect(allows(question, right.replaceAll(said, invented))).toBe(false);
});

test('a ZIP code is no amount, and a question without dates is not about the whole record', () => {
  const reply = 'About the weather in 10001\nget wind at "10001"';
  expect(allows('Kite wind at 10001?', reply)).toBe(true);
  expect(allows('Kite wind at 10001?', `${reply} from start to yesterday`)).toBe(false);
});

test.for([
  'is it warmer in miami or tampa',
  'will it rain during the eclipse',
  'how much snow fell the day I was born',
  'grandma asks for the hottest July ever',
  'What’s the capital of France?',
])('a model has no way to answer: %s', (question) => {
  expect(grammarFor(question, ASKED_ON)).toBe(NO_QUERY);
});

test('a grammar is written as GBNF', () => {
  expect(toGbnf(['at "Lyon"', maybe(' as csv')])).toBe(
    'root ::= "at \\"Lyon\\"" ("" | " as csv")\n',
  );
});
