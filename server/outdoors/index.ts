import { groups, max } from 'd3-array';
import { DAY, HOUR } from '../../core/clock';
import type { Feature, ProviderCheck } from '../platform/feature';
import { fetchTides } from '../providers/outdoors/coops';
import { fetchOutlook } from '../providers/outdoors/cpc';
import { fetchSeaNormals } from '../providers/outdoors/ersst';
import { fetchLatestReports } from '../providers/outdoors/ndbc';
import type { Access } from '../providers/outdoors/reply';
import { fetchKp } from '../providers/outdoors/swpc';
import { fetchProjects } from '../providers/outdoors/usace';
import { outdoorCommands } from './commands';
import { describeFeed } from './feeds';
import { FOLLOWED_FOR, refreshFeed, tendFeeds } from './jobs';
import { outdoorRoutes } from './routes';
import { choicesOfUser, feedsUsedSince } from './store';

const BOSTON_HARBOR = '8443970';

const counting = (
  provider: string,
  what: string,
  fetch: (access: Access) => Promise<unknown[]>,
): ProviderCheck => ({
  provider,
  run: async (ctx) => `${(await fetch({ ...ctx, now: ctx.clock.now() })).length} ${what}`,
});

export const outdoors: Feature = {
  routes: outdoorRoutes,
  jobs: [refreshFeed, tendFeeds],
  commands: outdoorCommands,
  refetchableTables: ['outdoor_feeds'],
  exportUser: async ({ db }, userId) => ({ stationChoices: await choicesOfUser(db, userId) }),

  /** Only sources in use can be late. One station's missing file doesn't make its source so. */
  async status({ db, clock }) {
    const followed = (await feedsUsedSince(db, clock.now() - FOLLOWED_FOR)).flatMap(
      ({ key, fetchedAt }) => {
        const kind = describeFeed(key);
        return kind ? { ...kind, fetchedAt } : [];
      },
    );
    return groups(followed, ({ source }) => source).map(([source, feeds]) => ({
      source,
      newestAt: max(feeds, ({ fetchedAt }) => fetchedAt) ?? null,
      maxAgeMs: (feeds[0]?.lifetime ?? 0) + HOUR,
    }));
  },

  providerChecks: [
    counting('SWPC', 'Kp periods', fetchKp),
    counting('USACE', 'projects', fetchProjects),
    counting('CO-OPS', 'highs and lows at Boston', (access) =>
      fetchTides(access, BOSTON_HARBOR, 'hilo', access.now / DAY, access.now / DAY),
    ),
    counting('NDBC', 'stations reporting', fetchLatestReports),
    counting('ERSST', 'sea cells', fetchSeaNormals),
    counting(
      'CPC',
      'areas in the next temperature outlook',
      async (access) => (await fetchOutlook(access, 0)).temp,
    ),
  ],
};
