import type { MapHour } from '../../core/api/maps';
import { STORED_FIELDS, type MapField } from '../../core/models/fields';
import { DASH, formatNumber, type Quantity, type Units } from '../../core/units';
import type { Scheme } from '../../theme/colors';
import { paletteOf, type Ramp } from '../map/ramp';
import { RAMPS } from '../radar/ramps';

export interface FieldLayer {
  field: MapField;
  name: string;
  /** Reflectivity has none: it is in dBZ for everyone. */
  quantity?: Quantity;
  ramp: Ramp;
  darkRamp?: Ramp;
  /** Below 1, small values get more of the ramp. */
  power: number;
  opacity: number;
}

/** Of one field in view. Together they keep an hour with wind under 300 KB. */
export const MOST_TILES = { colors: 15, wind: 4 };

const WEAKEST_ECHO_DBZ = 5;

export const FIELD_LAYERS: Record<string, FieldLayer> = {
  temperature: {
    field: 'temp',
    name: 'Temperature',
    quantity: 'temperature',
    ramp: [
      [-40, '#E6D4F7'],
      [-30, '#6B3FA6'],
      [-20, '#244E8C'],
      [-10, '#3A70B0'],
      [0, '#7FD9C9'],
      [10, '#5CB85C'],
      [15, '#D8C548'],
      [20, '#F2A134'],
      [25, '#EA7F2E'],
      [30, '#E0483F'],
      [40, '#7A1414'],
    ],
    power: 1,
    opacity: 0.75,
  },
  precipitation: {
    field: 'precip',
    name: 'Precipitation',
    quantity: 'rain',
    ramp: [
      [0, '#6FC8FA00'],
      [0.04, '#6FC8FA00'],
      [0.2, '#4DAEF5B3'],
      [1, '#2589EB'],
      [2.5, '#2160D4'],
      [5, '#4A4CCB'],
      [10, '#8E3BD0'],
      [18, '#DB3A9C'],
      [28, '#FF8A5C'],
      [40, '#FFE9A8'],
    ],
    power: 0.5,
    opacity: 0.8,
  },
  clouds: {
    field: 'cloud',
    name: 'Cloud cover',
    quantity: 'percent',
    // White would vanish on the light map's pale ground.
    ramp: [
      [0, '#FFFFFF00'],
      [10, '#FFFFFF00'],
      [40, '#DCE4EEB3'],
      [75, '#A3B2C6EB'],
      [100, '#74879F'],
    ],
    darkRamp: [
      [0, '#8C9CAF00'],
      [10, '#8C9CAF00'],
      [55, '#A9B8CB73'],
      [100, '#DCE5F0D9'],
    ],
    power: 1,
    opacity: 0.8,
  },
  reflectivity: {
    field: 'reflectivity',
    name: 'Simulated radar',
    ramp: [
      [0, '#9DBBD800'],
      [WEAKEST_ECHO_DBZ - 1, '#9DBBD800'],
      ...RAMPS.reflectivity.filter(([dbz]) => dbz > WEAKEST_ECHO_DBZ),
    ],
    power: 1,
    opacity: 0.85,
  },
};

/** A layer's colours along its scale, which runs from 0 to 1, and the way back to a value. */
export function scaleOf(layer: FieldLayer, scheme: Scheme) {
  const colors = (scheme === 'dark' && layer.darkRamp) || layer.ramp;
  const stops = colors.map(([value]) => value);
  const [low, high] = [Math.min(...stops), Math.max(...stops)];
  const ramp: Ramp = colors.map(([value, color]) => [
    ((value - low) / (high - low)) ** layer.power,
    color,
  ]);
  const { perUnit } = STORED_FIELDS[layer.field];
  return {
    ramp,
    valueOf: (share: number) => low + (high - low) * share ** (1 / layer.power),
    coloring: {
      palette: paletteOf(ramp, (code) => code / 255),
      scale: [low * perUnit, high * perUnit, layer.power] satisfies [number, number, number],
      opacity: layer.opacity,
    },
  };
}

export const periodOf = ({ precipHours }: MapHour): string => `${precipHours} h`;

export function textOf({ quantity }: FieldLayer, value: number | null, units: Units): string {
  if (quantity)
    return units.text(quantity, value, quantity === 'temperature' ? { decimals: 1 } : {});
  if (value === null) return DASH;
  return value < WEAKEST_ECHO_DBZ ? 'No echo' : `${formatNumber(value)} dBZ`;
}
