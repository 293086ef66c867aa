import type { StationKind } from '../../core/api/outdoors/tab';
import { prepared, type Queryable } from '../platform/database';

export interface FeedState {
  key: string;
  fetchedAt: number | null;
  askedAt: number | null;
  hasFailed: boolean;
  usedAt: number;
}

const STATES = `select key, fetched_at as "fetchedAt", asked_at as "askedAt",
  has_failed as "hasFailed", used_at as "usedAt" from outdoor_feeds`;
const STATES_BY_KEY = prepared(`${STATES} where key = any($1)`);

export const feedStates = (db: Queryable, keys: string[]) =>
  db.rows<FeedState>(STATES_BY_KEY, [keys]);

export const feedsUsedSince = (db: Queryable, since: number) =>
  db.rows<FeedState>(`${STATES} where used_at >= $1`, [new Date(since)]);

export const feedValue = (db: Queryable, key: string) =>
  db.one<{ value: unknown; size: number }>(
    'select value, length(value::text) as size from outdoor_feeds where key = $1 and value is not null',
    [key],
  );

/** Of all who ask after `since`, only the first hears true. An earlier ask left unanswered is a failure. */
export async function claimRefresh(
  db: Queryable,
  key: string,
  now: number,
  since: number,
): Promise<boolean> {
  const claimed = await db.run(
    `insert into outdoor_feeds as feed (key, asked_at, used_at) values ($1, $2, $2)
     on conflict (key) do update
       set asked_at = $2, has_failed = feed.has_failed or feed.asked_at is not null
       where feed.asked_at is null or feed.asked_at <= $3`,
    [key, new Date(now), new Date(since)],
  );
  return claimed > 0;
}

export const saveFeed = (db: Queryable, key: string, value: unknown, now: number) =>
  db.run(
    'update outdoor_feeds set value = $2, fetched_at = $3, asked_at = null, has_failed = false where key = $1',
    [key, JSON.stringify(value), new Date(now)],
  );

export const markFeedFailed = (db: Queryable, key: string) =>
  db.run('update outdoor_feeds set has_failed = true where key = $1', [key]);

export const markFeedUsed = (db: Queryable, key: string, now: number) =>
  db.run('update outdoor_feeds set used_at = $2 where key = $1', [key, new Date(now)]);

export const deleteFeedsUnusedSince = (db: Queryable, since: number) =>
  db.run('delete from outdoor_feeds where used_at < $1', [new Date(since)]);

const CHOICE = prepared(
  'select station_id as id from station_choices where place_id = $1 and kind = $2',
);

export const chosenStationId = async (db: Queryable, placeId: string, kind: StationKind) =>
  (await db.one<{ id: string }>(CHOICE, [placeId, kind]))?.id;

export const saveChoice = (
  db: Queryable,
  placeId: string,
  kind: StationKind,
  stationId: string | null,
) =>
  stationId === null
    ? db.run('delete from station_choices where place_id = $1 and kind = $2', [placeId, kind])
    : db.run(
        `insert into station_choices select id, $2, $3 from places where id = $1
         on conflict (place_id, kind) do update set station_id = $3`,
        [placeId, kind, stationId],
      );

export const choicesOfUser = (db: Queryable, userId: string) =>
  db.rows(
    `select place_id as "placeId", kind, station_id as "stationId"
     from station_choices join places on places.id = place_id where user_id = $1 order by 1, 2`,
    [userId],
  );
