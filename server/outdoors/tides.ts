import { TIDE_STEP, type Ocean, type TideDay } from '../../core/api/outdoors/ocean';
import { DAY } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { instantsOf, spanOf } from '../../core/outdoors/placeDay';
import { dayAt, partsOfDay } from '../../core/query/days';
import type { SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import { TIDE_DATUM, type TideSample } from '../providers/outdoors/coops';
import { feed } from './feeds';
import { offer, within } from './nearby';
import { mapPart, readFeed, readFeeds, waitingOn } from './parts';
import type { PlaceClock } from './placeClock';
import { chosenStationId } from './store';
import { tideCurve } from './tideCurve';

const REACH_KM = 100;
const DAYS_SHOWN = 7;
/** Covers any zone's offset, and the high or low on either side. */
const MARGIN_DAYS = 2;

export async function tideStationsNear(
  ctx: Context,
  place: SavedPlace,
): Promise<Ocean['tideStations']> {
  const [list, chosenId] = await Promise.all([
    readFeed(ctx, feed('tideStations')),
    chosenStationId(ctx.db, place.id, 'tide'),
  ]);
  return offer(
    mapPart(list, (stations) => within(stations, place, REACH_KM)),
    chosenId,
  );
}

function tideDays(
  turns: TideSample[],
  hours: TideSample[],
  clock: PlaceClock,
  firstDay: number,
): TideDay[] {
  const isNear = ({ time }: TideSample) =>
    time / DAY > firstDay - MARGIN_DAYS && time / DAY < firstDay + DAYS_SHOWN + MARGIN_DAYS;
  const heightAt = tideCurve(turns, hours.filter(isNear));
  return clock.days(firstDay, DAYS_SHOWN).map((day) => {
    const { start, end } = spanOf(day);
    return {
      ...day,
      turns: turns.flatMap(({ time, value, type }) =>
        type && time >= start && time < end
          ? { time: clock.timeOf(time), heightM: value, type }
          : [],
      ),
      heightsM: instantsOf(day, TIDE_STEP)
        .map(heightAt)
        .map((height) => height && roundTo(height, 3)),
    };
  });
}

export async function tidesAt(
  ctx: Context,
  place: SavedPlace,
  clock: PlaceClock,
  firstDay: number,
): Promise<Pick<Ocean, 'tideStations' | 'tides'>> {
  const tideStations = await tideStationsNear(ctx, place);
  const station = tideStations.data?.shown;
  if (!station) return { tideStations, tides: waitingOn(tideStations) };

  // A month's file runs on into the next, so that any week lies in one.
  const { year, month } = partsOfDay(firstDay);
  const [from, to] = [
    dayAt(year, month) - MARGIN_DAYS,
    dayAt(year, month + 1) + DAYS_SHOWN + MARGIN_DAYS,
  ];
  const intervals = station.isSubordinate ? (['hilo'] as const) : (['hilo', 'h'] as const);
  const files = await readFeeds(
    ctx,
    intervals.map((interval) => feed('tides', station.id, interval, from, to)),
  );
  return {
    tideStations,
    tides: mapPart(
      files,
      ([turns, hours]) =>
        turns && {
          datum: TIDE_DATUM,
          isApproximate: !hours,
          days: tideDays(turns, hours ?? [], clock, firstDay),
        },
    ),
  };
}
