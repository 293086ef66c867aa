import { fromWorld, type TileId } from '../../core/mercator';
import { clamp, modulo } from '../../core/numbers';

/** Values on a grid of latitude and longitude. NaN is no data. */
export interface Grid {
  columns: number;
  rows: number;
  values: Float32Array | Uint8Array;
  /** Positions in cells, where whole numbers are centres. */
  columnOf(lon: number): number;
  rowOf(lat: number): number;
  /** A worldwide grid wraps round, and repeats its last row at the poles. */
  isWorldwide: boolean;
}

/** About how many samples the worldwide sources have around the equator. */
const SOURCE_SAMPLES = 4096;

/** The four cells around a position, with their Catmull-Rom weights. */
function cubicTaps(position: number): [cell: number, weight: number][] {
  const cell = Math.floor(position);
  const t = position - cell;
  return [
    [cell - 1, t * (t * (2 - t) - 1) * 0.5],
    [cell, 1 + t * t * (1.5 * t - 2.5)],
    [cell + 1, t * (t * (4 - 3 * t) + 1) * 0.5],
    [cell + 2, t * t * (t - 1) * 0.5],
  ];
}

/** A grid's mean over each of a tile's cells, and over `margin` more cells on every side. */
export function resample(grid: Grid, tile: TileId, size: number, margin = 0): Float32Array {
  const { columns, rows, values, isWorldwide } = grid;
  const cells = size * 2 ** tile.z;
  const side = size + 2 * margin;
  const steps = Math.ceil(SOURCE_SAMPLES / cells);

  // Mercator keeps rows and columns apart, so the taps of each are worked out once.
  const axis = (
    first: number,
    count: number,
    positionOf: (share: number) => number,
    fold: (cell: number) => number,
  ) =>
    Array.from({ length: side }, (_, i) => {
      const weights = new Map<number, number>();
      for (let step = 0; step < steps; step++) {
        const share = (first * size + i - margin + (step + 0.5) / steps) / cells;
        for (const [cell, weight] of cubicTaps(positionOf(share))) {
          const isKnown = isWorldwide || (cell >= 0 && cell < count);
          weights.set(
            fold(cell),
            (weights.get(fold(cell)) ?? 0) + (isKnown ? weight / steps : NaN),
          );
        }
      }
      return {
        cells: Int32Array.from(weights.keys()),
        weights: Float64Array.from(weights.values()),
      };
    });
  const across = axis(
    tile.x,
    columns,
    (x) => grid.columnOf(fromWorld({ x, y: 0 }).lon),
    (cell) => modulo(cell, columns),
  );
  const down = axis(
    tile.y,
    rows,
    (y) => grid.rowOf(fromWorld({ x: 0, y }).lat),
    (cell) => clamp(cell, 0, rows - 1),
  );

  const means = new Float32Array(side * side);
  let i = 0;
  for (const row of down) {
    for (const column of across) {
      let total = 0;
      for (let r = 0; r < row.cells.length; r++) {
        const start = row.cells[r]! * columns;
        for (let c = 0; c < column.cells.length; c++) {
          total += row.weights[r]! * column.weights[c]! * values[start + column.cells[c]!]!;
        }
      }
      means[i++] = total;
    }
  }
  return means;
}
