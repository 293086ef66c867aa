import { AppState, Platform, TurboModuleRegistry } from 'react-native';
import type { Api } from '../../core/api/client';
import { MINUTE } from '../../core/clock';
import type { Translator } from '../../core/services/translator';
import type { Complete } from '../../core/translate/smallModel';
import { createTranslator, type LoadedModel } from './createTranslator';
import { recallPrompt } from './keptPrompt';
import { phoneDisk } from './phoneDisk';

const CONTEXT_TOKENS = 2048;
const TIME_LIMIT = 1.5 * MINUTE;

async function loadModel({ uri, promptUri }: ReturnType<typeof phoneDisk>): Promise<LoadedModel> {
  // The package throws when a browser imports it.
  const { initLlama } = await import('llama.rn');
  const context = await initLlama({
    model: uri,
    n_ctx: CONTEXT_TOKENS,
    // Metal runs any model. Android's GPU support covers few chips and quantisations.
    n_gpu_layers: Platform.OS === 'ios' ? 99 : 0,
  });
  let holdsPrompt = false;
  const complete: Complete = async ({ messages, grammar, maxTokens }) => {
    const isTranslation = grammar !== undefined;
    if (isTranslation && !holdsPrompt) await recallPrompt(context, promptUri);
    holdsPrompt = isTranslation;
    const reply = await context.completion({
      messages,
      grammar,
      n_predict: maxTokens,
      temperature: 0,
      enable_thinking: false,
    });
    if (!reply.stopped_eos) throw new Error('The model didn’t finish its reply.');
    return reply.text;
  };
  return {
    complete(request) {
      const timer = setTimeout(() => context.stopCompletion(), TIME_LIMIT);
      return complete(request).finally(() => clearTimeout(timer));
    },
    release: () => context.release(),
  };
}

/** Gives nothing where llama.rn is not built in: a browser, or Expo Go. */
export function llamaTranslator(api: Api): Translator | undefined {
  if (Platform.OS === 'web' || !TurboModuleRegistry.get('RNLlama')) return undefined;
  const disk = phoneDisk();
  const { translator, unload } = createTranslator(api, disk, () => loadModel(disk));
  // A large app in the background is the first that the system ends, and alerts need this one.
  AppState.addEventListener('change', (state) => state === 'background' && void unload());
  return translator;
}
