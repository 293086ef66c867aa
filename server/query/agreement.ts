import { extent, mean, range } from 'd3-array';
import type { Fact } from '../../core/api/query';
import { HOUR } from '../../core/clock';
import { roundTo, sum } from '../../core/numbers';
import type { Field } from '../../core/weather';
import type { HourlyForecast } from '../forecast/hourly';
import { overlap, type Stretch } from './run';

/** Up to this gap between the highest and lowest model they agree closely, and up to twice it, mostly. */
const CLOSE_SPREAD: Record<Field, number> = {
  temp: 2.5,
  precip: 2,
  wind: 2,
  gust: 3,
  cloud: 25,
  humidity: 15,
};
/** Large totals are judged by their share instead. */
const CLOSE_SHARE_OF_TOTAL = 0.5;

const spreadOf = (values: number[]) => {
  const [low = NaN, high = NaN] = extent(values);
  return values.length > 1 ? high - low : NaN;
};

/** How far apart the models are over some hours: hour by hour, or in their totals for precipitation. */
export function agreementFact(forecast: HourlyForecast, field: Field, hours: Stretch): Fact[] {
  const first = forecast.start / HOUR;
  const shared = overlap(hours, { first, end: first + forecast.hours });
  const lines = Object.values(forecast.fields[field].models)
    .map((line) => [...line.subarray(shared.first - first, shared.end - first)])
    .filter((line) => line.some(Number.isFinite));

  const totals = field === 'precip' ? lines.map(sum).filter(Number.isFinite) : null;
  const spread = totals
    ? spreadOf(totals)
    : (mean(range(shared.end - shared.first), (i) =>
        spreadOf(lines.map((line) => line[i] ?? NaN).filter(Number.isFinite)),
      ) ?? NaN);
  if (Number.isNaN(spread)) return [];

  const close = Math.max(CLOSE_SPREAD[field], CLOSE_SHARE_OF_TOTAL * (mean(totals ?? []) ?? 0));
  const level = spread <= close ? 'close' : spread <= 2 * close ? 'fair' : 'poor';
  const measure = { field, stat: null, variant: null };
  return [
    {
      kind: 'agreement',
      measure,
      models: (totals ?? lines).length,
      spread: roundTo(spread, 2),
      level,
    },
  ];
}
