import type { Feature } from '../platform/feature';
import { placeRoutes } from './routes';
import { loadPlaceList } from './search';
import { listPlacesOf } from './store';

export const places: Feature = {
  routes: placeRoutes,
  warmUp: loadPlaceList,
  exportUser: async ({ db }, userId) => ({ places: await listPlacesOf(db, userId) }),
};
