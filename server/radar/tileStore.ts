import { prepared, type Queryable } from '../platform/database';

/** A tile takes the place of another in its slot, so no number of views can fill the disk. */
const SLOT = 'hashtext($1) & 16383';

const READ = prepared(`select data from radar_tiles where slot = ${SLOT} and name = $1`);
const SAVE = prepared(
  `insert into radar_tiles values (${SLOT}, $1, $2, $3)
   on conflict (slot) do update set name = $1, cut_at = $2, data = $3 where radar_tiles.name <> $1`,
);

export const readStoredTile = async (db: Queryable, name: string) =>
  (await db.one<{ data: Buffer }>(READ, [name]))?.data;

export const storeTile = (db: Queryable, name: string, tile: Uint8Array, now: number) =>
  db.run(SAVE, [name, new Date(now), tile]);

export const deleteTilesBefore = (db: Queryable, time: number) =>
  db.run('delete from radar_tiles where cut_at < $1', [new Date(time)]);
