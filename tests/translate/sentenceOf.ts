import fc from 'fast-check';
import type { Pattern } from '../../core/translate/gbnf';

/** Any text that a grammar allows. */
export function sentenceOf(pattern: Pattern): fc.Arbitrary<string> {
  if (typeof pattern === 'string') return fc.constant(pattern);
  if (Array.isArray(pattern))
    return fc.tuple(...pattern.map(sentenceOf)).map((parts) => parts.join(''));
  return fc.oneof(...pattern.oneOf.map(sentenceOf));
}
