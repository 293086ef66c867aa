import { z } from 'zod';
import { SEVERITIES, THREAT_TYPES } from '../core/alerts/rules';
import { stormAlertSchema } from '../core/api/alerts';
import { endpoint } from '../core/api/endpoint';

const stub = z.object({
  type: z.enum(THREAT_TYPES).default('hail'),
  /** From the caller's first watched place. */
  distanceKm: z.number().min(0).max(500).default(20),
  bearingDeg: z.number().default(225),
  hailMm: z.number().min(1).max(200).default(45),
  /** For rotation. That of hail follows from its size. */
  severity: z.enum(SEVERITIES).default('moderate'),
  /** Null for a cell whose motion is not known. */
  speedMs: z.number().min(0).max(60).nullable().default(12),
  /** Straight at the place by default. */
  headingDeg: z.number().optional(),
});
export type DetectionStub = z.input<typeof stub>;

/** Under /dev. Puts a made-up detection through the real rules, and gives the caller's alerts. */
export const fireDetection = endpoint({
  method: 'POST',
  path: '/alerts/detection',
  access: 'weather',
  body: stub,
  reply: z.array(stormAlertSchema),
});
