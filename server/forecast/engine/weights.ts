import { lerp } from '../../../core/numbers';
import { WEIGHT_FLOOR, WINDOW_DAYS } from './constants';
import { atLead, Bins, floats, lengthInUse } from './maths';
import { LEAD_BUCKETS, leadBucket, type Cases, type Rows } from './rows';
import type { ByLead, ModelTuning } from './types';

const LEAST_MAE = 0.001;
const FADE_HOURS = 6;
/** From this many days on, a model's own errors alone set its weight. */
const SETTLED_DAYS = 3;

/** Scales shares in place to sum to 1 with none under the floor. A share of 0 stays 0. */
export function normaliseWithFloor(shares: Float64Array): void {
  const floor = Math.min(WEIGHT_FLOOR, 1 / shares.length);
  let scale = Infinity;
  // Raising one share to the floor takes from the rest, which may push another under it.
  for (let floored = -1; ;) {
    let free = 0;
    let under = 0;
    for (let m = 0; m < shares.length; m++) {
      if (!shares[m]) continue;
      if (shares[m]! * scale < floor) under++;
      else free += shares[m]!;
    }
    if (under <= floored || !free) break;
    floored = under;
    scale = (1 - under * floor) / free;
  }
  for (let m = 0; m < shares.length; m++)
    if (shares[m]) shares[m] = Math.max(floor, shares[m]! * scale);
}

/** Each member's 14-day MAE by lead, after its bias. A short record leans on the others' mean. */
export function learnErrors(cases: Cases): ByLead[] {
  const { hour, lead, observed, nowHour } = cases;
  const leads = new Bins(LEAD_BUCKETS);
  const recent: { row: number; bucket: number; bucketDay: number }[] = [];
  for (const row of cases.verified) {
    const day = Math.floor((nowHour - hour[row]!) / 24);
    if (day >= WINDOW_DAYS) continue;
    // Two weeks hold too few wet hours to tell the leads apart.
    const bucket = cases.field === 'precip' ? 0 : leadBucket(lead[row]!);
    leads.add(bucket, lead[row]!);
    recent.push({ row, bucket, bucketDay: bucket * WINDOW_DAYS + day });
  }

  const overall = new Bins(LEAD_BUCKETS);
  const records = cases.members.map(({ raw, bias }) => {
    const errors = new Bins(LEAD_BUCKETS);
    const seen = floats(LEAD_BUCKETS * WINDOW_DAYS);
    const days = floats(LEAD_BUCKETS);
    for (const { row, bucket, bucketDay } of recent) {
      if (Number.isNaN(raw[row])) continue;
      errors.add(bucket, Math.abs(raw[row]! - bias[row]! - observed[row]!));
      if (!seen[bucketDay]!++) days[bucket]!++;
    }
    for (let bucket = 0; bucket < LEAD_BUCKETS; bucket++) {
      if (days[bucket]) overall.add(bucket, errors.mean(bucket), days[bucket]);
    }
    return { errors, days };
  });

  return records.map(({ errors, days }) => {
    const line: ByLead = [];
    for (let bucket = 0; bucket < LEAD_BUCKETS; bucket++) {
      if (!overall.weights[bucket]) continue;
      const settled = Math.min(1, days[bucket]! / SETTLED_DAYS);
      line.push([
        leads.mean(bucket),
        lerp(overall.mean(bucket), errors.mean(bucket) || 0, settled),
      ]);
    }
    return line;
  });
}

/** For one issue: the row at which each member ends while others go on, or Infinity. */
export function earlyEnds({ members }: Rows): number[] {
  const lastRows = members.map(({ raw }) => lengthInUse(raw) - 1);
  const end = Math.max(...lastRows);
  // A lone value is no line, and has no step to hide.
  const isLine = (m: number, last: number) => !Number.isNaN(members[m]!.raw[last - 1] ?? NaN);
  return lastRows.map((last, m) => (last < end && isLine(m, last) ? last + 1 : Infinity));
}

/** A row's weights, 1 / MAE². A model with no record gets the mean of the others' MAE. */
function setWeights(
  shares: Float64Array,
  rows: Rows,
  row: number,
  lines: ByLead[],
  ends?: number[],
) {
  const { members } = rows;
  const lead = Math.round(rows.lead[row]!);
  let known = 0;
  let knownTotal = 0;
  for (let m = 0; m < members.length; m++) {
    shares[m] = 0;
    if (Number.isNaN(members[m]!.raw[row])) continue;
    shares[m] = Math.max(LEAST_MAE, atLead(lines[m]!, lead));
    if (Number.isNaN(shares[m])) continue;
    known++;
    knownTotal += shares[m]!;
  }
  for (let m = 0; m < members.length; m++) {
    if (shares[m] === 0) continue;
    const mae = shares[m] || knownTotal / known || 1;
    shares[m] = (ends ? Math.min(1, (ends[m]! - row) / (FADE_HOURS + 1)) : 1) / (mae * mae);
  }
  normaliseWithFloor(shares);
  return shares;
}

function hasSameMembers({ members }: Rows, row: number, weights: Float64Array): boolean {
  for (let m = 0; m < members.length; m++) {
    if (Number.isNaN(members[m]!.raw[row]) !== (weights[m] === 0)) return false;
  }
  return true;
}

/** Sets each member's weight, and the rows' weighted mean and spread. */
export function applyWeights(rows: Rows, models: readonly ModelTuning[], ends?: number[]): void {
  const { members, count } = rows;
  const lines = members.map(
    ({ model }) => models.find((tuned) => tuned.model === model)?.mae ?? [],
  );
  const none = floats(members.length);
  const reused = floats(members.length);
  // A record has each lead many times over, nearly always with the same members. One issue has not.
  const byLead = new Map<number, Float64Array>();
  function weightsInRecord(row: number): Float64Array {
    const lead = Math.round(rows.lead[row]!);
    const known = byLead.get(lead);
    if (known && hasSameMembers(rows, row, known)) return known;
    const weights = setWeights(known ?? floats(members.length), rows, row, lines);
    byLead.set(lead, weights);
    return weights;
  }
  for (let row = 0; row < count; row++) {
    if (hasSameMembers(rows, row, none)) {
      rows.value[row] = rows.spread[row] = NaN;
      continue;
    }
    const weights = ends ? setWeights(reused, rows, row, lines, ends) : weightsInRecord(row);

    let mean = 0;
    let squares = 0;
    for (let m = 0; m < members.length; m++) {
      if (!weights[m]) continue;
      const { raw, bias, weight } = members[m]!;
      const corrected = raw[row]! - bias[row]!;
      weight[row] = weights[m]!;
      mean += weights[m]! * corrected;
      squares += weights[m]! * corrected * corrected;
    }
    rows.value[row] = mean;
    rows.spread[row] = Math.sqrt(Math.max(0, squares - mean * mean));
  }
}
