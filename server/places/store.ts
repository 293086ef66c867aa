import { LRUCache } from 'lru-cache';
import { MAX_PLACES } from '../../core/api/places';
import type { LatLon } from '../../core/geo';
import { perContext, type Context } from '../platform/context';
import { prepared, type Database, type Queryable } from '../platform/database';
import { HttpProblem, notFound } from '../platform/errors';
import type { Caller } from '../platform/route';

/** A point with what a forecast needs to know about it. */
export interface Site extends LatLon {
  name: string;
  timeZone: string;
  elevationM: number;
}

export interface SavedPlace extends Site {
  id: string;
  userId: string;
  isCurrent: boolean;
  sortOrder: number;
}

const COLUMNS = `id, user_id as "userId", name, lat, lon, is_current as "isCurrent",
  sort_order as "sortOrder", time_zone as "timeZone", elevation_m as "elevationM"`;

const LIST_PLACES = prepared(
  `select ${COLUMNS} from places where user_id = $1 order by sort_order`,
);

export const listPlacesOf = (db: Queryable, userId: string) =>
  db.rows<SavedPlace>(LIST_PLACES, [userId]);

const cachedLists = perContext(
  () => new LRUCache<string, { revision: number; places: SavedPlace[] }>({ max: 20_000 }),
);

export async function placesOf(ctx: Context, user: Caller): Promise<readonly SavedPlace[]> {
  const cached = cachedLists(ctx).get(user.id);
  if (cached?.revision === user.placesRevision) return cached.places;
  const places = await listPlacesOf(ctx.db, user.id);
  cachedLists(ctx).set(user.id, { revision: user.placesRevision, places });
  return places;
}

/** Another user's place is as absent as one that never was: 404. */
export async function requirePlace(ctx: Context, user: Caller, id: string): Promise<SavedPlace> {
  const place = (await placesOf(ctx, user)).find((saved) => saved.id === id.toLowerCase());
  if (!place) throw notFound('place');
  return place;
}

/** The distinct positions that entitled users have saved: what background work should follow. */
export const followedPoints = ({ db, clock }: Context) =>
  db.rows<LatLon & { elevationM: number }>(
    `select lat, lon, max(elevation_m) as "elevationM" from places p
     join users u on u.id = p.user_id where u.entitled_until > $1 group by lat, lon`,
    [new Date(clock.now())],
  );

const RAISE_REVISION = prepared(
  'update users set places_revision = places_revision + 1 where id = $1',
);

/** Raising the revision outdates every process's cache, and makes one user's changes take turns. */
const changePlaces = <Result>(
  db: Database,
  userId: string,
  work: (tx: Queryable) => Promise<Result>,
) =>
  db.transaction(async (tx) => {
    if (!(await tx.run(RAISE_REVISION, [userId]))) throw notFound('account');
    return work(tx);
  });

function found(place: SavedPlace | undefined): SavedPlace {
  if (!place) throw notFound('place');
  return place;
}

const SAVE_PLACE = prepared(`
  insert into places
    (user_id, name, lat, lon, time_zone, elevation_m, located_at, is_current, sort_order)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
  on conflict (user_id) where is_current do update
    set name = $2, lat = $3, lon = $4, time_zone = $5, elevation_m = $6, located_at = $7
  returning ${COLUMNS}`);

export const savePlace = ({ db, clock }: Context, userId: string, site: Site, isCurrent: boolean) =>
  changePlaces(db, userId, async (tx) => {
    const places = await listPlacesOf(tx, userId);
    if (!isCurrent) {
      const saved = places.filter((place) => !place.isCurrent);
      const twin = saved.find(
        ({ name, lat, lon }) => name === site.name && lat === site.lat && lon === site.lon,
      );
      if (twin) return twin;
      if (saved.length >= MAX_PLACES) {
        throw new HttpProblem(409, `You can save up to ${MAX_PLACES} places. Delete one first.`);
      }
    }

    const orders = places.map((place) => place.sortOrder);
    const sortOrder = isCurrent ? Math.min(1, ...orders) - 1 : Math.max(-1, ...orders) + 1;
    const { name, lat, lon, timeZone, elevationM } = site;
    return found(
      await tx.one<SavedPlace>(SAVE_PLACE, [
        userId,
        name,
        lat,
        lon,
        timeZone,
        elevationM,
        new Date(clock.now()),
        isCurrent,
        sortOrder,
      ]),
    );
  });

export const setPlaceName = (db: Database, userId: string, id: string, name: string) =>
  changePlaces(db, userId, async (tx) =>
    found(
      await tx.one<SavedPlace>(
        `update places set name = $3 where user_id = $1 and id = $2 returning ${COLUMNS}`,
        [userId, id, name],
      ),
    ),
  );

/** Places that are not named, such as one just added on another phone, follow in their old order. */
export const setPlaceOrder = (db: Database, userId: string, ids: string[]) =>
  changePlaces(db, userId, async (tx) => {
    const own = (await listPlacesOf(tx, userId)).map((place) => place.id);
    const order = [...new Set([...ids.map((id) => id.toLowerCase()), ...own])];
    if (order.length > own.length) throw notFound('place');
    await tx.run(
      'update places set sort_order = array_position($2::uuid[], id) - 1 where user_id = $1',
      [userId, order],
    );
    return listPlacesOf(tx, userId);
  });

export const removePlace = (db: Database, userId: string, id: string) =>
  changePlaces(db, userId, async (tx) => {
    const removed = await tx.run('delete from places where user_id = $1 and id = $2', [userId, id]);
    if (!removed) throw notFound('place');
  });
