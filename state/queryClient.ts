import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { ApiError } from '../core/api/client';
import type { Endpoint, RequestOf } from '../core/api/endpoint';
import { MINUTE } from '../core/clock';
import { boundedStorage } from './boundedStorage';
import { onSessionEnd } from './session';

/** Raise this when a stored reply changes shape. Older copies are then fetched afresh. */
const CACHE_VERSION = '1';
const PREFIX = 'skyweft.query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline calls fail at once instead of waiting, so that screens can say so.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: MINUTE,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

// Android allows 2 MB a row and 6 MB in all.
const storage = boundedStorage(AsyncStorage, {
  prefix: PREFIX,
  maxEntryLength: 900_000,
  maxTotalLength: 3_500_000,
  writtenAt: (value) => Number(/"dataUpdatedAt":(\d+)/.exec(value)?.[1] ?? 0),
});

const persister = experimental_createQueryPersister({
  storage,
  prefix: PREFIX,
  buster: CACHE_VERSION,
  maxAge: Infinity,
  refetchOnRestore: 'always',
});

onSessionEnd(() => {
  queryClient.clear();
  storage.reset();
});

/** Query options that open on the stored copy, refresh behind it, and store each new answer. */
export const PERSISTED = { persister: persister.persisterFn };

export const keyOf = <E extends Endpoint>(endpoint: E, request: RequestOf<E>): QueryKey => [
  endpoint.path,
  request,
];

/** Replaces a persisted query's data, on screen and on the device. */
export function storeQueryData<Data>(key: QueryKey, data: Data): void {
  queryClient.setQueryData(key, data);
  // A full disk costs only the offline copy.
  persister.persistQueryByKey(key, queryClient).catch(() => {});
}

/** Fetches again whatever is shown of these endpoints, and marks the rest as stale. */
export async function invalidate(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })),
  );
}

/** For pull to refresh. Tiles never change, so only the endpoints on show are asked again. */
export const refreshShown = (): Promise<void> =>
  queryClient.refetchQueries({
    type: 'active',
    predicate: ({ queryKey: [path] }) => String(path).startsWith('/'),
  });
