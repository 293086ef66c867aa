import { HOUR } from '../../core/clock';
import type { StepValues } from '../models/series';
import { floats } from './engine';

/** `hours` whole hours, the first of them at `start`. */
export interface Span {
  start: number;
  hours: number;
}

/** Across a longer gap a line would skip a whole afternoon or night, so those hours stay missing. */
const LONGEST_STEP_HOURS = 6;

/** Steps with no long gap between them. `x` counts hours from the span's start. */
interface Stretch {
  x: number[];
  y: number[];
}

function stretchesOf(times: readonly number[], values: StepValues, start: number): Stretch[] {
  const stretches: Stretch[] = [];
  let current: Stretch = { x: [], y: [] };
  let previous = -Infinity;
  for (let i = 0; i < times.length; i++) {
    const value = values[i];
    if (value == null) continue;
    // As a small integer, since it will index arrays.
    const hour = ((times[i]! - start) / HOUR) | 0;
    if (hour - previous > LONGEST_STEP_HOURS) stretches.push((current = { x: [], y: [] }));
    current.x.push(hour);
    current.y.push(value);
    previous = hour;
  }
  return stretches;
}

/** The second derivatives of the natural cubic spline through the steps, by Thomas's algorithm. */
function splineCurvature({ x, y }: Stretch): number[] {
  const curvature = x.map(() => 0);
  const carried = x.map(() => 0);
  for (let i = 1; i < x.length - 1; i++) {
    const before = x[i]! - x[i - 1]!;
    const after = x[i + 1]! - x[i]!;
    const bend = (y[i + 1]! - y[i]!) / after - (y[i]! - y[i - 1]!) / before;
    const pivot = 2 * (before + after) - before * carried[i - 1]!;
    carried[i] = after / pivot;
    curvature[i] = (6 * bend - before * curvature[i - 1]!) / pivot;
  }
  for (let i = x.length - 2; i > 0; i--) curvature[i]! -= carried[i]! * curvature[i + 1]!;
  return curvature;
}

const interpolation =
  (curvatureOf: (stretch: Stretch) => number[]) =>
  (times: readonly number[], values: StepValues, { start, hours }: Span): Float64Array => {
    const hourly = floats(hours, NaN);
    for (const stretch of stretchesOf(times, values, start)) {
      const { x, y } = stretch;
      const curvature = curvatureOf(stretch);
      for (let i = 0; i < x.length && x[i]! < hours; i++) {
        const from = x[i]!;
        if (from >= 0) hourly[from] = y[i]!;
        const to = x[Math.min(i + 1, x.length - 1)]!;
        for (let hour = Math.max(0, from + 1); hour < Math.min(hours, to); hour++) {
          const b = (hour - from) / (to - from);
          const a = 1 - b;
          const bow = (a * a * a - a) * curvature[i]! + (b * b * b - b) * curvature[i + 1]!;
          hourly[hour] = a * y[i]! + b * y[i + 1]! + (bow * ((to - from) * (to - from))) / 6;
        }
      }
    }
    return hourly;
  };

/** Straight lines between the steps. NaN where the model has nothing. */
export const straightHours = interpolation(({ x }) => x.map(() => 0));

/** A curve through the steps, which keeps a high or low that falls between two of them. */
export const curvedHours = interpolation(splineCurvature);

/** Shares the amount that fell since the step before among the hours that end within the step. */
export function sharedHours(
  times: readonly number[],
  amounts: StepValues,
  { start, hours }: Span,
): Float64Array {
  const hourly = floats(hours, NaN);
  for (let i = 1; i < times.length; i++) {
    const from = ((times[i - 1]! - start) / HOUR) | 0;
    const to = ((times[i]! - start) / HOUR) | 0;
    for (let hour = Math.max(0, from + 1); hour <= to && hour < hours; hour++) {
      hourly[hour] = (amounts[i] ?? NaN) / (to - from);
    }
  }
  return hourly;
}
