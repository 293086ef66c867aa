import { toIso } from '../../../core/clock';
import type { GribGrid } from '../../formats/grib2/gridSection';
import { readMessages } from '../../formats/grib2/messages';
import { messageOf } from '../../platform/errors';
import { ProviderError, type HttpClient } from '../../platform/httpClient';
import { fieldsOf, type ByteRange, type ModelFile } from './model';
import { conversionFor, type SourceField } from './sourceFields';

/** A whole GRIB message of the right quantity and time, still packed. */
export interface FetchedMessage {
  bytes: Uint8Array;
  grid: GribGrid;
}

export interface Fetched {
  messages: Partial<Record<SourceField, FetchedMessage>>;
  failures: ProviderError[];
}

export interface ExpectedTimes {
  runTime: number;
  validTime: number;
}

export interface ModelClient {
  exists(file: ModelFile): Promise<boolean>;
  /** A field that fails on every mirror is left out, and costs no other field. */
  fetch(files: ModelFile[], times?: ExpectedTimes): Promise<Fetched>;
}

export const isAbsent = (error: unknown): boolean =>
  error instanceof ProviderError && error.status === 404;

function check(bytes: Uint8Array, field: SourceField, times?: ExpectedTimes): FetchedMessage {
  const [{ parameter, runTime, validTime, grid }] = readMessages(bytes);
  conversionFor(field, parameter);
  // AIFS has mislabelled its precipitation windows, so only their run is compared.
  const isOtherHour = field !== 'precip' && validTime !== times?.validTime;
  if (times && (runTime !== times.runTime || isOtherHour)) {
    throw new Error(`the message is for ${toIso(validTime)}, from the run of ${toIso(runTime)}`);
  }
  return { bytes, grid };
}

export function createModelClient(
  http: HttpClient,
  mirrors: string[],
  signal?: AbortSignal,
): ModelClient {
  let roots = mirrors;

  /** The mirror that answered last is asked first, so a dead one is not waited for each time. */
  async function fromAnyMirror<T>(path: string, read: (root: string) => Promise<T>): Promise<T> {
    const errors: ProviderError[] = [];
    for (const root of roots) {
      try {
        const result = await read(root);
        if (errors.length) roots = [root, ...mirrors.filter((other) => other !== root)];
        return result;
      } catch (error) {
        signal?.throwIfAborted();
        errors.push(
          error instanceof ProviderError ? error : new ProviderError(root + path, messageOf(error)),
        );
      }
    }
    // One mirror's "no such file" is an answer, where another's outage is none.
    throw errors.find(isAbsent) ?? errors[0];
  }

  async function readRange(url: string, { start, end }: ByteRange): Promise<Uint8Array> {
    const headers = { Range: `bytes=${start}-${end ?? ''}` };
    const { status, bytes } = await http.request(url, { headers, signal });
    if (status !== 206) throw new ProviderError(url, 'the server ignored the byte range');
    return bytes;
  }

  function readerOf({ path, index }: ModelFile) {
    // Offsets are only trusted on the mirror that gave them.
    const indexes: Record<string, Promise<Map<string, ByteRange>>> = {};
    return async (root: string, name: string): Promise<Uint8Array> => {
      if (!index) return (await http.request(root + path, { signal })).bytes;
      const indexUrl = root + index.pathFor(path);
      const ranges = await (indexes[root] ??= http.text(indexUrl, { signal }).then(index.parse));
      const range = ranges.get(name);
      if (ranges.size === 0) throw new ProviderError(indexUrl, 'the reply is not an index');
      if (!range) throw new ProviderError(indexUrl, `the index has no "${name}"`, 404);
      return readRange(root + path, range);
    };
  }

  return {
    async exists({ path, index }) {
      const probe = index?.pathFor(path) ?? path;
      const options = { headers: { Range: 'bytes=0-99' }, signal };
      try {
        await fromAnyMirror(probe, (root) => http.request(root + probe, options));
        return true;
      } catch (error) {
        if (isAbsent(error)) return false;
        throw error;
      }
    },

    async fetch(files, times) {
      const fetched: Fetched = { messages: {}, failures: [] };
      const downloads = files.flatMap((file) => {
        const read = readerOf(file);
        return fieldsOf(file.names).map(async ([field, name]) => {
          try {
            fetched.messages[field] = await fromAnyMirror(file.path, async (root) =>
              check(await read(root, name), field, times),
            );
          } catch (error) {
            if (!(error instanceof ProviderError)) throw error;
            fetched.failures.push(error);
          }
        });
      });
      await Promise.all(downloads);
      return fetched;
    },
  };
}
