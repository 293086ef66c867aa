import { LIGHTNING_WINDOW } from '../../core/api/maps';
import { MINUTE, toIso } from '../../core/clock';
import { SATELLITES, type Satellite } from '../../core/lightning';
import { roundTo } from '../../core/numbers';
import { readGlm } from '../formats/glm';
import { readInputFile } from '../platform/commandInput';
import type { Feature } from '../platform/feature';
import { listLightningFiles } from '../providers/goesLightning';
import { fetchLightningJob, lightningRetentionJob } from './jobs';
import { SILENT_AFTER } from './lightning';
import { checkedSince, listStoredFiles } from './lightningStore';
import { mapRoutes } from './routes';

const nameOf = (satellite: Satellite) => `GOES ${satellite} lightning`;

export const maps: Feature = {
  routes: mapRoutes,
  jobs: [fetchLightningJob, lightningRetentionJob],
  refetchableTables: ['lightning_files', 'lightning_checks'],

  commands({ inspect, printJson }) {
    inspect
      .command('glm <file>')
      .description('list the flashes of a GOES lightning file')
      .action(async (file: string) => {
        const flashes = await readGlm(readInputFile(file));
        printJson(
          flashes.map(({ time, lat, lon }) => ({
            time: toIso(time),
            lat: roundTo(lat, 4),
            lon: roundTo(lon, 4),
          })),
        );
      });
  },

  // A satellite that nobody is watching is not fetched, and so cannot be late.
  async status({ db, clock }) {
    const files = await listStoredFiles(db, clock.now() - LIGHTNING_WINDOW);
    return (await checkedSince(db, clock.now() - MINUTE)).map((satellite) => ({
      source: nameOf(satellite),
      newestAt:
        files.find((file) => file.satellite === satellite && file.isReadable)?.start ?? null,
      maxAgeMs: SILENT_AFTER,
    }));
  },

  providerChecks: SATELLITES.map((satellite) => ({
    provider: nameOf(satellite),
    async run(ctx) {
      const now = ctx.clock.now();
      const newest = (await listLightningFiles(ctx, satellite, now - SILENT_AFTER, now)).at(-1);
      if (!newest) throw new Error('no file from the last five minutes is listed');
      const flashes = await readGlm((await ctx.http.request(newest.url)).bytes);
      return `${flashes.length} flashes in the file of ${toIso(newest.start)}`;
    },
  })),
};
