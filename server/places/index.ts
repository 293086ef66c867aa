import type { Feature } from '../platform/feature';
import { placeRoutes } from './routes';
import { listPlacesOf } from './store';

export const places: Feature = {
  routes: placeRoutes,
  exportUser: async ({ db }, userId) => ({ places: await listPlacesOf(db, userId) }),
};
