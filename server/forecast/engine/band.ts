import { lerp } from '../../../core/numbers';
import { BAND, HISTORY_DAYS, TYPICAL_ERROR } from './constants';
import { atLead, Bins, floats, square } from './maths';
import { coverage, LEAD_BUCKETS, leadBucket, recencyTable, type Cases, type Rows } from './rows';
import type { BandTuning, ByLead, Field, FrozenIssue } from './types';

type Issued = Pick<FrozenIssue, 'value' | 'p10' | 'p90'>;

const COVER = 0.8;
/** The 90th percentile of Student's t with 4 degrees of freedom, over its mean absolute value. */
const REACH_PER_ERROR = 1.533;
/** Of the typical error: even a perfect record must not look certain. */
const LEAST_ERROR = 0.15;
const RECENCY = recencyTable(BAND.memoryDays);

/** Temperature errors double in about a week; the other fields start nearer their ceiling. */
const typicalError = (field: Field, lead: number) =>
  TYPICAL_ERROR[field] * (1 + Math.max(0, lead) / (field === 'temp' ? 200 : 400));

/** Wider when the models disagree more than they usually do at this lead. */
const spreadFactor = (spread: number, usual: number) =>
  lerp(1, Math.min(5, (spread + 0.1) / (usual + 0.1)), BAND.spreadShare);

/** Over 1 when the bands as issued have lately held under 80% of the outcomes. */
function coverFeedback(cases: Cases, issued: Issued): number {
  const held = new Bins(1);
  for (const row of cases.verified) {
    const observed = cases.observed[row]!;
    const inside = observed >= issued.p10[row]! && observed <= issued.p90[row]!;
    held.add(0, Number(inside), RECENCY[cases.nowHour - cases.hour[row]!]);
  }
  return Math.exp(BAND.feedback * (COVER - held.mean(0)));
}

/** Learns from the errors of the blends as they were issued. */
export function learnBand(cases: Cases, issued: Issued): BandTuning {
  const { field, verified, hour, lead } = cases;
  const leads = new Bins(LEAD_BUCKETS);
  const errors = new Bins(LEAD_BUCKETS);
  const spreads = new Bins(LEAD_BUCKETS);
  const hours = new Bins(24);
  const overall = new Bins(1);
  for (const row of verified) {
    const bucket = leadBucket(lead[row]!);
    const typical = typicalError(field, lead[row]!);
    const miss = Math.abs(cases.observed[row]! - issued.value[row]!) / typical;
    const weight = RECENCY[cases.nowHour - hour[row]!];
    leads.add(bucket, lead[row]!, weight);
    errors.add(bucket, miss, weight);
    spreads.add(bucket, cases.spread[row]! / typical, weight);
    hours.add(hour[row]! % 24, miss, weight);
    overall.add(0, miss, weight);
  }

  const { days } = coverage(cases, HISTORY_DAYS);
  const oneDay = overall.weights[0]! / days;
  const buckets = [...leads.weights.keys()].filter((bucket) => leads.weights[bucket]);
  const line = (of: (bucket: number) => number): ByLead =>
    buckets.map((bucket) => [leads.mean(bucket), of(bucket)]);
  const size = overall.mean(0, 1, BAND.sizeDays * oneDay);
  const seen = overall.mean(0) || 1;
  const byHour = hours.smoothed(BAND.hourWidth).means(seen, (BAND.hourDays * oneDay) / 24);
  return {
    error: line((bucket) =>
      Math.max(LEAST_ERROR, errors.mean(bucket, size, (BAND.leadDays * oneDay) / buckets.length)),
    ),
    spread: line((bucket) => spreads.mean(bucket)),
    byHour: byHour.map((miss) => miss / seen),
    reach: REACH_PER_ERROR * coverFeedback(cases, issued),
  };
}

/** How far p10 lies under each row's value, and p90 over it. */
export function bandReach(rows: Rows, band: BandTuning | null, trust: number): Float64Array {
  const reach = floats(rows.count);
  for (let row = 0; row < rows.count; row++) {
    if (Number.isNaN(rows.value[row])) continue;
    const lead = rows.lead[row]!;
    const typical = typicalError(rows.field, lead);
    const spread = rows.spread[row]! / typical;
    const untuned = REACH_PER_ERROR * Math.sqrt(square(BAND.untuned) + square(spread));
    const tuned = band
      ? band.reach *
        atLead(band.error, lead) *
        band.byHour[rows.hour[row]! % 24]! *
        spreadFactor(spread, atLead(band.spread, lead))
      : untuned;
    // Distance from the station never makes a band narrower.
    reach[row] = typical * lerp(Math.max(untuned, tuned), tuned, trust);
  }
  return reach;
}
