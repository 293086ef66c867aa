import { accounts } from './accounts';
import { accuracy } from './accuracy';
import { alerts } from './alerts';
import { forecast } from './forecast';
import { history } from './history';
import { maps } from './maps';
import { models } from './models';
import { operations } from './operations';
import { outdoors } from './outdoors';
import { places } from './places';
import { query } from './query';
import { radar } from './radar';
import { stations } from './stations';
import { terrain } from './terrain';
import { translate } from './translate';
import type { Feature } from './platform/feature';

export const features: readonly Feature[] = [
  accounts,
  places,
  terrain,
  models,
  stations,
  forecast,
  accuracy,
  maps,
  radar,
  alerts,
  history,
  query,
  translate,
  outdoors,
  operations,
];
