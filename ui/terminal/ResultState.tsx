import type { ReactNode } from 'react';
import type { QueryResult } from '../../core/api/query';
import type { PendingResult } from '../../state/terminal/results';
import { QueryState } from '../States';
import { ImportProgress } from './ImportProgress';

/** A result once it is there, and until then why it is not. */
export function ResultState({
  query,
  progress,
  children,
}: PendingResult & { children(result: QueryResult): ReactNode }) {
  if (progress && !query.data && !query.error) return <ImportProgress {...progress} />;
  return (
    <QueryState bare query={query} loading="Running…">
      {children}
    </QueryState>
  );
}
