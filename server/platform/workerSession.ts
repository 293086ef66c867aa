import PQueue from 'p-queue';
import pg from 'pg';
import { connectionOptions } from './database';
import { NEW_JOB_CHANNEL } from './queue';

/**
 * A worker's own connection. It hears of new jobs, and holds the locks of running ones,
 * which PostgreSQL frees the moment that the process dies.
 */
export interface WorkerSession {
  /** Connects again if the connection was lost. */
  ensureOpen(): Promise<unknown>;
  /** Gives false, without running `work`, while any process holds the lock. */
  exclusively(lock: string, work: () => Promise<void>): Promise<boolean>;
  close(): Promise<void>;
}

export function createWorkerSession(url: string, onNewJob: (name: string) => void): WorkerSession {
  // A session can take its own lock twice, so this process keeps count itself.
  const held = new Set<string>();
  const inTurn = new PQueue({ concurrency: 1 });
  let connection: Promise<pg.Client> | undefined;
  let isClosed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(connectionOptions(url));
    client.on('error', () => void client.end());
    client.on('notification', ({ payload = '' }) => onNewJob(payload));
    await client.connect();
    client.on('end', () => (connection = undefined));
    // Frees the locks of a machine that vanished without closing its sockets, within a minute.
    await client.query(`set tcp_keepalives_idle = 20; set tcp_keepalives_interval = 10;
      set tcp_keepalives_count = 3; listen ${NEW_JOB_CHANNEL}`);
    return client;
  }

  const ensureOpen = () =>
    (connection ??= connect().catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));

  const call = (client: pg.Client, lockFunction: string, lock: string) =>
    inTurn.add(async () => {
      const sql = `select ${lockFunction}(hashtextextended($1, 0)) as done`;
      return (await client.query<{ done: boolean }>(sql, [lock])).rows[0]?.done;
    });

  return {
    ensureOpen,
    async exclusively(lock, work) {
      if (isClosed || held.has(lock)) return false;
      held.add(lock);
      try {
        const client = await ensureOpen();
        if (!(await call(client, 'pg_try_advisory_lock', lock))) return false;
        try {
          await work();
        } finally {
          // A lost connection has already given the lock up.
          await call(client, 'pg_advisory_unlock', lock).catch(() => {});
        }
        return true;
      } finally {
        held.delete(lock);
      }
    },
    async close() {
      isClosed = true;
      await connection?.then((client) => client.end()).catch(() => {});
    },
  };
}
