import { HOUR } from '../../../core/clock';
import { clamp, modulo } from '../../../core/numbers';
import type { Offset } from '../../../core/radar/beam';

/** A made-up storm, placed by its updraught relative to whichever radar is looking. */
export interface SampleStorm extends Offset {
  /** From 0, when it is born or spent, to 1. */
  vigour: number;
  isSupercell: boolean;
  /** No echo lies farther from the updraught. */
  reachKm: number;
}

const LIFE_MS = 4 * HOUR;
const SPEED_KMH = 36;
/** Toward 60°. */
const HEADING = { east: Math.sin(Math.PI / 3), north: Math.cos(Math.PI / 3) };

// The supercells are half a life apart, so that one of them is always mature.
const TRACKS = [
  { leftKm: 55, phase: 0, isSupercell: true },
  { leftKm: 55, phase: 0.5, isSupercell: true },
  { leftKm: -38, phase: 0.3, isSupercell: false },
];

export const sampleStormsAt = (time: number): SampleStorm[] =>
  TRACKS.map(({ leftKm, phase, isSupercell }) => {
    const age = modulo(time / LIFE_MS + phase, 1);
    const alongKm = (age - 0.5) * SPEED_KMH * (LIFE_MS / HOUR);
    const vigour = clamp(Math.min(age, 1 - age) / 0.24, 0, 1);
    return {
      eastKm: alongKm * HEADING.east - leftKm * HEADING.north,
      northKm: alongKm * HEADING.north + leftKm * HEADING.east,
      vigour,
      isSupercell,
      reachKm: isSupercell ? 24 + 12 * vigour : 14,
    };
  });

/** How far the updraught has leant downwind, for each km of height. */
const LEAN = 0.22;

/** Reflectivity at a point east and north of the updraught's foot and above the ground. */
export function stormDbz(storm: SampleStorm, east: number, north: number, upKm: number): number {
  const ahead = east * HEADING.east + north * HEADING.north - LEAN * upKm;
  const left = north * HEADING.east - east * HEADING.north;
  const { vigour, isSupercell } = storm;
  const topKm = isSupercell ? 6 + 9 * vigour : 4 + 5 * vigour;
  const overShoulder = Math.max(0, upKm / topKm - 0.6) / 0.4;
  const loss = 45 * (1 - vigour) + 55 * overShoulder * overShoulder;
  if (!isSupercell) return 43 - loss - 0.25 * ahead * ahead - 0.5 * left * left;

  // Near the ground the hail falls to the left of the updraught; aloft it hangs over it.
  const low = Math.max(0, 1 - upKm / 6);
  const coreAhead = ahead - 2 * low;
  const coreLeft = left - 6 * low;
  const core =
    69 - 3.4 * Math.sqrt(0.5 * coreAhead ** 2 + coreLeft ** 2 + 1) - 0.22 * coreLeft ** 2;
  const rear = coreAhead < 0 ? 0.3 * coreAhead ** 2 : 0;
  const flank = 46 - 2.2 * upKm - 0.085 * (ahead - 11) ** 2 - 0.4 * (left - 8 * low - 1) ** 2;
  const inflow = low * Math.max(0, 24 - 0.5 * (ahead - 3.5) ** 2 - 2 * left ** 2);
  const fromAxis = Math.sqrt(ahead * ahead + left * left);
  const hook = low ? 43 - 2.6 * (fromAxis - 2.6) ** 2 - 3.2 * Math.max(-3, ahead) : -99;
  const anvil =
    29 * vigour - 0.06 * (ahead - 10) ** 2 - 0.11 * left ** 2 - 2 * (upKm - 0.72 * topKm) ** 2;
  return Math.max(Math.max(core - rear - inflow, flank - inflow, hook) - loss, anvil);
}

const VORTEX_RADIUS_KM = 1.8;
const VORTEX_MS = 23;

/** The anticlockwise wind about the updraught: a Rankine vortex. */
export function swirlAt(storm: SampleStorm, east: number, north: number, upKm: number) {
  const eastKm = east - LEAN * upKm * HEADING.east;
  const northKm = north - LEAN * upKm * HEADING.north;
  const strength = storm.isSupercell
    ? storm.vigour ** 2 * Math.max(0, Math.min(1, (10 - upKm) / 3))
    : 0;
  const km2 = Math.max(eastKm * eastKm + northKm * northKm, VORTEX_RADIUS_KM ** 2);
  const rate = (strength * VORTEX_MS * VORTEX_RADIUS_KM) / km2;
  return { eastMs: -rate * northKm, northMs: rate * eastKm };
}
