import { padded, runStamp, stepsFrom, type FieldNames, type WeatherModel } from './model';
import { atStep, NOAA_WEATHER, noaaIndex, precipBetween, sixHourStart } from './noaaIndex';

const LAST_HOURLY_STEP = 48;
const WEATHER: FieldNames = {
  temp: NOAA_WEATHER.temp,
  dewPoint: NOAA_WEATHER.dewPoint,
  windSpeed: 'WIND:10 m above ground',
  windFrom: 'WDIR:10 m above ground',
  gust: 'GUST:10 m above ground',
  cloud: 'TCDC:surface',
};

const precipSince = (step: number) => (step <= LAST_HOURLY_STEP ? step - 1 : sixHourStart(step));

export const nbm: WeatherModel = {
  id: 'NBM',
  mirrors: (settings) => settings.NBM_URLS,
  region: {
    kind: 'lambert',
    columns: 2345,
    rows: 1597,
    firstLat: 19.229,
    firstLon: 233.7234,
    scan: 80,
    earthRadiusM: 6371200,
    centralLon: 265,
    standardLats: [25, 25],
    stepXM: 2539.703,
    stepYM: 2539.703,
    windsFollowGrid: false,
  },
  // It runs hourly, but changes little until the global models under it do.
  runEveryHours: 6,
  earliestHours: 1,
  steps: () => stepsFrom(1, [1, LAST_HOURLY_STEP], [3, 186], [6, 258]),
  files(runTime, step) {
    const { date, hour } = runStamp(runTime);
    const path = `/blend.${date}/${hour}/core/blend.t${hour}z.core.f${padded(step, 3)}.co.grib2`;
    const hasPrecip = step <= LAST_HOURLY_STEP || step % 6 === 0;
    const precip = hasPrecip && precipBetween(precipSince(step), step);
    return [{ path, index: noaaIndex, names: { ...atStep(step, WEATHER), ...precip } }];
  },
  surface: () => [],
  precipSince,
  megabytesPerStep: { download: 10.5, stored: 12 },
};
