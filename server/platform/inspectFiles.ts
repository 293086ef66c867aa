import { readInputFile } from './commandInput';
import { messageOf } from './errors';
import type { CommandKit } from './feature';

interface FileKind {
  prints: string;
  read(bytes: Buffer, path: string): unknown;
}

/** Adds `inspect <kind> <file>` for each kind of file. */
export const inspectFiles =
  (kinds: Record<string, FileKind>) =>
  ({ inspect, printJson }: CommandKit): void => {
    for (const [kind, { prints, read }] of Object.entries(kinds)) {
      inspect
        .command(`${kind} <file>`)
        .description(prints)
        .action(async (path: string) => {
          const bytes = readInputFile(path);
          try {
            printJson(await read(bytes, path));
          } catch (cause) {
            throw new Error(`Cannot read ${path}: ${messageOf(cause)}.`, { cause });
          }
        });
    }
  };
