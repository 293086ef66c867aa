import { POOL_TREND_DAYS, type PoolMeasure } from '../../core/api/outdoors/reservoirs';
import { DAY, HOUR, MINUTE } from '../../core/clock';
import { fetchTides, fetchTideStations } from '../providers/outdoors/coops';
import { fetchOutlook } from '../providers/outdoors/cpc';
import { fetchSeaNormals } from '../providers/outdoors/ersst';
import { fetchBuoyNames, fetchBuoyReports, fetchLatestReports } from '../providers/outdoors/ndbc';
import type { Access, Sample } from '../providers/outdoors/reply';
import { fetchBulletins, fetchKp, fetchScales } from '../providers/outdoors/swpc';
import { fetchPoolSeries, fetchProjects } from '../providers/outdoors/usace';
import { digestReports, learnBuoys, type KnownBuoy } from './buoyDigest';

/** Raise it when a stored value changes shape: older rows are then fetched again. */
const FORMAT_VERSION = 1;

/** `previous` is what the same feed gave last time. */
type Refresh = Access & { previous: unknown };

const kind = <Args extends (string | number)[], Value>(
  source: string,
  lifetime: number,
  fetch: (refresh: Refresh, ...args: Args) => Promise<Value>,
) => ({ source, lifetime, fetch });

const refreshBuoys = async (refresh: Refresh) =>
  learnBuoys(
    (refresh.previous ?? []) as KnownBuoy[],
    await fetchLatestReports(refresh),
    refresh.now,
  );

const refreshBuoy = async (refresh: Refresh, id: string) =>
  digestReports(await fetchBuoyReports(refresh, id), refresh.now);

async function refreshPool(
  refresh: Refresh,
  district: string,
  seriesId: string,
  measure: PoolMeasure,
) {
  const samples = await fetchPoolSeries(
    refresh,
    district,
    seriesId,
    measure,
    refresh.now - POOL_TREND_DAYS * DAY,
  );
  return samples.length ? samples : ((refresh.previous ?? []) as Sample[]);
}

const KINDS = {
  kp: kind('SWPC Kp', 10 * MINUTE, fetchKp),
  scales: kind('SWPC scales', 10 * MINUTE, fetchScales),
  bulletins: kind('SWPC alerts', 10 * MINUTE, fetchBulletins),
  projects: kind('USACE projects', HOUR, fetchProjects),
  pool: kind('USACE series', HOUR, refreshPool),
  tideStations: kind('CO-OPS stations', 30 * DAY, fetchTideStations),
  tides: kind('CO-OPS tides', 30 * DAY, fetchTides),
  buoys: kind('NDBC latest reports', 15 * MINUTE, refreshBuoys),
  buoyNames: kind('NDBC stations', 7 * DAY, fetchBuoyNames),
  buoy: kind('NDBC buoys', 20 * MINUTE, refreshBuoy),
  seaNormals: kind('ERSST normals', 365 * DAY, fetchSeaNormals),
  outlook: kind('CPC outlooks', 6 * HOUR, fetchOutlook),
};
type Kinds = typeof KINDS;

/** The key of one provider file, typed with what we keep of it. It never holds a user's position. */
export type Feed<Value> = string & { readonly holds?: Value };

export const feed = <Name extends keyof Kinds>(
  name: Name,
  ...args: Parameters<Kinds[Name]['fetch']> extends [Refresh, ...infer Args] ? Args : never
) =>
  JSON.stringify([FORMAT_VERSION, name, ...args]) as Feed<
    Awaited<ReturnType<Kinds[Name]['fetch']>>
  >;

/** Undefined for a key that another version of the server wrote. */
export function describeFeed(key: string) {
  const [version, name, ...args] = JSON.parse(key) as [number, keyof Kinds, ...never[]];
  if (version !== FORMAT_VERSION || !(name in KINDS)) return undefined;
  const { source, lifetime } = KINDS[name];
  const fetch: (refresh: Refresh, ...args: never[]) => Promise<unknown> = KINDS[name].fetch;
  return { source, lifetime, fetch: (refresh: Refresh) => fetch(refresh, ...args) };
}

export const isDue = (key: string, fetchedAt: number | null | undefined, now: number): boolean =>
  fetchedAt == null || now - fetchedAt >= (describeFeed(key)?.lifetime ?? Infinity);
