import type { Stat } from '../../core/query/language';

/** A statistic of the values from `first` up to `end`, and how many were not missing. */
export function reduce(values: ArrayLike<number>, first: number, end: number, stat: Stat) {
  let [count, sum, max, min] = [0, 0, -Infinity, Infinity];
  for (let i = first; i < end; i++) {
    const value = values[i] ?? NaN;
    if (Number.isNaN(value)) continue;
    count++;
    sum += value;
    if (value > max) max = value;
    if (value < min) min = value;
  }
  return { count, value: count ? { sum, max, min, mean: sum / count }[stat] : NaN };
}
