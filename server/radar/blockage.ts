import { LRUCache } from 'lru-cache';
import type { RadarSite } from '../../core/api/radar';
import { destination } from '../../core/geo';
import { RADAR_RANGE_KM, slantOverKm, tiltTowardDeg } from '../../core/radar/beam';
import { MARKS } from '../../core/radar/codes';
import { threadTask, type Threads } from '../platform/threads';
import { groundHeightM } from '../terrain/elevation';
import { GATE_KM, KINDS, type PolarGrid } from './sweep';

const { NO_ECHO, UNSEEN } = MARKS;
const { WEATHER, BLOCKED } = KINDS;

type Antenna = Pick<RadarSite, 'lat' | 'lon' | 'altitudeM'>;

/** A stretch of ground that rises over all before it. */
export type Rise = { km: number; tiltDeg: number };
/** By degree of azimuth, nearest first. */
export type Skyline = Rise[][];

// The bundled ground has cells of 4 km, which cannot tell a radar's own hill from the next.
const NEAREST_KM = 6;
const stepKmAt = (km: number) => (km < 60 ? 2 : 4);
// Radars on mountains look down to -0.2°.
const LOWEST_TILT_DEG = -0.3;

export function risesToward(antenna: Antenna, degree: number, heightM = groundHeightM): Rise[] {
  const rises = [];
  let highestDeg = LOWEST_TILT_DEG;
  for (let km = NEAREST_KM; km < RADAR_RANGE_KM; km += stepKmAt(km)) {
    const riseM = heightM(destination(antenna, degree + 0.5, km)) - antenna.altitudeM;
    // Sweeps are named in tenths of a degree, so finer rises decide nothing.
    const tiltDeg = Math.floor(10 * tiltTowardDeg(km, riseM / 1000)) / 10;
    if (tiltDeg > highestDeg) rises.push({ km, tiltDeg: (highestDeg = tiltDeg) });
  }
  return rises;
}

export const surveySkyline = (antenna: Antenna, heightM?: typeof groundHeightM): Skyline =>
  Array.from({ length: 360 }, (_, degree) => risesToward(antenna, degree, heightM));

const surveySkylineTask = threadTask(__filename, surveySkyline);

const skylines = new LRUCache<string, Skyline, () => Promise<Skyline>>({
  max: 400,
  fetchMethod: (_key, _stale, { context: survey }) => survey(),
});

export const skylineOf = (threads: Threads, { lat, lon, altitudeM }: Antenna): Promise<Skyline> =>
  skylines.forceFetch([lat, lon, altitudeM].join(), {
    context: () => threads.run(surveySkylineTask, { lat, lon, altitudeM }),
  });

/** By degree of azimuth: the gate where the ground meets the beam's centre, and so takes half of it. */
export const shadowOf = (skyline: Skyline, tiltDeg: number): Float32Array =>
  Float32Array.from(skyline, (rises) => {
    const rise = rises.find((one) => one.tiltDeg >= tiltDeg);
    return rise ? Math.floor(slantOverKm(rise.km, tiltDeg) / GATE_KM) : Infinity;
  });

/** Marks the gates in a shadow, but for those where weather shows all the same. */
export function markBlocked(weather: Uint8Array, { rays, gates }: PolarGrid, shadow: Float32Array) {
  for (let ray = 0; ray < rays; ray++) {
    const first = Math.min(gates, shadow[Math.floor((ray * 360) / rays)]!) | 0;
    for (let at = ray * gates + first; at < (ray + 1) * gates; at++) {
      if (weather[at] !== WEATHER) weather[at] = BLOCKED;
    }
  }
}

/** A blocked beam's finding nothing says nothing. Its echo stays as it is. */
export function withBlockedUnseen(plane: Uint8Array, weather: Uint8Array): Uint8Array {
  for (let at = weather.indexOf(BLOCKED); at >= 0 && at < plane.length; at++) {
    if (weather[at] === BLOCKED && plane[at] === NO_ECHO) plane[at] = UNSEEN;
  }
  return plane;
}
