import { threadTask } from '../platform/threads';
import type { Cut } from './cuts';
import { unfoldVelocity } from './dealias';
import { findWeather } from './filter';
import { packPlane, unpackPlane, type PackedSweep } from './packedSweep';
import { gridOf, planeOf, slotRays, type RaySlots } from './polar';
import type { PolarGrid } from './sweep';

export interface SweepOrder {
  volumeStart: number;
  cut: Cut;
  /** Given when this cut is the second turn at a tilt, whose echo the first has already sorted. */
  firstTurn?: PackedSweep;
}

function sortEcho(slots: RaySlots, grid: PolarGrid, tiltDeg: number) {
  const reflectivity = planeOf('REF', slots, grid) ?? new Uint8Array(grid.rays * grid.gates);
  const correlation = planeOf('RHO', slots, grid);
  const zdr = planeOf('ZDR', slots, grid);
  const phase = planeOf('PHI', slots, grid);
  const polarimetry = correlation && zdr && phase && { correlation, zdr, phase };
  const weather = findWeather({ ...grid, tiltDeg, reflectivity, polarimetry });
  return {
    weather,
    packed: {
      reflectivity: packPlane(reflectivity),
      correlation: correlation && packPlane(correlation),
      weather: packPlane(weather),
    },
  };
}

const borrowEcho = ({ reflectivity, weather, rays, gates }: PackedSweep) => ({
  weather: unpackPlane({ rays, gates }, weather),
  packed: { reflectivity, correlation: null, weather },
});

/** Grids, filters, unfolds and packs one cut. */
export function buildSweep({ volumeStart, cut, firstTurn }: SweepOrder): PackedSweep {
  const { runs, time, endsVolume } = cut;
  const { rays, gates } = firstTurn ?? gridOf(runs);
  const { tiltDeg } = firstTurn ?? cut;
  const slots = slotRays(runs, rays);
  const { weather, packed } = firstTurn
    ? borrowEcho(firstTurn)
    : sortEcho(slots, { rays, gates }, tiltDeg);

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
    velocity: velocity && packPlane(velocity),
  };
}

export const buildSweepTask = threadTask(__filename, buildSweep);
