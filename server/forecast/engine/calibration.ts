import { clamp } from '../../../core/numbers';
import { CALIBRATION, CALIBRATION_PRIORS, HISTORY_DAYS, TYPICAL_ERROR } from './constants';
import { Bins, floats, square } from './maths';
import { dot, Ridge } from './ridge';
import { coverage, independentCases, leadWeight, meanAround, recencyTable } from './rows';
import type { Cases, Rows } from './rows';
import type { Calibration } from './types';

const PRIORS = Object.values(CALIBRATION_PRIORS);
const COSINE = Array.from({ length: 24 }, (_, hour) => Math.cos((hour * Math.PI) / 12));
const RECENCY = recencyTable(CALIBRATION.usualDays);
/** Longer leads would count for too little to be worth their time. */
const LONGEST_FITTED_LEAD = 4 * CALIBRATION.halfLeadHours;
const MOST_STEADINESS = 0.7;

/** Gives a row's terms in the order of their priors, in an array that the next call overwrites. */
function termsOf(
  rows: Rows,
  { usual, steadiness }: Omit<Calibration, 'coefficients'>,
): (row: number) => Float64Array {
  const { count, hour, value } = rows;
  const scale = TYPICAL_ERROR[rows.field];
  const anomalies = floats(count);
  for (let row = 0; row < count; row++) anomalies[row] = value[row]! - usual[hour[row]! % 24]!;
  const ofDay = meanAround(rows, anomalies, 12);
  const ofNeighbours = meanAround(rows, anomalies, 2);
  const terms = floats(PRIORS.length);
  return (row) => {
    const cosine = COSINE[hour[row]! % 24]!;
    const sine = COSINE[(hour[row]! + 18) % 24]!;
    const lead = clamp(rows.lead[row]!, 0, 240) / 120;
    const anomaly = anomalies[row]!;
    terms[0] = scale;
    terms[1] = scale * cosine;
    terms[2] = scale * sine;
    terms[3] = anomaly;
    terms[4] = anomaly * steadiness * lead * Math.sqrt(lead);
    terms[5] = anomaly - ofDay[row]!;
    terms[6] = anomaly - ofNeighbours[row]!;
    return terms;
  };
}

/** A regression of what the blend still misses, once each model's mean error is gone. */
export function learnCalibration(cases: Cases): Calibration | null {
  const { hour, lead, observed, value, nowHour } = cases;
  const fitted = cases.verified.filter((row) => lead[row]! <= LONGEST_FITTED_LEAD);
  if (!fitted.length) return null;
  const weightOf = (row: number) => leadWeight(lead[row]!, CALIBRATION.halfLeadHours);

  const byHour = new Bins(24);
  const overall = new Bins(1);
  const misses = new Bins(1);
  for (const row of fitted) {
    const recent = weightOf(row) * RECENCY[nowHour - hour[row]!]!;
    byHour.add(hour[row]! % 24, observed[row]!, recent);
    overall.add(0, observed[row]!, recent);
    misses.add(0, Math.abs(observed[row]! - value[row]!), weightOf(row));
  }
  const usual = byHour.smoothed(0.7).means(overall.mean(0), 1e-6);
  let squares = 0;
  for (const row of fitted) squares += square(observed[row]! - usual[hour[row]! % 24]!);
  const steadiness = Math.min(
    MOST_STEADINESS,
    TYPICAL_ERROR[cases.field] / Math.sqrt(squares / fitted.length),
  );

  const record = coverage(cases, HISTORY_DAYS);
  const count = independentCases(record, CALIBRATION.casesPerDay);
  const error = (misses.mean(0) * count + 2 * TYPICAL_ERROR[cases.field]) / (count + 2);
  const precision = count / misses.weights[0]! / square(error);
  const termsAt = termsOf(cases, { usual, steadiness });
  const ridge = new Ridge(PRIORS);
  for (const row of fitted) {
    const miss = observed[row]! - value[row]!;
    // Huber's weight: a large miss counts by its size, not by its square.
    ridge.add(termsAt(row), miss, weightOf(row) * precision * Math.min(1, error / Math.abs(miss)));
  }
  const maturity = 1 / (1 + square(CALIBRATION.halfDays / record.days));
  return {
    usual,
    steadiness,
    coefficients: ridge.solve().map((coefficient) => coefficient * maturity),
  };
}

/** Adds the calibration to the rows' values, and returns what it added. */
export function applyCalibration(
  rows: Rows,
  calibration: Calibration | null,
  trust: number,
  fromHour = 0,
) {
  const amounts = floats(rows.count);
  if (!calibration) return amounts;
  const termsAt = termsOf(rows, calibration);
  for (let row = 0; row < rows.count; row++) {
    if (rows.hour[row]! < fromHour || Number.isNaN(rows.value[row])) continue;
    amounts[row] = trust * dot(termsAt(row), calibration.coefficients);
    rows.value[row]! += amounts[row]!;
  }
  return amounts;
}
