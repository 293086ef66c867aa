import { HOUR } from '../../core/clock';
import { dateOfDay } from '../../core/query/days';
import { statOf, STEPS, type Measure, type Query } from '../../core/query/language';
import { printMeasure } from '../../core/query/print';
import { listOf } from '../../core/query/problem';
import { periodLabel } from '../../core/query/wording';
import { formatNumber } from '../../core/units';
import { extentOf } from '../providers/ghcn/series';
import { isLongPast, LONGEST_FROM_HOURS_YEARS, recordColumnOf } from './dailyGrid';
import { reduce } from './reduce';
import { refuse, type Grid, type Run } from './run';
import { columnOf } from './selectRows';
import type { Table } from './table';

/** How far the archives usually trail the present, at most. */
const LONGEST_LAG_DAYS = 10;
const NOTABLE_BLANK_SHARE = 0.02;

/** A field with no value at all gets a notice, or an error if the source never has it and nothing else is shown. */
export function checkLackingFields(run: Run, grid: Grid, table: Table): void {
  const { every } = run;
  const lacking = table.columns
    .filter(({ values }) => values.length && extentOf(values)[1] < 0)
    .map(({ measure }) => measure);
  const firstDay = every === '1h' ? run.zone.dayOf(grid.first * HOUR) : grid.first;
  const isPast = grid.first < grid.forecastFrom;
  // Blank gusts by the hour mean a steady wind, and the newest days have a notice of their own.
  const telling = lacking.filter(({ field, variant }) =>
    variant
      ? true
      : !(every === '1h' && field === 'gust') &&
        !(isPast && firstDay >= run.today - LONGEST_LAG_DAYS),
  );
  if (!telling.length) return;

  const names = listOf(telling.map((measure) => `“${printMeasure(measure)}”`));
  const source =
    isPast && !telling[0]?.variant
      ? (run.stations[0]?.name ?? 'The record')
      : `The forecast for ${run.site.name}`;
  const isLong = every !== '1h' && isLongPast(run, grid);
  const advice = isLong
    ? ` Over ${LONGEST_FROM_HOURS_YEARS} years or less, hourly reports are searched too.`
    : '';
  const message = `${source} has no ${names} for these dates.${advice}`;

  const isKeptAtOtherTimes = (measure: Measure) => {
    const name = recordColumnOf(measure);
    return name && grid.record?.columns[name].some(Number.isFinite);
  };
  if (lacking.length < table.columns.length || telling.some(isKeptAtOtherTimes))
    return void run.notices.push(message);
  const fixes: [string, Partial<Query>][] = isLong
    ? [['on last-year', { from: 'last-year', to: 'last-year' }]]
    : [];
  throw refuse(
    run,
    'missing-field',
    'fields',
    message,
    every === '1h' && isPast ? [['every 1d', { every: '1d' }]] : fixes,
  );
}

/** A search hides blank rows, so it must say when there were many. */
export function noteUnsearchedRows(run: Run, table: Table): void {
  const { where, pick } = run.query;
  const searched = [...where.map(({ measure }) => measure), ...(pick?.by ? [pick.by] : [])];
  for (const { measure, values } of new Set(searched.map((measure) => columnOf(table, measure)))) {
    const blank = values.length - reduce(values, 0, values.length, 'sum').count;
    if (blank <= values.length * NOTABLE_BLANK_SHARE || blank === values.length) continue;
    if (run.every === '1h' && measure.field === 'gust') continue;
    run.notices.push(
      `“${printMeasure(measure)}” has no value for ${formatNumber(blank)} of the ${formatNumber(values.length)} ${STEPS[run.every].noun}s searched.`,
    );
  }
}

/** Says when the past ends in blanks. */
export function noteArchiveLag(run: Run, grid: Grid): void {
  const isHourly = run.every === '1h';
  const pastLength =
    Math.min(grid.end, isHourly ? run.thisHour : Math.min(grid.forecastFrom, run.today + 1)) -
    grid.first;
  const observed = grid.columns.filter(
    (_, i) => !run.measures[i]?.variant && !(isHourly && run.measures[i]?.field === 'gust'),
  );
  if (pastLength <= 0 || !observed.length) return;
  const firstBlank =
    grid.first +
    1 +
    Math.max(...observed.map((values) => extentOf(values.subarray(0, pastLength))[1]));
  if (firstBlank === grid.first + pastLength) return;
  const isWithinRecord =
    grid.record && grid.first + pastLength <= grid.record.first + grid.record.length;
  if (isWithinRecord && firstBlank < run.today - LONGEST_LAG_DAYS) return;
  const from = periodLabel(
    isHourly ? run.zone.timeOf(firstBlank) : dateOfDay(firstBlank),
    run.formats.times,
  );
  run.notices.push(
    `Past ${isHourly ? 'hours' : 'days'} from ${from} on are blank: the archive has not reached them, and we hold no reports of our own.`,
  );
}

/** For each column shown, the positions of the rows that cover only part of their period. */
export function findPartialRows(run: Run, table: Table, rows: number[]): number[][] {
  const { noun } = STEPS[run.every];
  const nameRows = (some: number[]) =>
    some.length > 3
      ? `${formatNumber(some.length)} ${noun}s`
      : listOf(
          some.map((row) => periodLabel(table.timeAt(row), run.formats.times)),
          'and',
        );
  const cutRows = new Set<number>();

  const partial = table.columns
    .slice(0, run.query.fields.length)
    .map(({ measure, values, hasGapAt, coverageAt }) => {
      const [positions, gapRows]: [number[], number[]] = [[], []];
      rows.forEach((row, position) => {
        if (Number.isNaN(values[row])) return;
        if (hasGapAt(row)) gapRows.push(row);
        else if (coverageAt(row) < 1) cutRows.add(row);
        else return;
        positions.push(position);
      });
      const effect = statOf(measure) === 'sum' ? ', so the sum may be too low' : '';
      if (gapRows.length)
        run.notices.push(
          `“${printMeasure(measure)}” has gaps in ${nameRows(gapRows)}: some data is missing${effect}.`,
        );
      return positions;
    });
  if (cutRows.size) run.notices.push(`Only part of ${nameRows([...cutRows])} is included.`);
  return partial;
}
