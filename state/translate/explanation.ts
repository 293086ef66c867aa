import { useQuery } from '@tanstack/react-query';
import type { QueryResult } from '../../core/api/query';
import { summarize } from '../../core/query/summary';
import { keepsToFacts } from '../../core/translate/explanation';
import { useFormat } from '../preferences';
import { useServices } from '../services';
import { useModelStatus } from './modelStatus';

/** The on-device model's wording of a result. Null while there is none that keeps to the facts. */
export function useExplanation(result: QueryResult): string | null {
  const { translator } = useServices();
  const facts = summarize(result, useFormat()) ?? '';
  const { data } = useQuery({
    queryKey: ['explanation', facts],
    enabled: useModelStatus()?.state === 'ready' && facts !== '',
    staleTime: Infinity,
    queryFn: async () => (await translator?.explain(facts)) ?? null,
  });
  return data && keepsToFacts(data, facts) ? data : null;
}
