import { hailSeverity } from '../../core/alerts/rules';
import { destination } from '../../core/geo';
import { modulo } from '../../core/numbers';
import { alertOnRadar } from '../../server/alerts/jobs';
import { raiseAlerts } from '../../server/alerts/raise';
import { listAlertsOf } from '../../server/alerts/routes';
import { watchedPlacesOf } from '../../server/alerts/settingsStore';
import { refreshWarnings } from '../../server/alerts/warnings';
import { notFound } from '../../server/platform/errors';
import { route } from '../../server/platform/route';
import { wantedFeeds } from '../../server/radar/feeds';
import { answerWarnings } from '../sample/officialWarnings';
import type { DevFeature } from '../server/devFeature';
import { fireDetection } from '../stubbedDetection';

const fireDetectionRoute = route(fireDetection, async (ctx, { user, body }) => {
  const [place] = await watchedPlacesOf(ctx.db, user.id);
  if (!place) throw notFound('place');
  const { type, hailMm, speedMs, bearingDeg, headingDeg = bearingDeg + 180 } = body;
  await raiseAlerts(ctx, [
    {
      type,
      ...destination(place, bearingDeg, body.distanceKm),
      severity: type === 'hail' ? hailSeverity(hailMm) : body.severity,
      maxHailMm: type === 'hail' ? hailMm : null,
      motion: speedMs === null ? null : { speedMs, headingDeg: modulo(headingDeg, 360) },
      seenAt: ctx.clock.now(),
    },
  ]);
  return listAlertsOf(ctx, user.id);
});

export const alerts: DevFeature = {
  answer: answerWarnings,
  routes: [fireDetectionRoute],

  /** Searches whatever radar has been seeded. */
  async seed(ctx) {
    const { signal } = new AbortController();
    await refreshWarnings.run(ctx, undefined, signal);
    for (const { siteId } of await wantedFeeds(ctx))
      await alertOnRadar.run(ctx, { siteId }, signal);
  },
};
