import { setMaxListeners } from 'node:events';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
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
// A job that ignores its signal this long is given up, so that it cannot hold its lock for ever.
const GRACE_SECONDS = 30;

export interface Worker {
  /** Takes no more jobs, asks the running ones to stop, and waits for them. */
  stop(): Promise<void>;
}

// Not pg-boss's `work`: it leaves its own writes unawaited, so a database restart ends the process.
export async function startWorker(ctx: Context, jobs = jobsOf(ctx.features)): Promise<Worker> {
  const { queue, log } = ctx;
  const lanes = new Map(
    jobs.map((job) => [
      job.name,
      { job, slots: new PQueue({ concurrency: job.concurrency ?? 1 }) },
    ]),
  );
  const running = new Set<AbortController>();
  const session = createWorkerSession(ctx.settings.DATABASE_URL, wake);
  let isStopping = false;

  const warnOf = (job: AnyJob) => (error: unknown) =>
    log.warn({ job: job.name }, `The queue failed: ${safeMessageOf(error)}`);

  function wake(name: string): void {
    const lane = lanes.get(name);
    if (!lane || lane.slots.size || isStopping) return;
    lane.slots.add(() => takeNext(lane.job)).catch(warnOf(lane.job));
  }

  async function run(job: AnyJob, { id, data }: PgBoss.Job): Promise<void> {
    const stop = new AbortController();
    setMaxListeners(0, stop.signal);
    const limit = setTimeout(() => stop.abort(), isStopping ? 0 : job.timeLimitSeconds * SECOND);
    const record = jobSeconds.startTimer({ job: job.name });
    running.add(stop);
    try {
      const milliseconds = (job.timeLimitSeconds + GRACE_SECONDS) * SECOND;
      await pTimeout(job.run(ctx, data, stop.signal), { milliseconds });
    } catch (error) {
      record({ outcome: 'failed' });
      if (isStopping) log.info({ job: job.name }, 'A job was stopped for shutdown');
      else if (error instanceof ProviderError) log.warn({ job: job.name }, error.message);
      else log.error({ job: job.name, err: error }, 'A job failed');
      return await queue.boss.fail(job.name, id, { message: safeMessageOf(error) });
    } finally {
      clearTimeout(limit);
      running.delete(stop);
    }
    record({ outcome: 'ok' });
    await queue.boss.complete(job.name, id);
  }

  async function takeNext(job: AnyJob): Promise<void> {
    if (isStopping) return;
    const [next] = await queue.boss.fetch<object>(job.name, { includeMetadata: true });
    if (!next) return;
    wake(job.name);

    const key = next.singletonKey ?? '';
    if (await session.exclusively(`${job.name} ${key}`, () => run(job, next))) return;
    // Its twin may have started before the change that this one was sent for.
    await queue.send(job, next.data, { key, priority: next.priority, delaySeconds: 1 });
    await queue.boss.complete(job.name, next.id);
    setTimeout(() => wake(job.name), SECOND);
  }

  await session.ensureOpen();
  const poll = () => jobs.forEach(({ name }) => wake(name));
  const timers = [
    setInterval(() => void session.ensureOpen().then(poll, () => {}), POLL_SECONDS * SECOND),
  ];
  for (const job of jobs) {
    if (!job.everySeconds) continue;
    const tick = () => queue.sendDue(job).catch(warnOf(job));
    timers.push(setInterval(tick, Math.min(job.everySeconds / 2, LONGEST_TICK_SECONDS) * SECOND));
    await tick();
  }
  poll();

  return {
    async stop() {
      isStopping = true;
      timers.forEach(clearInterval);
      running.forEach((stop) => stop.abort());
      await Promise.all([...lanes.values()].map(({ slots }) => slots.onIdle()));
      await session.close();
    },
  };
}
