import { HOUR } from '../../../core/clock';
import { lerp } from '../../../core/numbers';
import type { ByLead } from './types';

const SLAB_LENGTH = 8192;
let slab = new ArrayBuffer(0);
let used = SLAB_LENGTH;

/** Short arrays are cut from a shared slab: allocating each costs more than blending it. */
export function floats(length: number, fill = 0): Float64Array {
  if (length > SLAB_LENGTH / 4 || !length) return new Float64Array(length).fill(fill);
  if (used + length > SLAB_LENGTH) {
    slab = new ArrayBuffer(SLAB_LENGTH * 8);
    used = 0;
  }
  const array = new Float64Array(slab, used * 8, length);
  used += length;
  return fill === 0 ? array : array.fill(fill);
}

/** The length without the missing values at the end. */
export function lengthInUse(values: Float64Array): number {
  let { length } = values;
  while (length && Number.isNaN(values[length - 1])) length--;
  return length;
}

export const square = (value: number): number => value * value;

/** An hourly series' value at a whole hour; NaN outside it. */
export function valueAt(start: number, values: ArrayLike<number | null>, time: number): number {
  const index = (time - start) / HOUR;
  return index >= 0 && index < values.length ? (values[index | 0] ?? NaN) : NaN;
}

/** NaN when the line has no points. */
export function atLead(line: ByLead, lead: number): number {
  if (!line.length) return NaN;
  let before = line[0]!;
  if (lead <= before[0]) return before[1];
  for (let i = 1; i < line.length; i++) {
    const after = line[i]!;
    if (lead <= after[0])
      return lerp(before[1], after[1], (lead - before[0]) / (after[0] - before[0]));
    before = after;
  }
  return before[1];
}

/** Weighted means in numbered bins. */
export class Bins {
  readonly sums: Float64Array;
  readonly weights: Float64Array;

  constructor(readonly length: number) {
    this.sums = floats(length);
    this.weights = floats(length);
  }

  add(bin: number, value: number, weight = 1): void {
    this.sums[bin]! += value * weight;
    this.weights[bin]! += weight;
  }

  /** Drawn towards `prior` as if that had been added with `priorWeight`. NaN when empty. */
  mean(bin: number, prior = 0, priorWeight = 0): number {
    return (this.sums[bin]! + prior * priorWeight) / (this.weights[bin]! + priorWeight);
  }

  means(prior = 0, priorWeight = 0): number[] {
    const means = [];
    for (let bin = 0; bin < this.length; bin++) means.push(this.mean(bin, prior, priorWeight));
    return means;
  }

  /** For hours of the day: each bin borrows from its neighbours, across midnight too. */
  smoothed(width: number): Bins {
    const { length, sums, weights } = this;
    const result = new Bins(length);
    const reach = Math.ceil(2 * width);
    for (let step = -reach; step <= reach; step++) {
      const share = Math.exp((-0.5 * step * step) / (width * width));
      for (let from = 0; from < length; from++) {
        if (!weights[from]) continue;
        const to = (from + step + length) % length;
        result.sums[to]! += share * sums[from]!;
        result.weights[to]! += share * weights[from]!;
      }
    }
    return result;
  }
}
