import { z } from 'zod';
import { byField, FIELDS } from '../weather';
import { endpoint } from './endpoint';
import { idParams, isoTime } from './fields';

export const HOURLY_ROWS = 48;
export const DAILY_ROWS = 10;

const band = z.object({ value: z.number(), p10: z.number(), p90: z.number() });
const column = z.array(z.number().nullable());

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  /** How much of the station's bias applies at the place, from 0 to 1. */
  trust: z.number(),
  /** The days of checked forecasts behind the weights. With none, the weights are equal. */
  days: z.number(),
  /** When the weights were last worked out. */
  updatedAt: isoTime.nullable(),
});
export type LearningStation = z.infer<typeof stationSchema>;

const daySchema = z.object({
  date: z.iso.date(),
  /** 23 or 25 when the clocks change. */
  hours: z.number(),
  high: band.nullable(),
  low: band.nullable(),
  /** The day's total. */
  precip: band.nullable(),
  precipChance: z.number().nullable(),
  /** The day's strongest. */
  gust: band.nullable(),
  /** These three are the day's means. */
  wind: band.nullable(),
  cloud: band.nullable(),
  humidity: band.nullable(),
});
export type ForecastDay = z.infer<typeof daySchema>;

/** Times carry the place's offset. */
export const forecastSchema = z.object({
  placeId: z.uuid(),
  lat: z.number(),
  lon: z.number(),
  issuedAt: isoTime,
  station: stationSchema.nullable(),
  models: z.array(z.object({ model: z.string(), runTime: isoTime, old: z.boolean() })),
  /** Models that cover the place and have no stored run. */
  missingModels: z.array(z.string()),
  /**
   * Columns of equal length, from the start of the place's today. Precipitation and its chance
   * (percent) belong to the hour that begins at `validTime`.
   */
  hourly: z.object({
    validTime: z.array(isoTime),
    ...byField(() => z.object({ value: column, p10: column, p90: column })),
    precipChance: column,
    windDirectionDeg: column,
  }),
  daily: z.array(daySchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** Answers 503 with the code `no-model-data` until a model's run is stored. */
export const getForecast = endpoint({
  method: 'GET',
  path: '/places/:id/forecast',
  access: 'weather',
  params: idParams,
  reply: forecastSchema,
});

/** The contributions and the adjustments add up to `value`, which is rounded as in the forecast. */
const explainedHourSchema = band.extend({
  validTime: isoTime,
  terms: z.array(
    z.object({
      model: z.string(),
      raw: z.number(),
      bias: z.number(),
      weight: z.number(),
      contribution: z.number(),
    }),
  ),
  adjustments: z.array(z.object({ kind: z.string(), amount: z.number() })),
});
export type ExplainedHour = z.infer<typeof explainedHourSchema>;

export const confidenceSchema = z.object({
  placeId: z.uuid(),
  field: z.enum(FIELDS),
  issuedAt: isoTime,
  elevationM: z.number(),
  station: stationSchema.nullable(),
  models: forecastSchema.shape.models,
  /** Hours that no model reaches are left out. */
  hours: z.array(explainedHourSchema),
});
export type Confidence = z.infer<typeof confidenceSchema>;

/** The hours of `date` that lie ahead, or without one the next 48. */
export const getConfidence = endpoint({
  method: 'GET',
  path: '/places/:id/confidence',
  access: 'weather',
  params: idParams,
  query: z.object({ field: z.enum(FIELDS), date: z.iso.date().optional() }),
  reply: confidenceSchema,
});
