import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../../core/api/client';
import type { Place } from '../../core/api/places';
import { DECLINED, translateQuestion, type Translation } from '../../core/api/translate';
import { HOUR } from '../../core/clock';
import { localDate } from '../../core/localTime';
import { checkedQuestion, Declined } from '../../core/translate/question';
import { useActivePlace } from '../places';
import { PERSISTED } from '../queryClient';
import { useServices, type Services } from '../services';
import { keepTranslation, type Entry } from '../terminal/entries';

export const isDeclined = (error: unknown): boolean =>
  error instanceof Declined || (error instanceof ApiError && error.problem.code === DECLINED);

/** On the device if it has a working model. Otherwise the server gets the text, and nothing else. */
async function translate(
  { api, clock, translator }: Services,
  question: string,
  place: Place | null,
): Promise<Translation> {
  const text = checkedQuestion(question);
  if (translator?.status().state === 'ready') {
    try {
      const today = localDate({ instant: clock.now(), offsetMin: place?.utcOffsetMin ?? 0 });
      return await translator.translate(text, today);
    } catch (error) {
      if (isDeclined(error)) throw error;
    }
  }
  return api.call(translateQuestion, { body: { text } });
}

/** Translates an entry's question once, and keeps the query with the entry. */
export function useEntryTranslation({ id, text }: Entry) {
  const services = useServices();
  const place = useActivePlace();
  return useQuery({
    queryKey: ['terminal', id, 'translation'],
    staleTime: Infinity,
    // A question that failed runs only when it is asked for again.
    retry: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    async queryFn() {
      const translation = await translate(services, text, place);
      keepTranslation(id, translation);
      return translation;
    },
  });
}

/** For a question that stays on screen. It is translated afresh, since "last July" moves on. */
export function useStandingTranslation(text: string) {
  const services = useServices();
  const place = useActivePlace();
  return useQuery<Translation>({
    queryKey: ['translation', text],
    queryFn: () => translate(services, text, place),
    staleTime: HOUR,
    retry: false,
    ...PERSISTED,
  });
}
