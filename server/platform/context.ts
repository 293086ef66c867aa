import { setMaxListeners } from 'node:events';
import type { Clock } from '../../core/clock';
import { openDatabase, type Database } from './database';
import { jobsOf, type Feature } from './feature';
import { createHttpClient, type HttpClient } from './httpClient';
import type { Log } from './log';
import type { Mailer } from './mailer';
import { migrate } from './migrate';
import { openQueue, type Queue } from './queue';
import type { Settings } from './settings';
import { createThreads, type Threads } from './threads';

/** Where a push vendor would plug in. `id` is the same when a message is handed over again. */
export interface PushSender {
  send(message: {
    id: string;
    userId: string;
    title: string;
    body: string;
    data: Record<string, unknown>;
  }): Promise<void>;
}

/** What an entry point hands in. */
export interface Parts {
  settings: Settings;
  features: readonly Feature[];
  clock: Clock;
  fetch: typeof fetch;
  mailer: Mailer;
  log: Log;
  pushSender?: PushSender;
}

export interface Context extends Omit<Parts, 'fetch'> {
  db: Database;
  http: HttpClient;
  queue: Queue;
  threads: Threads;
  close(): Promise<void>;
}

export async function openContext({ fetch, ...parts }: Parts): Promise<Context> {
  const { settings, clock, log } = parts;
  const db = await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  // One process at a time changes the schema, so all of them can start together.
  const queue = await db
    .transaction(async (tx) => {
      await tx.run(`select pg_advisory_xact_lock(hashtextextended('schema', 0))`);
      await migrate(tx);
      return openQueue(settings.DATABASE_URL, db, jobsOf(parts.features), log);
    })
    .catch(async (error: unknown) => {
      await db.close();
      throw error;
    });
  const threads = createThreads(settings.WORKER_THREADS);
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);

  return {
    ...parts,
    db,
    queue,
    threads,
    http: createHttpClient(settings, fetch, clock, closing.signal),
    async close() {
      closing.abort();
      await queue.boss.stop({ timeout: 5000 });
      await Promise.all([threads.close(), db.close()]);
    },
  };
}

/** State such as a cache, made once for each running server rather than once per module. */
export function perContext<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    if (!states.has(ctx)) states.set(ctx, create(ctx));
    return states.get(ctx) as State;
  };
}
