import type { Format, Operator, QueryField, Stat, Step, Variant } from '../query/language';
import type { Period } from './period';

export type Extreme = 'max' | 'min';

/** Words that shape a question without naming any part of its query. */
export type Cue =
  | 'when'
  | 'count'
  | 'chance'
  | 'ever'
  | 'now'
  | 'stay'
  | 'or'
  | 'versus'
  | 'normal'
  | 'band'
  | 'trend'
  | 'weather'
  | 'timeOfDay'
  | 'units';

export interface Topic {
  field: QueryField;
  /** Asked for by name, as in "the high". */
  stat?: Stat;
  /** Implied, as "cold" implies the low. */
  leans?: Extreme;
  /** What it takes for the thing to have happened: frost, rain, a dry day. */
  event?: { operator: Operator; value: number; unit: string | null };
  /** A comparative such as "colder", which needs something to compare with. */
  compares?: Operator;
}

/** What a word or phrase contributes to a query. */
export type Meaning =
  | ({ kind: 'topic' } & Topic)
  | { kind: 'stat'; stat: Stat }
  | { kind: 'superlative'; extreme: Extreme; field?: QueryField }
  | { kind: 'order'; order: 'first' | 'last' | 'next' }
  | { kind: 'comparison'; operator: Operator | 'reach' | 'between'; follows?: boolean }
  | { kind: 'number'; value: number; unit: string | null }
  | { kind: 'period'; period: Period }
  /** "Each month" groups, "monthly" describes, and "months" names the rows. */
  | { kind: 'step'; step: Step; as: 'grouping' | 'adjective' | 'noun' }
  | { kind: 'format'; format: Format }
  | { kind: 'variant'; variant: Variant }
  | { kind: 'cue'; cue: Cue }
  | { kind: 'unanswerable'; reason: string }
  | { kind: 'filler' }
  | { kind: 'unknown' };

/** `index` counts the words before it. */
export type Token<Kind = Meaning['kind']> = Extract<Meaning, { kind: Kind }> & {
  text: string;
  index: number;
};

export const ofKind = <Kind extends Meaning['kind']>(tokens: Token[], kind: Kind) =>
  tokens.filter((token) => token.kind === kind) as Token<Kind>[];

export const hasCue = (tokens: Token[], ...cues: Cue[]): boolean =>
  tokens.some((token) => token.kind === 'cue' && cues.includes(token.cue));

export const isOfNights = (tokens: Token[]): boolean =>
  tokens.some(({ text }) => /^nights?$/.test(text));

/** The nearest token on one side that is no filler. */
export function beside(
  tokens: Token[],
  { index }: { index: number },
  side: 1 | -1,
): Token | undefined {
  const others = tokens.filter(
    (token) => token.kind !== 'filler' && (token.index - index) * side > 0,
  );
  return others.at(side === 1 ? 0 : -1);
}
