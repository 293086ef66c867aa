import { quickselect, range } from 'd3-array';
import { storedAmount } from '../../core/query/amounts';
import { statOf, STEPS, type Measure, type Operator } from '../../core/query/language';
import { printMeasure } from '../../core/query/print';
import type { Run } from './run';
import type { Table, TableColumn } from './table';

const TESTS: Record<Operator, (value: number, limit: number) => boolean> = {
  '>': (value, limit) => value > limit,
  '>=': (value, limit) => value >= limit,
  '<': (value, limit) => value < limit,
  '<=': (value, limit) => value <= limit,
  '=': (value, limit) => value === limit,
  '!=': (value, limit) => value < limit || value > limit,
};

/** Half a year must not win "driest year" or "warmest year". */
export const LEAST_RANKED_COVERAGE = 0.9;

export function columnOf({ columns }: Table, measure: Measure): TableColumn {
  const column = columns.find((held) => printMeasure(held.measure) === printMeasure(measure));
  if (!column) throw new Error(`${printMeasure(measure)} was not read.`);
  return column;
}

function rankable(run: Run, rows: number[], column: TableColumn, isTop: boolean): number[] {
  const known = rows.filter((row) => !Number.isNaN(column.values[row]));
  // The missing days could only have carried these further.
  const standsAnyway = (isTop ? ['max', 'sum'] : ['min']).includes(statOf(column.measure));
  const whole = standsAnyway
    ? known
    : known.filter((row) => column.coverageAt(row) >= LEAST_RANKED_COVERAGE);
  const dropped = known.length - whole.length;
  if (!whole.length || !dropped) return known;
  run.notices.push(
    `The ranking leaves out ${dropped} incomplete ${STEPS[run.every].noun}${dropped > 1 ? 's' : ''}.`,
  );
  return whole;
}

/** Ties go to the earlier row. */
function ranked(rows: number[], { values }: TableColumn, isTop: boolean, count: number): number[] {
  const key = (row: number) => (isTop ? -values[row]! : values[row]!);
  const cutoff = rows.length > count ? quickselect(rows.map(key), count - 1)[count - 1]! : Infinity;
  return rows
    .filter((row) => key(row) <= cutoff)
    .sort((a, b) => key(a) - key(b))
    .slice(0, count);
}

/** The rows to show, in order, with how many passed `where` and how many could be tested. */
export function selectRows(run: Run, table: Table) {
  const { where, pick } = run.query;
  const tests = where.map((condition) => ({
    values: columnOf(table, condition.measure).values,
    passes: TESTS[condition.operator],
    limit: storedAmount(condition, run.formats.units.choice),
  }));
  let rows = range(table.length);
  for (const { values } of tests) rows = rows.filter((row) => !Number.isNaN(values[row]));
  const tested = rows.length;
  for (const { values, passes, limit } of tests)
    rows = rows.filter((row) => passes(values[row]!, limit));
  const matched = rows.length;

  if (pick?.by) {
    const [column, isTop] = [columnOf(table, pick.by), pick.kind === 'top'];
    rows = ranked(rankable(run, rows, column, isTop), column, isTop, pick.count);
  } else if (pick)
    rows = pick.kind === 'first' ? rows.slice(0, pick.count) : rows.slice(-pick.count);
  return { rows, matched, tested };
}
