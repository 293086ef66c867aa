import { HOUR } from '../../../core/clock';
import { ECMWF_WEATHER, ecmwfFile } from './ecmwfIndex';
import { ifs } from './ifs';
import { stepsFrom, type WeatherModel } from './model';

export const aifs: WeatherModel = {
  id: 'AIFS',
  mirrors: (settings) => settings.ECMWF_URLS,
  runEveryHours: 6,
  earliestHours: 5,
  steps: () => stepsFrom(0, [6, 360]),
  files: (runTime, step) => [
    ecmwfFile('aifs-single', runTime, step, {
      ...ECMWF_WEATHER,
      ...(step > 0 && { precip: 'tp' }),
    }),
  ],
  // It shares IFS's ground, and comes out before the IFS run of the same hour.
  surface: (runTime) => ifs.surface(runTime - 12 * HOUR),
  precipSince: () => 0,
  megabytesPerStep: { download: 4.3, stored: 3.5 },
};
