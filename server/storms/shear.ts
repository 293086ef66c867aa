import { codeOfValue, FIRST_VALUE } from '../../core/radar/codes';
import { GATE_KM, type PolarGrid } from '../radar/sweep';

/** Velocity codes, which are 1 m/s apart. Those under FIRST_VALUE are missing. */
export interface VelocityField extends PolarGrid {
  velocity: Uint8Array;
}

/** Velocity in weaker echo is too often noise or a side lobe's. */
const LEAST_ECHO_CODE = codeOfValue('reflectivity', 15);
const LAST_MISSING_CODE = FIRST_VALUE - 1;
const KM_PER_TURN_AND_GATE = 2 * Math.PI * GATE_KM;
const SHEAR_WIDTH_KM = 2.5;
const LEAST_FILLED_SHARE = 0.7;

export const rayWidthKm = ({ rays }: PolarGrid, gate: number): number =>
  (KM_PER_TURN_AND_GATE * (gate + 0.5)) / rays;

/** The rays that span `km`, but at most 15°: over a wider arc a steady wind looks like shear. */
export const raysSpanning = (grid: PolarGrid, gate: number, km: number): number =>
  Math.min(grid.rays / 24, Math.round(km / rayWidthKm(grid, gate)) || 1);

/** The 3 × 3 median of velocity inside echo. A gate with under five values around it is dropped. */
export function medianVelocity(
  { rays, gates, velocity }: VelocityField,
  reflectivity: Uint8Array,
): VelocityField {
  const median = new Uint8Array(velocity.length);
  const sorted = new Int32Array(9);
  for (let ray = 0; ray < rays; ray++) {
    const starts = [((ray + rays - 1) % rays) * gates, ray * gates, ((ray + 1) % rays) * gates];
    for (let gate = 1; gate < gates - 1; gate++) {
      if (reflectivity[ray * gates + gate]! < LEAST_ECHO_CODE) continue;
      let count = 0;
      for (let side = 0; side < 3; side++) {
        const middle = starts[side]! + gate;
        for (let at = middle - 1; at <= middle + 1; at++) {
          const code = velocity[at]!;
          if (code <= LAST_MISSING_CODE) continue;
          let slot = count++;
          for (; slot > 0 && sorted[slot - 1]! > code; slot--) sorted[slot] = sorted[slot - 1]!;
          sorted[slot] = code;
        }
      }
      if (count >= 5) median[ray * gates + gate] = sorted[count >> 1]!;
    }
  }
  return { rays, gates, velocity: median };
}

/**
 * The least-squares slope of velocity across the beam, over 2.5 km by 750 m, in m/s per km
 * (Mahalik et al. 2019). It is positive where air turns anticlockwise.
 */
export function azimuthalShear(field: VelocityField, ray: number, gate: number): number {
  const { rays, gates, velocity } = field;
  if (velocity[ray * gates + gate]! <= LAST_MISSING_CODE) return 0;
  const reach = raysSpanning(field, gate, SHEAR_WIDTH_KM / 2);
  let count = 0;
  let sumX = 0;
  let sumXX = 0;
  let sumV = 0;
  let sumXV = 0;
  for (let x = -reach; x <= reach; x++) {
    const middle = ((ray + x + rays) % rays) * gates + gate;
    for (let at = middle - 1; at <= middle + 1; at++) {
      const code = velocity[at]!;
      if (code <= LAST_MISSING_CODE) continue;
      count++;
      sumX += x;
      sumXX += x * x;
      sumV += code;
      sumXV += x * code;
    }
  }
  if (count < LEAST_FILLED_SHARE * 3 * (2 * reach + 1)) return 0;
  return (count * sumXV - sumX * sumV) / (count * sumXX - sumX * sumX) / rayWidthKm(field, gate);
}
