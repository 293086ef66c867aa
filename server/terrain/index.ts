import { tileAt, tileKey } from '../../core/mercator';
import type { Feature } from '../platform/feature';
import { fetchTerrariumTile } from '../providers/terrainTiles';
import { addTerrainCommands } from './commands';
import { terrainRoutes } from './routes';
import { fineTileOf } from './terrarium';

const DENVER_TILE = tileAt({ lat: 39.74, lon: -104.98 }, 9);

export const terrain: Feature = {
  routes: terrainRoutes,
  commands: addTerrainCommands,
  providerChecks: [
    {
      provider: 'Terrain Tiles',
      async run(ctx) {
        const png = await fetchTerrariumTile(ctx, DENVER_TILE);
        if (!png) throw new Error(`Tile ${tileKey(DENVER_TILE)} is missing.`);
        fineTileOf(png, DENVER_TILE);
        return `tile ${tileKey(DENVER_TILE)}, ${png.length} bytes`;
      },
    },
  ],
};
