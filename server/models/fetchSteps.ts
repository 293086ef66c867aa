import { HOUR } from '../../core/clock';
import type { Fetched, FetchedMessage, ModelClient } from '../providers/models/client';
import { onlyField, type WeatherModel } from '../providers/models/model';

export interface FetchedStep extends Fetched {
  earlierPrecip?: FetchedMessage;
  precipHours: number;
}

/** How many steps back a running total is looked for, when the step before is missing. */
const MOST_STEPS_BRIDGED = 3;

/** Fetches steps of one run, each with what it takes to undo the model's adding up of rain. */
export function stepFetcher(client: ModelClient, model: WeatherModel, runTime: number) {
  const timesOf = (step: number) => ({ runTime, validTime: runTime + step * HOUR });
  const precipOf = ({ messages }: Fetched) => messages.precip;
  const totals = new Map<number, Promise<FetchedMessage | undefined>>();

  function totalAt(step: number) {
    const files = onlyField(model.files(runTime, step), 'precip');
    const total = totals.get(step) ?? client.fetch(files, timesOf(step)).then(precipOf);
    totals.delete(step);
    return total;
  }

  return async (step: number): Promise<FetchedStep> => {
    const download = client.fetch(model.files(runTime, step), timesOf(step));
    totals.set(
      step,
      download.then(precipOf, () => undefined),
    );
    const fetched = await download;
    const { precip, ...others } = fetched.messages;
    if (!precip) return { ...fetched, precipHours: 0 };

    const since = model.precipSince(step);
    const inWindow = model
      .steps(runTime)
      .filter((other) => other > since && other < step && model.precipSince(other) === since)
      .reverse();
    for (const earlier of inWindow.slice(0, MOST_STEPS_BRIDGED)) {
      const earlierPrecip = await totalAt(earlier);
      if (earlierPrecip) return { ...fetched, earlierPrecip, precipHours: step - earlier };
    }
    return inWindow.length > MOST_STEPS_BRIDGED
      ? { ...fetched, messages: others, precipHours: 0 }
      : { ...fetched, precipHours: step - since };
  };
}
