import { level2Time, siteIdOf } from './container';

export const MOMENT_NAMES = ['REF', 'VEL', 'SW', 'ZDR', 'PHI', 'RHO', 'CFP'] as const;
export type MomentName = (typeof MOMENT_NAMES)[number];

/** The code of a gate hidden by a farther echo. Code 0 is one below the threshold. */
export const RANGE_FOLDED = 1;

export const CUT_END = 2;
export const VOLUME_END = 4;
/** Added to a status. */
export const BAD_DATA = 0x80;

/** A gate's value is (code - offset) / scale. */
export interface MomentLayout {
  gates: number;
  /** To the first gate's centre. */
  firstGateM: number;
  gateM: number;
  bits: number;
  scale: number;
  offset: number;
}

export interface Antenna {
  lat: number;
  lon: number;
  groundM: number;
  towerM: number;
}

export interface Ray {
  time: number;
  azimuthDeg: number;
  elevationDeg: number;
  status: number;
  nyquistMs: number;
}

export interface Radial {
  ray: Ray;
  cut: number;
  spacingDeg: number;
  siteId: string | null;
  vcp: number | null;
  antenna: Antenna | null;
  /** `at` is where the codes start in the record. */
  moments: (MomentLayout & { name: MomentName; at: number })[];
}

const tagOf = (text: string) => Buffer.from(text.padEnd(4), 'latin1').readUInt32BE();
const VOLUME_TAG = tagOf('RVOL');
const RADIAL_TAG = tagOf('RRAD');
const MOMENT_TAGS = new Map(MOMENT_NAMES.map((name) => [tagOf(`D${name}`), name]));
const MOMENT_HEADER_BYTES = 28;
// Real rays have 10 at most.
const MAX_BLOCKS = 20;

/** Angles just under a full turn are negative. */
export function tiltOfCode(code: number): number {
  const degrees = (code * 180) / 32768;
  return degrees > 180 ? degrees - 360 : degrees;
}

/** Message 31, in use since 2008. Its body lies from `at` to `end`. */
export function readRadial(view: DataView, at: number, end: number): Radial | null {
  if (at + 32 > end) return null;
  const radial: Radial = {
    ray: {
      time: level2Time(view.getUint16(at + 8), view.getUint32(at + 4)),
      azimuthDeg: view.getFloat32(at + 12),
      elevationDeg: view.getFloat32(at + 24),
      status: view.getUint8(at + 21),
      nyquistMs: 0,
    },
    cut: view.getUint8(at + 22),
    spacingDeg: view.getUint8(at + 20) === 1 ? 0.5 : 1,
    siteId: siteIdOf(String.fromCharCode(...[0, 1, 2, 3].map((i) => view.getUint8(at + i)))),
    vcp: null,
    antenna: null,
    moments: [],
  };

  const pointersEnd = Math.min(
    at + 32 + 4 * Math.min(view.getUint16(at + 30), MAX_BLOCKS),
    end - 3,
  );
  for (let pointer = at + 32; pointer < pointersEnd; pointer += 4) {
    const block = at + view.getUint32(pointer);
    if (block === at || block + 18 > end) continue;
    const tag = view.getUint32(block);
    const name = MOMENT_TAGS.get(tag);
    if (tag === RADIAL_TAG) {
      radial.ray.nyquistMs = view.getUint16(block + 16) / 100;
    } else if (tag === VOLUME_TAG && block + 42 <= end) {
      radial.vcp = view.getUint16(block + 40);
      radial.antenna = {
        lat: view.getFloat32(block + 8),
        lon: view.getFloat32(block + 12),
        groundM: view.getInt16(block + 16),
        towerM: view.getUint16(block + 18),
      };
    } else if (name && block + MOMENT_HEADER_BYTES <= end) {
      addMoment(radial, end, {
        name,
        at: block + MOMENT_HEADER_BYTES,
        gates: view.getUint16(block + 8),
        firstGateM: view.getInt16(block + 10),
        gateM: view.getUint16(block + 12),
        bits: view.getUint8(block + 19),
        scale: view.getFloat32(block + 20),
        offset: view.getFloat32(block + 24),
      });
    }
  }
  return radial;
}

function addMoment(radial: Radial, end: number, moment: Radial['moments'][number]): void {
  const { at, gates, gateM, bits, scale, offset } = moment;
  const isWhole = (bits === 8 || bits === 16) && at + (gates * bits) / 8 <= end;
  if (isWhole && gates && gateM && scale > 0 && Number.isFinite(offset))
    radial.moments.push(moment);
}

/** Message 1, which gives neither the site nor its position. */
export function readLegacyRadial(view: DataView, at: number, end: number): Radial {
  const word = (offset: number) => view.getUint16(at + offset);
  const radial: Radial = {
    ray: {
      time: level2Time(word(4), view.getUint32(at)),
      azimuthDeg: (word(8) * 180) / 32768,
      elevationDeg: tiltOfCode(word(14)),
      status: word(12),
      nyquistMs: word(60) / 100,
    },
    cut: word(16),
    spacingDeg: 1,
    siteId: null,
    vcp: word(44),
    antenna: null,
    moments: [],
  };
  const add = (name: MomentName, pointer: number, scale: number, offset: number) => {
    // Each Doppler field follows the same field for reflectivity.
    const shift = name === 'REF' ? 0 : 2;
    if (!pointer) return;
    addMoment(radial, end, {
      name,
      at: at + pointer,
      gates: word(26 + shift),
      firstGateM: view.getInt16(at + 18 + shift),
      gateM: word(22 + shift),
      bits: 8,
      scale,
      offset,
    });
  };
  add('REF', word(36), 2, 66);
  add('VEL', word(38), word(42) === 4 ? 1 : 2, 129);
  add('SW', word(40), 2, 129);
  return radial;
}
