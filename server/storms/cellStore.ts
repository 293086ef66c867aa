import { ALERT_LIFETIME } from '../../core/alerts/rules';
import { prepared, type Queryable } from '../platform/database';
import { boundsAround, type Bounds } from './bounds';
import type { Cell, Detection } from './detection';
import { advanceCell, matchCells, onePerStorm } from './tracking';

/** As far as a cell can travel while its alert lives. */
const SEARCH_KM = 130;

/** Reads `speed_ms` and `heading_deg` as a Motion. */
export const MOTION_COLUMN = `case when speed_ms is not null
  then json_build_object('speedMs', speed_ms, 'headingDeg', heading_deg) end as motion`;

const COLUMNS = `id, type, lat, lon, severity, max_hail_mm as "maxHailMm", ${MOTION_COLUMN},
  seen_at as "seenAt", track, rated_at as "ratedAt"`;

const WITHIN = prepared(`select ${COLUMNS} from storm_cells
     where lat between $1 and $2 and lon between $3 and $4 and seen_at >= $5 order by id`);

export const cellsWithin = (db: Queryable, bounds: Bounds, seenSince: number) =>
  db.rows<Cell>(WITHIN, [...bounds, new Date(seenSince)]);

/** Continues or starts a cell with each detection, and gives those that changed. Callers take turns. */
export async function trackDetections(tx: Queryable, found: Detection[]): Promise<Cell[]> {
  const detections = onePerStorm(found);
  const since = Math.min(...detections.map(({ seenAt }) => seenAt)) - ALERT_LIFETIME;
  const known = await cellsWithin(tx, boundsAround(detections, SEARCH_KM), since);
  const matches = matchCells(known, detections);
  const rows = detections.map((detection) => {
    const before = matches.get(detection);
    const cell = advanceCell(before, detection);
    const times = { seenAt: new Date(cell.seenAt), ratedAt: new Date(cell.ratedAt) };
    return { ...cell, ...cell.motion, ...times, id: before?.id };
  });
  return tx.rows<Cell>(
    `insert into storm_cells
     select coalesce(id, nextval('storm_cells_id_seq')), type, lat, lon, severity, "maxHailMm",
       "speedMs", "headingDeg", "seenAt", track, "ratedAt"
     from jsonb_to_recordset($1) as given(id bigint, type threat_type, lat float8, lon float8,
       severity severity, "maxHailMm" real, "speedMs" real, "headingDeg" real,
       "seenAt" timestamptz, track jsonb, "ratedAt" timestamptz)
     on conflict (id) do update set lat = excluded.lat, lon = excluded.lon,
       severity = excluded.severity, max_hail_mm = excluded.max_hail_mm,
       speed_ms = excluded.speed_ms, heading_deg = excluded.heading_deg,
       seen_at = excluded.seen_at, track = excluded.track, rated_at = excluded.rated_at
     where storm_cells is distinct from excluded
     returning ${COLUMNS}`,
    [JSON.stringify(rows)],
  );
}

export const deleteCellsBefore = (db: Queryable, time: number) =>
  db.run('delete from storm_cells where seen_at < $1', [new Date(time)]);
