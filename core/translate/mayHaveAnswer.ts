import { hasCue, ofKind, type Token } from './meaning';
import type { Moment } from './period';
import { Declined, NotUnderstood } from './question';
import { selectionOf } from './selection';
import { timingOf } from './timing';

const PARTS_OF_A_QUERY = ['topic', 'superlative', 'order', 'variant', 'period', 'number'];

/** "During the eclipse", "since we moved": any query would be about other days. */
function hasUnknownDate(tokens: Token[]): boolean {
  const marked = tokens.map(({ kind, text }) => (kind === 'unknown' ? `?${text}` : text)).join(' ');
  return (
    /\?(before|after|since|until|till|ago)\b/.test(marked) ||
    (!ofKind(tokens, 'period').length &&
      /\b(on|during|the (day|year))( (the|my|our|i|we|was|were))* \?/.test(marked))
  );
}

/** What the phrase reader refuses does not become answerable by adding a word that it lacks. */
function isRefusedOnKnownWords(tokens: Token[], moment: Moment): boolean {
  const known = tokens.filter(({ kind }) => kind !== 'unknown');
  try {
    timingOf(known, selectionOf(known, moment), moment);
    return false;
  } catch (error) {
    if (error instanceof Declined) return !(error instanceof NotUnderstood);
    throw error;
  }
}

/** Whether to ask a small model at all. Left to itself, it would answer some nearby question. */
export const mayHaveAnswer = (tokens: Token[], moment: Moment): boolean =>
  (hasCue(tokens, 'weather', 'now') ||
    tokens.some(({ kind }) => PARTS_OF_A_QUERY.includes(kind))) &&
  !ofKind(tokens, 'unanswerable').length &&
  ofKind(tokens, 'period').length < 2 &&
  !hasUnknownDate(tokens) &&
  !isRefusedOnKnownWords(tokens, moment);
