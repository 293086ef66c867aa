import { UNIT_SYSTEMS, type UnitChoice } from '../units';
import { storedAmount } from './amounts';
import { dateOfDay, dayOfDate } from './days';
import {
  QUERY_FIELDS,
  type Format,
  type Measure,
  type Operator,
  type Query,
  type RowPick,
  type Step,
} from './language';
import { parseQuery, type Spans } from './parse';
import { printMeasure, printQuery } from './print';
import type { QueryProblem } from './problem';
import { resolveDates } from './resolveDates';

const LONGEST_HOURLY_BY_DEFAULT_DAYS = 3;

/** What a query asks on a given day. Two queries that mean the same resolve to equal values. */
export interface ResolvedQuery {
  fields: string[];
  place: string;
  /** Both are null for the next 48 hours; `from` alone is null for the start of the record. */
  from: string | null;
  to: string | null;
  every: Step;
  /** Numbers are in the stored units. */
  where: { field: string; operator: Operator; value: number }[];
  pick: { kind: RowPick['kind']; count: number; by: string | null } | null;
  format: Format | null;
}

/** `today` is the place's date, as YYYY-MM-DD. */
export function resolveQuery(
  query: Query,
  today: string,
  choice: UnitChoice = UNIT_SYSTEMS.metric,
): ResolvedQuery {
  const days = resolveDates(query, dayOfDate(today));
  const isLong = days && days[1] - days[0] >= LONGEST_HOURLY_BY_DEFAULT_DAYS;
  const every = query.every ?? (isLong ? '1d' : '1h');
  const nameOf = (measure: Measure) => {
    const changesNothing = every === '1h' || measure.stat === QUERY_FIELDS[measure.field].stat;
    return printMeasure(changesNothing ? { ...measure, stat: null } : measure);
  };
  const { pick } = query;
  return {
    fields: query.fields.map(nameOf),
    place: query.place ?? 'here',
    from: days && Number.isFinite(days[0]) ? dateOfDay(days[0]) : null,
    to: days && dateOfDay(days[1]),
    every,
    where: query.where.map((condition) => ({
      field: nameOf(condition.measure),
      operator: condition.operator,
      value: storedAmount(condition, choice),
    })),
    pick: pick && { ...pick, by: pick.by ? nameOf(pick.by) : null },
    format: query.format,
  };
}

export function reversedDates(
  query: Query,
  spans: Spans,
  { from, to }: ResolvedQuery,
): QueryProblem | undefined {
  if (!from || !to || from <= to) return undefined;
  const mended = query.from ? { from: query.to, to: query.from } : { from: 'start', to: query.to };
  return {
    code: 'reversed-dates',
    message: `The dates are reversed: “from” (${from}) is after “to” (${to}).`,
    ...spans.to,
    fixes: [
      { label: `from ${mended.from} to ${mended.to}`, text: printQuery({ ...query, ...mended }) },
    ],
  };
}

/** Parses and resolves in one step. */
export function resolveText(
  text: string,
  today: string,
  choice?: UnitChoice,
):
  | { resolved: ResolvedQuery; query: Query; problem?: undefined }
  | { resolved?: undefined; query?: undefined; problem: QueryProblem } {
  const { query, spans, problem } = parseQuery(text);
  if (problem) return { problem };
  const resolved = resolveQuery(query, today, choice);
  const reversed = reversedDates(query, spans, resolved);
  return reversed ? { problem: reversed } : { resolved, query };
}
