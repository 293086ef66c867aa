import { z } from 'zod';
import { FINE_ZOOMS } from '../map/fineTile';
import { bytesReply, endpoint } from './endpoint';

const terrainPackSchema = z.object({
  /** Part of each tile's URL. It changes whenever tiles are added. */
  version: z.string(),
  /** For each zoom held, the block that encloses its tiles. Empty without a pack. */
  zooms: z.array(
    z.object({ z: z.int(), minX: z.int(), maxX: z.int(), minY: z.int(), maxY: z.int() }),
  ),
});
export type TerrainPack = z.infer<typeof terrainPackSchema>;

export const getTerrainPack = endpoint({
  method: 'GET',
  path: '/terrain',
  access: 'weather',
  reply: terrainPackSchema,
});

const index = z.coerce.number<number | string>().int().min(0);

/** Laid out as `FINE_RASTERS`, or empty where the pack has no tile. */
export const getTerrainTile = endpoint({
  method: 'GET',
  path: '/terrain/:version/:z/:x/:y',
  access: 'weather',
  params: z
    .object({
      version: z.string().max(40),
      z: index.min(FINE_ZOOMS.min).max(FINE_ZOOMS.max),
      x: index,
      y: index,
    })
    .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'No such tile at that zoom.'),
  reply: bytesReply,
});
