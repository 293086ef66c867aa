import { HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { Reading } from './cells';
import type { ModelSeries, StepValues } from './series';

type Stitched = Omit<ModelSeries, 'model' | 'runTime' | 'groundM'>;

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
  const hourOf = ({ time }: Reading) => ((time - from) / HOUR) | 0;
  const slotByHour: number[] = [];
  for (const reading of current) slotByHour[hourOf(reading)] = 0;
  const times: number[] = [];
  slotByHour.forEach((_, hour) => (slotByHour[hour] = times.push(from + hour * HOUR) - 1));

  const unread = (): StepValues => Array<null>(times.length).fill(null);
  const [temp, dewPoint, windU] = [unread(), unread(), unread()];
  const [windV, gust, cloud] = [unread(), unread(), unread()];
  // Step by step rather than field by field, as that is how an area lies in memory.
  for (const reading of current) {
    const slot = slotByHour[hourOf(reading)]!;
    temp[slot] ??= reading.value('temp');
    dewPoint[slot] ??= reading.value('dewPoint');
    windU[slot] ??= reading.value('windU');
    windV[slot] ??= reading.value('windV');
    gust[slot] ??= reading.value('gust');
    cloud[slot] ??= reading.value('cloud');
  }
  const precip = precipBetween(times, readings);
  return { times, temp, dewPoint, windU, windV, gust, cloud, precip };
}
