import { SECOND } from '../clock';
import { roundCoordinate } from '../geo';
import { bytesReply, type Endpoint, type ReplyOf, type RequestOf } from './endpoint';
import { problemSchema, type Problem } from './problem';

const TIME_LIMIT = 20 * SECOND;
/** The largest tiles are near 1 MB, which takes 40 s on a weak mobile link. */
const TILE_TIME_LIMIT = 60 * SECOND;

const NO_CONNECTION: Problem = { status: 0, title: 'No connection', detail: 'No connection' };

/** A failed call. Its message is written for the user; `status` is 0 when no answer came. */
export class ApiError extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(problem: Problem, cause?: unknown) {
    super(problem.detail, { cause });
    this.status = problem.status;
    this.problem = problem;
  }
}

export const isOffline = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 0;

export interface ApiSettings {
  baseUrl: string;
  token(): string | null;
  /** Hears each call's status (0 without an answer) and the token that the call carried. */
  onStatus?(status: number, token: string | null): void;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeLimitMs?: number;
}

const COORDINATE_KEY = /^(lat|lon|latitude|longitude)$|(Lat|Lon)$/;

/** Every value of every request passes through here, so no finer position leaves the device. */
const coarsen = (key: string, value: unknown) =>
  typeof value === 'number' && COORDINATE_KEY.test(key) ? roundCoordinate(value) : value;

interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

function pathOf({ path }: Endpoint, { params = {}, query = {} }: Parts): string {
  const encode = (key: string, value: unknown) => encodeURIComponent(String(coarsen(key, value)));
  const search = Object.entries(query)
    .filter(([, value]) => value != null)
    .map(([key, value]) => `${key}=${encode(key, value)}`)
    .join('&');
  const filled = path.replace(/:(\w+)/g, (_, key: string) => encode(key, params[key]));
  return `/v1${filled}${search && `?${search}`}`;
}

const readJson = (bytes: Uint8Array): unknown => JSON.parse(new TextDecoder().decode(bytes));

function problemOf(status: number, bytes: Uint8Array): Problem {
  try {
    return problemSchema.parse(readJson(bytes));
  } catch {
    // A proxy in front of the API answers with a page of its own.
    return { status, title: 'Unavailable', detail: 'Skyweft is not answering. Try again soon.' };
  }
}

export function createApi({ baseUrl, token: currentToken, onStatus }: ApiSettings) {
  async function send(
    path: string,
    { method, access, body }: Pick<Endpoint, 'method' | 'access'> & { body?: unknown },
    { signal, timeLimitMs = TIME_LIMIT }: CallOptions = {},
  ): Promise<Uint8Array> {
    const token = access === 'public' ? null : currentToken();
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), timeLimitMs);
    let response: Response;
    let bytes: Uint8Array;
    try {
      response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers: {
          ...(token ? { Authorization: `Bearer ${token}` } : {}),
          ...(body === undefined ? {} : { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(body, coarsen),
        signal: signal ? AbortSignal.any([signal, limit.signal]) : limit.signal,
      });
      bytes = new Uint8Array(await response.arrayBuffer());
    } catch (cause) {
      if (signal?.aborted) throw cause;
      onStatus?.(0, token);
      throw new ApiError(NO_CONNECTION, cause);
    } finally {
      clearTimeout(timer);
    }
    onStatus?.(response.status, token);
    if (!response.ok) throw new ApiError(problemOf(response.status, bytes));
    return bytes;
  }

  async function call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: CallOptions,
  ): Promise<ReplyOf<E>> {
    const parts = request as Parts;
    const bytes = await send(pathOf(endpoint, parts), { ...endpoint, body: parts.body }, options);
    if (endpoint.reply === bytesReply) return bytes as ReplyOf<E>;
    try {
      return endpoint.reply?.parse(readJson(bytes)) as ReplyOf<E>;
    } catch (cause) {
      const detail = 'The answer could not be read. Check your network, or update the app.';
      throw new ApiError({ status: 502, title: 'Unreadable answer', detail }, cause);
    }
  }

  return {
    call,
    /** Fetches a tile URL that the server named, such as "/v1/radar/…". */
    tile: (tileUrl: string, options?: CallOptions) =>
      send(
        tileUrl,
        { method: 'GET', access: 'weather' },
        { timeLimitMs: TILE_TIME_LIMIT, ...options },
      ),
  };
}

export type Api = ReturnType<typeof createApi>;
