import { Command, Option } from 'commander';
import getPort, { portNumbers } from 'get-port';
import pretty from 'pino-pretty';
import { createLog } from '../../server/platform/log';
import { runUntilStopped } from '../../server/platform/process';
import { startWorker } from '../../server/platform/worker';
import { TEST_LOGIN, TEST_PROMO } from '../testLogin';
import { openBackend } from './backend';
import { createDevClock } from './devClock';
import { compileScriptOf, fetchAppPage, startExpo } from './expo';
import { dropDatabase } from './ownDatabase';
import { ensureTestAccount } from './testAccount';
import { liveMode, replayMode, sampleMode } from './weatherModes';

const options = new Command('npm run dev --')
  .description('Run the API, the worker and the app on sample weather.')
  .addOption(new Option('--live', 'use the real providers').conflicts('replay'))
  .option('--replay <path>', 'use a forecast archive or a Level II radar recording')
  .option('--no-app', 'run the backend only')
  .option('--reset', 'start from an empty database')
  .parse()
  .opts<{ live?: true; replay?: string; app: boolean; reset?: true }>();

runUntilStopped(async () => {
  const { replay, live } = options;
  const mode = replay ? await replayMode(replay) : live ? liveMode() : sampleMode();
  const database = ['skyweft_dev', mode.kind, process.env.PORT].filter(Boolean).join('_');
  if (options.reset || replay) await dropDatabase(database);

  const backend = await openBackend({
    ...mode,
    database,
    environment: process.env,
    clock: createDevClock(mode.clockStandsAt),
    log: createLog(process.env.LOG_LEVEL ?? (live ? 'info' : replay ? 'error' : 'warn'), pretty()),
    onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
  });
  const appPort = options.app ? await getPort({ port: portNumbers(8081, 8099) }) : undefined;
  const stopExpo = appPort && startExpo(appPort, backend.port, () => process.emit('SIGINT'));
  const page = appPort ? fetchAppPage(appPort) : undefined;
  // Expo reports its own failures.
  const compiled = Promise.allSettled([page?.then(compileScriptOf)]);

  const places = await ensureTestAccount(backend.ctx, mode.places);
  await mode.prepare(backend.ctx, places);
  // These would hold up the first page.
  const worker = compiled.then(async () => {
    await mode.finish?.(backend.ctx, places);
    return startWorker(backend.ctx);
  });

  await (page ?? worker);
  console.log(`\nSkyweft is running: ${mode.label ?? 'Live weather'}`);
  if (appPort) console.log(`  App    http://localhost:${appPort}`);
  console.log(`  API    http://localhost:${backend.port}`);
  console.log(`  Login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
  console.log(`  Promo  ${TEST_PROMO.code}\nMail appears here.\n`);

  return async () => {
    if (stopExpo) stopExpo();
    await (await worker).stop();
    await backend.close();
  };
});
