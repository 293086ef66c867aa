import { defineJob } from '../platform/job';
import { deleteEndedLimits } from '../platform/rateLimit';

export const pruneAccounts = defineJob({
  name: 'accounts.retention',
  everySeconds: 3600,
  timeLimitSeconds: 300,
  async run({ db, clock }) {
    for (const table of ['sessions', 'mail_codes', 'mail_outbox']) {
      await db.run(`delete from ${table} where expires_at <= $1`, [new Date(clock.now())]);
    }
    await deleteEndedLimits(db, clock.now());
  },
});
