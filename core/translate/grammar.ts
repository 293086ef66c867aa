import {
  FIELD_NAMES,
  LIMITS,
  namesOf,
  OPERATORS,
  QUERY_FIELDS,
  statsOf,
  type QueryField,
} from '../query/language';
import { printCondition, printMeasure } from '../query/print';
import { resolveText } from '../query/resolve';
import { DEGREES } from './amountWords';
import { amountsIn, fitsUnit, impliedCondition, operatorOf } from './conditions';
import { mayBeName, possibleNames } from './findPlace';
import { maybe, oneOf, type Pattern } from './gbnf';
import { mayHaveAnswer } from './mayHaveAnswer';
import { beside, hasCue, isOfNights, ofKind, type Token } from './meaning';
import { NEXT_48_HOURS, WHOLE_FORECAST, WHOLE_RECORD, WHOLE_YEARS, type Moment } from './period';
import { Declined } from './question';
import { countIn, rankingOf, superlativesOf } from './ranking';
import { OTHER_SUBJECTS, subjectLine, weatherIn } from './subjects';
import { momentOf, tokenize } from './tokenize';
import { GENERAL_FIELDS, topicsOf } from './topics';
import { splitWords } from './words';

/** What a model writes in place of a query when it declines. */
export const NO_QUERY = 'none';

/** What the question's known words settle. Where they don't, the model chooses. */
function ifClear<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof Declined) return undefined;
    throw error;
  }
}

function statedRanking(tokens: Token[]) {
  const [only, second] = ifClear(() => superlativesOf(tokens, topicsOf(tokens))) ?? [];
  return only && !second
    ? rankingOf(only, tokens, ofKind(tokens, 'step')[0]?.step ?? null)
    : undefined;
}

function fieldsNamed(tokens: Token[]): QueryField[] {
  return [...new Set(tokens.flatMap((token) => ('field' in token && token.field) || []))];
}

const seeksRows = (tokens: Token[]) =>
  hasCue(tokens, 'when', 'count', 'ever') ||
  tokens.some((token) => token.kind === 'order' || (token.kind === 'step' && token.as === 'noun'));

/** "The low", "average", "frost" and "nights" each leave no choice. */
function statsAsked(field: QueryField, tokens: Token[]) {
  const stats = (ifClear(() => topicsOf(tokens)) ?? [])
    .filter((topic) => topic.field === field)
    .flatMap(({ stat, event, leans }) => stat ?? (event && leans) ?? []);
  if (!stats.length && field === 'temp' && isOfNights(tokens)) stats.push('min');
  return [...new Set(stats)].map((stat) => (stat === QUERY_FIELDS[field].stat ? null : stat));
}

function measures(
  fields: QueryField[],
  tokens: Token[],
  model = ofKind(tokens, 'variant')[0],
): Pattern {
  const isRecord = hasCue(tokens, 'ever') || ofKind(tokens, 'superlative').length > 0;
  const mayNeedStat =
    isRecord ||
    amountsIn(tokens).length > 0 ||
    !fieldsNamed(tokens).length ||
    tokens.some((token) => 'stat' in token || 'leans' in token);
  const spellings = fields.flatMap((field) => {
    const variant = model?.variant ?? null;
    const asked = statsAsked(field, tokens);
    if (asked.length) return asked.map((stat) => printMeasure({ field, stat, variant }));
    const isMean = QUERY_FIELDS[field].stat === 'mean';
    const stats = mayNeedStat && isMean ? statsOf(field).filter((stat) => stat !== 'mean') : [];
    return [null, ...stats].map((stat) => printMeasure({ field, stat, variant }));
  });
  return oneOf(spellings);
}

function columns(tokens: Token[]): Pattern {
  const named = fieldsNamed(tokens);
  const [firstModel, secondModel] = ofKind(tokens, 'variant');
  const variant = firstModel?.variant ?? null;
  const ranking = named.length === 1 && statedRanking(tokens);
  if (ranking) return printMeasure({ ...ranking.by, variant });
  if (!named.length && hasCue(tokens, 'weather')) return GENERAL_FIELDS.join();
  if (!named.length) return oneOf([GENERAL_FIELDS.join(), measures(FIELD_NAMES, tokens)]);
  const all = (field: QueryField) =>
    statsAsked(field, tokens)
      .map((stat) => printMeasure({ field, stat, variant }))
      .join() || measures([field], tokens);
  return [
    ...named.map((field, i) => [i ? ',' : '', all(field)]),
    secondModel ? [',', measures(named, tokens, secondModel)] : '',
  ];
}

