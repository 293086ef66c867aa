import { DAY, floorTo, HOUR } from '../../core/clock';
import { byField, type Field } from '../../core/weather';
import { prepared, type Queryable } from '../platform/database';
import type { Observation } from '../providers/metar/hourly';

export const OBSERVATION_RETENTION = 45 * DAY;

/** Hourly values from `start`, NaN where none is known. */
export type Observed = Record<Field, { start: number; values: Float64Array }>;

interface DayRow {
  day: number;
  field: Field;
  hourly: (number | null)[];
}

/** A value replaces the stored one for its hour; the day's other hours stay. */
export async function saveObservations(db: Queryable, observations: readonly Observation[]) {
  const rows = new Map<string, DayRow & { id: string }>();
  for (const { stationId: id, time, field, value } of observations) {
    const day = floorTo(time, DAY);
    const key = `${id} ${day} ${field}`;
    const row = rows.get(key) ?? { id, day, field, hourly: Array<number | null>(24).fill(null) };
    row.hourly[(time - day) / HOUR] = value;
    rows.set(key, row);
  }
  await db.run(
    `insert into observations
     select id, to_timestamp(day / 1000), field, hourly
     from json_to_recordset($1) as given(id text, day bigint, field text, hourly real[])
     order by 1, 2, 3
     on conflict (station_id, day, field) do update set hourly = array(
       select coalesce(fresh, stored)
       from unnest(excluded.hourly, observations.hourly) with ordinality as pair(fresh, stored, n)
       order by n)`,
    [JSON.stringify([...rows.values()])],
  );
}

const READ = prepared(
  'select day, field, hourly from observations where station_id = $1 and day between $2 and $3',
);

/** The whole hours from `from` to `to`, both included. */
export async function readObservations(
  db: Queryable,
  stationId: string,
  from: number,
  to: number,
): Promise<Observed> {
  const start = floorTo(from, HOUR);
  const hours = Math.max(0, Math.floor((to - start) / HOUR) + 1);
  const observed = byField(() => ({ start, values: new Float64Array(hours).fill(NaN) }));
  const rows = await db.rows<DayRow>(READ, [stationId, new Date(floorTo(from, DAY)), new Date(to)]);
  for (const { day, field, hourly } of rows) {
    hourly.forEach((value, hour) => {
      const index = (day - start) / HOUR + hour;
      if (value !== null && index >= 0 && index < hours) observed[field].values[index] = value;
    });
  }
  return observed;
}

export async function deleteOldObservations(db: Queryable, now: number): Promise<void> {
  await db.run('delete from observations where day < $1', [new Date(now - OBSERVATION_RETENTION)]);
}
