import { HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { Reading } from './cells';
import type { ModelSeries, StepValues } from './series';

type Stitched = Omit<ModelSeries, 'model' | 'runTime' | 'groundM'>;
type InstantField = Exclude<keyof Stitched, 'times' | 'precip'>;

/** Windows may differ from the intervals between the times, so each is spread over its hours. */
function precipBetween(times: number[], readings: Reading[]): StepValues {
  const [first = 0] = times;
  const hourOf = (time: number) => ((time - first) / HOUR) | 0;
  const byHour = Array<number>(hourOf(times.at(-1) ?? 0) + 1).fill(NaN);
  for (const reading of readings) {
    const start = Math.max(0, hourOf(reading.time) - reading.precipHours + 1);
    const end = Math.min(byHour.length - 1, hourOf(reading.time));
    const amount = start <= end ? reading.value('precip') : null;
    if (amount === null) continue;
    for (let hour = start; hour <= end; hour++) {
      if (Number.isNaN(byHour[hour])) byHour[hour] = amount / reading.precipHours;
    }
  }
  return times.map((time, i) => {
    if (i === 0) return null;
    let total = 0;
    for (let hour = hourOf(times[i - 1]!) + 1; hour <= hourOf(time); hour++) total += byHour[hour]!;
    return Number.isNaN(total) ? null : roundTo(total, 4);
  });
}

/** Joins the readings of several runs, newest first, into one series. */
export function stitch(readings: Reading[], from: number, until = Infinity): Stitched {
  const current = readings.filter(({ time }) => time >= from && time <= until);
  const ownHours = current.map(({ time }) => (time / HOUR) | 0);
  const hours = [...new Set(ownHours)].sort((a, b) => a - b);
  const slots = ownHours.map((hour) => hours.indexOf(hour));
  const times = hours.map((hour) => hour * HOUR);
  function newest(field: InstantField): StepValues {
    const values = Array<number | null>(times.length).fill(null);
    for (let i = 0; i < current.length; i++) values[slots[i]!] ??= current[i]!.value(field);
    return values;
  }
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
