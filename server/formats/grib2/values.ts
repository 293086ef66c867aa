import { unpackCcsds } from './ccsdsPacking';
import { unpackComplex } from './complexPacking';
import { unpackJpeg2000 } from './jpeg2000Packing';
import type { GribMessage } from './messages';
import { GribError } from './octets';
import { dataEndsEarly, type Packed } from './packed';
import { unpackSimple } from './simplePacking';

const PACKINGS: Record<number, (packed: Packed, out: Float32Array) => void | Promise<void>> = {
  0: unpackSimple,
  2: unpackComplex,
  3: unpackComplex,
  40: unpackJpeg2000,
  42: unpackCcsds,
};

/** Every element is written before it is read, so the memory need not be cleared. */
const uncleared = (count: number) =>
  new Float32Array(Buffer.allocUnsafeSlow(count * 4).buffer, 0, count);

/** A field's values in the order and unit of its file, with NaN where a point is missing. */
export async function decodeValues(
  message: GribMessage,
  reusable?: Float32Array,
): Promise<Float32Array> {
  const { packing: template, data, bitmap, pointCount } = message;
  const unpack = PACKINGS[template.unsigned(10, 2)];
  if (!unpack) {
    throw new GribError(`GRIB packing template 5.${template.unsigned(10, 2)} is not supported`);
  }
  const count = template.unsigned(6, 4);
  const expected = bitmap ? countPresent(bitmap, pointCount) : pointCount;
  if (count !== expected) {
    throw new GribError(`GRIB message is corrupt: ${count} values for ${expected} points`);
  }
  const reference = template.float(12);
  const decimal = 10 ** -template.signed(18, 2);
  const base = reference * decimal;
  const step = 2 ** template.signed(16, 2) * decimal;
  const width = template.unsigned(20);
  if (width > 32 || !Number.isFinite(Math.fround(base + step))) {
    throw new GribError('GRIB message is corrupt: its scale is impossible');
  }

  const values = reusable?.length === pointCount ? reusable : uncleared(pointCount);
  const present = values.subarray(0, count);
  const isConstant = unpack === unpackComplex ? template.unsigned(32, 4) === 0 : width === 0;
  if (isConstant || count === 0) {
    // Encoders write a constant field's value unscaled.
    present.fill(reference);
  } else {
    const view = new DataView(data.bytes.buffer, data.bytes.byteOffset + 5, data.bytes.length - 1);
    try {
      await unpack({ template, data, view, width, base, step }, present);
    } catch (error) {
      throw error instanceof RangeError ? dataEndsEarly() : error;
    }
  }
  if (bitmap) spread(values, count, bitmap);
  return values;
}

const bitAt = (bitmap: Uint8Array, point: number) => (bitmap[point >> 3]! >> (~point & 7)) & 1;

function countPresent(bitmap: Uint8Array, pointCount: number): number {
  let count = 0;
  for (let point = 0; point < pointCount; point++) count += bitAt(bitmap, point);
  return count;
}

/** Moves the first `count` values to the points that the bitmap marks. */
function spread(values: Float32Array, count: number, bitmap: Uint8Array): void {
  for (let point = values.length - 1; point >= 0; point--) {
    values[point] = bitAt(bitmap, point) ? values[--count]! : NaN;
  }
}
