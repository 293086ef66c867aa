import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import type { RadarSite } from '../../core/api/radar';
import { floorTo, HOUR, SECOND } from '../../core/clock';
import { MAX_VOLUME_BYTES, openContainer, type Container } from '../formats/level2/container';
import { readInputFile } from '../platform/commandInput';
import { createThreads, type Threads } from '../platform/threads';
import { parseChunkName } from '../providers/nexradKeys';
import { readCuts, type ReadVolume } from './decode';
import { locateSite, siteById } from './sites';

export interface Recording extends ReadVolume {
  site: RadarSite;
  volumeStart: number;
}

export interface RecordingOptions {
  /** For old files, which name their radar only in the file's name, if at all. */
  siteId?: string;
}

type Opened = Container & { faults: string[] };

/** The newest volume of a folder laid out like the live bucket, which keeps older leftovers. */
function openChunkFolder(folder: string): Opened {
  const all = readdirSync(folder)
    .sort()
    .flatMap((name) => {
      const chunk = parseChunkName(name);
      return chunk ? { name, ...chunk } : [];
    });
  const newest = all.at(-1);
  if (!newest) throw new Error(`${folder} holds no radar chunks, such as 20210625-075154-001-S.`);

  const opened: Opened = { header: null, records: [], faults: [] };
  for (let number = 1; number <= newest.number; number++) {
    const chunk = all.find(
      (one) => one.volumeStart === newest.volumeStart && one.number === number,
    );
    if (!chunk) {
      opened.faults.push(`Chunk ${number} is missing.`);
      continue;
    }
    const bytes = readInputFile(join(folder, chunk.name));
    try {
      const { header, records } = openContainer(bytes);
      opened.header ??= header;
      opened.records.push(...records);
    } catch {
      opened.faults.push(`Chunk ${number} is corrupt.`);
    }
  }
  return opened;
}

export function openRecording(path: string): Opened {
  const entry = statSync(path, { throwIfNoEntry: false });
  if (entry?.isDirectory()) return openChunkFolder(path);
  if (entry && entry.size > MAX_VOLUME_BYTES) {
    throw new Error(`The radar file is refused: it is over ${MAX_VOLUME_BYTES / 2 ** 20} MB.`);
  }
  return { ...openContainer(readInputFile(path)), faults: [] };
}

const siteIdInName = (path: string) =>
  basename(path)
    .toUpperCase()
    .match(/(?<![A-Z])[A-Z]{4}(?![A-Z])/g)
    ?.find(siteById);

/** Reads an archive file or a folder of chunks. What is unsound is left out and listed. */
export async function readRecording(
  threads: Threads,
  path: string,
  options: RecordingOptions = {},
): Promise<Recording> {
  const { header, records, faults } = openRecording(path);
  const read = await readCuts(threads, records);
  faults.push(...read.faults);
  const [first] = read.cuts;
  const run = first?.runs[0];
  if (!run) throw new Error(`The radar volume holds no rays. ${faults[0] ?? ''}`.trim());

  const siteId =
    header?.siteId ?? run.siteId ?? options.siteId?.trim().toUpperCase() ?? siteIdInName(path);
  if (!siteId)
    throw new Error('The file does not name its radar: give the site, such as --site KTLX.');
  const site = locateSite(siteId, run.antenna);
  if (!site) throw new Error(`No radar site ${siteId} is known, and the file gives no position.`);
  run.siteId ??= siteId;

  if (!read.cuts.at(-1)?.endsVolume) faults.push('The volume has no end.');
  const start = header && Math.abs(header.time - first.time) < HOUR ? header.time : first.time;
  return { ...read, faults, site, volumeStart: floorTo(start, SECOND) };
}

/** For work on files, which needs no database. */
export async function withThreads<Result>(work: (threads: Threads) => Promise<Result>) {
  const threads = createThreads(Math.min(4, availableParallelism()));
  try {
    return await work(threads);
  } finally {
    await threads.close();
  }
}
