import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import pRetry from 'p-retry';
import type { z } from 'zod';
import { MINUTE, SECOND, type Clock } from '../../core/clock';
import { messageOf } from './errors';
import { providerRequests } from './metrics';
import type { Settings } from './settings';

const DEFAULT_MAX_BYTES = 32 * 2 ** 20;
const DEFAULT_RETRIES = 2;
const REQUESTS_AT_ONCE_PER_HOST = 8;
// A longer wait is left to the job's next attempt.
const LONGEST_WAIT = MINUTE;

export interface RequestOptions {
  headers?: Record<string, string>;
  /** Makes the request a POST of this value as JSON. */
  body?: unknown;
  maxBytes?: number;
  /** For one attempt, body included. */
  timeoutMs?: number;
  retries?: number;
  /** Statuses besides 2xx that are answers, not failures, such as 304 or 404. */
  allow?: number[];
  signal?: AbortSignal;
}

export interface HttpReply {
  status: number;
  headers: Headers;
  bytes: Buffer;
}

export interface HttpClient {
  request(url: string, options?: RequestOptions): Promise<HttpReply>;
  text(url: string, options?: RequestOptions): Promise<string>;
  json<S extends z.ZodType>(url: string, schema: S, options?: RequestOptions): Promise<z.output<S>>;
}

/** A source failed or sent something unusable. The message is safe to log. */
export class ProviderError extends Error {
  constructor(
    url: string,
    reason: string,
    readonly status?: number,
    readonly isPassing = false,
  ) {
    const { host, pathname } = new URL(url);
    super(`${host}${pathname.replace(/-?[\d.]+,-?[\d.]+/g, '…')}: ${reason}`);
  }
}

/** Checks a provider's JSON; for replies whose status had to be looked at first. */
export function parseJson<S extends z.ZodType>(url: string, bytes: Buffer, schema: S): z.output<S> {
  let value: unknown;
  try {
    value = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new ProviderError(url, 'the reply is not JSON');
  }
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ProviderError(
    url,
    `unexpected layout at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

async function readBody(url: string, response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > maxBytes) throw new ProviderError(url, `the reply is over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function retryAfterMs(header: string | null, now: number): number {
  if (!header) return 0;
  return (/^\d+$/.test(header) ? Number(header) * SECOND : Date.parse(header) - now) || 0;
}

interface Host {
  queue: PQueue;
  /** On the monotonic clock: until when the host asked to be left alone. */
  restsUntil: number;
}

export function createHttpClient(
  settings: Settings,
  fetcher: typeof fetch,
  clock: Clock,
  closing: AbortSignal,
): HttpClient {
  // The METAR service allows 100 requests a minute; the NWS publishes no figure.
  const rates: Record<string, { interval: number; intervalCap: number; strict: true }> = {
    [new URL(settings.NWS_URL).host]: { interval: 10 * SECOND, intervalCap: 100, strict: true },
    [new URL(settings.METAR_URL).host]: { interval: MINUTE, intervalCap: 90, strict: true },
  };
  const hosts = new Map<string, Host>();

  function hostNamed(name: string): Host {
    const host = hosts.get(name) ?? {
      queue: new PQueue({ concurrency: REQUESTS_AT_ONCE_PER_HOST, ...rates[name] }),
      restsUntil: 0,
    };
    hosts.set(name, host);
    return host;
  }

  async function exchange(url: string, options: RequestOptions): Promise<HttpReply> {
    const timeoutMs = options.timeoutMs ?? settings.PROVIDER_TIMEOUT_MS;
    const stop = new AbortController();
    const abort = () => stop.abort(new Error('the request was stopped'));
    const timer = setTimeout(
      () => stop.abort(new Error(`no answer within ${timeoutMs / SECOND} s`)),
      timeoutMs,
    );
    const signals = options.signal ? [closing, options.signal] : [closing];
    signals.forEach((signal) => signal.addEventListener('abort', abort));
    const isPost = options.body !== undefined;
    try {
      signals.forEach((signal) => signal.throwIfAborted());
      const response = await fetcher(url, {
        method: isPost ? 'POST' : 'GET',
        body: isPost ? JSON.stringify(options.body) : undefined,
        headers: {
          'User-Agent': `(Skyweft, ${settings.OPERATOR_CONTACT ?? 'development'})`,
          ...(isPost && { 'Content-Type': 'application/json' }),
          ...options.headers,
        },
        signal: stop.signal,
      });
      const bytes = await readBody(url, response, options.maxBytes ?? DEFAULT_MAX_BYTES);
      return { status: response.status, headers: response.headers, bytes };
    } catch (error) {
      if (error instanceof ProviderError) throw error;
      const reason = messageOf((error instanceof Error && error.cause) || error) || 'unreachable';
      throw new ProviderError(url, reason, undefined, !signals.some((signal) => signal.aborted));
    } finally {
      clearTimeout(timer);
      signals.forEach((signal) => signal.removeEventListener('abort', abort));
    }
  }

  async function attempt(host: Host, url: string, options: RequestOptions): Promise<HttpReply> {
    const rest = host.restsUntil - performance.now();
    if (rest > LONGEST_WAIT) throw new ProviderError(url, 'the host asked us to wait', 429);
    if (rest > 0) await sleep(rest, undefined, { signal: options.signal ?? closing });

    const reply = await exchange(url, options);
    const { status, headers } = reply;
    if (options.allow?.includes(status)) return reply;
    if (status < 200 || status > 299) {
      const wait = Math.min(retryAfterMs(headers.get('retry-after'), clock.now()), 10 * MINUTE);
      host.restsUntil = Math.max(host.restsUntil, performance.now() + wait);
      const isPassing = status >= 500 || status === 429 || status === 408;
      throw new ProviderError(url, `HTTP ${status}`, status, isPassing);
    }
    if (/^\s*<(!doctype html|html)/i.test(reply.bytes.toString('latin1', 0, 100))) {
      throw new ProviderError(url, 'an HTML page came in place of data', status, true);
    }
    return reply;
  }

  async function request(url: string, options: RequestOptions = {}): Promise<HttpReply> {
    const name = new URL(url).host;
    const host = hostNamed(name);
    const reply = await pRetry(() => host.queue.add(() => attempt(host, url, options)), {
      retries: options.retries ?? DEFAULT_RETRIES,
      minTimeout: settings.PROVIDER_RETRY_DELAY_MS,
      randomize: true,
      signal: closing,
      onFailedAttempt: () => providerRequests.inc({ host: name, outcome: 'failed' }),
      shouldRetry: ({ error }) => error instanceof ProviderError && error.isPassing,
    });
    providerRequests.inc({ host: name, outcome: 'ok' });
    return reply;
  }

  return {
    request,
    text: async (url, options) => new TextDecoder().decode((await request(url, options)).bytes),
    json: async (url, schema, options) =>
      parseJson(url, (await request(url, options)).bytes, schema),
  };
}
