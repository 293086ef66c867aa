import { HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { dayAt } from '../../core/query/days';
import { LIMITS } from '../../core/query/language';
import { FIRST_HOURLY_YEAR, firstHourlyYearAt } from '../history/hourlyRecord';
import { extentOf } from '../providers/ghcn/series';
import { hoursOf, type Layer } from './hourLayers';
import { cutAtForecastEnd, noteEstimatedSnow, noteRecordStart } from './reach';
import {
  awaited,
  DECIMALS,
  nameStation,
  overlap,
  refuse,
  type Grid,
  type Run,
  type Stretch,
} from './run';
import { archivedHours, forecastFor, forecastLayer, recentReports } from './sources';
import { utcYearOf } from './zoneHours';

export const DEFAULT_HOURS = 48;
/** Each year searched is a download of about 10 MB. */
const LONGEST_SEARCH_YEARS = 10;
const ARCHIVE_LAG_HOURS = 7 * 24;
const BY_DAY: Parameters<typeof refuse>[4] = [['every 1d', { every: '1d' }]];

const isSearch = ({ query: { where, pick } }: Run) =>
  where.length > 0 || (pick !== null && pick.kind !== 'first');

/** Without a search, only the hours that fit in a result are read, and one more to show the cut. */
function hoursToRead(run: Run, hours: Stretch): Stretch {
  return isSearch(run)
    ? hours
    : overlap(hours, { end: hours.first + (run.query.pick?.count ?? LIMITS.rows + 1) });
}

function checkSearchLength(run: Run, hours: Stretch): void {
  if (!isSearch(run) || hours.end - hours.first <= LONGEST_SEARCH_YEARS * 366 * 24) return;
  const message = `Hours can be searched over at most ${LONGEST_SEARCH_YEARS} years. Shorten the dates, or search by day.`;
  throw refuse(run, 'too-long', 'from', message, BY_DAY);
}

/** The archive and then our own reports, with the hours cut to where they begin. */
async function observedLayers(
  run: Run,
  asked: Stretch,
): Promise<{ hours: Stretch; layers: Layer[] }> {
  const past = overlap(asked, { end: run.thisHour });
  if (past.first === past.end) return { hours: asked, layers: [] };
  checkSearchLength(run, asked);
  const recent = await recentReports(run, past);
  const ownIn = (hours: Stretch) => {
    if (!recent || recent.firstReported >= hours.end) return [];
    nameStation(run, 'recent', recent.station);
    return [{ ...recent, within: past }];
  };

  if (
    (recent && recent.firstReported <= past.first + 1) ||
    past.first >= run.zone.firstHourOf(run.today)
  ) {
    return { hours: asked, layers: ownIn(asked) };
  }

  const isTooNew = past.first >= run.thisHour - ARCHIVE_LAG_HOURS;
  const search = await firstHourlyYearAt(
    run.ctx,
    run.site,
    utcYearOf(past.first),
    utcYearOf(past.end),
  );
  const [earliest] = awaited(run, search, isTooNew)?.years ?? [];
  const start = isTooNew
    ? past.first
    : (earliest?.hours.first ?? recent?.firstReported ?? past.end);
  if (start >= asked.end) {
    throw refuse(
      run,
      'not-covered',
      'from',
      `No station near ${run.site.name} has hourly reports for these dates.`,
      BY_DAY,
    );
  }
  const isLate = start > asked.first + 3;
  if (isLate) noteRecordStart(run, 'hourly record', run.zone.timeOf(start));
  const hours = hoursToRead(run, isLate ? overlap(asked, { first: start }) : asked);
  const archived = earliest ? await archivedHours(run, overlap(hours, past), isTooNew) : [];
  return { hours, layers: [...archived, ...ownIn(hours)] };
}

/** `days` is null for the next 48 hours. */
export async function hourlyGrid(run: Run, days: Stretch | null): Promise<Grid> {
  const { zone, thisHour } = run;
  const hourOf = (day: number) => zone.firstHourOf(Math.max(day, dayAt(FIRST_HOURLY_YEAR)));
  const asked = days
    ? { first: hourOf(days.first), end: Math.max(hourOf(days.end), hourOf(days.first) + 1) }
    : { first: thisHour, end: thisHour + DEFAULT_HOURS };

  const forecast = asked.end > thisHour ? await forecastFor(run) : undefined;
  const end = forecast
    ? forecast.start / HOUR + extentOf(forecast.hourly.fields.temp.value)[1] + 1
    : thisHour;
  const { hours, layers } = await observedLayers(
    run,
    cutAtForecastEnd(run, asked, end, forecast ? zone.timeOf(end - 1) : null),
  );
  noteEstimatedSnow(run);

  const columns = run.measures.map(({ field, variant }) => {
    const ahead = forecast
      ? [{ ...forecastLayer(forecast, variant), within: { first: thisHour } }]
      : [];
    return hoursOf(variant ? ahead : [...ahead, ...layers], field, hours).map((value) =>
      roundTo(value, DECIMALS),
    );
  });
  return { ...hours, columns, forecastFrom: forecast ? thisHour : Infinity };
}
