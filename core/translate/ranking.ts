import { isAmount, type Measure, type RowPick, type Step } from '../query/language';
import { isCount } from './conditions';
import { hasCue, isOfNights, ofKind, type Extreme, type Token, type Topic } from './meaning';
import { NotUnderstood, WHAT_CAN_BE_ASKED } from './question';

/** How many rows "the wettest days" gets. */
const ROWS_FOR_A_PLURAL = 10;

/** An extreme that was asked for, and what of. */
export interface Superlative {
  extreme: Extreme;
  topic: Topic;
  /** "The windiest day" is judged on the whole day, and "the highest wind" on its peak. */
  isOfWholeRow: boolean;
}

export function superlativesOf(tokens: Token[], topics: Token<'topic'>[]): Superlative[] {
  const all = ofKind(tokens, 'superlative');
  // The "top" of "top 5 coldest" only counts.
  const said = all.length > 1 ? all.filter(({ text }) => !/^(top|bottom)$/.test(text)) : all;
  const isFollowedByNoun = ({ index }: Token) =>
    ofKind(tokens, 'step').some((step) => step.as === 'noun' && step.index === index + 1);

  if (!said.length) {
    if (!hasCue(tokens, 'ever') || ofKind(tokens, 'number').length) return [];
    // "The all-time high", "record rainfall", "how cold has it ever been".
    return topics.flatMap((topic) => {
      const extreme = topic.stat === 'max' || topic.stat === 'min' ? topic.stat : undefined;
      const isAsked =
        extreme ??
        tokens.some(({ text, index }) =>
          text === 'record'
            ? index <= topic.index + 1
            : text === 'how' && index === topic.index - 1,
        );
      return isAsked
        ? { extreme: extreme ?? topic.leans ?? 'max', topic, isOfWholeRow: false }
        : [];
    });
  }
  return said.map(({ extreme, field, index, text }) => {
    if (field) {
      const named = topics.find(
        (topic) => topic.field === field || (field === 'temp' && topic.field === 'feels'),
      );
      return { extreme, topic: named ?? { field }, isOfWholeRow: true };
    }
    const topic = topics.find((named) => named.index > index) ?? topics.at(-1);
    if (!topic)
      throw new NotUnderstood(`It isn’t clear what “${text}” refers to. ${WHAT_CAN_BE_ASKED}`);
    const isInverse = /^(sun|clear|dry|calm|cold|chilly)/.test(topic.text);
    const flipped = extreme === 'max' ? 'min' : 'max';
    return {
      extreme: isInverse ? flipped : extreme,
      topic,
      isOfWholeRow: /most|least/.test(text) || isFollowedByNoun(topic),
    };
  });
}

export function countIn(tokens: Token[]): number {
  const count = ofKind(tokens, 'number').find((number) => isCount(tokens, number));
  const isPlural = ofKind(tokens, 'step').some(
    ({ as, text }) => as === 'noun' && text.endsWith('s'),
  );
  return count?.value ?? (isPlural ? ROWS_FOR_A_PLURAL : 1);
}

function rankedStat(
  { extreme, topic, isOfWholeRow }: Superlative,
  step: Step | null,
  isNight: boolean,
) {
  const { field, stat } = topic;
  if (isAmount(field) || field === 'gust' || field === 'cloud') return null;
  if (stat) return stat;
  if (!isOfWholeRow) return extreme;
  if (step === '1mo' || step === '1y' || (field !== 'temp' && field !== 'feels')) return null;
  return isNight ? 'min' : extreme;
}

export function rankingOf(
  superlative: Superlative,
  tokens: Token[],
  step: Step | null,
): RowPick & { by: Measure } {
  return {
    kind: superlative.extreme === 'max' ? 'top' : 'bottom',
    count: countIn(tokens),
    by: {
      field: superlative.topic.field,
      stat: rankedStat(superlative, step, isOfNights(tokens)),
      variant: null,
    },
  };
}
