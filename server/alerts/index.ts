import { ALERT_LIFETIME, HISTORY_DAYS, WARNINGS_SILENCE } from '../../core/alerts/rules';
import { DAY } from '../../core/clock';
import type { Feature } from '../platform/feature';
import { defineJob } from '../platform/job';
import { fetchWarnings } from '../providers/nws/warnings';
import { deleteCellsBefore } from '../storms/cellStore';
import { deliverAlerts } from './delivery';
import { describeAlerts } from './describe';
import { raiseAlertsFor } from './raise';
import { alertRoutes } from './routes';
import { readAlertSettings } from './settingsStore';
import { alertsOf, deleteAlertsBefore } from './store';
import { refreshWarnings, warningsCheckedAt } from './warnings';

export const pruneAlerts = defineJob({
  name: 'prune-alerts',
  timeLimitSeconds: 600,
  everySeconds: 3600,
  async run({ db, clock }) {
    await deleteCellsBefore(db, clock.now() - 2 * ALERT_LIFETIME);
    await deleteAlertsBefore(db, clock.now() - HISTORY_DAYS * DAY);
  },
});

export const alerts: Feature = {
  routes: alertRoutes,
  jobs: [deliverAlerts, refreshWarnings, pruneAlerts],
  onPlaceSaved: (ctx, { userId }) => raiseAlertsFor(ctx, userId),

  status: async ({ db }) => [
    { source: 'NWS warnings', newestAt: await warningsCheckedAt(db), maxAgeMs: WARNINGS_SILENCE },
  ],

  providerChecks: [
    {
      provider: 'NWS warnings',
      async run(ctx) {
        const { warnings, unreadable } = await fetchWarnings(ctx);
        if (unreadable) throw new Error(`${unreadable} warnings could not be read`);
        return `${warnings.length} storm warnings in force`;
      },
    },
  ],

  exportUser: async ({ db, clock }, userId) => ({
    alertSettings: await readAlertSettings(db, userId),
    alerts: describeAlerts(await alertsOf(db, userId, null), clock.now()),
  }),
};
