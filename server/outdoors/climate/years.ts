import { cumsum, mean, range, sum } from 'd3-array';
import type { LongTrend, YearSoFar } from '../../../core/api/outdoors/history';
import { roundTo } from '../../../core/numbers';
import { dateOfDay, dayAt, partsOfDay } from '../../../core/query/days';
import { normalsOf } from '../../history/normals';
import type { DailyColumn, DailySeries } from '../../providers/ghcn/daily';
import { orNull, yearsOf } from './records';

const MOST_DAYS_MISSING_A_MONTH = 5;
const LEAST_YEARS_OF_A_TREND = 20;

/** NaN for a day outside the record. */
export const valuesBetween = (
  { first, columns }: DailySeries,
  column: DailyColumn,
  from: number,
  end: number,
): number[] => range(from, end).map((day) => columns[column][day - first] ?? NaN);

/** The year up to `lastDay`, against the normals of the same days. */
export function yearSoFar(series: DailySeries, lastDay: number): YearSoFar {
  const { year } = partsOfDay(lastDay);
  const from = dayAt(year);
  const [tempNormals, precipNormals] = [
    normalsOf(series, 'temp.mean'),
    normalsOf(series, 'precip.sum'),
  ];
  const departures = valuesBetween(series, 'temp.mean', from, lastDay + 1).map(
    (temp, i) => temp - tempNormals.onDay(from + i),
  );
  const amounts = valuesBetween(series, 'precip.sum', from, lastDay + 1);
  const normalAmounts = amounts.map((amount, i) =>
    Number.isNaN(amount) ? 0 : precipNormals.onDay(from + i),
  );
  const runningTotal = (values: number[]) =>
    Array.from(cumsum(values), (total) => roundTo(total, 1));
  const hasGauge = amounts.some(Number.isFinite);
  return {
    through: dateOfDay(lastDay),
    tempDifference: orNull(mean(departures)),
    monthlyTempDifference: range(1, 13).map((month) =>
      orNull(mean(departures.slice(dayAt(year, month) - from, dayAt(year, month + 1) - from))),
    ),
    precip: hasGauge ? runningTotal(amounts) : [],
    normalPrecip:
      hasGauge && normalAmounts.every(Number.isFinite) ? runningTotal(normalAmounts) : [],
    daysWithoutPrecip: amounts.filter(Number.isNaN).length,
  };
}

/** A year that lacks part of a season would look warm or cold for that reason alone. */
function meanOfYear(series: DailySeries, year: number): number | null {
  const months = range(1, 13).map((month) =>
    valuesBetween(series, 'temp.mean', dayAt(year, month), dayAt(year, month + 1)),
  );
  if (months.some((days) => days.filter(Number.isNaN).length > MOST_DAYS_MISSING_A_MONTH))
    return null;
  return orNull(
    sum(months, (days) => (mean(days) ?? NaN) * days.length) / sum(months, (days) => days.length),
  );
}

/** Yearly mean temperatures, and their least-squares slope. */
export function longTrend(series: DailySeries): LongTrend | null {
  const whole = yearsOf(series).flatMap((year) => {
    const temp = meanOfYear(series, year);
    return temp === null ? [] : { year, temp };
  });
  const [first, last] = [whole[0], whole.at(-1)];
  if (!first || !last || whole.length < LEAST_YEARS_OF_A_TREND) return null;

  const [middle = NaN, average = NaN] = [
    mean(whole, ({ year }) => year),
    mean(whole, ({ temp }) => temp),
  ];
  const spread = sum(whole, ({ year }) => (year - middle) ** 2);
  const slope = sum(whole, ({ year, temp }) => (year - middle) * temp) / spread;
  const unexplained = sum(
    whole,
    ({ year, temp }) => (temp - average - slope * (year - middle)) ** 2,
  );
  const temps = new Map(whole.map(({ year, temp }) => [year, temp]));
  return {
    firstYear: first.year,
    meanTemps: range(first.year, last.year + 1).map((year) => temps.get(year) ?? null),
    perDecade: roundTo(10 * slope, 3),
    margin: roundTo(10 * 2 * Math.sqrt(unexplained / (whole.length - 2) / spread), 3),
  };
}
