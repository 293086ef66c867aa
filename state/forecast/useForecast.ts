import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getConfidence, getForecast, type Forecast } from '../../core/api/forecast';
import { HOUR, MINUTE, SECOND } from '../../core/clock';
import { outlookAt, type Outlook } from '../../core/forecast/outlook';
import type { Field } from '../../core/weather';
import { useActivePlace } from '../places';
import { keyOf, PERSISTED } from '../queryClient';
import { useServices } from '../services';
import { useEndpoint } from '../useEndpoint';
import { useIfStillHere } from '../useIfStillHere';
import { useNow } from '../useNow';

export interface SavedForecast extends Forecast {
  updatedAt: number;
}

const REFRESH_EVERY = 5 * MINUTE;
const RETRY_EVERY = 20 * SECOND;

const outlooks = new WeakMap<Forecast, { hour: number; outlook: Outlook | null }>();

/** Worked out once an hour, for all the cards that show it. */
function sharedOutlook(forecast: Forecast, hour: number): Outlook | null {
  const known = outlooks.get(forecast);
  const outlook = known?.hour === hour ? known.outlook : outlookAt(forecast, hour);
  outlooks.set(forecast, { hour, outlook });
  return outlook;
}

/** The active place's forecast, kept on the device, and what it says of the current hour onwards. */
export function useForecast() {
  const { api, clock } = useServices();
  const place = useActivePlace();
  const request = { params: { id: place?.id ?? '' } };
  const {
    data: saved,
    error,
    isFetched,
    refetch,
  } = useQuery<SavedForecast>({
    queryKey: keyOf(getForecast, request),
    queryFn: async ({ signal }) => ({
      ...(await api.call(getForecast, request, { signal })),
      updatedAt: clock.now(),
    }),
    enabled: place !== null,
    refetchInterval: ({ state }) => (state.error ? RETRY_EVERY : REFRESH_EVERY),
    ...PERSISTED,
  });

  const data = useIfStillHere(saved, refetch);
  const hour = useNow(HOUR);
  return { data, error, isFetched, refetch, outlook: data ? sharedOutlook(data, hour) : null };
}

export function useConfidence(field: Field, date: string | undefined) {
  const place = useActivePlace();
  return useEndpoint(getConfidence, place && { params: { id: place.id }, query: { field, date } }, {
    placeholderData: keepPreviousData,
  });
}
