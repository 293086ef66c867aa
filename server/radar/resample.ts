import { slantOverKm } from '../../core/radar/beam';
import { MARKS, SCALES } from '../../core/radar/codes';
import { RING_KM, RINGS, type Footprint } from './footprint';
import { GATE_KM, MAX_GATES, MAX_RAYS, type PolarGrid } from './sweep';

const { FIRST_VALUE, NO_ECHO, UNSEEN } = MARKS;

export interface TiltPlane extends PolarGrid {
  tiltDeg: number;
  codes: Uint8Array;
}

/** The gate over each wanted ring; -1 for the others, and where the beam has ended. */
function gatesByRing({ gates, tiltDeg }: TiltPlane, hasRing: Uint8Array): Int16Array {
  const [slantKmOf, ringKm, gateKm] = [slantOverKm, RING_KM, GATE_KM];
  const table = new Int16Array(RINGS + 1).fill(-1);
  for (let ring = 0; ring < table.length - 1; ring++) {
    if (!hasRing[ring]) continue;
    const gate = slantKmOf((ring + 0.5) * ringKm, tiltDeg) / gateKm;
    if (gate >= gates) break;
    table[ring] = gate;
  }
  return table;
}

/** Each cell takes the gate over its centre, unchanged. */
export function nearestGates(plane: TiltPlane, { rings, turns, hasRing }: Footprint): Uint8Array {
  const { rays, gates, codes } = plane;
  const gateAt = gatesByRing(plane, hasRing);
  const cells = new Uint8Array(rings.length);
  for (let cell = 0; cell < cells.length; cell++) {
    const gate = gateAt[rings[cell]!]!;
    if (gate >= 0) cells[cell] = codes[((turns[cell]! * rays) | 0) * gates + gate]!;
  }
  return cells;
}

// A mean of dBZ would wear small cores down, and a mean of Z would swell them: Z^0.4 lies between.
const CODES_PER_LOG = (10 * SCALES.reflectivity.codesPerUnit) / (0.4 * Math.LN10);
const strengthOf = (code: number) => Math.exp(code / CODES_PER_LOG);
const MIN_ECHO_SHARE = 0.25;
// A hair less, so that echo enough to show among empty gates also shows among unseen ones.
const MIN_SEEN_SHARE = MIN_ECHO_SHARE - 1e-9;

// A cell is at most 16 gates deep, whose strengths sum to under 2^21. So the same sum counts the
// empty gates in its next five bits, and the unseen ones above those.
const EMPTY_BIT = 21;
const ONE_EMPTY = 1 << EMPTY_BIT;
const FOUR_EMPTY = NO_ECHO * 0x01010101;
const TERMS = new Float64Array(256).map((_, code) => strengthOf(code));
TERMS[NO_ECHO] = ONE_EMPTY;
TERMS[UNSEEN] = ONE_EMPTY << 5;

const FLOAT = new Float32Array(1);
const FLOAT_BITS = new Int32Array(FLOAT.buffer);
const NEXT_CODE_FROM = new Float64Array(256).map((_, code) => strengthOf(code + 0.5));
const CODE_BY_LEADING_BITS = new Uint8Array(2 ** 13).map((_, bits) => {
  FLOAT_BITS[0] = (bits << 18) - 1;
  return Math.max(FIRST_VALUE, Math.log(FLOAT[0]!) * CODES_PER_LOG + 0.5);
});

/** Without a logarithm: a float's leading bits give the nearest code or the one below it. */
function codeOfStrength(strength: number): number {
  FLOAT[0] = strength;
  const code = CODE_BY_LEADING_BITS[FLOAT_BITS[0]! >> 18]!;
  return code + +(strength >= NEXT_CODE_FROM[code]!);
}

// Near the radar a cell takes in no wider an angle than this.
const WIDEST_DEG = 30;
// So many rays are repeated on each side of north, which spares the loop from wrapping.
const SPARE_RAYS = (MAX_RAYS * WIDEST_DEG) / 360 / 2 + 1;

// The tilt at hand. Loops run much faster on arrays whose address is a constant.
const CODES = new Uint8Array((MAX_RAYS + 2 * SPARE_RAYS) * MAX_GATES);
const CODES_VIEW = new DataView(CODES.buffer);
const FIRST_GATES = new Int16Array(RINGS + 1);
const WIDTHS = new Float64Array(RINGS);

