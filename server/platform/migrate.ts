import { join } from 'node:path';
import Postgrator from 'postgrator';
import type { Queryable } from './database';

export async function migrate(tx: Queryable): Promise<void> {
  const migrator = new Postgrator({
    driver: 'pg',
    migrationPattern: join(__dirname, 'migrations', '*.sql').replaceAll('\\', '/'),
    schemaTable: 'schema_versions',
    newline: 'LF',
    execQuery: async (sql) => ({ rows: await tx.rows(sql) }),
  });
  if ((await migrator.getDatabaseVersion()) > (await migrator.getMaxVersion())) {
    throw new Error('This database was written by a newer Skyweft. Run that release.');
  }
  await migrator.migrate();
}
