import { createHash } from 'node:crypto';
import pg from 'pg';
import { SECOND } from '../../core/clock';
import { explainConnectionFailure } from './databaseAdvice';
import type { Log } from './log';

export type Sql = string | { name: string; text: string };

/**
 * A `timestamptz` is read as milliseconds (write it as a Date), a `date` as `YYYY-MM-DD`,
 * and `bigint` and `numeric` as numbers.
 */
export interface Queryable {
  rows<Row extends object>(sql: Sql, values?: unknown[]): Promise<Row[]>;
  one<Row extends object>(sql: Sql, values?: unknown[]): Promise<Row | undefined>;
  /** Gives the number of rows changed. */
  run(sql: Sql, values?: unknown[]): Promise<number>;
}

export interface Database extends Queryable {
  transaction<Result>(work: (tx: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** For hot paths: each connection parses and plans the statement once. */
export const prepared = (text: string): Sql => ({
  name: createHash('sha1').update(text).digest('hex'),
  text,
});

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => Number(parseTimestamp(text)));
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export const connectionOptions = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: 20 * SECOND,
  keepAlive: true,
  application_name: 'skyweft',
  // Compiling a query's plan costs more than any of our queries gains from it.
  options: '-c TimeZone=UTC -c jit=off',
});

function queryable(client: pg.Pool | pg.PoolClient): Queryable {
  const query = (sql: Sql, values?: unknown[]) =>
    client.query(typeof sql === 'string' ? { text: sql, values } : { ...sql, values });
  return {
    rows: async (sql, values) => (await query(sql, values)).rows,
    one: async (sql, values) => (await query(sql, values)).rows[0],
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
  };
}

export async function openDatabase(url: string, poolSize: number, log?: Log): Promise<Database> {
  const pool = new pg.Pool({ ...connectionOptions(url), max: poolSize, types });
  pool.on('error', (err) => log?.warn({ err }, 'Lost an idle database connection'));
  // A connection that breaks inside a transaction reports it through its next query.
  pool.on('connect', (client) => client.on('error', () => {}));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw explainConnectionFailure(error, url);
  }

  return {
    ...queryable(pool),
    async transaction(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(queryable(client));
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  };
}
