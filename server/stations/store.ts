import { DAY, floorTo, HOUR, MINUTE } from '../../core/clock';
import { KM_PER_DEGREE, toRadians, type LatLon } from '../../core/geo';
import { prepared, type Queryable } from '../platform/database';
import type { Station } from '../providers/metar/stationLists';

export type { Station };

/** A station outlives a holiday of its last user, so that what it learned is there on return. */
const FOLLOW_FOR = 14 * DAY;
const SILENT_AFTER = 100 * MINUTE;

export const STATION_COLUMNS = `id, name, lat, lon, elevation_m as "elevationM", country`;

/** Jobs that change many stations at once take their locks in one order, so they cannot deadlock. */
const lockedIds = (condition: string) =>
  `(select id from stations where ${condition} order by id for no key update)`;

export async function saveStations(db: Queryable, stations: readonly Station[]): Promise<void> {
  await db.run(
    `insert into stations (id, name, lat, lon, elevation_m, country)
     select * from json_to_recordset($1)
       as listed(id text, name text, lat float8, lon float8, "elevationM" real, country text)
     order by id
     on conflict (id) do update set name = excluded.name, lat = excluded.lat, lon = excluded.lon,
       elevation_m = excluded.elevation_m, country = excluded.country`,
    [JSON.stringify(stations)],
  );
}

/** Notes which stations are reporting at this hour, given the time of each one's newest report. */
export async function saveRollCall(db: Queryable, latest: Map<string, number>, now: number) {
  const reports = [...latest].map(([id, time]) => ({ id, at: new Date(Math.min(time, now)) }));
  await db.run(
    `update stations set
       reported_at = greatest(stations.reported_at, heard.at),
       silent_hours = case when heard.at > $2 then stations.silent_hours & ~$3::int
                           else stations.silent_hours | $3 end
     from ${lockedIds('true')} listed
       left join json_to_recordset($1) as heard(id text, at timestamptz) using (id)
     where stations.id = listed.id`,
    [JSON.stringify(reports), new Date(now - SILENT_AFTER), 1 << Math.floor((now % DAY) / HOUR)],
  );
}

export async function newestReportTime(db: Queryable): Promise<number | null> {
  const row = await db.one<{ at: number | null }>('select max(reported_at) as at from stations');
  return row?.at ?? null;
}

export interface Candidate extends Station {
  /** Of the day's 24. */
  silentHours: number;
}

// Silence is measured against the other stations, so an outage of the provider disqualifies none.
const REPORTING_AROUND = prepared(
  `select ${STATION_COLUMNS}, bit_count(silent_hours::bit(24)) as "silentHours" from stations
   where lat between $1 and $2 and 180 - abs(180 - abs(lon - $3)) <= $4
     and reported_at > (select max(reported_at) from stations) - interval '2 days'
   order by id`,
);

/** The reporting stations in a box that holds the circle. */
export function reportingStationsAround(db: Queryable, { lat, lon }: LatLon, radiusKm: number) {
  const degrees = radiusKm / KM_PER_DEGREE;
  const lonDegrees = degrees / Math.cos(toRadians(Math.min(89.9, Math.abs(lat) + degrees)));
  return db.rows<Candidate>(REPORTING_AROUND, [lat - degrees, lat + degrees, lon, lonDegrees]);
}

export interface FollowedStation extends Station {
  fetchedUntil: number | null;
}

const FOLLOWED_COLUMNS = `${STATION_COLUMNS}, fetched_until as "fetchedUntil"`;

// Behind a subquery, the array's length causes no new plan.
const FOLLOW = prepared(
  `update stations set followed_until = $2
   where id in ${lockedIds('id = any((select $1::text[])::text[]) and followed_until is distinct from $2')}
   returning ${FOLLOWED_COLUMNS}`,
);

/** Gives those that it renewed: each once an hour, however many phones report from its town. */
export const followStations = (db: Queryable, ids: readonly string[], now: number) =>
  db.rows<FollowedStation>(FOLLOW, [ids, new Date(floorTo(now, HOUR) + FOLLOW_FOR)]);

export const followedStations = (db: Queryable, now: number) =>
  db.rows<FollowedStation>(
    `select ${FOLLOWED_COLUMNS} from stations where followed_until > $1 order by id`,
    [new Date(now)],
  );

export async function fetchedUntil(db: Queryable, id: string): Promise<number | null> {
  const sql = 'select fetched_until as at from stations where id = $1';
  return (await db.one<{ at: number | null }>(sql, [id]))?.at ?? null;
}

export async function markFetched(db: Queryable, ids: readonly string[], until: number) {
  await db.run(`update stations set fetched_until = $2 where id in ${lockedIds('id = any($1)')}`, [
    ids,
    new Date(until),
  ]);
}
