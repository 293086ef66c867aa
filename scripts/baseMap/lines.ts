import { readFileSync } from 'node:fs';
import { mesh } from 'topojson-client';
import { LINE_KINDS, type LineKind } from '../../core/map/groundTile';
import type { TileId } from '../../core/mercator';
import { cutterOf, readShapes, type Cutter } from './shapes';

type Source = [kind: LineKind, fromZoom: number, toZoom: number, cutter: Cutter];

export async function readLines(fileNamed: (name: string) => string) {
  const read = (name: string) => readShapes(fileNamed(`ne_10m_${name}.shp`));
  const atlas = JSON.parse(readFileSync(fileNamed('counties-10m.json'), 'utf8'));
  // Inner borders only: the Census coast would double the shoreline.
  const borders = (name: string) =>
    cutterOf([{ geometry: mesh(atlas, atlas.objects[name], (a, b) => a !== b) }]);

  const rivers = (await read('rivers_lake_centerlines')).filter(
    (river) => river.field('featurecla') !== 'Lake Centerline',
  );
  const roadsOf = async (name: string) => {
    const roads = await read(name);
    return (...types: string[]) =>
      cutterOf(roads.filter((road) => types.includes(road.field('type'))));
  };
  const worldRoads = await roadsOf('roads');
  const americanRoads = await roadsOf('roads_north_america');

  const sources: Source[] = [
    ['county', 6, 7, borders('counties')],
    ['river', 4, 7, cutterOf(rivers)],
    ['minorRoad', 7, 7, americanRoads('Secondary', 'Other Paved', 'Paved')],
    ['road', 5, 6, worldRoads('Secondary Highway')],
    ['road', 7, 7, americanRoads('Primary')],
    ['motorway', 5, 6, worldRoads('Major Highway', 'Beltway', 'Bypass')],
    ['motorway', 7, 7, americanRoads('Freeway', 'Tollway')],
    ['state', 2, 7, borders('states')],
    ['country', 0, 7, cutterOf(await read('admin_0_boundary_lines_land'))],
  ];

  return (tile: TileId): Int16Array =>
    Int16Array.from(
      sources
        .filter(([, fromZoom, toZoom]) => tile.z >= fromZoom && tile.z <= toZoom)
        .flatMap(([kind, , , cut]) =>
          cut(tile).flatMap((path) => [
            LINE_KINDS.indexOf(kind),
            path.length,
            ...path.flatMap(([x, y], i) => [
              x - (path[i - 1]?.[0] ?? 0),
              y - (path[i - 1]?.[1] ?? 0),
            ]),
          ]),
        ),
    );
}
