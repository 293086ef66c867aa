import { LRUCache } from 'lru-cache';
import { HOUR } from '../../../core/clock';
import type { LatLon } from '../../../core/geo';
import { LAPSE_C_PER_M, type ModelId } from '../../../core/weather';
import { windDirection } from '../../../core/weatherFormulas';
import type { WeatherModel } from '../../../server/providers/models/model';
import { conversionFor, type SourceField } from '../../../server/providers/models/sourceFields';
import { atmosphereAt } from '../atmosphere';
import { gribParts, packSimply } from './gribWriter';
import { sampleGrid } from './grids';

export interface SampleStep {
  model: WeatherModel;
  runTime: number;
  step: number;
}

type Sky = ReturnType<typeof skyAt> & { points: LatLon[]; totals: Float32Array };
type Source = [parameter: string, valuesOf: (sky: Sky) => Float32Array];

const everywhere = (value: number) => (sky: Sky) => new Float32Array(sky.points.length).fill(value);
const tempAt = (metres: number) => (sky: Sky) =>
  sky.freezing.map((level) => (level - metres) * LAPSE_C_PER_M);

const SOURCES: Record<SourceField, Source> = {
  temp: ['0/0/0', (sky) => sky.temp],
  dewPoint: ['0/0/6', (sky) => sky.dewPoint],
  windU: ['0/2/2', (sky) => sky.u],
  windV: ['0/2/3', (sky) => sky.v],
  windSpeed: ['0/2/1', (sky) => sky.u.map((u, i) => Math.hypot(u, sky.v[i]!))],
  windFrom: ['0/2/0', (sky) => sky.u.map((u, i) => windDirection(u, sky.v[i]!))],
  gust: ['0/2/22', (sky) => sky.gust],
  cloud: ['0/6/1', (sky) => sky.cloud],
  precip: ['0/1/8', (sky) => sky.totals],
  // Marshall and Palmer's Z = 200 R^1.6.
  reflectivity: [
    '0/16/196',
    (sky) => sky.rates.map((rate) => Math.max(-10, 23 + 16 * Math.log10(rate))),
  ],
  freezingHeight: ['0/3/5', (sky) => sky.freezing],
  minus20Height: ['0/3/5', (sky) => sky.freezing.map((level) => level + 20 / LAPSE_C_PER_M)],
  temp700: ['0/0/0', tempAt(3000)],
  temp500: ['0/0/0', tempAt(5600)],
  temp350: ['0/0/0', tempAt(8100)],
  height700: ['0/3/5', everywhere(3000)],
  height500: ['0/3/5', everywhere(5600)],
  height350: ['0/3/5', everywhere(8100)],
  ground: ['0/3/5', (sky) => sky.ground],
  land: ['2/0/0', everywhere(1)],
  cellLat: ['0/191/1', (sky) => Float32Array.from(sky.points, ({ lat }) => lat)],
  cellLon: ['0/191/2', (sky) => Float32Array.from(sky.points, ({ lon }) => lon)],
};

const IFS_PARAMETERS: Partial<Record<SourceField, string>> = {
  precip: '0/1/193',
  cloud: '0/6/192',
  ground: '0/3/4',
};

export const parameterOf = (model: ModelId, field: SourceField): string =>
  (model === 'ECMWF' && IFS_PARAMETERS[field]) || SOURCES[field][0];

interface Rain {
  rates: Float32Array;
  /** Since the start of the model's own window. */
  totals: Float32Array;
}

export const keyOf = ({ model, runTime, step }: SampleStep) => `${model.id} ${runTime} ${step}`;
const rains = new LRUCache<string, Rain>({ max: 200 });

function skyAt({ model, runTime, step }: SampleStep) {
  const at = atmosphereAt(runTime + step * HOUR, { model: model.id, runTime });
  const { points, windTurns, groundM } = sampleGrid(model.id);
  const plane = () => new Float32Array(points.length);
  const sky = {
    ground: plane(),
    temp: plane(),
    dewPoint: plane(),
    u: plane(),
    v: plane(),
    gust: plane(),
    cloud: plane(),
    rates: plane(),
    freezing: plane(),
  };
  points.forEach(({ lat, lon }, i) => {
    const air = at(lat, lon, (sky.ground[i] = groundM?.[i] ?? 0));
    const turn = windTurns?.[i];
    sky.temp[i] = air.temp;
    sky.dewPoint[i] = air.dewPoint;
    sky.u[i] = turn ? air.windU * Math.cos(turn) - air.windV * Math.sin(turn) : air.windU;
    sky.v[i] = turn ? air.windV * Math.cos(turn) + air.windU * Math.sin(turn) : air.windV;
    sky.gust[i] = air.gust;
    sky.cloud[i] = air.cloud;
    sky.rates[i] = air.precip;
    sky.freezing[i] = air.freezingLevelM;
  });
  return sky;
}

function rainAt(sample: SampleStep, knownRates?: Float32Array): Rain {
  const known = rains.get(keyOf(sample));
  if (known) return known;
  const { model, runTime, step } = sample;
  const rates = knownRates ?? skyAt(sample).rates;
  const totals = new Float32Array(rates.length);
  const previous = model.steps(runTime).findLast((other) => other < step) ?? 0;
  if (step > 0) {
    const before = rainAt({ ...sample, step: previous });
    const carried = model.precipSince(step) < previous ? 1 : 0;
    for (let i = 0; i < totals.length; i++) {
      totals[i] =
        carried * before.totals[i]! + ((before.rates[i]! + rates[i]!) / 2) * (step - previous);
    }
  }
  rains.set(keyOf(sample), { rates, totals });
  return { rates, totals };
}

/** GRIB messages of the made-up atmosphere, in the units that the real model uses. */
export function sampleMessages(sample: SampleStep, fields: SourceField[]) {
  const { model, runTime, step } = sample;
  const { grid, points } = sampleGrid(model.id);
  const sky = skyAt(sample);
  const { totals } = rainAt(sample, sky.rates);
  const values = new Float32Array(points.length);
  return new Map(
    fields.map((field) => {
      const [, valuesOf] = SOURCES[field];
      const parameter = parameterOf(model.id, field);
      const { factor, offset } = conversionFor(field, parameter);
      const ours = valuesOf({ ...sky, points, totals });
      for (let i = 0; i < values.length; i++) values[i] = (ours[i]! - offset) / factor;
      const since = field === 'precip' ? model.precipSince(step) : undefined;
      return [field, gribParts({ parameter, runTime, step, since, grid }, packSimply(values))];
    }),
  );
}
