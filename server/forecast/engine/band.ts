import { lerp } from '../../../core/numbers';
import { BAND, HISTORY_DAYS, TYPICAL_ERROR } from './constants';
import { atLead, Bins, floats, quantile } from './maths';
import { coverage, LEAD_BUCKETS, leadBucket, recency, type Cases, type Rows } from './rows';
import type { BandTuning, ByLead, Field, Values } from './types';

const COVER = 0.8;
/** A normal distribution's 90th percentile over its mean absolute value. */
const NORMAL_REACH = 1.606;
/** Of the typical error: even a perfect record must not look certain. */
const LEAST_ERROR = 0.15;
const SHAPE_SAMPLES = 1500;

/** Temperature errors double in about a week; the other fields start nearer their ceiling. */
const typicalError = (field: Field, lead: number) =>
  TYPICAL_ERROR[field] * (1 + Math.max(0, lead) / (field === 'temp' ? 200 : 400));

/** Wider when the models disagree more than they usually do at this lead. */
function spreadFactor(spread: number, usual: number, typical: number): number {
  const cushion = 0.1 * typical;
  return lerp(1, Math.min(5, (spread + cushion) / (usual + cushion)), BAND.spreadShare);
}

/** Over 1 when the bands as issued have lately held under 80% of the outcomes. */
function coverFeedback(cases: Cases, issued: { p10: Values; p90: Values }): number {
  const held = new Bins(1);
  for (const row of cases.verified) {
    const observed = cases.observed[row]!;
    const inside = observed >= issued.p10[row]! && observed <= issued.p90[row]!;
    held.add(0, Number(inside), recency(cases.nowHour - cases.hour[row]!, BAND.feedbackDays));
  }
  return Math.exp(BAND.feedback * (COVER - held.mean(0)));
}

/** Learns from the errors that today's tuning makes on the record. */
export function learnBand(cases: Cases, issued: { p10: Values; p90: Values }): BandTuning {
  const { field, verified, hour, lead } = cases;
  const { days } = coverage(cases, HISTORY_DAYS);
  const misses = floats(verified.length);
  const weights = floats(verified.length);
  const [leads, errors, spreads] = [
    new Bins(LEAD_BUCKETS),
    new Bins(LEAD_BUCKETS),
    new Bins(LEAD_BUCKETS),
  ];
  const overall = new Bins(1);
  verified.forEach((row, i) => {
    const bucket = leadBucket(lead[row]!);
    const miss = (misses[i] =
      (cases.observed[row]! - cases.value[row]!) / typicalError(field, lead[row]!));
    const weight = (weights[i] = recency(cases.nowHour - hour[row]!, BAND.memoryDays));
    leads.add(bucket, lead[row]!, weight);
    errors.add(bucket, Math.abs(miss), weight);
    spreads.add(bucket, cases.spread[row]! / typicalError(field, lead[row]!), weight);
    overall.add(0, Math.abs(miss), weight);
  });

  const buckets = [...leads.weights.keys()].filter((bucket) => leads.weights[bucket]);
  const dayWeight = overall.weights[0]! / days;
  const pooled = overall.mean(0, 1, BAND.priorDays * dayWeight);
  const line = (of: (bucket: number) => number): ByLead =>
    buckets.map((bucket) => [leads.mean(bucket), of(bucket)]);
  const error = line((bucket) =>
    Math.max(
      LEAST_ERROR,
      errors.mean(bucket, pooled, (BAND.leadDays * dayWeight) / buckets.length),
    ),
  );
  const spread = line((bucket) => spreads.mean(bucket));

  const hours = new Bins(24);
  const level = new Bins(1);
  verified.forEach((row, i) => {
    const typical = typicalError(field, lead[row]!);
    misses[i]! /=
      atLead(error, lead[row]!) *
      spreadFactor(cases.spread[row]!, atLead(spread, lead[row]!) * typical, typical);
    hours.add(hour[row]! % 24, Math.abs(misses[i]!), weights[i]);
    level.add(0, Math.abs(misses[i]!), weights[i]);
  });
  const mean = level.mean(0) || 1;
  const byHour = hours
    .smoothed(BAND.hourWidth)
    .means(mean, (BAND.hourDays * dayWeight) / 24)
    .map((size) => size / mean);

  const stride = Math.ceil(verified.length / SHAPE_SAMPLES);
  const shape = floats(Math.ceil(verified.length / stride));
  let size = 0;
  for (let i = 0; i < shape.length; i++) {
    shape[i] = misses[i * stride]! / byHour[hour[verified[i * stride]!]! % 24]!;
    size += Math.abs(shape[i]!) / shape.length;
  }
  shape.sort();
  // The tuning was fitted to this record, so new errors run larger, most of all early on.
  const widen = BAND.factor * (1 + BAND.optimism / (days + 2)) * coverFeedback(cases, issued);
  const reach = (seen: number) =>
    widen * lerp(NORMAL_REACH, Math.max(0.5, seen / (size || 1)), days / (days + BAND.shapeDays));
  return {
    error,
    spread,
    byHour,
    below: reach(-quantile(shape, 0.1)),
    above: reach(quantile(shape, 0.9)),
  };
}

/** How far p10 lies under each row's value, and p90 over it. */
export function bandReach(rows: Rows, band: BandTuning | null, trust: number) {
  const below = floats(rows.count);
  const above = floats(rows.count);
  for (let row = 0; row < rows.count; row++) {
    const spread = rows.spread[row]!;
    if (Number.isNaN(spread)) continue;
    const lead = rows.lead[row]!;
    const typical = typicalError(rows.field, lead);
    const untuned = NORMAL_REACH * Math.sqrt((BAND.untuned * typical) ** 2 + (0.8 * spread) ** 2);
    below[row] = above[row] = untuned;
    if (!band) continue;
    const error =
      typical *
      atLead(band.error, lead) *
      band.byHour[rows.hour[row]! % 24]! *
      spreadFactor(spread, atLead(band.spread, lead) * typical, typical);
    below[row] = lerp(untuned, error * band.below, trust);
    above[row] = lerp(untuned, error * band.above, trust);
  }
  return { below, above };
}
