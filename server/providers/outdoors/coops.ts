import { z } from 'zod';
import { dateOfDay } from '../../../core/query/days';
import {
  atLeastOne,
  calmCapitals,
  download,
  numberWithin,
  rawNumber,
  readJson,
  uniqueById,
  utcTime,
  withState,
  type Access,
  type Sample,
  type Station,
} from './reply';

export const TIDE_DATUM = 'MLLW';

export interface TideStation extends Station {
  /** Has highs and lows only, worked out from a reference station's. */
  isSubordinate: boolean;
}

export interface TideSample extends Sample {
  type?: 'high' | 'low';
}

const stationList = z.object({
  stationList: z.array(
    z.object({
      stationId: z.string(),
      name: z.string(),
      etidesStnName: z.string().nullish(),
      state: z.string().nullish(),
      lat: rawNumber,
      lon: rawNumber,
      stationType: z.string().nullable(),
    }),
  ),
});

export function readTideStations(bytes: Buffer): TideStation[] {
  const stations = readJson(bytes, stationList).stationList.flatMap((row) => {
    const [lat, lon] = [numberWithin(row.lat, -90, 90), numberWithin(row.lon, -180, 180)];
    if (lat === null || lon === null) return [];
    const name = withState(calmCapitals(row.etidesStnName || row.name), row.state);
    return { id: row.stationId, name, lat, lon, isSubordinate: row.stationType !== 'R' };
  });
  return atLeastOne(uniqueById(stations), 'stations');
}

const TURNS = { H: 'high', L: 'low' } as const;
const rows = z
  .array(z.object({ t: utcTime, v: rawNumber, type: z.enum(['H', 'L']).optional() }))
  .optional();
const series = z.object({ predictions: rows, data: rows });

/** Any series of the data service, oldest first. The reply names no unit: it is the one asked for. */
export function readCoopsSeries(bytes: Buffer): TideSample[] {
  const { predictions, data } = readJson(bytes, series);
  const samples = (predictions ?? data ?? []).flatMap(({ t: time, v, type }) => {
    const value = numberWithin(v, -98, 98);
    return value === null ? [] : { time, value, ...(type && { type: TURNS[type] }) };
  });
  return atLeastOne(samples, 'values').sort((a, b) => a.time - b.time);
}

export const fetchTideStations = (access: Access) =>
  download(
    access,
    `${access.settings.TIDES_URL}/mdapi/prod/webapi/tidepredstations.json?q=`,
    readTideStations,
  );

/** Heights in metres, from the first UTC day to the last, both included. */
export function fetchTides(
  access: Access,
  station: string,
  interval: 'hilo' | 'h',
  firstDay: number,
  lastDay: number,
) {
  const compact = (day: number) => dateOfDay(day).replaceAll('-', '');
  const query = new URLSearchParams({
    product: 'predictions',
    station,
    begin_date: compact(firstDay),
    end_date: compact(lastDay),
    datum: TIDE_DATUM,
    units: 'metric',
    time_zone: 'gmt',
    interval,
    format: 'json',
    application: 'Skyweft',
  });
  return download(access, `${access.settings.TIDES_URL}/api/prod/datagetter?${query}`, (bytes) =>
    atLeastOne(
      readCoopsSeries(bytes).filter(({ type }) => type || interval === 'h'),
      'highs or lows',
    ),
  );
}
