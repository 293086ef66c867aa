import type { Band, Field } from '../../../core/weather';

export type { Field };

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
export const KEPT = ['value', 'p10', 'p90'] as const;

export type FrozenIssue = Issue & Record<(typeof KEPT)[number], Values>;

/** One station's record of one field. */
export interface History {
  field: Field;
  issues: readonly FrozenIssue[];
  observed: Hourly;
}

/** A line through `[lead in hours, value]` points, level beyond its ends. */
export type ByLead = [number, number][];

export interface ModelTuning {
  model: string;
  /** By UTC hour of day. The bias is this plus `excess` times the model's value. */
  offset: number[];
  excess: number;
  /** Of the corrected values. */
  mae: ByLead;
}

export interface Calibration {
  /** What the station has usually reported, by UTC hour of day. */
  usual: number[];
  /** The typical error over the size of the weather's own departures from the usual. */
  steadiness: number;
  coefficients: number[];
}

export interface BandTuning {
  /** The blend's error over the field's typical one. */
  error: ByLead;
  spread: ByLead;
  /** Factors on the error: by UTC hour of day, and from it to the band's edge. */
  byHour: number[];
  reach: number;
}

/** Plain JSON. Only `version` and `days` mean anything outside the engine. */
export interface Tuning {
  version: 1;
  /** How many of the last 14 days had a verified forecast. */
  days: number;
  models: ModelTuning[];
  calibration: Calibration | null;
  band: BandTuning | null;
  /** Offset and slope that fit the log-odds of precipitation to this station. */
  odds: number[] | null;
  /** The blend of the freshest runs around the time of tuning, to compare new reports with. */
  expected: { start: number; values: (number | null)[] } | null;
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
  /** The weighted standard deviation of the corrected models. */
  spread: Float64Array;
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

export interface DayBand extends Band {
  /** Of measurable precipitation in the day; null for other fields. */
  chance: number | null;
}
