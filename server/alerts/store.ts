import { POSITION_LIFETIME, type Severity } from '../../core/alerts/rules';
import type { Preferences } from '../../core/api/preferences';
import { prepared, type Database, type Queryable } from '../platform/database';
import { MOTION_COLUMN } from '../storms/cellStore';
import type { Detection } from '../storms/detection';

const MOST_ALERTS_LISTED = 200;

/** An alert, with what it takes to word it for its user. */
export interface AlertRow extends Detection {
  id: number;
  userId: string;
  cellId: number;
  detectedAt: number;
  /** When the same cell came back after a gap, as a new alert. */
  replacedAt: number | null;
  worst: Severity;
  worstHailMm: number | null;
  /** How often the severity has gone up. */
  rises: number;
  isDismissed: boolean;
  pushed: Severity | null;
  mailed: Severity | null;
  placeId: string;
  placeLat: number;
  placeLon: number;
  placeName: string | null;
  placeZone: string;
  /** The zone that the user is in, as far as we know. */
  userZone: string;
  quietHours: string | null;
  wantsMail: boolean;
  preferences: Partial<Preferences>;
}

const SELECT_ALERTS = `
  select a.id, a.user_id as "userId", cell_id as "cellId", type, a.lat, a.lon, severity,
    max_hail_mm as "maxHailMm", ${MOTION_COLUMN}, detected_at as "detectedAt", seen_at as "seenAt",
    (select min(detected_at) from alerts later where later.user_id = a.user_id
       and later.cell_id = a.cell_id and later.detected_at > a.detected_at) as "replacedAt",
    dismissed >= severity is true as "isDismissed", pushed, mailed,
    worst, worst_hail_mm as "worstHailMm", rises,
    place_id as "placeId", place_lat as "placeLat", place_lon as "placeLon",
    case when p.id is null then 'a deleted place'
      when not p.is_current or p.located_at < seen_at - interval '${POSITION_LIFETIME} ms' then p.name
    end as "placeName",
    coalesce(p.time_zone, own.time_zone, 'UTC') as "placeZone",
    coalesce(own.time_zone, 'UTC') as "userZone", s.quiet_hours as "quietHours",
    s.email is true and u.email_confirmed_at is not null as "wantsMail", u.preferences
  from alerts a
  join users u on u.id = a.user_id
  left join alert_settings s on s.user_id = a.user_id
  left join places p on p.id = a.place_id
  left join lateral (
    select time_zone from places where user_id = a.user_id
    order by is_current desc, id = s.active_place_id desc, sort_order limit 1
  ) own on true`;

const ALL_ALERTS = `${SELECT_ALERTS} where a.user_id = $1 order by seen_at desc, a.id`;
// With the limit as a parameter, PostgreSQL would plan the busiest query anew at each call.
const NEWEST_ALERTS = prepared(`${ALL_ALERTS} limit ${MOST_ALERTS_LISTED}`);

export const newestAlertsOf = (db: Queryable, userId: string) =>
  db.rows<AlertRow>(NEWEST_ALERTS, [userId]);

export const allAlertsOf = (db: Queryable, userId: string) =>
  db.rows<AlertRow>(ALL_ALERTS, [userId]);

export const alertsAwaitingDelivery = (db: Queryable, afterId: number, limit: number) =>
  db.rows<AlertRow>(`${SELECT_ALERTS} where awaits_delivery and a.id > $1 order by a.id limit $2`, [
    afterId,
    limit,
  ]);

const TURN = `hashtextextended('alerts', 0)`;

/**
 * Whoever moves cells or writes many users' alerts goes alone, so that two radars on one storm make
 * one cell and no two writers deadlock.
 */
export const inTurn = <Result>(db: Database, work: (tx: Queryable) => Promise<Result>) =>
  db.transaction(async (tx) => {
    await tx.run(`select pg_advisory_xact_lock(${TURN}), set_config('work_mem', '64MB', true)`);
    return work(tx);
  });

/** For work on single users, which can overlap. Gives false at once if a turn is under way. */
export const betweenTurns = (db: Database, work: (tx: Queryable) => Promise<unknown>) =>
  db.transaction(async (tx) => {
    if (!(await tx.run(`select where pg_try_advisory_xact_lock_shared(${TURN})`))) return false;
    await work(tx);
    return true;
  });

export interface Delivery extends Pick<
  AlertRow,
  'id' | 'userId' | 'severity' | 'pushed' | 'mailed'
> {
  failed: boolean;
}

/** Gives the ids whose mail was not recorded before, so that only one caller queues it. */
export async function recordDeliveries(tx: Queryable, deliveries: Delivery[]): Promise<number[]> {
  const rows = await tx.rows<{ id: number; isNewMail: boolean | null }>(
    `update alerts a set pushed = greatest(a.pushed, d.pushed), mailed = greatest(a.mailed, d.mailed),
       awaits_delivery = d.failed or a.severity > d.severity
     from jsonb_to_recordset($1) as d(id bigint, "userId" uuid, severity severity, pushed severity,
       mailed severity, failed boolean)
     join alerts old on old.user_id = d."userId" and old.id = d.id
     where a.user_id = d."userId" and a.id = d.id
     returning a.id, a.mailed is distinct from old.mailed as "isNewMail"`,
    [JSON.stringify(deliveries)],
  );
  return rows.filter(({ isNewMail }) => isNewMail).map(({ id }) => id);
}

export const markDismissed = (db: Queryable, userId: string, id: string, seen?: Severity) =>
  db.run(
    `update alerts set dismissed = greatest(dismissed, least(severity, $3::severity))
     where user_id = $1 and id = $2`,
    [userId, id, seen],
  );

export const deleteAlertsBefore = (db: Queryable, time: number) =>
  db.run('delete from alerts where seen_at < $1', [new Date(time)]);
