import type { Context } from '../../platform/context';
import { messageOf } from '../../platform/errors';
import { gunzip } from '../../platform/gzippedReply';
import { ProviderError } from '../../platform/httpClient';
import { readDaily } from './daily';
import { readHourly } from './hourly';
import {
  readDailyStations,
  readHourlyStations,
  readInventory,
  type DailyStation,
} from './stationLists';

const DAILY = '/pub/data/ghcn/daily';
const HOURLY = '/oa/global-historical-climatology-network/hourly';
/** The inventory, at 36 MB, is the largest file. */
const MAX_BYTES = 128 * 2 ** 20;

export const unzip = (bytes: Buffer) =>
  gunzip(bytes, { maxOutputLength: MAX_BYTES, chunkSize: 2 ** 20 });

/** NCEI's static files. A station or year that has no file gives null. */
export function ghcnClient(
  { http, settings }: Pick<Context, 'http' | 'settings'>,
  signal?: AbortSignal,
) {
  async function get<Value>(path: string, read: (bytes: Buffer) => Value, allow: number[] = []) {
    const url = settings.NCEI_URL + path;
    const { status, bytes } = await http.request(url, {
      maxBytes: MAX_BYTES,
      timeoutMs: 4 * settings.PROVIDER_TIMEOUT_MS,
      allow,
      signal,
    });
    if (status === 404) return null;
    try {
      return await read(bytes);
    } catch (error) {
      throw new ProviderError(url, messageOf(error));
    }
  }

  return {
    version: () =>
      get(`${DAILY}/ghcnd-version.txt`, (bytes) => {
        const [line] = /.*version of GHCN.*/i.exec(bytes.toString()) ?? [];
        if (!line) throw new Error('it names no version');
        return line.trim();
      }),

    async dailyStations(): Promise<DailyStation[] | null> {
      const [inventory, list] = await Promise.all([
        get(`${DAILY}/ghcnd-inventory.txt`, readInventory),
        get(`${DAILY}/ghcnd-stations.txt`, (bytes) => bytes),
      ]);
      if (!inventory || !list) return null;
      return readDailyStations(list, (id) => inventory.has(id)).flatMap((station) => {
        const coverage = inventory.get(station.id);
        return coverage ? { ...station, ...coverage } : [];
      });
    },

    hourlyStations: () => get(`${HOURLY}/doc/ghcnh-station-list.csv`, readHourlyStations),

    days: async (id: string) =>
      (await get(
        `${DAILY}/by_station/${id}.csv.gz`,
        async (bytes) => readDaily(await unzip(bytes)),
        [404],
      )) ?? get(`${DAILY}/all/${id}.dly`, readDaily, [404]),

    hours: (id: string, year: number) =>
      get(
        `${HOURLY}/access/by-year/${year}/psv/GHCNh_${id}_${year}.psv`,
        (bytes) => readHourly(bytes.toString(), year),
        [404],
      ),
  };
}

export type GhcnClient = ReturnType<typeof ghcnClient>;
