import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Place } from '../../core/api/places';
import { describeDailyTraffic } from '../../server/models/schedule';
import type { Context } from '../../server/platform/context';
import { devFeatures } from '../features';
import { TEST_PLACES } from '../testLogin';
import { SAMPLE_LABEL, sampleAnswers, type BackendOptions } from './backend';
import type { DevFeature, Recording } from './devFeature';

/** Where the weather comes from. Each kind has a database of its own, so they never mix. */
export interface WeatherMode extends Pick<BackendOptions, 'label' | 'providers'> {
  kind: 'sample' | 'live' | 'replay';
  clockStandsAt?: number;
  places: Recording['places'];
  prepare: Recording['load'];
  /** What the first screen can do without. */
  finish?: Recording['load'];
}

const FOR_THE_FORECAST = [devFeatures.models, devFeatures.forecast];

const seeding = (features: DevFeature[]) => async (ctx: Context, places: Place[]) => {
  for (const feature of features) await feature.seed?.(ctx, places);
};

export const sampleMode = (): WeatherMode => ({
  kind: 'sample',
  label: SAMPLE_LABEL,
  providers: sampleAnswers(),
  places: TEST_PLACES,
  prepare: seeding(FOR_THE_FORECAST),
  finish: seeding(Object.values(devFeatures).filter((each) => !FOR_THE_FORECAST.includes(each))),
});

export const liveMode = (): WeatherMode => ({
  kind: 'live',
  label: null,
  providers: fetch,
  places: TEST_PLACES,
  async prepare({ settings }) {
    console.log(describeDailyTraffic(settings));
  },
});

export async function replayMode(given: string): Promise<WeatherMode> {
  // npm runs scripts in the project's folder, not the one that the path was typed in.
  const path = resolve(process.env.INIT_CWD ?? '.', given);
  if (!existsSync(path)) throw new Error(`There is no recording at ${path}.`);

  for (const feature of Object.values(devFeatures)) {
    const recording = await feature.openRecording?.(path);
    if (!recording) continue;
    const { label, places, answer, endsAt, load } = recording;
    return {
      kind: 'replay',
      label,
      places,
      providers: [answer],
      clockStandsAt: endsAt,
      prepare: load,
    };
  }
  throw new Error(`${path} is neither a forecast archive nor Level II radar.`);
}
