import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';
import { languageModelSchema } from '../../core/api/translate';
import type { ModelDisk } from './modelDownload';

export const sha256: ModelDisk['sha256'] = (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes);

export function phoneDisk(): ModelDisk & { uri: string; promptUri: string } {
  // iOS would copy a gigabyte of documents to iCloud. It may clear its caches when space runs out.
  const folder = new Directory(
    Platform.OS === 'ios' ? Paths.cache : Paths.document,
    'language-model-1',
  );
  const weights = new File(folder, 'model.gguf');
  const manifest = new File(folder, 'manifest.json');

  function at<Result>(offset: number, work: (handle: FileHandle) => Result): Result {
    const handle = weights.open(FileMode.ReadWrite);
    try {
      handle.offset = offset;
      return work(handle);
    } finally {
      handle.close();
    }
  }

  function remove() {
    if (folder.exists) folder.delete();
  }

  return {
    uri: weights.uri,
    promptUri: new File(folder, 'prompt.session').uri,
    held() {
      if (!weights.exists) return null;
      try {
        return {
          model: languageModelSchema.parse(JSON.parse(manifest.textSync())),
          bytes: weights.size,
        };
      } catch {
        // Without its checksums the file can't be trusted, and the next download replaces it.
        return null;
      }
    },
    begin(model) {
      remove();
      folder.create({ intermediates: true });
      manifest.create();
      manifest.write(JSON.stringify(model));
      weights.create();
    },
    read: (offset, length) => at(offset, (handle) => handle.readBytes(length)),
    write: (offset, bytes) => at(offset, (handle) => handle.writeBytes(bytes)),
    remove,
    freeBytes: () => Paths.availableDiskSpace,
    sha256,
  };
}
