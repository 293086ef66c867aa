import PgBoss from 'pg-boss';
import { connectionOptions, type Queryable } from './database';
import type { AnyJob, Job } from './job';
import type { Log } from './log';

export const NEW_JOB_CHANNEL = 'new_job';

export interface SendOptions {
  /**
   * Of the jobs with one name and key, at most one waits and at most one runs.
   * The key is the job's data by default.
   */
  key?: string;
  delaySeconds?: number;
  /** Higher runs first. */
  priority?: number;
  /** Queues the job only if this transaction commits. */
  tx?: Queryable;
}

export interface Queue {
  send<Data extends object | void>(
    job: Job<Data>,
    data: Data,
    options?: SendOptions,
  ): Promise<void>;
  /** Queues a repeating job unless some worker already has in this period. */
  sendDue(job: AnyJob): Promise<void>;
  boss: PgBoss;
}

const retryPolicy = (job: AnyJob): PgBoss.SendOptions => ({
  expireInSeconds: job.timeLimitSeconds,
  retryLimit: job.retries ?? (job.everySeconds ? 0 : 3),
  retryDelay: job.retryDelaySeconds ?? 5,
  retryBackoff: true,
  retentionDays: 3,
});

const keyOf = (data: object | void) => JSON.stringify(data ?? {});

export async function openQueue(
  url: string,
  db: Queryable,
  jobs: readonly AnyJob[],
  log: Log,
): Promise<Queue> {
  const boss = new PgBoss({
    ...connectionOptions(url),
    max: 3,
    schedule: false,
    maintenanceIntervalSeconds: 5,
    // A finished job must stay for the longest repeat period, which it marks as served.
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  });
  boss.on('error', ({ message }) => log.warn({ err: message }, 'The job queue failed'));
  await boss.start();

  const known = new Set((await boss.getQueues()).map((queue) => queue.name));
  for (const { name } of jobs) {
    if (!known.has(name)) await boss.createQueue(name, { name, policy: 'short' });
  }

  async function insert(job: AnyJob, data: object | void, options: PgBoss.SendOptions, tx = db) {
    const id = await boss.send(job.name, data ?? {}, {
      ...retryPolicy(job),
      ...options,
      db: { executeSql: async (sql, values) => ({ rows: await tx.rows(sql, values) }) },
    });
    if (id && !options.startAfter) {
      await tx.run('select pg_notify($1, $2)', [NEW_JOB_CHANNEL, job.name]);
    }
  }

  return {
    boss,
    async send(job, data, { key = keyOf(data), delaySeconds, priority = 0, tx } = {}) {
      if (!jobs.some(({ name }) => name === job.name)) {
        throw new Error(`No feature lists the job "${job.name}".`);
      }
      await insert(job, data, { singletonKey: key, startAfter: delaySeconds, priority }, tx);
    },
    sendDue: (job) =>
      insert(job, undefined, { singletonKey: keyOf(), singletonSeconds: job.everySeconds }),
  };
}
