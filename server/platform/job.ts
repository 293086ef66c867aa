import type { Context } from './context';

/**
 * Background work. It may run twice or be killed halfway, so it must be idempotent.
 * Its data outlives a deleted account: put a row's id there, never a user's id, address or position.
 */
export interface Job<Data extends object | void = void> {
  name: string;
  /** Past this the job counts as failed. It is also how long a killed job waits for its retry. */
  timeLimitSeconds: number;
  /** 3 by default, and 0 for a job that repeats anyway. The delay doubles each time. */
  retries?: number;
  retryDelaySeconds?: number;
  /** How many run at once in one worker process; 1 by default. */
  concurrency?: number;
  /** Repeats the job, once for all workers. At most 3600: daily work asks the clock what is due. */
  everySeconds?: number;
  /** `signal` fires at the time limit and at shutdown. */
  run(ctx: Context, data: Data, signal: AbortSignal): Promise<void>;
}

export type AnyJob = Job<object | void>;

export const defineJob = <Data extends object | void = void>(job: Job<Data>): Job<Data> => job;
