import { Duration } from 'luxon';
import { z } from 'zod';
import { DAY, floorTo, HOUR } from '../../../core/clock';
import { isPossible } from '../../../core/weather';
import { readNws, type NwsClient } from './points';

/** The precipitation after `from`, up to `to`. */
export interface RainBlock {
  from: number;
  to: number;
  mm: number;
}

export interface OfficialForecast {
  /** °C for each hour from `start`; NaN where there is none. */
  temp: { start: number; values: ArrayLike<number> };
  precip: RainBlock[];
}

const KEPT_HOURS = 240;
/** Offices update at least twice a day. Scoring an older grid would flatter us. */
const STALE_AFTER = DAY;

const durations = new Map<string, number>();

function readInterval(text: string) {
  const [start = '', length = ''] = text.split('/');
  if (!durations.has(length)) durations.set(length, Duration.fromISO(length).toMillis());
  const from = Date.parse(start);
  return { from, to: from + (durations.get(length) ?? NaN) };
}

const layer = (unit: string) =>
  z
    .object({
      uom: z.literal(unit).optional(),
      values: z.array(z.object({ validTime: z.string(), value: z.number().nullable() })),
    })
    .default({ values: [] })
    .transform(({ values }) =>
      values
        .map(({ validTime, value }) => ({ ...readInterval(validTime), value: value ?? NaN }))
        .filter(({ from, to }) => from < to && from % HOUR === 0 && to % HOUR === 0),
    );

export const gridReply = z.object({
  properties: z.object({
    updateTime: z.iso.datetime({ offset: true }).transform(Date.parse),
    temperature: layer('wmoUnit:degC'),
    quantitativePrecipitation: layer('wmoUnit:mm'),
  }),
});

/** The part of a grid that lies after `after`. A temperature holds for each hour of its interval. */
export function forecastAfter(
  { properties }: z.output<typeof gridReply>,
  after: number,
): OfficialForecast {
  const start = floorTo(after, HOUR) + HOUR;
  const values = new Array<number>(KEPT_HOURS).fill(NaN);
  const indexOf = (time: number) => Math.max(0, (time - start) / HOUR);
  for (const { from, to, value } of properties.temperature) {
    if (isPossible('temp', value)) values.fill(value, indexOf(from), indexOf(to));
  }
  values.length = values.findLastIndex((value) => !Number.isNaN(value)) + 1;
  const precip = properties.quantitativePrecipitation
    .filter(({ from, value }) => from >= after && isPossible('precip', value))
    .map(({ from, to, value }) => ({ from, to, mm: value }));
  return { temp: { start, values }, precip };
}

/** Null when the NWS has no land forecast for the cell. */
export async function fetchOfficial(
  client: NwsClient,
  cell: string,
  after: number,
  signal?: AbortSignal,
) {
  const grid = await readNws(client, cell, gridReply, signal);
  if (grid && after - grid.properties.updateTime > STALE_AFTER) {
    throw new Error('The NWS sent a forecast that is over a day old.');
  }
  return grid && forecastAfter(grid, after);
}
