import { HOUR } from '../../../core/clock';
import { sum } from '../../../core/numbers';
import type { GribGrid } from '../../../server/formats/grib2/gridSection';

export interface GribField {
  /** Discipline, category and number, as in "0/1/8". */
  parameter: string;
  runTime: number;
  step: number;
  /** Makes the field a total from this step on. */
  since?: number;
  grid: GribGrid;
}

/** Sections 5 to 7, for a grid of `count` points. */
export interface PackedValues {
  count: number;
  sections: Uint8Array[];
}

type Entry = [octet: number, size: number, value: number];

export function section(number: number, length: number, entries: Entry[] = []): Buffer {
  const bytes = Buffer.allocUnsafe(length).fill(0);
  bytes.writeUInt32BE(length);
  bytes[4] = number;
  for (const [octet, size, value] of entries) {
    bytes.writeUIntBE(Math.round(Math.abs(value)), octet - 1, size);
    if (value < 0) bytes[octet - 1]! |= 0x80;
  }
  return bytes;
}

function timeAt(octet: number, time: number): Entry[] {
  const date = new Date(time);
  return [
    [octet, 2, date.getUTCFullYear()],
    [octet + 2, 1, date.getUTCMonth() + 1],
    [octet + 3, 1, date.getUTCDate()],
    [octet + 4, 1, date.getUTCHours()],
  ];
}

const degrees = (octet: number, value: number): Entry => [octet, 4, value * 1e6];

function gridSection(grid: GribGrid, count: number): Buffer {
  if (grid.kind === 'unstructured') {
    const bytes = section(3, 35, [
      [7, 4, count],
      [13, 2, 101],
      [15, 1, 6],
    ]);
    bytes.write(grid.uuid, 19, 'hex');
    return bytes;
  }
  const size: Entry[] = [
    [7, 4, count],
    [31, 4, grid.columns],
    [35, 4, grid.rows],
  ];
  if (grid.kind === 'latLon') {
    return section(3, 72, [
      ...size,
      [15, 1, 6],
      degrees(47, grid.firstLat),
      degrees(51, grid.firstLon),
      degrees(56, grid.lastLat),
      degrees(60, grid.lastLon),
      [72, 1, grid.scan],
    ]);
  }
  return section(3, 81, [
    ...size,
    [13, 2, 30],
    [15, 1, 1],
    [17, 4, grid.earthRadiusM],
    degrees(39, grid.firstLat),
    degrees(43, grid.firstLon),
    [47, 1, grid.windsFollowGrid ? 8 : 0],
    degrees(48, grid.standardLats[0]),
    degrees(52, grid.centralLon),
    [56, 4, grid.stepXM * 1000],
    [60, 4, grid.stepYM * 1000],
    [65, 1, grid.scan],
    degrees(66, grid.standardLats[0]),
    degrees(70, grid.standardLats[1]),
  ]);
}

function productSection({ parameter, runTime, step, since }: GribField): Buffer {
  const [, category = 0, number = 0] = parameter.split('/').map(Number);
  const common: Entry[] = [
    [10, 1, category],
    [11, 1, number],
    [18, 1, 1],
    [19, 4, since ?? step],
    [23, 1, 1],
  ];
  if (since === undefined) return section(4, 34, common);
  const window: Entry[] = [
    [42, 1, 1],
    [47, 1, 1],
    [48, 1, 2],
    [49, 1, 1],
    [50, 4, step - since],
  ];
  return section(4, 58, [...common, [8, 2, 8], ...timeAt(35, runTime + step * HOUR), ...window]);
}

export function packSimply(values: Float32Array): PackedValues {
  let min = Infinity;
  let max = -Infinity;
  for (let i = 0; i < values.length; i++) {
    if (values[i]! < min) min = values[i]!;
    if (values[i]! > max) max = values[i]!;
  }
  const exponent = Math.ceil(Math.log2((max - min || 1) / 0xffff));
  const packing = section(5, 21, [
    [6, 4, values.length],
    [16, 2, exponent],
    [20, 1, 16],
  ]);
  packing.writeFloatBE(min, 11);
  const data = section(7, 5 + 2 * values.length);
  const scale = 2 ** -exponent;
  for (let i = 0; i < values.length; i++) {
    const stored = ((values[i]! - min) * scale + 0.5) | 0;
    data[5 + 2 * i] = stored >> 8;
    data[6 + 2 * i] = stored;
  }
  return { count: values.length, sections: [packing, section(6, 6, [[6, 1, 255]]), data] };
}

/** A message in pieces, so that large data is not copied until it is asked for. */
export function gribParts(field: GribField, { count, sections }: PackedValues): Uint8Array[] {
  const indicator = Buffer.from('GRIB'.padEnd(16, '\0'));
  const parts = [
    indicator,
    section(1, 21, [[10, 1, 2], [12, 1, 1], ...timeAt(13, field.runTime)]),
    gridSection(field.grid, count),
    productSection(field),
    ...sections,
    Buffer.from('7777'),
  ];
  indicator[6] = parseInt(field.parameter, 10);
  indicator[7] = 2;
  indicator.writeUInt32BE(sum(parts.map(({ length }) => length)), 12);
  return parts;
}
