import type { Field } from './types';

// One set for every place and field. docs/blend.md says which records chose them.

/** Biases and weights come from this many days. */
export const WINDOW_DAYS = 14;
/** The calibration, band and chance come from this many, so from issues 10 days older still. */
export const HISTORY_DAYS = 30;
export const WEIGHT_FLOOR = 0.02;

/** An untuned blend's mean absolute error at short leads. Sizes below are multiples of it. */
export const TYPICAL_ERROR: Record<Field, number> = {
  temp: 1.5,
  precip: 0.3,
  wind: 1,
  gust: 1.7,
  cloud: 20,
  humidity: 8,
};

export const BIAS = {
  /** The lead at which an error counts half. */
  halfLeadHours: 8,
  /** Errors are clipped at this many mean deviations from their mean. */
  outlier: 2,
  /** The size of level and daily cycle that is expected before any record. */
  levelPrior: 0.2,
  cyclePrior: 0.3,
  /** How much of the square of a measured level or cycle is added to that expectation. */
  levelSignal: 0.16,
  cycleSignal: 0.25,
  /** The lead at which a large early level is half as telling: it may be a bad run, not the site. */
  signalHalfLeadHours: 12,
  /** How many days the typical error counts for in estimating a station's noise. */
  noiseDays: 0.4,
  hourWidth: 1,
  /** How much of an excess of wind is taken off as a share, not as a speed. */
  proportional: 0.8,
};

export const CALIBRATION = {
  halfLeadHours: 24,
  casesPerDay: 10,
  /** The e-folding age of the reports that make a station's usual value. */
  usualDays: 15,
  /** With this many days of record it has half its effect. */
  halfDays: 9,
};

/** Each term's expected coefficient, and how far a station may differ from it. */
export const CALIBRATION_PRIORS = {
  level: [0, 0.06],
  dayCosine: [0, 0.35],
  daySine: [0, 0.35],
  /** How far the blend is from the station's usual value for the hour. */
  anomaly: [-0.01, 0.16],
  /** Days ahead in steady weather, much of a forecast anomaly is noise. */
  distantAnomaly: [-0.35, 0.1],
  /** The anomaly less its mean over the day around it, and over two hours either side. */
  swing: [-0.2, 0.1],
  bump: [-0.5, 0.1],
} as const;

export const PULL = {
  /** The share of the latest miss that passes quickly, and its e-folding time. */
  quick: 0.9,
  quickHours: 2.5,
  /** The shares of the latest miss and of the last day's mean miss that linger. */
  latest: 0.3,
  day: 0.15,
  lingeringHours: 30,
  /** A lingering miss is clipped to this size. */
  outlier: 4,
};

export const BAND = {
  memoryDays: 5,
  /** How many days of record each default counts for: overall size, by lead and by hour. */
  sizeDays: 1,
  leadDays: 5,
  hourDays: 10,
  hourWidth: 2,
  /** The share of the width that follows the models' disagreement. */
  spreadShare: 0.22,
  /** How strongly the cover of past bands steers the width. */
  feedback: 0.6,
  /** The least error assumed with no record. */
  untuned: 1.1,
};

export const RAIN = {
  halfLeadHours: 72,
  /** Added to the forecast and the observed total before they are compared. */
  priorMm: 800,
  /** The weight of the wet models at which none of the amount is kept, and all of it. */
  dryBelow: 0.25,
  wetAbove: 0.45,
  /** What an amount loses per mm of the models' variance over their mean, and at most. */
  discount: 0.08,
  mostDiscount: 0.5,
};

/** The log-odds of a wet hour. Leads count in units of five days. */
export const CHANCE = {
  base: -4,
  wetShare: 0.75,
  amount: 1.6,
  amountAround: 3,
  lead: 0.25,
  leadFade: 0.26,
  /** How far a station's offset and slope may differ from 0. */
  offsetPrior: 0.8,
  slopePrior: 0.2,
  casesPerDay: 3.5,
};

/** The centre and scale of a wet hour's cube root, as lines in the cube root of the models' amount. */
export const HOUR_AMOUNT = { base: 0.52, slope: 0.55, scale: 0.29, scaleSlope: 0.03 };
export const DAY_AMOUNT = { base: 1.08, slope: 0.48, scale: 0.25, scaleSlope: 0.035 };

export const DAY_BAND = {
  /** Factors on the hourly band: beyond a day's extreme, short of it, and around its mean. */
  outward: 1.2,
  inward: 0.75,
  mean: 0.8,
  /** 0 if a day were as likely to be wet as its wettest hour, 1 if hours were independent. */
  independence: 0.32,
};
