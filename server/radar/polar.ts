import { modulo } from '../../core/numbers';
import { codeOfValue, FIRST_VALUE, NO_ECHO, UNSEEN } from '../../core/radar/codes';
import type { MomentData, RayRun } from '../formats/level2/messages';
import { BAD_DATA, RANGE_FOLDED, type MomentName } from '../formats/level2/radial';
import { GATE_KM, MAX_GATES, MAX_RAYS, type PolarGrid } from './sweep';

const GATE_M = GATE_KM * 1000;
// Old radars scanned at uneven azimuths, so a ray may have to serve a slot that it is not in.
const RAY_REACH = 0.8;

/** For each ray of the grid, the measured ray nearest to it. */
export type RaySlots = ({ run: RayRun; index: number; miss: number } | undefined)[];

export function slotRays(runs: readonly RayRun[], rays: number): RaySlots {
  const slots: RaySlots = Array.from({ length: rays });
  for (const run of runs) {
    run.rays.forEach(({ azimuthDeg, status }, index) => {
      if (status & BAD_DATA) return;
      const position = (azimuthDeg * rays) / 360 - 0.5;
      for (const near of [Math.floor(position), Math.ceil(position)]) {
        const [slot, miss] = [modulo(near, rays), Math.abs(near - position)];
        if (miss < (slots[slot]?.miss ?? RAY_REACH)) slots[slot] = { run, index, miss };
      }
    });
  }
  return slots;
}

export function gridOf(runs: readonly RayRun[]): PolarGrid {
  let reachM = 0;
  for (const { moments } of runs) {
    for (const { firstGateM, gates, gateM } of Object.values(moments)) {
      reachM = Math.max(reachM, firstGateM + (gates - 0.5) * gateM);
    }
  }
  return {
    rays: runs[0]?.spacingDeg === 0.5 ? MAX_RAYS : 360,
    gates: Math.min(MAX_GATES, Math.ceil(reachM / GATE_M)),
  };
}

export const ZDR_CODES_PER_DB = 16;
export const ZDR_ZERO_CODE = 128;
/** Phase is a byte that wraps with the angle. */
export const PHASE_CODES_PER_DEG = 256 / 360;

const ENCODERS = {
  REF: (dbz: number) => codeOfValue('reflectivity', dbz),
  VEL: (ms: number) => codeOfValue('velocity', Math.sign(ms) * Math.round(Math.abs(ms))),
  RHO: (ratio: number) => codeOfValue('correlation', ratio),
  ZDR: (db: number) =>
    Math.max(FIRST_VALUE, Math.min(255, Math.round(db * ZDR_CODES_PER_DB + ZDR_ZERO_CODE))),
  PHI: (degrees: number) => Math.round(degrees * PHASE_CODES_PER_DEG) & 255,
} satisfies Partial<Record<MomentName, (value: number) => number>>;

// Wide moments use 11 of their 16 bits at most.
const TABLE_CODES = 4096;

function recodingTable(name: keyof typeof ENCODERS, { bits, scale, offset }: MomentData) {
  const table = new Uint8Array(bits === 8 ? 256 : TABLE_CODES);
  for (let code = 0; code < table.length; code++) {
    table[code] = ENCODERS[name]((code - offset) / scale);
  }
  table[RANGE_FOLDED] = UNSEEN;
  return table;
}

function rayCopier(name: keyof typeof ENCODERS, moment: MomentData, gates: number) {
  const table = recodingTable(name, moment);
  const sources = new Int32Array(gates).map((_, gate) =>
    Math.round(((gate + 0.5) * GATE_M - moment.firstGateM) / moment.gateM),
  );
  const first = sources.findIndex((source) => source >= 0);
  const end = first < 0 ? first : sources.findLastIndex((source) => source < moment.gates) + 1;
  const measured = sources.subarray(first, end);
  return (index: number, plane: Uint8Array, to: number) =>
    recode(
      moment.codes.subarray(index * moment.gates),
      measured,
      table,
      plane.subarray(to + first),
    );
}

function recode(
  codes: MomentData['codes'],
  sources: Int32Array,
  table: Uint8Array,
  ray: Uint8Array,
): void {
  const lastCode = table.length - 1;
  ray.fill(NO_ECHO, 0, sources.length);
  for (let gate = 0; gate < sources.length; gate++) {
    const code = codes[sources[gate]!]!;
    if (code) ray[gate] = table[code & lastCode]!;
  }
}

/** One moment of a cut on the polar grid, in our codes; null if the cut did not measure it. */
export function planeOf(
  name: keyof typeof ENCODERS,
  slots: RaySlots,
  { rays, gates }: PolarGrid,
): Uint8Array | null {
  if (!slots.some((slot) => slot?.run.moments[name])) return null;
  const plane = new Uint8Array(rays * gates);
  const copiers = new Map<MomentData, ReturnType<typeof rayCopier>>();
  slots.forEach((slot, ray) => {
    const moment = slot?.run.moments[name];
    if (!moment) return;
    if (!copiers.has(moment)) copiers.set(moment, rayCopier(name, moment, gates));
    copiers.get(moment)?.(slot.index, plane, ray * gates);
  });
  return plane;
}
