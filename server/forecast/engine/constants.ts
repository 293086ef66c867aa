import type { Field } from './types';

/** Biases and weights come from this many days. */
export const WINDOW_DAYS = 14;
export const HISTORY_DAYS = 30;
export const WEIGHT_FLOOR = 0.02;

/** An untuned blend's mean absolute error at short leads. It gives the other constants a scale. */
export const TYPICAL_ERROR: Record<Field, number> = {
  temp: 1.5,
  precip: 0.3,
  wind: 1,
  gust: 1.7,
  cloud: 20,
  humidity: 8,
};

export const BIAS = {
  halfLeadHours: 24,
  memoryDays: 20,
  outlier: 2,
  levelPrior: 0.3,
  levelSignal: 0.5,
  noisePrior: 1,
  noiseDays: 2,
  cyclePrior: 0.3,
  cycleSignal: 0.5,
  hourWidth: 1.3,
  proportional: 0.7,
};
export const WEIGHTS = { settledDays: 7 };
export const CALIBRATION = {
  memoryDays: 40,
  usualDays: 15,
  halfLeadHours: 100,
  samplesPerDay: 3,
  outlier: 1,
  level: 0.2,
  drift: 0.05,
  cycle: 0.2,
  cycle2: 0.1,
  anomaly: 0.08,
  anomalyByLead: 0.05,
  anomalyByHour: 0.05,
  swing: 0.1,
  tendency: 0.1,
  bump: 0.1,
  spread: 0.1,
  spreadByHour: 0.1,
  anomalyMean: 0.02,
  anomalyByLeadMean: 0.05,
  swingMean: 0.05,
  bumpMean: 0.1,
};
export const PULL = {
  latest: 0.9,
  latestHours: 2.5,
  day: 0.15,
  dayHours: 48,
  sameHour: 0.08,
  persistence: 0.02,
  outlier: 2,
};
export const BAND = {
  memoryDays: 15,
  priorDays: 1,
  leadDays: 5,
  hourDays: 10,
  hourWidth: 2,
  spreadShare: 0.3,
  optimism: 2,
  factor: 1.05,
  shapeDays: 15,
  feedback: 0.5,
  feedbackDays: 7,
  untuned: 1.3,
};
export const RAIN = {
  priorMm: 100,
  halfLeadHours: 72,
  dryBelow: 0.2,
  wetAbove: 0.7,
  damping: 0.1,
  leadDamping: 0.05,
  gain: 1,
};
export const CHANCE = {
  base: -4,
  share: 1,
  amount: 1,
  around: 3,
  lead: 0.5,
  leadFade: 0.3,
  offsetPrior: 0.5,
  slopePrior: 0.15,
  samplesPerDay: 5,
};
export const AMOUNT = { base: 0.6, slope: 0.55, scale: 0.25, scaleSlope: 0.03 };
export const DAY_BAND = {
  outward: 1.05,
  inward: 0.75,
  mean: 0.65,
  independence: 0.4,
  base: 0.7,
  slope: 0.55,
  scale: 0.35,
  scaleSlope: 0.03,
};
