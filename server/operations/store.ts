import type { Queryable } from '../platform/database';

export interface QueueState {
  job: string;
  waiting: number;
  running: number;
  retrying: number;
  failedLastHour: number;
  longestWaitSeconds: number;
  lastError: string | null;
}

// The queue keeps real time, so its ages come from PostgreSQL's clock.
export const readQueueStates = (db: Queryable) =>
  db.rows<QueueState>(`
    select name as job,
      count(*) filter (where state = 'created') as waiting,
      count(*) filter (where state = 'active') as running,
      count(*) filter (where state = 'retry') as retrying,
      count(*) filter (where state = 'failed') as "failedLastHour",
      greatest(0, round(extract(epoch from now() - min(start_after) filter (where state < 'active'))))
        as "longestWaitSeconds",
      (array_agg(coalesce(output ->> 'message', output #>> '{value,message}') order by started_on desc)
        filter (where state in ('retry', 'failed')))[1] as "lastError"
    from pgboss.job where state <> 'completed' group by name order by name`);
