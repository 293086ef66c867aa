import type { ImportProgress, StationUsed } from '../../core/api/query';
import { roundTo } from '../../core/numbers';
import type { Measure, Query, Step } from '../../core/query/language';
import type { Spans } from '../../core/query/parse';
import { printQuery } from '../../core/query/print';
import type { QueryProblem } from '../../core/query/problem';
import type { Formats } from '../../core/query/wording';
import type { Unready } from '../history/obtain';
import type { Site } from '../places/store';
import type { Context } from '../platform/context';
import { HttpProblem } from '../platform/errors';
import type { DailySeries } from '../providers/ghcn/daily';
import type { ZoneHours } from './zoneHours';

/** One query being answered. Each stage adds the notices and stations that it knows of. */
export interface Run {
  ctx: Context;
  query: Query;
  spans: Spans;
  site: Site;
  every: Step;
  zone: ZoneHours;
  formats: Formats;
  today: number;
  thisHour: number;
  /** The fields shown, then those only tested or ranked by. */
  measures: Measure[];
  notices: string[];
  stations: StationUsed[];
}

/** Days or hours, counted from 1970. `end` is not included. */
export interface Stretch {
  first: number;
  end: number;
}

export const overlap = (a: Stretch, b: Partial<Stretch>): Stretch => {
  const first = Math.max(a.first, b.first ?? a.first);
  return { first, end: Math.max(first, Math.min(a.end, b.end ?? a.end)) };
};

export const DECIMALS = 2;

/** A value for each day or hour, rounded to `DECIMALS`. NaN where there is none. */
export interface Grid extends Stretch {
  /** In the order of the run's measures. */
  columns: Float64Array[];
  /** For each column, the days whose total lacks some hours. */
  shortDays?: Set<number>[];
  /** The first day or hour that is forecast; Infinity with no forecast. */
  forecastFrom: number;
  record?: DailySeries;
}

export const refusal = ({ message, ...rest }: QueryProblem) =>
  new HttpProblem(400, message, { ...rest, errors: [{ field: 'text', message }] });

/** Refuses a query that parses but can't be answered. Each fix is a label and a change. */
export function refuse(
  { query, spans }: Pick<Run, 'query' | 'spans'>,
  code: string,
  part: keyof Query,
  message: string,
  changes: [string, Partial<Query>][] = [],
): HttpProblem {
  const fixes = changes.map(([label, change]) => ({
    label,
    text: printQuery({ ...query, ...change }),
  }));
  return refusal({ code, message, ...spans[part], fixes });
}

/** Ends a run that needs a record which is still being fetched. */
export class ImportUnderway extends Error {
  constructor(readonly state: ImportProgress) {
    super(state.message);
  }
}

/** Null where there is no such record. An outage is let pass only if the query can do without. */
export function awaited<Ready extends { status: 'ready' }>(
  run: Run,
  record: Ready | Unready,
  canDoWithout: boolean,
): Ready | null {
  if (record.status === 'ready') return record;
  if (record.status === 'importing')
    throw new ImportUnderway({ progress: roundTo(record.progress, 2), message: record.message });
  if (record.status === 'failed' && !canDoWithout)
    throw new HttpProblem(503, record.message, { code: 'archive-unavailable' });
  if (!run.notices.includes(record.message)) run.notices.push(record.message);
  return null;
}

export function nameStation(
  run: Run,
  kind: StationUsed['kind'],
  { id, name, distanceKm }: Omit<StationUsed, 'kind'>,
): void {
  if (run.stations.some((station) => station.kind === kind && station.id === id)) return;
  run.stations.push({ kind, id, name, distanceKm: roundTo(distanceKm, 1) });
}
