import pg from 'pg';
import { prepared, type Database, type Queryable } from '../platform/database';
import { runShelf, type Block } from './blocks';
import { AREAS_SHEET, joinTiles, type Tiles } from './tiling';

const STATEMENT_BYTES = 4_000_000;

export interface BlockTiles {
  /** A plane for each field of each step, in the block's order. */
  areas: Tiles[];
  sheets: Sheet[];
}

export interface Sheet extends Tiles {
  sheet: number;
  firstTile: number;
}

export interface TileKey {
  shelf: string;
  block: number;
  sheet: number;
  tile: number;
}

/** Changes whenever a block is added, replaced or dropped, in whatever order they commit. */
export const MODELS_STAMP_SQL = `(select count(*) || '-' || coalesce(sum(id), 0) from model_blocks)`;

const STAMP = prepared(`select ${MODELS_STAMP_SQL} as stamp`);

export const modelsStamp = async (db: Queryable): Promise<string> =>
  (await db.one<{ stamp: string }>(STAMP))?.stamp ?? '';

/** Newest runs first, and each run's parts in order. */
export const listBlocks = (db: Queryable): Promise<Block[]> =>
  db.rows(
    `select id, model, run_time as "runTime", part, last_part as "lastPart", shelf, grid, steps,
            attempts, retry_at as "retryAt"
     from model_blocks order by run_time desc, part`,
  );

const partitionOf = (shelf: string) => pg.escapeIdentifier(`model_tiles_${shelf}`);

export async function ensureShelves(tx: Queryable, shelves: string[]): Promise<void> {
  const absent = async () => {
    const present = await listShelves(tx);
    return [...new Set(shelves)].filter((shelf) => !present.includes(shelf));
  };
  if (!(await absent()).length) return;
  // Attaching takes this lock, which stops no reader; `create table … partition of` would.
  await tx.run('lock table only model_tiles in share update exclusive mode');
  for (const shelf of await absent()) {
    await tx.run(
      `create table ${partitionOf(shelf)} (like model_tiles including all);
       alter table model_tiles attach partition ${partitionOf(shelf)}
       for values in (${pg.escapeLiteral(shelf)})`,
    );
  }
}

/** The tiles travel as one binary value, which the database cuts. */
async function insertSheets(tx: Queryable, shelf: string, block: number, sheets: Sheet[]) {
  const columns: [number[], number[], number[], number[]] = [[], [], [], []];
  const [numbers, tiles, starts, lengths] = columns;
  let start = 1;
  for (const { sheet, firstTile, offsets, bytes } of sheets) {
    for (let i = 0; i + 1 < offsets.length; i++) {
      numbers.push(sheet);
      tiles.push(firstTile + i);
      starts.push(start + offsets[i]!);
      lengths.push(offsets[i + 1]! - offsets[i]!);
    }
    start += bytes.length;
  }
  await tx.run(
    `insert into ${partitionOf(shelf)} (shelf, block, sheet, tile, data)
     select $1, $2, sheet, tile, substring($3::bytea from start for length)
     from unnest($4::int[], $5::int[], $6::int[], $7::int[]) as t (sheet, tile, start, length)`,
    [shelf, block, Buffer.concat(sheets.map(({ bytes }) => bytes)), ...columns],
  );
}

/** Cuts `count` items that fill `tiles` into ranges of about one statement each. */
function* batches(count: number, tiles: Tiles[]): Generator<[first: number, end: number]> {
  const size = tiles.reduce((total, { bytes }) => total + bytes.length, 1);
  const perBatch = Math.ceil((count * STATEMENT_BYTES) / size);
  for (let first = 0; first < count; first += perBatch)
    yield [first, Math.min(count, first + perBatch)];
}

/** Stores a block, in place of an earlier attempt at it. */
export function saveBlock(db: Database, block: Omit<Block, 'id'>, { areas, sheets }: BlockTiles) {
  const { model, runTime, part, shelf, retryAt } = block;
  const mapShelf = runShelf(model, runTime);
  const identity = [model, new Date(runTime), part];
  return db.transaction(async (tx) => {
    // Keeps a shelf from being dropped under this block.
    await tx.run('lock table only model_tiles in row exclusive mode');
    await ensureShelves(tx, sheets.length ? [shelf, mapShelf] : [shelf]);
    const replaced = await tx.one<{ id: number }>(
      'delete from model_blocks where (model, run_time, part) = ($1, $2, $3) returning id',
      identity,
    );
    if (replaced) await tx.run('delete from model_tiles where block = $1', [replaced.id]);
    const [{ id }] = (await tx.rows(
      `insert into model_blocks (model, run_time, part, last_part, shelf, grid, steps, attempts, retry_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning id`,
      [
        ...identity,
        block.lastPart,
        shelf,
        block.grid,
        JSON.stringify(block.steps),
        block.attempts,
        retryAt && new Date(retryAt),
      ],
    )) as [{ id: number }];

    const areaCount = (areas[0]?.offsets.length ?? 1) - 1;
    for (const [firstTile, end] of batches(areaCount, areas)) {
      const joined = { ...joinTiles(areas, firstTile, end), sheet: AREAS_SHEET, firstTile };
      await insertSheets(tx, shelf, id, [joined]);
    }
    for (const [first, end] of batches(sheets.length, sheets)) {
      await insertSheets(tx, mapShelf, id, sheets.slice(first, end));
    }
  });
}

// A subquery for each key holds the planner to one index lookup, even before a shelf has statistics.
// Those around the arrays hide their length, so that one plan serves every call.
const TILES = prepared(
  `select (select data from model_tiles t
           where (t.shelf, t.block, t.sheet, t.tile) = (k.shelf, k.block, k.sheet, k.tile)) as data
   from unnest((select $1::text[]), (select $2::int[]), (select $3::int[]), (select $4::int[]))
        with ordinality as k (shelf, block, sheet, tile, position)
   order by position`,
);

/** In the order of the keys; null for a tile that was dropped meanwhile. */
export async function readTiles(db: Queryable, keys: TileKey[]): Promise<(Buffer | null)[]> {
  if (!keys.length) return [];
  const columns = (['shelf', 'block', 'sheet', 'tile'] as const).map((name) =>
    keys.map((key) => key[name]),
  );
  return (await db.rows<{ data: Buffer | null }>(TILES, columns)).map(({ data }) => data);
}

export async function listShelves(db: Queryable): Promise<string[]> {
  const rows = await db.rows<{ shelf: string }>(
    `select substring(relname from '^model_tiles_(.*)') as shelf
     from pg_inherits join pg_class on oid = inhrelid where inhparent = 'model_tiles'::regclass`,
  );
  return rows.map(({ shelf }) => shelf);
}

export const dropShelf = (db: Database, shelf: string): Promise<void> =>
  db.transaction(async (tx) => {
    // Reads queue behind a waiting drop, so it gives way to a backup or a long write.
    await tx.run(`set local lock_timeout = '100ms'; drop table if exists ${partitionOf(shelf)}`);
    await tx.run('delete from model_blocks where shelf = $1', [shelf]);
  });
