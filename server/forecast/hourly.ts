import { floorTo, HOUR } from '../../core/clock';
import { byField, type Band, type Field } from '../../core/weather';
import type { Queryable } from '../platform/database';
import { stationOf, type NearbyStation, type Site } from '../stations/choice';
import { OBSERVATION_RETENTION, readObservations } from '../stations/observations';
import { floats, screenObserved, type Hourly } from './engine';
import { hoursLater, type SiteForecast } from './siteForecast';
import type { Span } from './steps';

/**
 * Every array has `hours` values from `start`, NaN where unknown. Index i is the instant
 * `start + i` hours and, for precipitation, the hour that begins then.
 */
export interface HourlyForecast extends Span {
  issuedAt: number;
  fields: Record<
    Field,
    Record<keyof Band, Float64Array> & { models: Record<string, Float64Array> }
  >;
  /** From 0 to 1. */
  precipChance: Float64Array;
  windDirection: Float64Array;
}

function onHours(field: Field, { start, values }: Hourly, span: Span): Float64Array {
  const first = ((span.start - start) / HOUR + hoursLater(field)) | 0;
  const aligned = floats(span.hours, NaN);
  const end = Math.min(span.hours, values.length - first);
  for (let i = Math.max(0, -first); i < end; i++) aligned[i] = values[first + i] ?? NaN;
  return aligned;
}

export function hourlyOf(forecast: SiteForecast): HourlyForecast {
  const { issuedAt, start, blends, passed } = forecast;
  const span = {
    start,
    hours: Math.max(...Object.values(blends).map(({ value }) => value.length)),
  };
  const aligned = (field: Field, values: ArrayLike<number>) =>
    onHours(field, { start, values }, span);

  const fields = byField((field) => {
    const { value, p10, p90, members } = blends[field];
    const band = {
      value: aligned(field, value),
      p10: aligned(field, p10),
      p90: aligned(field, p90),
    };
    if (passed) {
      onHours(field, passed[field], span).forEach((seen, i) => {
        if (!Number.isNaN(seen)) band.value[i] = band.p10[i] = band.p90[i] = seen;
      });
    }
    const models = Object.fromEntries(
      members.map(({ model, raw }) => [model, aligned(field, raw)]),
    );
    return { ...band, models };
  });
  return {
    ...span,
    issuedAt,
    fields,
    precipChance: aligned('precip', blends.precip.chance ?? []).fill(
      NaN,
      0,
      (issuedAt - start) / HOUR,
    ),
    windDirection: aligned('wind', forecast.windDirection),
  };
}

export interface HourlyObservations extends Span, NearbyStation {
  /** Indexed as in a forecast. */
  fields: Record<Field, Float64Array>;
}

/** What the site's station reported from `since` on, as far as we keep it. Null with no station. */
export async function hourlyObservationsNear(
  db: Queryable,
  site: Site,
  since: number,
  now: number,
): Promise<HourlyObservations | null> {
  const nearby = await stationOf(db, site);
  if (!nearby) return null;
  const start = floorTo(Math.max(since, now - OBSERVATION_RETENTION), HOUR);
  const span = { start, hours: Math.max(0, Math.floor((now - start) / HOUR) + 1) };
  const observed = await readObservations(db, nearby.station.id, start, now);
  const fields = byField((field) => onHours(field, screenObserved(field, observed[field]), span));
  return { ...nearby, ...span, fields };
}
