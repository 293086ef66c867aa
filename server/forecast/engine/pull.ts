import { HOUR } from '../../../core/clock';
import { clamp, lerp } from '../../../core/numbers';
import { PULL, TYPICAL_ERROR } from './constants';
import { floats, square, valueAt } from './maths';
import type { Rows } from './rows';
import { screened } from './screening';
import type { Field, Hourly, Tuning } from './types';

/** Long enough to see that a sensor is stuck. */
const LOOK_BACK_HOURS = 48;
const LATEST_WITHIN = 3 * HOUR;

export interface Reports {
  issuedAt: number;
  observed: Hourly;
  /** This blend at the station, and for earlier hours that of earlier issues. */
  current: Hourly;
  earlier: Tuning['expected'];
}

/** Observed less forecast at the station: at its latest report, and on average over a day. */
function recentMisses(
  field: Field,
  { issuedAt, observed, current, earlier }: Reports,
  limit: number,
) {
  const firstHour = Math.floor(issuedAt / HOUR) - LOOK_BACK_HOURS + 1;
  const reports = floats(LOOK_BACK_HOURS);
  const forecast = floats(LOOK_BACK_HOURS);
  for (let i = 0, time = firstHour * HOUR; i < LOOK_BACK_HOURS; i++, time += HOUR) {
    reports[i] = valueAt(observed.start, observed.values, time);
    const own = valueAt(current.start, current.values, time);
    forecast[i] = Number.isNaN(own) && earlier ? valueAt(earlier.start, earlier.values, time) : own;
  }

  const sound = screened(field, reports, forecast);
  const latest = { hour: -Infinity, miss: 0 };
  let total = 0;
  let count = 0;
  for (let i = LOOK_BACK_HOURS - 24; i < LOOK_BACK_HOURS; i++) {
    const miss = sound[i]! - forecast[i]!;
    if (Number.isNaN(miss)) continue;
    total += clamp(miss, -limit, limit);
    count++;
    if (issuedAt - (firstHour + i) * HOUR > LATEST_WITHIN) continue;
    latest.hour = firstHour + i;
    latest.miss = miss;
  }
  return { latest, dayMean: count ? total / count : 0 };
}

/**
 * What the station's latest reports add to each row. `closeness` is 1 at the hour of the latest
 * one, where the value becomes the report, and falls to 0 within hours.
 */
export function observationPull(rows: Rows, reports: Reports, trust: number) {
  const limit = PULL.outlier * TYPICAL_ERROR[rows.field];
  const { latest, dayMean } = recentMisses(rows.field, reports, limit);
  const lingering = PULL.day * dayMean + PULL.latest * clamp(latest.miss, -limit, limit);
  const amounts = floats(rows.count);
  const closeness = floats(rows.count);
  for (let row = 0; row < rows.count; row++) {
    if (Number.isNaN(rows.value[row])) continue;
    const apart = Math.abs(rows.hour[row]! - latest.hour);
    const share = apart ? PULL.quick * Math.exp(-apart / PULL.quickHours) : 1;
    const slow = lingering * Math.exp(-square(rows.lead[row]! / PULL.lingeringHours));
    amounts[row] = trust * lerp(slow, latest.miss, share);
    closeness[row] = trust * share;
  }
  return { amounts, closeness };
}
