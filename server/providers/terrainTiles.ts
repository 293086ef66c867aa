import { tileKey, type TileId } from '../../core/mercator';
import type { Context } from '../platform/context';

/** A tile of AWS Terrain Tiles as a Terrarium PNG, or null where the set has none. */
export async function fetchTerrariumTile({ http, settings }: Context, tile: TileId) {
  const url = `${settings.TERRAIN_URL}/${tileKey(tile)}.png`;
  const { status, bytes } = await http.request(url, { maxBytes: 2 ** 20, allow: [404] });
  return status === 404 ? null : bytes;
}
