import { z } from 'zod';
import { HOUR } from '../../clock';
import { placeDaySchema } from '../../outdoors/placeDay';
import { isoTime } from '../fields';
import { measured, part, tabEndpoint } from './tab';

/** When a body climbs and sinks through an altitude. Null if it doesn't on that day. */
const crossings = z.object({ rise: isoTime.nullable(), set: isoTime.nullable() });
export type Crossings = z.infer<typeof crossings>;

const course = crossings.extend({
  allDay: z.enum(['up', 'down']).nullable(),
  /** On the meridian, where it stands highest. */
  transit: isoTime.nullable(),
  /** In degrees, evenly spaced from midnight to midnight. */
  altitudes: z.array(z.number()),
});
export type Course = z.infer<typeof course>;

const skyDay = placeDaySchema.extend({
  sun: course.extend({ daylightSeconds: z.number() }),
  light: z.object({
    golden: crossings,
    blue: crossings,
    civil: crossings,
    nautical: crossings,
    astronomical: crossings,
  }),
  /** At midday. `phaseDeg` is 0 at new moon and 180 at full. */
  moon: course.extend({ phaseDeg: z.number(), litPercent: z.number(), distanceKm: z.number() }),
});
export type SkyDay = z.infer<typeof skyDay>;

export const KP_PERIOD = 3 * HOUR;
export const KP_KINDS = ['observed', 'estimated', 'predicted'] as const;
/** `time` is the period's start. */
const kpPeriod = z.object({ time: isoTime, kp: measured, kind: z.enum(KP_KINDS) });
export type KpPeriod = z.infer<typeof kpPeriod>;

/** NOAA's scales from 0 to 5: geomagnetic storms, radio blackouts and radiation storms. */
const stormLevels = z.object({ G: measured, R: measured, S: measured });

const bulletin = z.object({
  kind: z.enum(['watch', 'warning', 'alert']),
  headline: z.string(),
  /** Such as "G2". */
  scale: z.string(),
  issuedAt: isoTime,
  until: isoTime,
  /** A watch's highest storm level on each UTC day. */
  days: z.array(z.object({ date: z.iso.date(), level: z.number() })),
  aurora: z.string().nullable(),
});
export type Bulletin = z.infer<typeof bulletin>;

export const getAstronomy = tabEndpoint('astronomy', {
  days: z.array(skyDay),
  /** From the first day on. 0 is new moon, 2 full. */
  quarters: z.array(z.object({ quarter: z.number(), time: isoTime })),
  magneticLatitude: z.number(),
  kp: part(z.array(kpPeriod)),
  scales: part(z.object({ time: isoTime, now: stormLevels, pastDay: stormLevels })),
  bulletins: part(z.array(bulletin)),
});
export type Astronomy = z.infer<typeof getAstronomy.reply>;
