import { BEAM_WIDTH_DEG, beamHeightKm } from '../../core/radar/beam';
import { codeOfValue, MARKS } from '../../core/radar/codes';
import { meanReflectivity, RING_KM, RINGS, type Footprint, type TiltPlane } from './resample';

const { FIRST_VALUE, NO_ECHO, UNSEEN } = MARKS;

export interface Layers {
  /** The centre of each, above the antenna, rising. */
  heightsKm: readonly number[];
  thicknessKm: number;
}

// Scan plans step by up to a third of the tilt. A wider gap is a lost sweep, and stays unseen.
const widestStepDeg = (lowerDeg: number) => 1.25 + 0.55 * Math.max(0, lowerDeg - 1);
// Echo fades toward this on its way to a beam that saw nothing.
const FADED = codeOfValue('reflectivity', 0);
const WHOLE = 256;

/**
 * For each ring and layer: the lower tilt's index * WHOLE + the share that the next tilt has.
 * It is -1 where no beam passed through the layer or on both sides of it.
 */
function planBlends(tiltsDeg: number[], layers: Layers, isUsed: Uint8Array): Int16Array {
  const { heightsKm, thicknessKm } = layers;
  const plan = new Int16Array(heightsKm.length * (RINGS + 1)).fill(-1);
  for (let ring = 0; ring < RINGS; ring++) {
    if (!isUsed[ring]) continue;
    const groundKm = (ring + 0.5) * RING_KM;
    const beamsKm = tiltsDeg.map((tiltDeg) => beamHeightKm(groundKm, tiltDeg));
    const reachKm = (thicknessKm + (groundKm * BEAM_WIDTH_DEG * Math.PI) / 180) / 2;
    for (let layer = 0, upper = 0; layer < heightsKm.length; layer++) {
      const heightKm = heightsKm[layer]!;
      while (upper < beamsKm.length && beamsKm[upper]! <= heightKm) upper++;
      const overKm = upper ? heightKm - beamsKm[upper - 1]! : Infinity;
      const underKm = upper < beamsKm.length ? beamsKm[upper]! - heightKm : Infinity;
      const at = layer * (RINGS + 1) + ring;
      const isBetween =
        overKm + underKm < Infinity &&
        tiltsDeg[upper]! - tiltsDeg[upper - 1]! <= widestStepDeg(tiltsDeg[upper - 1]!);
      if (isBetween) plan[at] = (upper - 1 + overKm / (overKm + underKm)) * WHOLE;
      else if (Math.min(overKm, underKm) <= reachKm) {
        plan[at] = (overKm < underKm ? upper - 1 : upper) * WHOLE;
      }
    }
  }
  return plan;
}

/** For two beams of which at most one found echo. */
function blendEdge(lower: number, upper: number, share: number): number {
  const nearer = 2 * share < WHOLE ? lower : upper;
  if (nearer < FIRST_VALUE) return nearer;
  if (lower === UNSEEN || upper === UNSEEN || nearer <= FADED) return nearer & ~1;
  return (nearer - (((nearer - FADED) * Math.min(share, WHOLE - share)) >> 8)) & ~1;
}

/** Reflectivity on layers of a window, between tilts given lowest first, in whole dBZ. */
export function stackTilts(tilts: readonly TiltPlane[], footprint: Footprint, layers: Layers) {
  const { rings } = footprint;
  const area = rings.length;
  const flat = new Uint8Array(area * (tilts.length + 1));
  tilts.forEach((tilt, index) => flat.set(meanReflectivity(tilt, footprint), index * area));
  const isUsed = new Uint8Array(RINGS + 1);
  for (let cell = 0; cell < area; cell++) isUsed[rings[cell]!] = 1;
  const tiltsDeg = tilts.map(({ tiltDeg }) => tiltDeg);
  const plan = planBlends(tiltsDeg, layers, isUsed);

  const volume = new Uint8Array(area * layers.heightsKm.length);
  layers.heightsKm.forEach((_, layer) => {
    const blends = plan.subarray(layer * (RINGS + 1));
    fillLayer(volume.subarray(layer * area, (layer + 1) * area), flat, rings, blends);
  });
  return volume;
}

function fillLayer(cells: Uint8Array, flat: Uint8Array, rings: Uint16Array, blends: Int16Array) {
  const area = cells.length;
  for (let cell = 0; cell < area; cell++) {
    const blend = blends[rings[cell]!]!;
    if (blend < 0) continue;
    const share = blend & (WHOLE - 1);
    const at = (blend >> 8) * area + cell;
    const lower = flat[at]!;
    const upper = flat[at + area]!;
    // Even codes are whole dBZ, which compress a fifth smaller.
    cells[cell] =
      lower > NO_ECHO && upper > NO_ECHO
        ? (lower + (((upper - lower) * share + 192) >> 8)) & ~1
        : blendEdge(lower, upper, share);
  }
}
