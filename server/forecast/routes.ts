import { getConfidence, getForecast, type Forecast } from '../../core/api/forecast';
import { floorTo, SECOND } from '../../core/clock';
import { modulo } from '../../core/numbers';
import { expectedModels } from '../models/read';
import { requirePlace } from '../places/store';
import type { Context } from '../platform/context';
import { passingCache } from '../platform/passingCache';
import { HttpProblem } from '../platform/errors';
import { GzippedReply } from '../platform/gzippedReply';
import { route } from '../platform/route';
import type { Settings } from '../platform/settings';
import { confidenceReply, forecastReply, type PlaceForecast } from './replies';
import { forecastSite } from './siteForecast';

type Place = PlaceForecast['place'];

/** A reply made again from the same data has the same ETag, so this only bounds how stale one is. */
const REUSE_PERIOD = 30 * SECOND;

function isInKeptArea({ MODEL_AREA: area }: Settings, { lat, lon }: Place): boolean {
  if (!area) return true;
  const width = modulo(area.east - area.west, 360) || 360;
  return lat >= area.south && lat <= area.north && modulo(lon - area.west, 360) <= width;
}

async function forecastPlace(ctx: Context, place: Place): Promise<PlaceForecast> {
  const forecast = await forecastSite(ctx.db, place, ctx.clock.now());
  if (forecast) {
    const expected = forecast.isFromGrids ? expectedModels(ctx.settings, place) : [];
    return { ...forecast, place, expected };
  }
  throw isInKeptArea(ctx.settings, place)
    ? new HttpProblem(503, 'The weather models haven’t arrived yet. Try again in a few minutes.', {
        code: 'no-model-data',
      })
    : new HttpProblem(404, 'This place is outside the area that this server forecasts.', {
        code: 'not-covered',
      });
}

const ANY_PLACE = { id: '', lat: 39, lon: -95, elevationM: 300, timeZone: 'America/Chicago' };

/** Loads the model catalogue and the zone tables, and compiles the blend, before a user waits on it. */
export async function warmUp(ctx: Context): Promise<void> {
  // With no model stored yet there is nothing to warm, and a real failure shows on a real request.
  await forecastPlace(ctx, ANY_PLACE)
    .then(forecastReply)
    .catch(() => {});
}

const reuseKey = ({ clock }: Context, { lat, lon, elevationM, timeZone }: Place) =>
  `${lat} ${lon} ${elevationM} ${timeZone} ${floorTo(clock.now(), REUSE_PERIOD)}`;

/** Everyone who saved a town has the same point, and their replies differ only in the place's id. */
const recentPoints = passingCache<Forecast, Place>(REUSE_PERIOD, (ctx) => ({
  max: 200,
  fetchMethod: async (_key, _stale, { context: place }) =>
    forecastReply(await forecastPlace(ctx, place)),
}));

const recentReplies = passingCache<GzippedReply, Place>(REUSE_PERIOD, (ctx) => ({
  max: 2000,
  async fetchMethod(_key, _stale, { context: place }) {
    const shared = await recentPoints(ctx).forceFetch(reuseKey(ctx, place), { context: place });
    return GzippedReply.json({ ...shared, placeId: place.id });
  },
}));

export const forecastRoutes = [
  route(getForecast, async (ctx, { user, params }) => {
    const place = await requirePlace(ctx, user, params.id);
    return recentReplies(ctx).forceFetch(`${place.id} ${reuseKey(ctx, place)}`, { context: place });
  }),

  route(getConfidence, async (ctx, { user, params, query }) => {
    const place = await requirePlace(ctx, user, params.id);
    return confidenceReply(await forecastPlace(ctx, place), query.field, query.date);
  }),
];
