import PQueue from 'p-queue';
import { LIGHTNING_WINDOW } from '../../core/api/maps';
import { SECOND } from '../../core/clock';
import type { Satellite } from '../../core/lightning';
import type { Context } from '../platform/context';
import { ProviderError } from '../platform/httpClient';
import { defineJob } from '../platform/job';
import { listLightningFiles, type LightningFile } from '../providers/goesLightning';
import { decodeFlashesTask } from './decodeFlashes';
import {
  checkedSince,
  dropFilesBefore,
  listStoredFiles,
  markChecked,
  saveFlashes,
} from './lightningStore';

export const CHECK_EVERY = 10 * SECOND;
const FILES_AT_ONCE = 4;

async function fetchNewFiles(ctx: Context, satellite: Satellite, signal: AbortSignal) {
  const logOutage = (error: unknown) => {
    if (!(error instanceof ProviderError)) throw error;
    ctx.log.warn({ satellite }, error.message);
    return [];
  };
  async function take(file: LightningFile) {
    const { bytes } = await ctx.http.request(file.url, { signal, retries: 0 });
    const { flashes, fault } = await ctx.threads.run(decodeFlashesTask, bytes);
    if (fault) logOutage(new ProviderError(file.url, fault));
    await saveFlashes(ctx.db, file, flashes);
  }

  const now = ctx.clock.now();
  const from = now - LIGHTNING_WINDOW;
  const stored = (await listStoredFiles(ctx.db, from)).filter(
    (file) => file.satellite === satellite,
  );
  const published = await listLightningFiles(ctx, satellite, from, now).catch(logOutage);
  const missing = published.filter(({ start }) => !stored.some((file) => file.start === start));
  const downloads = missing.reverse().map((file) => () => take(file).catch(logOutage));
  await new PQueue({ concurrency: FILES_AT_ONCE }).addAll(downloads);
}

/** Queued by the route, so nothing is downloaded while nobody looks at lightning. */
export const fetchLightningJob = defineJob<{ satellite: Satellite }>({
  name: 'lightning.fetch',
  timeLimitSeconds: 90,
  retries: 0,
  concurrency: 2,
  async run(ctx, { satellite }, signal) {
    if ((await checkedSince(ctx.db, ctx.clock.now() - CHECK_EVERY)).includes(satellite)) return;
    await fetchNewFiles(ctx, satellite, signal).finally(() =>
      markChecked(ctx.db, satellite, ctx.clock.now()),
    );
  },
});

export const lightningRetentionJob = defineJob({
  name: 'lightning.retention',
  timeLimitSeconds: 60,
  everySeconds: 15 * 60,
  async run({ db, clock }) {
    await dropFilesBefore(db, clock.now() - 2 * LIGHTNING_WINDOW);
  },
});
