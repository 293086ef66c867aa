import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { cross, range } from 'd3-array';
import PQueue from 'p-queue';
import { FINE_ZOOMS } from '../../core/map/fineTile';
import { tileAt, tileKey, type TileId } from '../../core/mercator';
import { sum } from '../../core/numbers';
import { readInputFile } from '../platform/commandInput';
import type { Context } from '../platform/context';
import { messageOf } from '../platform/errors';
import { gzip } from '../platform/gzippedReply';
import { fetchTerrariumTile } from '../providers/terrainTiles';
import { saveTile, storedTileKeys } from './store';
import { fineTileOf } from './terrarium';

export type Area = Record<'south' | 'west' | 'north' | 'east', number>;

/** The contiguous US down to zoom 11 is about 85,000. */
const MAX_TILES = 100_000;
const TILES_AT_ONCE = 8;

/** An unusable tile is reported and costs only itself. A failing source stops the run. */
async function addTiles(
  ctx: Context,
  tiles: TileId[],
  read: (tile: TileId) => Promise<Buffer | null>,
) {
  const report = { added: 0, bytes: 0, skipped: [] as string[] };
  async function add(tile: TileId) {
    const png = await read(tile);
    let body: Buffer;
    try {
      if (!png) throw new Error('the source has no such tile');
      body = await gzip(fineTileOf(png, tile));
    } catch (error) {
      return void report.skipped.push(`${tileKey(tile)}: ${messageOf(error)}`);
    }
    await saveTile(ctx.db, tile, body);
    report.added++;
    report.bytes += body.length;
  }

  const queue = new PQueue({ concurrency: TILES_AT_ONCE });
  await queue.addAll(tiles.map((tile) => () => add(tile))).finally(() => {
    queue.clear();
    return queue.onIdle();
  });
  return report;
}

function tilesOver({ south, west, north, east }: Area, maxZoom: number): TileId[] {
  const blocks = range(FINE_ZOOMS.min, maxZoom + 1).map((z) => {
    const [from, to] = [tileAt({ lat: north, lon: west }, z), tileAt({ lat: south, lon: east }, z)];
    const lastX = to.x + (west > east ? 2 ** z : 0);
    return { z, xs: range(from.x, lastX + 1), ys: range(from.y, to.y + 1) };
  });
  const count = sum(blocks.map(({ xs, ys }) => xs.length * ys.length));
  if (count > MAX_TILES) {
    throw new Error(
      `That is ${count} tiles, and a run takes ${MAX_TILES}. Lower the zoom or the area.`,
    );
  }
  return blocks.flatMap(({ z, xs, ys }) => cross(xs, ys, (x, y) => ({ z, x: x % 2 ** z, y })));
}

/** Fetches only what is not stored yet, so a stopped run carries on where it was. */
export async function downloadPack(ctx: Context, area: Area, maxZoom: number) {
  const stored = await storedTileKeys(ctx.db);
  const missing = tilesOver(area, maxZoom).filter((tile) => !stored.has(tileKey(tile)));
  return addTiles(ctx, missing, (tile) => fetchTerrariumTile(ctx, tile));
}

export async function importPack(ctx: Context, folder: string) {
  if (!existsSync(folder) || !statSync(folder).isDirectory())
    throw new Error(`${folder} is not a folder.`);
  const tiles = readdirSync(folder, { recursive: true, encoding: 'utf8' }).flatMap((file) => {
    const [, z = 0, x = 0, y = 0] =
      /^(\d+)[\\/](\d+)[\\/](\d+)\.png$/.exec(file)?.map(Number) ?? [];
    return z >= FINE_ZOOMS.min && z <= FINE_ZOOMS.max && Math.max(x, y) < 2 ** z ? { z, x, y } : [];
  });
  if (!tiles.length) {
    throw new Error(
      `${folder} holds no {z}/{x}/{y}.png of zoom ${FINE_ZOOMS.min} to ${FINE_ZOOMS.max}.`,
    );
  }
  return addTiles(ctx, tiles, async (tile) => readInputFile(join(folder, `${tileKey(tile)}.png`)));
}
