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
import { amountsIn, fitsUnit, impliedCondition } from './conditions';
import { mayBeName, possibleNames } from './findPlace';
import { maybe, oneOf, type Pattern } from './gbnf';
import { hasCue, ofKind, type Token } from './meaning';
import { NEXT_48_HOURS, WHOLE_FORECAST, WHOLE_RECORD, WHOLE_YEARS } from './period';
import { countIn } from './ranking';
import { momentOf, tokenize } from './tokenize';
import { GENERAL_FIELDS } from './topics';
import { splitWords } from './words';

/** A model's whole reply when it declines. */
export const NO_QUERY = 'none';

function fieldsNamed(tokens: Token[]): QueryField[] {
  return [...new Set(tokens.flatMap((token) => ('field' in token && token.field) || []))];
}

const seeksRows = (tokens: Token[]) =>
  hasCue(tokens, 'when', 'count', 'ever') ||
  tokens.some((token) => token.kind === 'order' || (token.kind === 'step' && token.as === 'noun'));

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
    const isMean = QUERY_FIELDS[field].stat === 'mean';
    const stats = mayNeedStat && isMean ? statsOf(field).filter((stat) => stat !== 'mean') : [];
    return [null, ...stats].map((stat) =>
      printMeasure({ field, stat, variant: model?.variant ?? null }),
    );
  });
  return oneOf(spellings);
}

function columns(tokens: Token[]): Pattern {
  const named = fieldsNamed(tokens);
  if (!named.length) return oneOf([GENERAL_FIELDS.join(), measures(FIELD_NAMES, tokens)]);
  const mentions = tokens.filter((token) => 'stat' in token);
  const secondModel = ofKind(tokens, 'variant')[1];
  return [
    ...named.map((field, i) => [i ? ',' : '', measures([field], tokens)]),
    secondModel ? [',', measures(named, tokens, secondModel)] : '',
    mentions.length > 1 ? maybe(',', measures(named, tokens)) : '',
  ];
}

function dates(tokens: Token[], today: string): string[] {
  const stated = ofKind(tokens, 'period').map(({ period }) => period);
  const searches =
    hasCue(tokens, 'ever') || tokens.some(({ kind }) => kind === 'superlative' || kind === 'order');
  const mayFilter = seeksRows(tokens) || amountsIn(tokens).length > 0;
  const unstated = [
    ...(searches || mayFilter ? [WHOLE_RECORD, WHOLE_FORECAST] : []),
    ...(ofKind(tokens, 'step').some(({ step }) => step === '1y') ? [WHOLE_YEARS] : []),
    ...(searches ? [] : [NEXT_48_HOURS]),
  ];
  return (stated.length ? stated : unstated)
    .map(({ from, to }) => (!from ? '' : from === to ? ` on ${from}` : ` from ${from} to ${to}`))
    .filter((clause) => resolveText(`get temp${clause}`, today).query);
}

function step(tokens: Token[]): Pattern {
  const steps = ofKind(tokens, 'step');
  const asked = steps.filter((token) => token.as !== 'noun' || token.step !== '1d');
  if (asked.length) return oneOf(asked.map((token) => ` every ${token.step}`));
  return steps.length || tokens.some((token) => 'stat' in token) ? maybe(' every 1d') : '';
}

function conditions(tokens: Token[]): Pattern {
  const stated = amountsIn(tokens)
    .slice(0, LIMITS.conditions - 1)
    .map(({ value, unit }, i): Pattern => {
      const fitting = FIELD_NAMES.filter((field) => fitsUnit(field, unit));
      const named = fitting.filter((field) => fieldsNamed(tokens).includes(field));
      const amount = ` ${value}${unit === DEGREES ? '' : (unit ?? '')}`;
      return [
        i ? ' and ' : ' where ',
        measures(named.length ? named : fitting, tokens),
        ' ',
        oneOf(namesOf(OPERATORS)),
        amount,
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
  const isNeeded = hasCue(tokens, 'count') || ofKind(tokens, 'order').length > 0;
  return [stated, isNeeded ? event : maybe(event)];
}

function rows(tokens: Token[]): Pattern {
  const count = countIn(tokens);
  if (!Number.isInteger(count) || count < 1 || count > LIMITS.rows) return '';
  const ranked = oneOf([` top ${count}`, ` bottom ${count}`]);
  const ordered = oneOf([` first ${count}`, ` last ${count}`]);
  if (ofKind(tokens, 'superlative').length) return ranked;
  if (ofKind(tokens, 'order').length) return ordered;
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
  const withZipCodes = tokenize(words, momentOf(words, today));
  const tokens = withZipCodes.filter(
    (token) => token.kind !== 'number' || (Math.abs(token.value) < 1e5 && !mayBeName(token)),
  );
  const periods = dates(tokens, today);
  if (!periods.length) return NO_QUERY;
  const { names, isCertain } = possibleNames(words, withZipCodes);
  const places = [...(isCertain ? [] : ['here']), ...names.map((name) => `"${name}"`)];
  const formats = ofKind(tokens, 'format').map(({ format }) => ` as ${format}`);
  return oneOf([
    NO_QUERY,
    [
      'get ',
      columns(tokens),
      ' at ',
      oneOf(places),
      oneOf(periods),
      step(tokens),
      conditions(tokens),
      rows(tokens),
      oneOf(formats),
    ],
  ]);
}
