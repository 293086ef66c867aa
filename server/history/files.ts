import { DAY, HOUR } from '../../core/clock';
import type { GhcnClient } from '../providers/ghcn/client';
import { DAILY_COLUMNS, type DailySeries } from '../providers/ghcn/daily';
import { HOURLY_COLUMNS, type HourlySeries } from '../providers/ghcn/hourly';
import { emptySeries, type Series } from '../providers/ghcn/series';
import type { ArchiveStation, DailyStation } from '../providers/ghcn/stationLists';

/** Raise it when a packing or a list of columns changes: older rows are then fetched again. */
export const FORMAT_VERSION = 1;

/** A file of the archive, and how we keep our copy of it. */
export interface ArchiveFile<Value> {
  key: string;
  download(client: GhcnClient): Promise<Value | null>;
  /** How long a copy made at this time stays current. */
  lifetime(fetchedAt: number): number;
  pack(value: Value): Buffer;
  unpack(bytes: Buffer): Value;
}

const asJson = {
  pack: (value: unknown) => Buffer.from(JSON.stringify(value)),
  unpack: (bytes: Buffer) => JSON.parse(bytes.toString()),
};

// Twentieths hold a reading in tenths and the mean of two exactly, from -100 to over 3,000.
const STEPS_PER_UNIT = 20;
const ZERO_CODE = 100 * STEPS_PER_UNIT;
const MISSING_CODE = 0;

const codesIn = (bytes: Buffer) =>
  new DataView(bytes.buffer, bytes.byteOffset + 4, bytes.length - 4);

/** The first index in four bytes, then each column in two bytes a value. */
const asCodes = <Name extends string>(names: readonly Name[]) => ({
  pack({ first, length, columns }: Series<Name>): Buffer {
    const bytes = Buffer.alloc(4 + 2 * names.length * length);
    bytes.writeInt32LE(first);
    const view = codesIn(bytes);
    names.forEach((name, column) => {
      const values = columns[name];
      for (let i = 0; i < length; i++) {
        const code = Math.round(values[i]! * STEPS_PER_UNIT) + ZERO_CODE || MISSING_CODE;
        view.setUint16(2 * (column * length + i), code, true);
      }
    });
    return bytes;
  },
  unpack(bytes: Buffer): Series<Name> {
    const view = codesIn(bytes);
    const series = emptySeries(names, bytes.readInt32LE(), view.byteLength / 2 / names.length);
    names.forEach((name, column) => {
      const values = series.columns[name];
      for (let i = 0; i < values.length; i++) {
        const code = view.getUint16(2 * (column * values.length + i), true);
        if (code !== MISSING_CODE) values[i] = (code - ZERO_CODE) / STEPS_PER_UNIT;
      }
    });
    return series;
  },
});

export const DAILY_STATIONS: ArchiveFile<DailyStation[]> = {
  key: 'stations/daily',
  download: (client) => client.dailyStations(),
  lifetime: () => 7 * DAY,
  ...asJson,
};

export const HOURLY_STATIONS: ArchiveFile<ArchiveStation[]> = {
  key: 'stations/hourly',
  download: (client) => client.hourlyStations(),
  lifetime: () => 7 * DAY,
  ...asJson,
};

/** NCEI rewrites a station's whole record every day. */
export const daysFile = (stationId: string): ArchiveFile<DailySeries> => ({
  key: `days/${stationId}`,
  download: (client) => client.days(stationId),
  lifetime: () => 12 * HOUR,
  ...asCodes(DAILY_COLUMNS),
});

/** A year's file has stalled for weeks before, so it counts as whole only in the next March. */
export const hoursFile = (stationId: string, year: number): ArchiveFile<HourlySeries> => ({
  key: `hours/${stationId}/${year}`,
  download: (client) => client.hours(stationId, year),
  lifetime: (fetchedAt) => (fetchedAt < Date.UTC(year + 1, 2) ? DAY : 180 * DAY),
  ...asCodes(HOURLY_COLUMNS),
});

export function fileOf(key: string): ArchiveFile<unknown> {
  const [kind, id = '', year] = key.split('/');
  if (kind === 'days') return daysFile(id);
  if (kind === 'hours') return hoursFile(id, Number(year));
  return key === DAILY_STATIONS.key ? DAILY_STATIONS : HOURLY_STATIONS;
}
