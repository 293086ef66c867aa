import { expect, test } from 'vitest';
import { TEST_HOME } from '../../dev/testLogin';
import { alertOnePlace } from '../../server/alerts/raise';
import { inTurn } from '../../server/alerts/store';
import { alertScene } from './scene';

const scene = alertScene();

test('a phone that arrives while a radar’s alerts are written is answered, and alerted after', async () => {
  const { backend } = scene;
  await scene.detect(scene.hail());
  const user = await backend.signUp([]);

  await inTurn(backend.ctx.db, async () => {
    expect((await user.post('/places', { ...TEST_HOME, isCurrent: true })).status).toBe(201);
    expect((await user.get('/alerts')).body).toEqual([]);
  });

  await backend.ctx.db.run(`update pgboss.job set start_after = now() - interval '1 second'`);
  await backend.drain(alertOnePlace);
  expect((await user.get('/alerts')).body).toMatchObject([{ type: 'hail', state: 'active' }]);
});
