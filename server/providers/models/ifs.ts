import { HOUR } from '../../../core/clock';
import { ECMWF_WEATHER, ecmwfFile } from './ecmwfIndex';
import { stepsFrom, type WeatherModel } from './model';

export const ifs: WeatherModel = {
  id: 'ECMWF',
  mirrors: (settings) => settings.ECMWF_URLS,
  runEveryHours: 6,
  earliestHours: 6,
  steps: (runTime) => stepsFrom(0, [3, 144], [6, runTime % (12 * HOUR) ? 144 : 360]),
  files: (runTime, step) => [
    ecmwfFile('ifs', runTime, step, {
      ...ECMWF_WEATHER,
      ...(step > 0 && { gust: '10fg', precip: 'tp' }),
    }),
  ],
  surface: (runTime) => [ecmwfFile('ifs', runTime, 0, { ground: 'z', land: 'lsm' })],
  precipSince: () => 0,
  megabytesPerStep: { download: 5.5, stored: 4 },
};
