import { padded, runStamp, stepsFrom, type FieldNames, type WeatherModel } from './model';
import {
  atStep,
  NOAA_SURFACE,
  NOAA_WEATHER,
  noaaIndex,
  precipBetween,
  sixHourStart,
} from './noaaIndex';

/** For hail sizes at radars outside HRRR's area. */
const ALOFT: FieldNames = {
  freezingHeight: 'HGT:0C isotherm',
  temp700: 'TMP:700 mb',
  temp500: 'TMP:500 mb',
  temp350: 'TMP:350 mb',
  height700: 'HGT:700 mb',
  height500: 'HGT:500 mb',
  height350: 'HGT:350 mb',
};

function file(runTime: number, step: number, names: FieldNames) {
  const { date, hour } = runStamp(runTime);
  const path = `/gfs.${date}/${hour}/atmos/gfs.t${hour}z.pgrb2.0p25.f${padded(step, 3)}`;
  return { path, index: noaaIndex, names };
}

export const gfs: WeatherModel = {
  id: 'GFS',
  mirrors: (settings) => settings.GFS_URLS,
  runEveryHours: 6,
  earliestHours: 4,
  steps: () => stepsFrom(0, [1, 120], [3, 384]),
  files: (runTime, step) => [
    file(runTime, step, {
      ...atStep(step, { ...NOAA_WEATHER, ...(step <= 24 && step % 3 === 0 && ALOFT) }),
      ...precipBetween(sixHourStart(step), step),
    }),
  ],
  surface: (runTime) => [file(runTime, 0, NOAA_SURFACE)],
  // Its other total, since the run's start, is known to fall at times.
  precipSince: sixHourStart,
  mapHours: 384,
  megabytesPerStep: { download: 4.9, stored: 7.6 },
};
