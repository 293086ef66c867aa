// The real worker for one kind of job, killed just after the job's first write or, with none, at its end.
import { createRequire } from 'node:module';
import pino from 'pino';
import { openContext } from '../../server/platform/context';
import { jobsOf, type Feature } from '../../server/platform/feature';
import { createLog } from '../../server/platform/log';
import { createSmtpMailer } from '../../server/platform/mailer';
import { readSettings } from '../../server/platform/settings';
import { startWorker } from '../../server/platform/worker';

const [folder, jobName, now] = process.argv.slice(2);
// One feature loads much faster than all of them.
const features: Feature[] = [createRequire(__filename)(`../../server/${folder}`)[folder]];
const die = () => void process.kill(process.pid, 'SIGKILL');

function dyingOnWrite(db) {
  const watched = (method: string) => async (sql, values) => {
    const result = await db[method](sql, values);
    if (/\b(insert into|delete from|update \w+( \w+)?\s+set|drop table)\b/i.test(sql.text ?? sql))
      die();
    return result;
  };
  return {
    rows: watched('rows'),
    one: watched('one'),
    run: watched('run'),
    transaction: (work) => db.transaction((tx) => work(dyingOnWrite(tx))),
  };
}

const settings = readSettings(process.env);
void openContext({
  settings,
  features,
  fetch,
  clock: { now: () => Number(now) },
  mailer: createSmtpMailer(settings),
  log: createLog('info', pino.destination({ sync: true })),
}).then((ctx) => {
  const job = jobsOf(features).find(({ name }) => name === jobName)!;
  const run = (_, data, signal) =>
    job.run({ ...ctx, db: dyingOnWrite(ctx.db) as never }, data, signal).finally(die);
  ctx.log.info('The worker is running');
  return startWorker(ctx, [{ ...job, everySeconds: undefined, run }]);
});
