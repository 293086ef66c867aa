import { z } from 'zod';
import { SECOND } from '../../core/clock';
import type { ChatMessage } from '../../core/translate/prompt';
import type { Context } from '../platform/context';
import { ProviderError } from '../platform/httpClient';

/** The app gives up after 20 s, and should hear why before then. */
const TIME_LIMIT = 12 * SECOND;
const MAX_REPLY_BYTES = 2 ** 18;

const replySchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/** `address` may be the API's base or the route itself. */
export async function completeChat(
  { http, settings }: Context,
  address: string,
  messages: ChatMessage[],
): Promise<string> {
  const url = new URL(address);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/?$/, '/chat/completions');
  const { CHAT_COMPLETIONS_KEY: key, CHAT_COMPLETIONS_MODEL: model } = settings;
  const ask = (temperature?: number) =>
    http.json(url.href, replySchema, {
      body: { model, messages, temperature },
      headers: key ? { Authorization: `Bearer ${key}` } : {},
      timeoutMs: Math.min(TIME_LIMIT, settings.PROVIDER_TIMEOUT_MS),
      // This one also counts the wait behind other users' questions.
      signal: AbortSignal.timeout(TIME_LIMIT + SECOND),
      maxBytes: MAX_REPLY_BYTES,
      retries: 0,
    });

  const { choices } = await ask(0).catch((error: unknown) => {
    // Some reasoning models refuse any temperature but their own.
    if (error instanceof ProviderError && error.status === 400) return ask();
    throw error;
  });
  // A query that was cut short may still parse, and mean something else.
  return choices[0]?.finish_reason === 'length' ? '' : (choices[0]?.message.content ?? '');
}
