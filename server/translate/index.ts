import type { Feature } from '../platform/feature';
import { translateCommands } from './commands';
import { translateRoutes } from './routes';
import { translateText } from './translateText';

export const translate: Feature = {
  routes: translateRoutes,
  commands: translateCommands,
  refetchableTables: ['language_models', 'language_model_parts'],
  providerChecks: [
    {
      provider: 'Cloud language model',
      run: async (ctx) =>
        ctx.settings.CHAT_COMPLETIONS_URL
          ? (await translateText(ctx, 'Will it rain tomorrow?')).query
          : 'none is set, so the phrase reader answers',
    },
  ],
};
