import { GribError, type Section } from './octets';

/** What every packing needs: a stored number X stands for `base + X * step`. */
export interface Packed {
  /** Section 5. */
  template: Section;
  /** Section 7. */
  data: Section;
  /** Section 7's payload and the four bytes after it, so a 32-bit read fits at any bit. */
  view: DataView;
  width: number;
  base: number;
  step: number;
}

/** The widest number that one 32-bit read holds at any bit offset. */
export const ONE_READ_BITS = 25;

/** The unsigned number of 0 to 32 bits that starts at `bit`. */
export function readBits(view: DataView, bit: number, width: number): number {
  if (width === 0) return 0;
  const skipped = bit & 7;
  const word = view.getInt32(bit >>> 3) << skipped;
  if (width <= ONE_READ_BITS) return word >>> (32 - width);
  return (word | (view.getUint8((bit >>> 3) + 4) >>> (8 - skipped))) >>> (32 - width);
}

export const dataEndsEarly = () => new GribError('GRIB data ends before its last value');

export function requireBits({ view }: Packed, bits: number): void {
  if (bits > (view.byteLength - 4) * 8) throw dataEndsEarly();
}
