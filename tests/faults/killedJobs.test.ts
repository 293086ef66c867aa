import { existsSync, readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import type { AnyJob } from '../../server/platform/job';
import { fromSource, spawnService } from '../support/service';
import { ALL_IS_WELL, startWorkingDay } from './workingDay';

async function folderOf(job: AnyJob) {
  for (const folder of readdirSync('server').filter((name) =>
    existsSync(`server/${name}/index.ts`),
  )) {
    if ((await import(`../../server/${folder}/index.ts`))[folder]?.jobs?.includes(job))
      return folder;
  }
  throw new Error(`No feature folder has the job ${job.name}.`);
}

test('with a worker killed inside every kind of job, all gets done and nothing twice', async () => {
  const { backend, jobs, user, whatTheUserSees, workOneRound, workUntilWell } =
    await startWorkingDay();
  const { ctx, clock } = backend;
  const survivors = new Set(jobs.map(({ name }) => name));

  async function killWorkerInside(job: AnyJob) {
    const { name } = job;
    if (!survivors.delete(name)) return;
    const args = fromSource(
      'tests/faults/doomedWorker.ts',
      await folderOf(job),
      name,
      String(clock.now()),
    );
    expect(await (await spawnService(args, backend.environment)).ended, name).toBe('SIGKILL');
    // The queue keeps real time, so the wait for the job's time limit is skipped.
    const orphans = `update pgboss.job set started_on = now() - expire_in where state = 'active'`;
    expect(await ctx.db.run(orphans), name).toBeGreaterThan(0);
    await ctx.queue.boss.maintain();
  }

  expect(await workUntilWell(killWorkerInside)).toEqual([]);
  expect(await workOneRound(killWorkerInside)).toEqual([]);
  expect(await whatTheUserSees()).toEqual(ALL_IS_WELL);
  expect([...survivors]).toEqual([]);

  const cells = (await user.get('/alerts')).body.map(
    ({ type, lat, lon }) => `${type} ${lat} ${lon}`,
  );
  expect(cells.length).toBeGreaterThan(0);
  expect(new Set(cells).size).toBe(cells.length);
  expect(backend.mailbox.mails).toHaveLength(2);
}, 900_000);
