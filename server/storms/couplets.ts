import { DETECTION_RANGE_KM } from '../../core/alerts/rules';
import { clamp } from '../../core/numbers';
import { gateGroundKm, gateHeightKm, type Offset } from '../../core/radar/beam';
import { FIRST_VALUE } from '../../core/radar/codes';
import { threadTask } from '../platform/threads';
import { GATE_KM, type Sweep } from '../radar/sweep';
import { offsetAlong } from './offsets';
import { PointSet } from './pointSet';
import { azimuthalShear, medianVelocity, raysSpanning, type VelocityField } from './shear';

/** Inbound and outbound wind side by side, on one tilt. */
export interface Couplet extends Offset {
  /** Above the antenna. */
  heightKm: number;
  /** In m/s per km. */
  shear: number;
  /** Outbound less inbound, in m/s. */
  deltaV: number;
  time: number;
}

/** A sweep serves for minutes, so a caller may keep its couplets and hand them back. */
export type SearchedSweep = Sweep & { couplets?: Couplet[] };

const NEAREST_KM = 5;
const HIGHEST_KM = 10;
/** With the next, rank 5 of Stumpf et al. (1998): the weakest mesocyclone. */
const LEAST_SHEAR = 6;
const LEAST_DELTA_V = 30;
const REACH_ACROSS_KM = 3.5;
const REACH_ALONG_GATES = 5;
const COUPLET_SPACING_KM = 3;
/** Shear that runs on this far along the beam is a front, not a vortex. */
const LONGEST_KM = 10;
const SHARPEST_PEAK_MS = 15;
const ROUGH_MS = 8;
const MOST_ROUGH_SHARE = 0.2;

/** How far a range is from 100 to 200 km, over which the widening beam blurs a vortex. */
const blurAt = (rangeKm: number) => clamp(rangeKm / 100 - 1, 0, 1);

/** What a measured difference would be near the radar (Stumpf et al. 1998). */
export const strengthOf = ({ deltaV, eastKm, northKm }: Couplet): number =>
  deltaV / (1 - 0.25 * blurAt(Math.hypot(eastKm, northKm)));

interface Peak extends Offset {
  ray: number;
  gate: number;
  shear: number;
}

const slantKmOf = (gate: number) => (gate + 0.5) * GATE_KM;

function shearPeaks(field: VelocityField, tiltDeg: number): Peak[] {
  const { rays, gates } = field;
  const firstGate = NEAREST_KM / GATE_KM;
  let endGate = Math.min(gates - REACH_ALONG_GATES, DETECTION_RANGE_KM / GATE_KM);
  while (gateHeightKm(slantKmOf(endGate), tiltDeg) > HIGHEST_KM) endGate--;

  const leastShear = Float64Array.from(
    { length: gates },
    (_, gate) => LEAST_SHEAR * (1 - 0.5 * blurAt(slantKmOf(gate))),
  );
  const shearAt = azimuthalShear;
  const peaks: Peak[] = [];
  for (let ray = 0; ray < rays; ray++) {
    // The fit spans three gates, so every other one is enough.
    for (let gate = firstGate; gate < endGate; gate += 2) {
      const shear = shearAt(field, ray, gate);
      if (shear < leastShear[gate]!) continue;
      const groundKm = gateGroundKm(slantKmOf(gate), tiltDeg);
      peaks.push({ ray, gate, shear, ...offsetAlong(ray, rays, groundKm) });
    }
  }
  const kept = new PointSet();
  return peaks
    .sort((a, b) => b.shear - a.shear)
    .filter((peak) => {
      const isApart = !kept.hasWithin(COUPLET_SPACING_KM, peak);
      if (isApart) kept.add(peak);
      return isApart;
    });
}

