import { randomUUID } from 'node:crypto';
import type { Place } from '../../core/api/places';
import type { DevFeatureName } from '../../dev/features';
import { openBackend, SAMPLE_LABEL, sampleAnswers } from '../../dev/server/backend';
import { createDevClock } from '../../dev/server/devClock';
import type { Answer } from '../../dev/server/devFeature';
import { dropDatabase } from '../../dev/server/ownDatabase';
import { TEST_HOME, TEST_LOGIN } from '../../dev/testLogin';
import { hashPassword } from '../../server/accounts/passwords';
import { openSession } from '../../server/accounts/sessions';
import { describeUser, insertUser } from '../../server/accounts/users';
import type { PushSender } from '../../server/platform/context';
import { jobsOf } from '../../server/platform/feature';
import type { Job } from '../../server/platform/job';
import { createLog } from '../../server/platform/log';
import { startWorker, type Worker } from '../../server/platform/worker';
import { copySampleModels } from './modelSnapshot';
import { runOps } from './ops';

export const TEST_NOW = '2026-05-20T15:10:00Z';

export interface TestBackendOptions {
  /** The clock stands here until the test moves it. */
  now?: string | number;
  /** Asked before sample weather, to break or replace a provider. */
  answer?: Answer;
  /** In place of all stand-ins: the real `fetch`, with base URLs that point at a local server. */
  fetch?: typeof fetch;
  settings?: Record<string, string>;
  database?: string;
  label?: string | null;
  pushSender?: PushSender;
}

export type TestBackend = Awaited<ReturnType<typeof startBackend>>;
export type TestUser = Awaited<ReturnType<TestBackend['signUp']>>;

let passwordHash: Promise<string> | undefined;

/** Calls under /v1, or any path that starts with /dev. `body` is JSON if the reply is, else bytes. */
export function clientFor(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(url + (/^\/(dev|v1)\//.test(path) ? path : `/v1${path}`), {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson =
      response.status !== 304 && response.headers.get('content-type')?.includes('json');
    const reply: any = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: reply };
  }
  return {
    send,
    get: (path: string, headers = {}) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
  };
}

/** The real API on a new database, a real SMTP server and sample weather. No worker runs unasked. */
export async function startBackend(options: TestBackendOptions = {}) {
  const database = options.database ?? `skyweft_test_${randomUUID().slice(0, 8)}`;
  const clock = createDevClock(new Date(options.now ?? TEST_NOW).getTime());
  const logs: string[] = [];
  const providerRequests: string[] = [];
  const backend = await openBackend({
    database,
    clock,
    label: options.label === undefined ? SAMPLE_LABEL : options.label,
    pushSender: options.pushSender,
    providers: options.fetch ?? [
      ({ url }) => void providerRequests.push(url.href),
      options.answer,
      ...sampleAnswers(),
    ],
    environment: {
      HOST: '127.0.0.1',
      PORT: '0',
      PROVIDER_RETRY_DELAY_MS: '1',
      SHARED_READ_MS: '0',
      WORKER_THREADS: '2',
      ...options.settings,
    },
    log: createLog(options.settings?.LOG_LEVEL ?? 'info', {
      write(line) {
        logs.push(line);
        if (process.env.TEST_LOG || line.startsWith('{"level":50')) process.stderr.write(line);
      },
    }),
  });
  const { ctx } = backend;
  const url = `http://127.0.0.1:${backend.port}`;
  const places: Place[] = [];
  const workers: Worker[] = [];

  const runJob = <Data extends object | void>(job: Job<Data>, data?: Data) =>
    job.run(ctx, data as Data, new AbortController().signal);

  return {
    ...clientFor(url),
    ctx,
    url,
    clock,
    logs,
    providerRequests,
    mailbox: backend.mailbox,
    environment: backend.environment,
    runJob,
    ops: (...args: string[]) => runOps(args, ctx),

    /** A signed-in user on trial, with these places (Norman by default). */
    async signUp(
      wanted: { name?: string; lat: number; lon: number; isCurrent?: boolean }[] = [TEST_HOME],
    ) {
      const email = `${randomUUID().slice(0, 8)}@skyweft.test`;
      const { password } = TEST_LOGIN;
      const account = { email, passwordHash: await (passwordHash ??= hashPassword(password)) };
      const user = describeUser((await insertUser(ctx.db, account, clock.now()))!, clock.now());
      const token = await openSession(ctx.db, user.id, clock.now());
      const client = clientFor(url, token);
      const own: Place[] = [];
      for (const place of wanted) own.push((await client.post('/places', place)).body);
      places.push(...own);
      return { ...client, id: user.id, email, password, token, user, places: own, place: own[0]! };
    },

    /** Stores these features' sample weather, for the places of every user signed up so far. */
    async seed(...names: DevFeatureName[]) {
      const isPlainSample = !options.fetch && !options.answer;
      if (names.includes('models') && isPlainSample) await copySampleModels(ctx);
      await backend.seed(names, places);
    },

    /** Runs the queued jobs (or only these kinds), and those that they queue. A failure is thrown. */
    async drain(...only: Job<any>[]) {
      const jobs = only.length ? only : jobsOf(ctx.features);
      for (let ran = true; ran;) {
        ran = false;
        for (const job of jobs) {
          for (const { id, data } of await ctx.queue.boss.fetch<object>(job.name, {
            batchSize: 100,
          })) {
            await runJob(job, data).finally(() => ctx.queue.boss.complete(job.name, id));
            ran = true;
          }
        }
      }
    },

    /** The real worker, for every job or only these kinds. */
    async startWorker(...only: Job<any>[]) {
      workers.push(await startWorker(ctx, only.length ? only : undefined));
    },

    async close() {
      await Promise.all(workers.map((worker) => worker.stop()));
      await backend.close();
      await dropDatabase(database);
    },
  };
}