function dates(tokens: Token[], today: string, { tense }: Moment): string[] {
  const stated = ofKind(tokens, 'period').map(({ period }) => period);
  const searches =
    hasCue(tokens, 'ever') || tokens.some(({ kind }) => kind === 'superlative' || kind === 'order');
  const mayFilter = seeksRows(tokens) || amountsIn(tokens).length > 0;
  const isYearly =
    hasCue(tokens, 'trend') || ofKind(tokens, 'step').some(({ step }) => step === '1y');
  const unstated = [
    ...(searches || mayFilter ? [WHOLE_RECORD, WHOLE_FORECAST] : []),
    ...(isYearly && !searches ? [WHOLE_YEARS] : []),
    ...(searches || isYearly ? [] : [NEXT_48_HOURS]),
  ].filter(({ from }) => tense !== (from === 'start' ? 'future' : 'past'));
  return (stated.length ? stated : unstated)
    .map(({ from, to }) => (!from ? '' : from === to ? ` on ${from}` : ` from ${from} to ${to}`))
    .filter((clause) => resolveText(`get temp${clause}`, today).query);
}

function step(tokens: Token[]): Pattern {
  const steps = ofKind(tokens, 'step');
  const asked = steps.filter((token) => token.as !== 'noun' || token.step !== '1d');
  if (asked.length) return oneOf(asked.map((token) => ` every ${token.step}`));
  if (hasCue(tokens, 'timeOfDay') || ofKind(tokens, 'period').some(({ period }) => period.isHours))
    return '';
  if (hasCue(tokens, 'trend')) return maybe(' every 1y');
  if (ofKind(tokens, 'topic').some(({ stat }) => stat)) return ' every 1d';
  return steps.length || tokens.some((token) => 'stat' in token || 'leans' in token)
    ? maybe(' every 1d')
    : '';
}

function conditions(tokens: Token[]): Pattern {
  const stated = amountsIn(tokens)
    .slice(0, LIMITS.conditions - 1)
    .map((amount, i): Pattern => {
      const { value, unit } = amount;
      const fitting = FIELD_NAMES.filter((field) => fitsUnit(field, unit));
      const named = fitting.filter((field) => fieldsNamed(tokens).includes(field));
      // In "north of 90 degrees", the comparison is among the unknown words.
      const said =
        beside(tokens, amount, -1)?.kind !== 'unknown' && ifClear(() => operatorOf(tokens, amount));
      return [
        i ? ' and ' : ' where ',
        measures(named.length ? named : fitting, tokens),
        ' ',
        said || oneOf(namesOf(OPERATORS)),
        ` ${value}${unit === DEGREES ? '' : (unit ?? '')}`,
      ];
    });
  const events = ofKind(tokens, 'topic').filter(
    ({ event }) => event && (!stated.length || event.operator === '='),
  );
  if (!events.length || !seeksRows(tokens) || ofKind(tokens, 'superlative').length) return stated;
  const event = [
    stated.length ? ' and ' : ' where ',
    oneOf(events.map(impliedCondition).map(printCondition)),
  ];

  return [stated, event];
}

function rows(tokens: Token[]): Pattern {
  const count = countIn(tokens);
  if (!Number.isInteger(count) || count < 1 || count > LIMITS.rows) return '';
  const ranked = oneOf([` top ${count}`, ` bottom ${count}`]);
  const ordered = oneOf([` first ${count}`, ` last ${count}`]);
  const [ranking, [order]] = [statedRanking(tokens), ofKind(tokens, 'order')];
  if (ranking) return ` ${ranking.kind} ${count}`;
  if (ofKind(tokens, 'superlative').length) return ranked;
  if (order) return ` ${order.order === 'last' ? 'last' : 'first'} ${count}`;
  const mayRank =
    hasCue(tokens, 'ever') || ofKind(tokens, 'unknown').some(({ text }) => /(e|or)st$/.test(text));
  return oneOf(['', mayRank ? ranked : '', hasCue(tokens, 'when', 'ever') ? ordered : '']);
}

/**
 * All that a model may write: a valid query, or `NO_QUERY`. The query language supplies the words,
 * and the question narrows them, so that a model can't invent a place, date, number or clause.
 */
export function grammarFor(question: string, today: string): Pattern {
  const words = splitWords(question);
  const moment = momentOf(words, today);
  const withZipCodes = tokenize(words, moment);
  const tokens = withZipCodes.filter(
    (token) => token.kind !== 'number' || (Math.abs(token.value) < 1e5 && !mayBeName(token)),
  );
  const periods = dates(tokens, today, moment);
  const { names, isCertain, areSeveral } = possibleNames(words, withZipCodes);
  if (areSeveral || !periods.length || !mayHaveAnswer(tokens, moment)) return NO_QUERY;
  const formats = ofKind(tokens, 'format').map(({ format }) => ` as ${format}`);
  const clauses = [oneOf(periods), step(tokens), conditions(tokens), rows(tokens), oneOf(formats)];
  return oneOf([
    [oneOf(OTHER_SUBJECTS.map(subjectLine)), NO_QUERY],
    ...[...(isCertain ? [] : [undefined]), ...names].map((name) => [
      subjectLine(weatherIn(name)),
      'get ',
      columns(tokens),
      name ? ` at "${name}"` : '',
      clauses,
    ]),
  ]);
}
