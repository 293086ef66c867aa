import type { DevFeature } from '../server/devFeature';
import { accuracy } from './accuracy';
import { alerts } from './alerts';
import { billing } from './billing';
import { forecast } from './forecast';
import { history } from './history';
import { maps } from './maps';
import { models } from './models';
import { outdoors } from './outdoors';
import { radar } from './radar';

/** In the order in which they are seeded. */
export const devFeatures = {
  billing,
  models,
  forecast,
  accuracy,
  maps,
  radar,
  alerts,
  history,
  outdoors,
} satisfies Record<string, DevFeature>;

export type DevFeatureName = keyof typeof devFeatures;
