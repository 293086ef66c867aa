import { LRUCache } from 'lru-cache';
import { HOUR } from '../../../core/clock';
import type { LatLon } from '../../../core/geo';
import { LAPSE_C_PER_M } from '../../../core/weather';
import { windDirection } from '../../../core/weatherFormulas';
import type { WeatherModel } from '../../../server/providers/models/model';
import { conversionFor, type SourceField } from '../../../server/providers/models/sourceFields';
import { atmosphereAt, type Air } from '../atmosphere';
import { writeGrib } from './gribWriter';
import { sampleGrid } from './grids';

export interface SampleStep {
  model: WeatherModel;
  runTime: number;
  step: number;
}

type Source = [
  parameter: string,
  valueOf: (air: Air, point: LatLon, precipTotal: number) => number,
];

const heightOf = (metres: number): Source => ['0/3/5', () => metres];
const tempAt = (metres: number): Source => [
  '0/0/0',
  (air) => (air.freezingLevelM - metres) * LAPSE_C_PER_M,
];

const SOURCES: Record<SourceField, Source> = {
  temp: ['0/0/0', (air) => air.temp],
  dewPoint: ['0/0/6', (air) => air.dewPoint],
  windU: ['0/2/2', (air) => air.windU],
  windV: ['0/2/3', (air) => air.windV],
  windSpeed: ['0/2/1', (air) => air.wind],
  windFrom: ['0/2/0', (air) => windDirection(air.windU, air.windV)],
  gust: ['0/2/22', (air) => air.gust],
  cloud: ['0/6/1', (air) => air.cloud],
  precip: ['0/1/8', (_air, _point, total) => total],
  // Marshall and Palmer's Z = 200 R^1.6.
  reflectivity: ['0/16/196', (air) => Math.max(-10, 23 + 16 * Math.log10(air.precip))],
  freezingHeight: ['0/3/5', (air) => air.freezingLevelM],
  minus20Height: ['0/3/5', (air) => air.freezingLevelM + 20 / LAPSE_C_PER_M],
  temp700: tempAt(3000),
  temp500: tempAt(5600),
  temp350: tempAt(8100),
  height700: heightOf(3000),
  height500: heightOf(5600),
  height350: heightOf(8100),
  ground: heightOf(0),
  land: ['2/0/0', () => 1],
  cellLat: ['0/191/1', (_air, point) => point.lat],
  cellLon: ['0/191/2', (_air, point) => point.lon],
};

const IFS_PARAMETERS: Partial<Record<SourceField, string>> = {
  precip: '0/1/193',
  cloud: '0/6/192',
  ground: '0/3/4',
};

interface Rain {
  rates: Float32Array;
  /** Since the start of the model's own window. */
  totals: Float32Array;
}

export const keyOf = ({ model, runTime, step }: SampleStep) => `${model.id} ${runTime} ${step}`;
const rains = new LRUCache<string, Rain>({ max: 200 });

function airAt({ model, runTime, step }: SampleStep): Air[] {
  const at = atmosphereAt(runTime + step * HOUR, { model: model.id, runTime });
  return sampleGrid(model.id).points.map(({ lat, lon }) => at(lat, lon));
}

function rainAt(sample: SampleStep, air?: Air[]): Rain {
  const known = rains.get(keyOf(sample));
  if (known) return known;
  const { model, runTime, step } = sample;
  const rates = new Float32Array((air ?? airAt(sample)).map(({ precip }) => precip));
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
  const air = airAt(sample);
  const { totals } = rainAt(sample, air);
  const values = new Float32Array(points.length);
  return new Map(
    fields.map((field) => {
      const [usual, valueOf] = SOURCES[field];
      const parameter = (model.id === 'ECMWF' && IFS_PARAMETERS[field]) || usual;
      const { factor, offset } = conversionFor(field, parameter);
      for (let i = 0; i < values.length; i++) {
        values[i] = (valueOf(air[i]!, points[i]!, totals[i]!) - offset) / factor;
      }
      const since = field === 'precip' ? model.precipSince(step) : undefined;
      return [field, writeGrib({ parameter, runTime, step, since, grid, values })];
    }),
  );
}
