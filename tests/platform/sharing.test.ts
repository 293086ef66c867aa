import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { HOUR } from '../../core/clock';
import { findCaller } from '../../server/accounts/sessions';
import { serveApi } from '../../server/platform/api';
import { sharedRead } from '../../server/platform/sharedRead';
import { expireRadarJob, followRadarJob } from '../../server/radar/jobs';
import { readStoredTile, storeTile } from '../../server/radar/tileStore';
import { clientFor, startBackend, type TestBackend } from '../support/backend';

const LOOP = '/radar/frames?lat=35.22&lon=-97.44';
let backend: TestBackend;

beforeAll(async () => {
  backend = await startBackend({ settings: { SHARED_READ_MS: '1000' } });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => backend.close());

test('a shared read is made once a second, and a failed one is not kept', async () => {
  const elapsed = vi.spyOn(performance, 'now');
  let reads = 0;
  const shared = sharedRead(async () => (++reads === 3 ? Promise.reject(new Error()) : reads));
  const at = (ms: number) => elapsed.mockReturnValue(ms) && shared.get(backend.ctx);
  expect([await at(0), await at(999), await at(1000)]).toEqual([1, 1, 2]);
  await expect(at(2000)).rejects.toThrow();
  expect(await at(2001)).toBe(4);
});

test('tokens that are looked up in one query each find their own user', async () => {
  const [a, b, gone] = [
    await backend.signUp([]),
    await backend.signUp([]),
    await backend.signUp([]),
  ];
  await gone.post('/auth/sign-out');
  const queries = vi.spyOn(backend.ctx.db, 'rows');
  const tokens = ['unknown', b.token, gone.token, a.token, b.token];
  const callers = await Promise.all(tokens.map((token) => findCaller(backend.ctx, token)));
  expect(callers.map((caller) => caller?.id)).toEqual([undefined, b.id, undefined, a.id, b.id]);
  expect(queries).toHaveBeenCalledOnce();
});

test('new sweeps show through the shared read, and a second API sends the tile that the first cut', async () => {
  const user = await backend.signUp();
  expect((await user.get(LOOP)).body.state).toBe('loading');
  await backend.runJob(followRadarJob, { siteId: 'KTLX' });
  await expect.poll(async () => (await user.get(LOOP)).body.state).toBe('live');

  const { tileUrl } = (await user.get(LOOP)).body.slots.at(-1).frame;
  const first = await user.get(tileUrl);
  const second = await serveApi({ ...backend.ctx }, findCaller);
  const cuts = vi.spyOn(backend.ctx.threads, 'run');
  const again = await clientFor(`http://127.0.0.1:${second.port}`, user.token).get(tileUrl);
  await second.close();
  expect([again.status, again.body.equals(first.body)]).toEqual([200, true]);
  expect(cuts).not.toHaveBeenCalled();
});

test('a tile that lost its slot is absent, never another’s bytes, and old tiles leave', async () => {
  const { db } = backend.ctx;
  const { names } = (await db.one<{ names: string[] }>(
    `select array_agg(n::text) as names from generate_series(1, 2000) n
     group by hashtext(n::text) & 16383 having count(*) = 2 limit 1`,
  ))!;
  for (const name of names) await storeTile(db, name, Buffer.from(name), backend.clock.now());
  const held = () => Promise.all(names.map((name) => readStoredTile(db, name)));
  expect(await held()).toEqual([undefined, Buffer.from(names[1]!)]);

  backend.clock.advance(3 * HOUR);
  await backend.runJob(expireRadarJob);
  expect(await held()).toEqual([undefined, undefined]);
});
