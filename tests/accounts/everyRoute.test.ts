import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '../../core/clock';
import { queueMail } from '../../server/accounts/outbox';
import { features } from '../../server/features';
import { routesOf } from '../../server/platform/feature';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';
import { textOfEveryTable } from '../support/database';

const endpoints = routesOf(features).map(({ endpoint }) => ({
  ...endpoint,
  name: `${endpoint.method} ${endpoint.path}`,
}));
const keysOf = (schema) => Object.keys(schema?.shape ?? {});

let backend: TestBackend;
beforeAll(async () => void (backend = await startBackend({ settings: { LOG_LEVEL: 'debug' } })));
afterAll(() => backend.close());

/** A user with a record of every kind. */
async function busyUser(place = { name: 'Hideaway', lat: 35.27, lon: -97.41 }) {
  const user = await backend.signUp([place]);
  const preset = (await user.post('/presets', { name: 'Private', text: 'get temp at here' })).body;
  await user.patch('/alerts/settings', { placeIds: [user.place.id] });
  const [alert] = (await user.post('/dev/alerts/detection', {})).body;
  return { ...user, ids: { places: user.place.id, presets: preset.id, alerts: alert.id } };
}

test('every route but those that sign in needs a token, and every weather route a plan', async () => {
  const user = await backend.signUp([]);
  await backend.ctx.db.run('update users set trial_ends_at = created_at where id = $1', [user.id]);
  for (const { name, method, path, access } of endpoints) {
    expect(access === 'public', name).toBe(/^\/auth\/(?!sign-out)/.test(path));
    if (access !== 'public') expect((await backend.send(method, path)).status, name).toBe(401);
    if (access === 'weather') expect((await user.send(method, path)).status, name).toBe(402);
  }
});

test('another user’s id gives 404 on every route that takes one', async () => {
  const [owner, stranger] = [await busyUser(), await backend.signUp()];
  const { ids } = owner;
  const idsInBody = {
    placeId: ids.places,
    activePlaceId: ids.places,
    placeIds: [ids.places],
    ids: [ids.places],
    presetId: ids.presets,
  };
  const body = { name: 'Mine now', text: 'get temp at here', stationId: null };
  const query = '?field=temp&z=5&x=7&y=12&columns=1&rows=1';

  const calls = endpoints.flatMap(({ name, method, path, ...schemas }) => {
    const url = path.replace(':id', ids[path.split('/')[1]]).replace(':kind', 'tide') + query;
    const call = (more = {}) => ({
      name,
      as: async (user: TestUser) =>
        (await user.send(method, url, method === 'GET' ? undefined : { ...body, ...more })).status,
    });
    const idKeys = [...keysOf(schemas.body), ...keysOf(schemas.query)].filter((key) =>
      /^ids$|(?<!site|station)Ids?$/.test(key),
    );
    expect(Object.keys(idsInBody), name).toEqual(expect.arrayContaining(idKeys));
    return [
      ...(path.includes(':id') ? [call()] : []),
      ...idKeys.map((key) => call({ [key]: idsInBody[key] })),
    ];
  });

  expect(calls.length).toBeGreaterThan(20);
  for (const { name, as } of calls) expect(await as(stranger), name).toBe(404);
  const deletesLast = calls.sort(
    (a, b) => +a.name.startsWith('DELETE') - +b.name.startsWith('DELETE'),
  );
  for (const { name, as } of deletesLast) expect(await as(owner), name).not.toBe(404);
});

test('no route answers odd input with a 500', async () => {
  const user = await busyUser();
  const odd = fc.oneof(
    fc.constantFrom(
      '',
      'a\0b',
      '\ud800',
      "'; --",
      '1e999',
      '0',
      'temp',
      '9999-12-31',
      '0000-01-01',
      user.place.id,
    ),
    fc.constantFrom(91, -1, 1, 1e308, 2 ** 31, null, true),
    fc.jsonValue({ maxDepth: 1 }),
  );
  const inUrl = (value) =>
    encodeURIComponent(
      `${typeof value === 'string' ? value : JSON.stringify(value)}`.toWellFormed(),
    );

  for (const { name, method, path, params, query, body } of endpoints) {
    if (!params && !query && !body) continue;
    const keys = [params, query, body].flatMap(keysOf);
    for (const values of fc.sample(
      fc.record(Object.fromEntries(keys.map((key) => [key, odd]))),
      12,
    )) {
      const ownId = keys.length > 1 && user.ids[path.split('/')[1]];
      const url = path.replace(
        /:(\w+)/g,
        (_, key) => (key === 'id' && ownId) || inUrl(values[key]),
      );
      const search = keysOf(query).map((key) => `${key}=${inUrl(values[key])}`);
      const reply = await user.send(method, `${url}?${search.join('&')}`, body && values);
      expect(reply.status, `${name} ${JSON.stringify(values)}`).not.toBe(500);
    }
  }
});

test('a user can export everything, and after deletion no table or log holds a trace', async () => {
  const user = await busyUser({ name: 'Cabin by the lake', lat: 44.57, lon: -93.83 });
  await user.post('/account/send-confirmation');
  await user.post('/query', { text: 'get temp at here on 2020-01-01' });
  for (const tab of ['seasonal', 'ocean', 'reservoirs'])
    await user.get(`/places/${user.place.id}/${tab}`);
  await user.get('/radar/frames?lat=44.57&lon=-93.83');
  await backend.post('/auth/request-reset', { email: user.email });
  const mail = {
    subject: 'Hail near Cabin by the lake',
    text: '',
    expiresAt: backend.clock.now() + DAY,
  };
  await queueMail(backend.ctx, backend.ctx.db, { userId: user.id, ...mail });

  const { body: exported } = await user.get('/account/export');
  expect(exported).toMatchObject({
    account: { email: user.email },
    places: [{ name: 'Cabin by the lake' }],
    presets: [{ name: 'Private' }],
    alerts: [{ type: 'hail' }],
  });
  expect(JSON.stringify(exported)).not.toContain('scrypt');

  const traces = [
    user.id,
    user.email,
    user.place.id,
    user.ids.presets,
    'Cabin by the lake',
    '-93.83',
  ];
  const hashes = [user.id, user.email, user.token].map((text) =>
    createHash('sha256').update(text).digest('hex'),
  );
  const stored = async () => {
    const text = await textOfEveryTable(backend.ctx.db);
    return [...traces, ...hashes].filter((trace) => text.includes(trace));
  };
  expect(await stored()).toEqual([...traces, ...hashes]);
  expect((await user.delete('/account', { password: 'not the password' })).status).toBe(403);
  expect((await user.delete('/account', { password: user.password })).status).toBe(204);
  expect(await stored()).toEqual([]);

  expect(backend.logs.join()).toContain('GET /radar/frames');
  for (const trace of [...traces, user.token]) expect(backend.logs.join()).not.toContain(trace);
});
