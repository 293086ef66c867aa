import { join } from 'node:path';

/** A file under assets/, which the release build carries beside the server. */
export const assetPath = (...parts: string[]): string =>
  join(__dirname, '..', '..', 'assets', ...parts);
