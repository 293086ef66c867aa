import type { Api } from '../../core/api/client';
import type { Translator } from '../../core/services/translator';
import { wordFacts } from '../../core/translate/explanation';
import { translateOnDevice, type Complete } from '../../core/translate/smallModel';
import { createModelDownload, type ModelDisk } from './modelDownload';

export interface LoadedModel {
  complete: Complete;
  release(): Promise<void>;
}

/** `load` is called when the model is first needed, and only for a file that has just been checked. */
export function createTranslator(api: Api, disk: ModelDisk, load: () => Promise<LoadedModel>) {
  const file = createModelDownload(api, disk);
  let loaded: LoadedModel | null = null;

  // A model answers one request at a time, and refuses a second.
  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  const complete: Complete = (request) =>
    inTurn(async () => {
      if (!loaded) {
        await file.requireIntact();
        loaded = await load();
      }
      return loaded.complete(request);
    });

  const unload = () =>
    inTurn(async () => {
      const model = loaded;
      loaded = null;
      await model?.release();
    });

  const translator: Translator = {
    status: file.status.getState,
    onStatus: file.status.subscribe,
    download: () => unload().then(file.download),
    pause: file.pause,
    remove: () => unload().then(file.remove),
    translate: (question, today) => translateOnDevice(complete, question, today),
    explain: (facts) => wordFacts(complete, facts),
  };
  return { translator, unload };
}
