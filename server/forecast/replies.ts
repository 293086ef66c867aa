import { DAILY_ROWS, HOURLY_ROWS } from '../../core/api/forecast';
import type { Confidence, ExplainedHour, Forecast, ForecastDay } from '../../core/api/forecast';
import type { Place } from '../../core/api/places';
import { HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { byField, FIELD_FACTS, type Band, type Field } from '../../core/weather';
import { localIso } from '../places/zones';
import { dayBand, explainHour, type DayStatistic } from './engine';
import { hourlyOf } from './hourly';
import { localDays, type LocalDay } from './localDays';
import { hoursLater, type SiteForecast } from './siteForecast';

export interface PlaceForecast extends SiteForecast {
  place: Pick<Place, 'id' | 'lat' | 'lon' | 'timeZone' | 'elevationM'>;
  /** The models that should reach the place, and the age at which each one's run is late. */
  expected: { model: string; maxAgeMs: number }[];
}

/** Every model runs at least twice a day, and is published within ten hours. */
const ALWAYS_OLD = 23 * HOUR;
/** With fewer hours, a day's high, low or total would mislead. */
const LEAST_HOURS_OF_A_DAY = 18;
const TERM_DECIMALS = 4;

function rounded(field: Field, { value, p10, p90 }: Band): Band {
  const { decimals } = FIELD_FACTS[field];
  return {
    value: roundTo(value, decimals),
    p10: roundTo(p10, decimals),
    p90: roundTo(p90, decimals),
  };
}

function sourcesOf(
  { place, issuedAt, runs, expected, learnedAt, blends }: PlaceForecast,
  field: Field,
) {
  const lateAfter = (model: string) =>
    Math.min(ALWAYS_OLD, expected.find((known) => known.model === model)?.maxAgeMs ?? Infinity);
  return {
    placeId: place.id,
    issuedAt: localIso(issuedAt, place.timeZone),
    models: runs.map(({ model, runTime }) => ({
      model,
      runTime: localIso(runTime, place.timeZone),
      old: issuedAt - runTime >= lateAfter(model),
    })),
    station: learnedAt && {
      id: learnedAt.station.id,
      name: learnedAt.station.name,
      distanceKm: roundTo(learnedAt.distanceKm, 1),
      trust: roundTo(learnedAt.trust, 2),
      days: blends[field].tuning?.days ?? 0,
      updatedAt: learnedAt.tunedAt === null ? null : localIso(learnedAt.tunedAt, place.timeZone),
    },
  };
}

function dayOf({ blends, passed }: SiteForecast, { date, from, to }: LocalDay): ForecastDay {
  const summarise = (field: Field, statistic: DayStatistic) => {
    const later = hoursLater(field) * HOUR;
    return dayBand(blends[field], statistic, from + later, to + later, passed?.[field]);
  };
  const band = (field: Field, statistic: DayStatistic) => {
    const summary = summarise(field, statistic);
    return summary && rounded(field, summary);
  };
  const precip = summarise('precip', 'total');
  return {
    date,
    hours: (to - from) / HOUR,
    high: band('temp', 'max'),
    low: band('temp', 'min'),
    precip: precip && rounded('precip', precip),
    precipChance: precip?.chance == null ? null : Math.round(precip.chance * 100),
    gust: band('gust', 'max'),
    wind: band('wind', 'mean'),
    cloud: band('cloud', 'mean'),
    humidity: band('humidity', 'mean'),
  };
}

export function forecastReply(forecast: PlaceForecast): Forecast {
  const { place, issuedAt, start } = forecast;
  const { fields, precipChance, windDirection } = hourlyOf(forecast);
  const between = (values: Float64Array, from: number, to: number) =>
    values.subarray((from - start) / HOUR, (to - start) / HOUR);

  const allDays = localDays(place.timeZone, issuedAt, DAILY_ROWS);
  const lastCovered = allDays.findLastIndex(
    ({ from, to }) =>
      between(fields.temp.value, from, to).filter(Number.isFinite).length >= LEAST_HOURS_OF_A_DAY,
  );
  const days = allDays.slice(0, Math.max(1, lastCovered + 1));

  const first = (((allDays[0]?.from ?? issuedAt) - start) / HOUR) | 0;
  const reached = fields.temp.value.findLastIndex(Number.isFinite) + 1 - first;
  const validTime = allDays.flatMap((day) => day.validTimes).slice(0, Math.max(0, reached));
  const column = (values: Float64Array, round: (value: number) => number) =>
    validTime.map((_, i) =>
      Number.isFinite(values[first + i]) ? round(values[first + i]!) : null,
    );

  return {
    ...sourcesOf(forecast, 'temp'),
    lat: place.lat,
    lon: place.lon,
    missingModels: forecast.expected
      .map(({ model }) => model)
      .filter((model) => !forecast.runs.some((run) => run.model === model)),
    hourly: {
      validTime,
      ...byField((field) => {
        const { value, p10, p90 } = fields[field];
        const { decimals } = FIELD_FACTS[field];
        const round = (exact: number) => roundTo(exact, decimals);
        return { value: column(value, round), p10: column(p10, round), p90: column(p90, round) };
      }),
      precipChance: column(precipChance, (chance) => Math.round(chance * 100)),
      windDirectionDeg: column(windDirection, (degrees) => (Math.round(degrees / 5) * 5) % 360),
    },
    daily: days.map((day) => dayOf(forecast, day)),
  };
}

function explain(forecast: SiteForecast, field: Field, validTime: string): ExplainedHour[] {
  const blended = forecast.blends[field];
  const index = (Date.parse(validTime) - forecast.start) / HOUR + hoursLater(field);
  if (!Number.isFinite(blended.value[index])) return [];
  const { value, terms, adjustments } = explainHour(blended, index);
  return [
    {
      validTime,
      ...rounded(field, { value, p10: blended.p10[index]!, p90: blended.p90[index]! }),
      terms: terms.map(({ model, raw, bias, weight, contribution }) => ({
        model,
        raw: roundTo(raw, 2),
        bias: roundTo(bias, 2),
        weight: roundTo(weight, 2 * TERM_DECIMALS),
        contribution: roundTo(contribution, TERM_DECIMALS),
      })),
      adjustments: adjustments
        .map(({ kind, amount }) => ({ kind, amount: roundTo(amount, TERM_DECIMALS) }))
        .filter(({ amount }) => amount),
    },
  ];
}

export function confidenceReply(forecast: PlaceForecast, field: Field, date?: string): Confidence {
  const { place, issuedAt } = forecast;
  const validTimes = localDays(place.timeZone, issuedAt, DAILY_ROWS)
    .flatMap((day) => (!date || day.date === date ? day.validTimes : []))
    .filter((validTime) => Date.parse(validTime) >= issuedAt)
    .slice(0, HOURLY_ROWS);
  return {
    ...sourcesOf(forecast, field),
    field,
    elevationM: place.elevationM,
    hours: validTimes.flatMap((validTime) => explain(forecast, field, validTime)),
  };
}
