import { SECOND } from '../../core/clock';
import type { Flash, Satellite } from '../../core/lightning';
import { roundTo } from '../../core/numbers';
import type { Queryable } from '../platform/database';

export interface StoredFile {
  satellite: Satellite;
  start: number;
}

export const listStoredFiles = (db: Queryable, from: number) =>
  db.rows<StoredFile & { isReadable: boolean }>(
    `select satellite, start_time as start, flashes is not null as "isReadable"
     from lightning_files where start_time >= $1 order by start_time desc, satellite`,
    [new Date(from)],
  );

/** Null marks a corrupt file, so that it is not downloaded again. */
export const saveFlashes = (
  db: Queryable,
  { satellite, start }: StoredFile,
  flashes: Flash[] | null,
) =>
  db.run('insert into lightning_files values ($1, $2, $3) on conflict do nothing', [
    new Date(start),
    satellite,
    flashes?.flatMap(({ lat, lon, time }) => [
      roundTo(lat, 3),
      roundTo(lon, 3),
      (time - start) / SECOND,
    ]),
  ]);

export async function readFlashes(db: Queryable, starts: number[]) {
  const rows = await db.rows<StoredFile & { numbers: number[] }>(
    `select satellite, start_time as start, to_json(flashes) as numbers
     from lightning_files where start_time = any($1) and flashes is not null`,
    [starts.map((start) => new Date(start))],
  );
  return rows.map(({ numbers, ...file }) => ({
    ...file,
    flashes: Array.from({ length: numbers.length / 3 }, (_, i): Flash => {
      const [lat = 0, lon = 0, seconds = 0] = numbers.slice(3 * i, 3 * i + 3);
      return { lat, lon, time: file.start + Math.round(seconds * SECOND) };
    }),
  }));
}

export const markChecked = (db: Queryable, satellite: Satellite, now: number) =>
  db.run(
    'insert into lightning_checks values ($1, $2) on conflict (satellite) do update set checked_at = $2',
    [satellite, new Date(now)],
  );

export async function checkedSince(db: Queryable, time: number): Promise<Satellite[]> {
  const sql = 'select satellite from lightning_checks where checked_at > $1';
  return (await db.rows<{ satellite: Satellite }>(sql, [new Date(time)])).map(
    (row) => row.satellite,
  );
}

export const dropFilesBefore = (db: Queryable, time: number) =>
  db.run('delete from lightning_files where start_time < $1', [new Date(time)]);
