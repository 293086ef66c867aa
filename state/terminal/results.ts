import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '../../core/api/client';
import type { RequestOf } from '../../core/api/endpoint';
import {
  listPresets,
  queryRefusalSchema,
  runQuery,
  type ImportProgress,
  type QueryResult,
} from '../../core/api/query';
import { MINUTE, SECOND } from '../../core/clock';
import type { QueryProblem } from '../../core/query/problem';
import { invalidate, keyOf, PERSISTED } from '../queryClient';
import { useServices } from '../services';
import { dropEarlierRuns, queryOf, type Entry } from './entries';
import { usePresets } from './presets';
import { readStoredResult, storeResult } from './storedResults';

const FIRST_WAIT = 0.3 * SECOND;
const LONGEST_WAIT = 2 * SECOND;
const LIVE_FOR = 10 * MINUTE;

/** Runs a query, asking again for as long as the server is fetching a record. */
function useAsking() {
  const { api } = useServices();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  async function ask(
    body: RequestOf<typeof runQuery>['body'],
    signal: AbortSignal,
  ): Promise<QueryResult> {
    for (let wait = FIRST_WAIT; ; wait = Math.min(LONGEST_WAIT, wait * 1.2)) {
      const reply = await api.call(runQuery, { body }, { signal });
      setProgress('progress' in reply ? reply : null);
      if ('rows' in reply) return reply;
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }
  return { ask, progress };
}

/** An entry's result as it was when it ran. */
export function useEntryResult(entry: Entry) {
  const { ask, progress } = useAsking();
  const { id, placeId } = entry;
  // An entry still runs after its preset has been deleted.
  const presetId = usePresets().data?.find((preset) => preset.id === entry.presetId)?.id;
  const query = useQuery({
    queryKey: ['terminal', id],
    staleTime: Infinity,
    async queryFn({ signal }) {
      const stored = await readStoredResult(id);
      if (stored) return stored;
      const result = await ask({ text: queryOf(entry), placeId, presetId }, signal);
      void storeResult(id, result);
      dropEarlierRuns(entry);
      if (presetId) void invalidate(listPresets);
      return result;
    },
  });
  return { query, progress };
}

/** A result that is kept fresh, and opens offline on its last copy. */
export function useLiveResult(text: string, placeId: string) {
  const { ask, progress } = useAsking();
  const body = { text, placeId };
  const query = useQuery<QueryResult>({
    queryKey: keyOf(runQuery, { body }),
    queryFn: ({ signal }) => ask(body, signal),
    staleTime: LIVE_FOR,
    refetchInterval: LIVE_FOR,
    ...PERSISTED,
  });
  return { query, progress };
}

export type PendingResult = ReturnType<typeof useLiveResult>;

/** What the server found wrong with a query, if that is why it failed. */
export function refusalIn(error: Error | null): QueryProblem | undefined {
  const refusal =
    error instanceof ApiError ? queryRefusalSchema.safeParse(error.problem).data : undefined;
  return refusal && { ...refusal, message: refusal.detail };
}
