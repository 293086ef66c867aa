import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { defineJob } from '../platform/job';
import type { Mail } from '../platform/mailer';

/** With the delay doubling from 5 s, mail is tried for about two days. */
export const MAIL_JOB_POLICY = { timeLimitSeconds: 60, retries: 15, concurrency: 4 };

export const sendMail = defineJob<{ id: string }>({
  name: 'accounts.send-mail',
  ...MAIL_JOB_POLICY,
  async run({ db, clock, mailer }, { id }) {
    const mail = await db.one<Mail>(
      `select u.email as "to", m.subject, m.body as text
       from mail_outbox m join users u on u.id = m.user_id where m.id = $1 and m.expires_at > $2`,
      [id, new Date(clock.now())],
    );
    if (mail) await mailer.send(mail);
    await db.run('delete from mail_outbox where id = $1', [id]);
  },
});

/** Mail that has not gone by `expiresAt` is dropped. */
export async function queueMail(
  ctx: Context,
  tx: Queryable,
  mail: { userId: string; subject: string; text: string; expiresAt: number },
): Promise<void> {
  const row = await tx.one<{ id: string }>(
    `insert into mail_outbox (user_id, subject, body, expires_at) values ($1, $2, $3, $4)
     returning id`,
    [mail.userId, mail.subject, mail.text, new Date(mail.expiresAt)],
  );
  if (row) await ctx.queue.send(sendMail, row, { tx });
}
