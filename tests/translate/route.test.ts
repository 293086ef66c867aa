import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { MINUTE } from '../../core/clock';
import { translationChat } from '../../core/translate/prompt';
import { startBackend } from '../support/backend';
import { runOps } from '../support/ops';
import { says, startCloudModel } from './cloudModel';

const QUESTION = 'Will it rain tomorrow?';
const QUERY = 'get precip at here on tomorrow';

let backend, cloud, user;
const ask = (text = QUESTION, asker = user) => asker.post('/translate', { text });

beforeAll(async () => {
  cloud = await startCloudModel();
  backend = await startBackend({
    fetch: (url, init) =>
      String(url).startsWith(cloud.url)
        ? fetch(url, init)
        : Promise.reject(new Error('Not the cloud model')),
    settings: { CHAT_COMPLETIONS_MODEL: 'small', CHAT_COMPLETIONS_KEY: 'operator-key' },
  });
  user = await backend.signUp();
});
beforeEach(() => void backend.clock.advance(2 * MINUTE));
afterAll(async () => {
  cloud.close();
  await backend.close();
});

describe('with no cloud model', () => {
  test('the phrase reader answers, for a signed-in user only', async () => {
    expect((await ask()).body).toEqual({ query: QUERY, notes: [], by: 'reader' });
    expect((await ask(QUESTION, backend)).status).toBe(401);
    expect(cloud.requests).toEqual([]);
  });

  test.for([
    ['Who won the game?', /doesn’t understand “who”/],
    ['rain '.repeat(2000), /too long/],
    [' \n\0', /empty/],
  ] as const)('a question with no answer is declined politely (%#)', async ([text, detail]) => {
    expect((await ask(text)).body).toMatchObject({
      status: 422,
      code: 'declined',
      detail: expect.stringMatching(detail),
    });
  });

  test('“next weekend” goes by the date at the user’s place, when UTC is a day ahead', async () => {
    const [asker, before] = [await backend.signUp(), backend.clock.now()];
    // Wednesday evening in Oklahoma.
    backend.clock.set(Date.parse('2026-05-21T02:00Z'));
    const { body } = await ask('rain next weekend', asker);
    backend.clock.set(before);
    expect(body.query).toBe('get precip at here from +10d to +11d');
  });

  test('the 31st question of a minute is refused, for that user and minute only', async () => {
    for (let i = 0; i < 30; i++) expect((await ask()).status).toBe(200);
    expect((await ask()).status).toBe(429);
    expect((await ask(QUESTION, await backend.signUp([]))).status).toBe(200);
    backend.clock.advance(MINUTE);
    expect((await ask()).status).toBe(200);
  });

  test('ops translate prints the query as plain text, with no database', async () => {
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    await runOps(['translate', 'rain last July', '--now', '2026-05-20T15:00:00Z']);
    expect(log.mock.calls).toEqual([['get precip at here on 2025-07']]);
    log.mockRestore();
    await expect(runOps(['translate', 'Will it hail?'])).rejects.toThrow(/Alerts/);
  });
});

describe('with a cloud model', () => {
  beforeEach(() => {
    Object.assign(backend.ctx.settings, {
      CHAT_COMPLETIONS_URL: cloud.url,
      PROVIDER_TIMEOUT_MS: 30_000,
    });
    Object.assign(cloud, { requests: [], answer: says(QUERY) });
  });

  test('it is sent the fixed prompt and the text, and nothing of who asks', async () => {
    const other = await backend.signUp([{ name: 'Vienna', lat: 48.21, lon: 16.37 }]);
    const extras = { placeId: user.place.id, lat: 35.22 };
    const reply = await user.send(
      'POST',
      '/translate',
      { text: QUESTION, ...extras },
      { 'Accept-Language': 'de', Cookie: 'a=b' },
    );
    await ask(QUESTION, other);

    expect(reply.body).toEqual({ query: QUERY, notes: [], by: 'cloud-model' });
    const [first, second] = cloud.requests;
    expect(second).toEqual(first);
    expect(first.url).toBe('/v1/chat/completions');
    expect(first.headers.authorization).toBe('Bearer operator-key');
    expect(first.body).toEqual({
      model: 'small',
      temperature: 0,
      messages: translationChat(QUESTION, '2026-05-20'),
    });
    expect(backend.logs.join()).not.toContain('rain tomorrow');
  });

  test.for([
    ['fails', (res) => res.writeHead(500).end(), 502, /isn’t working/],
    ['is not JSON', (res) => res.end('<html>'), 502, /isn’t working/],
    ['has no choices', (res) => res.end('{"choices":[]}'), 502, /isn’t a query/],
    ['is empty', says(null), 502, /isn’t a query/],
    ['is prose', says('Arr, it be sunny, matey.'), 502, /isn’t a query/],
    ['is cut short', says('get precip at here', 'length'), 502, /isn’t a query/],
    ['declines', says('None.'), 422, /can’t answer that/],
  ] as const)('a reply that %s gives a clear message', async ([, answer, status, detail]) => {
    cloud.answer = answer;
    expect((await ask()).body).toMatchObject({ status, detail: expect.stringMatching(detail) });
  });

  test('a reply that never comes gives a clear message', async () => {
    backend.ctx.settings.PROVIDER_TIMEOUT_MS = 50;
    cloud.answer = () => {};
    expect((await ask()).body).toMatchObject({
      status: 504,
      detail: expect.stringMatching(/took too long/),
    });
  });

  test('a query is found inside thinking and a code fence, from a model that refuses a temperature', async () => {
    backend.ctx.settings.CHAT_COMPLETIONS_URL = `${cloud.url}/chat/completions?version=2`;
    cloud.answer = (res, body) =>
      'temperature' in body
        ? res.writeHead(400).end()
        : says(`<think>\nget temp\n</think>Sure:\n\`\`\`\n${QUERY}\n\`\`\``)(res);
    expect((await ask()).body.query).toBe(QUERY);
    expect(cloud.requests.at(-1).url).toBe('/v1/chat/completions?version=2');
  });

  test('a question that is too long is never sent', async () => {
    expect((await ask('rain '.repeat(100))).status).toBe(422);
    expect(cloud.requests).toEqual([]);
  });
});
