import { range } from 'd3-array';
import { HOUR, toIso } from '../../core/clock';
import { dateOfDay } from '../../core/query/days';
import { inspectFiles } from '../platform/inspectFiles';
import { unzip } from '../providers/ghcn/client';
import { readDaily } from '../providers/ghcn/daily';
import { readHourly } from '../providers/ghcn/hourly';
import type { Series } from '../providers/ghcn/series';
import {
  readDailyStations,
  readHourlyStations,
  readInventory,
} from '../providers/ghcn/stationLists';

const rowsOf = (series: Series<string> | null, timeOf: (index: number) => object) =>
  series
    ? range(series.length).map((i) => ({
        ...timeOf(series.first + i),
        ...Object.fromEntries(
          Object.entries(series.columns).map(([name, values]) => [name, values[i]]),
        ),
      }))
    : [];

const unzipped = (read: (bytes: Buffer) => unknown) => async (bytes: Buffer, path: string) =>
  read(/\.gz$/i.test(path) ? await unzip(bytes) : bytes);

export const historyCommands = inspectFiles({
  ghcnd: {
    prints: 'the days of a GHCN-Daily station file (.csv, .csv.gz or .dly)',
    read: unzipped((bytes) => rowsOf(readDaily(bytes), (day) => ({ date: dateOfDay(day) }))),
  },
  'ghcnd-stations': {
    prints: 'the GHCN-Daily station list',
    read: unzipped((bytes) => readDailyStations(bytes)),
  },
  'ghcnd-inventory': {
    prints: 'the years of highs and lows in a GHCN-Daily inventory',
    read: unzipped((bytes) =>
      [...readInventory(bytes)].map(([id, coverage]) => ({ id, ...coverage })),
    ),
  },
  ghcnh: {
    prints: 'the hours of a GHCNh station file (.psv)',
    read: unzipped((bytes) =>
      rowsOf(readHourly(bytes.toString()), (hour) => ({ time: toIso(hour * HOUR) })),
    ),
  },
  'ghcnh-stations': {
    prints: 'the airports and synoptic stations of the GHCNh list',
    read: unzipped(readHourlyStations),
  },
});
