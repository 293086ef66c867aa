import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DAY } from '../../core/clock';
import { ensureDatabase } from '../../dev/server/ownDatabase';
import { restore } from '../../server/operations/backup';
import { clientFor, startBackend, type TestBackend, type TestUser } from '../support/backend';

const settings = { MODELS: 'HRRR' };
let backend: TestBackend;
let user: TestUser;
beforeAll(async () => {
  backend = await startBackend({ settings });
  user = await backend.signUp();
  await backend.seed('models', 'forecast');
});
afterAll(() => backend.close());

const stateOfHrrr = async ({ ops }: TestBackend) =>
  (await ops('status')).sources.find(({ source }) => source.includes('HRRR')).state;

test('a restored backup has the accounts and what was learned, and fetches the grids again', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'skyweft-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await user.post('/presets', { name: 'Week rain', text: 'get precip at here' });
  const { file } = await backend.ops('backup', join(folder, 'nightly.dump'));
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(restore(backend.ctx.settings.DATABASE_URL, file)).rejects.toThrow('not empty');

  const database = `skyweft_test_${randomUUID().slice(0, 8)}`;
  await restore(await ensureDatabase(database), file);
  const copy = await startBackend({ settings, database });
  onTestFinished(() => copy.close());
  const sameUser = clientFor(copy.url, user.token);
  const expectSame = async (path: string) =>
    expect((await sameUser.get(path)).body).toEqual((await user.get(path)).body);

  await expectSame('/account/export');
  expect(await stateOfHrrr(copy)).toBe('empty');
  expect(
    (await sameUser.get(`/places/${user.place.id}/forecast`)).body.station.days,
  ).toBeGreaterThan(10);

  await copy.seed('models');
  for (const { clock } of [backend, copy]) clock.advance(DAY / 48);
  await expectSame(`/places/${user.place.id}/forecast`);
});

test('status says when a source is late, and what waits in the queue', async () => {
  expect(await stateOfHrrr(backend)).toBe('fresh');
  backend.clock.advance(DAY);
  expect(await stateOfHrrr(backend)).toBe('late');

  await user.post('/account/send-confirmation');
  expect((await backend.ops('status')).queue).toContainEqual(
    expect.objectContaining({ job: 'accounts.send-code', waiting: 1, failedLastHour: 0 }),
  );
});
