import { slantOverKm } from '../../core/radar/beam';
import { MARKS, SCALES } from '../../core/radar/codes';
import type { TileWindow } from '../../core/radar/tileWindow';
import { GATE_KM, MAX_GATES, type PolarGrid } from './sweep';

const { FIRST_VALUE, NO_ECHO, UNSEEN } = MARKS;

export interface TiltPlane extends PolarGrid {
  tiltDeg: number;
  codes: Uint8Array;
}

/** Distance from the radar is kept in steps this fine, so that beam geometry is a table. */
export const RING_KM = GATE_KM / 2;
export const RINGS = 2 * MAX_GATES;

/** Where each cell of a window lies as the radar sees it. */
export interface Footprint {
  cellKm: number;
  /** RINGS for a cell out of range. */
  rings: Uint16Array;
  /** Clockwise from north, as a share of the full turn. */
  turns: Float32Array;
}

export function footprintOf({ cells, cellKm, eastKm, northKm }: TileWindow): Footprint {
  const rings = new Uint16Array(cells * cells);
  const turns = new Float32Array(cells * cells);
  for (let row = 0, cell = 0; row < cells; row++) {
    const north = northKm + (row + 0.5 - cells / 2) * cellKm;
    for (let column = 0; column < cells; column++, cell++) {
      const east = eastKm + (column + 0.5 - cells / 2) * cellKm;
      rings[cell] = Math.min(RINGS, Math.sqrt(east * east + north * north) / RING_KM);
      if (rings[cell]! < RINGS) turns[cell] = Math.atan2(-east, -north) / (2 * Math.PI) + 0.5;
    }
  }
  return { cellKm, rings, turns };
}

/** The gate over each ring, or -1 where the beam has ended. */
function gatesByRing({ gates, tiltDeg }: TiltPlane): Int16Array {
  const table = new Int16Array(RINGS + 1).fill(-1);
  for (let ring = 0; ring < RINGS; ring++) {
    const gate = slantOverKm((ring + 0.5) * RING_KM, tiltDeg) / GATE_KM;
    if (gate >= gates) break;
    table[ring] = gate;
  }
  return table;
}

/** Each cell takes the gate over its centre, unchanged. */
export function nearestGates(plane: TiltPlane, { rings, turns }: Footprint): Uint8Array {
  const { rays, gates, codes } = plane;
  const gateAt = gatesByRing(plane);
  const cells = new Uint8Array(rings.length);
  for (let cell = 0; cell < cells.length; cell++) {
    const gate = gateAt[rings[cell]!]!;
    if (gate >= 0) cells[cell] = codes[((turns[cell]! * rays) | 0) * gates + gate]!;
  }
  return cells;
}

// A mean of dBZ would wear small cores down, and a mean of Z would swell them: Z^0.4 lies between.
const CODES_PER_LOG = (10 * SCALES.reflectivity.codesPerUnit) / (0.4 * Math.LN10);
const STRENGTHS = new Float64Array(256).map((_, code) =>
  code < FIRST_VALUE ? 0 : Math.exp(code / CODES_PER_LOG),
);
const MIN_ECHO_SHARE = 0.25;

/** Each cell takes the mean reflectivity of the gates over it, blending rays that are wider. */
export function meanReflectivity(
  plane: TiltPlane,
  { cellKm, rings, turns }: Footprint,
): Uint8Array {
  const { rays, gates, codes } = plane;
  const gateAt = gatesByRing(plane);
  const depth = cellKm / GATE_KM;
  const halfWidthAtFirstRing = ((cellKm / 2 / RING_KM) * rays) / (2 * Math.PI);
  const cells = new Uint8Array(rings.length);

  for (let cell = 0; cell < cells.length; cell++) {
    const ring = rings[cell]!;
    const middle = gateAt[ring]!;
    if (middle < 0) continue;
    const firstGate = Math.max(0, middle - ((depth - (ring & 1)) >> 1));
    const endGate = Math.min(gates, firstGate + depth);
    const halfWidth = Math.max(0.5, Math.min(rays / 24, halfWidthAtFirstRing / (ring + 0.5)));
    // A turn is added, so that the rays west of north are not negative.
    const from = (turns[cell]! + 1) * rays - halfWidth;
    const to = from + 2 * halfWidth;

    let seen = 0;
    let echo = 0;
    let strength = 0;
    for (let ray = from | 0; ray < to; ray++) {
      const weight = (ray + 1 < to ? ray + 1 : to) - (ray > from ? ray : from);
      const start = (ray % rays) * gates;
      for (let at = start + firstGate, end = start + endGate; at < end; at++) {
        const code = codes[at]!;
        if (code === UNSEEN) continue;
        seen += weight;
        if (code === NO_ECHO) continue;
        echo += weight;
        strength += weight * STRENGTHS[code]!;
      }
    }
    if (seen < 0.5 * halfWidth * (endGate - firstGate)) continue;
    cells[cell] =
      echo < MIN_ECHO_SHARE * seen
        ? NO_ECHO
        : Math.max(FIRST_VALUE, Math.log(strength / seen) * CODES_PER_LOG + 0.5);
  }
  return cells;
}
