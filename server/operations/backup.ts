import { execFile } from 'node:child_process';
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Context } from '../platform/context';
import { openDatabase } from '../platform/database';
import { codeOf } from '../platform/errors';

/** The password goes in the environment, where other users of the machine cannot list it. */
async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(tool, ['--no-owner', '--no-acl', `--dbname=${url.href}`, ...args], {
    env,
  }).catch((cause: Error & { stderr?: string }) => {
    const missing = `${tool} is not on PATH. Install PostgreSQL’s client programs.`;
    throw new Error(codeOf(cause) === 'ENOENT' ? missing : cause.stderr?.trim(), { cause });
  });
}

export async function backUp({ settings, features }: Context, path: string) {
  const leftOut = features.flatMap((feature) => feature.refetchableTables ?? []);
  const file = resolve(path);
  // A failed run must not destroy the last good backup of the same name.
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await runPostgresTool('pg_dump', settings.DATABASE_URL, [
      '--format=custom',
      `--file=${partial}`,
      ...[...leftOut, 'pgboss.archive'].map((table) => `--exclude-table-data=${table}`),
    ]);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  return { file, bytes: (await stat(file)).size, leftOut };
}

export async function restore(databaseUrl: string, path: string): Promise<void> {
  const db = await openDatabase(databaseUrl, 1);
  const tables = await db
    .run(`select from pg_tables where schemaname in ('public', 'pgboss')`)
    .finally(() => db.close());
  if (tables) throw new Error('The database at DATABASE_URL is not empty. Restore into a new one.');
  await runPostgresTool('pg_restore', databaseUrl, ['--single-transaction', resolve(path)]);
}
