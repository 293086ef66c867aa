import { expect, it, vi } from 'vitest';
import { MINUTE } from '../../core/clock';
import { TEST_HOME } from '../../dev/testLogin';
import { markEmailConfirmed } from '../../server/accounts/users';
import { deliverAlerts } from '../../server/alerts/delivery';
import { raiseAlerts } from '../../server/alerts/raise';
import { alertScene } from './scene';

const scene = alertScene();
const { hail, detect } = scene;

async function userWithMail() {
  const { ctx, clock, signUp } = scene.backend;
  const user = await signUp();
  await markEmailConfirmed(ctx.db, user.id, clock.now());
  await user.patch('/alerts/settings', { email: true });
  return user;
}

it('holds an alert through quiet hours, and sends it when they end if the storm is still there', async () => {
  scene.backend.clock.set(Date.parse('2026-05-21T06:55:00-05:00'));
  const user = await scene.backend.signUp();
  await user.patch('/alerts/settings', { quietHours: '22:00-07:00' });
  await detect(hail());
  expect((await user.get('/alerts')).body).toMatchObject([{ state: 'active', notification: null }]);
  expect(scene.pushes).toEqual([]);
  scene.backend.clock.advance(5 * MINUTE);
  await detect(hail(17));
  expect(scene.pushes).toHaveLength(1);
});

it('keeps quiet by the user’s own clock, and breaks it for high severity', async () => {
  // 10:10 in Norman is 00:10 in Tokyo.
  const user = await scene.backend.signUp([
    TEST_HOME,
    { lat: 35.68, lon: 139.69, isCurrent: true },
  ]);
  await user.patch('/alerts/settings', { quietHours: '22:00-07:00', placeIds: [user.place.id] });
  await detect(hail(20, 30));
  await detect(hail(20, 55));
  expect(scene.pushes).toMatchObject([{ title: 'Very large hail 20 km SW of Norman' }]);
});

it('mails only a confirmed address that asked, in the user’s units', async () => {
  const unconfirmed = await scene.backend.signUp();
  expect((await unconfirmed.patch('/alerts/settings', { email: true })).status).toBe(409);
  const user = await userWithMail();
  await user.patch('/preferences', { units: 'imperial', clock: '12h' });
  await detect(hail(20, 45));
  const { mails } = scene.backend.mailbox;
  expect(mails).toMatchObject([{ to: user.email, subject: 'Large hail 12 mi SW of Norman' }]);
  expect(mails[0].text).toContain('at 10:10 AM');
  expect(mails[0].text).toContain('Up to golf ball size (1.8 in). Could arrive in 28 min.');
});

it('tries a failed push again, without holding up or repeating the mail', async () => {
  await userWithMail();
  const counts = () => [scene.pushes.length, scene.backend.mailbox.mails.length];
  scene.pushFails = true;
  await detect(hail());
  expect(counts()).toEqual([0, 1]);
  scene.pushFails = false;
  await scene.backend.runJob(deliverAlerts);
  await detect(hail());
  expect(counts()).toEqual([1, 1]);
});

it('stores nothing from a run that dies before its end, and all from the next', async () => {
  const { ctx } = scene.backend;
  await scene.backend.signUp();
  vi.spyOn(ctx.queue, 'send').mockRejectedValueOnce(new Error('killed'));
  await expect(raiseAlerts(ctx, [hail()])).rejects.toThrow('killed');
  expect(await ctx.db.run('select from alerts union all select from storm_cells')).toBe(0);
  await detect(hail());
  expect(scene.pushes).toHaveLength(1);
});

it('sends nothing about a storm that was last seen over 15 minutes ago', async () => {
  await userWithMail();
  await raiseAlerts(scene.backend.ctx, [hail()]);
  scene.backend.clock.advance(16 * MINUTE);
  await detect();
  expect([scene.pushes, scene.backend.mailbox.mails]).toEqual([[], []]);
});
