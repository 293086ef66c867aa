export type Field = 'temp' | 'precip' | 'wind' | 'gust' | 'cloud' | 'humidity';

/** One value an hour, in °C, mm, m/s or %. NaN is missing. */
export type Values = ArrayLike<number>;

export interface Hourly {
  /** The instant of `values[0]`, on the hour. */
  start: number;
  values: Values;
}

/** What the models said at one moment. Arrays share `start` and may differ in length. */
export interface Issue {
  issuedAt: number;
  start: number;
  members: Record<string, Values>;
}

/** The arrays of a blend that are stored as issued, to learn from and to score. */
export const KEPT = ['value', 'spread', 'p10', 'p90'] as const;

export type FrozenIssue = Issue & Record<(typeof KEPT)[number], Values>;

/** One station's record of one field. */
export interface History {
  field: Field;
  issues: readonly FrozenIssue[];
  observed: Hourly;
}

export interface ModelTuning {
  /** By UTC hour of day. */
  bias: number[];
  /** Of the corrected values, by lead bucket. */
  mae: (number | null)[];
}

/** Plain JSON. Only `version` and `days` mean anything outside the engine. */
export interface Tuning {
  version: 1;
  /** How many of the last 14 days had a verified forecast. */
  days: number;
  models: Record<string, ModelTuning>;
  bands: ({ mae: number; factor: number } | null)[];
}

export interface StationLink {
  /** From `stationTrust`; 1 at the station itself. */
  trust: number;
  /** The last day or more. Anything later than `issuedAt` is ignored. */
  observed: Hourly;
  /** The models at the station, on the same hours. Left out at the station itself. */
  members?: Record<string, Values>;
}

export interface BlendInput extends Issue {
  field: Field;
  /** Null gives equal weights and no bias. */
  tuning: Tuning | null;
  station: StationLink | null;
}

/**
 * What is added to the weighted sum: `calibration` from the blend's own record, `observation`
 * towards the latest reports, `dry` when most models have no rain, `limit` to stay in range.
 */
export const ADJUSTMENTS = ['calibration', 'observation', 'dry', 'limit'] as const;
export type Adjustment = (typeof ADJUSTMENTS)[number];

export interface BlendMember {
  model: string;
  raw: Float64Array;
  bias: Float64Array;
  /** 0 where the model has no value. */
  weight: Float64Array;
}

/** Arrays are as long as the longest member, and NaN where no model has a value. */
export interface Blend extends Record<(typeof KEPT)[number], Float64Array> {
  field: Field;
  issuedAt: number;
  start: number;
  tuning: Tuning | null;
  /** Of 0.1 mm or more in the hour, 0 to 1. Null for fields other than precipitation. */
  chance: Float64Array | null;
  members: BlendMember[];
  adjustments: Record<Adjustment, Float64Array>;
}

/** The contributions and adjustments add up to `value`. */
export interface HourSum {
  value: number;
  terms: { model: string; raw: number; bias: number; weight: number; contribution: number }[];
  adjustments: { kind: Adjustment; amount: number }[];
}

export type DayStatistic = 'max' | 'min' | 'mean' | 'total';

export interface DayBand {
  value: number;
  p10: number;
  p90: number;
  /** Of measurable precipitation in the day; null for other fields. */
  chance: number | null;
}
