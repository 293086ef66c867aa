import { prepared, type Queryable } from '../platform/database';
import { gunzip, gzip } from '../platform/gzippedReply';
import { FORMAT_VERSION } from './files';

export interface FileState {
  key: string;
  isPresent: boolean;
  fetchedAt: number | null;
  failedAt: number | null;
  usedAt: number;
}

const STATE = `select key, packed is not null as "isPresent", fetched_at as "fetchedAt",
  failed_at as "failedAt", used_at as "usedAt"
  from history_files where format_version = ${FORMAT_VERSION}`;

const STATES_OF = prepared(`${STATE} and key = any($1)`);

export async function readStates(db: Queryable, keys: string[]): Promise<Map<string, FileState>> {
  return new Map((await db.rows<FileState>(STATES_OF, [keys])).map((state) => [state.key, state]));
}

export const statesUsedSince = (db: Queryable, since: number) =>
  db.rows<FileState>(`${STATE} and used_at >= $1`, [new Date(since)]);

export async function readPacked(db: Queryable, key: string): Promise<Buffer | undefined> {
  const row = await db.one<{ packed: Buffer | null }>(
    'select packed from history_files where key = $1',
    [key],
  );
  return row?.packed ? gunzip(row.packed, { chunkSize: 2 ** 20 }) : undefined;
}

export async function markStarted(db: Queryable, key: string, now: number): Promise<void> {
  await db.run('delete from history_files where key = $1 and format_version <> $2', [
    key,
    FORMAT_VERSION,
  ]);
  await db.run(
    `insert into history_files (key, format_version, used_at) values ($1, $2, $3) on conflict do nothing`,
    [key, FORMAT_VERSION, new Date(now)],
  );
}

/** A file that has vanished from the archive leaves our copy in place. */
export const saveFile = async (db: Queryable, key: string, packed: Buffer | null, now: number) =>
  db.run(
    `update history_files set packed = coalesce($2, packed), fetched_at = $3, failed_at = null
     where key = $1`,
    [key, packed && (await gzip(packed, { level: 3 })), new Date(now)],
  );

export const markFailed = (db: Queryable, key: string, now: number) =>
  db.run('update history_files set failed_at = $2 where key = $1', [key, new Date(now)]);

export const markUsed = (db: Queryable, keys: string[], now: number) =>
  db.run('update history_files set used_at = $2 where key = any($1)', [keys, new Date(now)]);

export const deleteUnusedSince = (db: Queryable, since: number) =>
  db.run('delete from history_files where used_at < $1', [new Date(since)]);
