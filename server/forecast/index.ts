import { HOUR } from '../../core/clock';
import type { Feature } from '../platform/feature';
import { followedStations } from '../stations/store';
import { backtestCommand } from './backtest/command';
import { issueJob, retentionJob, tuneJob, tuneStationJob } from './jobs';
import { forecastRoutes, warmUp } from './routes';
import { newestWork } from './store';

export const forecast: Feature = {
  routes: forecastRoutes,
  warmUp,
  jobs: [issueJob, tuneJob, tuneStationJob, retentionJob],
  commands: backtestCommand,

  async status({ db, clock }) {
    if (!(await followedStations(db, clock.now())).length) return [];
    const { issuedAt, tunedAt } = await newestWork(db);
    return [
      { source: 'Forecasts at stations', newestAt: issuedAt, maxAgeMs: 14 * HOUR },
      { source: 'Daily tuning', newestAt: tunedAt, maxAgeMs: 27 * HOUR },
    ];
  },
};
