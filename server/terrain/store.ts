import type { TerrainPack } from '../../core/api/terrain';
import { tileKey, type TileId } from '../../core/mercator';
import { prepared, type Queryable } from '../platform/database';

const READ_TILE = prepared('select body from terrain_tiles where z = $1 and x = $2 and y = $3');

export const readTile = async (db: Queryable, { z, x, y }: TileId) =>
  (await db.one<{ body: Buffer }>(READ_TILE, [z, x, y]))?.body;

export const saveTile = (db: Queryable, { z, x, y }: TileId, gzipped: Buffer) =>
  db.run(
    `insert into terrain_tiles (z, x, y, body) values ($1, $2, $3, $4)
     on conflict (z, x, y) do update set body = excluded.body, revision = excluded.revision`,
    [z, x, y, gzipped],
  );

export const storedTileKeys = async (db: Queryable): Promise<Set<string>> =>
  new Set((await db.rows<TileId>('select z, x, y from terrain_tiles')).map(tileKey));

export const removePack = (db: Queryable) => db.run('delete from terrain_tiles');

export async function describePack(db: Queryable): Promise<TerrainPack> {
  const rows = await db.rows<TerrainPack['zooms'][number] & { revision: number }>(
    `select z, min(x) as "minX", max(x) as "maxX", min(y) as "minY", max(y) as "maxY",
            max(revision) as revision
     from terrain_tiles group by z order by z`,
  );
  return {
    version: String(Math.max(0, ...rows.map(({ revision }) => revision))),
    zooms: rows.map(({ revision: _revision, ...zoom }) => zoom),
  };
}
