import type { Translation } from '../../core/api/translate';
import { localDate } from '../../core/localTime';
import { queryInReply } from '../../core/translate/modelReply';
import { readQuestion } from '../../core/translate/phraseReader';
import { translationChat } from '../../core/translate/prompt';
import { checkedQuestion } from '../../core/translate/question';
import { localIso } from '../places/zones';
import type { Context } from '../platform/context';
import { HttpProblem } from '../platform/errors';
import { ProviderError } from '../platform/httpClient';
import { completeChat } from '../providers/chatCompletions';
import { lookUpPlace } from './placeLookup';

const cloudFailure = (status: number, what: string) =>
  new HttpProblem(
    status,
    `The translation service ${what}. Try again, or write the query yourself.`,
    {
      code: 'translation-failed',
    },
  );

/** With the cloud model if one is set, which is told nothing of who asks, not even their zone. */
export async function translateText(
  ctx: Context,
  text: string,
  zone = 'UTC',
): Promise<Translation> {
  const todayIn = (name: string) => localDate(localIso(ctx.clock.now(), name));
  const address = ctx.settings.CHAT_COMPLETIONS_URL;
  if (!address) return readQuestion(text, todayIn(zone), lookUpPlace);

  const messages = translationChat(checkedQuestion(text), todayIn('UTC'));
  const reply = await completeChat(ctx, address, messages).catch((error: unknown) => {
    if (!(error instanceof ProviderError)) throw error;
    ctx.log.warn({ cause: error.message }, 'The cloud model failed');
    throw /no answer within|was stopped|timeout/.test(error.message)
      ? cloudFailure(504, 'took too long')
      : cloudFailure(502, 'isn’t working right now');
  });
  const query = queryInReply(reply);
  if (query === null) throw cloudFailure(502, 'gave an answer that isn’t a query');
  return { query, notes: [], by: 'cloud-model' };
}
