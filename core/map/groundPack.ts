import { inflateSync } from 'fflate';
import type { TileId } from '../mercator';
import { decodeGroundTile, type GroundTile } from './groundTile';

/** Up to this zoom the base map holds the whole world; beyond it, the areas with US radar. */
export const WORLD_ZOOM = 5;
export const MAX_GROUND_ZOOM = 7;

/** A file holds 4 × 4 tiles: 17 offsets, then each tile deflated alone, row after row. */
export const PACK_SIDE = 4;

export const packNameOf = ({ z, x, y }: TileId): string =>
  `${z}-${Math.floor(x / PACK_SIDE)}-${Math.floor(y / PACK_SIDE)}`;

export function tileFromPack(pack: Uint8Array, tile: TileId): GroundTile {
  const slot = (tile.y % PACK_SIDE) * PACK_SIDE + (tile.x % PACK_SIDE);
  const offsets = new DataView(pack.buffer, pack.byteOffset + 4 * slot);
  const deflated = pack.subarray(offsets.getUint32(0, true), offsets.getUint32(4, true));
  return decodeGroundTile(inflateSync(deflated), tile);
}
