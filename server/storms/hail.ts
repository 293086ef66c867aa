import { DETECTION_RANGE_KM, hailSeverity } from '../../core/alerts/rules';
import type { RadarSite } from '../../core/api/radar';
import { modulo } from '../../core/numbers';
import {
  BEAM_WIDTH_DEG,
  beamHeightKm,
  pointAt,
  slantOverKm,
  type Offset,
} from '../../core/radar/beam';
import { codeOfValue, valueOfCode } from '../../core/radar/codes';
import { GATE_KM, isSameTilt, type Sweep } from '../radar/sweep';
import { groundHeightM } from '../terrain/elevation';
import type { Isotherms } from './isotherms';
import { hailEnergy, layerWeight, meshMm } from './mesh';
import { offsetAlong } from './offsets';
import { PointSet } from './pointSet';

// Columns stand on a polar grid of the ground.
const RAYS = 720;
const RING_KM = GATE_KM;
const RINGS = DETECTION_RANGE_KM / RING_KM;
const groundKmOf = (ring: number) => (ring + 0.5) * RING_KM;

/** Heavy rain alone gives a MESH of up to 12 mm. */
const LEAST_PEAK_MM = 15;
const LEAST_MEAN_MM = 11;
const MEAN_WIDTH_KM = 2.5;
const PEAK_WIDTH_KM = 6;
const CORE_SPACING_KM = 5;
/** Small hail this near a stronger core is its fringe. */
const FRINGE_KM = 10;
/** Hail falls only if 45 dBZ stands this far above freezing (Waldvogel et al. 1979). */
const LEAST_RISE_KM = 1.4;
/** Clutter that passed the filter stays below this height over the radar, or over its mountain. */
const LEAST_TOP_KM = 3;

const codeOf = (dbz: number) => codeOfValue('reflectivity', dbz);
const [STORM_CODE, RAIN_CODE, HAIL_CODE] = [codeOf(30), codeOf(40), codeOf(45)];
const ENERGY = Float32Array.from({ length: 256 }, (_, code) =>
  hailEnergy(valueOfCode('reflectivity', code) ?? 0),
);

export interface HailCore extends Offset {
  sizeMm: number;
  /** When the newest sweep through the core ended. */
  time: number;
}

/** Repeats of a low tilt are left out: by then the storm has moved from under its top. */
const firstOfEachTilt = (sweeps: readonly Sweep[]) =>
  sweeps
    .filter((sweep) => {
      const turns = sweeps.filter((other) => isSameTilt(sweep, other));
      return sweep === turns.sort((a, b) => a.missingRays - b.missingRays)[0];
    })
    .sort((a, b) => a.tiltDeg - b.tiltDeg);

/** No scan pattern leaves a wider gap, so a wider one is a lost sweep and is not filled. */
const WIDEST_GAP_DEG = 5;

/** A tilt stands for the air up to halfway to its neighbour, or to its own edge if it has none. */
const reachDeg = (sweep: Sweep, neighbour?: Sweep) =>
  Math.min(
    neighbour ? Math.abs(neighbour.tiltDeg - sweep.tiltDeg) : BEAM_WIDTH_DEG,
    WIDEST_GAP_DEG,
  ) / 2;

const gateOver = ({ tiltDeg }: Sweep, ring: number) =>
  Math.floor(slantOverKm(groundKmOf(ring), tiltDeg) / GATE_KM);

const rayStart = ({ rays, gates }: Sweep, ray: number) => Math.floor((ray * rays) / RAYS) * gates;

function severeHailIndex(tilts: Sweep[], antennaKm: number, isotherms: Isotherms): Float32Array {
  const index = new Float32Array(RAYS * RINGS);
  const gates = new Int32Array(RINGS);
  const weights = new Float32Array(RINGS);
  tilts.forEach((sweep, level) => {
    const { tiltDeg, reflectivity } = sweep;
    const lowerDeg = tiltDeg - reachDeg(sweep, tilts[level - 1]);
    const above = tilts[level + 1];
    // The top tilt claims no air that the next would take back, or an early size would overshoot.
    const upperDeg =
      tiltDeg + Math.min(reachDeg(sweep, above), above ? Infinity : tiltDeg - lowerDeg);
    let endRing = 0;
    for (; endRing < RINGS && gateOver(sweep, endRing) < sweep.gates; endRing++) {
      const km = groundKmOf(endRing);
      const depthKm = beamHeightKm(km, upperDeg) - beamHeightKm(km, lowerDeg);
      gates[endRing] = gateOver(sweep, endRing);
      weights[endRing] = layerWeight(antennaKm + beamHeightKm(km, tiltDeg), depthKm, isotherms);
    }
    let firstRing = 0;
    while (firstRing < endRing && !weights[firstRing]) firstRing++;
    for (let ray = 0; ray < RAYS; ray++) {
      const start = rayStart(sweep, ray);
      for (let ring = firstRing; ring < endRing; ring++) {
        const code = reflectivity[start + gates[ring]!]!;
        if (code > RAIN_CODE) index[ray * RINGS + ring]! += ENERGY[code]! * weights[ring]!;
      }
    }
  });
  return index;
}

