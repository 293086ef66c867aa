import { greatest } from 'd3-array';
import { SILENT_AFTER_MS, type RadarLoop, type RadarSite } from '../../core/api/radar';
import { MINUTE } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import type { Context } from '../platform/context';
import { feedsBySite, type Feed } from './feeds';
import { sitesByView } from './sightLines';
import { isRetired } from './sites';

// With no worker running, a radar must not seem to be loading for ever.
const LONGEST_LOADING = 2 * MINUTE;

export interface Coverage extends Pick<RadarLoop, 'state' | 'site' | 'silentSite'> {
  newestAt: number | null;
  feed?: Feed;
  /** The radar in use and the silent ones nearer than it, which may come back. */
  neededSiteIds: string[];
  /** What the choice was made from. */
  feeds: readonly Feed[];
}

function stateOf(feed: Feed | undefined, now: number): Coverage['state'] {
  if (!feed) return 'loading';
  if (feed.newestAt !== null && now - feed.newestAt < SILENT_AFTER_MS) return 'live';
  // The live bucket alone cannot tell: a volume that has just begun has no sweep yet.
  const isUnasked = Math.min(feed.checkedAt ?? 0, feed.filledAt ?? 0) < feed.wantedSince;
  return isUnasked && now - feed.wantedSince < LONGEST_LOADING ? 'loading' : 'stale';
}

/** The first of these radars that is not silent; if all are, the one heard from last. */
export function chooseRadar(sites: RadarSite[], feeds: readonly Feed[], now: number): Coverage {
  const options = sites
    .map((listed) => {
      const feed = feeds.find(({ siteId }) => siteId === listed.id);
      const newestAt = feed?.newestAt ?? null;
      return { site: feed?.site ?? listed, state: stateOf(feed, now), newestAt, feed };
    })
    .filter(({ site, state }) => state === 'live' || !isRetired(site.id));
  const usable = options.find(({ state }) => state !== 'stale');
  const chosen = usable ?? greatest(options, ({ newestAt }) => newestAt ?? 0);
  if (!chosen) {
    return {
      state: 'uncovered',
      site: null,
      silentSite: null,
      newestAt: null,
      neededSiteIds: [],
      feeds,
    };
  }
  const needed = usable ? options.slice(0, options.indexOf(usable) + 1) : options;
  return {
    ...chosen,
    silentSite: chosen === options[0] ? null : (options[0]?.site ?? null),
    neededSiteIds: needed.map(({ site }) => site.id),
    feeds,
  };
}

/** The needed radars that nobody has asked to follow past a time. */
export const lapsingBy = ({ neededSiteIds, feeds }: Coverage, time: number): string[] =>
  neededSiteIds.filter(
    (id) => !feeds.some((feed) => feed.siteId === id && feed.wantedUntil > time),
  );

/** Which radar serves a point, and how fresh it is. */
export async function radarWatching(
  ctx: Context,
  point: LatLon,
  preferredSiteId?: string,
): Promise<Coverage> {
  const isPreferred = ({ id }: RadarSite) => Number(id === preferredSiteId);
  const sites = sitesByView(point).sort((a, b) => isPreferred(b) - isPreferred(a));
  const known = await feedsBySite.get(ctx);
  const feeds = sites.flatMap(({ id }) => known.get(id) ?? []);
  return chooseRadar(sites, feeds, ctx.clock.now());
}
