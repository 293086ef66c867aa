import { range } from 'd3-array';
import { mean, modulo } from '../../core/numbers';
import { dayAt, daysInMonth, partsOfDay } from '../../core/query/days';
import { NORMAL_YEARS } from '../../core/query/summary';
import type { DailyColumn, DailySeries } from '../providers/ghcn/daily';

const LEAST_YEARS = 10;
/** A month's mean may lack this many days; its total may lack none. */
const MOST_DAYS_MISSING = 5;
const SMOOTHING_DAYS = 7;
/** Any leap year: it gives each date, 29 February too, a slot. */
const LEAP_YEAR = 2000;
const YEARS = range(NORMAL_YEARS.first, NORMAL_YEARS.last + 1);

/** Plain 1991–2020 averages of one column. NaN where fewer than ten years have data. */
export interface Normals {
  /** January first: the month's mean, or its total for precipitation and snow. */
  monthly: number[];
  /** For an amount, an even share of its month's total. */
  onDay(day: number): number;
}

const slotOf = (month: number, date: number) => dayAt(LEAP_YEAR, month, date) - dayAt(LEAP_YEAR);
const average = (values: number[]) => mean(values.filter(Number.isFinite)) ?? NaN;

function computeNormals({ first, columns }: DailySeries, column: DailyColumn): Normals {
  const isTotal = column.endsWith('.sum');
  const months = range(1, 13).map((month) =>
    YEARS.map((year) =>
      range(dayAt(year, month), dayAt(year, month + 1)).map(
        (day) => columns[column][day - first] ?? NaN,
      ),
    ),
  );

  const monthly = months.map((years) => {
    const usable = years.filter(
      (days) => days.filter(Number.isNaN).length <= (isTotal ? 0 : MOST_DAYS_MISSING),
    );
    return usable.length < LEAST_YEARS
      ? NaN
      : average(usable.map((days) => average(days) * (isTotal ? days.length : 1)));
  });

  const byDate = months.flatMap((years, i) =>
    range(daysInMonth(LEAP_YEAR, i + 1)).map((date) =>
      average(years.map((days) => days[date] ?? NaN)),
    ),
  );
  const smoothed = byDate.map((_, slot) =>
    average(
      range(-SMOOTHING_DAYS, SMOOTHING_DAYS + 1).map(
        (step) => byDate[modulo(slot + step, byDate.length)] ?? NaN,
      ),
    ),
  );
  // Each month's days are shifted so that they average to the month's own normal.
  const daily = monthly.map((normal, i) => {
    const days = smoothed.slice(slotOf(i + 1, 1), slotOf(i + 2, 1));
    const shift = normal - average(days);
    return days.map((value) => value + shift);
  });

  return {
    monthly,
    onDay(day) {
      const { year, month, date } = partsOfDay(day);
      return isTotal
        ? (monthly[month - 1] ?? NaN) / daysInMonth(year, month)
        : (daily[month - 1]?.[date - 1] ?? NaN);
    },
  };
}

const computed = new WeakMap<Float64Array, Normals>();

export function normalsOf(days: DailySeries, column: DailyColumn): Normals {
  const normals = computed.get(days.columns[column]) ?? computeNormals(days, column);
  computed.set(days.columns[column], normals);
  return normals;
}
