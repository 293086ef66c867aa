import { readGrid, type GribGrid } from './gridSection';
import { GribError, Section } from './octets';
import { readTime, readValidTime } from './productSection';

/** Ten times the largest grid that we read. */
const MAX_POINTS = 40_000_000;
/** Keeps every bit position inside a 32-bit integer. */
export const MAX_MESSAGE_BYTES = 200_000_000;

const INDICATOR_BYTES = 16;
const MAX_STRAY_BYTES = 64;
const NO_BITMAP = 255;
const EARLIER_BITMAP = 254;

/** One field. Its values stay packed until `decodeValues` is called. */
export interface GribMessage {
  /** Discipline, category and number, as in "0/1/8". They fix the quantity and its unit. */
  parameter: string;
  runTime: number;
  validTime: number;
  grid: GribGrid;
  pointCount: number;
  packing: Section;
  bitmap: Uint8Array | null;
  data: Section;
}

const textAt = (bytes: Uint8Array, offset: number) =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

/** Every field of a GRIB2 file. Throws a `GribError` that names what is wrong with it. */
export function readMessages(file: Uint8Array): [GribMessage, ...GribMessage[]] {
  const messages: GribMessage[] = [];
  for (let offset = 0; offset < file.length;) {
    const message = frameAt(file, offset);
    messages.push(...readFields(message));
    offset = skipPadding(file, offset + message.length);
  }
  const [first, ...others] = messages;
  if (!first) throw new GribError('Not a GRIB file: it is empty');
  return [first, ...others];
}

/** Some centres pad with zeros, and tools that cut by byte range often leave a stray byte. */
function skipPadding(file: Uint8Array, offset: number): number {
  while (file[offset] === 0) offset++;
  for (let next = offset; next <= offset + MAX_STRAY_BYTES; next++) {
    if (next === file.length || textAt(file, next) === 'GRIB') return next;
  }
  return offset;
}

function frameAt(file: Uint8Array, offset: number): Uint8Array {
  const rest = file.subarray(offset);
  if (textAt(rest, 0) !== 'GRIB') {
    if (offset) throw new GribError(`GRIB file is corrupt: no message starts at byte ${offset}`);
    if (textAt(rest, 0).startsWith('BZh'))
      throw new GribError('Not a GRIB file: it is bzip2, so unpack it first');
    const isPage = textAt(rest, 0).trimStart().startsWith('<');
    throw new GribError(
      `Not a GRIB file: it ${isPage ? 'is an HTML or XML page' : 'does not start with "GRIB"'}`,
    );
  }
  if (rest.length < INDICATOR_BYTES) throw new GribError('GRIB message is cut short in its header');
  if (rest[7] !== 2) throw new GribError(`GRIB edition ${rest[7]} is not supported`);
  const length = new Section(rest).unsigned(9, 8);
  if (length > MAX_MESSAGE_BYTES) {
    throw new GribError(`GRIB message claims ${length} bytes; the limit is ${MAX_MESSAGE_BYTES}`);
  }
  if (length > rest.length) {
    throw new GribError(`GRIB message is cut short: ${rest.length} of ${length} bytes`);
  }
  if (length <= INDICATOR_BYTES + 4 || textAt(rest, length - 4) !== '7777') {
    throw new GribError('GRIB message is corrupt: it does not end with "7777"');
  }
  return rest.subarray(0, length);
}

/** A message may repeat its later sections, to hold several fields. */
function* readFields(message: Uint8Array): Generator<GribMessage> {
  const sections = new Map<number, Section>();
  const section = (number: number) => {
    const found = sections.get(number);
    if (!found) throw new GribError(`GRIB message is corrupt: section ${number} is missing`);
    return found;
  };
  let bitmap: Uint8Array | null = null;
  const end = message.length - 4;
  for (let offset = INDICATOR_BYTES; offset < end;) {
    const length = new Section(message).unsigned(offset + 1, 4);
    const number = message[offset + 4] ?? 0;
    if (length < 5 || offset + length > end || number < 1 || number > 7) {
      throw new GribError(`GRIB message is corrupt: no section fits at byte ${offset}`);
    }
    sections.set(number, new Section(message.subarray(offset, offset + length)));
    offset += length;
    if (number !== 7) continue;

    const pointCount = section(3).unsigned(7, 4);
    if (pointCount > MAX_POINTS) {
      throw new GribError(`GRIB grid has ${pointCount} points; the limit is ${MAX_POINTS}`);
    }
    const runTime = readTime(section(1), 13);
    bitmap = readBitmap(section(6), pointCount, bitmap);
    yield {
      parameter: [message[6], ...section(4).slice(10, 2)].join('/'),
      runTime,
      validTime: readValidTime(section(4), runTime),
      grid: readGrid(section(3), pointCount),
      pointCount,
      packing: section(5),
      bitmap,
      data: section(7),
    };
  }
  section(7);
}

function readBitmap(section: Section, pointCount: number, earlier: Uint8Array | null) {
  const indicator = section.unsigned(6);
  const length = Math.ceil(pointCount / 8);
  if (indicator === NO_BITMAP) return null;
  if (indicator === 0) return section.slice(7, length);
  if (indicator === EARLIER_BITMAP && earlier?.length === length) return earlier;
  throw new GribError(`GRIB bitmap ${indicator} is not supported`);
}
