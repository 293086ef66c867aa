import Bzip2 from '@foxglove/wasm-bz2';
import type { Level2Record } from './container';
import { readMessages, type Messages } from './messages';

/** Real records inflate to 1.5 MB at most. */
export const MAX_RECORD_BYTES = 4 * 2 ** 20;

let bzip2: Promise<Bzip2> | undefined;

export async function inflateRecord({ bytes, isCompressed }: Level2Record): Promise<Uint8Array> {
  return isCompressed
    ? (await (bzip2 ??= Bzip2.init())).decompress(bytes, MAX_RECORD_BYTES)
    : bytes;
}

export interface RecordContent extends Messages {
  inflatedBytes: number;
  /** Why the record gave nothing. */
  fault?: string;
}

/** A bad record costs only its own rays. */
export async function readRecord(record: Level2Record): Promise<RecordContent> {
  try {
    const bytes = await inflateRecord(record);
    return { ...readMessages(bytes), inflatedBytes: bytes.length };
  } catch (error) {
    if (!String(error).includes('BZ2 decompression failed')) throw error;
    const fault = String(error).includes('BZ_OUTBUFF_FULL')
      ? `inflates past ${MAX_RECORD_BYTES / 2 ** 20} MB`
      : 'is corrupt';
    return { runs: [], plannedTiltsDeg: [], inflatedBytes: 0, fault };
  }
}
