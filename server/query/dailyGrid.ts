import { min } from 'd3-array';
import { DAY, HOUR } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { dateOfDay } from '../../core/query/days';
import { statOf, type Measure } from '../../core/query/language';
import { dailyRecordAt, type DailyRecord } from '../history/dailyRecord';
import { DAILY_COLUMNS, type DailyColumn } from '../providers/ghcn/daily';
import { extentOf, missingValues } from '../providers/ghcn/series';
import { OBSERVATION_RETENTION } from '../stations/observations';
import {
  forecastDays,
  hoursOfDays,
  LEAST_HOURS_OF_A_DAY,
  summariseDays,
  type DayValue,
} from './daysFromHours';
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
import { archivedHours, forecastFor, recentReports, type RecentReports } from './sources';

/** Up to this many years, days that the daily record lacks are worked out from hourly reports. */
export const LONGEST_FROM_HOURS_YEARS = 3;
/** Hourly reports miss peaks and some rain, so these are never mended from them. */
const MEASURED_BY_DAY: (DailyColumn | undefined)[] = [
  'temp.max',
  'temp.min',
  'temp.mean',
  'precip.sum',
  'snow.sum',
];
const NOTABLE_HEIGHT_DIFFERENCE_M = 300;

export const recordColumnOf = (measure: Measure): DailyColumn | undefined =>
  measure.variant
    ? undefined
    : DAILY_COLUMNS.find((name) => name === `${measure.field}.${statOf(measure)}`);

export const isLongPast = ({ today }: Run, { first, end }: Stretch): boolean =>
  Math.min(end, today) - first > LONGEST_FROM_HOURS_YEARS * 366;

interface Column {
  measure: Measure;
  values: Float64Array;
  shortDays: Set<number>;
  /** The days that the daily record spans for this measure, if it has it at all. */
  recorded?: Stretch;
}

function columnFromRecord(measure: Measure, days: Stretch, record: DailyRecord | null): Column {
  const column = {
    measure,
    values: missingValues(days.end - days.first),
    shortDays: new Set<number>(),
  };
  const name = recordColumnOf(measure);
  if (!record || !name) return column;
  const { first, columns } = record.days;
  const [firstIndex, lastIndex] = extentOf(columns[name]);
  if (lastIndex < 0) return column;
  const recorded = { first: first + firstIndex, end: first + lastIndex + 1 };
  const shared = overlap(days, recorded);
  if (shared.first < shared.end)
    column.values.set(
      columns[name].subarray(shared.first - first, shared.end - first),
      shared.first - days.first,
    );
  return { ...column, recorded };
}

/** Fills days that are still blank, and says whether there were any. */
function fill({ measure, values, shortDays }: Column, days: Stretch, found: DayValue[]): boolean {
  const fresh = found.filter(
    ({ day, value }) => Number.isNaN(values[day - days.first]) && !Number.isNaN(value),
  );
  for (const { day, value, isWhole } of fresh) {
    values[day - days.first] = roundTo(value, DECIMALS);
    if (!isWhole && statOf(measure) === 'sum') shortDays.add(day);
  }
  return fresh.length > 0;
}

function fillFromRecentReports(
  run: Run,
  columns: Column[],
  days: Stretch,
  recent: RecentReports,
): void {
  const reported = hoursOfDays(
    run.zone,
    overlap(days, { first: run.zone.dayOf(recent.firstReported * HOUR), end: run.today + 1 }),
  );
  for (const column of columns) {
    const unarchived = reported.filter(({ day }) => day >= (column.recorded?.end ?? -Infinity));
    if (!fill(column, days, summariseDays([recent], column.measure, unarchived))) continue;
    nameStation(run, 'recent', recent.station);
  }
}

async function fillFromHourlyArchive(run: Run, columns: Column[], days: Stretch): Promise<void> {
  const past = overlap(days, { end: run.today });
  if (isLongPast(run, days)) return;
  const wanting = columns.filter(
    ({ measure, values }) =>
      !MEASURED_BY_DAY.includes(recordColumnOf(measure)) &&
      values.subarray(0, past.end - past.first).includes(NaN),
  );
  if (!wanting.length) return;
  const hours = { first: run.zone.firstHourOf(past.first), end: run.zone.firstHourOf(past.end) };
  const layers = await archivedHours(
    run,
    hours,
    columns.some(({ values }) => values.some(Number.isFinite)),
  );
  const pastDays = hoursOfDays(run.zone, past);
  for (const column of wanting) fill(column, days, summariseDays(layers, column.measure, pastDays));
}

