import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../core/clock';
import { TEST_PROMO } from '../../dev/testLogin';
import { clientFor, startBackend, type TestBackend } from '../support/backend';

let backend: TestBackend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());

const password = 'a long password';
const signUp = (email: string, more = {}) =>
  backend.post('/auth/sign-up', { email, password, ...more });
const signIn = (email: string, typed = password) =>
  backend.post('/auth/sign-in', { email, password: typed });
const trialDays = ({ user }) => (Date.parse(user.trialEndsAt) - backend.clock.now()) / DAY;

test('a new account has 30 days of trial and a token that works', async () => {
  const { status, body } = await signUp('  New@Skyweft.TEST ');
  expect(status).toBe(201);
  expect(trialDays(body)).toBe(30);
  expect((await clientFor(backend.url, body.token).get('/account')).body).toMatchObject({
    email: 'new@skyweft.test',
    entitlement: 'trial',
    promoCode: null,
  });
  expect((await signIn('NEW@skyweft.test')).status).toBe(200);
});

test('a partner code replaces the 30 days, however it is typed', async () => {
  const { body } = await signUp('promo@skyweft.test', {
    promoCode: ` ${TEST_PROMO.code.toLowerCase()} `,
  });
  expect(trialDays(body)).toBe(90);
  expect(body).toMatchObject({ promoError: null, user: { promoCode: TEST_PROMO.code } });
});

test('a retired or unknown code gives an error and leaves the trial', async () => {
  await backend.ops('promo', 'create', 'spring', '--days', '60', '--partner', 'A marina');
  expect(trialDays((await signUp('early@skyweft.test', { promoCode: 'Spring' })).body)).toBe(60);
  await expect(backend.ops('promo', 'create', 'SPRING', '--days', '90')).rejects.toThrow('exists');
  await backend.ops('promo', 'retire', 'spring');
  expect(await backend.ops('promo', 'list')).toContainEqual({
    code: 'SPRING',
    days: 60,
    partner: 'A marina',
    retired: true,
    accounts: 1,
  });

  for (const [i, promoCode] of ['SPRING', 'no\0such code'].entries()) {
    const { body } = await signUp(`late${i}@skyweft.test`, { promoCode });
    expect(trialDays(body)).toBe(30);
    expect(body.promoError).toMatch(/not valid/);
  }
});

test('two sign-ups at once with one address make one account', async () => {
  const replies = await Promise.all([signUp('twin@skyweft.test'), signUp('Twin@skyweft.test')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('sign-in answers alike for a wrong password and an unknown address', async () => {
  const user = await backend.signUp([]);
  const [known, unknown] = [await signIn(user.email), await signIn('nobody@skyweft.test')];
  expect(known.status).toBe(401);
  expect(unknown.body).toEqual(known.body);
});

test('ten wrong passwords lock an address for 15 minutes, also when sent together', async () => {
  const user = await backend.signUp([]);
  const replies = await Promise.all(Array.from({ length: 13 }, () => signIn(user.email)));
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);

  const locked = await signIn(user.email, user.password);
  expect([locked.status, locked.headers.get('retry-after')]).toEqual([429, '900']);
  backend.clock.advance(15 * MINUTE);
  expect((await signIn(user.email, user.password)).status).toBe(200);
});

test('signing out ends only that session, and a new password ends the others', async () => {
  const user = await backend.signUp([]);
  const open = async () =>
    clientFor(backend.url, (await signIn(user.email, user.password)).body.token);
  const [tablet, laptop] = [await open(), await open()];

  await tablet.post('/auth/sign-out');
  expect((await tablet.get('/account')).status).toBe(401);
  expect((await laptop.get('/account')).status).toBe(200);

  const change = (old: string) =>
    user.post('/account/password', { password: old, newPassword: password });
  expect((await change('not the password')).status).toBe(403);
  expect((await change(user.password)).status).toBe(204);
  expect((await laptop.get('/account')).status).toBe(401);
  expect((await user.get('/account')).status).toBe(200);
  expect((await signIn(user.email)).status).toBe(200);
});

test('a plan goes from trial to expired, to active on purchase, and to expired on lapse', async () => {
  const user = await backend.signUp();
  const state = async () => (await user.get('/account')).body.entitlement;
  const forecastStatus = async () => (await user.get(`/places/${user.place.id}/forecast`)).status;

  backend.clock.advance(30 * DAY - HOUR);
  expect(await state()).toBe('trial');
  backend.clock.advance(HOUR);
  expect([await state(), await forecastStatus()]).toEqual(['expired', 402]);
  expect((await user.get('/places')).status).toBe(200);
  expect((await user.patch('/preferences', { theme: 'dark' })).body.theme).toBe('dark');

  await backend.ops('subscription', 'record', user.email.toUpperCase(), '--plan', 'monthly');
  expect(await state()).toBe('active');
  expect(await forecastStatus()).not.toBe(402);
  backend.clock.advance(32 * DAY);
  expect(await state()).toBe('expired');

  await backend.ops(
    'subscription',
    'record',
    user.email,
    '--plan',
    'yearly',
    '--until',
    '2030-01-01',
  );
  expect(await state()).toBe('active');
  await backend.ops('subscription', 'lapse', user.email);
  expect(await state()).toBe('expired');
});

test('a session in use lives on, and one idle for 180 days ends', async () => {
  const [busy, idle] = [await backend.signUp([]), await backend.signUp([])];
  backend.clock.advance(100 * DAY);
  await busy.get('/account');
  backend.clock.advance(100 * DAY);
  expect((await busy.get('/account')).status).toBe(200);
  expect((await idle.get('/account')).status).toBe(401);
});
