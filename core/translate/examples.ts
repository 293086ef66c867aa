import type { Suggestion } from '../query/suggest';

/** Each in the pieces that are offered one after the other. */
const QUESTIONS = [
  ['When did it last', 'snow more than six inches?'],
  ['Will it', 'rain', 'this weekend?'],
  ['What was the', 'hottest day', 'on record?'],
  ['How much', 'rain fell', 'last month?'],
  ['How many days', 'were below freezing', 'last year?'],
  ['Is it', 'getting warmer over the years?'],
  ['When did it last', 'rain?'],
  ['When did it last', 'freeze?'],
  ['Will it', 'rain', 'tomorrow?'],
  ['Will it', 'snow', 'this week?'],
  ['Will it', 'be windy', 'tomorrow?'],
  ['What was the', 'hottest day', 'last year?'],
  ['What was the', 'coldest night', 'on record?'],
  ['What was the', 'wettest year', 'on record?'],
  ['How much', 'rain fell', 'yesterday?'],
  ['How much', 'snow fell', 'last winter?'],
];

export const EXAMPLE_QUESTIONS = QUESTIONS.map((pieces) => pieces.join(' '));

/** The next piece of each example that begins as the text does. */
export function suggestQuestions(typed: string): Suggestion[] {
  const start = typed.trim().toLowerCase();
  const offered = new Map<string, Suggestion>();
  for (const pieces of QUESTIONS) {
    const steps = pieces.map((label, i) => ({ label, text: pieces.slice(0, i + 1).join(' ') }));
    const next = steps.find(({ text }) => text.length > start.length);
    if (next?.text.toLowerCase().startsWith(start))
      offered.set(next.text, { label: next.label, kind: 'word', text: `${next.text} ` });
  }
  return [...offered.values()];
}
