import { RADIUS_KM } from '../../core/alerts/rules';
import type { AlertSettings, AlertSettingsChange, Coverage } from '../../core/api/alerts';
import type { LatLon } from '../../core/geo';
import { listPlacesOf } from '../places/store';
import { prepared, type Database, type Queryable } from '../platform/database';
import { notFound } from '../platform/errors';

const DEFAULTS: Required<AlertSettingsChange> = {
  radiusKm: RADIUS_KM.usual,
  hail: true,
  rotation: true,
  quietHours: null,
  email: false,
  placeIds: [],
  activePlaceId: null,
};

const READ_SETTINGS =
  prepared(`select radius_km as "radiusKm", hail, rotation, quiet_hours as "quietHours", email,
       array(select id from places where id = any(place_ids) order by sort_order) as "placeIds",
       active_place_id as "activePlaceId"
     from alert_settings where user_id = $1`);

export async function readAlertSettings(db: Queryable, userId: string): Promise<AlertSettings> {
  const saved = await db.one<AlertSettingsChange>(READ_SETTINGS, [userId]);
  return { userId, ...DEFAULTS, ...saved };
}

export const changeAlertSettings = (db: Database, userId: string, change: AlertSettingsChange) =>
  db.transaction(async (tx): Promise<AlertSettings> => {
    const holdUser = 'select from users where id = $1 for no key update';
    if (!(await tx.run(holdUser, [userId]))) throw notFound('account');
    const wanted = { ...(await readAlertSettings(tx, userId)), ...change };
    const own = (await listPlacesOf(tx, userId)).map(({ id }) => id);
    const { radiusKm, hail, rotation, quietHours, email, placeIds, activePlaceId } = wanted;
    if ([...placeIds, activePlaceId].some((id) => id && !own.includes(id.toLowerCase()))) {
      throw notFound('place');
    }
    await tx.run(
      `insert into alert_settings values ($1, $2, $3, $4, $5, $6, $7, $8)
       on conflict (user_id) do update set radius_km = $2, hail = $3, rotation = $4,
         quiet_hours = $5, email = $6, place_ids = $7, active_place_id = $8`,
      [userId, radiusKm, hail, rotation, quietHours, email, placeIds, activePlaceId],
    );
    return readAlertSettings(tx, userId);
  });

export interface WatchedPlace extends LatLon {
  id: string;
  name: string;
  timeZone: string;
  locatedAt: number;
  reason: Coverage['reason'];
  /** The user's, so the same for each of their places. */
  radiusKm: number;
}

const WATCHED_PLACES = prepared(
  `select id, name, lat, lon, time_zone as "timeZone", located_at as "locatedAt", reason,
     coalesce(radius_km, ${DEFAULTS.radiusKm}) as "radiusKm"
   from watched_places where user_id = $1 order by is_current desc, sort_order`,
);

export const watchedPlacesOf = (db: Queryable, userId: string) =>
  db.rows<WatchedPlace>(WATCHED_PLACES, [userId]);
