import { greatest } from 'd3-array';
import { DAY, floorTo, MINUTE, SECOND } from '../../core/clock';
import { modulo } from '../../core/numbers';
import type { Context } from '../platform/context';
import { archiveKeyOf, archiveTimeOf, parseChunkName, stampOf, type ChunkName } from './nexradKeys';
import { listBucket, type BucketObject } from './s3';

type Source = Pick<Context, 'http' | 'settings' | 'clock'>;

/** Data stamped further ahead than this comes from a radar whose clock is wrong. */
export const CLOCK_SLACK_MS = 2 * MINUTE;
// Live volumes go into folders 1 to 999, and then round again.
const FOLDERS = 999;
const GAPS_TRIED = 10;
// The next poll is seconds away, so waiting long for this one only delays alerts.
const hurried = ({ PROVIDER_TIMEOUT_MS }: Source['settings']) => ({
  retries: 0,
  timeoutMs: Math.min(8 * SECOND, PROVIDER_TIMEOUT_MS),
  maxBytes: 8 * 2 ** 20,
});

export interface ChunkVolume {
  folder: string;
  volumeStart: number;
}

export type Chunk = BucketObject & ChunkName;

async function listChunksUnder(
  { http, settings }: Source,
  prefix: string,
  startAfter?: string,
): Promise<Chunk[]> {
  const query = { prefix, startAfter };
  const { objects } = await listBucket(http, settings.RADAR_CHUNKS_URL, query, hurried(settings));
  return objects.flatMap((object) => {
    const name = parseChunkName(object.key);
    return name ? { ...object, ...name } : [];
  });
}

/** A volume's chunks from a number on, in order. */
export function listChunks(source: Source, siteId: string, volume: ChunkVolume, first: number) {
  const prefix = `${siteId}/${volume.folder}/${stampOf(volume.volumeStart, '-')}`;
  return listChunksUnder(source, prefix, `${prefix}-${String(first).padStart(3, '0')}`);
}

/** A folder also keeps leftovers from earlier rounds. */
async function newestIn(source: Source, siteId: string, folder: string): Promise<ChunkVolume> {
  const latestSound = source.clock.now() + CLOCK_SLACK_MS;
  const chunks = await listChunksUnder(source, `${siteId}/${folder}/`);
  const newest = chunks.findLast(({ volumeStart }) => volumeStart <= latestSound);
  return { folder, volumeStart: newest?.volumeStart ?? 0 };
}

/** The first later volume within this many folders on. */
export async function volumeAfter(
  source: Source,
  siteId: string,
  { folder, volumeStart }: ChunkVolume,
  reach: number,
): Promise<ChunkVolume | null> {
  for (let step = 0; step < reach; step++) {
    const number = String(((Number(folder) + step) % FOLDERS) + 1);
    const width = folder.startsWith('0') ? folder.length : 0;
    const next = await newestIn(source, siteId, number.padStart(width, '0'));
    if (next.volumeStart > volumeStart) return next;
  }
  return null;
}

export async function findNewestVolume(
  source: Source,
  siteId: string,
): Promise<ChunkVolume | null> {
  const { http, settings } = source;
  const query = { prefix: `${siteId}/`, delimiter: '/' };
  const { prefixes } = await listBucket(http, settings.RADAR_CHUNKS_URL, query, hurried(settings));
  const folders = prefixes
    .flatMap((prefix) => /\/(\d{1,3})\/$/.exec(prefix)?.[1] ?? [])
    .sort((a, b) => Number(a) - Number(b));
  if (!folders.length) return null;

  const probes = new Map<number, Promise<ChunkVolume>>();
  const probe = (index: number) => {
    const volume = probes.get(index) ?? newestIn(source, siteId, folders[index] ?? '');
    probes.set(index, volume);
    return volume;
  };

  // Expired folders usually leave a gap after the newest, but there are stray gaps too.
  const gapAfter = (index: number) =>
    modulo(Number(folders[(index + 1) % folders.length]) - Number(folders[index]) - 1, FOLDERS);
  const beforeGaps = [...folders.keys()].filter(gapAfter).sort((a, b) => gapAfter(b) - gapAfter(a));
  await Promise.all(beforeGaps.slice(0, GAPS_TRIED).map(probe));

  // With no gap, times still rise round the ring up to the newest.
  let [low, high] = [0, folders.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((await probe(middle)).volumeStart >= (await probe(low)).volumeStart) low = middle;
    else high = middle - 1;
  }

  const newest = greatest(await Promise.all(probes.values()), ({ volumeStart }) => volumeStart);
  return newest?.volumeStart ? newest : null;
}

export const fetchChunk = async ({ http, settings }: Source, key: string): Promise<Buffer> =>
  (
    await http.request(`${settings.RADAR_CHUNKS_URL}/${key}`, {
      ...hurried(settings),
      allow: [404],
    })
  ).bytes;

/** The archive's volumes from a time until now, oldest first. */
export async function listArchive({ http, settings, clock }: Source, siteId: string, from: number) {
  const latestSound = clock.now() + CLOCK_SLACK_MS;
  const startAfter = archiveKeyOf(siteId, from);
  const volumes: { key: string; volumeStart: number }[] = [];
  for (let day = floorTo(from, DAY); day <= latestSound; day += DAY) {
    const prefix = archiveKeyOf(siteId, day).replace(/[^/]*$/, '');
    const { objects } = await listBucket(http, settings.RADAR_ARCHIVE_URL, { prefix, startAfter });
    for (const { key } of objects) {
      const volumeStart = archiveTimeOf(key) ?? NaN;
      if (volumeStart >= from && volumeStart <= latestSound) volumes.push({ key, volumeStart });
    }
  }
  return volumes;
}

export async function fetchArchiveFile(source: Source, key: string, signal: AbortSignal) {
  const url = `${source.settings.RADAR_ARCHIVE_URL}/${key}`;
  return (await source.http.request(url, { maxBytes: 64 * 2 ** 20, signal })).bytes;
}
