import { byField, FIELD_FACTS, LAPSE_C_PER_M, type Field } from '../../core/weather';
import { relativeHumidity } from '../../core/weatherFormulas';
import type { ModelSeries, StepValues } from '../models/series';
import { floats, lengthInUse } from './engine';
import { curvedHours, sharedHours, straightHours, type Span } from './steps';

/** Each field's hourly values by model. A model that lacks a field is not listed under it. */
export type Members = Record<Field, Record<string, Float64Array>>;

function possibleOnly(field: Field, values: StepValues): StepValues {
  const { min, max } = FIELD_FACTS[field];
  return values.map((value) => (value !== null && value >= min && value <= max ? value : null));
}

const speedOf = (u: number, v: number) => Math.sqrt(u * u + v * v);

function hourlyFields(
  series: ModelSeries,
  elevationM: number,
  span: Span,
): Record<Field, Float64Array> {
  const { times } = series;
  const temp = curvedHours(times, possibleOnly('temp', series.temp), span);
  const dewPoint = straightHours(times, possibleOnly('temp', series.dewPoint), span);
  // Speeds, not components: a wind that turns between two steps does not drop to a calm.
  const speeds = series.windU.map((u, i) => speedOf(u ?? NaN, series.windV[i] ?? NaN));
  const wind = straightHours(times, possibleOnly('wind', speeds), span);
  const gust = straightHours(times, possibleOnly('gust', series.gust), span);
  const precip = sharedHours(times, series.precip, span);
  const warming = ((series.groundM ?? elevationM) - elevationM) * LAPSE_C_PER_M;
  const cloud = straightHours(times, possibleOnly('cloud', series.cloud), span);
  const humidity = floats(span.hours);
  const { min: leastMm, max: mostMm } = FIELD_FACTS.precip;
  for (let i = 0; i < span.hours; i++) {
    humidity[i] = relativeHumidity(temp[i]!, dewPoint[i]!);
    temp[i]! += warming;
    if (precip[i]! < leastMm || precip[i]! > mostMm) precip[i] = NaN;
    if (gust[i]! < wind[i]!) gust[i] = wind[i]!;
  }
  return { temp, precip, wind, gust, cloud, humidity };
}

/** The models as the blend takes them: hour by hour, and moved to the point's height. */
export function membersOf(models: readonly ModelSeries[], elevationM: number, span: Span): Members {
  const hourly = models.map(
    (series) => [series.model, hourlyFields(series, elevationM, span)] as const,
  );
  return byField((field) =>
    Object.fromEntries(
      hourly.flatMap(([model, fields]) => {
        const length = lengthInUse(fields[field]);
        return length ? [[model, fields[field].subarray(0, length)]] : [];
      }),
    ),
  );
}
