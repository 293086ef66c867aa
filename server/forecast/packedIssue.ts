import { clamp } from '../../core/numbers';
import { KEPT, type FrozenIssue, type Values } from './engine';

type Lengths = [name: string, hours: number][];

/** An issue as stored: its arrays end to end, as little-endian 16-bit hundredths. */
export interface PackedIssue {
  issuedAt: number;
  start: number;
  layout: { version: 1; members: Lengths; blend: Lengths };
  series: Buffer;
}

const SCALE = 100;
const MISSING = -32768;
const LARGEST = 32767;

export function packIssue(issue: FrozenIssue, maxHours: number): PackedIssue {
  const members = Object.entries(issue.members);
  const blend = KEPT.map((name): [string, Values] => [name, issue[name]]);
  const lengthOf = (values: Values) => Math.min(values.length, maxHours);
  const lengths = (arrays: [string, Values][]): Lengths =>
    arrays.map(([name, values]) => [name, lengthOf(values)]);

  const series = Buffer.alloc(2 * maxHours * (members.length + blend.length));
  let end = 0;
  for (const [, values] of [...members, ...blend]) {
    for (let i = 0; i < lengthOf(values); i++) {
      const scaled = clamp(Math.round(values[i]! * SCALE), -LARGEST, LARGEST);
      end = series.writeInt16LE(Number.isNaN(scaled) ? MISSING : scaled, end);
    }
  }
  return {
    issuedAt: issue.issuedAt,
    start: issue.start,
    layout: { version: 1, members: lengths(members), blend: lengths(blend) },
    series: series.subarray(0, end),
  };
}

export function unpackIssue({ issuedAt, start, layout, series }: PackedIssue): FrozenIssue {
  const view = new DataView(series.buffer, series.byteOffset, series.length);
  const values = new Float64Array(series.length / 2);
  for (let i = 0; i < values.length; i++) {
    const scaled = view.getInt16(2 * i, true);
    values[i] = scaled === MISSING ? NaN : scaled / SCALE;
  }
  let end = 0;
  const take = (lengths: Lengths) =>
    Object.fromEntries(
      lengths.map(([name, hours]) => [name, values.subarray(end, (end += hours))]),
    );
  const members = take(layout.members);
  const blend = take(layout.blend) as Record<(typeof KEPT)[number], Float64Array>;
  return { issuedAt, start, members, ...blend };
}
