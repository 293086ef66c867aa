import { GROUPING_WINDOW, WARNINGS_SILENCE } from '../../core/alerts/rules';
import { SILENT_AFTER_MS } from '../../core/api/radar';
import type { Feature } from '../platform/feature';
import { fetchWarnings } from '../providers/nws/warnings';
import { wantedFeeds } from '../radar/feeds';
import { addInspectRadar } from '../storms/inspectCommand';
import { newestScanAt } from '../storms/scanStore';
import { deliverAlerts } from './delivery';
import { describeAlerts } from './describe';
import { alertOnRadar, pruneAlerts } from './jobs';
import { alertOnePlace, raiseAlertsFor } from './raise';
import { alertRoutes } from './routes';
import { readAlertSettings } from './settingsStore';
import { allAlertsOf } from './store';
import { refreshWarnings, warningsWithin } from './warnings';

export const alerts: Feature = {
  routes: alertRoutes,
  refetchableTables: ['official_warnings', 'official_warnings_check', 'storm_scans'],
  commands: addInspectRadar,
  jobs: [alertOnRadar, alertOnePlace, deliverAlerts, refreshWarnings, pruneAlerts],
  onPlaceSaved: (ctx, { userId }) => raiseAlertsFor(ctx, userId),

  async onSweepsStored({ clock, queue }, { siteId, time }, tx) {
    if (clock.now() - time <= GROUPING_WINDOW) await queue.send(alertOnRadar, { siteId }, { tx });
  },

  async status(ctx) {
    const { db } = ctx;
    const warnings = {
      source: 'NWS warnings',
      newestAt: (await warningsWithin(ctx, null)).checkedAt,
      maxAgeMs: WARNINGS_SILENCE,
    };
    const detection = {
      source: 'Storm detection',
      newestAt: await newestScanAt(db),
      maxAgeMs: SILENT_AFTER_MS,
    };
    return (await wantedFeeds(ctx)).length ? [detection, warnings] : [warnings];
  },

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
    alerts: describeAlerts(await allAlertsOf(db, userId), clock.now()),
  }),
};
