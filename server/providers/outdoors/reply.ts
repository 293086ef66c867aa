import { z } from 'zod';
import type { LatLon } from '../../../core/geo';
import type { Context } from '../../platform/context';
import { messageOf } from '../../platform/errors';
import { ProviderError, type RequestOptions } from '../../platform/httpClient';

export interface Access extends Pick<Context, 'http' | 'settings'> {
  now: number;
  signal?: AbortSignal;
}

export interface Station extends LatLon {
  id: string;
  name: string;
}

export interface Sample {
  time: number;
  value: number;
}

/** Fetches and reads a file. Whatever the reader refuses is the provider's failure. */
export async function download<Value>(
  { http, signal }: Access,
  url: string,
  read: (bytes: Buffer) => Value,
  options?: RequestOptions,
): Promise<Value> {
  const { bytes } = await http.request(url, { ...options, signal });
  try {
    return read(bytes);
  } catch (error) {
    throw new ProviderError(url, messageOf(error));
  }
}

const refusal = z.object({ error: z.object({ message: z.string() }) });

/** CO-OPS and ArcGIS send their errors with HTTP 200, in one layout. */
export function readJson<Schema extends z.ZodType>(
  bytes: Buffer,
  schema: Schema,
): z.output<Schema> {
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new Error(bytes.length ? 'it is not JSON' : 'it is empty', { cause });
  }
  const refused = refusal.safeParse(value).data?.error.message;
  if (refused !== undefined)
    throw new Error(`it holds the error ${JSON.stringify(refused.slice(0, 200))}`);
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`unexpected layout at "${issue?.path.join('.')}": ${issue?.message}`);
}

/** An empty list must never replace a good one. */
export function atLeastOne<Row>(rows: Row[], what: string): Row[] {
  if (!rows.length) throw new Error(`it holds no ${what}`);
  return rows;
}

/** Null for a blank, a missing-value mark, and anything else outside the bounds. */
export function numberWithin(raw: unknown, min: number, max: number): number | null {
  const value = typeof raw === 'string' && raw.trim() ? Number(raw) : raw;
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

/** A value that must be there, though it may say "missing". */
export const rawNumber = z.union([z.string(), z.number(), z.null()]);

/** "2024-12-01 03:53" and the like, which are UTC unless they say otherwise. */
export const utcTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/, 'not a time')
  .transform((text) =>
    Date.parse(text.replace(' ', 'T') + (/(Z|[+-]\d\d:\d\d)$/.test(text) ? '' : 'Z')),
  )
  .pipe(z.number('not a time'));

/** "SAN FRANCISCO (Golden Gate)" becomes "San Francisco (Golden Gate)". States and bearings stay. */
export const calmCapitals = (name: string): string =>
  name
    .trim()
    .replace(/\s+/g, ' ')
    .replace(
      /\b(?![NESW]{3}\b|ICWW|USCG)[A-Z][A-Z']{2,}/g,
      (word) => word[0] + word.slice(1).toLowerCase(),
    );

export const withState = (name: string, state?: string | null): string =>
  state?.trim() ? `${name}, ${state.trim()}` : name;

export const uniqueById = <Row extends { id: string }>(rows: Row[]): Row[] => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
];
