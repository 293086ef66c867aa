import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { atLeastOne, calmCapitals, download, numberWithin, type Access } from './reply';

/** Past years mark a missing value as 99 or 999, by column. Each lies outside its bounds here. */
const COLUMNS = {
  waveHeightM: ['WVHT', 0, 35],
  periodS: ['DPD', 1, 40],
  meanPeriodS: ['APD', 1, 40],
  waveFromDeg: ['MWD', 0, 360],
  windMs: ['WSPD', 0, 90],
  gustMs: ['GST', 0, 98],
  windFromDeg: ['WDIR', 0, 360],
  waterTempC: ['WTMP', -3, 42],
} as const;
export type BuoyField = keyof typeof COLUMNS;
const FIELDS = Object.keys(COLUMNS) as BuoyField[];

export type BuoyReport = { time: number } & Record<BuoyField, number | null> & {
    /** Only in the file of every station's latest report. */
    station?: { id: string; lat: number; lon: number };
  };

/** A realtime file is newest first, and this much of it holds three days or more. */
const NEWEST_BYTES = 80_000;

/** Reads a station's realtime or yearly file, or the latest reports of all, in the file's order. */
export function readBuoyReports(bytes: Buffer): BuoyReport[] {
  const [header = '', ...lines] = new TextDecoder().decode(bytes).trim().split('\n');
  const names = header.replace('#', '').replace('YYYY', 'YY').trim().split(/\s+/);
  const lacking = ['YY', 'MM', 'DD', 'hh', 'WVHT', 'DPD', 'WTMP'].find(
    (name) => !names.includes(name),
  );
  if (lacking) throw new Error(`its first line names no ${lacking} column`);
  const places = new Map(names.map((name, i) => [name, i]));

  const reports = lines.flatMap((line) => {
    const cells = line.trim().split(/\s+/);
    // A row that was cut short, or lost a cell, can't be matched to its columns.
    if (cells.length !== names.length) return [];
    const cell = (name: string) => cells[places.get(name) ?? -1];
    if (line.startsWith('#')) {
      if (cell('WVHT') === 'm' && cell('WTMP') === 'degC') return [];
      throw new Error('its units are not m and degC');
    }
    const time = Date.parse(
      `${cell('YY')}-${cell('MM')}-${cell('DD')}T${cell('hh')}:${cell('mm') ?? '00'}Z`,
    );
    if (Number.isNaN(time)) return [];

    const report = { time } as BuoyReport;
    for (const field of FIELDS) {
      const [name, min, max] = COLUMNS[field];
      report[field] = numberWithin(cell(name), min, max);
    }
    const [id, lat, lon] = [
      cell('STN'),
      numberWithin(cell('LAT'), -90, 90),
      numberWithin(cell('LON'), -180, 180),
    ];
    if (id && lat !== null && lon !== null) report.station = { id: id.toUpperCase(), lat, lon };
    return report;
  });
  return atLeastOne(reports, 'reports');
}

const activeStations = z.object({
  stations: z.object({
    station: z.array(z.object({ id: z.string(), name: z.string().default('') })),
  }),
});

export function readBuoyNames(bytes: Buffer): Record<string, string> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => name === 'station',
  });
  const listed = activeStations.safeParse(parser.parse(bytes)).data?.stations.station ?? [];
  return Object.fromEntries(
    atLeastOne(listed, 'stations').map(({ id, name }) => [id.toUpperCase(), calmCapitals(name)]),
  );
}

export const fetchLatestReports = (access: Access) =>
  download(access, `${access.settings.NDBC_URL}/data/latest_obs/latest_obs.txt`, (bytes) =>
    atLeastOne(
      readBuoyReports(bytes).filter(({ station }) => station),
      'stations',
    ),
  );

export const fetchBuoyNames = (access: Access) =>
  download(access, `${access.settings.NDBC_URL}/activestations.xml`, readBuoyNames);

export const fetchBuoyReports = (access: Access, id: string) =>
  download(
    access,
    `${access.settings.NDBC_URL}/data/realtime2/${encodeURIComponent(id)}.txt`,
    readBuoyReports,
    {
      headers: { Range: `bytes=0-${NEWEST_BYTES - 1}` },
    },
  );
