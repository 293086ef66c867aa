import { MARKS, SCALES } from '../../core/radar/codes';
import { GATE_KM, MAX_GATES, type PolarGrid } from './sweep';

// The sun, another transmitter or the radar's own test signal arrives with the same power at every
// gate. The radar allows for range, so it shows as echo that grows 6 dB with each doubling of
// range, to the very end of the ray. No weather does that.

const { FIRST_VALUE } = MARKS;
const { codesPerUnit } = SCALES.reflectivity;

const RANGE_GAIN = new Int16Array(MAX_GATES).map(
  (_, gate) => 20 * codesPerUnit * Math.log10((gate + 0.5) / MAX_GATES),
);
// Nearer than this, clutter is often the stronger.
const FIRST_GATE = 20 / GATE_KM;
const STRIDE = 4;
// Noise, and the allowance for the air's absorption, which the radar also adds.
const TOLERANCE = 3 * codesPerUnit;
// On a ray this long, uniform rain has about 60% of its gates within the tolerance.
const LEAST_GATES = 4 * FIRST_GATE;
const LEAST_STEADY_SHARE = 0.7;
const MOST_WEAKER_SHARE = 0.05;

/** The power that a ray never falls below and mostly keeps to, as its code at the farthest range. */
function steadyPowerOf(ray: Uint8Array, powers: Int16Array): number | null {
  let empty = 0;
  for (let i = powers.length - 1; i >= 0; i--) {
    const gate = FIRST_GATE + i * STRIDE;
    if (ray[gate]! < FIRST_VALUE && ++empty > MOST_WEAKER_SHARE * powers.length) return null;
    powers[i] = ray[gate]! - RANGE_GAIN[gate]!;
  }
  const median = powers.sort()[powers.length >> 1]!;
  const steady = powers.filter((power) => Math.abs(power - median) <= TOLERANCE);
  const isFloor = powers[Math.floor(MOST_WEAKER_SHARE * powers.length)]! >= median - TOLERANCE;
  return isFloor && steady.length >= LEAST_STEADY_SHARE * powers.length ? median : null;
}

/** The gates that show a steady signal and nothing stronger. */
export function findJammedGates(reflectivity: Uint8Array, { rays, gates }: PolarGrid): number[] {
  const jammed: number[] = [];
  if (gates < LEAST_GATES) return jammed;
  const powers = new Int16Array((gates - FIRST_GATE) / STRIDE);
  for (let start = 0; start < rays * gates; start += gates) {
    const power = steadyPowerOf(reflectivity.subarray(start), powers);
    if (power === null) continue;
    for (let gate = 0; gate < gates; gate++) {
      const excess = reflectivity[start + gate]! - RANGE_GAIN[gate]! - power;
      if (excess <= 2 * TOLERANCE) jammed.push(start + gate);
    }
  }
  return jammed;
}
