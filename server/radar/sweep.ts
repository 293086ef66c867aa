import type { RadarSite } from '../../core/api/radar';
import { RADAR_RANGE_KM } from '../../core/radar/beam';

export const GATE_KM = 0.25;
export const MAX_GATES = RADAR_RANGE_KM / GATE_KM;
export const MAX_RAYS = 720;

/**
 * Every layout of the format is put on one polar grid, ray after ray: ray i is centred on
 * (i + 0.5) * 360 / rays degrees from north, and gate j is (j + 0.5) * GATE_KM along the beam.
 */
export interface PolarGrid {
  rays: number;
  gates: number;
}

/** What a gate is to the filtered product, which keeps weather and leaves blocked air unseen. */
export const KINDS = { CLEAR: 0, WEATHER: 1, BLOCKED: 2 };

export interface SweepFacts extends PolarGrid {
  /** With `cut`, this names the sweep for good. */
  volumeStart: number;
  /** Its number in the volume, from 1. */
  cut: number;
  /** When its last ray was scanned. */
  time: number;
  tiltDeg: number;
  /** Null where velocity was not measured. */
  nyquistMs: number | null;
  /** The second turn at a low tilt, made for velocity. Its reflectivity is the first turn's. */
  isSecondTurn: boolean;
  hasCorrelation: boolean;
  /** Rays that never arrived. Their gates are UNSEEN. */
  missingRays: number;
  endsVolume: boolean;
}

/** Weather only, in the byte codes of core/radar/codes. */
export interface Sweep extends SweepFacts {
  reflectivity: Uint8Array;
  /** Unfolded. */
  velocity: Uint8Array | null;
}

export interface Volume {
  site: RadarSite;
  /** In the order scanned, so low tilts may come again. */
  sweeps: Sweep[];
}

// Measured angles wander by a tenth of a degree, and planned ones are at least 0.2° apart.
const SAME_TILT_DEG = 0.15;

export const isSameTilt = (a: { tiltDeg: number }, b: { tiltDeg: number }): boolean =>
  Math.abs(a.tiltDeg - b.tiltDeg) < SAME_TILT_DEG;

/** The newest sweep of each tilt, lowest first. */
export function newestByTilt<S extends Pick<SweepFacts, 'tiltDeg' | 'time'>>(
  sweeps: readonly S[],
): S[] {
  const newest: S[] = [];
  for (const sweep of [...sweeps].sort((a, b) => b.time - a.time)) {
    if (!newest.some((other) => isSameTilt(sweep, other))) newest.push(sweep);
  }
  return newest.sort((a, b) => a.tiltDeg - b.tiltDeg);
}
