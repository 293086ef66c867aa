import { MINUTE } from '../../core/clock';
import type { ModelId } from '../../core/weather';
import { defineJob, type Job } from '../platform/job';
import { WEATHER_MODELS } from '../providers/models/registry';
import { chosenModels } from './coverage';
import { dropUnusedRuns, ingestModel } from './ingest';

/** A long download then goes to the back of the queue, so that hourly HRRR never waits for it. */
const TURN = MINUTE;

export const ingestModelJob: Job<{ model: ModelId }> = defineJob({
  name: 'models.ingest',
  timeLimitSeconds: 30 * 60,
  retries: 0,
  concurrency: 2,
  async run(ctx, { model }, signal) {
    const turnEnds = performance.now() + TURN;
    const carryOn = () => performance.now() < turnEnds;
    const isDone = await ingestModel(ctx, WEATHER_MODELS[model], { signal, carryOn });
    if (!isDone) await ctx.queue.send(ingestModelJob, { model });
  },
});

export const pollModelsJob = defineJob({
  name: 'models.poll',
  timeLimitSeconds: 60,
  everySeconds: 5 * 60,
  async run(ctx) {
    for (const { id } of chosenModels(ctx.settings))
      await ctx.queue.send(ingestModelJob, { model: id });
  },
});

export const modelRetentionJob = defineJob({
  name: 'models.retention',
  timeLimitSeconds: 120,
  everySeconds: 7 * 60,
  run: dropUnusedRuns,
});
