import { existsSync, mkdtempSync, chownSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../core/clock';
import { openMailbox } from '../../dev/server/mailbox';
import { clientFor, startBackend } from '../support/backend';
import { serveProviders } from '../support/providerServers';
import { fromSource, spawnService } from '../support/service';

let providers: Awaited<ReturnType<typeof serveProviders>>;
beforeAll(async () => void (providers = await serveProviders([], systemClock)));
afterAll(() => providers.close());

async function spawn(entryPoint: string, environment) {
  const service = await spawnService(fromSource(`server/${entryPoint}.ts`), {
    HOST: '127.0.0.1',
    PORT: '0',
    MODELS: 'HRRR',
    MAIL_FROM: 'hello@skyweft.test',
    OPERATOR_CONTACT: 'operator@skyweft.test',
    ...providers.settings,
    ...environment,
  });
  onTestFinished(() => service.stop('SIGKILL'));
  return service;
}

/** Saves presets from five phones at once, lets the fault strike, and gives what was acknowledged. */
async function savePresetsUntil(client, fault: () => Promise<unknown>) {
  const saved: string[] = [];
  let struck;
  const phone = async (_, id: number) => {
    for (let i = 0; i < 35; i++) {
      const name = `Preset ${id}-${i}`;
      const reply = await client
        .post('/presets', { name, text: 'get temp at here' })
        .catch(() => {});
      if (reply?.status !== 201) return;
      if (saved.push(name) === 20) struck = fault();
    }
  };
  await Promise.all(Array.from({ length: 5 }, phone));
  await struck;
  expect(saved.length).toBeGreaterThanOrEqual(20);
  return saved;
}

const presetNames = async (client) => (await client.get('/presets')).body.map(({ name }) => name);

test('what a killed API process acknowledged is there for the next, which stops cleanly', async () => {
  const backend = await startBackend({ now: Date.now() });
  onTestFinished(() => backend.close());
  const { token } = await backend.signUp([]);
  const METRICS_PORT = String(await getPort());
  const [doomed, next] = await Promise.all([
    spawn('main', backend.environment),
    spawn('main', { ...backend.environment, METRICS_PORT }),
  ]);

  const saved = await savePresetsUntil(clientFor(doomed.url, token), () => doomed.stop('SIGKILL'));
  expect(await presetNames(clientFor(next.url, token))).toEqual(expect.arrayContaining(saved));

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('skyweft_request_seconds_count{route="GET /presets",status="200"} 1');
  expect(metrics).toContain('skyweft_database_up 1');
  expect((await fetch(`${next.url}/metrics`)).status).toBe(404);
  expect((await fetch(`${next.url}/dev/info`)).status).toBe(404);
  expect(await next.stop()).toBe(0);
});

const DEBIAN_SERVERS = '/usr/lib/postgresql';
const serverPrograms = [
  ...(existsSync(DEBIAN_SERVERS) ? readdirSync(DEBIAN_SERVERS) : []).map((v) =>
    join(DEBIAN_SERVERS, v, 'bin'),
  ),
  ...process.env.PATH!.split(delimiter),
].find((folder) => existsSync(join(folder, 'initdb')));

/** A server of the test's own, since the one at DATABASE_URL is not ours to stop. */
async function startOwnPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'skyweft-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    execa(join(serverPrograms!, program), ['-D', 'data', ...args], { ...owner, cwd: folder });
  const start = () =>
    run('pg_ctl', '-l', 'log', '-t', '100', '-o', `-h '' -k ${folder} -F`, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run(
    'initdb',
    '--username=skyweft',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  onTestFinished(() => crash().then(() => rmSync(folder, { recursive: true })));
  return { url: `postgresql:///postgres?host=${folder}&user=skyweft`, start, crash };
}

test.skipIf(!serverPrograms)(
  'API and worker ride out a crash of PostgreSQL by themselves',
  async () => {
    const postgres = await startOwnPostgres();
    const mailbox = await openMailbox();
    onTestFinished(() => mailbox.close());
    const environment = { DATABASE_URL: postgres.url, SMTP_URL: mailbox.url };
    const [api, worker] = await Promise.all([
      spawn('main', environment),
      spawn('worker', environment),
    ]);
    const signUp = (email: string) =>
      clientFor(api.url).post('/auth/sign-up', { email, password: 'a long password' });
    const user = clientFor(api.url, (await signUp('before@skyweft.test')).body.token);
    const statusOf = async (path: string) => (await fetch(api.url + path)).status;

    const saved = await savePresetsUntil(user, postgres.crash);
    expect((await user.get('/presets')).status).toBe(503);
    expect([await statusOf('/healthz'), await statusOf('/readyz')]).toEqual([200, 503]);

    await postgres.start();
    await expect.poll(() => statusOf('/readyz')).toBe(200);
    expect(await presetNames(user)).toEqual(expect.arrayContaining(saved));
    expect((await signUp('after@skyweft.test')).status).toBe(201);
    await expect.poll(() => mailbox.mails.map(({ to }) => to)).toContain('after@skyweft.test');
    expect([await api.stop(), await worker.stop()]).toEqual([0, 0]);
  },
);
