import { setMaxListeners } from 'node:events';
import type PgBoss from 'pg-boss';
import { SECOND } from '../../core/clock';
import type { Context } from './context';
import { jobsOf } from './feature';
import { ProviderError } from './httpClient';
import type { AnyJob } from './job';
import { safeMessageOf } from './log';
import { jobSeconds } from './metrics';
import { createWorkerSession } from './workerSession';

// New jobs are announced at once; polling finds only delayed ones and retries.
const POLL_SECONDS = 2;
const LONGEST_TICK_SECONDS = 30;

export interface Worker {
  /** Takes no more jobs, asks the running ones to stop, and waits for them. */
  stop(): Promise<void>;
}

export async function startWorker(ctx: Context, jobs = jobsOf(ctx.features)): Promise<Worker> {
  const { queue, log } = ctx;
  const pollers = new Map<string, string[]>();
  const running = new Map<AbortController, Promise<unknown>>();
  const timers: ReturnType<typeof setInterval>[] = [];
  const wake = (name: string) => pollers.get(name)?.forEach((id) => queue.boss.notifyWorker(id));
  const session = createWorkerSession(ctx.settings.DATABASE_URL, wake);
  await session.ensureOpen();

  async function run(job: AnyJob, data: object): Promise<void> {
    const stop = new AbortController();
    setMaxListeners(0, stop.signal);
    const limit = setTimeout(() => stop.abort(), job.timeLimitSeconds * SECOND);
    const record = jobSeconds.startTimer({ job: job.name });
    try {
      const work = job.run(ctx, data, stop.signal);
      running.set(stop, work);
      await work;
      record({ outcome: 'ok' });
    } catch (error) {
      record({ outcome: 'failed' });
      if (error instanceof ProviderError) log.warn({ job: job.name }, error.message);
      else log.error({ job: job.name, err: error }, 'A job failed');
      // The queue stores what is thrown.
      throw new Error(safeMessageOf(error));
    } finally {
      clearTimeout(limit);
      running.delete(stop);
    }
  }

  async function take(job: AnyJob, { data, singletonKey }: PgBoss.JobWithMetadata): Promise<void> {
    const key = singletonKey ?? '';
    try {
      const ran = await session.exclusively(`${job.name} ${key}`, () => run(job, data));
      // Its twin may have started before the change that this one was sent for.
      if (!ran) await queue.send(job, data, { key, delaySeconds: POLL_SECONDS });
    } finally {
      wake(job.name);
    }
  }

  async function tick(job: AnyJob): Promise<void> {
    try {
      await session.ensureOpen();
      await queue.sendDue(job);
    } catch (error) {
      log.warn({ job: job.name }, `Could not queue a job: ${safeMessageOf(error)}`);
    }
  }

  for (const job of jobs) {
    const options = { pollingIntervalSeconds: POLL_SECONDS, includeMetadata: true } as const;
    const poll = () =>
      queue.boss.work<object>(job.name, options, async ([next]) => next && take(job, next));
    pollers.set(job.name, await Promise.all(Array.from({ length: job.concurrency ?? 1 }, poll)));

    if (job.everySeconds) {
      const seconds = Math.min(job.everySeconds / 2, LONGEST_TICK_SECONDS);
      timers.push(setInterval(() => void tick(job), seconds * SECOND));
      await tick(job);
    }
  }

  return {
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all([...pollers.keys()].map((name) => queue.boss.offWork(name)));
      running.forEach((_, stop) => stop.abort());
      await Promise.allSettled(running.values());
      await session.close();
    },
  };
}
