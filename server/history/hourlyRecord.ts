import { range } from 'd3-array';
import type { Context } from '../platform/context';
import type { HourlySeries } from '../providers/ghcn/hourly';
import type { ArchiveStation } from '../providers/ghcn/stationLists';
import type { Site } from '../stations/choice';
import { DAILY_STATIONS, HOURLY_STATIONS, hoursFile } from './files';
import { ARCHIVE_FAILED, obtainFirst, type Unready } from './obtain';
import { chooseDailyStations, chooseHourlyStations, isAirport, type Nearby } from './stationChoice';

/** Airports and synoptic stations have next to no reports from before it. */
export const FIRST_HOURLY_YEAR = 1930;

export interface HourlyYear {
  year: number;
  station: Nearby<ArchiveStation>;
  hours: HourlySeries;
}

/** The years that have a file, oldest first. */
export type HourlyRecord = { status: 'ready'; years: HourlyYear[] };

/** The station of the daily record leads if it is an airport, so that hours and days agree. */
async function candidatesFor(
  ctx: Context,
  site: Site,
): Promise<Nearby<ArchiveStation>[] | Unready> {
  const [daily, hourly] = await Promise.all([
    obtainFirst(ctx, [DAILY_STATIONS]),
    obtainFirst(ctx, [HOURLY_STATIONS]),
  ]);
  if (daily.status === 'importing' || hourly.status === 'importing') {
    return { status: 'importing', progress: 0.1, message: 'Finding a station with hourly reports' };
  }
  const own =
    daily.status === 'ready'
      ? chooseDailyStations(daily.value, site).slice(0, 1).filter(isAirport)
      : [];
  if (hourly.status !== 'ready') return own.length ? own : ARCHIVE_FAILED;
  return [
    ...own,
    ...chooseHourlyStations(hourly.value, site).filter(({ id }) => id !== own[0]?.id),
  ];
}

/** For each group of years, the earliest that has a file, from the best station that has one. */
async function earliestOfEach(
  ctx: Context,
  site: Site,
  groups: number[][],
  message: string,
): Promise<HourlyRecord | Unready> {
  const stations = await candidatesFor(ctx, site);
  if (!Array.isArray(stations)) return stations;

  const outcomes = await Promise.all(
    groups.map(async (years) => {
      const options = years.flatMap((year) => stations.map((station) => ({ year, station })));
      return {
        options,
        ...(await obtainFirst(
          ctx,
          options.map(({ station, year }) => hoursFile(station.id, year)),
        )),
      };
    }),
  );
  const remaining = outcomes.reduce(
    (sum, file) => sum + (file.status !== 'importing' ? 0 : file.hasStarted ? 0.5 : 1),
    0,
  );
  if (remaining)
    return { status: 'importing', progress: 1 - (0.8 * remaining) / groups.length, message };
  if (outcomes.some(({ status }) => status === 'failed')) return ARCHIVE_FAILED;
  const years = outcomes.flatMap((file) => {
    const option = file.status === 'ready' && file.options[file.index];
    return option ? { ...option, hours: file.value } : [];
  });
  return { status: 'ready', years };
}

const yearsBetween = (first: number, last: number) =>
  range(Math.max(first, FIRST_HOURLY_YEAR), last + 1);

/** The hourly reports of these UTC years, and of no others. */
export const hourlyRecordAt = (ctx: Context, site: Site, firstYear: number, lastYear: number) =>
  earliestOfEach(
    ctx,
    site,
    yearsBetween(firstYear, lastYear).map((year) => [year]),
    `Fetching the hourly reports of ${firstYear === lastYear ? firstYear : `${firstYear} to ${lastYear}`}`,
  );

/** The first of these years that has reports. The archive has no index, so each is tried in turn. */
export const firstHourlyYearAt = (ctx: Context, site: Site, firstYear: number, lastYear: number) =>
  earliestOfEach(
    ctx,
    site,
    [yearsBetween(firstYear, lastYear)],
    'Fetching the first hourly reports',
  );
