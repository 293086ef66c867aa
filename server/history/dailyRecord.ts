import type { Context } from '../platform/context';
import type { DailySeries } from '../providers/ghcn/daily';
import type { DailyStation } from '../providers/ghcn/stationLists';
import type { Site } from '../stations/choice';
import { DAILY_STATIONS, daysFile } from './files';
import { ARCHIVE_FAILED, obtainFirst, type Unready } from './obtain';
import { chooseDailyStations, type Nearby } from './stationChoice';

export interface DailyRecord {
  status: 'ready';
  station: Nearby<DailyStation>;
  /** Shared between requests: never write to it. The same object comes back until it is refreshed. */
  days: DailySeries;
  fetchedAt: number;
}

const NO_STATION: Unready = {
  status: 'none',
  message: 'Past weather is not covered here: no station nearby keeps a record.',
};

/** Every day on record at the station that best stands for a site, or why it can't be given yet. */
export async function dailyRecordAt(ctx: Context, site: Site): Promise<DailyRecord | Unready> {
  const list = await obtainFirst(ctx, [DAILY_STATIONS]);
  if (list.status === 'importing') {
    return {
      status: 'importing',
      progress: list.hasStarted ? 0.25 : 0.05,
      message: 'Finding the best station nearby',
    };
  }
  if (list.status !== 'ready') return ARCHIVE_FAILED;

  const stations = chooseDailyStations(list.value, site);
  const file = await obtainFirst(
    ctx,
    stations.map(({ id }) => daysFile(id)),
  );
  if (file.status === 'failed') return ARCHIVE_FAILED;
  const station = file.status !== 'none' && stations[file.index];
  if (!station) return NO_STATION;
  if (file.status === 'ready')
    return { status: 'ready', station, days: file.value, fetchedAt: file.fetchedAt };
  const message = `Fetching every day since ${station.firstYear} at ${station.name}`;
  return { status: 'importing', progress: file.hasStarted ? 0.75 : 0.5, message };
}
