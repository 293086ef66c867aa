import { afterAll, beforeAll, expect, test } from 'vitest';
import { startBackend, type TestBackend } from '../support/backend';

let backend: TestBackend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());

const WEEK_RAIN = { name: 'Week rain', text: 'get precip at here from -7d' };

test('a preset is saved, renamed, edited and deleted, by its owner alone', async () => {
  const [user, other] = [await backend.signUp([]), await backend.signUp([])];
  const saved = await user.post('/presets', WEEK_RAIN);
  expect(saved).toMatchObject({
    status: 201,
    body: { ...WEEK_RAIN, userId: user.id, mode: 'dsl', lastRunAt: null },
  });
  const path = `/presets/${saved.body.id}`;

  expect((await other.get('/presets')).body).toEqual([]);
  for (const reply of [
    await other.get(path),
    await other.patch(path, { name: 'Mine' }),
    await other.delete(path),
  ])
    expect(reply.status).toBe(404);

  await user.patch(path, { name: ' Rain ' });
  await user.patch(path, { text: 'get precip\non last-month' });
  expect((await user.get('/presets')).body).toMatchObject([
    { name: 'Rain', text: 'get precip on last-month' },
  ]);
  expect((await user.delete(path)).status).toBe(204);
  expect((await user.get('/presets')).body).toEqual([]);
});

test('a bare number gets the user’s unit when it is saved', async () => {
  const user = await backend.signUp([]);
  await user.patch('/preferences', { units: 'imperial' });
  const { body } = await user.post('/presets', {
    name: 'Hot',
    text: 'get temp.max on this-year where temp.max > 90',
  });
  expect(body.text).toBe('get temp.max at here on this-year where temp.max > 90F');
});

test('a bad name or query is refused, but a question in plain language is kept as it is', async () => {
  const user = await backend.signUp([]);
  for (const name of [' ', 'x'.repeat(41)])
    expect((await user.post('/presets', { ...WEEK_RAIN, name })).status).toBe(400);
  expect((await user.post('/presets', { name: 'Typo', text: 'get tmep' })).body.detail).toMatch(
    /Did you mean “temp”/,
  );
  const question = { name: 'Snow', text: 'When did it last snow?', mode: 'natural' };
  await user.post('/presets', question);
  expect((await user.get('/presets')).body).toMatchObject([question]);
});

test('only one preset is pinned, even when several are pinned at once', async () => {
  const user = await backend.signUp([]);
  await Promise.all(
    ['a', 'b', 'c'].map((name) => user.post('/presets', { ...WEEK_RAIN, name, pinned: true })),
  );
  expect((await user.get('/presets')).body.map(({ pinned }) => pinned)).toEqual([
    false,
    false,
    true,
  ]);
});
