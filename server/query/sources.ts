import { LRUCache } from 'lru-cache';
import { floorTo, HOUR, SECOND } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import type { Variant } from '../../core/query/language';
import { byField, FIELD_FACTS } from '../../core/weather';
import { hourlyObservationsNear, hourlyOf, type HourlyForecast } from '../forecast/hourly';
import { forecastSite, type SiteForecast } from '../forecast/siteForecast';
import { hourlyRecordAt } from '../history/hourlyRecord';
import type { Site } from '../places/store';
import { perContext } from '../platform/context';
import { extentOf } from '../providers/ghcn/series';
import { OBSERVATION_RETENTION } from '../stations/observations';
import type { Layer } from './hourLayers';
import { awaited, nameStation, type Run, type Stretch } from './run';
import { utcYearOf } from './zoneHours';

export type LiveForecast = SiteForecast & { hourly: HourlyForecast; blend: Layer };

const REUSE_PERIOD = 30 * SECOND;

const recentForecasts = perContext(
  ({ db, clock }) =>
    new LRUCache<string, LiveForecast, Site>({
      max: 100,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _stale, { context: site }) {
        const forecast = await forecastSite(db, site, clock.now());
        if (!forecast) return undefined;
        const hourly = hourlyOf(forecast);
        return { ...forecast, hourly, blend: layerOf(hourly, null) };
      },
    }),
);

export const forecastFor = ({ ctx, site }: Run) =>
  recentForecasts(ctx).fetch(`${site.lat} ${site.lon} ${floorTo(ctx.clock.now(), REUSE_PERIOD)}`, {
    context: site,
  });

/** The blend, an edge of its band, or one model. */
export const forecastLayer = ({ hourly, blend }: LiveForecast, variant: Variant | null): Layer =>
  variant ? layerOf(hourly, variant) : blend;

const layerOf = (hourly: HourlyForecast, variant: Variant | null): Layer => ({
  first: hourly.start / HOUR,
  columns: byField((field) => {
    const lines = hourly.fields[field];
    const line =
      variant === 'p10' || variant === 'p90'
        ? lines[variant]
        : variant
          ? lines.models[variant.toUpperCase()]
          : lines.value;
    return line?.map((value) => roundTo(value, FIELD_FACTS[field].decimals));
  }),
});

export interface RecentReports extends Layer {
  firstReported: number;
  station: { id: string; name: string; distanceKm: number };
}

/** Our own observations, if they reach back into these hours. */
export async function recentReports(
  { ctx, site }: Run,
  hours: Stretch,
): Promise<RecentReports | null> {
  const now = ctx.clock.now();
  if (hours.end * HOUR <= now - OBSERVATION_RETENTION) return null;
  const seen = await hourlyObservationsNear(ctx.db, site, hours.first * HOUR, now);
  const [firstIndex] = seen ? extentOf(seen.fields.temp) : [-1];
  if (!seen || firstIndex < 0) return null;
  const first = seen.start / HOUR;
  return {
    first,
    columns: seen.fields,
    firstReported: first + firstIndex,
    station: { ...seen.station, distanceKm: seen.distanceKm },
  };
}

export async function archivedHours(
  run: Run,
  hours: Stretch,
  canDoWithout: boolean,
): Promise<Layer[]> {
  const asked = await hourlyRecordAt(
    run.ctx,
    run.site,
    utcYearOf(hours.first - 1),
    utcYearOf(hours.end),
  );
  return (awaited(run, asked, canDoWithout)?.years ?? []).flatMap(
    ({ station, hours: { first, columns } }) => {
      nameStation(run, 'hourly', station);
      // A gauge dates an amount by the end of its hour.
      const { precip, ...instants } = columns;
      return [
        { first, columns: instants },
        { first: first - 1, columns: { precip } },
      ];
    },
  );
}
