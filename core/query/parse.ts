import { formatNumber } from '../units';
import {
  CLAUSES,
  FIELD_NAMES,
  FORMATS,
  LIMITS,
  namesOf,
  STEPS,
  type Keyword,
  type Measure,
  type Query,
  type RowPick,
} from './language';
import { printMeasure } from './print';
import { likelyMeant, listOf, QueryError, type QueryProblem, type Span } from './problem';
import { isSurelyDate, readDate } from './readDate';
import { Reader } from './reader';
import { fieldIn, isKeyword, readCondition, readMeasure, unknownField } from './readMeasure';
import { readPlace } from './readPlace';

/** Where each part stands in the text, for errors that are found after parsing. */
export type Spans = Record<keyof Query, Span>;

export type Parsed =
  | { query: Query; spans: Spans; problem?: undefined }
  | { query?: undefined; spans?: undefined; problem: QueryProblem };

const startsDate = (reader: Reader) =>
  isSurelyDate(reader.peek().word) ||
  (/^(this|last|next)$/.test(reader.peek().word) &&
    isSurelyDate(`${reader.peek().word}-${reader.peek(1).word}`));

function anotherFieldFollows(reader: Reader): boolean {
  let separated = false;
  while (reader.skip(',', ';', 'and', '&')) separated = true;
  const { word } = reader.peek();
  if (separated) reader.expect({ kind: 'field' });
  else reader.expect({ kind: 'word', word: ',' });
  if (reader.atEnd) return separated;
  if (isKeyword(word)) return false;
  return separated || likelyMeant(word.replace(/\..*/, ''), FIELD_NAMES) !== undefined;
}

function readFields(reader: Reader): Measure[] {
  const measures = new Map<string, Measure>();
  do {
    const measure = readMeasure(reader);
    measures.set(printMeasure(measure), measure);
    if (measures.size > LIMITS.fields) {
      throw new QueryError(
        'too-long',
        `Ask for at most ${LIMITS.fields} fields at once.`,
        reader.peek(-1),
      );
    }
  } while (anotherFieldFollows(reader));
  return [...measures.values()];
}

function readStep(reader: Reader) {
  const steps = namesOf(STEPS);
  reader.expect({ kind: 'step' });
  if (reader.atEnd) throw reader.missing('a step', steps);
  const token = reader.take();
  const isSplit = /^\d+$/.test(token.word) && !isKeyword(reader.peek().word);
  const word = token.word + (isSplit ? reader.take().word : '');
  const step = steps.find((name) => STEPS[name].spellings.includes(word.replace(/^1/, '')));
  if (step) return step;
  const span = reader.spanFrom(token);
  throw new QueryError(
    'bad-step',
    `Rows come every ${listOf(steps)}, not ${reader.quote(span)}.`,
    span,
    steps,
  );
}

function readFormat(reader: Reader) {
  reader.expect({ kind: 'format' });
  if (reader.atEnd) throw reader.missing('a format', FORMATS);
  const token = reader.take();
  const format = FORMATS.find((name) => name === token.word);
  if (format) return format;
  throw new QueryError(
    'bad-format',
    `The format is ${listOf(FORMATS)}, not ${reader.quote(token)}.`,
    token,
    FORMATS,
  );
}

function readConditions(reader: Reader) {
  const conditions = [readCondition(reader)];
  while (reader.skip('and')) {
    if (conditions.length === LIMITS.conditions) {
      throw new QueryError(
        'too-long',
        `Use at most ${LIMITS.conditions} conditions.`,
        reader.peek(-1),
      );
    }
    conditions.push(readCondition(reader));
  }
  reader.expect({ kind: 'word', word: 'and' });
  if (reader.peek().word === 'or') {
    throw new QueryError(
      'bad-condition',
      'Conditions join with “and”. For “or”, run two queries.',
      reader.peek(),
      ['and'],
    );
  }
  return conditions;
}

function readPick(reader: Reader, kind: RowPick['kind'], { fields: [firstField] }: Query): RowPick {
  const keyword = reader.peek(-1);
  const [, days] = (kind === 'last' && reader.match(/^(\d{1,5}) *d(?:ays?)?(?= |$)/i)) || [];
  if (days) {
    const message = '“last” counts rows. For a span of days, use “from” and “to”.';
    throw new QueryError('bad-count', message, reader.spanFrom(keyword), [
      `from -${days}d to yesterday`,
    ]);
  }
  reader.expect({ kind: 'count' });
  if (!/^[-+.\d]/.test(reader.peek().word)) throw reader.missing('a number of rows', ['1', '10']);
  const token = reader.take();
  const count = /^\d+$/.test(token.word) ? Number(token.word) : 0;
  if (count < 1 || count > LIMITS.rows) {
    const message = `“${kind}” takes a whole number from 1 to ${formatNumber(LIMITS.rows)}.`;
    throw new QueryError('bad-count', message, token, ['10']);
  }
  if (kind === 'first' || kind === 'last') return { kind, count };
  reader.expect({ kind: 'word', word: 'by' });
  const isNamed = reader.skip('by') || fieldIn(reader.peek());
  return { kind, count, by: isNamed || !firstField ? readMeasure(reader) : firstField };
}

function readOn(reader: Reader) {
  const date = readDate(reader);
  return { from: date, to: date };
}

interface Clause {
  /** The parts of a query that it fills, none of which may be filled twice. */
  fills: (keyof Query)[];
  read(reader: Reader, query: Query): Partial<Query>;
}

const pickClause = (kind: RowPick['kind']): Clause => ({
  fills: ['pick'],
  read: (reader, query) => ({ pick: readPick(reader, kind, query) }),
});

