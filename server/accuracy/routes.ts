import { getAccuracy } from '../../core/api/accuracy';
import { roundTo } from '../../core/numbers';
import { localIso } from '../places/zones';
import { requirePlace } from '../places/store';
import { route } from '../platform/route';
import { NWS_COUNTRIES } from '../providers/nws/points';
import { stationOf } from '../stations/choice';
import { readScores } from './store';

export const accuracyRoute = route(getAccuracy, async (ctx, { user, params }) => {
  const place = await requirePlace(ctx, user, params.id);
  const nearby = await stationOf(ctx.db, place);
  if (!nearby) return { station: null, hasOfficial: false, scoredAt: null, days: 0, stats: [] };

  const { id, name, country } = nearby.station;
  const stored = await readScores(ctx.db, id);
  const scores = stored?.scores ?? [];
  return {
    station: { id, name, distanceKm: roundTo(nearby.distanceKm, 1) },
    hasOfficial: NWS_COUNTRIES.includes(country ?? ''),
    scoredAt: stored ? localIso(stored.scoredAt, place.timeZone) : null,
    days: Math.max(0, ...scores.map(({ days }) => days)),
    stats: scores.map((score) => ({ placeId: place.id, ...score })),
  };
});
