import { CALIBRATION as C, HISTORY_DAYS, TYPICAL_ERROR } from './constants';
import { Bins, floats } from './maths';
import { dot, Ridge } from './ridge';
import { coverage, independentCases, leadWeight, meanAround, recency } from './rows';
import type { Cases, Rows } from './rows';
import type { Calibration } from './types';

const COSINE = Array.from({ length: 24 }, (_, hour) => Math.cos((hour * Math.PI) / 12));
const priors = (): [number, number][] => [
  [0, C.level],
  [0, C.drift],
  [0, C.cycle],
  [0, C.cycle],
  [0, C.cycle2],
  [0, C.cycle2],
  [-C.anomalyMean, C.anomaly],
  [-C.anomalyByLeadMean, C.anomalyByLead],
  [0, C.anomalyByHour],
  [0, C.anomalyByHour],
  [-C.swingMean, C.swing],
  [-C.bumpMean, C.bump],
  [0, C.spread],
  [0, C.spreadByHour],
  [0, C.spreadByHour],
];

function featuresOf(rows: Rows, usual: number[]): (row: number) => Float64Array {
  const scale = TYPICAL_ERROR[rows.field];
  const anomaly = floats(rows.count);
  for (let row = 0; row < rows.count; row++)
    anomaly[row] = rows.value[row]! - usual[rows.hour[row]! % 24]!;
  const dayAnomaly = meanAround(rows, anomaly, 12);
  const nearAnomaly = meanAround(rows, anomaly, 2);
  const x = floats(15);
  return (row) => {
    const hour = rows.hour[row]!;
    const cos = COSINE[hour % 24]!,
      sin = COSINE[(hour + 18) % 24]!;
    const lead = Math.max(0, rows.lead[row]!) / 120;
    x[0] = scale;
    x[1] = scale * lead;
    x[2] = scale * cos;
    x[3] = scale * sin;
    x[4] = scale * (cos * cos - sin * sin);
    x[5] = scale * 2 * cos * sin;
    x[6] = anomaly[row]!;
    x[7] = x[6] * lead;
    x[8] = x[6] * cos;
    x[9] = x[6] * sin;
    x[10] = x[6] - dayAnomaly[row]!;
    x[11] = x[6] - nearAnomaly[row]!;
    x[12] = rows.spread[row]! / (1 + lead) - 0.4 * scale;
    x[13] = x[12] * cos;
    x[14] = x[12] * sin;
    return x;
  };
}

export function learnCalibration(cases: Cases): Calibration {
  const { verified, hour, lead, observed, value, nowHour } = cases;
  const byHour = new Bins(24);
  const all = new Bins(1);
  const weights = floats(cases.count);
  const miss = new Bins(1);
  for (const row of verified) {
    const age = nowHour - hour[row]!;
    const w = recency(age, C.usualDays) * leadWeight(lead[row]!, 24);
    byHour.add(hour[row]! % 24, observed[row]!, w);
    all.add(0, observed[row]!, w);
    weights[row] = recency(age, C.memoryDays) * leadWeight(lead[row]!, C.halfLeadHours);
    miss.add(0, Math.abs(observed[row]! - value[row]!), weights[row]);
  }
  const usual = byHour.smoothed(0.7).means(all.mean(0), 1e-6);
  const features = featuresOf(cases, usual);
  const count = independentCases(coverage(cases, HISTORY_DAYS), C.samplesPerDay);
  const error = (miss.mean(0) * count + 2 * TYPICAL_ERROR[cases.field]) / (count + 2);
  const precision = count / miss.weights[0]! / error ** 2;
  const P = priors();
  let coefficients = P.map(([mean]) => mean);
  for (let pass = 0; pass < 2; pass++) {
    const ridge = new Ridge(P);
    for (const row of verified) {
      const x = features(row);
      const target = observed[row]! - value[row]!;
      const robust = Math.min(1, (C.outlier * error) / Math.abs(target - dot(x, coefficients)));
      ridge.add(x, target, weights[row]! * precision * robust);
    }
    coefficients = ridge.solve();
  }
  return { usual, coefficients };
}

/** Adds the calibration to the rows' values, and returns what it added. */
export function applyCalibration(rows: Rows, calibration: Calibration | null, trust: number) {
  const amounts = floats(rows.count);
  if (!calibration) return amounts;
  const features = featuresOf(rows, calibration.usual);
  for (let row = 0; row < rows.count; row++) {
    if (Number.isNaN(rows.value[row])) continue;
    amounts[row] = trust * dot(features(row), calibration.coefficients);
    rows.value[row]! += amounts[row]!;
  }
  return amounts;
}
