import { z } from 'zod';
import { nearbyStation, part, reading, stationChoice, tabEndpoint, trend } from './tab';

/** In m, m³, m³/s and m³/s. */
export const POOL_MEASURES = ['elevation', 'storage', 'release', 'inflow'] as const;
export type PoolMeasure = (typeof POOL_MEASURES)[number];

export const POOL_TREND_DAYS = 30;

const project = nearbyStation.extend({
  datum: z.string().nullable(),
  /** Says which pool, where a project reports no total. */
  storageLabel: z.string(),
  latest: z.partialRecord(z.enum(POOL_MEASURES), reading),
});
export type Reservoir = z.infer<typeof project>;

export const getReservoirs = tabEndpoint('reservoirs', {
  projects: part(stationChoice(project)),
  trends: part(z.partialRecord(z.enum(POOL_MEASURES), trend)),
});
export type Reservoirs = z.infer<typeof getReservoirs.reply>;
