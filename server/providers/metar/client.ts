import { HOUR, SECOND, toIso } from '../../../core/clock';
import type { Context } from '../../platform/context';
import { messageOf } from '../../platform/errors';
import { gunzip } from '../../platform/gzippedReply';
import { ProviderError } from '../../platform/httpClient';
import { hourlyObservations, REPORT_REACH, type Observation } from './hourly';
import { parseReports, type Report } from './reports';
import { parseLatestReports, parseStationList } from './stationLists';

type Source = Pick<Context, 'http' | 'settings'>;

// The service cuts an answer at about 400 records without saying so.
const SUSPECT_COUNT = 390;
const LONGEST_WINDOW_HOURS = 72;
const MAX_UNPACKED_BYTES = 64 * 2 ** 20;

/** Reads a reply, blaming the provider for whatever cannot be read. */
async function read<T>({ http }: Source, url: string, parse: (bytes: Buffer) => T | Promise<T>) {
  const { bytes } = await http.request(url);
  try {
    return await parse(bytes);
  } catch (error) {
    throw new ProviderError(url, messageOf(error));
  }
}

const readBulkFile = <T>(source: Source, name: string, parse: (text: string) => T) =>
  read(source, `${source.settings.METAR_URL}/data/cache/${name}`, async (bytes) =>
    parse((await gunzip(bytes, { maxOutputLength: MAX_UNPACKED_BYTES })).toString()),
  );

export const fetchStationList = (source: Source) =>
  readBulkFile(source, 'stations.cache.json.gz', parseStationList);

export const fetchLatestReports = (source: Source) =>
  readBulkFile(source, 'metars.cache.csv.gz', parseLatestReports);

async function fetchReports(
  source: Source,
  ids: readonly string[],
  end: number,
  hours: number,
): Promise<Report[]> {
  if (hours <= LONGEST_WINDOW_HOURS) {
    const date = toIso(end).replace(/\.\d+Z$/, 'Z');
    const query = new URLSearchParams({ ids: ids.join(), format: 'json', hours: `${hours}`, date });
    const url = `${source.settings.METAR_URL}/api/data/metar?${query}`;
    // With no reports, the answer is an empty 204.
    const reports = await read(source, url, (bytes) =>
      bytes.length ? parseReports(`${bytes}`) : [],
    );
    if (reports.length < SUSPECT_COUNT || (ids.length === 1 && hours === 1)) return reports;
  }
  const [someIds, someHours] = [Math.ceil(ids.length / 2), Math.ceil(hours / 2)];
  const halves =
    ids.length > 1
      ? [
          fetchReports(source, ids.slice(0, someIds), end, hours),
          fetchReports(source, ids.slice(someIds), end, hours),
        ]
      : [
          fetchReports(source, ids, end, someHours),
          fetchReports(source, ids, end - someHours * HOUR, hours - someHours),
        ];
  return (await Promise.all(halves)).flat();
}

/** The whole hours from `from` to `until`, as far as the reports made by then establish them. */
export async function fetchObservations(
  source: Source,
  ids: readonly string[],
  from: number,
  until: number,
): Promise<Observation[]> {
  const hours = Math.ceil((until - from + REPORT_REACH) / HOUR);
  const reports = (await fetchReports(source, ids, until, hours)).filter(
    ({ icaoId, obsTime }) => ids.includes(icaoId) && obsTime * SECOND <= until,
  );
  return hourlyObservations(reports).filter(({ time }) => time >= from && time <= until);
}
