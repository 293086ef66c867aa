import type { RequestListener } from 'node:http';
import { afterEach, expect, test } from 'vitest';
import { z } from 'zod';
import { systemClock } from '../../core/clock';
import { createHttpClient } from '../../server/platform/httpClient';
import { listen, type Listener } from '../../server/platform/listen';
import { readSettings } from '../../server/platform/settings';

let provider: Listener;
afterEach(() => provider.close());

async function clientOf(...replies: RequestListener[]) {
  const times: number[] = [];
  provider = await listen(
    (req, res) => replies[Math.min(times.push(performance.now()), replies.length) - 1](req, res),
    0,
    '127.0.0.1',
  );
  const settings = readSettings({
    DATABASE_URL: 'postgresql:///unused',
    OPERATOR_CONTACT: 'operator@skyweft.test',
    PROVIDER_RETRY_DELAY_MS: '1',
  });
  const http = createHttpClient(settings, fetch, systemClock, new AbortController().signal);
  return { http, times, url: `http://127.0.0.1:${provider.port}/data` };
}

const answer =
  (status: number, body = '', headers = {}): RequestListener =>
  (_req, res) =>
    res.writeHead(status, headers).end(body);

test('passing failures are retried, and the operator is named', async () => {
  const { http, url } = await clientOf(
    answer(503),
    (req) => req.socket.destroy(),
    (req, res) => res.end(req.headers['user-agent']),
  );
  expect(await http.text(url)).toBe('(Skyweft, operator@skyweft.test)');
});

test('a 404 is not retried, and is an answer only when allowed', async () => {
  const { http, url, times } = await clientOf(answer(404));
  await expect(http.text(url)).rejects.toMatchObject({ status: 404 });
  expect(times).toHaveLength(1);
  expect((await http.request(url, { allow: [404] })).status).toBe(404);
});

test('Retry-After is waited for, and a long one rests the whole host', async () => {
  const { http, url, times } = await clientOf(
    answer(429, '', { 'Retry-After': '1' }),
    answer(429, '', { 'Retry-After': '300' }),
  );
  await expect(http.text(url)).rejects.toThrow('asked us to wait');
  await expect(http.text(`${url}/other`)).rejects.toThrow('asked us to wait');
  expect(times).toHaveLength(2);
  expect(times[1] - times[0]).toBeGreaterThan(950);
});

test.each<[string, RequestListener]>([
  ['an HTML page', answer(200, '\n<!DOCTYPE html><p>Maintenance')],
  ['over 100 bytes', answer(200, 'x'.repeat(101))],
  ['not JSON', answer(200, '{"value":')],
  ['unexpected layout at "value"', answer(200, '{"value":"MM"}')],
])('a reply that is %s is refused', async (cause, reply) => {
  const { http, url } = await clientOf(reply);
  await expect(http.json(url, z.object({ value: z.number() }), { maxBytes: 100 })).rejects.toThrow(
    cause,
  );
});

test('a body that never ends meets the time limit, and the error holds no position', async () => {
  const { http, url } = await clientOf((_req, res) => res.write('GRIB'));
  const error = await http
    .text(`${url}/35.22,-97.44?lat=35.22`, { timeoutMs: 100 })
    .catch((e) => e);
  expect(error.message).toMatch(/\/data\/…: no answer within 0.1 s$/);
});
