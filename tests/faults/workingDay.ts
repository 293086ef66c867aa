import { isDeepStrictEqual } from 'node:util';
import { gzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';
import { DAY, MINUTE, toIso } from '../../core/clock';
import { sampleAnswers } from '../../dev/server/backend';
import type { Answer } from '../../dev/server/devFeature';
import { queueMail } from '../../server/accounts/outbox';
import { alertOnePlace } from '../../server/alerts/raise';
import { jobsOf } from '../../server/platform/feature';
import type { AnyJob } from '../../server/platform/job';
import { startBackend, type TestBackend } from '../support/backend';
import { retryJobsNow } from '../support/database';
import { serveProviders } from '../support/providerServers';

const OKLAHOMA_CITY = { lat: 35.47, lon: -97.52 };

const STATION = 'USW00013967  35.3889  -97.6006';
const TINY_ARCHIVE = {
  'ghcnd-stations.txt': `${STATION}  391.7 OK OKLAHOMA CITY`.padEnd(85) + '\n',
  'ghcnd-inventory.txt': ['TMAX', 'TMIN', 'PRCP']
    .map((code) => `${STATION} ${code} 1950 2026\n`)
    .join(''),
  'ghcnh-station-list.csv':
    'GHCN_ID,LATITUDE,LONGITUDE,ELEVATION,STATE,NAME\nUSW00013967,35.39,-97.6,391.7,OK,OKC\n',
  'USW00013967.csv.gz': gzipSync(
    ['TMAX', 'TMIN'].map((code) => `USW00013967,20200101,${code},100,,,W,2400\n`).join(''),
  ),
};

/** Sample weather's own archive takes seconds to write. */
const answerWithTinyArchive: Answer = ({ url }) => {
  const file = TINY_ARCHIVE[url.pathname.split('/').at(-1)!];
  return file && new Response(file);
};

/** Three volumes of each radar fill the timelapse as well as 24 would, for this purpose. */
const shortenRadarArchive: Answer = ({ url: { searchParams }, now }) => {
  const after = searchParams.get('start-after');
  const recently = toIso(now - 15 * MINUTE)
    .slice(11, 19)
    .replaceAll(':', '');
  if (after) searchParams.set('start-after', after.replace(/_\d{6}/, `_${recently}`));
  return undefined;
};

export const ALL_IS_WELL = {
  models: ['HRRR'],
  hasStation: true,
  hasOfficialForecast: true,
  hasScores: true,
  radar: 'live',
  watch: 'watching',
  hasWarnings: true,
  lightning: 'current',
  history: 200,
  seasonal: 'current',
};

/** An empty service, with one user whose day needs every kind of job and every kind of source. */
export async function startWorkingDay() {
  const providers = await serveProviders(
    [answerWithTinyArchive, shortenRadarArchive, ...sampleAnswers()],
    { now: () => backend.clock.now() },
  );
  const backend: TestBackend = await startBackend({
    fetch,
    settings: { ...providers.settings, MODELS: 'HRRR', MODEL_RUN_HOURS: '0,12' },
  });
  onTestFinished(async () => void (await Promise.all([backend.close(), providers.close()])));
  const { ctx, clock } = backend;
  const jobs = jobsOf(ctx.features);
  const user = await backend.signUp([OKLAHOMA_CITY]);
  await user.patch('/alerts/settings', { radiusKm: 100 });
  await user.post('/account/send-confirmation');
  await queueMail(ctx, ctx.db, {
    userId: user.id,
    subject: 'Hail',
    text: 'Hail',
    expiresAt: clock.now() + DAY,
  });
  await ctx.queue.send(alertOnePlace, { placeId: user.place.id });

  /** Opens every screen, which also asks for what is fetched on demand. */
  async function whatTheUserSees() {
    const read = async (path: string) =>
      (await user.get(path.replace('~', `/places/${user.place.id}`))).body;
    const forecast = await read('~/forecast');
    const watch = await read('/alerts/watch');
    return {
      models: forecast.models?.map(({ model }) => model) ?? [],
      hasStation: Boolean(forecast.station),
      hasOfficialForecast: (await ctx.db.run('select from official_issues')) > 0,
      hasScores: Boolean((await read('~/accuracy')).scoredAt),
      radar: (await read(`/radar/frames?lat=${user.place.lat}&lon=${user.place.lon}`)).state,
      watch: watch.places[0].state,
      hasWarnings: Boolean(watch.warningsCheckedAt),
      lightning: (await read('~/lightning?z=5&x=7&y=12&columns=1&rows=1')).state,
      history: (await user.post('/query', { text: 'get temp.max at here on 2020-01-01 every 1d' }))
        .status,
      seasonal:
        JSON.stringify(await read('~/seasonal')).match(/"state":"(fetching|failed)"/)?.[1] ??
        'current',
    };
  }

  /** Lets two minutes pass, and runs what is then due. `before` may get at a kind of job first. */
  async function workOneRound(before?: (job: AnyJob) => Promise<void>) {
    clock.advance(2 * MINUTE);
    await whatTheUserSees();
    const failures: Error[] = [];
    for (const job of jobs) if (job.everySeconds) await ctx.queue.send(job, undefined);
    for (const job of jobs.toSorted((a, b) => +!a.everySeconds - +!b.everySeconds)) {
      await retryJobsNow(ctx.db);
      if (!(await ctx.queue.boss.getQueueSize(job.name))) continue;
      await before?.(job);
      await retryJobsNow(ctx.db);
      for (const { id, data } of await ctx.queue.boss.fetch<object>(job.name, { batchSize: 50 })) {
        await backend.runJob(job, data).then(
          () => ctx.queue.boss.complete(job.name, id),
          (error) => failures.push(error) && ctx.queue.boss.fail(job.name, id),
        );
      }
    }
    return failures;
  }

  async function workUntilWell(before?: (job: AnyJob) => Promise<void>) {
    const failures: Error[] = [];
    for (
      let round = 0;
      round < 8 && !isDeepStrictEqual(await whatTheUserSees(), ALL_IS_WELL);
      round++
    ) {
      failures.push(...(await workOneRound(before)));
    }
    return failures;
  }

  return { backend, providers, jobs, user, whatTheUserSees, workOneRound, workUntilWell };
}
