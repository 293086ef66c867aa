import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { openDatabase, type Queryable } from '../../server/platform/database';
import { codeOf } from '../../server/platform/errors';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const NO_PERMISSION = '42501';
const EXISTS_ALREADY = '42P04';

/** DATABASE_URL, with what it leaves out filled in as psql would: local socket, own role. */
function serverUrl(): URL {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env;
  const given = DATABASE_URL?.trim() || 'postgresql:///postgres';
  if (!/^postgres(ql)?:\/\//.test(given) || !URL.canParse(given)) {
    throw new Error('DATABASE_URL must look like postgresql://user:password@host:5432/postgres');
  }
  const url = new URL(given);
  if (!url.host && !url.searchParams.has('host')) {
    const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
    url.searchParams.set('host', PGHOST ?? socket ?? 'localhost');
  }
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', PGUSER ?? userInfo().username);
  }
  if (url.pathname.length <= 1) url.pathname = '/postgres';
  return url;
}

async function onServer(work: (server: Queryable) => Promise<unknown>): Promise<void> {
  const server = await openDatabase(serverUrl().href, 1);
  await work(server).finally(() => server.close());
}

/** Makes the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const url = serverUrl();
  const create = `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`;
  await onServer((server) => server.run(create)).catch((cause: unknown) => {
    if (codeOf(cause) === EXISTS_ALREADY) return;
    if (codeOf(cause) !== NO_PERMISSION) throw cause;
    const role = url.username || url.searchParams.get('user');
    throw new Error(
      `The role "${role}" may not create databases. Allow it with: sudo -u postgres psql -c 'alter role "${role}" createdb'`,
      { cause },
    );
  });
  url.pathname = `/${name}`;
  return url.href;
}

export const dropDatabase = (name: string): Promise<void> =>
  onServer(async (server) => {
    // Not `with (force)`, which an ordinary role is refused while autovacuum is at work there.
    await server.run(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    await server.run(`drop database if exists ${pg.escapeIdentifier(name)}`);
  });