/** The station's record and our own reports, and the first day that either of them has. */
async function pastSources(run: Run, days: Stretch) {
  const { zone, today, formats } = run;
  const lately = overlap(days, { first: today - Math.ceil(OBSERVATION_RETENTION / DAY) });
  const [asked, recent] = await Promise.all([
    dailyRecordAt(run.ctx, run.site),
    lately.first < lately.end && days.first <= today
      ? recentReports(run, { first: zone.firstHourOf(lately.first), end: run.thisHour })
      : null,
  ]);
  // A forecast uses the record only for its normals, and never waits for it.
  if (days.first >= today)
    return { record: asked.status === 'ready' ? asked : null, recent, start: today };

  const reportedFrom = recent ? zone.dayOf(recent.firstReported * HOUR) : today;
  const record = awaited(run, asked, reportedFrom <= days.first);
  if (!record) {
    if (reportedFrom >= days.end && asked.status !== 'ready')
      throw refuse(run, 'not-covered', 'place', asked.message);
    return { record, recent, start: reportedFrom };
  }
  const { station } = record;
  nameStation(run, 'daily', station);
  if (Math.abs(station.heightDifferenceM) >= NOTABLE_HEIGHT_DIFFERENCE_M) {
    const difference = formats.units.text('height', Math.abs(station.heightDifferenceM));
    run.notices.push(
      `${station.name} lies ${difference} ${station.heightDifferenceM > 0 ? 'lower' : 'higher'} than ${run.site.name}.`,
    );
  }
  return { record, recent, start: record.days.first };
}

export async function dailyGrid(run: Run, asked: Stretch): Promise<Grid> {
  const { zone, today } = run;
  const forecast = asked.end > today ? await forecastFor(run) : undefined;
  const reachedHours =
    forecast && extentOf(forecast.hourly.fields.temp.value)[1] + 1 - LEAST_HOURS_OF_A_DAY;
  const lastDay = forecast
    ? zone.dayOf(forecast.start + (reachedHours ?? 0) * HOUR)
    : today - (asked.first < today ? 0 : 1);
  const reached = cutAtForecastEnd(run, asked, lastDay + 1, forecast ? dateOfDay(lastDay) : null);
  const { record, recent, start } = await pastSources(run, reached);
  const days = overlap(reached, { first: start });

  const columns = run.measures.map((measure) => columnFromRecord(measure, days, record));
  // A few recent weeks must not pass for decades, so a field that the record lacks then stays blank.
  const fillable = columns.filter(
    ({ measure, recorded }) => !record || recorded || measure.variant || !isLongPast(run, days),
  );
  const observed = fillable.filter(({ measure }) => !measure.variant);
  if (forecast) {
    const ahead = hoursOfDays(zone, overlap(days, { first: today }));
    for (const column of fillable)
      fill(column, days, forecastDays(forecast, column.measure, ahead));
  }
  if (recent) fillFromRecentReports(run, observed, days, recent);
  await fillFromHourlyArchive(run, observed, days);

  const snow = columns.find(({ measure }) => measure.field === 'snow');
  if (
    snow?.values
      .subarray(Math.max(0, (snow.recorded?.end ?? days.first) - days.first))
      .some((cm) => cm > 0)
  )
    noteEstimatedSnow(run);

  // Each field has a start of its own: wind, say, is often decades younger than temperature.
  const startOf = ({ recorded, values }: Column) => {
    const [firstValue] = extentOf(values);
    return (
      recorded && Math.min(recorded.first, firstValue < 0 ? Infinity : days.first + firstValue)
    );
  };
  const shown = overlap(days, { first: min(columns, (column) => startOf(column) ?? days.first) });
  if (shown.first > reached.first) noteRecordStart(run, 'record', dateOfDay(shown.first));

  return {
    ...shown,
    columns: columns.map(({ values }) => values.subarray(shown.first - days.first)),
    shortDays: columns.map(({ shortDays }) => shortDays),
    forecastFrom: forecast ? today : Infinity,
    record: record?.days,
  };
}
