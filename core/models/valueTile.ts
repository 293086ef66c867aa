/**
 * A Web Mercator tile of one field: 128×128 stored numbers from the north-west, each centred in
 * its cell. It travels as differences from the cell before, low bytes and then high, which gzip well.
 */
export const VALUE_TILE_SIZE = 128;
const CELLS = VALUE_TILE_SIZE ** 2;

/** Null, sent as no bytes, is a tile outside the model's area. */
export type ValueTile = Int16Array | null;

export function packValueTile(values: ValueTile): Uint8Array {
  const bytes = new Uint8Array(values ? 2 * CELLS : 0);
  for (let i = 0, before = 0; values && i < CELLS; i++) {
    const difference = ((values[i]! - before) << 16) >> 16;
    const folded = (difference << 1) ^ (difference >> 31);
    bytes[i] = folded;
    bytes[CELLS + i] = folded >> 8;
    before = values[i]!;
  }
  return bytes;
}

export function unpackValueTile(bytes: Uint8Array): ValueTile {
  if (bytes.length === 0) return null;
  if (bytes.length !== 2 * CELLS) throw new Error('A map tile arrived damaged.');
  const values = new Int16Array(CELLS);
  for (let i = 0, value = 0; i < CELLS; i++) {
    const folded = bytes[i]! | (bytes[CELLS + i]! << 8);
    values[i] = value += (folded >> 1) ^ ((folded << 31) >> 31);
  }
  return values;
}
