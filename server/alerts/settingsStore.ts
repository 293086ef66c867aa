import { RADIUS_KM } from '../../core/alerts/rules';
import type { AlertSettings, AlertSettingsChange, Coverage } from '../../core/api/alerts';
import type { LatLon } from '../../core/geo';
import { requirePlace } from '../places/store';
import type { Context } from '../platform/context';
import { prepared, type Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import type { Caller } from '../platform/route';

const DEFAULTS: Required<AlertSettingsChange> = {
  radiusKm: RADIUS_KM.usual,
  hail: true,
  rotation: true,
  quietHours: null,
  email: false,
  placeIds: [],
  activePlaceId: null,
};

const COLUMNS = `radius_km as "radiusKm", hail, rotation, quiet_hours as "quietHours", email,
  array(select id from places where id = any(place_ids) order by sort_order) as "placeIds",
  active_place_id as "activePlaceId"`;

const READ_SETTINGS = prepared(`select ${COLUMNS} from alert_settings where user_id = $1`);

export async function readAlertSettings(db: Queryable, userId: string): Promise<AlertSettings> {
  const saved = await db.one<AlertSettingsChange>(READ_SETTINGS, [userId]);
  return { userId, ...DEFAULTS, ...saved };
}

const ifGiven = (key: keyof AlertSettingsChange, column: string = key) =>
  `${column} = case when '${key}' = any($9) then excluded.${column} else held.${column} end`;

// The locks keep the account and the place from being deleted under the row.
const CHANGE_SETTINGS = prepared(`
  insert into alert_settings as held
  select id, $2, $3, $4, $5, $6, $7, (select id from places where id = $8 for key share)
  from (select id from users where id = $1 for no key update) owner
  on conflict (user_id) do update set ${ifGiven('radiusKm', 'radius_km')}, ${ifGiven('hail')},
    ${ifGiven('rotation')}, ${ifGiven('quietHours', 'quiet_hours')}, ${ifGiven('email')},
    ${ifGiven('placeIds', 'place_ids')}, ${ifGiven('activePlaceId', 'active_place_id')}
  returning ${COLUMNS}`);

export async function changeAlertSettings(
  ctx: Context,
  user: Caller,
  change: AlertSettingsChange,
): Promise<AlertSettings> {
  const wanted = { ...DEFAULTS, ...change };
  const { radiusKm, hail, rotation, quietHours, email, placeIds, activePlaceId } = wanted;
  for (const id of [...placeIds, activePlaceId]) if (id) await requirePlace(ctx, user, id);
  const saved = await ctx.db.one<Required<AlertSettingsChange>>(CHANGE_SETTINGS, [
    ...[user.id, radiusKm, hail, rotation, quietHours, email, placeIds, activePlaceId],
    Object.keys(change),
  ]);
  if (!saved) throw notFound('account');
  return { userId: user.id, ...saved };
}

export interface WatchedPlace extends LatLon {
  id: string;
  name: string;
  timeZone: string;
  elevationM: number;
  locatedAt: number;
  reason: Coverage['reason'];
  /** The user's, so the same for each of their places. */
  radiusKm: number;
}

const WATCHED_PLACES = prepared(
  `select id, name, lat, lon, time_zone as "timeZone", located_at as "locatedAt", reason,
     elevation_m as "elevationM", coalesce(radius_km, ${DEFAULTS.radiusKm}) as "radiusKm"
   from watched_places where user_id = $1 order by is_current desc, sort_order`,
);

export const watchedPlacesOf = (db: Queryable, userId: string) =>
  db.rows<WatchedPlace>(WATCHED_PLACES, [userId]);
