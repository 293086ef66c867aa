import { GribError } from './octets';
import { ONE_READ_BITS, readBits, requireBits, type Packed } from './packed';

interface Groups {
  references: Int32Array;
  widths: Int32Array;
  lengths: Int32Array;
  firstValueBit: number;
}

interface Differencing {
  order: number;
  firstValues: number[];
  leastDifference: number;
}

/** Templates 5.2 and 5.3: groups of values, each with its own reference and width. */
export function unpackComplex(packed: Packed, out: Float32Array): void {
  const { template, data } = packed;
  const differenced = template.unsigned(10, 2) === 3;
  const order = differenced ? template.unsigned(48) : 0;
  const size = order ? template.unsigned(49) : 0;
  const missingCodes = template.unsigned(23);
  if (order > 2 || size > 4 || missingCodes > 2) {
    throw new GribError('GRIB complex packing has an unknown differencing or missing-value scheme');
  }
  const differencing = {
    order,
    firstValues: Array.from({ length: order }, (_, i) => data.unsigned(6 + i * size, size)),
    leastDifference: size ? data.signed(6 + order * size, size) : 0,
  };
  const groups = readGroups(packed, (order + 1) * size * 8, out.length);
  unpackGroups(packed, groups, differencing, missingCodes, out);
}

function readGroups(packed: Packed, firstBit: number, valueCount: number): Groups {
  const { template, view } = packed;
  const count = template.unsigned(32, 4);
  if (count > valueCount) throw new GribError('GRIB message has more groups than values');
  let bit = firstBit;
  const nextList = (width: number, base: number, step: number) => {
    if (width > 31) throw new GribError(`GRIB group table has ${width}-bit entries`);
    requireBits(packed, bit + count * width);
    const list = readList(view, bit, count, width, base, step);
    bit += Math.ceil((count * width) / 8) * 8;
    return list;
  };
  const references = nextList(packed.width, 0, 1);
  const widths = nextList(template.unsigned(37), template.unsigned(36), 1);
  const lengths = nextList(template.unsigned(47), template.unsigned(38, 4), template.unsigned(42));
  lengths[count - 1] = template.unsigned(43, 4);

  const { values, bits, widest } = measure(widths, lengths);
  if (values !== valueCount || widest > 31) {
    throw new GribError(`GRIB group table is corrupt: it holds ${values} of ${valueCount} values`);
  }
  requireBits(packed, bit + bits);
  return { references, widths, lengths, firstValueBit: bit };
}

function readList(
  view: DataView,
  bit: number,
  count: number,
  width: number,
  base: number,
  step: number,
): Int32Array {
  const list = new Int32Array(count);
  for (let i = 0; i < count; i++, bit += width) list[i] = base + readBits(view, bit, width) * step;
  return list;
}

function measure(widths: Int32Array, lengths: Int32Array) {
  const totals = { values: 0, bits: 0, widest: 0 };
  for (let group = 0; group < widths.length; group++) {
    const width = widths[group]! >>> 0;
    const length = lengths[group]! >>> 0;
    totals.values += length;
    totals.bits += length * width;
    if (width > totals.widest) totals.widest = width;
  }
  return totals;
}

/** The highest `missingCodes` numbers of a width mean "missing", and differencing skips them. */
function unpackGroups(
  { view, base, step, width: referenceWidth }: Packed,
  { references, widths, lengths, firstValueBit }: Groups,
  { order, firstValues, leastDifference }: Differencing,
  missingCodes: number,
  out: Float32Array,
): void {
  const widestQuickRead = ONE_READ_BITS;
  let value = 0;
  let slope = 0;
  let seen = 0;
  let bit = firstValueBit | 0;
  for (let group = 0, i = 0; group < widths.length; group++) {
    const width = widths[group]!;
    const end = (i + lengths[group]!) | 0;
    const reference = (references[group]! + leastDifference) | 0;
    const highestReal = (~(-1 << (width || referenceWidth)) - missingCodes) | 0;
    if (width === 0 && references[group]! > highestReal) for (; i < end; i++) out[i] = NaN;

    // This loop reads any scheme. Second-order differences leave it after their first two values.
    for (; i < end && (seen < 2 || width > widestQuickRead); i++, bit += width) {
      const stored = readBits(view, bit, width) | 0;
      if (stored <= highestReal) {
        if (seen < order) slope = (firstValues[seen++]! - value) | 0;
        else slope = ((order === 2 ? slope : 0) + reference + stored) | 0;
        value = ((order ? value : 0) + slope) | 0;
      }
      out[i] = stored > highestReal ? NaN : base + value * step;
    }

    const shift = 31 - width;
    for (; i < end; i++, bit = (bit + width) | 0) {
      const stored = ((view.getInt32(bit >>> 3) << (bit & 7)) >>> 1) >> shift;
      if (stored > highestReal) {
        out[i] = NaN;
        continue;
      }
      slope = (slope + reference + stored) | 0;
      value = (value + slope) | 0;
      out[i] = base + value * step;
    }
  }
}
