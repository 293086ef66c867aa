import { roundTo } from '../../core/numbers';
import { dateOfDay, dayAt, partsOfDay } from '../../core/query/days';
import { isAmount, statOf, type Measure, type Step } from '../../core/query/language';
import { reduce } from './reduce';
import { DECIMALS, overlap, type Grid, type Run, type Stretch } from './run';

export interface TableColumn {
  measure: Measure;
  values: Float64Array;
  /** The share of its whole month or year that a row's value covers. */
  coverageAt(row: number): number;
  /** Whether a row's value lacks hours or days that were asked for. */
  hasGapAt(row: number): boolean;
}

/** A row for each period, before any is left out. */
export interface Table {
  length: number;
  timeAt(row: number): string;
  /** In the order of the run's measures. */
  columns: TableColumn[];
  /** `length` or more when no row is forecast. */
  firstForecastRow: number;
}

export const isLongStep = (every: Step) => every === '1mo' || every === '1y';

/** What a month or year is made of: `precip.max` is its wettest day, so it needs day totals. */
export const measureByDay = (measure: Measure): Measure =>
  isAmount(measure.field) ? { ...measure, stat: null } : measure;

function periodsOf(days: Stretch, every: Step): Stretch[] {
  const { year, month } = partsOfDay(days.first);
  const months = every === '1y' ? 12 : 1;
  const periods = [];
  for (
    let start = every === '1y' ? 1 : month;
    Math.max(dayAt(year, start), days.first) < days.end;
    start += months
  ) {
    periods.push({ first: dayAt(year, start), end: dayAt(year, start + months) });
  }
  return periods;
}

function byPeriod(grid: Grid, measures: Measure[], every: Step): Table {
  const whole = periodsOf(grid, every);
  const periods = whole.map((period) => overlap(period, grid));
  const sizeOf = (period: Stretch | undefined) => (period ? period.end - period.first : NaN);
  const columns = measures.map((measure, i): TableColumn => {
    const reduced = periods.map(({ first, end }) =>
      reduce(grid.columns[i]!, first - grid.first, end - grid.first, statOf(measure)),
    );
    const shortRows = new Set(
      [...(grid.shortDays?.[i] ?? [])].map((day) => periods.findIndex(({ end }) => day < end)),
    );
    return {
      measure,
      values: Float64Array.from(reduced, ({ value }) => roundTo(value, DECIMALS)),
      coverageAt: (row) => reduced[row]!.count / sizeOf(whole[row]),
      hasGapAt: (row) => reduced[row]!.count < sizeOf(periods[row]) || shortRows.has(row),
    };
  });
  return {
    length: periods.length,
    timeAt: (row) => dateOfDay(periods[row]!.first).slice(0, every === '1y' ? 4 : 7),
    columns,
    firstForecastRow: periods.filter(({ end }) => end <= grid.forecastFrom).length,
  };
}

export function tableOf({ zone, measures, every }: Run, grid: Grid): Table {
  if (isLongStep(every)) return byPeriod(grid, measures, every);
  const timeOf = every === '1h' ? zone.timeOf : dateOfDay;
  return {
    length: grid.end - grid.first,
    timeAt: (row) => timeOf(grid.first + row),
    columns: measures.map((measure, i) => {
      const shortDays = grid.shortDays?.[i];
      const hasGapAt = shortDays?.size
        ? (row: number) => shortDays.has(grid.first + row)
        : () => false;
      return { measure, values: grid.columns[i]!, coverageAt: () => 1, hasGapAt };
    }),
    firstForecastRow: Math.max(0, grid.forecastFrom - grid.first),
  };
}
