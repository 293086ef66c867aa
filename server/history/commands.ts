import { range } from 'd3-array';
import { HOUR, toIso } from '../../core/clock';
import { dateOfDay } from '../../core/query/days';
import { readInputFile } from '../platform/commandInput';
import { messageOf } from '../platform/errors';
import type { CommandKit } from '../platform/feature';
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

const KINDS: Record<string, { prints: string; read(bytes: Buffer): unknown }> = {
  ghcnd: {
    prints: 'the days of a GHCN-Daily station file (.csv, .csv.gz or .dly)',
    read: (bytes) => rowsOf(readDaily(bytes), (day) => ({ date: dateOfDay(day) })),
  },
  'ghcnd-stations': {
    prints: 'the GHCN-Daily station list',
    read: (bytes) => readDailyStations(bytes),
  },
  'ghcnd-inventory': {
    prints: 'the years of highs and lows in a GHCN-Daily inventory',
    read: (bytes) => [...readInventory(bytes)].map(([id, coverage]) => ({ id, ...coverage })),
  },
  ghcnh: {
    prints: 'the hours of a GHCNh station file (.psv)',
    read: (bytes) => rowsOf(readHourly(bytes.toString()), (hour) => ({ time: toIso(hour * HOUR) })),
  },
  'ghcnh-stations': {
    prints: 'the airports and synoptic stations of the GHCNh list',
    read: readHourlyStations,
  },
};

export function historyCommands({ inspect, printJson }: CommandKit): void {
  for (const [kind, { prints, read }] of Object.entries(KINDS)) {
    inspect
      .command(`${kind} <file>`)
      .description(prints)
      .action(async (path: string) => {
        const bytes = readInputFile(path);
        try {
          printJson(read(/\.gz$/i.test(path) ? await unzip(bytes) : bytes));
        } catch (cause) {
          throw new Error(`Cannot read ${path}: ${messageOf(cause)}.`, { cause });
        }
      });
  }
}
