import { afterAll, beforeAll, expect, test } from 'vitest';
import { MINUTE } from '../../core/clock';
import { openMailbox } from '../../dev/server/mailbox';
import { sendCode } from '../../server/accounts/mailCodes';
import { startBackend, type TestBackend } from '../support/backend';
import { retryJobsNow, textOfEveryTable } from '../support/database';

let backend: TestBackend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());

async function codeSentTo(email: string) {
  await backend.drain(sendCode);
  return backend.mailbox.mails.findLast(({ to }) => to === email)!.text.match(/\d{8}/)![0];
}

async function askForReset(email: string) {
  await backend.post('/auth/request-reset', { email });
  return codeSentTo(email);
}

const reset = (email: string, code: string) =>
  backend.post('/auth/reset-password', { email, code, password: 'a new password' });

test('a reset code works once, ends the old sessions, and is never stored', async () => {
  const user = await backend.signUp([]);
  const code = await askForReset(user.email);
  const stored = await textOfEveryTable(backend.ctx.db);
  for (const secret of [code, user.token, user.password]) expect(stored).not.toContain(secret);

  const { body } = await reset(user.email, ` ${code.slice(0, 4)} ${code.slice(4)} `);
  expect(body.user).toMatchObject({ id: user.id, emailConfirmed: true });
  expect((await user.get('/account')).status).toBe(401);
  expect((await reset(user.email, code)).status).toBe(400);
  const signIn = await backend.post('/auth/sign-in', {
    email: user.email,
    password: 'a new password',
  });
  expect(signIn.status).toBe(200);
});

test('a code ends after 30 minutes, five wrong tries or a newer code', async () => {
  const { email } = await backend.signUp([]);
  const expired = await askForReset(email);
  backend.clock.advance(30 * MINUTE);
  expect((await reset(email, expired)).status).toBe(400);

  const replaced = await askForReset(email);
  const guessedAt = await askForReset(email);
  for (let i = 0; i < 5; i++) expect((await reset(email, replaced)).status).toBe(400);
  expect((await reset(email, guessedAt)).status).toBe(400);
});

test('reset does not tell which addresses have accounts', async () => {
  const { email } = await backend.signUp([]);
  const attempt = async (address: string) => {
    const ask = () => backend.post('/auth/request-reset', { email: address });
    const asked = await Promise.all(Array.from({ length: 6 }, ask));
    return [asked.map(({ status }) => status).sort(), (await reset(address, '00000000')).body];
  };
  const known = await attempt(email);
  expect(known[0]).toEqual([204, 204, 204, 204, 204, 429]);
  expect(await attempt('nobody@skyweft.test')).toEqual(known);
});

test('a confirmation code confirms the address and cannot reset the password', async () => {
  const user = await backend.signUp([]);
  await user.post('/account/send-confirmation');
  const code = await codeSentTo(user.email);
  expect((await reset(user.email, code)).status).toBe(400);
  expect((await user.post('/account/confirm-email', { code })).body.emailConfirmed).toBe(true);
});

test('with the mail server down, sign-up works and the mail goes later', async () => {
  await backend.mailbox.close();
  await backend.startWorker(sendCode);
  const email = 'patient@skyweft.test';
  expect((await backend.post('/auth/sign-up', { email, password: 'a long password' })).status).toBe(
    201,
  );
  await expect.poll(() => backend.logs.join()).toContain('ECONNREFUSED');

  const mailbox = await openMailbox(undefined, backend.mailbox.port);
  await expect
    .poll(() => retryJobsNow(backend.ctx.db).then(() => mailbox.mails))
    .toMatchObject([{ to: email }]);
  await mailbox.close();
});
