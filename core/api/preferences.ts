import { z } from 'zod';
import { UNITS } from '../units';
import { endpoint } from './endpoint';

const oneOf = <T extends object>(table: T) => z.enum(Object.keys(table) as (keyof T & string)[]);

/** Ids are open, so that the server keeps those of cards and layers newer than itself. */
const ids = z.array(z.string().regex(/^[a-zA-Z][\w-]{0,39}$/, 'Not a card or layer id.')).max(64);

export const preferencesSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  /** Exceptions to `units`, such as knots with °C. */
  unitOverrides: z
    .object({
      temperature: oneOf(UNITS.temperature),
      wind: oneOf(UNITS.wind),
      rain: oneOf(UNITS.rain),
      snow: oneOf(UNITS.snow),
      distance: oneOf(UNITS.distance),
      height: oneOf(UNITS.height),
      hail: oneOf(UNITS.hail),
    })
    .partial(),
  clock: z.enum(['12h', '24h']),
  /** Cards that are not named follow those that are, in the app's own order. */
  cardOrder: ids,
  hiddenCards: ids,
  defaultLayers: ids,
  theme: z.enum(['system', 'light', 'dark']),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  units: 'metric',
  unitOverrides: {},
  clock: '24h',
  cardOrder: [],
  hiddenCards: ['astronomy', 'reservoirs', 'ocean', 'seasonal', 'history'],
  defaultLayers: ['radar'],
  theme: 'system',
};

export const getPreferences = endpoint({
  method: 'GET',
  path: '/preferences',
  access: 'account',
  reply: preferencesSchema,
});

/** Each key that is sent replaces the stored one whole. */
export const updatePreferences = endpoint({
  method: 'PATCH',
  path: '/preferences',
  access: 'account',
  body: preferencesSchema.partial(),
  reply: preferencesSchema,
});
