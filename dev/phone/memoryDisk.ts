import type { LanguageModel } from '../../core/api/translate';
import type { ModelDisk } from '../../state/translate/modelDownload';

export function memoryDisk(sha256: ModelDisk['sha256']): ModelDisk {
  let held: { model: LanguageModel; bytes: number } | null = null;
  const parts = new Map<number, Uint8Array<ArrayBuffer>>();
  return {
    held: () => held && { ...held },
    begin(model) {
      parts.clear();
      held = { model, bytes: 0 };
    },
    read: (offset) => parts.get(offset) ?? new Uint8Array(),
    write(offset, bytes) {
      parts.set(offset, new Uint8Array(bytes));
      if (held) held.bytes = Math.max(held.bytes, offset + bytes.length);
    },
    remove() {
      parts.clear();
      held = null;
    },
    freeBytes: () => Infinity,
    sha256,
  };
}
