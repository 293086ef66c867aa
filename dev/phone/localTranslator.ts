import type { Api } from '../../core/api/client';
import type { Translator } from '../../core/services/translator';
import { NO_QUERY } from '../../core/translate/grammar';
import { createTranslator } from '../../state/translate/createTranslator';
import { sha256 } from '../../state/translate/phoneDisk';
import { memoryDisk } from './memoryDisk';

/** The real download, into memory, for a model that declines every question and repeats the facts. */
export const localTranslator = (api: Api): Translator =>
  createTranslator(api, memoryDisk(sha256), async () => ({
    complete: async ({ messages, grammar }) =>
      grammar ? NO_QUERY : `In short: ${messages.at(-1)?.content}`,
    release: async () => {},
  })).translator;
