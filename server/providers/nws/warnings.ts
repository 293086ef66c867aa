import { z } from 'zod';
import type { OfficialWarning } from '../../../core/api/alerts';
import { isoTime, latitude, longitude } from '../../../core/api/fields';
import { ProviderError } from '../../platform/httpClient';
import { readNws, type NwsClient } from './points';

/** The warnings that are drawn around a storm instead of issued by zone, the gravest first. */
export const WARNING_EVENTS = [
  'Tornado Warning',
  'Extreme Wind Warning',
  'Severe Thunderstorm Warning',
  'Flash Flood Warning',
  'Snow Squall Warning',
  'Dust Storm Warning',
  'Special Marine Warning',
];

const rings = z.array(z.array(z.tuple([longitude, latitude], z.number())).min(4)).min(1);

const feature = z.object({
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('Polygon'), coordinates: rings.transform((one) => [one]) }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings).min(1) }),
    ])
    .nullable(),
  properties: z.object({
    id: z.string(),
    event: z.string(),
    status: z.string(),
    messageType: z.string(),
    sent: isoTime,
    expires: isoTime,
    ends: isoTime.nullish(),
    senderName: z.string().nullish(),
    areaDesc: z.string().nullish(),
    description: z.string().nullish(),
    instruction: z.string().nullish(),
    parameters: z.object({ VTEC: z.array(z.string()).optional() }).nullish(),
  }),
});
type Feature = z.output<typeof feature>;

/** One unreadable warning must not hide the others. */
export const activeAlertsSchema = z.object({ features: z.array(feature.nullable().catch(null)) });

/** Texts come wrapped for a teleprinter. */
const unwrap = (text: string) => text.replace(/(?<!\n)\n(?!\n)| {2,}/g, ' ').trim();

/** "/O.CON.KSGF.TO.W.0031.…" gives an action, then the name that all updates of a warning share. */
function readMessage({ geometry, properties }: Feature) {
  const vtec = properties.parameters?.VTEC?.[0] ?? '';
  const [, action = '', id = properties.id] = /^\/\w\.(\w+)\.(\w+\.\w+\.\w\.\d+)/.exec(vtec) ?? [];
  const { event, status, messageType, instruction } = properties;
  // A cancellation may cover only some counties, beside a message that continues the rest.
  const isLifted = messageType === 'Cancel' || ['CAN', 'UPG'].includes(action);
  if (!geometry || status !== 'Actual' || !WARNING_EVENTS.includes(event)) return [];
  const warning: OfficialWarning = {
    id,
    event,
    sender: properties.senderName ?? 'National Weather Service',
    area: properties.areaDesc ?? '',
    description: unwrap(properties.description ?? ''),
    instruction: instruction ? unwrap(instruction) : null,
    endsAt: properties.ends ?? properties.expires,
    outlines: geometry.coordinates.map(([outer = []]) => outer.map(([lon, lat]) => ({ lat, lon }))),
  };
  return isLifted ? [] : [{ warning, sent: Date.parse(properties.sent) }];
}

/** The newest message of each warning in force. */
export function warningsIn({ features }: z.output<typeof activeAlertsSchema>) {
  const messages = features
    .flatMap((read) => (read ? readMessage(read) : []))
    .sort((a, b) => a.sent - b.sent);
  return {
    warnings: [...new Map(messages.map(({ warning }) => [warning.id, warning])).values()],
    unreadable: features.filter((read) => !read).length,
  };
}

/** Asks for the whole country, so no user's position reaches the service. */
export async function fetchWarnings(client: NwsClient, signal?: AbortSignal) {
  const path = `/alerts/active?status=actual&event=${WARNING_EVENTS.map(encodeURIComponent).join()}`;
  const reply = await readNws(client, path, activeAlertsSchema, signal);
  if (!reply) throw new ProviderError(client.settings.NWS_URL + path, 'HTTP 404', 404);
  return warningsIn(reply);
}
