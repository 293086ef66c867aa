import { lerp, modulo } from '../../../core/numbers';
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
    const result = new Bins(this.length);
    const reach = Math.min(11, Math.ceil(2 * width));
    for (let from = 0; from < this.length; from++) {
      if (!this.weights[from]) continue;
      for (let step = -reach; step <= reach; step++) {
        const weight = this.weights[from]! * Math.exp(-0.5 * (step / width) ** 2);
        result.add(modulo(from + step, this.length), this.mean(from), weight);
      }
    }
    return result;
  }
}

/** Linear between the two nearest of the sorted values. */
export function quantile(sorted: ArrayLike<number>, share: number): number {
  const position = share * (sorted.length - 1);
  return lerp(sorted[Math.floor(position)]!, sorted[Math.ceil(position)]!, position % 1);
}
