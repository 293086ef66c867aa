import { getAstronomy } from '../../core/api/outdoors/astronomy';
import { getHistory } from '../../core/api/outdoors/history';
import { getOcean } from '../../core/api/outdoors/ocean';
import { getReservoirs } from '../../core/api/outdoors/reservoirs';
import { getSeasonal } from '../../core/api/outdoors/seasonal';
import { chooseStation } from '../../core/api/outdoors/tab';
import { HOUR } from '../../core/clock';
import { dayOfDate } from '../../core/query/days';
import { requirePlace, type SavedPlace } from '../places/store';
import type { Context } from '../platform/context';
import { fieldProblem } from '../platform/errors';
import { enforceLimit } from '../platform/rateLimit';
import { route, type Call } from '../platform/route';
import { astronomyAt } from './astronomy';
import { buoysNear, seaAt } from './buoys';
import { historyAt } from './history';
import { placeClock, type PlaceClock } from './placeClock';
import { projectsNear, reservoirsAt } from './reservoirs';
import { seasonalAt } from './seasonal';
import { saveChoice } from './store';
import { tidesAt, tideStationsNear } from './tides';

/** Another day may cost an almanac or a request to NOAA. */
const OTHER_DAYS = { name: 'outdoors.other-days', max: 1000, windowMs: HOUR };

const STATIONS_NEAR = { tide: tideStationsNear, buoy: buoysNear, reservoir: projectsNear };

const tab =
  <Parts>(
    partsAt: (
      ctx: Context,
      place: SavedPlace,
      clock: PlaceClock,
      firstDay: number,
    ) => Promise<Parts>,
  ) =>
  async (
    ctx: Context,
    { user, params, query: { date } }: Pick<Call<typeof getOcean>, 'user' | 'params' | 'query'>,
  ) => {
    const place = await requirePlace(ctx, user, params.id);
    if (date) await enforceLimit(ctx, OTHER_DAYS, user.id);
    const clock = placeClock(place.timeZone, ctx.clock.now());
    const parts = await partsAt(ctx, place, clock, date ? dayOfDate(date) : clock.today);
    return { lat: place.lat, lon: place.lon, madeAt: clock.timeOf(clock.now), ...parts };
  };

async function oceanAt(ctx: Context, place: SavedPlace, clock: PlaceClock, firstDay: number) {
  const [tides, sea] = await Promise.all([
    tidesAt(ctx, place, clock, firstDay),
    seaAt(ctx, place, clock),
  ]);
  return { ...tides, ...sea };
}

export const outdoorRoutes = [
  route(getAstronomy, tab(astronomyAt)),
  route(getReservoirs, tab(reservoirsAt)),
  route(getOcean, tab(oceanAt)),
  route(getSeasonal, tab(seasonalAt)),
  route(getHistory, tab(historyAt)),

  route(chooseStation, async (ctx, { user, params: { id, kind }, body: { stationId } }) => {
    const place = await requirePlace(ctx, user, id);
    if (stationId !== null) {
      const { data } = await STATIONS_NEAR[kind](ctx, place);
      if (!data?.options.some((option) => option.id === stationId)) {
        throw fieldProblem(422, 'stationId', 'That station is not among those near this place.');
      }
    }
    await saveChoice(ctx.db, place.id, kind, stationId);
  }),
];
