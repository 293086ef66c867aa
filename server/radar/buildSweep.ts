import { threadTask } from '../platform/threads';
import { markBlocked, withBlockedUnseen } from './blockage';
import type { Cut } from './cuts';
import { unfoldVelocity } from './dealias';
import { findWeather } from './filter';
import { packPlane, unpackPlane, type PackedSweep } from './packedSweep';
import { gridOf, planeOf, slotRays, type RaySlots } from './polar';
import { GATE_KM, type PolarGrid } from './sweep';

export interface SweepOrder {
  volumeStart: number;
  cut: Cut;
  /** Given when this cut is the second turn at a tilt, whose echo the first has already sorted. */
  firstTurn?: PackedSweep;
  deepEcho?: Uint8Array;
  shadow?: Float32Array;
}

const packMoment = (plane: Uint8Array, weather: Uint8Array) =>
  packPlane(withBlockedUnseen(plane, weather));

function sortEcho(slots: RaySlots, grid: PolarGrid, { cut, deepEcho, shadow }: SweepOrder) {
  const { tiltDeg, runs } = cut;
  const gateStep = Math.ceil((runs[0]?.moments.REF?.gateM ?? 1) / 1000 / GATE_KM);
  const reflectivity = planeOf('REF', slots, grid) ?? new Uint8Array(grid.rays * grid.gates);
  const correlation = planeOf('RHO', slots, grid);
  const zdr = planeOf('ZDR', slots, grid);
  const phase = planeOf('PHI', slots, grid);
  const polarimetry = correlation && zdr && phase && { correlation, zdr, phase };
  const weather = findWeather({ ...grid, tiltDeg, gateStep, reflectivity, polarimetry, deepEcho });
  if (shadow) markBlocked(weather, grid, shadow);
  return {
    weather,
    packed: {
      reflectivity: packMoment(reflectivity, weather),
      correlation: correlation && packMoment(correlation, weather),
      weather: packPlane(weather),
    },
  };
}

const borrowEcho = ({ reflectivity, weather, rays, gates }: PackedSweep) => ({
  weather: unpackPlane({ rays, gates }, weather),
  packed: { reflectivity, correlation: null, weather },
});

/** Grids, filters, unfolds and packs one cut. */
export function buildSweep(order: SweepOrder): PackedSweep {
  const { volumeStart, cut, firstTurn } = order;
  const { runs, time, endsVolume } = cut;
  const { rays, gates } = firstTurn ?? gridOf(runs);
  const { tiltDeg } = firstTurn ?? cut;
  const slots = slotRays(runs, rays);
  const { weather, packed } = firstTurn
    ? borrowEcho(firstTurn)
    : sortEcho(slots, { rays, gates }, order);

  const velocity = planeOf('VEL', slots, { rays, gates });
  const nyquistMs = Float32Array.from(slots, (slot) => slot?.run.rays[slot.index]?.nyquistMs ?? 0);
  if (velocity) unfoldVelocity({ rays, gates, tiltDeg, velocity, weather, nyquistMs });

  return {
    volumeStart,
    cut: cut.number,
    time,
    tiltDeg,
    rays,
    gates,
    nyquistMs: velocity && Math.max(...nyquistMs),
    isSecondTurn: firstTurn !== undefined || !runs.some(({ moments }) => moments.REF),
    hasCorrelation: packed.correlation !== null,
    missingRays: Math.min(
      rays,
      slots.filter((slot) => !slot).length + (firstTurn?.missingRays ?? 0),
    ),
    endsVolume,
    ...packed,
    velocity: velocity && packMoment(velocity, weather),
  };
}

export const buildSweepTask = threadTask(__filename, buildSweep);
