import { DAY } from '../../core/clock';
import { ISSUE_RETENTION } from '../forecast/store';
import { prepared, type Queryable } from '../platform/database';
import type { OfficialForecast, RainBlock } from '../providers/nws/grid';
import { NWS_COUNTRIES } from '../providers/nws/points';
import type { Station } from '../stations/store';
import type { Score } from './scores';

export type StationPoint = Pick<Station, 'id' | 'lat' | 'lon'>;

export interface AwaitingOfficial extends StationPoint {
  issuedAt: number;
  cell: string | null;
}

const CELL_RETENTION = 7 * DAY;
const SCORE_RETENTION = 30 * DAY;

/** Stations whose newest issue, made after `since`, has no official forecast beside it yet. */
export const stationsAwaitingOfficial = (db: Queryable, since: number) =>
  db.rows<AwaitingOfficial>(
    `select id, lat, lon, issued_at as "issuedAt", cell
     from stations left join official_cells on station_id = id
     where issued_at > $1 and country = any($2) and (cell is not null or checked_at is null)
       and not exists (
         select from official_issues frozen
         where frozen.station_id = id and frozen.issued_at = stations.issued_at)
     order by issued_at`,
    [new Date(since), NWS_COUNTRIES],
  );

export async function saveCell(db: Queryable, stationId: string, cell: string | null, now: number) {
  await db.run(
    `insert into official_cells values ($1, $2, $3)
     on conflict (station_id) do update set cell = $2, checked_at = $3`,
    [stationId, cell, new Date(now)],
  );
}

export async function forgetCell(db: Queryable, stationId: string): Promise<void> {
  await db.run('delete from official_cells where station_id = $1', [stationId]);
}

/** A forecast that is already frozen stays as it was. */
export async function saveOfficial(
  db: Queryable,
  { stationId, issuedAt, temp, precip }: OfficialForecast & { stationId: string; issuedAt: number },
): Promise<void> {
  await db.run('insert into official_issues values ($1, $2, $3, $4, $5) on conflict do nothing', [
    stationId,
    new Date(issuedAt),
    new Date(temp.start),
    Array.from(temp.values, (value) => (Number.isNaN(value) ? null : value)),
    JSON.stringify(precip),
  ]);
}

interface OfficialRow {
  issuedAt: number;
  start: number;
  temp: (number | null)[];
  precip: RainBlock[];
}

/** By issue time. */
export async function readOfficial(db: Queryable, stationId: string) {
  // The driver parses JSON several times faster than an array.
  const rows = await db.rows<OfficialRow>(
    `select issued_at as "issuedAt", start, to_json(temp) as temp, precip
     from official_issues where station_id = $1`,
    [stationId],
  );
  return new Map<number, OfficialForecast>(
    rows.map(({ issuedAt, start, temp, precip }) => [
      issuedAt,
      { temp: { start, values: temp.map((value) => value ?? NaN) }, precip },
    ]),
  );
}

/** Followed stations whose observations have arrived for a day that is not scored yet. */
export const stationsToScore = (db: Queryable, now: number) =>
  db.rows<StationPoint>(
    `select id, lat, lon from stations left join station_scores on station_id = id
     where followed_until > $1 and issued_at is not null
       and (due_at is null or due_at <= fetched_until)
     order by id`,
    [new Date(now)],
  );

export async function saveScores(
  db: Queryable,
  stationId: string,
  { scores, scoredAt, dueAt }: { scores: Score[]; scoredAt: number; dueAt: number },
): Promise<void> {
  await db.run(
    `insert into station_scores values ($1, $2, $3, $4)
     on conflict (station_id) do update set scored_at = $2, due_at = $3, scores = $4`,
    [stationId, new Date(scoredAt), new Date(dueAt), JSON.stringify(scores)],
  );
}

const READ_SCORES = prepared(
  'select scored_at as "scoredAt", scores from station_scores where station_id = $1',
);

export const readScores = (db: Queryable, stationId: string) =>
  db.one<{ scoredAt: number; scores: Score[] }>(READ_SCORES, [stationId]);

/** Gives nothing while no station in the NWS's area has an issue. */
export const newestOfficial = (db: Queryable) =>
  db.one<{ at: number | null }>(
    `select (select max(issued_at) from official_issues) as at
     where exists (select from stations where issued_at is not null and country = any($1))`,
    [NWS_COUNTRIES],
  );

export async function deleteOldAccuracy(db: Queryable, now: number): Promise<void> {
  const before = (age: number) => [new Date(now - age)];
  await db.run('delete from official_issues where issued_at < $1', before(ISSUE_RETENTION));
  await db.run('delete from official_cells where checked_at < $1', before(CELL_RETENTION));
  await db.run('delete from station_scores where scored_at < $1', before(SCORE_RETENTION));
}
