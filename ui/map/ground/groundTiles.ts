import { GROUND_PACKS } from '../../../assets/basemap';
import { SECOND } from '../../../core/clock';
import { MAX_GROUND_ZOOM, packNameOf, tileFromPack } from '../../../core/map/groundPack';
import type { GroundTile } from '../../../core/map/groundTile';
import { tileKey, type TileId } from '../../../core/mercator';
import { assetBytes } from '../../../state/assetBytes';
import { queryClient } from '../../../state/queryClient';
import { coverView, type TileRange } from '../tileRange';
import type { MapView } from '../view';

/** Drawn any smaller, a tile's roads and counties run together. */
const SMALLEST_TILE_POINTS = 170;

export const groundRangeFor = (view: MapView): TileRange => {
  const worldPoints = Math.min(view.width, view.height) / view.camera.span;
  return coverView(view, {
    minZoom: 2,
    maxZoom: Math.min(MAX_GROUND_ZOOM, Math.floor(Math.log2(worldPoints / SMALLEST_TILE_POINTS))),
    maxTiles: 30,
    exists: (tile) => packNameOf(tile) in GROUND_PACKS,
  });
};

const cached = <Value>(name: string, queryFn: () => Promise<Value>) =>
  queryClient.fetchQuery({
    queryKey: ['base map', name],
    queryFn,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 20 * SECOND,
    structuralSharing: false,
  });

export const loadGroundTile = (tile: TileId): Promise<GroundTile> =>
  cached(tileKey(tile), async () => {
    const name = packNameOf(tile);
    const pack = await cached(name, () => assetBytes(GROUND_PACKS[name]!()));
    // Each tile is unpacked in a task of its own, so that touches are heard in between.
    await new Promise((resume) => setTimeout(resume));
    return tileFromPack(pack, tile);
  });
