import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import type { Part, tabEndpoint, TabHead } from '../../core/api/outdoors/tab';
import { MINUTE, SECOND } from '../../core/clock';
import { localDate } from '../../core/localTime';
import { useActivePlace } from '../places';
import { useEndpoint } from '../useEndpoint';
import { useIfStillHere } from '../useIfStillHere';
import { useNow } from '../useNow';

type TabEndpoint<Reply = TabHead> = Omit<ReturnType<typeof tabEndpoint>, 'reply'> & {
  reply: z.ZodType<Reply>;
};

export interface TabQuery<Reply = TabHead> {
  data: Reply | undefined;
  error: Error | null;
  refetch(): unknown;
}

function refetchInterval({ state: { data, error } }: { state: { data?: object; error: unknown } }) {
  const states = Object.values(data ?? {}).map((part: Partial<Part> | null) => part?.state);
  if (!error && states.includes('fetching')) return SECOND;
  return error || states.includes('failed') ? 20 * SECOND : 5 * MINUTE;
}

/** A tab for the active place, kept on the device. It asks again quickly while the server is fetching. */
export function useTab<Reply extends TabHead>(endpoint: TabEndpoint<Reply>): TabQuery<Reply> {
  const place = useActivePlace();
  const request = place && { params: { id: place.id }, query: {} };
  const { data, error, refetch } = useEndpoint<TabEndpoint>(endpoint, request, {
    persist: true,
    refetchOnReconnect: 'always',
    refetchInterval,
  });
  return { data: useIfStillHere(data as Reply | undefined, refetch), error, refetch };
}

/** The active place's date. */
export const useToday = (): string =>
  localDate({ instant: useNow(), offsetMin: useActivePlace()?.utcOffsetMin ?? 0 });

/** Steps through days. A day that the saved tab holds needs no connection. */
export function useSteppedDay<Reply extends TabHead, Day extends { date: string }>(
  endpoint: TabEndpoint<Reply>,
  tab: TabQuery<Reply>,
  daysOf: (reply: Reply) => Day[] | undefined,
) {
  const place = useActivePlace();
  const today = useToday();
  const [picked, setPicked] = useState<string | null>(null);
  const date = picked ?? today;
  const dayIn = ({ data }: TabQuery<Reply>) =>
    data && daysOf(data)?.find((day) => day.date === date);

  const request =
    place && picked && !dayIn(tab) ? { params: { id: place.id }, query: { date } } : null;
  const { data, error, refetch } = useEndpoint<TabEndpoint>(endpoint, request, {
    placeholderData: keepPreviousData,
    refetchInterval,
  });
  const query = request ? { data: data as Reply | undefined, error, refetch } : tab;
  return {
    date,
    setDate: (next: string) => setPicked(next === today ? null : next),
    query,
    day: dayIn(query),
  };
}
