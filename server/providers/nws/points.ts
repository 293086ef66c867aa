import { z } from 'zod';
import type { LatLon } from '../../../core/geo';
import { roundTo } from '../../../core/numbers';
import type { Context } from '../../platform/context';
import { parseJson, ProviderError } from '../../platform/httpClient';

export type NwsClient = Pick<Context, 'http' | 'settings'>;

/** The United States and the territories that the NWS forecasts for. */
export const NWS_COUNTRIES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

const NOT_COVERED = /\/problems\/(InvalidPoint|MarineForecastNotSupported)$/;

const problem = z.object({ type: z.string().default('') });
const point = z.object({ properties: z.object({ forecastGridData: z.url().nullish() }) });

/** Null when the NWS says that it has no forecast there. Any other 404 is a failure. */
export async function readNws<S extends z.ZodType>(
  { http, settings }: NwsClient,
  path: string,
  schema: S,
  signal?: AbortSignal,
): Promise<z.output<S> | null> {
  const url = settings.NWS_URL + path;
  const headers = { Accept: 'application/geo+json' };
  const { status, bytes } = await http.request(url, { headers, allow: [404], signal });
  if (status !== 404) return parseJson(url, bytes, schema);
  if (NOT_COVERED.test(parseJson(url, bytes, problem).type)) return null;
  throw new ProviderError(url, 'HTTP 404', status);
}

/** The path of the forecast grid's cell that holds the point, such as `/gridpoints/OKX/33,35`. */
export async function findGridCell(client: NwsClient, { lat, lon }: LatLon, signal?: AbortSignal) {
  // More than four decimals, or a trailing zero, draws a redirect.
  const path = `/points/${roundTo(lat, 4)},${roundTo(lon, 4)}`;
  const cell = (await readNws(client, path, point, signal))?.properties.forecastGridData;
  // Only the path is kept, so that requests go nowhere but to the configured host.
  return cell ? new URL(cell).pathname : null;
}
