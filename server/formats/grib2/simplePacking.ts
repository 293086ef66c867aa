import { readBits, requireBits, type Packed } from './packed';

/** Template 5.0: every value has the same width. */
export function unpackSimple(packed: Packed, out: Float32Array): void {
  const { view, width, base, step } = packed;
  requireBits(packed, out.length * width);
  const paired = width <= 13 || width === 16 ? out.length & ~1 : 0;
  unpackPairs(view, width, base, step, out, paired);
  for (let i = paired; i < out.length; i++) out[i] = base + readBits(view, i * width, width) * step;
}

/** At these widths, two values and their offset in the first byte fit one read. */
function unpackPairs(
  view: DataView,
  width: number,
  base: number,
  step: number,
  out: Float32Array,
  count: number,
): void {
  const shift = 32 - width;
  const mask = (1 << width) - 1;
  for (let i = 0, bit = 0; i < count; i += 2, bit = (bit + 2 * width) | 0) {
    const word = view.getInt32(bit >>> 3) << (bit & 7);
    out[i] = base + ((word >> shift) & mask) * step;
    out[i + 1] = base + ((word >> (shift - width)) & mask) * step;
  }
}
