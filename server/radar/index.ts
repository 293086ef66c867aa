import { SILENT_AFTER_MS } from '../../core/api/radar';
import { HOUR, toIso } from '../../core/clock';
import type { Feature } from '../platform/feature';
import { findNewestVolume, listArchive } from '../providers/nexrad';
import { wantedFeeds } from './feeds';
import {
  backfillRadarJob,
  chooseRadarsJob,
  expireRadarJob,
  followRadarJob,
  pollRadarsJob,
  watchFromPlace,
} from './jobs';
import { radarRoutes } from './routes';

const CHECKED_SITE = 'KTLX';

function describeNewest(volume?: { volumeStart: number } | null): string {
  if (!volume) throw new Error(`It lists no recent volume of ${CHECKED_SITE}.`);
  return `${CHECKED_SITE}'s newest volume began at ${toIso(volume.volumeStart)}`;
}

export const radar: Feature = {
  routes: radarRoutes,
  jobs: [chooseRadarsJob, pollRadarsJob, followRadarJob, backfillRadarJob, expireRadarJob],
  refetchableTables: ['radar_feeds', 'radar_sweeps*', 'radar_tiles'],
  onPlaceSaved: watchFromPlace,
  status: async (ctx) =>
    (await wantedFeeds(ctx)).map(({ siteId, newestAt }) => ({
      source: `Radar ${siteId}`,
      newestAt,
      maxAgeMs: SILENT_AFTER_MS,
    })),
  providerChecks: [
    {
      provider: 'NEXRAD live chunks',
      run: async (ctx) => describeNewest(await findNewestVolume(ctx, CHECKED_SITE)),
    },
    {
      provider: 'NEXRAD archive',
      run: async (ctx) =>
        describeNewest((await listArchive(ctx, CHECKED_SITE, ctx.clock.now() - 6 * HOUR)).at(-1)),
    },
  ],
};
