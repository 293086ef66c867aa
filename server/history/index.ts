import { min } from 'd3-array';
import { DAY } from '../../core/clock';
import type { Feature } from '../platform/feature';
import { ghcnClient } from '../providers/ghcn/client';
import { historyCommands } from './commands';
import { importHistory, keepHistoryCurrent, KEPT_CURRENT_FOR } from './jobs';
import { statesUsedSince } from './store';

export const history: Feature = {
  jobs: [importHistory, keepHistoryCurrent],
  commands: historyCommands,
  refetchableTables: ['history_files'],

  /** The stalest of the records in use. With none in use, nothing can be late. */
  async status({ db, clock }) {
    const inUse = await statesUsedSince(db, clock.now() - KEPT_CURRENT_FOR);
    const records = inUse.filter(({ key }) => key.startsWith('days/'));
    if (!records.length) return [];
    return [
      {
        source: 'GHCN-Daily',
        newestAt: min(records, ({ fetchedAt }) => fetchedAt) ?? null,
        maxAgeMs: 2 * DAY,
      },
    ];
  },

  providerChecks: [
    { provider: 'GHCN-Daily', run: async (ctx) => String(await ghcnClient(ctx).version()) },
    {
      provider: 'GHCNh',
      run: async (ctx) => `${(await ghcnClient(ctx).hourlyStations())?.length} stations listed`,
    },
  ],
};
