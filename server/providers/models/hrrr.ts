import { HOUR } from '../../../core/clock';
import { padded, runStamp, stepsFrom, type FieldNames, type WeatherModel } from './model';
import { atStep, NOAA_SURFACE, NOAA_WEATHER, noaaIndex, precipBetween } from './noaaIndex';

const SHORT_RUN_HOURS = 18;
const ALOFT: FieldNames = { freezingHeight: 'HGT:0C isotherm', minus20Height: 'HGT:253 K level' };

function file(runTime: number, step: number, names: FieldNames) {
  const { date, hour } = runStamp(runTime);
  const path = `/hrrr.${date}/conus/hrrr.t${hour}z.wrfsfcf${padded(step, 2)}.grib2`;
  return { path, index: noaaIndex, names };
}

export const hrrr: WeatherModel = {
  id: 'HRRR',
  mirrors: (settings) => settings.HRRR_URLS,
  region: {
    kind: 'lambert',
    columns: 1799,
    rows: 1059,
    firstLat: 21.138123,
    firstLon: 237.280472,
    scan: 64,
    earthRadiusM: 6371229,
    centralLon: 262.5,
    standardLats: [38.5, 38.5],
    stepXM: 3000,
    stepYM: 3000,
    windsFollowGrid: true,
  },
  runEveryHours: 1,
  earliestHours: 1,
  steps: (runTime) => stepsFrom(0, [1, runTime % (6 * HOUR) ? SHORT_RUN_HOURS : 48]),
  files: (runTime, step) => [
    file(runTime, step, {
      ...atStep(step, {
        ...NOAA_WEATHER,
        ...(step <= SHORT_RUN_HOURS && { reflectivity: 'REFC:entire atmosphere' }),
        ...(step <= 6 && step % 2 === 0 && ALOFT),
      }),
      ...precipBetween(step - 1, step),
    }),
  ],
  surface: (runTime) => [file(runTime, 0, NOAA_SURFACE)],
  precipSince: (step) => step - 1,
  mapHours: SHORT_RUN_HOURS,
  megabytesPerStep: { download: 10.5, stored: 11 },
};
