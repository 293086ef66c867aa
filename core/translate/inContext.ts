import { ofKind, type Meaning, type Token } from './meaning';
import type { Moment } from './period';
import { isCapitalised, type Word } from './words';

/** In "high winds" and "is the humidity low", neither word is a temperature. */
function asAdjective(at: number, tokens: Token[], words: Word[]): Meaning | undefined {
  const [before, token, after] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (!token || !/^(high|low)$/.test(token.text)) return undefined;
  const isOtherField = (other?: Token) => other?.kind === 'topic' && other.field !== 'temp';
  const isListed = (index: number) => words[index]?.typed.endsWith(',');
  const describesIt =
    (isOtherField(after) && !isListed(token.index)) ||
    (isOtherField(before) && !isListed(token.index - 1));
  const isOneOfPair = ['high', 'low'].every((word) => tokens.some(({ text }) => text === word));
  if (!describesIt || isOneOfPair) return undefined;
  return /^(record|all time)$/.test(before?.text ?? '')
    ? { kind: 'superlative', extreme: token.text === 'high' ? 'max' : 'min' }
    : { kind: 'filler' };
}

/** "The day with the max wind" ranks days, where "max wind" alone names a column. */
function asRanking(token: Token, tokens: Token[]): Meaning | undefined {
  if (token.kind !== 'stat' || (token.stat !== 'max' && token.stat !== 'min')) return undefined;
  const isAlone = !tokens.some(
    (other) => other !== token && ['stat', 'number', 'superlative'].includes(other.kind),
  );
  return isAlone &&
    ofKind(tokens, 'step').some(({ as, text }) => as === 'noun' && !text.endsWith('s'))
    ? { kind: 'superlative', extreme: token.stat }
    : undefined;
}

/** "Will the rain last?" */
const asVerb = ({ text }: Token, { tense }: Moment): Meaning | undefined =>
  text === 'last' && tense === 'future'
    ? { kind: 'unanswerable', reason: 'A query can’t say how long it lasts. Ask about the days.' }
    : undefined;

/** In "rain in Likely", a word that would pass unnoticed is a name. */
const asName = ({ kind, index }: Token, words: Word[]): Meaning | undefined =>
  kind === 'filler' &&
  /^(in|at|near)$/.test(words[index - 1]?.typed ?? '') &&
  isCapitalised(words[index]?.typed)
    ? { kind: 'unknown' }
    : undefined;

/** Gives another meaning to the words whose neighbours call for one. */
export const inContext = (tokens: Token[], words: Word[], moment: Moment): Token[] =>
  tokens.map((token, at) => {
    const meaning =
      asName(token, words) ??
      asAdjective(at, tokens, words) ??
      asRanking(token, tokens) ??
      (tokens[at - 1]?.text === 'the' ? undefined : asVerb(token, moment));
    return meaning ? { ...meaning, text: token.text, index: token.index } : token;
  });
