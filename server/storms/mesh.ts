import { clamp } from '../../core/numbers';
import type { Isotherms } from './isotherms';

// The hail detection algorithm of Witt et al. (1998).

/** Flux of hail's kinetic energy, in J/m²/s. Echo passes from rain to hail over 40-50 dBZ. */
export const hailEnergy = (dbz: number): number =>
  5e-6 * 10 ** (0.084 * dbz) * clamp((dbz - 40) / 10, 0, 1);

/** Hail grows only above the freezing level, and fully from -20 °C up. */
export const growthWeight = (heightKm: number, { freezingKm, minus20Km }: Isotherms): number =>
  heightKm <= freezingKm ? 0 : Math.min(1, (heightKm - freezingKm) / (minus20Km - freezingKm));

/** What one unit of energy flux in a layer adds to the severe hail index, which is in J/m/s. */
export const layerWeight = (heightKm: number, depthKm: number, isotherms: Isotherms): number =>
  0.1 * growthWeight(heightKm, isotherms) * depthKm * 1000;

/** The maximum expected size of hail (MESH). */
export const meshMm = (severeHailIndex: number): number => 2.54 * Math.sqrt(severeHailIndex);
