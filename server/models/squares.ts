/**
 * A square is 16×16 stored numbers: the first, then a 4-bit width for each row, then each row's
 * differences at that width. A row's first difference is from the row before. Unlike deflate, one
 * cell can be read without unpacking the rest, which is all that a forecast needs.
 */
export const SIDE = 16;
const HEADER_BYTES = 2 + SIDE / 2;
export const MAX_SQUARE_BYTES = HEADER_BYTES + 2 * SIDE * SIDE;

export interface Plane {
  columns: number;
  rows: number;
  values: Int16Array;
}

// Four bits cannot tell 17 widths apart, so 15 stands for 16.
function rowWidth(bytes: Uint8Array, start: number, row: number): number {
  const code = (bytes[start + 2 + (row >> 1)]! >> ((row & 1) << 2)) & 15;
  return code === 15 ? 16 : code;
}

const folded = new Int32Array(SIDE);

/** Writes the square that starts at a column and row, and returns where it ends. */
export function writeSquare(
  { columns, rows, values }: Plane,
  west: number,
  south: number,
  out: Uint8Array,
  start: number,
): number {
  // Past the plane's edge the last cell repeats, which costs next to nothing.
  const lastColumn = Math.min(SIDE, columns - west) - 1;
  let rowFirst = values[south * columns + west]!;
  let end = start + HEADER_BYTES;
  out[start] = rowFirst;
  out[start + 1] = rowFirst >> 8;
  for (let row = 0; row < SIDE; row++) {
    const first = Math.min(south + row, rows - 1) * columns + west;
    let before = rowFirst;
    let usedBits = 0;
    rowFirst = values[first]!;
    for (let i = 0; i < SIDE; i++) {
      const value = values[first + (i < lastColumn ? i : lastColumn)]!;
      const difference = ((value - before) << 16) >> 16;
      usedBits |= folded[i] = (difference << 1) ^ (difference >> 31);
      before = value;
    }
    const code = Math.min(15, 32 - Math.clz32(usedBits));
    if (row & 1) out[start + 2 + (row >> 1)]! |= code << 4;
    else out[start + 2 + (row >> 1)] = code;
    if (code) end = writeRow(code === 15 ? 16 : code, out, end);
  }
  return end;
}

function writeRow(width: number, out: Uint8Array, end: number): number {
  for (let i = 0, word = 0, bits = 0; i < SIDE; i++) {
    word |= folded[i]! << bits;
    bits += width;
    if (bits < 16) continue;
    out[end++] = word;
    out[end++] = word >> 8;
    word >>>= 16;
    bits -= 16;
  }
  return end;
}

function differenceAt(bytes: Uint8Array, rowStart: number, width: number, column: number): number {
  if (width === 0) return 0;
  const bit = column * width;
  const first = rowStart + (bit >> 3);
  const last = rowStart + ((bit + width - 1) >> 3);
  const word = bytes[first]! | (bytes[(first + last + 1) >> 1]! << 8) | (bytes[last]! << 16);
  const code = (word >> (bit & 7)) & ~(-1 << width);
  return (code >> 1) ^ ((code << 31) >> 31);
}

export function squareEnd(bytes: Uint8Array, start: number): number {
  let end = start + HEADER_BYTES;
  for (let row = 0; row < SIDE; row++) end += 2 * rowWidth(bytes, start, row);
  return end;
}

export function readCell(bytes: Uint8Array, start: number, column: number, row: number): number {
  let value = bytes[start]! | (bytes[start + 1]! << 8);
  let rowStart = start + HEADER_BYTES;
  for (let earlier = 0; earlier < row; earlier++) {
    const width = rowWidth(bytes, start, earlier);
    value += differenceAt(bytes, rowStart, width, 0);
    rowStart += 2 * width;
  }
  const width = rowWidth(bytes, start, row);
  for (let i = 0; i <= column; i++) value += differenceAt(bytes, rowStart, width, i);
  return (value << 16) >> 16;
}

/** Unpacks a square into a plane that has room for all of it, and returns where it ends. */
export function readSquare(
  bytes: Uint8Array,
  start: number,
  { columns, values }: Plane,
  west: number,
  south: number,
): number {
  let value = bytes[start]! | (bytes[start + 1]! << 8);
  let rowStart = start + HEADER_BYTES;
  for (let row = 0; row < SIDE; row++) {
    const width = rowWidth(bytes, start, row);
    const first = (south + row) * columns + west;
    for (let i = 0; i < SIDE; i++) {
      values[first + i] = value += differenceAt(bytes, rowStart, width, i);
    }
    value = values[first]!;
    rowStart += 2 * width;
  }
  return rowStart;
}
