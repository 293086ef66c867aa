import { startBackend } from '../support/backend';

/** The real backend on sample weather, in a process of its own so that Jest's mocks stay out of it. */
async function serve() {
  const backend = await startBackend();
  process.once('disconnect', () => backend.close().finally(() => process.exit()));
  const { token } = await backend.signUp();
  await backend.seed('forecast', 'accuracy');
  process.send({ url: backend.url, token, now: backend.clock.now() });
}

void serve();
