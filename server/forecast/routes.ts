import { LRUCache } from 'lru-cache';
import { getConfidence, getForecast } from '../../core/api/forecast';
import { floorTo, SECOND } from '../../core/clock';
import { modulo } from '../../core/numbers';
import { expectedModels } from '../models/read';
import { requirePlace, type SavedPlace } from '../places/store';
import { perContext, type Context } from '../platform/context';
import { HttpProblem } from '../platform/errors';
import { GzippedReply } from '../platform/gzippedReply';
import { route } from '../platform/route';
import type { Settings } from '../platform/settings';
import { confidenceReply, forecastReply, type PlaceForecast } from './replies';
import { forecastSite } from './siteForecast';

/** A reply made again from the same data has the same ETag, so this only bounds how stale one is. */
const REUSE_PERIOD = 30 * SECOND;

function isInKeptArea({ MODEL_AREA: area }: Settings, { lat, lon }: SavedPlace): boolean {
  if (!area) return true;
  const width = modulo(area.east - area.west, 360) || 360;
  return lat >= area.south && lat <= area.north && modulo(lon - area.west, 360) <= width;
}

async function forecastPlace(ctx: Context, place: SavedPlace): Promise<PlaceForecast> {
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

const recentReplies = perContext(
  (ctx) =>
    new LRUCache<string, GzippedReply, SavedPlace>({
      max: 2000,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: place }) =>
        GzippedReply.json(forecastReply(await forecastPlace(ctx, place))),
    }),
);

export const forecastRoutes = [
  route(getForecast, async (ctx, { user, params }) => {
    const place = await requirePlace(ctx, user, params.id);
    const key = `${place.id} ${place.lat} ${place.lon} ${floorTo(ctx.clock.now(), REUSE_PERIOD)}`;
    return recentReplies(ctx).forceFetch(key, { context: place });
  }),

  route(getConfidence, async (ctx, { user, params, query }) => {
    const place = await requirePlace(ctx, user, params.id);
    return confidenceReply(await forecastPlace(ctx, place), query.field, query.date);
  }),
];
