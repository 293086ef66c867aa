import { LRUCache } from 'lru-cache';
import type { Queryable } from '../platform/database';
import { squareEnd } from './squares';
import { readTiles, type TileKey } from './store';

/** A block's squares for one small area, and where each of them starts. */
export interface Area {
  block: number;
  bytes: Uint8Array;
  starts: number[];
}

const KEPT_BYTES = 192 * 2 ** 20;
const ENTRY_BYTES = 400;

const recentAreas = new WeakMap<Queryable, LRUCache<string, Area>>();

const nameOf = ({ shelf, block, tile }: TileKey) => `${shelf} ${block} ${tile}`;

function openArea(block: number, bytes: Uint8Array): Area {
  const starts = [];
  for (let start = 0; start < bytes.length; start = squareEnd(bytes, start)) starts.push(start);
  return { block, bytes, starts };
}

/** As `readTiles`. Neighbours share an area and a block never changes, so recent ones are kept. */
export async function readAreas(db: Queryable, keys: TileKey[]): Promise<(Area | undefined)[]> {
  const recent =
    recentAreas.get(db) ??
    new LRUCache<string, Area>({
      maxSize: KEPT_BYTES,
      sizeCalculation: ({ bytes, starts }) => bytes.length + 8 * starts.length + ENTRY_BYTES,
    });
  recentAreas.set(db, recent);

  const names = keys.map(nameOf);
  const held = names.map((name) => recent.get(name));
  const absent = new Map(keys.filter((_, i) => !held[i]).map((key) => [nameOf(key), key]));
  const tiles = await readTiles(db, [...absent.values()]);
  const fetched = new Map<string, Area>();
  for (const [i, [name, { block }]] of [...absent].entries()) {
    if (tiles[i]) fetched.set(name, openArea(block, tiles[i]));
  }
  for (const [name, area] of fetched) recent.set(name, area);
  return names.map((name, i) => held[i] ?? fetched.get(name));
}

/** Frees the areas of blocks that are no longer stored. */
export function keepAreasOf(db: Queryable, blocks: ReadonlySet<number>): void {
  const recent = recentAreas.get(db);
  for (const [name, { block }] of [...(recent ?? [])]) if (!blocks.has(block)) recent?.delete(name);
}
