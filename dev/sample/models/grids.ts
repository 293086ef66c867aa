import { toDegrees, wrapLongitude, type LatLon } from '../../../core/geo';
import { modulo } from '../../../core/numbers';
import type { ModelId } from '../../../core/weather';
import {
  SCAN,
  type GribGrid,
  type LambertGribGrid,
  type LatLonGribGrid,
} from '../../../server/formats/grib2/gridSection';
import { centreOf, meridianAngle } from '../../../core/models/grid';
import { rectangularSource } from '../../../server/models/layout';
import { WEATHER_MODELS } from '../../../server/providers/models/registry';
import { groundHeightM } from '../../../server/terrain/elevation';

/** A coarse grid with the real model's shape and order. `points` are in the file's order. */
export interface SampleGrid {
  grid: GribGrid;
  points: LatLon[];
  /** How far the grid's axes are turned from east and north, where its winds follow them. */
  windTurns?: number[];
  /** Sea level if left out. */
  groundM?: number[];
}

function rectangular(grid: LatLonGribGrid | LambertGribGrid): SampleGrid {
  const source = rectangularSource(grid);
  const points = new Array<LatLon>(grid.columns * grid.rows);
  for (let row = 0; row < grid.rows; row++) {
    for (let column = 0; column < grid.columns; column++) {
      points[source.indexOf(column, row)] = centreOf(source.grid, { column, row });
    }
  }
  const { lambert } = source.grid;
  const isTurned = lambert && grid.kind === 'lambert' && grid.windsFollowGrid;
  return {
    grid,
    points,
    windTurns: isTurned ? points.map(({ lon }) => meridianAngle(lambert, lon)) : undefined,
  };
}

const world = (spacing: number, firstLon: number, firstLat = 90) =>
  rectangular({
    kind: 'latLon',
    columns: 360 / spacing,
    rows: 180 / spacing + 1,
    firstLat,
    firstLon,
    lastLat: -firstLat,
    lastLon: modulo(firstLon - spacing, 360),
    scan: firstLat < 0 ? SCAN.northward : 0,
  });

function regional(model: ModelId, coarser: number): SampleGrid {
  const real = WEATHER_MODELS[model].region!;
  const coarse = rectangular({
    ...real,
    columns: Math.ceil(real.columns / coarser + 0.5),
    rows: Math.ceil(real.rows / coarser + 0.5),
    stepXM: real.stepXM * coarser,
    stepYM: real.stepYM * coarser,
  });
  return { ...coarse, groundM: coarse.points.map(groundHeightM) };
}

/** Cells spread evenly over the globe, along a golden-angle spiral. */
export function scattered(count: number): SampleGrid {
  const points = Array.from({ length: count }, (_, i) => ({
    lat: toDegrees(Math.asin(1 - (2 * i + 1) / count)),
    lon: wrapLongitude(i * 180 * (3 - Math.sqrt(5))),
  }));
  return { grid: { kind: 'unstructured', uuid: count.toString(16).padStart(32, '0') }, points };
}

const MAKERS: Record<ModelId, () => SampleGrid> = {
  GFS: () => world(5, 0),
  HRRR: () => regional('HRRR', 24),
  ECMWF: () => world(6, 180),
  ICON: () => scattered(1150),
  NBM: () => regional('NBM', 80),
  AIFS: () => world(6, 180),
  GDPS: () => world(7.5, 0, -90),
};
const made: Partial<Record<ModelId, SampleGrid>> = {};

export const sampleGrid = (model: ModelId): SampleGrid => (made[model] ??= MAKERS[model]());
