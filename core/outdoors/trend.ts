import type { Trend } from '../api/outdoors/tab';
import { timeIn } from './placeDay';

export function timesOf(trend: Trend): string[] {
  const [first, last] = [Date.parse(trend.from), Date.parse(trend.to)];
  return trend.values.map((_, i) => timeIn(trend, Math.min(first + i * trend.stepMs, last)));
}
