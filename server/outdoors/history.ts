import { range } from 'd3-array';
import type { ReplyOf } from '../../core/api/endpoint';
import type { getHistory } from '../../core/api/outdoors/history';
import type { TabHead } from '../../core/api/outdoors/tab';
import { toIso } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { dateOfDay } from '../../core/query/days';
import { dailyRecordAt } from '../history/dailyRecord';
import { normalsOf } from '../history/normals';
import type { SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import type { DailySeries } from '../providers/ghcn/daily';
import { extentOf } from '../providers/ghcn/series';
import { frostOf } from './climate/frost';
import {
  allTimeRecords,
  byElement,
  COLUMNS,
  orNull,
  recordsOfDate,
  recordsOfMonth,
} from './climate/records';
import { longTrend, yearSoFar } from './climate/years';
import { NOTHING_HERE } from './parts';
import type { PlaceClock } from './placeClock';

const DATES_SHOWN = 7;
const STATES = { importing: 'fetching', failed: 'failed', none: 'current' } as const;

function summarise(series: DailySeries, lat: number) {
  const [first, last] = extentOf(series.columns['temp.max']);
  return {
    from: dateOfDay(series.first + first),
    to: dateOfDay(series.first + last),
    months: range(12).map((i) => ({
      normals: byElement((element) => orNull(normalsOf(series, COLUMNS[element]).monthly[i])),
      records: recordsOfMonth(series, i + 1),
    })),
    records: allTimeRecords(series),
    year: yearSoFar(series, series.first + last),
    trend: longTrend(series),
    frost: frostOf(series, lat),
  };
}

const summaries = new WeakMap<DailySeries, ReturnType<typeof summarise>>();

export async function historyAt(
  ctx: Context,
  place: SavedPlace,
  clock: PlaceClock,
): Promise<Omit<ReplyOf<typeof getHistory>, keyof TabHead>> {
  const record = await dailyRecordAt(ctx, place);
  if (record.status !== 'ready') {
    const importing =
      record.status === 'importing' ? { progress: record.progress, message: record.message } : null;
    return { climate: { ...NOTHING_HERE, state: STATES[record.status] }, importing };
  }

  const {
    days: series,
    station: { id, name, lat, distanceKm, heightDifferenceM },
  } = record;
  const summary = summaries.get(series) ?? summarise(series, lat);
  summaries.set(series, summary);
  const dates = range(clock.today, clock.today + DATES_SHOWN).map((day) => ({
    date: dateOfDay(day),
    normals: byElement((element) => orNull(normalsOf(series, COLUMNS[element]).onDay(day))),
    records: recordsOfDate(series, day),
  }));
  const station = { id, name, distanceKm: roundTo(distanceKm, 1), heightDifferenceM };
  return {
    climate: {
      data: { station, ...summary, dates },
      fetchedAt: toIso(record.fetchedAt),
      state: 'current',
    },
    importing: null,
  };
}
