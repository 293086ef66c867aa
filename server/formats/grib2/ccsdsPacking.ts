import { GribError } from './octets';
import { ONE_READ_BITS, readBits, requireBits, type Packed } from './packed';

const SIGNED = 1;
const PREDICTED = 8;
const RESTRICTED = 16;
const PADDED_INTERVALS = 32;

const SEGMENT_BLOCKS = 64;
const REST_OF_SEGMENT = 5;

/** Template 5.42: the adaptive Rice coding of CCSDS 121.0-B. */
export function unpackCcsds(packed: Packed, out: Float32Array): void {
  const { template, view, width, base, step } = packed;
  const flags = template.unsigned(22);
  const blockSize = template.unsigned(23);
  const intervalSize = template.unsigned(24, 2) * blockSize;
  const known = [8, 16, 32, 64].includes(blockSize) && intervalSize > 0 && width < 32;
  if (!known || flags & SIGNED || (flags & RESTRICTED && width <= 4)) {
    throw new GribError(
      `GRIB CCSDS options are not supported (flags ${flags}, ${width} bits, blocks of ${blockSize})`,
    );
  }
  const references = flags & PREDICTED ? 1 : 0;
  const samples = new Int32Array(intervalSize);
  let bit = 0;
  for (let start = 0; start < out.length; start += intervalSize) {
    const count = Math.min(intervalSize, out.length - start);
    bit = readInterval(view, bit, width, blockSize, references, samples, count);
    if (flags & PADDED_INTERVALS) bit = (bit + 7) & ~7;
    if (references) undoPrediction(samples, count, width, base, step, out, start);
    else for (let i = 0; i < count; i++) out[start + i] = base + samples[i]! * step;
  }
  requireBits(packed, bit);
}

/** Reads the blocks that follow one reference sample, and returns the next bit. */
function readInterval(
  view: DataView,
  bit: number,
  width: number,
  blockSize: number,
  references: number,
  samples: Int32Array,
  count: number,
): number {
  const idWidth = width > 16 ? 5 : width > 8 ? 4 : 3;
  const uncompressed = (1 << idWidth) - 1;
  for (let start = 0, end = 0; start < count; start = end) {
    end = start + blockSize;
    const id = readBits(view, bit, idWidth);
    bit += idWidth;
    if (id === uncompressed) {
      for (let i = start; i < end; i++, bit += width) samples[i] = readBits(view, bit, width);
      continue;
    }
    const paired = id === 0 && readBits(view, bit++, 1) === 1;
    let from = start;
    if (start < references) {
      samples[from++] = readBits(view, bit, width);
      bit += width;
    }
    if (id > 0) {
      bit = readUnary(view, bit, samples, from, end);
      if (id > 1) bit = appendLowBits(view, bit, id - 1, samples, from, end);
    } else if (paired) {
      bit = readPairs(view, bit, samples, start, from, end);
    } else {
      bit = readUnary(view, bit, samples, from, from + 1);
      const block = start / blockSize;
      end = start + blockSize * zeroBlocks(samples[from]! + 1, block, samples.length / blockSize);
      for (let i = from; i < end; i++) samples[i] = 0;
    }
  }
  return bit;
}

function zeroBlocks(code: number, block: number, intervalBlocks: number): number {
  const left = intervalBlocks - block;
  if (code === REST_OF_SEGMENT) return Math.min(left, SEGMENT_BLOCKS - (block % SEGMENT_BLOCKS));
  const blocks = code > REST_OF_SEGMENT ? code - 1 : code;
  if (blocks > left) throw new GribError('GRIB CCSDS data is corrupt: a run of zeros is too long');
  return blocks;
}

/** Each number is a count of zeros before a one. */
function readUnary(view: DataView, bit: number, samples: Int32Array, i: number, end: number) {
  // With the bits reversed, clearing the next one does not wait for its position to be counted.
  let wordBit = bit & ~7;
  let word = reversed(view.getInt32(bit >>> 3, true)) & (-1 << (bit & 7));
  for (; i < end; i++) {
    while (word === 0) {
      wordBit = (wordBit + 32) | 0;
      word = reversed(view.getInt32(wordBit >>> 3, true));
    }
    const rest = word & ((word - 1) | 0);
    const next = (wordBit + 32 - Math.clz32(word ^ rest)) | 0;
    samples[i] = next - bit - 1;
    bit = next;
    word = rest;
  }
  return bit;
}

/** Reverses the bits inside each byte. */
function reversed(word: number): number {
  word = ((word >>> 1) & 0x55555555) | ((word & 0x55555555) << 1);
  word = ((word >>> 2) & 0x33333333) | ((word & 0x33333333) << 2);
  return ((word >>> 4) & 0x0f0f0f0f) | ((word & 0x0f0f0f0f) << 4);
}

function appendLowBits(
  view: DataView,
  bit: number,
  width: number,
  samples: Int32Array,
  i: number,
  end: number,
): number {
  const shift = 32 - width;
  if (2 * width <= ONE_READ_BITS) {
    for (; i + 1 < end; i += 2, bit = (bit + 2 * width) | 0) {
      const word = view.getInt32(bit >>> 3) << (bit & 7);
      samples[i] = (samples[i]! << width) | (word >>> shift);
      samples[i + 1] = (samples[i + 1]! << width) | ((word << width) >>> shift);
    }
  }
  for (; i < end; i++, bit += width) {
    samples[i] = (samples[i]! << width) | readBits(view, bit, width);
  }
  return bit;
}

/** The second extension: one code for a pair (a, b), worth (a + b)(a + b + 1) / 2 + b. */
function readPairs(
  view: DataView,
  bit: number,
  samples: Int32Array,
  start: number,
  from: number,
  end: number,
): number {
  let codeAt = (start + end) >> 1;
  bit = readUnary(view, bit, samples, codeAt, end);
  for (let i = start; i < end; i += 2) {
    let second = samples[codeAt++]!;
    let total = 0;
    while (second > total) second -= ++total;
    if (i >= from) samples[i] = total - second;
    samples[i + 1] = second;
  }
  return bit;
}

/** Samples are folded differences, except where a step would leave the range on one side. */
function undoPrediction(
  samples: Int32Array,
  count: number,
  width: number,
  base: number,
  step: number,
  out: Float32Array,
  start: number,
): void {
  const highest = ~(-1 << width);
  const signShift = 32 - width;
  let value = samples[0]!;
  out[start] = base + value * step;
  for (let i = 1; i < count; i++) {
    const folded = samples[i]!;
    const nearerEnd = ((value << signShift) >> 31) & highest;
    if ((folded + 1) >> 1 <= (value ^ nearerEnd)) {
      value = (value + ((folded >> 1) ^ ((folded << 31) >> 31))) | 0;
    } else {
      value = folded ^ nearerEnd;
    }
    out[(start + i) | 0] = base + value * step;
  }
}
