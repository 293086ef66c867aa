import { BEAM_WIDTH_DEG, beamHeightKm } from '../../core/radar/beam';
import { codeOfValue, MARKS } from '../../core/radar/codes';
import { CELL_SIZES_KM, layersOf } from '../../core/radar/tileWindow';
import { RING_KM, RINGS, type Footprint } from './footprint';
import { meanReflectivity, type TiltPlane } from './resample';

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
// As many as a blend can name, which is more than two volumes hold.
const MAX_TILTS = 2 ** 15 / WHOLE;
const BLENDS_PER_LAYER = RINGS + 1;

/**
 * `blends` has, by layer and ring, the lower tilt's index * WHOLE + the share of the next tilt, or
 * -1 where no beam passed through the layer or on both sides of it. `ringsRead` is by tilt.
 */
function planBlends(tiltsDeg: number[], layers: Layers, hasRing: Uint8Array) {
  const { heightsKm, thicknessKm } = layers;
  const blends = new Int16Array(heightsKm.length * BLENDS_PER_LAYER).fill(-1);
  const ringsRead = tiltsDeg.map(() => new Uint8Array(hasRing.length));
  const heightKmOf = beamHeightKm;
  for (let ring = 0; ring < RINGS; ring++) {
    if (!hasRing[ring]) continue;
    const groundKm = (ring + 0.5) * RING_KM;
    const beamsKm = tiltsDeg.map((tiltDeg) => heightKmOf(groundKm, tiltDeg));
    const reachKm = (thicknessKm + (groundKm * BEAM_WIDTH_DEG * Math.PI) / 180) / 2;
    for (let layer = 0, upper = 0; layer < heightsKm.length; layer++) {
      const heightKm = heightsKm[layer]!;
      while (upper < beamsKm.length && beamsKm[upper]! <= heightKm) upper++;
      const overKm = upper ? heightKm - beamsKm[upper - 1]! : Infinity;
      const underKm = upper < beamsKm.length ? beamsKm[upper]! - heightKm : Infinity;
      const at = layer * BLENDS_PER_LAYER + ring;
      const isBetween =
        overKm + underKm < Infinity &&
        tiltsDeg[upper]! - tiltsDeg[upper - 1]! <= widestStepDeg(tiltsDeg[upper - 1]!);
      if (isBetween) {
        blends[at] = (upper - 1 + overKm / (overKm + underKm)) * WHOLE;
        ringsRead[upper - 1]![ring] = ringsRead[upper]![ring] = 1;
      } else if (Math.min(overKm, underKm) <= reachKm) {
        const nearer = overKm < underKm ? upper - 1 : upper;
        blends[at] = nearer * WHOLE;
        ringsRead[nearer]![ring] = 1;
      }
    }
  }
  return { blends, ringsRead };
}

/** For two beams of which at most one found echo. */
function blendEdge(lower: number, upper: number, share: number): number {
  const nearer = 2 * share < WHOLE ? lower : upper;
  if (nearer < FIRST_VALUE) return nearer;
  if (lower === UNSEEN || upper === UNSEEN || nearer <= FADED) return nearer & ~1;
  return (nearer - (((nearer - FADED) * Math.min(share, WHOLE - share)) >> 8)) & ~1;
}

// The cells at hand. Loops run much faster on arrays whose address is a constant.
const BATCH = 4096;
const BATCH_RINGS = new Uint16Array(BATCH);
const BATCH_TILTS = new Uint8Array(BATCH * (MAX_TILTS + 1));
const BATCH_CODES = new Uint8Array(BATCH);
const BLENDS = new Int16Array(layersOf({ cellKm: CELL_SIZES_KM[0] }) * BLENDS_PER_LAYER);

function blendBatch(firstBlend: number): void {
  for (let cell = 0; cell < BATCH; cell++) {
    const blend = BLENDS[(firstBlend + BATCH_RINGS[cell]!) | 0]!;
    let code = UNSEEN;
    if (blend >= 0) {
      const share = blend & (WHOLE - 1);
      const at = ((blend >> 8) * BATCH + cell) | 0;
      const lower = BATCH_TILTS[at]!;
      const upper = BATCH_TILTS[(at + BATCH) | 0]!;
      // Even codes are whole dBZ, which compress a fifth smaller.
      code =
        lower > NO_ECHO && upper > NO_ECHO
          ? (lower + (((upper - lower) * share + 192) >> 8)) & ~1
          : blendEdge(lower, upper, share);
    }
    BATCH_CODES[cell] = code;
  }
}

/** Reflectivity on layers of a window, between tilts given lowest first, in whole dBZ. */
export function stackTilts(tilts: readonly TiltPlane[], footprint: Footprint, layers: Layers) {
  const { rings } = footprint;
  const area = rings.length;
  const tiltsDeg = tilts.map(({ tiltDeg }) => tiltDeg);
  const { blends, ringsRead } = planBlends(tiltsDeg, layers, footprint.hasRing);
  const flat = new Uint8Array(area * (tilts.length + 1));
  ringsRead.forEach((hasRing, index) => {
    if (!hasRing.includes(1)) return;
    meanReflectivity(tilts[index]!, { ...footprint, hasRing }, flat.subarray(index * area));
  });

  const volume = new Uint8Array(area * layers.heightsKm.length);
  BLENDS.set(blends);
  for (let start = 0; start < area; start += BATCH) {
    const end = Math.min(area, start + BATCH);
    BATCH_RINGS.set(rings.subarray(start, end));
    for (let tilt = 0; tilt <= tilts.length; tilt++) {
      BATCH_TILTS.set(flat.subarray(tilt * area + start, tilt * area + end), tilt * BATCH);
    }
    for (let layer = 0; layer < layers.heightsKm.length; layer++) {
      blendBatch(layer * BLENDS_PER_LAYER);
      volume.set(BATCH_CODES.subarray(0, end - start), layer * area + start);
    }
  }
  return volume;
}
