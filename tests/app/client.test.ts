import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createApi, isOffline } from '../../core/api/client';
import { bytesReply, endpoint } from '../../core/api/endpoint';

const counted = endpoint({ method: 'GET', path: '/count', access: 'account', reply: z.number() });

async function clientOf(answer) {
  const received = [];
  const statuses = [];
  const server = createServer(async (request, response) => {
    received.push({
      url: request.url,
      bearer: request.headers.authorization,
      body: await text(request),
    });
    answer(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const api = createApi({
    baseUrl: `http://127.0.0.1:${server.address().port}/`,
    token: () => 'secret',
    onStatus: (status) => statuses.push(status),
  });
  return { api, received, statuses };
}

test('coordinates are rounded in the path, the query and at any depth of the body', async () => {
  const { api, received } = await clientOf((response) => response.writeHead(204).end());
  await api.call(endpoint({ method: 'POST', path: '/at/:lat', access: 'account' }), {
    params: { lat: 35.22257 },
    query: { lon: -97.43948, q: 'a&b', left: undefined },
    body: { stops: [{ centerLat: 1.23456, lon: -0.001 }], radiusKm: 1.2345 },
  });
  expect(received).toEqual([
    {
      url: '/v1/at/35.22?lon=-97.44&q=a%26b',
      bearer: 'Bearer secret',
      body: '{"stops":[{"centerLat":1.23,"lon":0}],"radiusKm":1.2345}',
    },
  ]);
});

test('a public route gets no token, and bytes come back as they are', async () => {
  const { api, received } = await clientOf((response) => response.end(Buffer.of(0, 255)));
  expect(await api.call({ ...counted, access: 'public', reply: bytesReply }, {})).toEqual(
    Uint8Array.of(0, 255),
  );
  expect(received[0].bearer).toBeUndefined();
});

test.for([
  [402, '{"title":"x","status":402,"detail":"Your trial has ended."}', 'Your trial has ended.'],
  [503, '<html>Bad gateway</html>', 'Skyweft is not answering'],
  [200, '<html>Hotel Wi-Fi</html>', 'could not be read'],
  [200, '"seven"', 'could not be read'],
])('a %i with %s fails with a sentence', async ([status, body, sentence]) => {
  const { api, statuses } = await clientOf((response) => response.writeHead(status).end(body));
  await expect(api.call(counted, {})).rejects.toThrow(sentence);
  expect(statuses).toEqual([status]);
});

test('an answer that stalls counts as offline, and a call that was withdrawn does not', async () => {
  const { api, statuses } = await clientOf((response) => response.writeHead(200).write('1'));
  const failure = (options) => api.call(counted, {}, options).catch((error) => error);
  expect(isOffline(await failure({ timeLimitMs: 30 }))).toBe(true);
  expect(isOffline(await failure({ signal: AbortSignal.abort() }))).toBe(false);
  expect(statuses).toEqual([0]);
});
