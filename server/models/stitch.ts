import { HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { Reading } from './cells';
import type { ModelSeries, StepValues } from './series';

type Stitched = Omit<ModelSeries, 'model' | 'runTime' | 'groundM'>;
type InstantField = Exclude<keyof Stitched, 'times' | 'precip'>;

/** Windows may differ from the intervals between the times, so each is spread over its hours. */
function precipBetween(times: number[], readings: Reading[]): StepValues {
  const byHour = new Map<number, number>();
  for (const { time, precipHours, values } of readings) {
    if (values.precip == null) continue;
    for (let hour = time / HOUR - precipHours + 1; hour <= time / HOUR; hour++) {
      if (!byHour.has(hour)) byHour.set(hour, values.precip / precipHours);
    }
  }
  return times.map((time, i) => {
    const before = times[i - 1];
    if (before === undefined) return null;
    let total = 0;
    for (let hour = before / HOUR + 1; hour <= time / HOUR; hour++)
      total += byHour.get(hour) ?? NaN;
    return Number.isNaN(total) ? null : roundTo(total, 4);
  });
}

/** Joins the readings of several runs, newest first, into one series from `from` on. */
export function stitch(readings: Reading[], from: number): Stitched {
  const byHour = new Map<number, Reading['values'][]>();
  for (const { time, values } of readings) {
    if (time >= from) byHour.set(time / HOUR, [...(byHour.get(time / HOUR) ?? []), values]);
  }
  const hours = [...byHour].sort(([a], [b]) => a - b);
  const times = hours.map(([hour]) => hour * HOUR);
  const newest = (field: InstantField) =>
    hours.map(([, runs]) => runs.find((values) => values[field] != null)?.[field] ?? null);
  return {
    times,
    temp: newest('temp'),
    dewPoint: newest('dewPoint'),
    windU: newest('windU'),
    windV: newest('windV'),
    gust: newest('gust'),
    cloud: newest('cloud'),
    precip: precipBetween(times, readings),
  };
}
