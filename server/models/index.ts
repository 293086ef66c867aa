import { HOUR, toIso } from '../../core/clock';
import { wholeNumberBetween } from '../platform/commandInput';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { onlyField, type WeatherModel } from '../providers/models/model';
import { WEATHER_MODELS } from '../providers/models/registry';
import { chosenModels } from './coverage';
import { wholeRuns } from './blocks';
import { findNewestRun, startIngest } from './ingest';
import { inspectGrib, readGribFile } from './inspect';
import { ingestModelJob, modelRetentionJob, pollModelsJob } from './jobs';
import { dailyTraffic, lateAfter } from './schedule';
import { listBlocks } from './store';

const CHECKED_STEP = 6;

async function checkProvider(ctx: Context, model: WeatherModel): Promise<string> {
  const ingest = startIngest(ctx, model);
  const runTime = await findNewestRun(ingest);
  if (runTime === null) throw new Error('no recent run is published at its address');
  const { messages, failures } = await ingest.client.fetch(
    onlyField(model.files(runTime, CHECKED_STEP), 'temp'),
    { runTime, validTime: runTime + CHECKED_STEP * HOUR },
  );
  if (!messages.temp) throw failures[0];
  const [field] = await inspectGrib(messages.temp.bytes, 1);
  return `run of ${toIso(runTime)}: ${field?.count} temperatures, mean ${field?.mean?.toFixed(1)} K`;
}

export const models: Feature = {
  jobs: [pollModelsJob, ingestModelJob, modelRetentionJob],
  refetchableTables: ['model_blocks', 'model_tiles*'],

  commands({ program, inspect, printJson, withContext }) {
    inspect
      .command('grib <file>')
      .description('decode each message of a GRIB2 file')
      .option('--repeat <n>', 'report the best time of n runs', wholeNumberBetween(1, 1000), 1)
      .action(async (file: string, { repeat }: { repeat: number }) =>
        printJson(await inspectGrib(await readGribFile(file), repeat)),
      );
    program
      .command('model-traffic')
      .description('estimate what each chosen model downloads and writes in a day')
      .action(() => withContext(async ({ settings }) => printJson(dailyTraffic(settings))));
  },

  async status({ db, settings }) {
    const blocks = await listBlocks(db);
    return chosenModels(settings).map((model) => ({
      source: model.id,
      newestAt: wholeRuns(blocks, model.id)[0] ?? null,
      maxAgeMs: lateAfter(model, settings),
    }));
  },

  providerChecks: Object.values(WEATHER_MODELS).map((model) => ({
    provider: model.id,
    run: (ctx) => checkProvider(ctx, model),
  })),
};
