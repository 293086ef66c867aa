import { floorTo, HOUR, toIso } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import { roundTo, sum } from '../../core/numbers';
import { siteAt } from '../../server/places/site';
import type { Answer } from '../server/devFeature';
import { atmosphereAt } from './atmosphere';

const BLOCK_HOURS = 6;
const HOURS = 180;
const RAIN_BLOCKS = 14;
const CELLS_PER_DEGREE = 100;

const interval = (from: number, hours: number) => `${toIso(from).slice(0, 19)}+00:00/PT${hours}H`;

/** A made-up forecaster who splits the difference between two models, in the NWS's format. */
export function sampleGrid({ lat, lon, elevationM }: LatLon & { elevationM: number }, now: number) {
  const runTime = floorTo(now, BLOCK_HOURS * HOUR) - BLOCK_HOURS * HOUR;
  const hours = Array.from({ length: HOURS }, (_, hour) => {
    const time = runTime + hour * HOUR;
    const first = atmosphereAt(time, { model: 'NBM', runTime })(lat, lon, elevationM);
    const second = atmosphereAt(time, { model: 'ECMWF', runTime })(lat, lon, elevationM);
    return { time, temp: (first.temp + second.temp) / 2, mm: (first.precip + second.precip) / 2 };
  });
  const totals = Array.from({ length: RAIN_BLOCKS }, (_, block) => {
    const inBlock = hours.slice(block * BLOCK_HOURS + 1, (block + 1) * BLOCK_HOURS + 1);
    return {
      validTime: interval(runTime + block * BLOCK_HOURS * HOUR, BLOCK_HOURS),
      value: roundTo(sum(inBlock.map(({ mm }) => mm)), 2),
    };
  });
  return {
    properties: {
      updateTime: toIso(floorTo(now, HOUR)),
      temperature: {
        uom: 'wmoUnit:degC',
        values: hours.map(({ time, temp }) => ({
          validTime: interval(time, 1),
          value: roundTo(temp, 1),
        })),
      },
      quantitativePrecipitation: { uom: 'wmoUnit:mm', values: totals },
    },
  };
}

/** A sample cell's numbers are its position, so the grid needs no memory of the look-up. */
export const answerOfficial: Answer = ({ url, now, settings }) => {
  if (!url.href.startsWith(settings.NWS_URL)) return;
  const [, kind, first, second] = /\/(points|gridpoints\/SMP)\/(.+),(.+)$/.exec(url.pathname) ?? [];
  if (kind === 'points') {
    const cell = [Number(second) + 180, Number(first) + 90].map((degrees) =>
      Math.round(degrees * CELLS_PER_DEGREE),
    );
    return Response.json({
      properties: { forecastGridData: `${url.origin}/gridpoints/SMP/${cell.join()}` },
    });
  }
  if (!kind) return;
  const site = siteAt({
    lon: Number(first) / CELLS_PER_DEGREE - 180,
    lat: Number(second) / CELLS_PER_DEGREE - 90,
  });
  return Response.json(sampleGrid(site, now));
};
