import type { Feature } from '../platform/feature';
import { queryCommands } from './commands';
import { listPresetsOf } from './presets';
import { queryRoutes } from './routes';

export const query: Feature = {
  routes: queryRoutes,
  commands: queryCommands,
  exportUser: async ({ db }, userId) => ({ presets: await listPresetsOf(db, userId) }),
};
