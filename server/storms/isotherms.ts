import { DAY } from '../../core/clock';
import { clamp, lerp, roundTo } from '../../core/numbers';

/** Heights of 0 °C and -20 °C above sea level. */
export interface Isotherms {
  freezingKm: number;
  minus20Km: number;
}

/** 20 °C at the 7 °C per km of air that makes storms. */
export const ISOTHERM_GAP_KM = 2.9;

const YEAR = 365.2425 * DAY;
const WARMEST_DAY = Date.UTC(2000, 6, 28);

/**
 * For when no model has the heights. Freezing lies at 4.8 km in the tropics; at 45° it swings from
 * 1.9 km in late January to 4.2 km in late July. Winter is that of a day warm enough for storms.
 */
export function seasonalIsotherms(lat: number, time: number): Isotherms {
  const summerKm = clamp(4.8 - 0.05 * (Math.abs(lat) - 33), 2.5, 4.8);
  const winterKm = clamp(4.8 - 0.1 * (Math.abs(lat) - 16), 0.5, 4.8);
  const northernWarmth = Math.cos((2 * Math.PI * (time - WARMEST_DAY)) / YEAR);
  const freezingKm = lerp(winterKm, summerKm, (1 + Math.sign(lat) * northernWarmth) / 2);
  return {
    freezingKm: roundTo(freezingKm, 1),
    minus20Km: roundTo(freezingKm + ISOTHERM_GAP_KM, 1),
  };
}
