import { clamp, lerp, sum } from '../../../core/numbers';
import { BIAS, RAIN, TYPICAL_ERROR, WINDOW_DAYS } from './constants';
import { Bins, square } from './maths';
import { leadWeight, type Cases, type Rows } from './rows';
import type { ModelTuning } from './types';

type Bias = Pick<ModelTuning, 'offset' | 'excess'>;

/** One observed hour, with the mean of a model's forecasts for it. */
interface Sample {
  hourOfDay: number;
  /** How many whole days ago. */
  day: number;
  lead: number;
  forecast: number;
  observed: number;
}

/** The rows that forecast one observed hour, and what each counts for. */
type HourGroup = { rows: number[]; weights: number[] };

/** The verified rows of the last 14 days. */
export function rowsByHour({ field, verified, hour, lead, nowHour }: Cases): HourGroup[] {
  const { halfLeadHours } = field === 'precip' ? RAIN : BIAS;
  const oldest = nowHour - WINDOW_DAYS * 24;
  const groups = new Map<number, HourGroup>();
  for (const row of verified) {
    if (hour[row]! <= oldest) continue;
    let group = groups.get(hour[row]!);
    if (!group) groups.set(hour[row]!, (group = { rows: [], weights: [] }));
    group.rows.push(row);
    group.weights.push(leadWeight(lead[row]!, halfLeadHours));
  }
  return [...groups.values()];
}

function samplesOf(cases: Cases, groups: HourGroup[], raw: Float64Array): Sample[] {
  const samples = [];
  for (const { rows, weights } of groups) {
    let forecast = 0;
    let lead = 0;
    let total = 0;
    for (let i = 0; i < rows.length; i++) {
      const row = rows[i]!;
      if (Number.isNaN(raw[row])) continue;
      forecast += weights[i]! * raw[row]!;
      lead += weights[i]! * cases.lead[row]!;
      total += weights[i]!;
    }
    if (!total) continue;
    const hour = cases.hour[rows[0]!]!;
    samples.push({
      hourOfDay: hour % 24,
      day: Math.floor((cases.nowHour - hour) / 24),
      lead: lead / total,
      forecast: forecast / total,
      observed: cases.observed[rows[0]!]!,
    });
  }
  return samples;
}

/** The share of what the model forecast that never came; `prior` is added to both totals. */
function excessOf(samples: Sample[], prior: number): number {
  let forecast = prior;
  let observed = prior;
  for (const sample of samples) {
    forecast += sample.forecast;
    observed += sample.observed;
  }
  return 1 - observed / forecast;
}

/** How much of a mean to believe: more when it stands far out of its own noise. */
const belief = (signal: number, noise: number) => signal / (signal + noise);

/** The errors, with those far from the rest drawn in, so that one storm sets no bias. */
function tamedErrors(samples: Sample[], excess: number): number[] {
  const errors = samples.map(({ forecast, observed }) => forecast * (1 - excess) - observed);
  const centre = sum(errors) / errors.length;
  let distance = 0;
  for (const error of errors) distance += Math.abs(error - centre);
  const reach = (BIAS.outlier * distance) / errors.length;
  return errors.map((error) => clamp(error, centre - reach, centre + reach));
}

/** The mean error, as a level and a daily cycle, each shrunk by how well the record shows it. */
function offsetOf(samples: Sample[], excess: number, scale: number): number[] {
  const errors = tamedErrors(samples, excess);
  const level = sum(errors) / errors.length;
  const byDay = new Bins(WINDOW_DAYS);
  const byHour = new Bins(24);
  let days = 0;
  samples.forEach(({ day, hourOfDay }, i) => {
    if (!byDay.weights[day]) days++;
    byDay.add(day, errors[i]! - level);
    byHour.add(hourOfDay, errors[i]! - level);
  });
  const cycle = byHour.smoothed(BIAS.hourWidth).means(0, 0.1);

  const squares = { day: 0, cycle: 0, rest: 0 };
  samples.forEach(({ day, hourOfDay }, i) => {
    squares.day += square(byDay.mean(day));
    squares.cycle += square(cycle[hourOfDay]!);
    squares.rest += square(errors[i]! - level - byDay.mean(day) - cycle[hourOfDay]!);
  });
  const noiseOfMean = (total: number) =>
    (total / errors.length + (BIAS.noiseDays * square(scale)) / days) / (days - 1 + BIAS.noiseDays);
  const lead = sum(samples.map((sample) => sample.lead)) / samples.length;
  const telling = lerp(leadWeight(lead, BIAS.signalHalfLeadHours), 1, square(days / WINDOW_DAYS));
  const levelBelief = belief(
    square(BIAS.levelPrior * scale) + BIAS.levelSignal * telling * square(level),
    noiseOfMean(squares.day),
  );
  const cycleBelief = belief(
    square(BIAS.cyclePrior * scale) + (BIAS.cycleSignal * squares.cycle) / errors.length,
    noiseOfMean(squares.rest),
  );
  return cycle.map((departure) => level * levelBelief + departure * cycleBelief);
}

/** Null for a model with no verified forecast in the last 14 days. */
export function learnBias(cases: Cases, groups: HourGroup[], raw: Float64Array): Bias | null {
  const samples = samplesOf(cases, groups, raw);
  if (!samples.length) return null;
  // A share of the amount, so that a model's dry hours stay dry.
  if (cases.field === 'precip')
    return { offset: [], excess: clamp(excessOf(samples, RAIN.priorMm), -0.5, 0.5) };
  const scale = TYPICAL_ERROR[cases.field];
  // Shelter takes a share of the wind, not a fixed speed.
  const isWind = cases.field === 'wind' || cases.field === 'gust';
  const excess = isWind ? BIAS.proportional * Math.max(0, excessOf(samples, 10 * scale)) : 0;
  return { offset: offsetOf(samples, excess, scale), excess };
}

export function applyBias(rows: Rows, models: readonly ModelTuning[], trust: number): void {
  for (const { model, raw, bias } of rows.members) {
    const learned = models.find((tuned) => tuned.model === model);
    if (!learned) continue;
    const { offset, excess } = learned;
    for (let row = 0; row < rows.count; row++) {
      if (Number.isNaN(raw[row])) continue;
      bias[row] =
        trust * ((offset.length ? offset[rows.hour[row]! % 24]! : 0) + excess * raw[row]!);
    }
  }
}
