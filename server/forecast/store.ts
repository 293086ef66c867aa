import { LRUCache } from 'lru-cache';
import { DAY } from '../../core/clock';
import type { Field } from '../../core/weather';
import { prepared, type Queryable } from '../platform/database';
import { STATION_COLUMNS, type Station } from '../stations/store';
import { HISTORY_DAYS, type FrozenIssue, type Tuning } from './engine';
import { packIssue, unpackIssue, type PackedIssue } from './packedIssue';

export type Tunings = Partial<Record<Field, Tuning>>;

/** Ten days, and the few hours before the issue that are compared with the latest observation. */
const STORED_HOURS = 250;
/** An issue's last hours are verified ten days after it. */
export const ISSUE_RETENTION = (HISTORY_DAYS + 10) * DAY;
/** Older than the days that it was learned from, a tuning describes another season. */
const TUNING_RETENTION = 14 * DAY;

/** An issue that is already stored stays as it was. */
export async function saveIssues(
  db: Queryable,
  stationId: string,
  issues: readonly (readonly [Field, FrozenIssue])[],
): Promise<void> {
  const packed = issues.map(([, issue]) => packIssue(issue, STORED_HOURS));
  await db.run(
    `with saved as (
       insert into station_issues
       select $1, * from unnest($2::text[], $3::timestamptz[], $4::timestamptz[], $5::jsonb[], $6::bytea[])
       on conflict do nothing returning issued_at)
     update stations set issued_at = greatest(issued_at, (select max(issued_at) from saved))
     where id = $1`,
    [
      stationId,
      issues.map(([field]) => field),
      packed.map(({ issuedAt }) => new Date(issuedAt)),
      packed.map(({ start }) => new Date(start)),
      packed.map(({ layout }) => layout),
      packed.map(({ series }) => series),
    ],
  );
}

const ISSUE_COLUMNS = 'issued_at as "issuedAt", start, layout, series';
const READ_ISSUES = prepared(
  `select ${ISSUE_COLUMNS} from station_issues
   where station_id = $1 and field = $2 and issued_at >= $3 order by issued_at`,
);

export async function readIssues(db: Queryable, stationId: string, field: Field, since: number) {
  const rows = await db.rows<PackedIssue>(READ_ISSUES, [stationId, field, new Date(since)]);
  return rows.map(unpackIssue);
}

export const stationsToIssue = (db: Queryable, now: number, dueAt: number) =>
  db.rows<Station>(
    `select ${STATION_COLUMNS} from stations
     where followed_until > $1 and coalesce(issued_at < $2, true)`,
    [new Date(now), new Date(dueAt)],
  );

/** Followed stations whose observations have arrived up to `dueAt`, and were not tuned since. */
export async function stationsToTune(db: Queryable, now: number, dueAt: number) {
  const rows = await db.rows<{ id: string }>(
    `select id from stations left join station_tunings on station_id = id
     where followed_until > $1 and fetched_until >= $2 and issued_at is not null
       and coalesce(tuned_at < $2, true)
     order by id`,
    [new Date(now), new Date(dueAt)],
  );
  return rows.map(({ id }) => id);
}

export async function saveTunings(db: Queryable, stationId: string, fields: Tunings, now: number) {
  await db.run(
    `insert into station_tunings values ($1, $2, $3)
     on conflict (station_id) do update set tuned_at = $2, fields = $3`,
    [stationId, new Date(now), fields],
  );
}

interface StoredTunings {
  tunedAt: number;
  /** The transaction that wrote the row. */
  version: string;
  fields: Tunings;
}

const READ_TUNINGS = prepared(
  `select tuned_at as "tunedAt", xmin::text as version,
     case when (xmin::text, tuned_at) is distinct from ($3, $4) then fields end as fields
   from station_tunings where station_id = $1 and tuned_at > $2`,
);

const knownTunings = new LRUCache<string, StoredTunings>({ max: 1000 });

/** A tuning is large and changes once a day, so it is sent only if it differs from the one held. */
export async function readTunings(db: Queryable, stationId: string, now: number) {
  const known = knownTunings.get(stationId);
  const stored = await db.one<StoredTunings | { fields: null }>(READ_TUNINGS, [
    stationId,
    new Date(now - TUNING_RETENTION),
    known?.version,
    known && new Date(known.tunedAt),
  ]);
  if (!stored?.fields) return stored && known;
  knownTunings.set(stationId, stored);
  return stored;
}

export async function newestWork(db: Queryable) {
  const row = await db.one<{ issuedAt: number | null; tunedAt: number | null }>(
    `select (select max(issued_at) from stations) as "issuedAt",
            (select max(tuned_at) from station_tunings) as "tunedAt"`,
  );
  return row ?? { issuedAt: null, tunedAt: null };
}

export async function deleteOldWork(db: Queryable, now: number): Promise<void> {
  await db.run('delete from station_issues where issued_at < $1', [
    new Date(now - ISSUE_RETENTION),
  ]);
  await db.run('delete from station_tunings where tuned_at < $1', [
    new Date(now - TUNING_RETENTION),
  ]);
}
