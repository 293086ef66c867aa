import { roundTo } from '../numbers';
import {
  CLAUSES,
  FIELD_NAMES,
  namesOf,
  OPERATORS,
  QUERY_FIELDS,
  statsOf,
  unitWordsOf,
  variantsOf,
  type Condition,
  type Measure,
  type QueryField,
} from './language';
import { likelyMeant, listOf, nearest, QueryError } from './problem';
import type { Reader, Token } from './reader';

export const isKeyword = (word: string): boolean => Object.hasOwn(CLAUSES, word);

const MEANT_BY = new Map<string, string>([
  ...FIELD_NAMES.map((field) => [field, field] as const),
  ...FIELD_NAMES.flatMap((field) =>
    QUERY_FIELDS[field].mistakenFor.map((word) => [word, field] as const),
  ),
  ...['high', 'tmax'].map((word) => [word, 'temp.max'] as const),
  ...['low', 'tmin'].map((word) => [word, 'temp.min'] as const),
]);

export const fieldIn = ({ word }: Token): QueryField | undefined =>
  FIELD_NAMES.find((field) => field === word.split('.')[0]);

export function unknownField(reader: Reader, { word, start, end }: Token): QueryError {
  const name = word.split('.')[0] || word;
  const span = { start, end: Math.min(end, start + name.length) };
  const meant = MEANT_BY.get(nearest(name, [...MEANT_BY.keys()])) ?? name;
  const message = `There is no field ${reader.quote(span)}. Did you mean “${meant}”?`;
  return new QueryError('unknown-field', message, span, [meant]);
}

export function readMeasure(reader: Reader): Measure {
  reader.expect({ kind: 'field' });
  if (reader.atEnd || isKeyword(reader.peek().word))
    throw reader.missing('a field', ['temp', 'precip']);
  const token = reader.take();
  const field = fieldIn(token);
  if (!field) throw unknownField(reader, token);

  const measure: Measure = { field, stat: null, variant: null };
  const parts = token.word.split('.');
  parts.forEach((suffix, i) => {
    if (i === 0) return;
    const stat = statsOf(field).find((name) => name === suffix);
    const variant = variantsOf(field).find((name) => name === suffix);
    if (stat && !measure.stat) measure.stat = stat;
    else if (variant && !measure.variant) measure.variant = variant;
    else {
      const suffixes = [...statsOf(field), ...variantsOf(field)];
      const before = parts.slice(0, i).join('.');
      const meant = stat || variant ? undefined : likelyMeant(suffix, suffixes);
      const message =
        stat || variant
          ? `“.${suffix}” can’t follow “${before}”. Ask for the two as separate fields.`
          : `“${field}” has no suffix “.${suffix.slice(0, 20)}”. It takes ${listOf(suffixes.map((name) => `.${name}`))}.`;
      throw new QueryError('unknown-suffix', message, token, [
        meant ? `${before}.${meant}` : before,
      ]);
    }
  });
  return measure;
}

const OPERATOR_SPELLINGS = new Map(
  Object.entries({
    '≥': '>=',
    '=>': '>=',
    '≤': '<=',
    '=<': '<=',
    '==': '=',
    '≠': '!=',
    '<>': '!=',
    above: '>',
    over: '>',
    below: '<',
    under: '<',
  }),
);

function readOperator(reader: Reader) {
  reader.expect({ kind: 'operator' });
  const { word } = reader.peek();
  const operator = namesOf(OPERATORS).find(
    (name) => name === (OPERATOR_SPELLINGS.get(word) ?? word),
  );
  if (operator) {
    reader.take();
    return operator;
  }
  if (reader.atEnd || /^[-+.\d]/.test(word)) throw reader.missing('a comparison', ['>', '<']);
  const message = `Compare with ${listOf(namesOf(OPERATORS))}, not ${reader.quote(reader.peek())}.`;
  throw new QueryError('bad-condition', message, reader.peek(), ['>', '<']);
}

function readAmount(reader: Reader, field: QueryField) {
  reader.expect({ kind: 'amount', field });
  if (reader.atEnd) throw reader.missing('a number', []);
  const token = reader.take();
  const [, digits, attached = ''] =
    /^([-+]?(?:\d{1,5}(?:\.\d{1,6})?|\.\d{1,6}))([^\d.]*)$/.exec(token.word) ?? [];
  if (!digits) {
    const message = `${reader.quote(token)} is not a number such as 30, -5 or 0.25.`;
    throw new QueryError('bad-condition', message, token);
  }
  if (reader.match(/^,\d+/)) {
    const span = reader.spanFrom(token);
    const fix = reader.slice(span).replace(',', '.');
    throw new QueryError('bad-condition', 'Write decimals with a point, not a comma.', span, [fix]);
  }

  const units = unitWordsOf(field);
  const unitNamed = (typed: string) =>
    units.find(({ word, spellings }) =>
      [word.toLowerCase(), ...spellings].includes(typed.replace(/^[°º]/, '')),
    );
  const isBare = /^[°º]?$/.test(attached);
  const unit = unitNamed(isBare ? reader.peek().word : attached);
  if (isBare && unit) reader.take();
  if (!isBare && !unit) {
    const words = units.map(({ word }) => word);
    const message = `${reader.quote(token)} doesn’t fit “${field}”, which is measured in ${listOf(words)}.`;
    throw new QueryError(
      'wrong-unit',
      message,
      token,
      words.map((word) => digits + word),
    );
  }
  return { value: roundTo(Number(digits), 6), unit: unit?.word ?? null };
}

export function readCondition(reader: Reader): Condition {
  const measure = readMeasure(reader);
  return { measure, operator: readOperator(reader), ...readAmount(reader, measure.field) };
}
