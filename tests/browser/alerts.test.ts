import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { MINUTE } from '../../core/clock';
import { followRadarJob } from '../../server/radar/jobs';
import { startBackend, type TestBackend } from '../support/backend';
import { openApp } from '../support/browser';

let backend: TestBackend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());

/** Headless Chromium has no notification centre, so the page's notifications are kept in a list. */
const withNotifications = (permission: string) => (page: Page) =>
  page.addInitScript(`
    window.notifications = [];
    window.Notification = class extends EventTarget {
      static permission = '${permission}';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, options) { super(); notifications.push(Object.assign(this, { title }, options)); }
      close() {}
    };`);

const titlesOn = (page: Page) => () => page.evaluate('notifications.map(({ title }) => title)');

it('acceptance 7: stubbed hail 20 km away gives a notification and an active alert, which expires after 60 minutes', async () => {
  const user = await backend.signUp();
  const app = await openApp(backend, {
    user,
    path: '/alerts',
    prepare: withNotifications('default'),
  });
  await app.see(/^40 km$/);
  await app.tap('Allow notifications');
  await app.seeNo('Notifications are off');

  expect(await app.page.evaluate('fireDetection({ distanceKm: 60, bearingDeg: 90 })')).toBe(0);
  expect(await app.page.evaluate('fireDetection({ distanceKm: 20 })')).toBe(1);
  await expect.poll(titlesOn(app.page)).toEqual(['Large hail 20 km SW of Norman']);
  await app.see(/^Active$/);
  await app.see('20 km SW of Norman');
  await app.see('Could arrive in 28 min');
  await app.see('Up to golf ball size (45 mm)');

  await app.page.evaluate(`notifications[0].dispatchEvent(new Event('click'))`);
  await app.see('Moving NE at 43 km/h');
  const marker = app.page.getByRole('button', { name: 'Large hail on the map', expanded: true });
  await expect
    .poll(async () => Math.abs((await marker.boundingBox())!.x + 22 - 195))
    .toBeLessThan(10);

  await app.tap('Alerts', 'tab');
  backend.clock.advance(60 * MINUTE);
  await app.see('Expired · last seen May 20, 10:10');
  await app.seeNo(/^Active$/);
  expect(await titlesOn(app.page)()).toHaveLength(1);
});

it('without notifications, explains it, and still shows an alert that can be dismissed', async () => {
  const user = await backend.signUp([{ name: 'Wichita', lat: 37.69, lon: -97.34 }]);
  const app = await openApp(backend, {
    user,
    path: '/alerts',
    prepare: withNotifications('denied'),
  });
  await app.see('Alerts appear only in the app');
  await app.tap('Quiet hours', 'switch');
  await app.tap('end quiet hours earlier');
  await expect
    .poll(async () => (await user.get('/alerts/settings')).body.quietHours)
    .toBe('22:00-06:30');

  await user.post('/dev/alerts/detection', { type: 'rotation', severity: 'high', headingDeg: 200 });
  await app.see('Strong rotation 20 km SW of Wichita');
  await app.see('Moving away');
  await app.tap('Dismiss strong rotation');
  await app.see('Dismissed');
  expect(await titlesOn(app.page)()).toEqual([]);

  await user.post('/dev/alerts/detection', { type: 'hail', severity: 'high' });
  await app.page.getByRole('alert').filter({ hasText: /hail/i }).click();
  await app.page.waitForURL(/\/radar/);
});

it('never shows a lost connection, a silent radar or a place out of range as calm', async () => {
  const places = [
    { name: 'Caddo', lat: 34.13, lon: -96.26 },
    { name: 'Vienna', lat: 48.21, lon: 16.37 },
  ];
  const user = await backend.signUp(places);
  await user.patch('/alerts/settings', { radiusKm: 75 });
  await backend.runJob(followRadarJob, { siteId: 'KTLX' });
  await backend.seed('alerts');
  const app = await openApp(backend, { user, path: '/alerts' });
  const calm = 'No hail or rotation on radar';
  await app.see(calm);
  await app.see(/radar \(KTLX\), (just now|\d min ago)/);

  await app.see(/The radar sees only 6\d km past Caddo/);

  await app.tap('Vienna', 'switch');
  await app.see('Vienna is out of range');

  await app.setOffline(true);
  await app.see('New alerts can’t reach you');
  await app.seeNo(calm);

  backend.clock.advance(15 * MINUTE);
  await app.setOffline(false);
  await app.see(/Alerts unavailable since \d\d:\d\d/);
  await app.seeNo(calm);
});
