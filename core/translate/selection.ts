import { isAmount, type Measure, type Query, type RowPick, type Step } from '../query/language';
import { amountsIn, impliedCondition, statedConditions } from './conditions';
import { beside, hasCue, ofKind, type Token, type Topic } from './meaning';
import type { Moment } from './period';
import { Declined, NO_CHANCES, NO_DIFFERENCES, NotUnderstood, WHAT_CAN_BE_ASKED } from './question';
import { countIn, rankingOf, superlativesOf, type Superlative } from './ranking';
import { GENERAL_FIELDS, topicsOf } from './topics';

/** A query's columns and rows, before its dates are known. */
export type Selection = Pick<Query, 'fields' | 'every' | 'where' | 'pick'>;

const ONE_STEP =
  'A query has one row an hour, day, month or year, and can’t count one within another.';

const measureOf = ({ field, stat, leans }: Topic): Measure => ({
  field,
  stat: stat ?? leans ?? null,
  variant: null,
});

function stepIn(steps: Token<'step'>[]): Step | null {
  if (new Set(steps.map(({ step }) => step)).size > 1) throw new Declined(ONE_STEP);
  return steps[0]?.step ?? null;
}

function orderPick(tokens: Token[], { tense }: Moment): RowPick | null {
  const orders = new Set(
    ofKind(tokens, 'order').map(({ order }) => (order === 'last' ? 'last' : 'first')),
  );
  if (orders.size > 1) throw new Declined('Ask for the first or the last, one at a time.');
  const [kind] = [...orders];
  if (kind) return { kind, count: countIn(tokens) };
  const asksWhenNext =
    hasCue(tokens, 'when') && tense === 'future' && !ofKind(tokens, 'period').length;
  return asksWhenNext ? { kind: 'first', count: 1 } : null;
}

/** "The wettest day", "the highest temperature each month". */
function extremes(
  tokens: Token[],
  topics: Token<'topic'>[],
  [first, ...more]: [Superlative, ...Superlative[]],
): Selection {
  const steps = ofKind(tokens, 'step');
  const where = statedConditions(tokens, topics);
  const all = [first, ...more];
  const others = topics.filter((topic) => !all.some((one) => one.topic === topic));
  const isRankingDates = ofKind(tokens, 'superlative').some((token) => {
    const next = beside(tokens, token, 1);
    return (
      next?.kind === 'period' &&
      next.index === token.index + 1 &&
      !/^(to|yester|this|last|next|since|from|between|of|for|the|before|after)/.test(next.text)
    );
  });
  const says = (words: RegExp) => tokens.some(({ text }) => words.test(text));
  if (
    says(/^(range|difference)$/) ||
    (says(/^(drops?|dip|rise|climb)$/) && says(/^(bigg|larg|great|small|fast)est$/))
  )
    throw new Declined(NO_DIFFERENCES);
  if (isRankingDates)
    throw new Declined(
      'A query can rank hours, days, months or years, but not one date or season across the years.',
    );
  if (
    ofKind(tokens, 'order').length ||
    hasCue(tokens, 'count') ||
    others.some(({ event }) => event && !where.length)
  )
    throw new Declined('That takes two queries. Ask for the ranking first.');

  const grouping = steps.filter(({ as }) => as === 'grouping');
  if (!more.length && !grouping.length) {
    const every = stepIn(steps);
    const pick = rankingOf(first, tokens, every);
    return { fields: [pick.by, ...others.map(measureOf)], every, where, pick };
  }
  if (ofKind(tokens, 'number').length) throw new Declined('Ask for one ranking at a time.');
  const every = stepIn(grouping.length ? grouping : steps);
  const isOfDays = every === '1mo' || every === '1y';
  const fields = all.map((one) =>
    grouping.length && (isOfDays || !isAmount(one.topic.field))
      ? measureOf({ ...one.topic, stat: one.extreme })
      : rankingOf(one, tokens, every).by,
  );
  if (grouping.length && steps.some(({ step }) => step !== every && step !== '1d'))
    throw new Declined(ONE_STEP);
  return { fields: [...fields, ...others.map(measureOf)], every, where, pick: null };
}

/** "When did it last snow", "days above 30 °C", or else plain values. */
function matches(tokens: Token[], topics: Token<'topic'>[], moment: Moment): Selection {
  const steps = ofKind(tokens, 'step');
  const stated = statedConditions(tokens, topics);
  const pick = orderPick(tokens, moment);
  const hasDates = ofKind(tokens, 'period').length > 0;
  const seeksRows =
    pick !== null ||
    hasCue(tokens, 'count', 'when') ||
    (steps.some(({ as }) => as === 'noun') && !tokens.some(({ text }) => text === 'much')) ||
    (tokens.some(({ text }) => text === 'ever') && !steps.length);

  const untested = topics.filter(
    ({ field }) => !stated.some(({ measure }) => measure.field === field),
  );
  // With no number to test, "when will it be windy tomorrow" is answered by tomorrow's wind.
  const mustTest = !stated.length && (pick !== null || hasCue(tokens, 'count') || !hasDates);
  const implied = seeksRows ? untested.filter(({ event }) => event ?? mustTest) : [];
  // "Did it rain over an inch last week" may mean in a day or in all, and the summary gives both.
  const asksTotal =
    !seeksRows && !steps.length && moment.tense !== null && (hasDates || moment.tense === 'future');
  const isOfWholePeriod = ({ field, stat }: Measure) =>
    (asksTotal && isAmount(field)) ||
    (!seeksRows && !steps.length && hasDates && (stat === 'sum' || stat === 'mean'));
  const tested = stated.filter(({ measure }) => !isOfWholePeriod(measure));
  if (hasCue(tokens, 'stay') && implied.some(({ event }) => event?.operator === '>'))
    throw new Declined('A day’s total doesn’t say for how long it fell. Ask for an amount.');
  const where = [...tested, ...implied.map(impliedCondition)];
  if (where.length > 1 && hasCue(tokens, 'or'))
    throw new Declined('A query needs all of its conditions to hold. For “or”, ask two questions.');
  if (hasCue(tokens, 'count') && steps.some(({ as }) => as !== 'noun'))
    throw new Declined(ONE_STEP);

  const fields = [...stated.map(({ measure }) => measure), ...untested.map(measureOf)];
  return { fields, every: stepIn(steps), where, pick };
}

export function selectionOf(tokens: Token[], moment: Moment): Selection {
  const isOdds = ({ unit }: Token<'number'>) => unit === null || unit === '%';
  const topics = topicsOf(tokens);
  if (
    hasCue(tokens, 'chance') &&
    topics.some(({ field }) => isAmount(field)) &&
    (amountsIn(tokens).some(isOdds) || ofKind(tokens, 'superlative').length)
  )
    throw new Declined(NO_CHANCES);
  const [superlative, ...more] = superlativesOf(tokens, topics);
  const selection = superlative
    ? extremes(tokens, topics, [superlative, ...more])
    : matches(tokens, topics, moment);
  if (selection.fields.length) return selection;
  const isGeneral = hasCue(tokens, 'weather') || ofKind(tokens, 'variant').length > 0;
  if (!isGeneral || selection.pick || hasCue(tokens, 'count', 'when', 'ever'))
    throw new NotUnderstood(`That names no kind of weather. ${WHAT_CAN_BE_ASKED}`);
  return { ...selection, fields: GENERAL_FIELDS.map((field) => measureOf({ field })) };
}