function sumAlong(at: number, count: number): number {
  if (count === 1) return TERMS[CODES[at]!]!;
  let sum = 0;
  let gate = 0;
  for (; gate + 4 <= count; gate += 4) {
    const four = CODES_VIEW.getInt32((at + gate) | 0, true);
    sum +=
      four === FOUR_EMPTY
        ? 4 * ONE_EMPTY
        : TERMS[four & 255]! +
          TERMS[(four >> 8) & 255]! +
          (TERMS[(four >> 16) & 255]! + TERMS[four >>> 24]!);
  }
  for (; gate < count; gate++) sum += TERMS[CODES[(at + gate) | 0]!]!;
  return sum;
}

function fillMeans(cells: Uint8Array, footprint: Footprint, grid: PolarGrid): void {
  const { rings, turns } = footprint;
  const [rays, gates, depth] = [grid.rays | 0, grid.gates | 0, (footprint.cellKm / GATE_KM) | 0];
  for (let cell = 0; cell < rings.length; cell++) {
    const ring = rings[cell]!;
    const firstGate = FIRST_GATES[ring]!;
    if (firstGate < 0) continue;
    const count = Math.min(depth, gates - firstGate);
    const width = WIDTHS[ring]!;
    // A turn is added, so that the rays west of north are not negative.
    const from = (turns[cell]! + 1) * rays - 0.5 * width;
    const to = from + width;
    let nextRay = (from | 0) + 1;
    let at = (Math.imul(nextRay - 1 - rays + SPARE_RAYS, gates) + firstGate) | 0;

    // Most cells lie under two rays that are all echo or all empty.
    if (to <= nextRay + 1) {
      const first = sumAlong(at, count);
      const second = sumAlong((at + gates) | 0, count);
      if (first + second < ONE_EMPTY) {
        const strength = first * (nextRay - from) + second * (to - nextRay);
        cells[cell] = codeOfStrength(strength / (width * count));
        continue;
      }
      if (first === second && first === count << EMPTY_BIT) {
        cells[cell] = NO_ECHO;
        continue;
      }
    }

    let seen = 0;
    let echo = 0;
    let strength = 0;
    for (let edge = from; edge < to; edge = nextRay++, at = (at + gates) | 0) {
      const weight = (nextRay < to ? nextRay : to) - edge;
      const sum = sumAlong(at, count);
      const marks = sum >> EMPTY_BIT;
      const seenGates = count - (marks >> 5);
      seen += weight * seenGates;
      echo += weight * (seenGates - (marks & 31));
      strength += weight * (sum - (marks << EMPTY_BIT));
    }
    if (seen < MIN_SEEN_SHARE * width * count) continue;
    cells[cell] = echo < MIN_ECHO_SHARE * seen ? NO_ECHO : codeOfStrength(strength / seen);
  }
}

/** Each cell takes the mean reflectivity of the gates over it, blending rays that are wider. */
export function meanReflectivity(
  plane: TiltPlane,
  footprint: Footprint,
  cells: Uint8Array = new Uint8Array(footprint.rings.length),
): Uint8Array {
  const { rays, gates, codes } = plane;
  const { cellKm, hasRing } = footprint;
  const depth = cellKm / GATE_KM;
  const widthAtFirstRing = ((cellKm / RING_KM) * rays) / (2 * Math.PI);
  const widest = (rays * WIDEST_DEG) / 360;
  FIRST_GATES.set(gatesByRing(plane, hasRing));
  for (let ring = 0; ring < WIDTHS.length; ring++) {
    const middle = FIRST_GATES[ring]!;
    if (middle < 0) continue;
    FIRST_GATES[ring] = Math.max(0, middle - ((depth - (ring & 1)) >> 1));
    WIDTHS[ring] = Math.max(1, Math.min(widest, widthAtFirstRing / (ring + 0.5)));
  }
  const spare = SPARE_RAYS * gates;
  CODES.set(codes.subarray(-spare));
  CODES.set(codes, spare);
  CODES.set(codes.subarray(0, spare), spare + codes.length);
  fillMeans(cells, footprint, { rays, gates });
  return cells;
}
