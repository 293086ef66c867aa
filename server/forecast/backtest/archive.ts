import { DAY, HOUR, MINUTE } from '../../../core/clock';
import { FIELDS, type Field } from '../../../core/weather';
import type { Hourly, Issue } from '../engine';
import { readName, readNumber, readTime } from './cells';
import { readTable } from './table';

/** One field at one station. */
export interface ArchiveSeries {
  station: string;
  lat: number | null;
  lon: number | null;
  /** As the archive calls it: `precip24` is the field `precip`, totalled over 24 hours. */
  name: string;
  field: Field;
  /** Oldest first. */
  issues: Issue[];
  /** By issue time. */
  official: Map<number, Hourly>;
  observed: Hourly;
}

/** Values by hours since 1970. */
type Points = Map<number, number>;

interface Draft extends Omit<ArchiveSeries, 'issues' | 'official' | 'observed'> {
  forecasts: Map<number, Map<string, Points>>;
  observed: Points;
}

// Airports report a few minutes before the hour. A later report never moves back to it.
const REPORT_AHEAD = 15 * MINUTE;
const LEAD_RANGE = { from: -DAY, to: 16 * DAY };

function entry<K, V>(map: Map<K, V>, key: K, make: (key: K) => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make(key)));
  return value;
}

function remembering<V>(read: (cell: string) => V) {
  const seen = new Map<string, V>();
  return (cell = '') => entry(seen, cell, read);
}

function fieldOf(name: string): Field {
  const field = FIELDS.find((known) => known === name.replace(/^precip\d+$/, 'precip'));
  if (field) return field;
  throw new Error(`"${name}" is not a field. Use ${FIELDS.join(', ')} or precip24.`);
}

function hourRange(lists: Iterable<Points>): { first: number; last: number } {
  const range = { first: Infinity, last: -Infinity };
  for (const points of lists) {
    for (const hour of points.keys()) {
      range.first = Math.min(range.first, hour);
      range.last = Math.max(range.last, hour);
    }
  }
  return range;
}

function toHourly(points: Points, first = hourRange([points]).first): Hourly {
  if (!points.size) return { start: 0, values: [] };
  const values = new Array<number>(hourRange([points]).last - first + 1).fill(NaN);
  points.forEach((value, hour) => (values[hour - first] = value));
  return { start: first * HOUR, values };
}

function toSeries({ forecasts, observed, ...identity }: Draft): ArchiveSeries {
  const issues: Issue[] = [];
  const official = new Map<number, Hourly>();
  for (const [issuedAt, sources] of [...forecasts].sort(([a], [b]) => a - b)) {
    const theirs = sources.get('official');
    if (theirs) official.set(issuedAt, toHourly(theirs));
    sources.delete('official');
    if (!sources.size) continue;
    const { first } = hourRange(sources.values());
    const members = [...sources]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([model, points]) => [model, toHourly(points, first).values] as const);
    issues.push({ issuedAt, start: first * HOUR, members: Object.fromEntries(members) });
  }
  return { ...identity, issues, official, observed: toHourly(observed) };
}

/** Reads a CSV of forecasts and observations, in any order of rows. See docs/blend.md. */
export function readArchive(path: string): ArchiveSeries[] {
  const stations = new Map<string, Map<string, Draft>>();
  const lowerName = remembering((cell) => readName(cell).toLowerCase());
  const time = remembering(readTime);
  const degrees = remembering((cell) => (Number.isNaN(readNumber(cell)) ? null : readNumber(cell)));

  readTable(path, (cells, at) => {
    const [station, source] = [lowerName(cells[at.station]), lowerName(cells[at.source])];
    if (!station || !source) throw new Error(`its ${station ? 'source' : 'station'} is empty.`);
    const fields = entry(stations, station, () => new Map<string, Draft>());
    const draft = entry(fields, lowerName(cells[at.field]), (name) => ({
      station: fields.values().next().value?.station ?? readName(cells[at.station] ?? ''),
      lat: null,
      lon: null,
      name,
      field: fieldOf(name),
      forecasts: new Map(),
      observed: new Map(),
    }));
    draft.lat ??= degrees(cells[at.lat]);
    draft.lon ??= degrees(cells[at.lon]);

    const value = readNumber(cells[at.value] ?? '');
    const validAt = time(cells[at.valid_at]);
    const hour = Math.ceil(validAt / HOUR);
    if (Number.isNaN(value) || hour * HOUR - validAt > REPORT_AHEAD) return;

    let points = draft.observed;
    if (source !== 'observed') {
      if (!cells[at.issued_at]?.trim()) throw new Error(`the ${source} forecast has no issued_at.`);
      const issuedAt = time(cells[at.issued_at]);
      if (validAt - issuedAt < LEAD_RANGE.from || validAt - issuedAt > LEAD_RANGE.to) return;
      const sources = entry(draft.forecasts, issuedAt, () => new Map<string, Points>());
      points = entry(sources, source, (): Points => new Map());
    }
    const earlier = points.get(hour) ?? value;
    if (earlier !== value) {
      throw new Error(
        `${source} has ${value} for an hour that an earlier line gave as ${earlier}.`,
      );
    }
    points.set(hour, value);
  });

  const series = [...stations]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, fields]) => [...fields.values()].map(toSeries));
  if (series.some(({ issues }) => issues.length)) return series;
  throw new Error('The archive has no model forecast that is valid on a whole hour.');
}
