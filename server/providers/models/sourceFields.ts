/** Takes a file's value to our unit: `value * factor + offset`. */
export interface Conversion {
  factor: number;
  offset: number;
}

const times = (factor: number): Conversion => ({ factor, offset: 0 });
const SAME = times(1);
const KELVIN = { factor: 1, offset: -273.15 };

const TEMPERATURE = { '0/0/0': KELVIN };
const HEIGHT = { '0/3/4': times(1 / 9.80665), '0/3/5': SAME, '0/3/6': SAME, '2/0/7': SAME };

/**
 * The GRIB parameters that each field may arrive as. The unit is taken from the parameter and never
 * from the model: ECMWF sends rain in metres from one model and in millimetres from the other.
 */
const PARAMETERS = {
  temp: TEMPERATURE,
  dewPoint: { '0/0/6': KELVIN },
  windU: { '0/2/2': SAME },
  windV: { '0/2/3': SAME },
  windFrom: { '0/2/0': SAME },
  windSpeed: { '0/2/1': SAME },
  gust: { '0/2/22': SAME },
  cloud: { '0/6/1': SAME, '0/6/192': times(100) },
  precip: { '0/1/8': SAME, '0/1/52': SAME, '0/1/193': times(1000) },
  reflectivity: { '0/16/5': SAME, '0/16/196': SAME },
  freezingHeight: HEIGHT,
  minus20Height: HEIGHT,
  temp700: TEMPERATURE,
  temp500: TEMPERATURE,
  temp350: TEMPERATURE,
  height700: HEIGHT,
  height500: HEIGHT,
  height350: HEIGHT,
  ground: HEIGHT,
  land: { '2/0/0': SAME, '2/0/8': SAME },
  cellLat: { '0/191/1': SAME },
  cellLon: { '0/191/2': SAME },
};

export type SourceField = keyof typeof PARAMETERS;

export function conversionFor(field: SourceField, parameter: string): Conversion {
  const known: Record<string, Conversion> = PARAMETERS[field];
  const conversion = known[parameter];
  if (!conversion) throw new Error(`GRIB parameter ${parameter} came in place of ${field}`);
  return conversion;
}
