import type { Geometry } from 'geojson';
import geojsonvt from 'geojson-vt';
import { open } from 'shapefile';
import { MAX_GROUND_ZOOM } from '../../core/map/groundPack';
import { LINE_EXTENT } from '../../core/map/groundTile';
import type { TileId } from '../../core/mercator';

export interface Shape {
  geometry: Geometry;
  /** An attribute by its name in lower case. */
  field(name: string): string;
}

export async function readShapes(file: string): Promise<Shape[]> {
  const source = await open(file, undefined, { encoding: 'utf-8' });
  const shapes: Shape[] = [];
  for (let next = await source.read(); !next.done; next = await source.read()) {
    const { geometry, properties } = next.value;
    const field = (name: string) =>
      String(properties?.[name] ?? properties?.[name.toUpperCase()] ?? '').replace(/\0+$/, '');
    if (geometry) shapes.push({ geometry, field });
  }
  return shapes;
}

/** A line or a ring, in a tile's own coordinates. */
export type Path = [x: number, y: number][];
export type Cutter = (tile: TileId) => Path[];

/** Simplifies shapes for each zoom and cuts them to a tile, keeping `buffer` units around it. */
export function cutterOf(shapes: Pick<Shape, 'geometry'>[], buffer = 0): Cutter {
  const index = geojsonvt(
    {
      type: 'FeatureCollection',
      features: shapes.map(({ geometry }) => ({ type: 'Feature', geometry, properties: null })),
    },
    { extent: LINE_EXTENT, buffer, tolerance: 2, maxZoom: MAX_GROUND_ZOOM + 1, indexMaxZoom: 0 },
  );
  return ({ z, x, y }) =>
    index.getTile(z, x, y)?.features.flatMap(({ geometry }) => geometry as unknown as Path[]) ?? [];
}
