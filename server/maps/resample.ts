import { fromWorld, worldKmAt, type TileId } from '../../core/mercator';
import { MISSING } from '../../core/models/fields';
import {
  cellSizeKm,
  circlesTheWorld,
  meridianAngle,
  poleDistanceM,
  positionOf,
  type Grid,
} from '../../core/models/grid';
import { VALUE_TILE_SIZE } from '../../core/models/valueTile';
import { clamp, modulo } from '../../core/numbers';
import { mapLevels, PATCH_SIDE } from '../models/tiling';

/** Interpolation reaches this many cells past a grid's edge. */
const REACH = 2;

/** Where each cell of a map tile falls in a grid; NaN outside it. */
export interface Footprint {
  grid: Grid;
  level: number;
  columns: Float64Array;
  rows: Float64Array;
}

/** The level whose cells are nearest in size to the tile's. */
function levelFor(grid: Grid, { z, y }: TileId, levels: number): number {
  const cellsAround = grid.lambert
    ? worldKmAt((y + 0.5) / 2 ** z) / cellSizeKm(grid)
    : 360 / grid.dx;
  return clamp(Math.round(Math.log2(cellsAround / (VALUE_TILE_SIZE * 2 ** z))), 0, levels - 1);
}

export function footprintOf(finest: Grid, tile: TileId): Footprint {
  const size = VALUE_TILE_SIZE;
  const levels = mapLevels(finest);
  const level = levelFor(finest, tile, levels.length);
  const grid = levels[level] ?? finest;
  const { lambert, x0, y0, dx, dy } = grid;
  const diagonal = Array.from({ length: size }, (_, i) =>
    fromWorld({
      x: (tile.x + (i + 0.5) / size) / 2 ** tile.z,
      y: (tile.y + (i + 0.5) / size) / 2 ** tile.z,
    }),
  );
  // Both projections split into a part for the latitude and a part for the longitude.
  const plain = diagonal.map((point) => positionOf(grid, point));
  const distances = diagonal.map(({ lat }) => (lambert ? poleDistanceM(lambert, lat) : 0));
  const angles = diagonal.map(({ lon }) => (lambert ? meridianAngle(lambert, lon) : 0));
  const [sines, cosines] = [angles.map(Math.sin), angles.map(Math.cos)];

  const columns = new Float64Array(size * size);
  const rows = new Float64Array(size * size);
  for (let y = 0, i = 0; y < size; y++) {
    for (let x = 0; x < size; x++, i++) {
      const column = lambert ? (distances[y]! * sines[x]! - x0) / dx : plain[x]!.column;
      const row = lambert ? (-distances[y]! * cosines[x]! - y0) / dy : plain[y]!.row;
      const isInside =
        column >= -0.5 && column <= grid.columns - 0.5 && row >= -0.5 && row <= grid.rows - 0.5;
      columns[i] = isInside ? column : NaN;
      rows[i] = row;
    }
  }
  return { grid, level, columns, rows };
}

/** A cell's address is the sum of its column's and its row's: patch number × patch size + offset. */
function addressesOf(grid: Grid) {
  const side = PATCH_SIDE;
  const along = (count: number, wraps: boolean, patchStride: number, cellStride: number) =>
    new Int32Array(count + 2 * REACH).map((_, i) => {
      const cell = wraps ? modulo(i - REACH, count) : clamp(i - REACH, 0, count - 1);
      return Math.floor(cell / side) * patchStride * side * side + (cell % side) * cellStride;
    });
  return {
    across: along(grid.columns, circlesTheWorld(grid), 1, 1),
    up: along(grid.rows, false, Math.ceil(grid.columns / side), side),
    patchBits: 2 * Math.log2(side),
  };
}

export function patchesUnder({ grid, columns, rows }: Footprint): number[] {
  const { across, up, patchBits } = addressesOf(grid);
  const isUsed = new Uint8Array(
    Math.ceil(grid.columns / PATCH_SIDE) * Math.ceil(grid.rows / PATCH_SIDE),
  );
  for (let i = 0; i < columns.length; i++) {
    if (Number.isNaN(columns[i])) continue;
    const west = Math.floor(columns[i]!) + REACH - 1;
    const south = Math.floor(rows[i]!) + REACH - 1;
    for (let corner = 0; corner < 4; corner++) {
      isUsed[(across[west + 3 * (corner & 1)]! + up[south + 3 * (corner >> 1)]!) >> patchBits] = 1;
    }
  }
  return [...isUsed.keys()].filter((patch) => isUsed[patch]);
}

/** Catmull-Rom, held between the two middle values so that no rain or heat is invented. */
function cubic(a: number, b: number, c: number, d: number, t: number): number {
  const value = b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  const low = b < c ? b : c;
  const high = b + c - low;
  return value < low ? low : value > high ? high : value;
}

const lines = new Float64Array(4);

/** Between the middle four of 4×4 cells. Beside a missing cell it takes the nearest. */
function between(near: Float64Array, x: number, y: number): number {
  for (let n = 0; n < 16; n += 4)
    lines[n >> 2] = cubic(near[n]!, near[n + 1]!, near[n + 2]!, near[n + 3]!, x);
  const smooth = cubic(lines[0]!, lines[1]!, lines[2]!, lines[3]!, y);
  return Number.isNaN(smooth) ? near[5 + Math.round(x) + 4 * Math.round(y)]! : smooth;
}

/** Smooth, and equal to the model's own value at each of its grid points. */
export function resample({ grid, columns, rows }: Footprint, patches: Int16Array[]): Int16Array {
  const { across, up, patchBits } = addressesOf(grid);
  const missing = MISSING;
  const values = new Int16Array(columns.length).fill(missing);
  const near = new Float64Array(16);
  for (let i = 0, west = -1, south = -1; i < values.length; i++) {
    if (Number.isNaN(columns[i])) continue;
    const x = columns[i]! + REACH - 1;
    const y = rows[i]! + REACH - 1;
    if (west !== (x | 0) || south !== (y | 0)) {
      west = x | 0;
      south = y | 0;
      for (let n = 0; n < 16; n++) {
        const address = across[west + (n & 3)]! + up[south + (n >> 2)]!;
        const stored = patches[address >> patchBits]![address & ~(-1 << patchBits)]!;
        near[n] = stored === missing ? NaN : stored;
      }
    }
    const value = between(near, x - west, y - south);
    if (!Number.isNaN(value)) values[i] = Math.floor(value + 0.5);
  }
  return values;
}
