import {
  QUERY_FIELDS,
  unitWordsOf,
  type Condition,
  type Operator,
  type QueryField,
} from '../query/language';
import { DEGREES } from './amountWords';
import { beside, hasCue, isOfNights, ofKind, type Token, type Topic } from './meaning';
import { Declined, NO_DIFFERENCES } from './question';

type Amount = Token<'number'>;

/** A day was "above 30" if its peak was. The other fields are judged by the day's own value. */
const JUDGED_BY_PEAK: QueryField[] = ['temp', 'feels', 'wind', 'humidity'];

const ROUGHLY = /^(about|around|near)$/;
/** In degrees of either scale. */
const MAY_BE_COLD = 60;

export const fitsUnit = (field: QueryField, unit: string | null): boolean =>
  unit === DEGREES
    ? QUERY_FIELDS[field].quantity === 'temperature'
    : unit === null || unitWordsOf(field).some(({ word }) => word === unit);

/** Whether a number says how many rows are wanted: "top 10", "the 5 wettest". */
export function isCount(tokens: Token[], number: Amount): boolean {
  const [before, after] = [beside(tokens, number, -1), beside(tokens, number, 1)];
  const isCompared =
    before?.kind === 'comparison' || (after?.kind === 'comparison' && after.follows);
  if (number.unit || isCompared) return false;
  const isRightAfter = before?.index === number.index - 1;
  return (
    after?.kind === 'superlative' ||
    (isRightAfter && ['superlative', 'order'].includes(before.kind))
  );
}

export const amountsIn = (tokens: Token[]): Amount[] =>
  ofKind(tokens, 'number').filter((number) => !isCount(tokens, number));

/** "10 degrees colder", "5 above normal", "drop by 10 degrees". */
function isDifference(tokens: Token[], amount: Amount): boolean {
  const at = tokens.indexOf(amount);
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  const changes =
    /^(by|drop(s|ped)?|dip(ped)?|falls?|fell|rise|rose|climb(ed)?|warm up|cool (down|off))$/;
  return (
    (after?.kind === 'topic' && after.compares !== undefined) ||
    (after?.kind === 'cue' && (after.cue === 'normal' || /^(more|less)$/.test(after.text))) ||
    (fitsUnit('temp', amount.unit) && changes.test(before?.text ?? ''))
  );
}

export function operatorOf(tokens: Token[], amount: Amount): Operator {
  const [before, after] = [beside(tokens, amount, -1), beside(tokens, amount, 1)];
  const earlier = before && beside(tokens, before, -1);
  const closing = after?.kind === 'topic' ? beside(tokens, after, 1) : after;
  if (closing?.kind === 'comparison' && closing.follows)
    return closing.operator === '<=' ? '<=' : '>=';
  if (before?.text === 'than' && earlier?.kind === 'topic' && earlier.compares)
    return earlier.compares;
  if (before?.kind === 'number' && earlier?.text === 'between') return '<=';

  const said = before?.kind === 'comparison' && !before.follows ? before.operator : undefined;
  const isDuration =
    after?.kind === 'step' && after.as === 'noun' && after.index === amount.index + 1;
  if (before?.text === 'than' || ((!said || isDuration) && !amount.unit))
    throw new Declined(`It isn’t clear what “${amount.text}” refers to.`);
  if (said && said !== 'reach') return said === 'between' ? '>=' : said;
  const isCold = amount.value <= (amount.unit === 'F' ? 32 : 0) && fitsUnit('temp', amount.unit);
  return isCold || amount.value === 0 ? '<=' : '>=';
}

function topicOf(
  tokens: Token[],
  topics: Token<'topic'>[],
  amount: Amount,
  unit: string | null,
): Topic {
  const fitting = topics.filter(
    ({ field, event }) => fitsUnit(field, unit) && event?.operator !== '=',
  );
  const following = tokens.find(({ index, text }) => index > amount.index && text !== 'of');
  const named =
    fitting.find(({ index }) => index === following?.index) ??
    fitting.filter(({ index }) => index < amount.index).at(-1) ??
    (unit ? fitting[0] : undefined);
  if (named) return named;
  const field = (['temp', 'wind'] as const).find((usual) => fitsUnit(usual, unit));
  if (field) return { field };
  throw new Declined(`Say what “${amount.text}” is an amount of, such as rain, snow or humidity.`);
}

function statFor({ field, stat }: Topic, operator: Operator, tokens: Token[]) {
  if (stat || !JUDGED_BY_PEAK.includes(field)) return stat ?? null;
  if (field === 'temp' && isOfNights(tokens)) return 'min';
  if (!hasCue(tokens, 'stay') && tokens.some(({ text }) => text === 'between'))
    return field === 'temp' ? 'max' : null;
  const isBelow = operator.startsWith('<');
  // Wind drops to nothing on most days, so "under 10 mph" means all day.
  if (field === 'wind' && isBelow) return 'max';
  return isBelow === hasCue(tokens, 'stay') ? 'max' : 'min';
}

/** One test for each amount in the question. */
export function statedConditions(tokens: Token[], topics: Token<'topic'>[]): Condition[] {
  return amountsIn(tokens).map((amount) => {
    if (isDifference(tokens, amount)) throw new Declined(NO_DIFFERENCES);
    if (tokens.some(({ index, text }) => index === amount.index - 1 && ROUGHLY.test(text)))
      throw new Declined('Give a limit or a range, as in “above 20” or “between 18 and 22”.');
    const next = beside(tokens, amount, 1);
    const upperEnd =
      beside(tokens, amount, -1)?.text === 'between' && next?.kind === 'number' ? next : amount;
    const unit = amount.unit ?? upperEnd.unit;
    const operator = operatorOf(tokens, amount);
    const topic = topicOf(tokens, topics, upperEnd, unit);
    return {
      measure: { field: topic.field, stat: statFor(topic, operator, tokens), variant: null },
      operator,
      value: amount.value,
      unit: unit === DEGREES ? null : unit,
    };
  });
}

/** "When did it hit 20" may mean up to or down to, so the guess is told. */
export function noteOnDirection(tokens: Token[], [condition]: Condition[]): string | undefined {
  const isSaid =
    ofKind(tokens, 'comparison').some(({ operator }) => operator !== 'reach') ||
    tokens.some(({ text }) => text === 'than');
  if (!condition || isSaid || !amountsIn(tokens).length) return undefined;
  if (!fitsUnit(condition.measure.field, DEGREES) || condition.operator !== '>=') return undefined;
  return condition.value <= MAY_BE_COLD
    ? `Read as ${condition.value} or warmer. For colder, ask for “below ${condition.value}”.`
    : undefined;
}

/** The test that a word such as "rainy" or "frost" stands for. */
export function impliedCondition({ field, leans, event, text }: Token<'topic'>): Condition {
  if (!event)
    throw new Declined(`Give a number for “${text}”, as in “above 30 °C” or “over 20 mph”.`);
  return { measure: { field, stat: leans ?? null, variant: null }, ...event };
}
