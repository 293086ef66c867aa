import { index } from 'd3-array';
import type { RadarSite } from '../../core/api/radar';
import { HOUR, MINUTE } from '../../core/clock';
import type { Context } from '../platform/context';
import { prepared, type Queryable } from '../platform/database';
import { sharedRead } from '../platform/sharedRead';
import type { ChunkVolume } from '../providers/nexrad';

export interface Feed {
  siteId: string;
  wantedSince: number;
  wantedUntil: number;
  checkedAt: number | null;
  filledAt: number | null;
  newestAt: number | null;
  revision: number;
  site: RadarSite | null;
}

export interface ChunkCursor extends ChunkVolume {
  /** The first chunk that holds rays of a sweep not yet stored. */
  firstNeeded: number;
  /** That sweep's number. */
  openCut?: number;
  lastRead: number;
  hasEnded: boolean;
  plannedTiltsDeg: number[];
  advancedAt: number;
}

const SELECT_FEEDS = `select site_id as "siteId", wanted_since as "wantedSince",
  wanted_until as "wantedUntil", checked_at as "checkedAt", filled_at as "filledAt",
  newest_at as "newestAt", revision, site from radar_feeds`;
const FEEDS_BY_ID = prepared(`${SELECT_FEEDS} where site_id = any($1)`);

export const readFeeds = (db: Queryable, siteIds: string[]) =>
  db.rows<Feed>(FEEDS_BY_ID, [siteIds]);

const ALL_FEEDS = prepared(SELECT_FEEDS);

export const feedsBySite = sharedRead(async ({ db }) =>
  index(await db.rows<Feed>(ALL_FEEDS), ({ siteId }) => siteId),
);

export const wantedFeeds = ({ db, clock }: Context) =>
  db.rows<Feed>(`${SELECT_FEEDS} where wanted_until > $1 order by site_id`, [
    new Date(clock.now()),
  ]);

/** How long a radar stays followed after a map or a place last needed it. */
export const WANTED_FOR = { map: 10 * MINUTE, place: HOUR };

export async function wantFeeds(
  ctx: Context,
  siteIds: string[],
  by: keyof typeof WANTED_FOR,
): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db.run(
    `insert into radar_feeds as feed (site_id, wanted_since, wanted_until)
     select distinct unnest($1::text[]), $2::timestamptz, $3::timestamptz order by 1
     on conflict (site_id) do update set
       wanted_since = case when feed.wanted_until > $2 then feed.wanted_since else $2 end,
       wanted_until = greatest(feed.wanted_until, $3)`,
    [siteIds, new Date(now), new Date(now + WANTED_FOR[by])],
  );
  feedsBySite.forget(ctx);
}

export const readProgress = (db: Queryable, siteId: string) =>
  db.one<{ cursor: ChunkCursor | null; checkedAt: number | null; readKeys: string[] }>(
    `select chunk_cursor as cursor, checked_at as "checkedAt", read_keys as "readKeys"
     from radar_feeds where site_id = $1`,
    [siteId],
  );

export const saveCursor = (db: Queryable, siteId: string, cursor: ChunkCursor) =>
  db.run('update radar_feeds set chunk_cursor = $2 where site_id = $1', [siteId, cursor]);

export const markChecked = (db: Queryable, siteId: string, now: number) =>
  db.run('update radar_feeds set checked_at = $2 where site_id = $1', [siteId, new Date(now)]);

export const markFilled = (db: Queryable, siteId: string, now: number) =>
  db.run('update radar_feeds set filled_at = $2 where site_id = $1', [siteId, new Date(now)]);

/** Keeps the last 100, which is more than a loop can span. */
export const markKeyRead = (db: Queryable, siteId: string, key: string) =>
  db.run('update radar_feeds set read_keys = ($2::text || read_keys)[1:100] where site_id = $1', [
    siteId,
    key,
  ]);

export const noteNewSweeps = (db: Queryable, site: RadarSite, time: number) =>
  db.run(
    `insert into radar_feeds as feed (site_id, wanted_since, wanted_until, newest_at, site, revision)
     values ($1, $2, $2, $2, $3, 1)
     on conflict (site_id) do update set
       newest_at = greatest(feed.newest_at, $2), site = $3, revision = feed.revision + 1`,
    [site.id, new Date(time), site],
  );
