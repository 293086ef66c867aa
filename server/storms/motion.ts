import type { Motion } from '../../core/alerts/rules';
import { MINUTE, SECOND } from '../../core/clock';
import { toDegrees, toRadians } from '../../core/geo';
import { clamp, modulo, roundTo } from '../../core/numbers';
import { RADAR_RANGE_KM, type Offset } from '../../core/radar/beam';
import { codeOfValue } from '../../core/radar/codes';
import { GATE_KM, isSameTilt, newestByTilt, type Sweep } from '../radar/sweep';

// Motion is the shift that best lays the echo around a cell over that of an earlier scan
// (Rinehart and Garvey 1978). Unlike a centroid, it does not jump when cells split or merge.

const SCAN_GAP = { least: 2 * MINUTE, best: 6 * MINUTE, most: 20 * MINUTE };
export const LONGEST_SCAN_GAP = SCAN_GAP.most;
const FASTEST_MS = 40;
const LEAST_CORRELATION = 0.45;
const LEAST_ECHO_KM2 = 20;
const ECHO_CODE = codeOfValue('reflectivity', 30);

/** Single cells change too much over a long gap, so a wider pattern is followed. */
const patternReachKm = (gap: number) => Math.round(10 + (2.5 * gap) / MINUTE);

/** The map has 1 km cells, and a margin that holds any pattern under any shift. */
const CENTRE = RADAR_RANGE_KM + 120;
const SIZE = 2 * CENTRE;

/** How far the echo exceeds 30 dBZ. */
function echoMap({ rays, gates, reflectivity }: Sweep): Uint8Array {
  const map = new Uint8Array(SIZE * SIZE);
  // Enough spokes to touch every cell at full range.
  const spokes = 2160;
  for (let spoke = 0; spoke < spokes; spoke++) {
    const start = Math.floor((spoke * rays) / spokes) * gates;
    const azimuth = ((spoke + 0.5) / spokes) * 2 * Math.PI;
    const east = Math.sin(azimuth) * GATE_KM;
    const north = Math.cos(azimuth) * GATE_KM;
    for (let gate = 0; gate < gates; gate += 2) {
      const excess = reflectivity[start + gate]! - ECHO_CODE;
      if (excess <= 0) continue;
      const cell = Math.floor(CENTRE + north * gate) * SIZE + Math.floor(CENTRE + east * gate);
      if (excess > map[cell]!) map[cell] = excess;
    }
  }
  return map;
}

/** Pearson's correlation of a square of `now` with the square of `before` that lies `shift` back. */
function correlation(
  now: Uint8Array,
  before: Uint8Array,
  centre: number,
  reach: number,
  shift: number,
  step: number,
) {
  let [count, sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0, 0];
  for (let row = -reach; row <= reach; row += step) {
    const middle = centre + row * SIZE;
    for (let cell = middle - reach; cell <= middle + reach; cell += step) {
      const a = now[cell]!;
      const b = before[cell - shift]!;
      count++;
      sumA += a;
      sumB += b;
      sumAA += a * a;
      sumBB += b * b;
      sumAB += a * b;
    }
  }
  const echoKm2 = (step * sumA) ** 2 / sumAA;
  const spread = Math.sqrt((count * sumAA - sumA ** 2) * (count * sumBB - sumB ** 2));
  return spread && echoKm2 >= LEAST_ECHO_KM2 ? (count * sumAB - sumA * sumB) / spread : 0;
}

/** Where a parabola through three evenly spaced values peaks, from the middle one. */
const peakOffset = (left: number, middle: number, right: number) =>
  clamp((left - right) / (2 * (left - 2 * middle + right)) || 0, -0.5, 0.5);

function matchPattern(now: Uint8Array, before: Uint8Array, gap: number, at: Offset): Motion | null {
  const centre = Math.floor(CENTRE + at.northKm) * SIZE + Math.floor(CENTRE + at.eastKm);
  const farthestKm = (FASTEST_MS * gap) / SECOND / 1000;
  const fitOf = (east: number, north: number, step = 1) =>
    correlation(now, before, centre, patternReachKm(gap), north * SIZE + east, step);

  function bestAround(from: { east: number; north: number }, reach: number, step: number) {
    let best = { ...from, fit: -1 };
    for (let north = from.north - reach; north <= from.north + reach; north += step) {
      for (let east = from.east - reach; east <= from.east + reach; east += step) {
        const fit = Math.hypot(east, north) > farthestKm ? -1 : fitOf(east, north, step);
        if (fit > best.fit) best = { east, north, fit };
      }
    }
    return best;
  }

  const rough = bestAround({ east: 0, north: 0 }, 2 * Math.floor(farthestKm / 2), 2);
  const { east, north, fit } = bestAround(rough, 2, 1);
  if (fit < LEAST_CORRELATION) return null;
  const eastKm = east + peakOffset(fitOf(east - 1, north), fit, fitOf(east + 1, north));
  const northKm = north + peakOffset(fitOf(east, north - 1), fit, fitOf(east, north + 1));
  return {
    speedMs: roundTo((Math.hypot(eastKm, northKm) * 1000) / (gap / SECOND), 1),
    headingDeg: modulo(Math.round(toDegrees(Math.atan2(eastKm, northKm))), 360),
  };
}

export type MotionField = (at: Offset) => Motion | null;

/** From two whole scans of the lowest tilt. Null without them, or where the echoes do not match. */
export function motionField(sweeps: readonly Sweep[]): MotionField {
  const scans = sweeps.filter(
    (sweep) => !sweep.isSecondTurn && sweep.missingRays < sweep.rays / 20,
  );
  const [newest] = newestByTilt(scans);
  if (!newest) return () => null;
  const [earlier] = scans
    .filter((sweep) => isSameTilt(sweep, newest))
    .map((sweep) => ({ sweep, gap: newest.time - sweep.time }))
    .filter(({ gap }) => gap >= SCAN_GAP.least && gap <= SCAN_GAP.most)
    .sort((a, b) => Math.abs(a.gap - SCAN_GAP.best) - Math.abs(b.gap - SCAN_GAP.best));
  if (!earlier) return () => null;

  let maps: [Uint8Array, Uint8Array] | undefined;
  return (at) => {
    maps ??= [echoMap(newest), echoMap(earlier.sweep)];
    return matchPattern(...maps, earlier.gap, at);
  };
}

/** Where something that was seen at its `time` is at another. */
export function movedTo<Seen extends Offset & { time: number }>(
  seen: Seen,
  motion: Motion | null,
  time: number,
): Seen {
  const km = ((motion?.speedMs ?? 0) * (time - seen.time)) / SECOND / 1000;
  const heading = toRadians(motion?.headingDeg ?? 0);
  const eastKm = seen.eastKm + km * Math.sin(heading);
  return { ...seen, time, eastKm, northKm: seen.northKm + km * Math.cos(heading) };
}
