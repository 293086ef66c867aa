import { parse } from 'csv-parse/sync';
import type { LatLon } from '../../../core/geo';

export interface ArchiveStation extends LatLon {
  id: string;
  name: string;
  elevationM: number | null;
}

/** The years between which a station has both highs and lows. */
export interface Coverage {
  firstYear: number;
  lastYear: number;
  hasPrecip: boolean;
}

export type DailyStation = ArchiveStation & Coverage;

const LONG_FORMS = new Map(
  Object.entries({
    AP: 'Airport',
    ARPT: 'Airport',
    INTL: 'International',
    RGNL: 'Regional',
    MUNI: 'Municipal',
    CNTRL: 'Central',
    FLD: 'Field',
    AFB: 'AFB',
    NAS: 'NAS',
    NY: 'NY',
  }),
);

/** "NORMAN 3SSE" keeps its bearing: "Norman 3SSE". */
const readableName = (capitals: string) =>
  capitals.trim().replace(/\p{L}[\p{L}']*/gu, (word, at: number) => {
    const isBearing = /^[NESW]{1,3}$/.test(word) && /\d ?$/.test(capitals.trim().slice(0, at));
    return LONG_FORMS.get(word) ?? (isBearing ? word : word[0] + word.slice(1).toLowerCase());
  });

function stationFrom(id = '', lat = '', lon = '', elevation = '', name = ''): ArchiveStation[] {
  const point = { lat: parseFloat(lat), lon: parseFloat(lon) };
  if (!/^[A-Z]{2}[\w-]{9}$/.test(id) || !(Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180))
    return [];
  const height = parseFloat(elevation);
  return [
    {
      id,
      name: readableName(name) || id,
      ...point,
      elevationM: height > -500 && height < 9000 ? height : null,
    },
  ];
}

function nonEmpty<Item>(items: Item[], what: string): Item[] {
  if (!items.length) throw new Error(`no ${what} were found`);
  return items;
}

export function readDailyStations(
  bytes: Buffer,
  isWanted: (id: string) => boolean = () => true,
): ArchiveStation[] {
  // Columns count bytes, and a few names are UTF-8.
  const stations = bytes
    .toString('latin1')
    .split('\n')
    .flatMap((line) => {
      const id = line.slice(0, 11);
      if (!isWanted(id)) return [];
      const name = Buffer.from(line.slice(41, 71), 'latin1').toString();
      return stationFrom(id, line.slice(12, 20), line.slice(21, 30), line.slice(31, 37), name);
    });
  return nonEmpty(stations, 'GHCN-Daily stations');
}

/** Leaves out the many stations that only measure rain. */
export function readInventory(bytes: Buffer): Map<string, Coverage> {
  const elements = new Map<string, Record<string, [number, number]>>();
  const lines = bytes
    .toString('latin1')
    .matchAll(/^(\S{11}).{20}(TMAX|TMIN|PRCP) (\d{4}) (\d{4})/gm);
  for (const [, id = '', element = '', first, last] of lines) {
    const years = elements.get(id) ?? {};
    years[element] = [Number(first), Number(last)];
    elements.set(id, years);
  }
  const covered = [...elements].flatMap(([id, { TMAX, TMIN, PRCP }]): [string, Coverage][] => {
    if (!TMAX || !TMIN) return [];
    const lastYear = Math.min(TMAX[1], TMIN[1]);
    return [
      [
        id,
        {
          firstYear: Math.max(TMAX[0], TMIN[0]),
          lastYear,
          hasPrecip: (PRCP?.[1] ?? 0) >= lastYear - 1,
        },
      ],
    ];
  });
  return new Map(nonEmpty(covered, 'GHCN-Daily inventory lines'));
}

/** Only airports and synoptic stations: most of the rest are rain gauges. */
export function readHourlyStations(bytes: Buffer): ArchiveStation[] {
  const rows = parse<Record<string, string>>(bytes, {
    columns: true,
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
  });
  const stations = rows
    .filter((row) => row.ICAO || row.WMO_ID || row.GHCN_ID?.[2] === 'W')
    .flatMap((row) =>
      stationFrom(row.GHCN_ID, row.LATITUDE, row.LONGITUDE, row.ELEVATION, row.NAME),
    );
  return nonEmpty(stations, 'GHCNh stations');
}
