import { createOps } from './platform/commands';
import { features } from './features';
import { exitWithCause } from './platform/process';
import { readSettings } from './platform/settings';
import { openReleaseContext } from './release';

createOps(features, {
  async withContext(work) {
    const ctx = await openReleaseContext(readSettings(process.env), process.stderr);
    return work(ctx).finally(() => ctx.close());
  },
  printJson: (value) => console.log(JSON.stringify(value, null, 2)),
})
  .parseAsync()
  .catch(exitWithCause);
