import zoneAt from '@photostructure/tz-lookup';
import { cross, range } from 'd3-array';
import { DAY, floorTo, HOUR, toIso } from '../../../core/clock';
import { roundTo } from '../../../core/numbers';
import { isInTheStates } from '../../../server/outdoors/outlookAreas';

const NAMES = cross(
  ['Fork', 'Creek', 'Bluff', 'Hollow', 'Ridge'],
  ['Cedar', 'Heron', 'Willow', 'Otter', 'Flint', 'Sumac', 'Elk', 'Juniper', 'Mill'],
  (ending, start) => `${start} ${ending} Lake`,
);

const poolRise = (dam: number, time: number) =>
  2.4 * Math.sin(time / (6 * DAY) + dam) + 0.5 * Math.sin(time / (1.3 * DAY));

const GAUGES: Record<
  string,
  { label: string; unit: string; at(dam: number, time: number): number }
> = {
  Elev: {
    label: 'Elevation',
    unit: 'ft',
    at: (dam, time) => 420 + (dam % 17) * 45 + poolRise(dam, time),
  },
  Stor: {
    label: 'Storage',
    unit: 'ac-ft',
    at: (dam, time) => (1 + (dam % 7)) * (41_000 + 1900 * poolRise(dam, time)),
  },
  // Gates move in steps, and are sometimes shut.
  'Flow-Out': {
    label: 'Outflow',
    unit: 'cfs',
    at: (dam, time) => 240 * Math.max(0, Math.round(2 + poolRise(dam, time))),
  },
  'Flow-In': {
    label: 'Inflow',
    unit: 'cfs',
    at: (dam, time) => 330 * Math.exp(0.5 * poolRise(dam, time + 5 * DAY)),
  },
};

const lastReading = (now: number) => floorTo(now, HOUR) - HOUR;

export const projectList = (now: number) =>
  Response.json(
    cross(range(30.4, 48, 1.4), range(-121.6, -71, 1.6)).flatMap(([row, column], dam) => {
      const [lat, lon] = [row + 0.3 * Math.sin(dam), column + 0.3 * Math.cos(2 * dam)];
      if (!isInTheStates(zoneAt(lat, lon))) return [];
      const timeseries = Object.entries(GAUGES).map(([parameter, { label, unit, at }]) => ({
        tsid: `DAM${dam}.${parameter}.Inst.1Hour.0.Rev`,
        label,
        parameter,
        unit,
        latest_time: toIso(lastReading(now)),
        latest_value: roundTo(at(dam, lastReading(now)), 2),
      }));
      return {
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: {
          provider: 'SWT',
          code: `DAM${dam}`,
          public_name: NAMES[dam % NAMES.length],
          vertical_datum: 'NGVD29',
          timeseries,
        },
      };
    }),
  );

export function poolSeries(query: URLSearchParams, now: number): Response {
  const [key, dam, parameter = ''] = /^DAM(\d+)\.([^.]+).*/.exec(query.get('name') ?? '') ?? [];
  const gauge = GAUGES[parameter];
  if (!gauge) return new Response('');
  const times = range(
    floorTo(Date.parse(query.get('begin') ?? ''), HOUR),
    lastReading(now) + 1,
    HOUR,
  );
  const values = times.map((time) => [toIso(time), roundTo(gauge.at(Number(dam), time), 2)]);
  return Response.json({ key, parameter, unit: gauge.unit, values });
}
