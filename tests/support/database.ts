import type { Queryable } from '../../server/platform/database';

/** Every row of every table, the queue's too, a line each. */
export async function textOfEveryTable(db: Queryable): Promise<string> {
  const tables = await db.rows<{ name: string }>(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const lines = [];
  for (const { name } of tables) {
    for (const { line } of await db.rows<{ line: string }>(
      `select whole_row::text as line from ${name} whole_row`,
    )) {
      lines.push(`${name} ${line}`);
    }
  }
  return lines.join('\n');
}

/** The queue keeps real time, so a test skips its retry delays here. */
export const retryJobsNow = (db: Queryable) =>
  db.run(
    `update pgboss.job set start_after = now() where state < 'active' and start_after > now()`,
  );
