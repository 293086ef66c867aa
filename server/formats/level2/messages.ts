import { asBuffer } from './container';
import {
  readLegacyRadial,
  readRadial,
  tiltOfCode,
  type MomentLayout,
  type MomentName,
  type Radial,
  type Ray,
} from './radial';

export const FRAME_BYTES = 2432;
export const UNUSED_BYTES = 12;
export const BODY_AT = UNUSED_BYTES + 16;
export const MESSAGE = { legacyRadial: 1, scanPlan: 5, modelData: 29, radial: 31 };

/** Real volumes have about 15,000 at most. */
const MAX_RAYS = 50_000;

export function refuseTooManyRays(count: number): void {
  if (count > MAX_RAYS) throw new Error(`The radar file is refused: it has over ${MAX_RAYS} rays.`);
}

export interface MomentData extends MomentLayout {
  /** Ray after ray. */
  codes: Uint8Array | Uint16Array;
}

/** Consecutive rays of one cut that are laid out alike. */
export interface RayRun extends Omit<Radial, 'ray' | 'moments'> {
  rays: Ray[];
  moments: Partial<Record<MomentName, MomentData>>;
}

export interface Messages {
  runs: RayRun[];
  /** The planned tilt of each cut, if the scan plan was among the messages. */
  plannedTiltsDeg: number[];
}

function messageBytes(view: DataView, at: number, type: number): number {
  const halfwords = view.getUint16(at + UNUSED_BYTES);
  if (type !== MESSAGE.radial && type !== MESSAGE.modelData) return FRAME_BYTES;
  const stated = halfwords === 0xffff ? view.getUint32(at + UNUSED_BYTES + 12) : 2 * halfwords;
  return Math.max(BODY_AT, UNUSED_BYTES + stated);
}

function readScanPlan(view: DataView, at: number, end: number): number[] {
  const [firstCut, cutBytes] = [at + 22, 46];
  const length = Math.min(view.getUint16(at + 6), Math.floor((end - firstCut) / cutBytes));
  return Array.from({ length }, (_, cut) => tiltOfCode(view.getUint16(firstCut + cut * cutBytes)));
}

const isAlike = (a: Radial, b: Radial) =>
  a.cut === b.cut &&
  a.moments.length === b.moments.length &&
  a.moments.every((moment, index) => {
    const other = b.moments[index]!;
    return (
      moment.name === other.name &&
      moment.gates === other.gates &&
      moment.firstGateM === other.firstGateM &&
      moment.gateM === other.gateM &&
      moment.bits === other.bits &&
      moment.scale === other.scale &&
      moment.offset === other.offset
    );
  });

function joinRadials(bytes: Uint8Array, radials: [Radial, ...Radial[]]): RayRun {
  const [{ cut, spacingDeg, siteId, vcp, antenna, moments: layouts }] = radials;
  const moments: RayRun['moments'] = {};
  layouts.forEach(({ name, gates, firstGateM, gateM, bits, scale, offset }, index) => {
    const rayBytes = (gates * bits) / 8;
    const joined = new Uint8Array(radials.length * rayBytes);
    radials.forEach((radial, ray) => {
      const { at } = radial.moments[index]!;
      joined.set(bytes.subarray(at, at + rayBytes), ray * rayBytes);
    });
    const codes = bits === 8 ? joined : new Uint16Array(asBuffer(joined).swap16().buffer);
    moments[name] = { gates, firstGateM, gateM, bits, scale, offset, codes };
  });
  return { cut, spacingDeg, siteId, vcp, antenna, moments, rays: radials.map(({ ray }) => ray) };
}

/** Reads uncompressed messages. One that breaks off at the end is left out. */
export function readMessages(record: Uint8Array): Messages {
  const bytes = new Uint8Array(record.buffer, record.byteOffset, record.length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const groups: [Radial, ...Radial[]][] = [];
  let plannedTiltsDeg: number[] = [];

  for (let at = 0, rays = 0; at + BODY_AT <= bytes.length;) {
    const type = view.getUint8(at + UNUSED_BYTES + 3);
    const end = at + messageBytes(view, at, type);
    if (end > bytes.length) break;
    if (type === MESSAGE.scanPlan) plannedTiltsDeg = readScanPlan(view, at + BODY_AT, end);
    if (type === MESSAGE.radial || type === MESSAGE.legacyRadial) {
      refuseTooManyRays(++rays);
      const read = type === MESSAGE.radial ? readRadial : readLegacyRadial;
      const radial = read(view, at + BODY_AT, end);
      const group = groups.at(-1);
      if (radial && group && isAlike(group[0], radial)) group.push(radial);
      else if (radial) groups.push([radial]);
    }
    at = end;
  }
  return { runs: groups.map((radials) => joinRadials(bytes, radials)), plannedTiltsDeg };
}
