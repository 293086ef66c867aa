import { mean, sum } from 'd3-array';
import type { Fact } from '../../core/api/query';
import { roundTo } from '../../core/numbers';
import { isAmount, statOf, type Step } from '../../core/query/language';
import { normalsOf } from '../history/normals';
import { recordColumnOf } from './dailyGrid';
import { reduce } from './reduce';
import type { Grid, Run } from './run';
import { columnOf, LEAST_RANKED_COVERAGE } from './selectRows';
import { isLongStep, type Table, type TableColumn } from './table';

const MOST_FIELDS_DESCRIBED = 3;
/** Over a longer span, a comparison with a thirty-year average says little. */
const LONGEST_COMPARED_DAYS = 5 * 366;
const LEAST_YEARS_OF_A_TREND = 20;

export interface Selection {
  grid: Grid;
  table: Table;
  every: Step;
  /** The rows shown, in order. */
  rows: number[];
  matched: number;
  tested: number;
}

function rowFact(
  { table }: Selection,
  { measure, values }: TableColumn,
  row: number,
  rank: Extract<Fact, { kind: 'row' }>['rank'],
): Fact[] {
  const value = values[row] ?? NaN;
  return Number.isNaN(value)
    ? []
    : [{ kind: 'row', measure, rank, value, time: table.timeAt(row) }];
}

function spanFact({ grid, table, rows, every }: Selection, column: TableColumn): Fact[] {
  const { measure, values, hasGapAt, coverageAt } = column;
  const isTotal = statOf(measure) === 'sum' || (every === '1h' && isAmount(measure.field));
  // A year that has had only its winter is not the coldest.
  const wholeYears =
    every === '1y' && !isTotal
      ? rows.filter((row) => coverageAt(row) >= LEAST_RANKED_COVERAGE)
      : [];
  let [lowest, highest, total, count] = [-1, -1, 0, 0];
  for (const row of wholeYears.length > 1 ? wholeYears : rows) {
    const value = values[row]!;
    if (Number.isNaN(value)) continue;
    if (!count || value < values[lowest]!) lowest = row;
    if (!count || value > values[highest]!) highest = row;
    total += value;
    count++;
  }
  if (!count) return [];
  const reading = (row: number) => ({ value: values[row]!, time: table.timeAt(row) });
  if (isTotal) {
    const hasGaps = count < rows.length || rows.some(hasGapAt);
    return [
      { kind: 'total', measure, value: roundTo(total, 2), highest: reading(highest), hasGaps },
    ];
  }
  const days = grid.columns[table.columns.indexOf(column)]!;
  // Months differ in length, so their mean is taken over their days.
  const isMeanOfMonths =
    every === '1mo' && statOf(measure) === 'mean' && rows.length === table.length;
  const average = isMeanOfMonths ? reduce(days, 0, days.length, 'mean').value : total / count;
  return [
    {
      kind: 'extremes',
      measure,
      lowest: reading(lowest),
      highest: reading(highest),
      mean: roundTo(average, 2),
    },
  ];
}

/** Compares only the days that have a value with the normals of those same days. */
function departureFact({ grid, table, every }: Selection, column: TableColumn): Fact[] {
  const { measure } = column;
  const [name, stat] = [recordColumnOf(measure), statOf(measure)];
  const isExtremeOfPeriod = isLongStep(every) && (stat === 'max' || stat === 'min');
  if (!grid.record || !name || isExtremeOfPeriod || grid.end - grid.first > LONGEST_COMPARED_DAYS)
    return [];

  const normals = normalsOf(grid.record, name);
  const days = [...grid.columns[table.columns.indexOf(column)]!.entries()].filter(
    ([, value]) => !Number.isNaN(value),
  );
  const usual = days.map(([i]) => normals.onDay(grid.first + i));
  if (!days.length || usual.includes(NaN)) return [];
  const divisor = stat === 'sum' ? 1 : days.length;
  const [actual, normal] = [sum(days, ([, value]) => value) / divisor, sum(usual) / divisor];
  if (stat === 'sum' && (days.length === 1 || !normal)) return [];
  return [
    {
      kind: 'departure',
      measure,
      difference: roundTo(actual - normal, 2),
      normal: roundTo(normal, 2),
    },
  ];
}

/** The least-squares slope through the years that are nearly whole. */
function trendFact(
  { rows, every }: Selection,
  { measure, values, coverageAt }: TableColumn,
): Fact[] {
  const years =
    every === '1y' ? rows.filter((row) => coverageAt(row) >= LEAST_RANKED_COVERAGE) : [];
  if (years.length < LEAST_YEARS_OF_A_TREND) return [];
  const middle = mean(years) ?? 0;
  const slope =
    sum(years, (row) => (row - middle) * values[row]!) / sum(years, (row) => (row - middle) ** 2);
  return [{ kind: 'trend', measure, perDecade: roundTo(10 * slope, 3) }];
}

function findFacts({ query }: Run, selection: Selection): Fact[] {
  const { table, rows, matched, tested } = selection;
  const { where, pick } = query;
  const matches: Fact[] = where.length ? [{ kind: 'matches', count: matched, of: tested }] : [];
  const leading = rows.at(pick?.kind === 'last' ? -1 : 0);
  if (leading === undefined) return matches;

  const rankedBy = pick?.by ?? where[0]?.measure;
  if (pick && rankedBy)
    return [...rowFact(selection, columnOf(table, rankedBy), leading, pick.kind), ...matches];

  const shown = table.columns.slice(0, query.fields.length);
  const isBesideItsBlend = ({ measure }: TableColumn) =>
    measure.variant &&
    shown.some((other) => other.measure.field === measure.field && !other.measure.variant);
  const described = shown
    .filter((column) => !isBesideItsBlend(column))
    .slice(0, MOST_FIELDS_DESCRIBED);
  return matches.concat(
    described.flatMap((column) => [
      ...(rows.length === 1
        ? rowFact(selection, column, leading, 'only')
        : spanFact(selection, column)),
      ...(rows.length === table.length
        ? [...departureFact(selection, column), ...trendFact(selection, column)]
        : []),
    ]),
  );
}

export function factsOf(run: Run, selection: Selection): Fact[] {
  // An hour has one value, so `temp.max` by the hour is no "high".
  return findFacts(run, selection).map((fact) =>
    run.every === '1h' && 'measure' in fact
      ? { ...fact, measure: { ...fact.measure, stat: null } }
      : fact,
  );
}
