import type { Quantity } from './units';

export const FIELDS = ['temp', 'precip', 'wind', 'gust', 'cloud', 'humidity'] as const;
export type Field = (typeof FIELDS)[number];

interface FieldFacts {
  label: string;
  /** The unit of every stored and sent value. Precipitation is the total of one hour. */
  unit: string;
  /** What the air can do: a value outside is a fault of its source. */
  min: number;
  max: number;
  /** The precision that the API sends. */
  decimals: number;
}

export const FIELD_FACTS: Record<Field, FieldFacts> = {
  temp: { label: 'Temperature', unit: '°C', min: -90, max: 57, decimals: 1 },
  precip: { label: 'Precipitation', unit: 'mm', min: 0, max: 305, decimals: 2 },
  wind: { label: 'Wind', unit: 'm/s', min: 0, max: 100, decimals: 1 },
  gust: { label: 'Gusts', unit: 'm/s', min: 0, max: 115, decimals: 1 },
  cloud: { label: 'Cloud', unit: '%', min: 0, max: 100, decimals: 0 },
  humidity: { label: 'Humidity', unit: '%', min: 0, max: 100, decimals: 0 },
};

export const FIELD_QUANTITIES = {
  temp: 'temperature',
  precip: 'rain',
  wind: 'wind',
  gust: 'wind',
  cloud: 'percent',
  humidity: 'percent',
} as const satisfies Record<Field, Quantity>;

export const isPossible = (field: Field, value: number): boolean =>
  value >= FIELD_FACTS[field].min && value <= FIELD_FACTS[field].max;

export const byField = <T>(make: (field: Field) => T): Record<Field, T> =>
  Object.fromEntries(FIELDS.map((field) => [field, make(field)])) as Record<Field, T>;

/** A value with the range that holds the outcome eight times in ten. */
export interface Band {
  value: number;
  p10: number;
  p90: number;
}

export const MODELS = ['GFS', 'HRRR', 'ECMWF', 'ICON', 'NBM', 'AIFS', 'GDPS'] as const;
export type ModelId = (typeof MODELS)[number];

export const MODEL_MAKERS: Record<ModelId, string> = {
  GFS: 'NOAA, global',
  HRRR: 'NOAA, 3 km',
  ECMWF: 'European centre',
  ICON: 'German weather service',
  NBM: 'NOAA, national blend',
  AIFS: 'European centre, AI',
  GDPS: 'Canadian weather service',
};

/** Models in a replayed archive keep the archive's names. */
export const modelLabel = (model: string): string => model.toUpperCase().replaceAll('_', '/');

/** How much colder the air is per metre of height, in the standard atmosphere. */
export const LAPSE_C_PER_M = 0.0065;

/** The least amount in an hour that counts as precipitation. */
export const WET_MM = 0.1;
