import { readGlm } from '../formats/glm';
import { messageOf } from '../platform/errors';
import { threadTask } from '../platform/threads';

/** Returns a file's fault, to tell it from a failure of the thread. */
export const decodeFlashes = (bytes: Uint8Array) =>
  readGlm(bytes).then(
    (flashes) => ({ flashes, fault: null }),
    (error: unknown) => ({ flashes: null, fault: messageOf(error) }),
  );

export const decodeFlashesTask = threadTask(__filename, decodeFlashes);
