import { rankOf, type Severity } from '../../core/alerts/rules';
import { toRadians } from '../../core/geo';
import { modulo } from '../../core/numbers';
import { BEAM_WIDTH_DEG, slantOverKm, type Offset } from '../../core/radar/beam';
import { codeOfValue } from '../../core/radar/codes';
import { GATE_KM, newestByTilt, type Sweep } from '../radar/sweep';
import { findCouplets, strengthOf, type Couplet, type SearchedSweep } from './couplets';
import { movedTo, type MotionField } from './motion';
import { kmBetween, strongestApart } from './offsets';
import { rayWidthKm } from './shear';

/** A vortex through several tilts, placed at its base. Heights are above the antenna. */
export interface Circulation extends Offset {
  severity: Severity;
  baseKm: number;
  depthKm: number;
  tilts: number;
  deltaV: number;
  time: number;
}

/** A mesocyclone (Stumpf et al. 1998). */
const MESOCYCLONE = { depthKm: 3, baseKm: 5 };
/** Low-topped storms and squall lines make tornadoes from vortices too shallow for that. */
const LOW_VORTEX = { peakMs: 36, shear: 10, depthKm: 1, baseKm: 1.5 };
// Rotational speeds of about 35 and 45 knots.
const MODERATE_MS = 35;
const STRONG_MS = 46;
const LOW_LEVEL_KM = 2.5;

const LEAST_TILTS = 3;
/** From here out a sparse scan's third tilt passes over the storm, so two separate beams will do. */
const TWO_TILT_RANGE_KM = 150;
const LEAN_KM = { least: 2.5, most: 6 };
const CIRCULATION_SPACING_KM = 8;
/** Shear aloft that is this near a stronger circulation is the top of the same one. */
const SAME_UPDRAFT_KM = 15;

const PARENT = { code: codeOfValue('reflectivity', 40), withinKm: 7, areaKm2: 10 };

const rangeOf = ({ eastKm, northKm }: Offset) => Math.hypot(eastKm, northKm);

function hasStormAt(sweep: Sweep, at: Offset): boolean {
  const { rays, gates, reflectivity } = sweep;
  const ray = Math.floor((Math.atan2(at.eastKm, at.northKm) / (2 * Math.PI)) * rays);
  const gate = Math.floor(slantOverKm(rangeOf(at), sweep.tiltDeg) / GATE_KM);
  const across = Math.ceil(PARENT.withinKm / rayWidthKm(sweep, gate));
  const along = PARENT.withinKm / GATE_KM;
  let count = 0;
  for (let turn = -across; turn <= across; turn++) {
    const start = modulo(ray + turn, rays) * gates;
    for (let i = Math.max(0, gate - along); i < Math.min(gates, gate + along); i++) {
      if (reflectivity[start + i]! >= PARENT.code) count++;
    }
  }
  return count * GATE_KM * rayWidthKm(sweep, gate) >= PARENT.areaKm2;
}

/** Follows a couplet up through the tilts above it, of which one at a time may miss it. */
function stackOn(
  base: Couplet,
  levelsAbove: Couplet[][],
  atBaseTime: (couplet: Couplet) => Offset,
) {
  const stack = [base];
  let [top, misses] = [base, 0];
  for (const level of levelsAbove) {
    const [next] = level
      .filter((couplet) => {
        const leanKm = LEAN_KM.least + Math.abs(couplet.heightKm - top.heightKm);
        return kmBetween(atBaseTime(couplet), atBaseTime(top)) <= Math.min(leanKm, LEAN_KM.most);
      })
      .sort((a, b) => b.shear - a.shear);
    misses = next ? 0 : misses + 1;
    if (misses > 1) break;
    if (next) stack.push((top = next));
  }
  return stack;
}

/** Null for a stack that is too weak or shallow to count. */
function severityOf(stack: Couplet[], baseKm: number, depthKm: number): Severity | null {
  const peakMs = Math.max(...stack.map(strengthOf));
  const tightAndLow = stack.filter(
    ({ heightKm, shear }) => heightKm <= LOW_LEVEL_KM && shear >= LOW_VORTEX.shear,
  );
  const isShapedLike = (kind: typeof MESOCYCLONE) =>
    depthKm >= kind.depthKm && baseKm <= kind.baseKm;
  const isLowVortex =
    isShapedLike(LOW_VORTEX) && tightAndLow.length > 0 && peakMs >= LOW_VORTEX.peakMs;
  if (!isShapedLike(MESOCYCLONE) && !isLowVortex) return null;
  if (tightAndLow.some((couplet) => strengthOf(couplet) >= STRONG_MS)) return 'high';
  return peakMs >= (baseKm <= LOW_LEVEL_KM ? MODERATE_MS : STRONG_MS) ? 'moderate' : 'low';
}

/** Uses the newest sweep of each tilt, so a vortex that tightens shows on the first sweep to see it. */
export function findRotation(
  sweeps: readonly SearchedSweep[],
  motionAt: MotionField,
): Circulation[] {
  const tilts = newestByTilt(sweeps.filter(({ velocity }) => velocity));
  const levels = tilts.map((sweep) => sweep.couplets ?? findCouplets(sweep));

  function circulationOn(base: Couplet, level: number) {
    // Most couplets stand alone, and are not worth the search for their motion.
    const above = levels.slice(level + 1, level + 3).flat();
    if (!above.some((other) => kmBetween(other, base) < SAME_UPDRAFT_KM)) return [];
    const motion = motionAt(base);
    const stack = stackOn(base, levels.slice(level + 1), (seen) =>
      movedTo(seen, motion, base.time),
    );
    const { eastKm, northKm, heightKm: baseKm, time } = base;
    const beamKm = rangeOf(base) * toRadians(BEAM_WIDTH_DEG);
    const riseKm = Math.max(...stack.map(({ heightKm }) => heightKm)) - baseKm;
    if (stack.length < LEAST_TILTS && (rangeOf(base) < TWO_TILT_RANGE_KM || riseKm < 0.8 * beamKm))
      return [];

    const depthKm = riseKm + beamKm;
    const severity = severityOf(stack, baseKm, depthKm);
    // Clutter can be as strong as a storm, but not on as many tilts.
    const stormTilts = tilts.filter((sweep) => hasStormAt(sweep, base)).length;
    if (!severity || stormTilts < Math.min(LEAST_TILTS, stack.length)) return [];

    const deltaV = Math.max(...stack.map((couplet) => couplet.deltaV));
    const found = { eastKm, northKm, severity, baseKm, depthKm, tilts: stack.length, deltaV, time };
    const totalShear = stack.reduce((total, { shear }) => total + shear, 0);
    return [{ found, weight: rankOf(severity) * 1e4 + totalShear }];
  }

  return strongestApart(
    levels.flatMap((couplets, level) => couplets.flatMap((base) => circulationOn(base, level))),
    ({ weight }) => weight,
    (a, b) =>
      kmBetween(a.found, b.found) <
      (b.found.baseKm > LOW_LEVEL_KM ? SAME_UPDRAFT_KM : CIRCULATION_SPACING_KM),
  ).map(({ found }) => found);
}
