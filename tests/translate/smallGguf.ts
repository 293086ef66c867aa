import { Readable } from 'node:stream';
import type { Context } from '../../server/platform/context';
import { installModel, PART_BYTES } from '../../server/translate/install';

/** A file that begins as a GGUF does, and whose parts all differ. */
export function smallGguf(bytes = 2 * PART_BYTES + 1000, filling = 'weights'): Buffer {
  const file = Buffer.alloc(bytes, filling);
  file.write('GGUF');
  return file;
}

export function installSmallGguf({ ctx }: { ctx: Context }, file = smallGguf()) {
  const parts = Array.from({ length: Math.ceil(file.length / PART_BYTES) }, (_, i) =>
    file.subarray(i * PART_BYTES, (i + 1) * PART_BYTES),
  );
  return installModel(ctx.db, {
    name: 'Test model',
    licence: 'Apache-2.0',
    parts: Readable.from(parts),
  });
}
