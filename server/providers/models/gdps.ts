import {
  filePerField,
  padded,
  runStamp,
  stepsFrom,
  type FieldNames,
  type WeatherModel,
} from './model';

const WEATHER: FieldNames = {
  temp: 'AirTemp_AGL-2m',
  dewPoint: 'DewPoint_AGL-2m',
  windU: 'WindU_AGL-10m',
  windV: 'WindV_AGL-10m',
};
const AFTER_START: FieldNames = {
  gust: 'WindGust_AGL-10m',
  cloud: 'TotalCloudCover_Sfc',
  precip: 'Precip-Accum_Sfc',
};

function files(runTime: number, step: number, names: FieldNames) {
  const { date, hour } = runStamp(runTime);
  const lead = padded(step, 3);
  const prefix = `/${date}/WXO-DD/model_gdps/15km/${hour}/${lead}/${date}T${hour}Z_MSC_GDPS`;
  return filePerField(names, (name) => `${prefix}_${name}_LatLon0.15_PT${lead}H.grib2`);
}

export const gdps: WeatherModel = {
  id: 'GDPS',
  mirrors: (settings) => settings.GDPS_URLS,
  runEveryHours: 12,
  earliestHours: 4,
  steps: () => stepsFrom(0, [1, 84], [3, 240]),
  files: (runTime, step) => files(runTime, step, { ...WEATHER, ...(step > 0 && AFTER_START) }),
  surface: (runTime) =>
    files(runTime, 0, { ground: 'GeopotentialHeight_Sfc', land: 'LandWaterProportion_Sfc' }),
  precipSince: () => 0,
  megabytesPerStep: { download: 9, stored: 9.5 },
};
