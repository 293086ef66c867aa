import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/clock';
import { TEST_HOME } from '../../dev/testLogin';
import { sendCode } from '../../server/accounts/mailCodes';
import { startBackend, TEST_NOW, type TestBackend } from '../support/backend';
import { openApp, type TestApp } from '../support/browser';

const PASSWORD = 'a long password';
const FORECAST = 'Next 48 hours';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startBackend();
  await backend.signUp();
  await backend.seed('forecast');
});
beforeEach(() => void backend.clock.set(Date.parse(TEST_NOW)));
afterAll(() => backend.close());

async function fillSignUp(app: TestApp, email: string, code = '') {
  await app.tap('Create an account');
  await app.fill('Promo code (optional)', code);
  await app.fill('E-mail', email);
  await app.fill('Password', PASSWORD);
}

async function mailedCode(email: string) {
  await backend.drain(sendCode);
  return backend.mailbox.mails.findLast(({ to }) => to === email).text.match(/\d{8}/)[0];
}

const endTrial = ({ id }) =>
  backend.ctx.db.run('update users set trial_ends_at = $2 where id = $1', [id, TEST_NOW]);

const storedText = (app: TestApp) => app.page.evaluate(() => JSON.stringify(localStorage));

test('acceptance 1: signing up with no code gives 30 days and a forecast where the phone is', async () => {
  const app = await openApp(backend, {
    geolocation: { latitude: TEST_HOME.lat + 0.00123, longitude: TEST_HOME.lon - 0.00123 },
  });
  await fillSignUp(app, ' First@Skyweft.test ');
  await app.tap('Start free trial');
  await app.tap('Use my location');
  await app.see(FORECAST);
  await app.see('Norman');

  await app.tap('Open settings');
  await app.see('°F · mph · in');
  await app.tap('Account');
  await app.see('Trial: 30 days left');

  await app.tap(/first@skyweft\.test/);
  await app.fill('Code from the e-mail', await mailedCode('first@skyweft.test'));
  await app.tap('Confirm');
  await app.see(/^Confirmed$/);
});

test.for([
  { code: ' partner90 ', days: 90, before: 'This code gives you 90 days', after: 'Weather where' },
  { code: 'MADE-UP', days: 30, before: 'Not a valid code', after: 'Your 30-day trial stands' },
])('acceptance 2: the code $code gives $days days', async ({ code, days, before, after }) => {
  const email = `promo${days}@skyweft.test`;
  const app = await openApp(backend);
  await fillSignUp(app, email, code);
  await app.see(before);
  await app.tap('Start free trial');
  await app.see(after);

  // This browser denies location.
  await app.tap('Use my location');
  await app.see('Background alerts are off');
  await app.fill('Search for a place', 'norman ok');
  await app.tap(/^Norman OK/);
  await app.see(FORECAST);
  await app.tap('Open settings');
  await app.tap('Account');
  await app.see(`Trial: ${days} days left`);

  const { user } = (await backend.post('/auth/sign-in', { email, password: PASSWORD })).body;
  expect(Date.parse(user.trialEndsAt) - Date.parse(TEST_NOW)).toBe(days * DAY);
});

test('acceptance 3: an ended trial opens on the Paywall, and only a purchase leads on', async () => {
  const user = await backend.signUp();
  await endTrial(user);
  const app = await openApp(backend, { user });
  await app.see('Your trial has ended');
  expect(await app.page.getByRole('tab').count()).toBe(0);

  await app.tap('Account');
  await app.see('Trial: 0 days left');
  await app.tap('Back');
  await app.tap('Settings');
  await app.see('Saved places');
  await app.tap('Back');
  await app.tap('Restore purchases');
  await app.see('No subscription was found');
  expect(app.requests.filter((request) => request.url().endsWith('/forecast'))).toEqual([]);

  await app.tap(/Monthly/, 'radio');
  await app.tap('Subscribe monthly');
  await app.see(FORECAST);
  await app.tap('Open settings');
  await app.tap('Account');
  await app.see('Monthly plan: active');
  await app.tap('Manage subscription');
  await app.see('The test store');
});

test('a 402 in use leads to the Paywall, and a 401 back to sign-in', async () => {
  const user = await backend.signUp();
  const app = await openApp(backend, { user });
  await app.see(FORECAST);
  // A call of the app's own may get there first, and take the button away.
  const tapIfThere = (name: string) =>
    app.page.getByRole('button', { name }).evaluateAll(([button]) => button?.click());

  await endTrial(user);
  await tapIfThere('Open accuracy');
  await app.see('Your trial has ended');

  await user.post('/auth/sign-out');
  await tapIfThere('Restore purchases');
  await app.see('You were signed out');
  await app.see('Create an account');
});

test('a forgotten password is reset by mail, changed again, and signing out empties the device', async () => {
  const user = await backend.signUp();
  const app = await openApp(backend);
  await app.fill('E-mail', user.email);
  await app.fill('Password', 'forgotten');
  await app.tap('Sign in');
  await app.see('The e-mail address or password is wrong');

  await app.tap('Forgot your password?');
  await app.see('Reset your password');
  await app.fill('E-mail', user.email);
  await app.tap('Send code');
  await app.fill('Code from the e-mail', '0000');
  await app.fill('New password', 'short');
  await app.tap('Save and sign in');
  await app.see('Use at least 8 characters');
  await app.fill('Code from the e-mail', await mailedCode(user.email));
  await app.fill('New password', PASSWORD);
  await app.tap('Save and sign in');
  await app.tap('Use my saved places');
  await app.see(FORECAST);

  await app.tap('Open settings');
  await app.tap('Account');
  await app.tap('Change password');
  await app.fill('Current password', PASSWORD);
  await app.fill('New password', 'a third password');
  await app.tap('Save password');
  await app.see('Your password is changed');
  const signIn = (password) => backend.post('/auth/sign-in', { email: user.email, password });
  expect((await signIn('a third password')).status).toBe(200);

  const traces = new RegExp([user.id, user.email, user.place.id, 'Norman', 'token'].join('|'));
  expect(await storedText(app)).toMatch(traces);
  await app.tap('Sign out');
  await app.see('Sign out?');
  await app.tap('Sign out');
  await app.see('Create an account');
  await expect.poll(() => storedText(app)).not.toMatch(traces);
});

test('offline for over a day, the app asks to reconnect and keeps the forecast', async () => {
  const app = await openApp(backend, { user: await backend.signUp() });
  await app.see(FORECAST);
  await expect.poll(() => storedText(app)).toContain('/forecast');
  await app.setOffline(true);
  backend.clock.advance(25 * HOUR);
  await app.page.reload();
  await app.see('Reconnect to confirm your plan');
  await app.see(FORECAST);

  await app.setOffline(false);
  await app.seeNo('Reconnect to confirm your plan');

  await app.setOffline(true);
  backend.clock.advance(29 * DAY);
  await app.see('Your trial has ended');
});

test('an account is exported, and deleted only with its password', async () => {
  const user = await backend.signUp();
  const app = await openApp(backend, { user, path: '/account' });
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap('Export my data'),
  ]);
  const exported = await readFile(await download.path(), 'utf8');
  expect(exported).toContain(user.email);
  expect(exported).toContain('Norman');

  await app.tap('Delete account');
  await app.fill('Password', 'not mine');
  await app.tap('Delete my account for good');
  await app.see('That password is wrong');
  await app.fill('Password', user.password);
  await app.tap('Delete my account for good');
  await app.see('Create an account');
  expect((await user.get('/account')).status).toBe(401);
});
