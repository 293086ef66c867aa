import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Endpoint, ReplyOf, RequestOf } from '../core/api/endpoint';
import { invalidate, keyOf, PERSISTED } from './queryClient';
import { useServices } from './services';
import { useSignedIn } from './session';
import { showError } from './toast';

type QueryOptions<Reply, Data> = Omit<
  UseQueryOptions<Reply, Error, Data>,
  'queryKey' | 'queryFn' | 'enabled'
> & {
  enabled?: boolean;
  /** Keeps the answer on the device, for the next launch and for offline use. JSON replies only. */
  persist?: boolean;
};

/** Reads an endpoint through the cache. A null request waits, as for a place not yet known. */
export function useEndpoint<E extends Endpoint, Data = ReplyOf<E>>(
  endpoint: E,
  request: RequestOf<E> | null,
  { persist, enabled = true, ...options }: QueryOptions<ReplyOf<E>, Data> = {},
) {
  const { api } = useServices();
  const allowed = useSignedIn() || endpoint.access === 'public';
  const sent = request as RequestOf<E>;
  return useQuery<ReplyOf<E>, Error, Data>({
    queryKey: keyOf(endpoint, sent),
    queryFn: ({ signal }) => api.call(endpoint, sent, { signal }),
    enabled: enabled && allowed && request !== null,
    ...(persist && PERSISTED),
    ...options,
  });
}

interface MutationOptions<E extends Endpoint> {
  /** Endpoints whose answers this call changes. It settles once they are fresh. */
  invalidates?: Endpoint[];
  onSuccess?(reply: ReplyOf<E>, request: RequestOf<E>): unknown;
  /** By default the error is shown as a toast. */
  onError?(error: Error): void;
}

export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, onError = showError }: MutationOptions<E> = {},
) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (request: RequestOf<E>) => api.call(endpoint, request),
    async onSuccess(reply, request) {
      await invalidate(...invalidates);
      await onSuccess?.(reply, request);
    },
    onError: (error) => onError(error),
  });
}
