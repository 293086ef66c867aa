import { DateTime } from 'luxon';
import { floorTo, HOUR } from '../../core/clock';
import type { Satellite } from '../../core/lightning';
import type { HttpClient } from '../platform/httpClient';
import type { Settings } from '../platform/settings';
import { listBucket } from './s3';

export interface LightningFile {
  satellite: Satellite;
  start: number;
  url: string;
}

export const bucketOf = (settings: Settings, satellite: Satellite): string =>
  satellite === 'east' ? settings.GOES_EAST_URL : settings.GOES_WEST_URL;

export const hourFolder = (time: number): string =>
  `GLM-L2-LCFA/${DateTime.fromMillis(time, { zone: 'utc' }).toFormat('yyyy/ooo/HH')}/`;

export function startOfFile(key: string): number {
  const [, year = NaN, dayOfYear, hour, minute, second] =
    /_s(\d{4})(\d{3})(\d\d)(\d\d)(\d\d)\d_.*\.nc$/.exec(key)?.map(Number) ?? [];
  return Date.UTC(year, 0, dayOfYear, hour, minute, second);
}

/** A satellite's files, of 20 seconds each, that start in a period. */
export async function listLightningFiles(
  { http, settings }: { http: HttpClient; settings: Settings },
  satellite: Satellite,
  from: number,
  until: number,
): Promise<LightningFile[]> {
  const bucket = bucketOf(settings, satellite);
  const files: LightningFile[] = [];
  for (let hour = floorTo(from, HOUR); hour <= until; hour += HOUR) {
    const { objects } = await listBucket(
      http,
      bucket,
      { prefix: hourFolder(hour) },
      { retries: 1 },
    );
    files.push(
      ...objects.map(({ key }) => ({
        satellite,
        start: startOfFile(key),
        url: `${bucket}/${key}`,
      })),
    );
  }
  return files.filter(({ start }) => start >= from && start <= until);
}
