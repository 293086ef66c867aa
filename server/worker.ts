import { runUntilStopped } from './platform/process';
import { startWorker } from './platform/worker';
import { openReleaseContext } from './release';

runUntilStopped(async () => {
  const ctx = await openReleaseContext();
  const worker = await startWorker(ctx);
  ctx.log.info('The worker is running');

  return async () => {
    await worker.stop();
    await ctx.close();
  };
});
