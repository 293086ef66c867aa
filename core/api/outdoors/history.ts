import { z } from 'zod';
import { importProgressSchema } from '../query';
import { measured, part, tabEndpoint } from './tab';

/** In °C, °C, mm and cm. */
export const CLIMATE_ELEMENTS = ['high', 'low', 'precip', 'snow'] as const;
export type ClimateElement = (typeof CLIMATE_ELEMENTS)[number];
const byElement = <Value extends z.ZodType>(value: Value) =>
  z.record(z.enum(CLIMATE_ELEMENTS), value);

/** `dates` lists every tie, oldest first. */
const extreme = z.object({ value: z.number(), dates: z.array(z.iso.date()) });
export type Extreme = z.infer<typeof extreme>;
const records = byElement(extreme.nullable());
export type Records = z.infer<typeof records>;

const period = z.object({ normals: byElement(measured), records });

const yearSoFar = z.object({
  through: z.iso.date(),
  /** The mean departure from normal, and that of each month. */
  tempDifference: measured,
  monthlyTempDifference: z.array(measured),
  /** Running totals for each day. A day without a reading adds to neither. */
  precip: z.array(measured),
  normalPrecip: z.array(measured),
  daysWithoutPrecip: z.number(),
});
export type YearSoFar = z.infer<typeof yearSoFar>;

const longTrend = z.object({
  firstYear: z.number(),
  /** Null for a year with too many gaps. */
  meanTemps: z.array(measured),
  perDecade: z.number(),
  /** Two standard errors of the slope. */
  margin: z.number(),
});
export type LongTrend = z.infer<typeof longTrend>;

/** One winter in ten is earlier than `early`, and one in ten later than `late`. Their year means nothing. */
const frostDates = z.object({
  early: z.iso.date(),
  usual: z.iso.date(),
  late: z.iso.date(),
  latest: z.iso.date().nullable(),
});

const frost = z.object({
  winters: z.number(),
  wintersWithFrost: z.number(),
  /** Null where frost is rare, or comes in summer too. */
  season: z.object({ first: frostDates, last: frostDates, frostFreeDays: z.number() }).nullable(),
});
export type Frost = z.infer<typeof frost>;

const climate = z.object({
  station: z.object({
    id: z.string(),
    name: z.string(),
    distanceKm: z.number(),
    heightDifferenceM: measured,
  }),
  from: z.iso.date(),
  to: z.iso.date(),
  /** Today and the days after it, so that a saved copy still knows today. */
  dates: z.array(period.extend({ date: z.iso.date() })),
  months: z.array(period),
  records,
  year: yearSoFar,
  trend: longTrend.nullable(),
  frost: frost.nullable(),
});
export type Climate = z.infer<typeof climate>;

export const getHistory = tabEndpoint('history', {
  climate: part(climate),
  importing: importProgressSchema.nullable(),
});
