import { runWorker } from './operations/service';
import { runUntilStopped } from './platform/process';
import { readServiceSettings } from './platform/serviceSettings';
import { openReleaseContext } from './release';

runUntilStopped(async () => runWorker(await openReleaseContext(readServiceSettings(process.env))));
