import { gunzipSync, constants } from 'node:zlib';
import { DAY } from '../../../core/clock';

/** Real volumes inflate to about 80 MB at most. */
export const MAX_VOLUME_BYTES = 256 * 2 ** 20;
/** Real volumes have about 100. */
export const MAX_RECORDS = 400;

const HEADER_BYTES = 24;
const LENGTH_BYTES = 4;
const BLOCK_MAGIC = '1AY&SY';

export interface VolumeHeader {
  /** Such as "AR2V0006.940". */
  label: string;
  time: number;
  /** The oldest files name no site. */
  siteId: string | null;
}

/** A run of messages: one bzip2 stream, or the whole body of an old file. */
export interface Level2Record {
  bytes: Uint8Array;
  isCompressed: boolean;
}

export interface Container {
  /** Only a volume's first chunk has one. */
  header: VolumeHeader | null;
  records: Level2Record[];
}

/** Day 1 is 1970-01-01. */
export const level2Time = (day: number, ms: number): number => (day - 1) * DAY + ms;

/** Some files leave the field blank. */
export const siteIdOf = (field: string): string | null =>
  /^[A-Z0-9]{4}$/.test(field) ? field : null;

export const asBuffer = (bytes: Uint8Array): Buffer =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

function headerAt(file: Buffer, at: number): VolumeHeader | null {
  const label = file.toString('latin1', at, at + 12);
  if (at + HEADER_BYTES > file.length || !/^(AR2V|ARCHIVE2)/.test(label)) return null;
  return {
    label,
    time: level2Time(file.readUInt32BE(at + 12), file.readUInt32BE(at + 16)),
    siteId: siteIdOf(file.toString('latin1', at + 20, at + 24)),
  };
}

const isRecordAt = (file: Buffer, at: number) =>
  /^BZh\d$/.test(file.toString('latin1', at + LENGTH_BYTES, at + LENGTH_BYTES + 4));

/** Finds a record by its signature, for when the length before it cannot be trusted. */
function findRecord(file: Buffer, from: number): number {
  const magicAt = LENGTH_BYTES + 4;
  let found = file.indexOf(BLOCK_MAGIC, from + magicAt);
  while (found >= 0 && !isRecordAt(file, found - magicAt)) {
    found = file.indexOf(BLOCK_MAGIC, found + 1);
  }
  return found < 0 ? file.length : found - magicAt;
}

function unwrap(bytes: Uint8Array): Buffer {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return asBuffer(bytes);
  try {
    // The flush keeps what a file that was cut short does hold.
    return gunzipSync(bytes, {
      maxOutputLength: MAX_VOLUME_BYTES,
      finishFlush: constants.Z_SYNC_FLUSH,
      chunkSize: 2 ** 20,
    });
  } catch (cause) {
    const reason =
      cause instanceof RangeError
        ? `it inflates past ${MAX_VOLUME_BYTES / 2 ** 20} MB`
        : 'its gzip wrapping is damaged';
    throw new Error(`The radar file is refused: ${reason}.`, { cause });
  }
}

/** Cuts an archive file, or one live chunk, into records that can be read independently. */
export function openContainer(bytes: Uint8Array): Container {
  const file = unwrap(bytes);
  let header = headerAt(file, 0);
  let at = header ? HEADER_BYTES : 0;
  if (!header && !isRecordAt(file, 0)) throw new Error('This is not NEXRAD Level II data.');
  if (!isRecordAt(file, at)) at = findRecord(file, at);
  if (at === file.length) {
    return { header, records: [{ bytes: file.subarray(HEADER_BYTES), isCompressed: false }] };
  }

  let records: Level2Record[] = [];
  while (at + LENGTH_BYTES < file.length) {
    const restart = headerAt(file, at);
    if (restart) {
      // The radar gave up the volume and began it again.
      [header, records, at] = [restart, [], at + HEADER_BYTES];
      continue;
    }
    const stated = at + LENGTH_BYTES + Math.abs(file.readInt32BE(at));
    const isSound = stated === file.length || isRecordAt(file, stated) || headerAt(file, stated);
    const end = isSound ? stated : findRecord(file, at + 1);
    // A copy, since a view would take the whole file with it to a thread.
    records.push({
      bytes: new Uint8Array(file.subarray(at + LENGTH_BYTES, end)),
      isCompressed: true,
    });
    if (records.length > MAX_RECORDS) {
      throw new Error(`The radar file is refused: it has over ${MAX_RECORDS} records.`);
    }
    at = end;
  }
  return { header, records };
}
