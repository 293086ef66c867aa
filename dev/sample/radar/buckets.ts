import { range } from 'd3-array';
import type { RadarSite } from '../../../core/api/radar';
import { HOUR, SECOND } from '../../../core/clock';
import { archiveKeyOf, stampOf } from '../../../server/providers/nexradKeys';
import type { BucketObject } from '../../../server/providers/s3';
import { gzip } from '../../../server/platform/gzippedReply';
import { siteById } from '../../../server/radar/sites';
import type { Answer } from '../../server/devFeature';
import { bucketListing } from '../bucketListing';
import { compressRecord, scanPlanMessage, volumeHeader } from './level2Writer';
import { CUT_MS, SAMPLE_TILTS_DEG, sampleCut, VOLUME_MS, volumeStarts } from './scan';

const CHUNKS_PER_CUT = 3;
const LAST_CHUNK = 1 + CHUNKS_PER_CUT * SAMPLE_TILTS_DEG.length;
const UPLOAD_MS = 2 * SECOND;
export const ARCHIVED_AFTER_MS = SAMPLE_TILTS_DEG.length * CUT_MS + 20 * SECOND;

type SampleObject = BucketObject & { make(): Promise<Buffer> };

const folderOf = (volumeStart: number) => ((volumeStart / VOLUME_MS) % 999) + 1;

/** A whole volume in the older layout, whose messages are not in bzip2 records. */
export const sampleVolume = (site: RadarSite, volumeStart: number): Buffer =>
  Buffer.concat([
    volumeHeader(site.id, folderOf(volumeStart), volumeStart),
    scanPlanMessage(SAMPLE_TILTS_DEG),
    ...SAMPLE_TILTS_DEG.map((_, index) => sampleCut(site, volumeStart, index + 1)),
  ]);

export async function sampleChunk(site: RadarSite, volumeStart: number, number: number) {
  if (number === 1) {
    const header = volumeHeader(site.id, folderOf(volumeStart), volumeStart);
    return Buffer.concat([header, await compressRecord(scanPlanMessage(SAMPLE_TILTS_DEG))]);
  }
  const messages = sampleCut(site, volumeStart, Math.ceil((number - 1) / CHUNKS_PER_CUT));
  const bytes = messages.length / CHUNKS_PER_CUT;
  const from = ((number - 2) % CHUNKS_PER_CUT) * bytes;
  return compressRecord(messages.subarray(from, from + bytes));
}

export const chunkObjects = (site: RadarSite, now: number): SampleObject[] =>
  volumeStarts(now - HOUR / 2, now)
    .flatMap((start) => {
      const stem = `${site.id}/${folderOf(start)}/${stampOf(start, '-')}`;
      return range(1, LAST_CHUNK + 1).map((number) => {
        const kind = number === 1 ? 'S' : number === LAST_CHUNK ? 'E' : 'I';
        return {
          key: `${stem}-${String(number).padStart(3, '0')}-${kind}`,
          size: 1,
          modifiedAt: start + ((number - 1) * CUT_MS) / CHUNKS_PER_CUT + UPLOAD_MS,
          make: () => sampleChunk(site, start, number),
        };
      });
    })
    .filter(({ modifiedAt }) => modifiedAt <= now);

const archiveObjects = (site: RadarSite, now: number): SampleObject[] =>
  volumeStarts(now - 3 * HOUR, now - ARCHIVED_AFTER_MS).map((start) => ({
    key: `${archiveKeyOf(site.id, start)}_V06.gz`,
    size: 1,
    modifiedAt: start + ARCHIVED_AFTER_MS,
    make: () => gzip(sampleVolume(site, start), { level: 1 }),
  }));

/** Both NEXRAD buckets, with every radar scanning the sample storms. */
export const answerRadarBuckets: Answer = async ({ url, now, settings }) => {
  const bucket = [settings.RADAR_CHUNKS_URL, settings.RADAR_ARCHIVE_URL].find((base) =>
    url.href.startsWith(`${base}/`),
  );
  if (!bucket) return undefined;
  const prefix = url.searchParams.get('prefix');
  const key = url.href.slice(bucket.length + 1);
  const site = siteById(/[A-Z]{4}/.exec(prefix ?? key)?.[0] ?? '');
  const objectsOf = bucket === settings.RADAR_CHUNKS_URL ? chunkObjects : archiveObjects;
  const objects = site ? objectsOf(site, now) : [];
  if (prefix !== null) return bucketListing(url, objects);
  const object = objects.find((held) => held.key === key);
  return object && new Response(new Uint8Array(await object.make()));
};
