import { HOUR, toIso } from '../../../core/clock';
import { filePerField, padded, stepsFrom, type FieldNames, type WeatherModel } from './model';

const WEATHER = { temp: 'T_2M', dewPoint: 'TD_2M', windU: 'U_10M', windV: 'V_10M', cloud: 'CLCT' };

function files(runTime: number, step: number, names: FieldNames) {
  const run = encodeURIComponent(toIso(runTime).slice(0, 16));
  return filePerField(names, (name) => `/p/${name}/r/${run}/s/PT${padded(step, 3)}H00M.grib2`);
}

export const icon: WeatherModel = {
  id: 'ICON',
  mirrors: (settings) => settings.ICON_URLS,
  runEveryHours: 6,
  earliestHours: 3,
  steps: (runTime) => stepsFrom(0, [1, 78], [3, runTime % (12 * HOUR) ? 120 : 180]),
  files: (runTime, step) =>
    files(runTime, step, { ...WEATHER, ...(step > 0 && { gust: 'VMAX_10M', precip: 'TOT_PREC' }) }),
  surface: (runTime) => files(runTime, 0, { ground: 'HSURF', land: 'FR_LAND' }),
  cells: (runTime) => files(runTime, 0, { cellLat: 'CLAT', cellLon: 'CLON' }),
  precipSince: () => 0,
  megabytesPerStep: { download: 23, stored: 14 },
};
