import { toDegrees, toRadians, wrapLongitude } from '../../core/geo';
import type { Grid } from '../../core/models/grid';

const SPHERE_SQUARE_DEGREES = 41_253;
const SPACINGS = [0.0625, 0.1, 0.125, 0.25, 0.5, 1, 2, 2.5, 3, 4, 5, 6, 7.5, 10, 15];
/** No point of an equal-sided triangle is further from its centre than 0.88 × √area. */
const REACH_IN_CELLS = 1.1;

function inDegrees(lats: Float32Array, lons: Float32Array): [Float32Array, Float32Array] {
  const highest = lats.reduce((max, lat) => Math.max(max, Math.abs(lat)), 0);
  if (highest > 80 && highest < 90.01) return [lats, lons];
  if (highest > 1.4 && highest < 1.571) return [lats.map(toDegrees), lons.map(toDegrees)];
  throw new Error(`The cell latitudes reach ${highest}, so they are not those of a world grid`);
}

/** A world grid about as fine as the scattered cells, and the nearest cell to each of its points. */
export function regrid(cellLats: Float32Array, cellLons: Float32Array) {
  const [lats, lons] = inDegrees(cellLats, cellLons);
  const cellSize = Math.sqrt(SPHERE_SQUARE_DEGREES / lats.length);
  const spacing = SPACINGS.find((candidate) => candidate >= 0.95 * cellSize) ?? 30;
  const [columns, rows] = [Math.round(360 / spacing), Math.round(180 / spacing) + 1];
  const grid: Grid = { columns, rows, x0: -180, y0: -90, dx: spacing, dy: spacing };
  const nearest = nearestCells(grid, lats, lons, REACH_IN_CELLS * cellSize);
  return { grid, indexOf: (column: number, row: number) => nearest[row * columns + column]! };
}

/** Each cell offers itself to the grid points within reach, and each point keeps the closest. */
function nearestCells(grid: Grid, lats: Float32Array, lons: Float32Array, reach: number) {
  const { columns, rows, dx: spacing } = grid;
  const nearest = new Int32Array(columns * rows).fill(-1);
  const haversines = new Float32Array(columns * rows).fill(Infinity);
  const rowCosines = Float64Array.from({ length: rows }, (_, row) =>
    Math.cos(toRadians(row * spacing - 90)),
  );
  const haversine = (cells: number) => Math.sin(toRadians(cells * spacing) / 2) ** 2;
  const rowReach = reach / spacing;

  for (let cell = 0; cell < lats.length; cell++) {
    const y = (lats[cell]! + 90) / spacing;
    const x = (wrapLongitude(lons[cell]!) + 180) / spacing;
    const cosine = Math.cos(toRadians(lats[cell]!));
    const sine = toRadians(reach) / Math.abs(cosine);
    const columnReach = (sine < 1 ? toDegrees(Math.asin(sine)) : 180) / spacing;
    const lastRow = Math.min(rows - 1, y + rowReach);
    for (let column = Math.ceil(x - columnReach); column <= x + columnReach; column++) {
      const sideways = cosine * haversine(column - x);
      for (let row = Math.max(0, Math.ceil(y - rowReach)); row <= lastRow; row++) {
        const point = row * columns + ((column + columns) % columns);
        const distance = haversine(row - y) + rowCosines[row]! * sideways;
        if (distance >= haversines[point]!) continue;
        haversines[point] = distance;
        nearest[point] = cell;
      }
    }
  }
  return nearest;
}
