import { quickselect } from 'd3-array';
import { modulo } from '../../core/numbers';
import { storedAmount } from '../../core/query/amounts';
import { LIMITS, statOf, STEPS, type Measure, type Operator } from '../../core/query/language';
import { printMeasure } from '../../core/query/print';
import { formatNumber } from '../../core/units';
import { DECIMALS, type Run } from './run';
import { isLongStep, type Table, type TableColumn } from './table';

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

/** Keeps the rows that pass, in place. Several times faster than `filter` on a century of days. */
function keep(rows: Int32Array, passes: (row: number) => boolean): Int32Array {
  let count = 0;
  for (let i = 0; i < rows.length; i++) if (passes(rows[i]!)) rows[count++] = rows[i]!;
  return rows.subarray(0, count);
}

const withValue = (rows: Int32Array, { values }: TableColumn) =>
  keep(rows, (row) => !Number.isNaN(values[row]));

function rankable(run: Run, rows: Int32Array, column: TableColumn, isTop: boolean): Int32Array {
  const known = withValue(rows, column);
  // The missing days could only have carried these further.
  const standsAnyway = (isTop ? ['max', 'sum'] : ['min']).includes(statOf(column.measure));
  if (standsAnyway || !isLongStep(run.every)) return known;
  const whole = known.filter((row) => column.coverageAt(row) >= LEAST_RANKED_COVERAGE);
  const dropped = known.length - whole.length;
  if (!whole.length || !dropped) return known;
  run.notices.push(
    `The ranking leaves out ${dropped} incomplete ${STEPS[run.every].noun}${dropped > 1 ? 's' : ''}.`,
  );
  return whole;
}

/** Each value, in hundredths, and its row share one number, so a plain sort gives ties to the earlier row. */
function ranked(
  rows: Int32Array,
  { values }: TableColumn,
  isTop: boolean,
  count: number,
): Int32Array {
  const keys = new Float64Array(rows.length);
  const scale = (isTop ? -1 : 1) * 10 ** DECIMALS;
  for (let i = 0; i < rows.length; i++)
    keys[i] = Math.round(values[rows[i]!]! * scale) * values.length + rows[i]!;
  if (keys.length > count) quickselect(keys, count - 1);
  return new Int32Array(
    keys
      .subarray(0, count)
      .sort()
      .map((key) => modulo(key, values.length)),
  );
}

/** The rows to show, in order, with how many passed `where` and how many could be tested. */
export function selectRows(run: Run, table: Table) {
  const { where, pick } = run.query;
  let rows: Int32Array = new Int32Array(table.length);
  for (let row = 0; row < rows.length; row++) rows[row] = row;
  for (const { measure } of where) rows = withValue(rows, columnOf(table, measure));
  const tested = rows.length;
  for (const condition of where) {
    const { values } = columnOf(table, condition.measure);
    const [passes, limit] = [
      TESTS[condition.operator],
      storedAmount(condition, run.formats.units.choice),
    ];
    rows = keep(rows, (row) => passes(values[row]!, limit));
  }
  const matched = rows.length;

  if (pick?.by) {
    const [column, isTop] = [columnOf(table, pick.by), pick.kind === 'top'];
    rows = ranked(rankable(run, rows, column, isTop), column, isTop, pick.count);
  } else if (pick)
    rows = pick.kind === 'first' ? rows.subarray(0, pick.count) : rows.subarray(-pick.count);

  if (rows.length > LIMITS.rows) {
    run.notices.unshift(
      `Only the first ${formatNumber(LIMITS.rows)} rows are shown. Shorten the dates or use a longer step.`,
    );
  }
  return { rows: Array.from(rows.subarray(0, LIMITS.rows)), matched, tested };
}
