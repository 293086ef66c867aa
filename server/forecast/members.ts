import { byField, isPossible, LAPSE_C_PER_M, type Field } from '../../core/weather';
import { relativeHumidity } from '../../core/weatherFormulas';
import type { ModelSeries, StepValues } from '../models/series';
import { curvedHours, sharedHours, straightHours, type Span } from './steps';

/** Each field's hourly values by model. A model that lacks a field is not listed under it. */
export type Members = Record<Field, Record<string, Float64Array>>;

const possibleOnly = (field: Field, values: StepValues): StepValues =>
  values.map((value) => (value !== null && isPossible(field, value) ? value : null));

function hourlyFields(
  series: ModelSeries,
  elevationM: number,
  span: Span,
): Record<Field, Float64Array> {
  const { times } = series;
  const temp = curvedHours(times, possibleOnly('temp', series.temp), span);
  const dewPoint = straightHours(times, possibleOnly('temp', series.dewPoint), span);
  // Speeds, not components: a wind that turns between two steps does not drop to a calm.
  const speeds = series.windU.map((u, i) => Math.hypot(u ?? NaN, series.windV[i] ?? NaN));
  const wind = straightHours(times, possibleOnly('wind', speeds), span);
  const gust = straightHours(times, possibleOnly('gust', series.gust), span);
  const precip = sharedHours(times, series.precip, span);
  const warming = ((series.groundM ?? elevationM) - elevationM) * LAPSE_C_PER_M;
  return {
    temp: temp.map((value) => value + warming),
    precip: precip.map((amount) => (isPossible('precip', amount) ? amount : NaN)),
    wind,
    gust: gust.map((value, i) => (value < wind[i]! ? wind[i]! : value)),
    cloud: straightHours(times, possibleOnly('cloud', series.cloud), span),
    humidity: temp.map((value, i) => relativeHumidity(value, dewPoint[i]!)),
  };
}

/** The models as the blend takes them: hour by hour, and moved to the point's height. */
export function membersOf(models: readonly ModelSeries[], elevationM: number, span: Span): Members {
  const hourly = models.map(
    (series) => [series.model, hourlyFields(series, elevationM, span)] as const,
  );
  return byField((field) =>
    Object.fromEntries(
      hourly.flatMap(([model, fields]) => {
        const length = fields[field].findLastIndex((value) => !Number.isNaN(value)) + 1;
        return length ? [[model, fields[field].subarray(0, length)]] : [];
      }),
    ),
  );
}
