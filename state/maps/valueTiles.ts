import { LRUCache } from 'lru-cache';
import type { Api } from '../../core/api/client';
import type { RequestOf } from '../../core/api/endpoint';
import { getValueTile } from '../../core/api/maps';
import { unpackValueTile, type ValueTile } from '../../core/models/valueTile';

export type TileAddress = RequestOf<typeof getValueTile>['params'];

/** 48 MB at most. Past it, the system's HTTP cache still has the tiles. */
const MOST_TILES = 1500;

const tiles = new LRUCache<string, { loading: Promise<ValueTile>; values?: ValueTile }>({
  max: MOST_TILES,
});

const keyOf = ({ model, run, hour, field, z, x, y }: TileAddress) =>
  [model, run, hour, field, z, x, y].join('/');

export const isTileLoaded = (address: TileAddress): boolean =>
  tiles.peek(keyOf(address))?.values !== undefined;

export function loadTile(api: Api, address: TileAddress): Promise<ValueTile> {
  const key = keyOf(address);
  const known = tiles.get(key);
  if (known) return known.loading;
  const loading = api.call(getValueTile, { params: address }).then(unpackValueTile);
  tiles.set(key, { loading });
  loading.then(
    (values) => tiles.set(key, { loading, values }),
    () => tiles.delete(key),
  );
  return loading;
}