const READERS: Record<Keyword, Clause> = {
  get: { fills: ['fields'], read: (reader) => ({ fields: readFields(reader) }) },
  at: { fills: ['place'], read: (reader) => ({ place: readPlace(reader) }) },
  from: { fills: ['from'], read: (reader) => ({ from: readDate(reader, true) }) },
  to: { fills: ['to'], read: (reader) => ({ to: readDate(reader) }) },
  on: { fills: ['from', 'to'], read: readOn },
  every: { fills: ['every'], read: (reader) => ({ every: readStep(reader) }) },
  where: { fills: ['where'], read: (reader) => ({ where: readConditions(reader) }) },
  top: pickClause('top'),
  bottom: pickClause('bottom'),
  first: pickClause('first'),
  last: pickClause('last'),
  as: { fills: ['format'], read: (reader) => ({ format: readFormat(reader) }) },
};

function requireGet(reader: Reader): void {
  const token = reader.peek();
  if (token.word === 'get') return;
  reader.expect({ kind: 'word', word: 'get' });
  if (reader.atEnd) {
    const span = { start: 0, end: 0 };
    throw new QueryError('empty', 'The query is empty. Start with “get” and a field.', span, [
      'get temp at here',
    ]);
  }
  const fix = fieldIn(token) ? `get ${token.word}` : 'get';
  throw new QueryError('no-get', `A query starts with “get”, not ${reader.quote(token)}.`, token, [
    fix,
  ]);
}

function strayWord(reader: Reader, open: Keyword[]): QueryError {
  const token = reader.peek();
  const { word } = token;
  if (fieldIn(reader.peek(-1)) && open.includes('at')) {
    if (reader.peek(1).word === 'at') return unknownField(reader, token);
    if (!likelyMeant(word, open) || word === 'in') {
      const fix = /^(in|for|near)$/.test(word) ? 'at' : `at ${reader.slice(token)}`;
      return new QueryError(
        'unexpected-word',
        `${reader.quote(token)} doesn’t fit here. A place follows “at”.`,
        token,
        [fix],
      );
    }
  }
  const meant = open.length
    ? likelyMeant(/^(until|till|through|-)$/.test(word) ? 'to' : word, open)
    : undefined;
  const advice = meant
    ? ` Did you mean “${meant}”?`
    : open.length
      ? ` Go on with ${listOf(open)}.`
      : '';
  return new QueryError(
    'unexpected-word',
    `${reader.quote(token)} doesn’t fit here.${advice}`,
    token,
    [meant ?? ''],
  );
}

export function readQuery(reader: Reader): { query: Query; spans: Spans } {
  requireGet(reader);
  const query: Query = {
    fields: [],
    place: null,
    from: null,
    to: null,
    every: null,
    where: [],
    pick: null,
    format: null,
  };
  const wholeText = { start: 0, end: reader.text.length };
  const spans = Object.fromEntries(namesOf(query).map((part) => [part, wholeText])) as Spans;
  const filledBy = new Map<keyof Query, Keyword>();
  const rivalOf = (keyword: Keyword) =>
    READERS[keyword].fills.map((part) => filledBy.get(part)).find(Boolean);

  for (;;) {
    reader.skip(',');
    const open = namesOf(CLAUSES).filter((keyword) => !rivalOf(keyword));
    open.forEach((word) => reader.expect({ kind: 'word', word }));
    if (reader.atEnd) return { query, spans };

    const token = reader.peek();
    const impliedKeyword = reader.tokens.some(({ word }) => word === 'to') ? 'from' : 'on';
    const isImplied = startsDate(reader) && open.includes(impliedKeyword);
    const keyword = isImplied
      ? impliedKeyword
      : namesOf(CLAUSES).find((name) => name === token.word);
    if (!keyword) throw strayWord(reader, open);
    if (!isImplied) reader.take();

    const first = reader.peek();
    Object.assign(query, READERS[keyword].read(reader, query));
    const rival = rivalOf(keyword);
    if (rival) {
      const message =
        rival === keyword
          ? `“${keyword}” appears twice.`
          : `Use “${rival}” or “${keyword}”, not both.`;
      throw new QueryError('repeated', message, reader.spanFrom(token), ['']);
    }
    for (const part of READERS[keyword].fills) {
      filledBy.set(part, keyword);
      spans[part] = reader.spanFrom(first);
    }
  }
}

/** A wrong field is reported before anything else, wherever it stands. */
function laterWrongField(reader: Reader, { code, span }: QueryError): QueryError | undefined {
  if (['unknown-field', 'unknown-suffix', 'no-get'].includes(code)) return undefined;
  const token = reader.tokens.find(
    (token, i) =>
      token.start > span.end &&
      /^(where|by|and)$/.test(reader.tokens[i - 1]?.word ?? '') &&
      /^[a-z]/.test(token.word) &&
      !fieldIn(token),
  );
  return token && unknownField(reader, token);
}

/** Any text gives either a query or a problem. */
export function parseQuery(text: string): Parsed {
  if (text.length > LIMITS.characters) {
    const message = `This query is too long: ${formatNumber(text.length)} characters, and the limit is ${LIMITS.characters}.`;
    return {
      problem: { code: 'too-long', message, start: LIMITS.characters, end: text.length, fixes: [] },
    };
  }
  const reader = new Reader(text);
  try {
    return readQuery(reader);
  } catch (error) {
    if (!(error instanceof QueryError)) throw error;
    return { problem: (laterWrongField(reader, error) ?? error).problemIn(text) };
  }
}
