import { MAP_FIELDS, MISSING, type StoredField } from '../../core/models/fields';
import { circlesTheWorld, type Cell, type Grid } from '../../core/models/grid';
import { MAX_SQUARE_BYTES, readSquare, SIDE, writeSquare, type Plane } from './squares';

/** A plane cut into tiles, row by row. Tile `i` is `bytes` from `offsets[i]` to `offsets[i + 1]`. */
export interface Tiles {
  bytes: Uint8Array;
  offsets: Int32Array;
}

/** Forecasts read areas of one square, and maps read patches of many. */
export const AREA_SIDE = SIDE;
export const PATCH_SIDE = 8 * SIDE;

export const AREAS_SHEET = 0;

export const mapSheet = (step: number, field: StoredField, level: number): number =>
  ((step + 1) * 100 + MAP_FIELDS.findIndex((each) => each === field)) * 100 + level;

export const tileOf = ({ columns }: Grid, side: number, { column, row }: Cell): number =>
  Math.floor(row / side) * Math.ceil(columns / side) + Math.floor(column / side);

let scratch = new Uint8Array(0);

export function cutIntoTiles(plane: Plane, side: number): Tiles {
  const { columns, rows } = plane;
  const room = Math.ceil(columns / SIDE) * Math.ceil(rows / SIDE) * MAX_SQUARE_BYTES;
  if (scratch.length < room) scratch = new Uint8Array(room);
  const offsets = [0];
  let end = 0;
  for (let south = 0; south < rows; south += side) {
    for (let west = 0; west < columns; west += side) {
      for (let row = south; row < Math.min(rows, south + side); row += SIDE) {
        for (let column = west; column < Math.min(columns, west + side); column += SIDE) {
          end = writeSquare(plane, column, row, scratch, end);
        }
      }
      offsets.push(end);
    }
  }
  return { bytes: scratch.slice(0, end), offsets: Int32Array.from(offsets) };
}

/** A patch's cells, `PATCH_SIDE` to a row even at the grid's edge. */
export function readPatch(grid: Grid, tile: number, bytes: Uint8Array): Int16Array {
  const patch = { columns: PATCH_SIDE, rows: PATCH_SIDE, values: new Int16Array(PATCH_SIDE ** 2) };
  const west = (tile % Math.ceil(grid.columns / PATCH_SIDE)) * PATCH_SIDE;
  const columns = Math.min(PATCH_SIDE, grid.columns - west);
  for (let row = 0, start = 0; start < bytes.length; row += SIDE) {
    for (let column = 0; column < columns; column += SIDE) {
      start = readSquare(bytes, start, patch, column, row);
    }
  }
  return patch.values;
}

/** Tiles `first` to `end` of several planes, each joined into one tile that holds them all. */
export function joinTiles(planes: Tiles[], first: number, end: number): Tiles {
  const offsets = new Int32Array(end - first + 1);
  for (const plane of planes) {
    for (let i = first; i <= end; i++)
      offsets[i - first]! += plane.offsets[i]! - plane.offsets[first]!;
  }
  const joined = new Uint16Array(offsets[end - first]! / 2);
  const next = offsets.map((offset) => offset / 2);
  for (const plane of planes) {
    // A square is a whole number of 16-bit words, and too short for `set` to pay.
    const words = new Uint16Array(
      plane.bytes.buffer,
      plane.bytes.byteOffset,
      plane.bytes.length / 2,
    );
    for (let i = first; i < end; i++) {
      let to = next[i - first]!;
      const stop = plane.offsets[i + 1]! >> 1;
      for (let from = plane.offsets[i]! >> 1; from < stop; from++) joined[to++] = words[from]!;
      next[i - first] = to;
    }
  }
  return { bytes: new Uint8Array(joined.buffer), offsets };
}

/** The grid and its ever coarser halves, so that a map of any scale reads only a few patches. */
export function mapLevels(grid: Grid): Grid[] {
  const { columns, rows, x0, y0, dx, dy } = grid;
  if (columns < 2 * PATCH_SIDE || (circlesTheWorld(grid) && columns % 2)) return [grid];
  const size = { columns: Math.ceil(columns / 2), rows: Math.ceil(rows / 2) };
  const half = { ...grid, ...size, x0: x0 + dx / 2, y0: y0 + dy / 2, dx: 2 * dx, dy: 2 * dy };
  return [grid, ...mapLevels(half)];
}

/** The mean of each 2×2 cells. */
export function halve(plane: Plane): Plane {
  const [columns, rows] = [Math.ceil(plane.columns / 2), Math.ceil(plane.rows / 2)];
  const values = new Int16Array(columns * rows);
  const from = plane.values;
  // Read once: an import is a getter under CommonJS.
  const missing = MISSING;
  for (let row = 0; row < rows; row++) {
    const up = 2 * row + 1 < plane.rows ? plane.columns : 0;
    for (let column = 0; column < columns; column++) {
      const west = 2 * (row * plane.columns + column);
      const east = 2 * column + 1 < plane.columns ? west + 1 : west;
      const a = from[west]!;
      const b = from[east]!;
      const c = from[west + up]!;
      const d = from[east + up]!;
      values[row * columns + column] =
        Math.min(a, b, c, d) === missing ? missing : (a + b + c + d + 2) >> 2;
    }
  }
  return { columns, rows, values };
}
