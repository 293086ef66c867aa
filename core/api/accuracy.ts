import { z } from 'zod';
import { endpoint } from './endpoint';
import { idParams, isoTime } from './fields';

/** Scores stay hidden until this many days count. */
export const DAYS_NEEDED = 3;
/** A day counts with this many observed hours. */
export const HOURS_NEEDED = 18;

export const SCORED_FIELDS = ['temp', 'precip'] as const;
export const WINDOWS = ['7d', '30d'] as const;
export const WINDOW_DAYS = { '7d': 7, '30d': 30 } as const;

const errors = { appMae: z.number().nullable(), officialMae: z.number().nullable() };

const accuracyStat = z.object({
  placeId: z.uuid(),
  field: z.enum(SCORED_FIELDS),
  window: z.enum(WINDOWS),
  /** With too few, the errors are null and the lists empty. */
  days: z.number(),
  ...errors,
  /** Ours against the official forecast. */
  verdict: z.enum(['better', 'same', 'worse']).nullable(),
  /** The longest lead scored. */
  leadDays: z.number(),
  /** The share of hours that fell inside our band. */
  bandCover: z.number().nullable(),
  byLead: z.array(z.object({ leadDay: z.number(), ...errors })),
  /** Every date from the first that counts to the last. */
  byDay: z.array(z.object({ date: z.iso.date(), ...errors })),
  /** Each raw model, with our error over just the hours that it reaches. */
  models: z.array(
    z.object({ model: z.string(), mae: z.number(), appMae: z.number(), leadDays: z.number() }),
  ),
});

const accuracy = z.object({
  station: z.object({ id: z.string(), name: z.string(), distanceKm: z.number() }).nullable(),
  /** Whether the National Weather Service forecasts for the station. */
  hasOfficial: z.boolean(),
  scoredAt: isoTime.nullable(),
  /** How many of the last 30 days count. */
  days: z.number(),
  stats: z.array(accuracyStat),
});

export type Accuracy = z.infer<typeof accuracy>;
export type AccuracyStat = z.infer<typeof accuracyStat>;

export const getAccuracy = endpoint({
  method: 'GET',
  path: '/places/:id/accuracy',
  access: 'weather',
  params: idParams,
  reply: accuracy,
});
