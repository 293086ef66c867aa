import { isQuietAt } from '../../core/alerts/quietHours';
import { ALERT_LIFETIME, GROUPING_WINDOW, rankOf, sighting } from '../../core/alerts/rules';
import { notificationFor } from '../../core/alerts/wording';
import type { StormAlert } from '../../core/api/alerts';
import { DEFAULT_PREFERENCES } from '../../core/api/preferences';
import { toLocalIso } from '../../core/localTime';
import { unitsFor } from '../../core/units';
import { offsetIn } from '../places/zones';
import type { AlertRow } from './store';

const isFresh = (seenAt: number, now: number) => now - seenAt <= GROUPING_WINDOW;

const isHushed = ({ severity, quietHours, userZone }: AlertRow, now: number) =>
  severity !== 'high' && quietHours !== null && isQuietAt(quietHours, now, offsetIn(userZone, now));

export function describeAlert(row: AlertRow, now: number): StormAlert {
  const { type, lat, lon, motion, placeId, placeName } = row;
  const expiresAt = Math.min(row.seenAt + ALERT_LIFETIME, row.replacedAt ?? Infinity);
  const isOver = now >= expiresAt || row.replacedAt !== null;
  const [severity, maxHailMm] = isOver
    ? [row.worst, row.worstHailMm]
    : [row.severity, row.maxHailMm];
  const offsetMin = offsetIn(row.placeZone, row.seenAt);
  const alert: Omit<StormAlert, 'notification'> = {
    id: String(row.id),
    cellId: String(row.cellId),
    ...{ type, lat, lon, severity, maxHailMm, motion, placeId, placeName },
    ...sighting({ lat: row.placeLat, lon: row.placeLon }, row, motion),
    detectedAt: toLocalIso(row.detectedAt, offsetMin),
    lastSeenAt: toLocalIso(row.seenAt, offsetMin),
    expiresAt: toLocalIso(expiresAt, offsetMin),
    state: row.isDismissed ? 'dismissed' : isOver ? 'expired' : 'active',
  };
  const notifies = alert.state === 'active' && isFresh(row.seenAt, now) && !isHushed(row, now);
  if (!notifies) return { ...alert, notification: null };
  const units = unitsFor({ ...DEFAULT_PREFERENCES, ...row.preferences });
  // The id changes only when the severity rises, which is when a group notifies again.
  const id = `${row.id}-${row.rises}`;
  return { ...alert, notification: { id, ...notificationFor(alert, units, now) } };
}

/** Among active alerts, those still on radar lead, then the more severe, then the nearer. */
export function describeAlerts(newestFirst: AlertRow[], now: number): StormAlert[] {
  const alerts = newestFirst.map((row) => describeAlert(row, now));
  const freshness = (alert: StormAlert) => Number(isFresh(Date.parse(alert.lastSeenAt), now));
  const active = alerts
    .filter(({ state }) => state === 'active')
    .sort(
      (a, b) =>
        freshness(b) - freshness(a) ||
        rankOf(b.severity) - rankOf(a.severity) ||
        a.distanceKm - b.distanceKm,
    );
  return [...active, ...alerts.filter(({ state }) => state !== 'active')];
}
