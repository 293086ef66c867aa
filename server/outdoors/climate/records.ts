import { range } from 'd3-array';
import {
  CLIMATE_ELEMENTS,
  type ClimateElement,
  type Extreme,
  type Records,
} from '../../../core/api/outdoors/history';
import { roundTo } from '../../../core/numbers';
import { dateOfDay, dayAt, daysInMonth, partsOfDay } from '../../../core/query/days';
import type { DailySeries } from '../../providers/ghcn/daily';

export const COLUMNS = {
  high: 'temp.max',
  low: 'temp.min',
  precip: 'precip.sum',
  snow: 'snow.sum',
} as const;

export const byElement = <Value>(valueOf: (element: ClimateElement) => Value) =>
  Object.fromEntries(CLIMATE_ELEMENTS.map((element) => [element, valueOf(element)])) as Record<
    ClimateElement,
    Value
  >;

export const orNull = (value = NaN): number | null =>
  Number.isFinite(value) ? roundTo(value, 2) : null;

export const yearsOf = ({ first, length }: DailySeries): number[] =>
  range(partsOfDay(first).year, partsOfDay(first + length - 1).year + 1);

type Stretch = [firstDay: number, endDay: number];

function extremeOf(
  { first, columns }: DailySeries,
  element: ClimateElement,
  stretches: Stretch[],
): Extreme | null {
  const values = columns[COLUMNS[element]];
  const sign = element === 'low' ? -1 : 1;
  // A day without rain or snow sets no record for it.
  let best = element === 'precip' || element === 'snow' ? Number.MIN_VALUE : -Infinity;
  let days: number[] = [];
  for (const [from, end] of stretches) {
    for (let day = from; day < end; day++) {
      const value = sign * (values[day - first] ?? NaN);
      if (value > best) [best, days] = [value, [day]];
      else if (value === best) days.push(day);
    }
  }
  return days.length ? { value: roundTo(sign * best, 2), dates: days.map(dateOfDay) } : null;
}

const recordsIn = (series: DailySeries, stretches: Stretch[]): Records =>
  byElement((element) => extremeOf(series, element, stretches));

export const allTimeRecords = (series: DailySeries) =>
  recordsIn(series, [[series.first, series.first + series.length]]);

export const recordsOfMonth = (series: DailySeries, month: number) =>
  recordsIn(
    series,
    yearsOf(series).map((year) => [dayAt(year, month), dayAt(year, month + 1)]),
  );

/** For the same date in every year that has it. */
export function recordsOfDate(series: DailySeries, day: number): Records {
  const { month, date } = partsOfDay(day);
  const years = yearsOf(series).filter((year) => date <= 28 || date <= daysInMonth(year, month));
  return recordsIn(
    series,
    years.map((year) => dayAt(year, month, date)).map((same) => [same, same + 1]),
  );
}
