import { quantile } from 'd3-array';
import type { Frost } from '../../../core/api/outdoors/history';
import { dateOfDay, dayAt } from '../../../core/query/days';
import type { DailySeries } from '../../providers/ghcn/daily';
import { yearsOf } from './records';
import { valuesBetween } from './years';

const WINTERS_COUNTED = 30;
const LEAST_WINTERS = 10;
const MOST_DAYS_MISSING = 18;
const LEAST_FROST_FREE_DAYS = 20;
/** Neither it nor the next is a leap year. */
const PLAIN_YEAR = 2001;

/** A frost is a low of 0 °C or less. A winter runs from one midsummer to the next. */
export function frostOf(series: DailySeries, lat: number): Frost | null {
  const midsummer = (year: number) => dayAt(year, lat < 0 ? 2 : 8);
  const all = yearsOf(series).map((year) => {
    const from = midsummer(year);
    const lows = valuesBetween(series, 'temp.min', from, midsummer(year + 1));
    return {
      from,
      first: lows.findIndex((low) => low <= 0),
      last: lows.findLastIndex((low) => low <= 0),
      isWhole: lows.filter(Number.isNaN).length <= MOST_DAYS_MISSING,
    };
  });
  const winters = all.filter(({ isWhole }) => isWhole).slice(-WINTERS_COUNTED);
  if (winters.length < LEAST_WINTERS) return null;

  const frosty = winters.filter(({ first }) => first >= 0);
  const counts = { winters: winters.length, wintersWithFrost: frosty.length };
  const daysInto = (edge: 'first' | 'last', share: number) =>
    Math.round(quantile(frosty, share, (winter) => winter[edge]) ?? NaN);
  const frostFreeDays = 365 - daysInto('last', 0.5) + daysInto('first', 0.5) - 1;
  if (frosty.length < winters.length / 2 || frostFreeDays < LEAST_FROST_FREE_DAYS)
    return { ...counts, season: null };

  // The winter under way has had its first frost, but perhaps not its last.
  const underWay = all.findLast(
    ({ from, first }) => first >= 0 && from + 365 > series.first + series.length,
  );
  const isSpringOver =
    underWay && underWay.from + daysInto('last', 0.9) < series.first + series.length;
  const datesOf = (edge: 'first' | 'last', newest = frosty.at(-1)) => {
    const dateAt = (share: number) => dateOfDay(midsummer(PLAIN_YEAR) + daysInto(edge, share));
    return {
      early: dateAt(0.1),
      usual: dateAt(0.5),
      late: dateAt(0.9),
      latest: newest ? dateOfDay(newest.from + newest[edge]) : null,
    };
  };
  return {
    ...counts,
    season: {
      first: datesOf('first', underWay),
      last: datesOf('last', isSpringOver ? underWay : undefined),
      frostFreeDays,
    },
  };
}
