import { z } from 'zod';
import { QUIET_HOURS_FORM, readQuietHours, writeQuietHours } from '../alerts/quietHours';
import { RADIUS_KM, SEVERITIES, THREAT_TYPES } from '../alerts/rules';
import { endpoint } from './endpoint';
import { isoTime, latitude, longitude, positionQuery } from './fields';
import { MAX_PLACES } from './places';

const position = z.object({ lat: latitude, lon: longitude });

const cellFacts = position.extend({
  type: z.enum(THREAT_TYPES),
  severity: z.enum(SEVERITIES),
  maxHailMm: z.number().nullable(),
  /** Null until the storm has been seen twice. The heading is where it moves to. */
  motion: z.object({ speedMs: z.number(), headingDeg: z.number() }).nullable(),
  lastSeenAt: isoTime,
});

/** Severity and hail size are the recent worst, and once over the worst of all. Times are the place's. */
export const stormAlertSchema = cellFacts.extend({
  id: z.string(),
  cellId: z.string(),
  placeId: z.uuid(),
  /** Null for the device's own position, while that is recent. */
  placeName: z.string().nullable(),
  distanceKm: z.number(),
  /** From the place to the cell. */
  bearingDeg: z.number(),
  /** Distance ÷ speed, counted from `lastSeenAt`. */
  etaMin: z.number().int().nullable(),
  approaching: z.boolean().nullable(),
  detectedAt: isoTime,
  expiresAt: isoTime,
  state: z.enum(['active', 'expired', 'dismissed']),
  /** Set while the alert should notify. A device shows each id once. */
  notification: z.object({ id: z.string(), title: z.string(), body: z.string() }).nullable(),
});
export type StormAlert = z.infer<typeof stormAlertSchema>;

/** Active alerts, the most pressing first, then past ones, the newest first. */
export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  access: 'weather',
  reply: z.array(stormAlertSchema),
});

/** `severity` is what the user saw: an alert that has worsened since stays active. */
export const dismissAlert = endpoint({
  method: 'POST',
  path: '/alerts/:id/dismiss',
  access: 'weather',
  params: z.object({ id: z.string().regex(/^\d{1,15}$/, 'Not an id.') }),
  query: z.object({ severity: z.enum(SEVERITIES).optional() }),
});

const RADIUS_FORM = `Choose a whole number from ${RADIUS_KM.min} to ${RADIUS_KM.max} km.`;

const alertSettingsSchema = z.object({
  userId: z.uuid(),
  radiusKm: z.int(RADIUS_FORM).min(RADIUS_KM.min, RADIUS_FORM).max(RADIUS_KM.max, RADIUS_FORM),
  hail: z.boolean(),
  rotation: z.boolean(),
  /** "22:00-07:00" */
  quietHours: z
    .string()
    .max(40, QUIET_HOURS_FORM)
    .transform((text, check) => {
      const hours = readQuietHours(text);
      if (!hours) check.addIssue(QUIET_HOURS_FORM);
      return hours ? writeQuietHours(hours) : z.NEVER;
    })
    .nullable(),
  email: z.boolean(),
  /** Saved places that the user has switched on. */
  placeIds: z.array(z.uuid()).max(MAX_PLACES + 1),
  /** The place that the app shows, sent by a device that has no background location. */
  activePlaceId: z.uuid().nullable(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;
export type AlertSettingsChange = Partial<Omit<AlertSettings, 'userId'>>;

export const getAlertSettings = endpoint({
  method: 'GET',
  path: '/alerts/settings',
  access: 'account',
  reply: alertSettingsSchema,
});

export const updateAlertSettings = endpoint({
  method: 'PATCH',
  path: '/alerts/settings',
  access: 'account',
  body: alertSettingsSchema.omit({ userId: true }).partial(),
  reply: alertSettingsSchema,
});

const officialWarningSchema = z.object({
  id: z.string(),
  /** "Tornado Warning" */
  event: z.string(),
  sender: z.string(),
  area: z.string(),
  description: z.string(),
  instruction: z.string().nullable(),
  endsAt: isoTime,
  /** Closed rings. */
  outlines: z.array(z.array(position)),
});
export type OfficialWarning = z.infer<typeof officialWarningSchema>;

const nearbyWarningSchema = officialWarningSchema.extend({
  placeName: z.string().nullable(),
  /** 0 when the place is inside. */
  distanceKm: z.number(),
});
export type NearbyWarning = z.infer<typeof nearbyWarningSchema>;

const coverageSchema = z.object({
  placeId: z.uuid(),
  placeName: z.string(),
  /** Why the place is watched. */
  reason: z.enum(['device', 'active', 'chosen']),
  /** `starting`: a radar is in range, and none of its scans has been checked yet. */
  state: z.enum(['watching', 'starting', 'silent', 'outOfRange']),
  radar: z
    .object({
      id: z.string(),
      name: z.string(),
      distanceKm: z.number(),
      /** Above the place's ground; null unless mountains hide enough to matter. */
      hiddenBelowM: z.number().nullable(),
      /** The newest scan that was checked for storms. */
      scannedAt: isoTime.nullable(),
    })
    .nullable(),
});
export type Coverage = z.infer<typeof coverageSchema>;

const watchSchema = z.object({
  places: z.array(coverageSchema),
  warnings: z.array(nearbyWarningSchema),
  /** When the weather service last answered. */
  warningsCheckedAt: isoTime.nullable(),
});
export type Watch = z.infer<typeof watchSchema>;

/** Which radar watches each place, and the official warnings within the radius. */
export const getWatch = endpoint({
  method: 'GET',
  path: '/alerts/watch',
  access: 'weather',
  reply: watchSchema,
});

const stormCellSchema = cellFacts.extend({
  id: z.string(),
  /** Where it has been, the oldest first. */
  track: z.array(position),
});
export type StormCell = z.infer<typeof stormCellSchema>;

/** What the map draws around a position. */
export const getStorms = endpoint({
  method: 'GET',
  path: '/storms',
  access: 'weather',
  query: positionQuery,
  reply: z.object({ cells: z.array(stormCellSchema), warnings: z.array(officialWarningSchema) }),
});
