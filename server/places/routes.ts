import type { RequestOf } from '../../core/api/endpoint';
import * as api from '../../core/api/places';
import type { Context } from '../platform/context';
import { route } from '../platform/route';
import { searchPlaces } from './search';
import { siteAt } from './site';
import {
  placesOf,
  removePlace,
  requirePlace,
  savePlace,
  setPlaceName,
  setPlaceOrder,
  type SavedPlace,
} from './store';
import { offsetIn } from './zones';

const describe = ({ clock }: Context, place: SavedPlace): api.Place => ({
  ...place,
  utcOffsetMin: offsetIn(place.timeZone, clock.now()),
});

export async function addPlaceFor(
  ctx: Context,
  userId: string,
  { name, isCurrent = false, ...point }: RequestOf<typeof api.addPlace>['body'],
): Promise<api.Place> {
  const site = siteAt(point);
  const place = await savePlace(ctx, userId, { ...site, name: name ?? site.name }, isCurrent);
  // The place is saved whatever happens here; the features' own rounds will find it too.
  await Promise.all(ctx.features.map((feature) => feature.onPlaceSaved?.(ctx, place))).catch(
    (err: unknown) => ctx.log.warn({ err }, 'Could not start following a new place'),
  );
  return describe(ctx, place);
}

export const placeRoutes = [
  route(api.listPlaces, async (ctx, { user }) =>
    (await placesOf(ctx, user)).map((place) => describe(ctx, place)),
  ),

  route(api.searchPlaces, async (_ctx, { query }) => searchPlaces(query.q)),

  route(api.addPlace, (ctx, { user, body, res }) => {
    res.status(201);
    return addPlaceFor(ctx, user.id, body);
  }),

  route(api.reorderPlaces, async (ctx, { user, body }) =>
    (await setPlaceOrder(ctx.db, user.id, body.ids)).map((place) => describe(ctx, place)),
  ),

  route(api.getPlace, async (ctx, { user, params }) =>
    describe(ctx, await requirePlace(ctx, user, params.id)),
  ),

  route(api.renamePlace, async (ctx, { user, params, body }) =>
    describe(ctx, await setPlaceName(ctx.db, user.id, params.id, body.name)),
  ),

  route(api.deletePlace, (ctx, { user, params }) => removePlace(ctx.db, user.id, params.id)),
];