/** The filled gates around a peak, arc by arc, each in clockwise order. */
function arcsAround(field: VelocityField, { ray, gate }: Peak) {
  const { rays, gates, velocity } = field;
  const reach = raysSpanning(field, gate, REACH_ACROSS_KM);
  const arcs = [];
  for (let along = gate - REACH_ALONG_GATES; along <= gate + REACH_ALONG_GATES; along++) {
    const arc = [];
    for (let side = -reach; side <= reach; side++) {
      const at = ((ray + side + rays) % rays) * gates + along;
      if (velocity[at]! >= FIRST_VALUE) arc.push({ side, at, speed: velocity[at]! });
    }
    arcs.push(arc);
  }
  return arcs;
}

/** The range of speeds along an arc if no step is taken to be a fold. */
function refoldedSpan(arc: { speed: number }[], nyquistMs: number): number {
  let [speed, least, most] = [0, 0, 0];
  for (let i = 1; i < arc.length; i++) {
    const step = arc[i]!.speed - arc[i - 1]!.speed;
    speed += step - 2 * nyquistMs * Math.round(step / (2 * nyquistMs));
    least = Math.min(least, speed);
    most = Math.max(most, speed);
  }
  return most - least;
}

function lengthKm(field: VelocityField, { ray, gate, shear }: Peak): number {
  const holds = (at: number) =>
    at > 0 && at < field.gates - 1 && azimuthalShear(field, ray, at) >= shear / 2;
  let [near, far] = [gate, gate];
  while (holds(near - 1)) near--;
  while (holds(far + 1)) far++;
  return (far - near + 1) * GATE_KM;
}

/** The median shaves off a peak that is one ray wide. Three gates along the ray can vouch for it. */
function unblurred(median: number, measured: Uint8Array, at: number): number {
  const [least = 0, middle = 0] = measured.slice(at - 1, at + 2).sort();
  return least >= FIRST_VALUE && Math.abs(middle - median) <= SHARPEST_PEAK_MS ? middle : median;
}

/** Null where the shear comes from noise, a wrongly unfolded patch or a front. */
function deltaVAt(
  peak: Peak,
  field: VelocityField,
  measured: Uint8Array,
  nyquistMs: number | null,
) {
  const arcs = arcsAround(field, peak);
  let [inbound, outbound, count, rough] = [Infinity, -Infinity, 0, 0];
  for (const arc of arcs) {
    for (const { side, at, speed } of arc) {
      const peakSpeed = unblurred(speed, measured, at);
      if (side <= 0) inbound = Math.min(inbound, peakSpeed);
      if (side >= 0) outbound = Math.max(outbound, peakSpeed);
      if (measured[at]! >= FIRST_VALUE && Math.abs(measured[at]! - speed) > ROUGH_MS) rough++;
      count++;
    }
  }
  const deltaV = outbound - inbound;
  // A wrong fold is one clean step in smooth wind. A vortex's wind also falls off on either side.
  const isFold = !!nyquistMs && arcs.every((arc) => refoldedSpan(arc, nyquistMs) < deltaV / 3);
  const isNoise = rough > MOST_ROUGH_SHARE * count;
  return isFold || isNoise || lengthKm(field, peak) > LONGEST_KM ? null : deltaV;
}

export function findCouplets(sweep: Sweep): Couplet[] {
  const { rays, gates, velocity, reflectivity, tiltDeg, nyquistMs, time } = sweep;
  if (!velocity) return [];
  const field = medianVelocity({ rays, gates, velocity }, reflectivity);
  return shearPeaks(field, tiltDeg)
    .map((peak): Couplet => {
      const { eastKm, northKm, shear, gate } = peak;
      const deltaV = deltaVAt(peak, field, velocity, nyquistMs) ?? 0;
      const heightKm = gateHeightKm(slantKmOf(gate), tiltDeg);
      return { eastKm, northKm, heightKm, shear, deltaV, time };
    })
    .filter((couplet) => strengthOf(couplet) >= LEAST_DELTA_V);
}

export const findCoupletsTask = threadTask(__filename, findCouplets);
