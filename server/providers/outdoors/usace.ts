import { greatest } from 'd3-array';
import { z } from 'zod';
import type { PoolMeasure } from '../../../core/api/outdoors/reservoirs';
import { HOUR, toIso } from '../../../core/clock';
import { M3_PER_ACRE_FOOT, M_PER_FOOT } from '../../../core/outdoors/poolUnits';
import {
  atLeastOne,
  calmCapitals,
  download,
  numberWithin,
  rawNumber,
  readJson,
  uniqueById,
  utcTime,
  withState,
  type Access,
  type Sample,
  type Station,
} from './reply';

export interface Project extends Station {
  district: string;
  datum: string | null;
  storageLabel: string;
  gauges: Partial<Record<PoolMeasure, { seriesId: string; latest: Sample | null }>>;
}

const FLOW = {
  units: { cfs: M_PER_FOOT ** 3, kcfs: 1000 * M_PER_FOOT ** 3, cms: 1 },
  min: 0,
  max: 100_000,
};

/** The bounds are metric, and shut out the Corps' missing-value marks (-901, -902, -999 and lower). */
const MEASURES: Record<PoolMeasure, { units: Record<string, number>; min: number; max: number }> = {
  elevation: { units: { ft: M_PER_FOOT, m: 1 }, min: -20, max: 3000 },
  storage: {
    units: {
      'ac-ft': M3_PER_ACRE_FOOT,
      'acre-ft': M3_PER_ACRE_FOOT,
      af: M3_PER_ACRE_FOOT,
      kaf: 1000 * M3_PER_ACRE_FOOT,
      m3: 1,
    },
    min: 0,
    max: 1e11,
  },
  release: FLOW,
  inflow: FLOW,
};

const scaleOf = (measure: PoolMeasure, unit?: string | null) =>
  MEASURES[measure].units[unit?.toLowerCase() ?? ''];

function sampleOf(
  measure: PoolMeasure,
  unit: string | null | undefined,
  time: number | null,
  raw: unknown,
): Sample | null {
  const { min, max } = MEASURES[measure];
  const reported = numberWithin(raw, -Infinity, Infinity) ?? NaN;
  const value = numberWithin(reported * (scaleOf(measure, unit) ?? NaN), min, max);
  return time === null || value === null ? null : { time, value: Number(value.toPrecision(9)) };
}

const text = z.string().nullish();
const listedSeries = z.object({
  tsid: z.string(),
  label: text,
  unit: text,
  latest_time: utcTime.nullable().catch(null),
  latest_value: rawNumber.optional(),
});
type Listed = z.output<typeof listedSeries>;

const feature = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()], z.number()) }),
  properties: z.object({
    provider: z.string(),
    code: z.string(),
    public_name: text,
    state: text,
    vertical_datum: text,
    timeseries: z.array(listedSeries),
  }),
});
/** Many projects have no position or no series. */
const projectList = z.array(feature.nullable().catch(null));

const FORECAST = /(fcst|forecast|fct)[^.]*$/i;
const TAILWATER = /tail ?water|[-_ ](tail|tw)\b/i;

function freshest(all: Listed[], label: string): Listed | undefined {
  const matches = all.filter(
    (series) =>
      series.label === label &&
      !FORECAST.test(series.tsid) &&
      !(label === 'Elevation' && TAILWATER.test(series.tsid)),
  );
  return greatest(matches, ({ latest_time }) => latest_time ?? 0);
}

/** Equal flood and conservation storage is one total, listed twice. Unequal, each is its own pool's. */
function storageOf(all: Listed[]): { series?: Listed; label: string } {
  const [total, conservation, flood] = ['Storage', 'Conservation Storage', 'Flood Storage'].map(
    (label) => freshest(all, label),
  );
  if (total || conservation?.latest_value === flood?.latest_value)
    return { series: total ?? conservation, label: 'Storage' };
  return conservation
    ? { series: conservation, label: 'Conservation storage' }
    : { series: flood, label: 'Flood storage' };
}

export function readProjects(bytes: Buffer): Project[] {
  const projects = readJson(bytes, projectList).flatMap((entry) => {
    if (!entry) return [];
    const { provider, code, public_name, state, vertical_datum, timeseries } = entry.properties;
    const [lon, lat] = entry.geometry.coordinates;
    const storage = storageOf(timeseries);
    const gauge = (measure: PoolMeasure, series?: Listed) =>
      series && {
        seriesId: series.tsid,
        latest: sampleOf(measure, series.unit, series.latest_time, series.latest_value),
      };
    const gauges = {
      elevation: gauge('elevation', freshest(timeseries, 'Elevation')),
      storage: gauge('storage', storage.series),
      release: gauge('release', freshest(timeseries, 'Outflow')),
      inflow: gauge('inflow', freshest(timeseries, 'Inflow')),
    };
    if (!Object.values(gauges).some((found) => found?.latest)) return [];
    return {
      id: `${provider}.${code}`,
      name: withState(calmCapitals(public_name || code), state),
      lat,
      lon,
      district: provider.toLowerCase(),
      datum: vertical_datum || null,
      storageLabel: storage.label,
      gauges,
    };
  });
  return atLeastOne(uniqueById(projects), 'projects with readings');
}

const seriesReply = z.object({
  unit: z.string(),
  values: z.array(z.tuple([utcTime, rawNumber], z.unknown())),
});

/** In metric units, oldest first. With no measure given, the file's unit tells it. */
export function readPoolSeries(bytes: Buffer, expected?: PoolMeasure): Sample[] {
  const { unit, values } = readJson(bytes, seriesReply);
  const candidates = expected ? [expected] : (Object.keys(MEASURES) as PoolMeasure[]);
  const measure = candidates.find((candidate) => scaleOf(candidate, unit));
  if (!measure) throw new Error(`its unit ${JSON.stringify(unit)} is not one that we expect`);
  const samples = values.flatMap(([time, raw]) => sampleOf(measure, unit, time, raw) ?? []);
  return samples.sort((a, b) => a.time - b.time);
}

export const fetchProjects = (access: Access) =>
  download(access, `${access.settings.USACE_URL}/providers/projects?fmt=geojson`, readProjects, {
    timeoutMs: 3 * access.settings.PROVIDER_TIMEOUT_MS,
  });

export function fetchPoolSeries(
  access: Access,
  district: string,
  name: string,
  measure: PoolMeasure,
  since: number,
) {
  const query = new URLSearchParams({ name, begin: toIso(since), end: toIso(access.now + HOUR) });
  const url = `${access.settings.USACE_URL}/providers/${encodeURIComponent(district)}/timeseries?${query}`;
  return download(access, url, (bytes) => readPoolSeries(bytes, measure));
}
