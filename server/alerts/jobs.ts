import { ALERT_LIFETIME, HISTORY_DAYS } from '../../core/alerts/rules';
import { DAY } from '../../core/clock';
import { defineJob } from '../platform/job';
import { deleteCellsBefore } from '../storms/cellStore';
import { scanRadar } from '../storms/scan';
import { saveScanProgress } from '../storms/scanStore';
import { raiseAlerts } from './raise';
import { deleteAlertsBefore } from './store';

/** Sent with every new sweep. If a run is lost, the next one covers its sweeps too. */
export const alertOnRadar = defineJob<{ siteId: string }>({
  name: 'alerts.scan-radar',
  timeLimitSeconds: 60,
  retryDelaySeconds: 1,
  concurrency: 4,
  async run(ctx, { siteId }) {
    const scan = await scanRadar(ctx, siteId);
    if (!scan) return;
    await raiseAlerts(ctx, scan.detections);
    await saveScanProgress(ctx.db, scan.progress);
  },
});

export const pruneAlerts = defineJob({
  name: 'alerts.retention',
  timeLimitSeconds: 600,
  everySeconds: 3600,
  async run({ db, clock }) {
    await deleteCellsBefore(db, clock.now() - 2 * ALERT_LIFETIME);
    await deleteAlertsBefore(db, clock.now() - HISTORY_DAYS * DAY);
  },
});
