import { GribError, type Section } from './octets';

/** Flags of a grid's scanning mode. */
export const SCAN = { westward: 128, northward: 64, byColumn: 32, alternating: 16 } as const;

interface RectangularGrid {
  columns: number;
  rows: number;
  firstLat: number;
  firstLon: number;
  scan: number;
}

export interface LatLonGribGrid extends RectangularGrid {
  kind: 'latLon';
  lastLat: number;
  lastLon: number;
}

export interface LambertGribGrid extends RectangularGrid {
  kind: 'lambert';
  earthRadiusM: number;
  centralLon: number;
  standardLats: [number, number];
  stepXM: number;
  stepYM: number;
  /** Whether U and V follow the grid's axes, and not east and north. */
  windsFollowGrid: boolean;
}

/** Cells in no geometric order, whose centres are published as fields of their own. */
export interface UnstructuredGribGrid {
  kind: 'unstructured';
  uuid: string;
}

export type GribGrid = LatLonGribGrid | LambertGribGrid | UnstructuredGribGrid;

const SPHERE_RADII_M: Record<number, number> = { 0: 6367470, 6: 6371229, 8: 6371200 };

function earthRadiusM(section: Section): number {
  const shape = section.unsigned(15);
  const radius =
    shape === 1 ? section.unsigned(17, 4) / 10 ** section.unsigned(16) : SPHERE_RADII_M[shape];
  if (!radius) throw new GribError(`GRIB earth shape ${shape} is not supported`);
  return radius;
}

export function readGrid(section: Section, pointCount: number): GribGrid {
  const template = section.unsigned(13, 2);
  if (template === 101) {
    return { kind: 'unstructured', uuid: Buffer.from(section.slice(20, 16)).toString('hex') };
  }
  if (template !== 0 && template !== 30) {
    throw new GribError(`GRIB grid template 3.${template} is not supported`);
  }
  const degrees = (octet: number) => section.signed(octet, 4) / 1e6;
  const size = { columns: section.unsigned(31, 4), rows: section.unsigned(35, 4) };
  if (size.columns * size.rows !== pointCount) {
    throw new GribError(`GRIB grid of ${size.columns}×${size.rows} claims ${pointCount} points`);
  }
  if (template === 0) {
    return {
      kind: 'latLon',
      ...size,
      firstLat: degrees(47),
      firstLon: degrees(51),
      lastLat: degrees(56),
      lastLon: degrees(60),
      scan: section.unsigned(72),
    };
  }
  return {
    kind: 'lambert',
    ...size,
    firstLat: degrees(39),
    firstLon: degrees(43),
    windsFollowGrid: (section.unsigned(47) & 8) !== 0,
    centralLon: degrees(52),
    stepXM: section.unsigned(56, 4) / 1000,
    stepYM: section.unsigned(60, 4) / 1000,
    scan: section.unsigned(65),
    standardLats: [degrees(66), degrees(70)],
    earthRadiusM: earthRadiusM(section),
  };
}
