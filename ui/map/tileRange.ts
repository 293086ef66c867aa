import type { TileId } from '../../core/mercator';
import { clamp, modulo } from '../../core/numbers';
import { unproject, type MapView } from './view';

/** In world units. West and east run on past 0 and 1 where the 180th meridian is in view. */
export interface WorldBounds {
  west: number;
  north: number;
  east: number;
  south: number;
}

/** A block of tiles, from its north-western one. */
export interface TileRange extends TileId {
  columns: number;
  rows: number;
}

const EDGE_SAMPLES = 12;

export function visibleBounds(view: MapView): WorldBounds {
  const points = [0, view.width / 2, view.width].flatMap((x) =>
    Array.from({ length: EDGE_SAMPLES + 1 }, (_, i) =>
      unproject(view, { x, y: (view.height * i) / EDGE_SAMPLES }),
    ),
  );
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    west: Math.min(...xs),
    north: Math.min(...ys),
    east: Math.max(...xs),
    south: Math.max(...ys),
  };
}

export function rangeOver({ west, north, east, south }: WorldBounds, z: number): TileRange {
  const column = (x: number) => Math.floor(x * 2 ** z);
  const row = (y: number) => clamp(column(y), 0, 2 ** z - 1);
  const [x, y] = [column(west), row(north)];
  return { z, x, y, columns: column(east) - x + 1, rows: row(south) - y + 1 };
}

/** Row after row, each with the `x` under which it is stored. */
export const tilesOf = ({ z, x, y, columns, rows }: TileRange): TileId[] =>
  Array.from({ length: columns * rows }, (_, i) => ({
    z,
    x: modulo(x + (i % columns), 2 ** z),
    y: y + Math.floor(i / columns),
  }));

export const boundsOf = ({ z, x, y, columns, rows }: TileRange): WorldBounds => ({
  west: x / 2 ** z,
  north: y / 2 ** z,
  east: (x + columns) / 2 ** z,
  south: (y + rows) / 2 ** z,
});

export interface CoverLimits {
  minZoom: number;
  maxZoom: number;
  maxTiles: number;
  exists?(tile: TileId): boolean;
}

/** The finest tiles that cover everything in view within the limits. */
export function coverView(view: MapView, limits: CoverLimits): TileRange {
  const { minZoom, maxZoom, maxTiles, exists = () => true } = limits;
  const bounds = visibleBounds(view);
  for (let z = maxZoom; z > minZoom; z--) {
    const range = rangeOver(bounds, z);
    if (range.columns * range.rows <= maxTiles && tilesOf(range).every(exists)) return range;
  }
  return rangeOver(bounds, minZoom);
}
