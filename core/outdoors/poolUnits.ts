import type { PoolMeasure } from '../api/outdoors/reservoirs';
import type { Units } from '../units';

export const M_PER_FOOT = 0.3048;
export const M3_PER_ACRE_FOOT = 43_560 * M_PER_FOOT ** 3;

const CFS = { label: 'cfs', size: M_PER_FOOT ** 3, decimals: 0 };
const CUMECS = { label: 'm³/s', size: 1, decimals: 1 };

const POOL_UNITS = {
  ft: {
    elevation: { label: 'ft', size: M_PER_FOOT, decimals: 2 },
    storage: { label: 'acre-ft', size: M3_PER_ACRE_FOOT, decimals: 0 },
    release: CFS,
    inflow: CFS,
  },
  m: {
    elevation: { label: 'm', size: 1, decimals: 2 },
    storage: { label: 'million m³', size: 1e6, decimals: 1 },
    release: CUMECS,
    inflow: CUMECS,
  },
};

/** Volumes and flows follow the user's unit of height. */
export const poolUnit = (measure: PoolMeasure, units: Units) =>
  POOL_UNITS[units.choice.height][measure];
