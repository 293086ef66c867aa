import fc from 'fast-check';
import { readQuestions } from './questionSet';

const questions = readQuestions('tuning').map(({ question }) => question);
const word = fc.oneof(
  {
    arbitrary: fc.constantFrom(...questions.flatMap((question) => question.split(' '))),
    weight: 12,
  },
  fc.integer({ min: -50, max: 99_999 }).map(String),
  fc.string({ unit: 'grapheme', maxLength: 6 }),
);

/** A real question, or the words of many in any order with numbers and noise between. */
export const jumbledQuestion = fc.oneof(fc.constantFrom(...questions), {
  arbitrary: fc.array(word, { maxLength: 12 }).map((words) => words.join(' ')),
  weight: 3,
});
