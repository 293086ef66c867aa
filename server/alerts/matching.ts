import { GROUPING_WINDOW, RADIUS_KM } from '../../core/alerts/rules';
import { EARTH_RADIUS_KM } from '../../core/geo';
import type { Queryable } from '../platform/database';
import { boundsAround } from '../storms/bounds';
import type { Cell } from '../storms/detection';

// Places are bucketed by quarter-degree tile and by radius, and a cell meets only the buckets in reach.
const RADIUS_STEP_KM = 20;
const tileOf = (degrees: string) => `floor((${degrees}) * 4)::int`;
const bucketOf = (y: string, x: string, steps: string) => `(${y} * 2000 + ${x}) * 10 + ${steps}`;
const tilesInReach = (axis: 'lat' | 'lon') =>
  `generate_series(${tileOf(`c.${axis} - steps * "${axis}Step"`)}, ${tileOf(`c.${axis} + steps * "${axis}Step"`)})`;
const RADIUS = `coalesce(radius_km, ${RADIUS_KM.usual})::float8`;

/** The dot product of two such vectors is the cosine of the arc between them. */
const UNIT_VECTOR = `cos(radians(lat)) * cos(radians(lon)) as x,
  cos(radians(lat)) * sin(radians(lon)) as y, sin(radians(lat)) as z`;

const MATCHES = `
  with cells as materialized (
    select *, ${UNIT_VECTOR}
    from jsonb_to_recordset($1) as given(id bigint, type threat_type, lat float8, lon float8,
      severity severity, "maxHailMm" real, "speedMs" real, "headingDeg" real, "seenAt" timestamptz,
      "latStep" float8, "lonStep" float8)
  ), watchers as materialized (
    select w.id, user_id, lat, lon, hail, rotation, ${UNIT_VECTOR},
      ${bucketOf(tileOf('lat'), tileOf('lon'), `ceil(${RADIUS} / ${RADIUS_STEP_KM})::int`)} as bucket,
      cos(${RADIUS} / ${EARTH_RADIUS_KM}) as least_closeness,
      $7 or w.email is true as has_channel
    from watched_places w join users u on u.id = w.user_id
    where lat between $2 and $3 and lon between $4 and $5 and u.entitled_until > $6
      and ($8::uuid is null or user_id = $8)
  ), nearest as (
    select distinct on (w.user_id, c.id) w.user_id, w.id as place_id, w.lat as place_lat,
      w.lon as place_lon, w.has_channel, c.id as cell_id
    from cells c
    cross join generate_series(1, ${Math.ceil(RADIUS_KM.max / RADIUS_STEP_KM)}) steps
    cross join ${tilesInReach('lat')} tile_y
    cross join ${tilesInReach('lon')} tile_x
    join watchers w on w.bucket = ${bucketOf('tile_y', 'tile_x', 'steps')}
    where w.x * c.x + w.y * c.y + w.z * c.z >= w.least_closeness
      and case c.type when 'hail' then w.hail else w.rotation end is not false
    order by w.user_id, c.id, w.x * c.x + w.y * c.y + w.z * c.z desc
  )`;

// A cell that stays weaker for as long as would end its group takes the alert down with it. Else a
// storm that peaked far away could come back to that strength overhead, hours later, in silence.
const HOLDS = `(excluded.severity < a.severity
  and excluded.seen_at - a.rated_at <= interval '${GROUPING_WINDOW} ms')`;
const unlessHeld = (column: string) =>
  `case when ${HOLDS} then a.${column} else excluded.${column} end`;
const SEVERITY = unlessHeld('severity');
const eased = (mark: string) =>
  `${mark} = case when a.${mark} > ${SEVERITY} then ${SEVERITY} else a.${mark} end`;

const START_OR_CONTINUE = `
  insert into alerts as a (user_id, cell_id, detected_at, seen_at, lat, lon, place_lat, place_lon,
    place_id, type, severity, max_hail_mm, speed_ms, heading_deg, awaits_delivery,
    rated_at, worst, worst_hail_mm)
  select n.user_id, c.id,
    coalesce((
      select detected_at from alerts open
      where open.user_id = n.user_id and open.cell_id = c.id
        and open.seen_at >= c."seenAt" - interval '${GROUPING_WINDOW} ms'
      order by detected_at desc limit 1
    ), c."seenAt"),
    c."seenAt", c.lat, c.lon, place_lat, place_lon, place_id, c.type, c.severity, c."maxHailMm",
    c."speedMs", c."headingDeg", has_channel, c."seenAt", c.severity, c."maxHailMm"
  from nearest n join cells c on c.id = n.cell_id
  -- The sort ends every look-up before the first insert, or a plan made for an empty table crawls.
  order by 3, 1, 2
  on conflict (user_id, cell_id, detected_at) do update set
    seen_at = excluded.seen_at, lat = excluded.lat, lon = excluded.lon,
    place_id = excluded.place_id, place_lat = excluded.place_lat, place_lon = excluded.place_lon,
    speed_ms = excluded.speed_ms, heading_deg = excluded.heading_deg,
    severity = ${SEVERITY}, rated_at = ${unlessHeld('rated_at')},
    max_hail_mm = greatest(case when ${SEVERITY} = a.severity then a.max_hail_mm end, excluded.max_hail_mm),
    worst = greatest(a.worst, excluded.worst),
    worst_hail_mm = greatest(a.worst_hail_mm, excluded.worst_hail_mm),
    rises = a.rises + (excluded.severity > a.severity)::int,
    ${['dismissed', 'pushed', 'mailed'].map(eased).join()},
    awaits_delivery = excluded.awaits_delivery and (a.pushed >= ${SEVERITY}) is not true
  where excluded.seen_at >= a.seen_at`;

interface MatchOptions {
  now: number;
  hasPush: boolean;
  onlyUserId?: string;
}

/** Runs a statement on `nearest`: each user with each cell in their radius, from their nearest place. */
export function runOnMatches(
  tx: Queryable,
  statement: string,
  cells: readonly Cell[],
  { now, hasPush, onlyUserId }: MatchOptions,
) {
  const rows = cells.map((cell) => {
    const [, north, , east] = boundsAround([cell], RADIUS_KM.max);
    const share = RADIUS_STEP_KM / RADIUS_KM.max;
    const steps = { latStep: (north - cell.lat) * share, lonStep: (east - cell.lon) * share };
    return { ...cell, ...cell.motion, ...steps, seenAt: new Date(cell.seenAt) };
  });
  const bounds = boundsAround(cells, RADIUS_KM.max);
  const values = [JSON.stringify(rows), ...bounds, new Date(now), hasPush, onlyUserId];
  return tx.run(`${MATCHES} ${statement}`, values);
}

/** Starts or continues an alert for each match, and counts them. Running it again changes nothing. */
export const matchCellsToUsers = (tx: Queryable, cells: readonly Cell[], options: MatchOptions) =>
  runOnMatches(tx, START_OR_CONTINUE, cells, options);
