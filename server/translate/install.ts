import { createHash } from 'node:crypto';
import type { Database } from '../platform/database';
import { beginModel, finishModel, insertPart } from './store';

/** Small enough for a phone to hold, hash and fetch again. */
export const PART_BYTES = 4 * 2 ** 20;
export const MOST_PARTS = 1024;

export interface ModelSource {
  name: string;
  licence: string;
  /** What the whole file's checksum must be, if it is known. */
  sha256?: string;
  parts: AsyncIterable<Buffer>;
}

/** Stores a GGUF file as the model that phones download. On any failure the old one stays. */
export const installModel = (
  db: Database,
  { name, licence, sha256, parts }: ModelSource,
): Promise<void> =>
  db.transaction(async (tx) => {
    await beginModel(tx, { name, licence, partBytes: PART_BYTES });
    const whole = createHash('sha256');
    let count = 0;
    for await (const bytes of parts) {
      if (!count && bytes.toString('latin1', 0, 4) !== 'GGUF') break;
      if (count === MOST_PARTS)
        throw new Error('That model is over 4 GiB, which is too large for a phone.');
      whole.update(bytes);
      await insertPart(tx, count++, createHash('sha256').update(bytes).digest('hex'), bytes);
    }
    if (!count) throw new Error('That is not a GGUF file. Convert the model with llama.cpp first.');
    const found = whole.digest('hex');
    if (sha256 && found !== sha256.toLowerCase())
      throw new Error(`The file is damaged or not the one meant: its SHA-256 is ${found}.`);
    await finishModel(tx, found);
  });
