import { HOUR } from '../../../core/clock';
import { clamp } from '../../../core/numbers';
import { PULL, TYPICAL_ERROR } from './constants';
import { Bins, floats } from './maths';
import type { Rows } from './rows';
import { screened } from './screening';
import type { Hourly, Tuning } from './types';

const LOOK_BACK_HOURS = 48;
const LATEST_WITHIN_HOURS = 3;

interface Reports {
  issuedAt: number;
  observed: Hourly;
  /** This blend at the station, before any pull. */
  atStation: Rows;
  expected: Tuning['expected'];
  trust: number;
}

export function observationPull(
  rows: Rows,
  { issuedAt, observed, atStation, expected, trust }: Reports,
) {
  const firstHour = Math.floor(issuedAt / HOUR) - LOOK_BACK_HOURS + 1;
  const reports = floats(LOOK_BACK_HOURS);
  const forecast = floats(LOOK_BACK_HOURS);
  const at = (values: ArrayLike<number | null>, i: number) =>
    i >= 0 && i < values.length ? (values[i] ?? NaN) : NaN;
  const o = firstHour - Math.round(observed.start / HOUR),
    e = firstHour - Math.round((expected?.start ?? 0) / HOUR);
  for (let i = 0; i < LOOK_BACK_HOURS; i++) {
    reports[i] = at(observed.values, o + i);
    const own = at(atStation.value, firstHour + i - atStation.hour[0]!);
    forecast[i] = Number.isNaN(own) && expected ? at(expected.values, e + i) : own;
  }
  const sound = screened(rows.field, reports, forecast);
  const limit = PULL.outlier * TYPICAL_ERROR[rows.field];
  const day = new Bins(1);
  const byHour = floats(24, NaN);
  const seen = floats(24, NaN);
  let latest = null;
  for (let i = LOOK_BACK_HOURS - 24; i < LOOK_BACK_HOURS; i++) {
    const miss = sound[i]! - forecast[i]!;
    seen[(firstHour + i) % 24] = sound[i]!;
    if (Number.isNaN(miss)) continue;
    day.add(0, clamp(miss, -limit, limit));
    byHour[(firstHour + i) % 24] = clamp(miss, -limit, limit);
    if (issuedAt / HOUR - (firstHour + i) <= LATEST_WITHIN_HOURS)
      latest = { hour: firstHour + i, miss };
  }
  const amounts = floats(rows.count);
  const certainty = floats(rows.count);
  for (let row = 0; row < rows.count; row++) {
    if (Number.isNaN(rows.value[row])) continue;
    const hour = rows.hour[row]!;
    const same =
      ((byHour[(hour + 23) % 24] || 0) +
        (byHour[hour % 24] || 0) +
        (byHour[(hour + 1) % 24] || 0)) /
      3;
    const slow =
      (PULL.day * (day.mean(0) || 0) +
        PULL.sameHour * same +
        PULL.persistence * (seen[hour % 24]! - rows.value[row]! || 0)) *
      Math.exp(-Math.abs(rows.lead[row]!) / PULL.dayHours);
    const apart = latest ? Math.abs(hour - latest.hour) : 0;
    const share = latest ? (apart ? PULL.latest : 1) * Math.exp(-apart / PULL.latestHours) : 0;
    amounts[row] = trust * (slow + share * ((latest?.miss ?? 0) - slow));
    certainty[row] = trust * share;
  }
  return { amounts, certainty };
}
