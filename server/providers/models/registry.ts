import type { ModelId } from '../../../core/weather';
import { aifs } from './aifs';
import { gdps } from './gdps';
import { gfs } from './gfs';
import { hrrr } from './hrrr';
import { icon } from './icon';
import { ifs } from './ifs';
import type { WeatherModel } from './model';
import { nbm } from './nbm';

export const WEATHER_MODELS: Record<ModelId, WeatherModel> = {
  GFS: gfs,
  HRRR: hrrr,
  ECMWF: ifs,
  ICON: icon,
  NBM: nbm,
  AIFS: aifs,
  GDPS: gdps,
};