/** MESH over a square of the ground. */
function sizesAround(index: Float32Array, ray: number, ring: number, widthKm: number) {
  const rayKm = (2 * Math.PI * groundKmOf(ring)) / RAYS;
  const across = Math.min(RAYS / 8, Math.max(1, Math.floor(widthKm / 2 / rayKm)));
  const along = Math.floor(widthKm / 2 / RING_KM);
  let [total, count, peakMm] = [0, 0, 0];
  for (let turn = -across; turn <= across; turn++) {
    const start = modulo(ray + turn, RAYS) * RINGS;
    // Far out a ray is almost as wide as the square, and its neighbours count only in part.
    const share = Math.min(1, widthKm / 2 / rayKm + 0.5 - Math.abs(turn));
    for (let at = Math.max(0, ring - along); at <= Math.min(RINGS - 1, ring + along); at++) {
      const sizeMm = meshMm(index[start + at]!);
      total += share * sizeMm;
      count += share;
      peakMm = Math.max(peakMm, sizeMm);
    }
  }
  return { meanMm: total / count, peakMm };
}

interface Candidate {
  core: HailCore;
  meanMm: number;
}

/** Every stronger crest counts, kept or not, which drops the flanks of a wide core. */
function summitsOf(candidates: Candidate[]): HailCore[] {
  const stronger = new PointSet();
  return candidates
    .sort((a, b) => b.meanMm - a.meanMm)
    .flatMap(({ core }) => {
      const spacingKm = hailSeverity(core.sizeMm) === 'low' ? FRINGE_KM : CORE_SPACING_KM;
      const isFlank = stronger.hasWithin(spacingKm, core);
      stronger.add(core);
      return isFlank ? [] : core;
    });
}

/** The hail cores in the sweeps of one volume, whole or not. */
export function findHail(
  sweeps: readonly Sweep[],
  site: RadarSite,
  isotherms: Isotherms,
): HailCore[] {
  const antennaKm = site.altitudeM / 1000;
  const tilts = firstOfEachTilt(sweeps);
  const index = severeHailIndex(tilts, antennaKm, isotherms);
  const leastTopKm = Math.max(LEAST_TOP_KM, isotherms.freezingKm + LEAST_RISE_KM - antennaKm);

  function coreAt(ray: number, ring: number): Candidate[] {
    const { meanMm } = sizesAround(index, ray, ring, MEAN_WIDTH_KM);
    if (meanMm < LEAST_MEAN_MM) return [];
    const reaching = (code: number) =>
      tilts.filter((sweep) => {
        const gate = gateOver(sweep, ring);
        return gate < sweep.gates && sweep.reflectivity[rayStart(sweep, ray) + gate]! >= code;
      });
    const top = reaching(HAIL_CODE).at(-1);
    const km = groundKmOf(ring);
    if (!top || reaching(STORM_CODE).length < 2) return [];
    const topKm = beamHeightKm(km, top.tiltDeg + BEAM_WIDTH_DEG / 2);
    const at = offsetAlong(ray, RAYS, km);
    if (topKm < leastTopKm) return [];
    if (antennaKm + topKm - groundHeightM(pointAt(site, at)) / 1000 < LEAST_TOP_KM) return [];
    const sizeMm = Math.round(sizesAround(index, ray, ring, PEAK_WIDTH_KM).peakMm);
    return [{ meanMm, core: { ...at, sizeMm, time: top.time } }];
  }

  const candidates: Candidate[] = [];
  for (let column = 1; column < index.length - 1; column++) {
    const here = index[column]!;
    const isCrest = here > index[column - 1]! && here >= index[column + 1]!;
    if (isCrest && meshMm(here) >= LEAST_PEAK_MM) {
      candidates.push(...coreAt(Math.floor(column / RINGS), column % RINGS));
    }
  }
  return summitsOf(candidates);
}
