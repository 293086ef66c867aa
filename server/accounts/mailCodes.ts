import { createHash, randomInt } from 'node:crypto';
import { MAIL_CODE_LENGTH } from '../../core/api/account';
import { DAY, MINUTE } from '../../core/clock';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { fieldProblem } from '../platform/errors';
import { defineJob } from '../platform/job';
import { MAIL_JOB_POLICY } from './outbox';

const MAX_TRIES = 5;
const DELIVERY_WINDOW = 2 * DAY;

const PURPOSES = {
  confirm: {
    lifetime: DAY,
    subject: 'Confirm your e-mail address for Skyweft',
    text: (code: string) =>
      `Welcome to Skyweft.\n\nYour confirmation code is ${code}\n\n` +
      'Enter it under Account within 24 hours. If you did not sign up, ignore this mail.\n',
  },
  reset: {
    lifetime: 30 * MINUTE,
    subject: 'Reset your Skyweft password',
    text: (code: string) =>
      `Your password reset code is ${code}\n\nEnter it in the app within 30 minutes. ` +
      'If you did not ask for it, ignore this mail: your password stays as it is.\n',
  },
};
type Purpose = keyof typeof PURPOSES;

const hashCode = (id: string, code: string) =>
  createHash('sha256')
    .update(id + code)
    .digest();

export const sendCode = defineJob<{ id: string }>({
  name: 'accounts.send-code',
  ...MAIL_JOB_POLICY,
  async run({ db, clock, mailer }, { id }) {
    const code = String(randomInt(10 ** MAIL_CODE_LENGTH)).padStart(MAIL_CODE_LENGTH, '0');
    const pending = await db.one<{ purpose: Purpose; email: string }>(
      `update mail_codes c set code_hash = $2 from users u
       where c.id = $1 and u.id = c.user_id and c.sent_at is null and c.expires_at > $3
       returning c.purpose, u.email`,
      [id, hashCode(id, code), new Date(clock.now())],
    );
    if (!pending) return;

    const { subject, text, lifetime } = PURPOSES[pending.purpose];
    await mailer.send({ to: pending.email, subject, text: text(code) });
    await db.run('update mail_codes set sent_at = $2, expires_at = $3 where id = $1', [
      id,
      new Date(clock.now()),
      new Date(clock.now() + lifetime),
    ]);
  },
});

/** Replaces any earlier code for the same purpose. */
export async function queueCode(
  ctx: Context,
  tx: Queryable,
  userId: string,
  purpose: Purpose,
): Promise<void> {
  const row = await tx.one<{ id: string }>(
    `insert into mail_codes (user_id, purpose, expires_at) values ($1, $2, $3)
     on conflict (user_id, purpose) do update
       set id = excluded.id, code_hash = null, tries = 0, sent_at = null, expires_at = $3
     returning id`,
    [userId, purpose, new Date(ctx.clock.now() + DELIVERY_WINDOW)],
  );
  if (row) await ctx.queue.send(sendCode, row, { tx });
}

/** Uses the code up and gives its user's id. Every failure, an unknown address too, reads alike. */
export async function redeemCode(
  { db, clock }: Context,
  { email, purpose, code }: { email: string; purpose: Purpose; code: string },
): Promise<string> {
  const tried = await db.one<{ id: string }>(
    `update mail_codes c set tries = tries + 1 from users u
     where u.email = $1 and c.user_id = u.id and purpose = $2 and tries < $3 and expires_at > $4
     returning c.id`,
    [email, purpose, MAX_TRIES, new Date(clock.now())],
  );
  const used = await db.one<{ userId: string }>(
    'delete from mail_codes where id = $1 and code_hash = $2 returning user_id as "userId"',
    [tried?.id, hashCode(tried?.id ?? '', code)],
  );
  if (!used) throw fieldProblem(400, 'code', 'That code is wrong or has expired.');
  return used.userId;
}

export const withdrawCode = (db: Queryable, userId: string, purpose: Purpose) =>
  db.run('delete from mail_codes where user_id = $1 and purpose = $2', [userId, purpose]);
