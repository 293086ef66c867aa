import { median } from 'd3-array';
import { isPossible } from '../../../core/weather';
import { floats } from './maths';
import type { Field, Hourly, Values } from './types';

interface Limits {
  /** A sensor is stuck when it repeats itself this often while the models move by `change`. */
  repeats: number;
  change: number;
  /** How far a report may be from the models, beyond the station's usual distance. */
  miss: number;
}

const LIMITS: Record<Field, Limits> = {
  temp: { repeats: 8, change: 5, miss: 15 },
  precip: { repeats: 12, change: 0, miss: 150 },
  wind: { repeats: 24, change: 3, miss: 25 },
  gust: { repeats: 24, change: 5, miss: 35 },
  cloud: { repeats: 120, change: 90, miss: Infinity },
  humidity: { repeats: 24, change: 30, miss: 65 },
};

/** Fog, calm and overcast last, but no thermometer reads the same for this many reports. */
const LONGEST_STEADY_TEMPERATURE = 36;
/** A gauge is blocked when it stays dry through this much forecast rain. */
const BLOCKED_GAUGE_MM = 75;
/** Steady drizzle does tip a gauge once an hour, for up to this many hours. */
const DRIZZLE = { mm: 0.6, hours: 24 };
/** No front takes the temperature this far from one hour's and back in the next. */
const SPIKE_C = 10;
const REPORTS_FOR_USUAL_MISS = 5;

function isSpike(observed: Values, i: number): boolean {
  if (i === 0 || i === observed.length - 1) return false;
  const before = observed[i - 1]!;
  const after = observed[i + 1]!;
  const excess = Math.max(
    observed[i]! - Math.max(before, after),
    Math.min(before, after) - observed[i]!,
  );
  return excess > SPIKE_C && isPossible('temp', before) && isPossible('temp', after);
}

function isStuck(field: Field, value: number, forecasts: number[]): boolean {
  const known = forecasts.filter((forecast) => !Number.isNaN(forecast));
  if (field === 'precip') {
    if (value === 0) return known.reduce((total, mm) => total + mm, 0) >= BLOCKED_GAUGE_MM;
    return value > DRIZZLE.mm || forecasts.length > DRIZZLE.hours;
  }
  if (field === 'temp' && forecasts.length >= LONGEST_STEADY_TEMPERATURE) return true;
  const high = known.reduce((a, b) => Math.max(a, b), -Infinity);
  return known.some((forecast) => high - forecast >= LIMITS[field].change);
}

/**
 * A copy of the observations without impossible values, spikes and the runs of a stuck sensor.
 * `forecast` is the models' mean for the same hours.
 */
export function withoutFaults(field: Field, observed: Values, forecast: Values): Float64Array {
  const sound = floats(observed.length, NaN);
  let runStart = 0;
  let repeats = 0;
  const endRun = (end: number) => {
    if (repeats < LIMITS[field].repeats) return;
    const forecasts = [];
    for (let i = runStart; i < end; i++) if (!Number.isNaN(sound[i])) forecasts.push(forecast[i]!);
    if (isStuck(field, sound[runStart]!, forecasts)) sound.fill(NaN, runStart, end);
  };
  for (let i = 0; i < observed.length; i++) {
    const value = observed[i]!;
    if (Number.isNaN(value) || !isPossible(field, value)) continue;
    if (field === 'temp' && isSpike(observed, i)) continue;
    if (value !== sound[runStart]) {
      endRun(i);
      runStart = i;
      repeats = 0;
    }
    sound[i] = value;
    repeats++;
  }
  endRun(observed.length);
  return sound;
}

/** As `withoutFaults`, and without reports that no weather could put so far from the models. */
export function screened(field: Field, observed: Values, forecast: Values): Float64Array {
  const sound = withoutFaults(field, observed, forecast);
  const limit = LIMITS[field].miss;
  let suspect = false;
  for (let i = 0; i < sound.length; i++) suspect ||= Math.abs(sound[i]! - forecast[i]!) > limit;
  if (!suspect) return sound;

  const misses = sound.map((value, i) => value - forecast[i]!);
  const plausible = misses.filter((miss) => Math.abs(miss) <= limit);
  const usual = plausible.length < REPORTS_FOR_USUAL_MISS ? 0 : (median(plausible) ?? 0);
  misses.forEach((miss, i) => {
    if (Math.abs(miss) > limit && Math.abs(miss - usual) > limit) sound[i] = NaN;
  });
  return sound;
}

/** The checks that need no forecast. Rejected hours become NaN. */
export const screenObserved = (field: Field, { start, values }: Hourly): Hourly => ({
  start,
  values: withoutFaults(field, values, floats(values.length, NaN)),
});
