import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_PLACES } from '../../core/api/places';
import { TEST_PLACES } from '../../dev/testLogin';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';

let backend: TestBackend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());

const names = async (user: TestUser) => (await user.get('/places')).body.map(({ name }) => name);

test('places can be renamed, reordered and deleted', async () => {
  const user = await backend.signUp(TEST_PLACES);
  const [norman, boston, vienna] = user.places.map(({ id }) => id);
  expect(await names(user)).toEqual(['Norman', 'Boston', 'Vienna']);

  const name = `Mum's'); drop table places; -- <b>🏠`;
  await user.patch(`/places/${norman}`, { name: ` ${name} ` });
  await user.put('/places/order', { ids: [vienna, norman] });
  expect(await names(user)).toEqual(['Vienna', name, 'Boston']);

  expect((await user.delete(`/places/${boston}`)).status).toBe(204);
  expect((await user.get(`/places/${boston}`)).status).toBe(404);
});

test('the device has one place, which comes first and moves with it', async () => {
  const user = await backend.signUp();
  const report = async (lat: number, lon: number) =>
    (await user.post('/places', { lat, lon, isCurrent: true })).body;
  const first = await report(42.3584, -71.0598);
  expect(await report(39.73915, -104.9847)).toMatchObject({
    id: first.id,
    lat: 39.74,
    lon: -104.98,
    timeZone: 'America/Denver',
    utcOffsetMin: -360,
  });
  expect(await names(user)).toEqual(['Denver', 'Norman']);
});

test('a place added twice is saved once, and the limit holds for adds sent together', async () => {
  const user = await backend.signUp([TEST_PLACES[0], TEST_PLACES[0]]);
  expect(await names(user)).toEqual(['Norman']);

  const adds = Array.from({ length: MAX_PLACES + 4 }, (_, lat) =>
    user.post('/places', { lat, lon: 0 }),
  );
  expect((await Promise.all(adds)).filter(({ status }) => status === 409)).toHaveLength(5);
  expect(await names(user)).toHaveLength(MAX_PLACES);
});

test.each([
  ['POST', '/places', { name: 'Pole', lat: 91, lon: 0 }, 400, 'lat'],
  ['POST', '/places', { name: 'a\0b', lat: 1, lon: 0 }, 400, 'name'],
  ['POST', '/places', '{"lat": 1,', 400, 'body'],
  ['POST', '/places', { name: 'x'.repeat(100_000) }, 413, 'body'],
  ['GET', '/places/12', undefined, 400, 'id'],
  ['GET', '/places/%zz', undefined, 400, 'path'],
  ['GET', '/places/search', undefined, 400, 'q'],
])(
  '%s %s refuses bad input (%#) and names the field',
  async (method, path, body, status, field) => {
    const reply = await (await backend.signUp([])).send(method, path, body);
    expect(reply.headers.get('content-type')).toContain('application/problem+json');
    expect(reply).toMatchObject({ status, body: { errors: [{ field }] } });
  },
);
