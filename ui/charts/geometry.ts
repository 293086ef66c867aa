import { lerp } from '../../core/numbers';

export type Values = readonly (number | null | undefined)[];

export interface Point {
  x: number;
  y: number;
}

const TICK_STEPS = [1, 2, 5, 10];
const MOST_SECTIONS = 5;
/** Points further apart than this get a curve between them. */
const SMOOTH_STEP = 6;

export const strokeWidthOf = (dash?: readonly number[]): number => (dash?.length ? 1.25 : 2.5);

/** Evenly spaced round numbers that enclose the values, and `min` and `max` if given. */
export function ticksFor(lists: Values[], min = Infinity, max = -Infinity) {
  let [low, high] = [min, max];
  for (const value of lists.flat()) {
    if (value != null) [low, high] = [Math.min(low, value), Math.max(high, value)];
  }
  if (!Number.isFinite(low)) low = 0;
  if (!(high - low > 1e-6)) high = low + 1;
  const rough = (high - low) / MOST_SECTIONS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (TICK_STEPS.find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  return {
    ticks: Array.from({ length: Math.ceil(high / step) - first + 1 }, (_, i) => (first + i) * step),
    decimals: Math.max(0, Math.ceil(-Math.log10(step) - 1e-9)),
  };
}

/** The indexes of the lowest and highest value in each of at most `count` equal stretches. */
export function extremesByBucket(values: Values, count: number) {
  const buckets = Math.min(count, values.length);
  return Array.from({ length: buckets }, (_, bucket) => {
    let found: { lowest: number; highest: number } | null = null;
    const end = Math.floor(((bucket + 1) * values.length) / buckets);
    for (let i = Math.floor((bucket * values.length) / buckets); i < end; i++) {
      const value = values[i];
      if (value == null) continue;
      found ??= { lowest: i, highest: i };
      if (value < values[found.lowest]!) found.lowest = i;
      if (value > values[found.highest]!) found.highest = i;
    }
    return found;
  });
}

/** Unbroken stretches of a series as {index, value} points, thinned so that every peak stays. */
export function runsOf(values: Values, maxBuckets: number): Point[][] {
  const runs: Point[][] = [[]];
  for (const found of extremesByBucket(values, maxBuckets)) {
    if (!found) runs.push([]);
    else {
      const indexes = [...new Set([found.lowest, found.highest])].sort((a, b) => a - b);
      runs.at(-1)?.push(...indexes.map((x) => ({ x, y: values[x]! })));
    }
  }
  return runs.filter((run) => run.length);
}

/** A monotone cubic through the points (Fritsch and Butland, 1984), so it never overshoots them. */
export function smoothed(run: Point[]): Point[] {
  const slope = (a?: Point, b?: Point) => (a && b ? (b.y - a.y) / (b.x - a.x) : null);
  const tangents = run.map((point, i) => {
    const [before, after] = [slope(run[i - 1], point), slope(point, run[i + 1])];
    if (before === null || after === null) return before ?? after ?? 0;
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  return run.flatMap((from, i) => {
    const to = run[i + 1];
    if (!to) return [from];
    const width = to.x - from.x;
    const steps = Math.max(1, Math.round(width / SMOOTH_STEP));
    return Array.from({ length: steps }, (_, step) => {
      const t = step / steps;
      const bend = t * (1 - t) * ((1 - t) * tangents[i]! - t * tangents[i + 1]!) * width;
      return { x: lerp(from.x, to.x, t), y: lerp(from.y, to.y, t * t * (3 - 2 * t)) + bend };
    });
  });
}
