import { KM_PER_DEGREE, toDegrees, toRadians, wrapLongitude, type LatLon } from '../geo';
import { modulo } from '../numbers';

/** Rows run from south to north and columns from west to east, whatever the file's order. */
interface Lattice {
  columns: number;
  rows: number;
  /** The centre of the south-west cell, and the spacing: in degrees, or metres from the pole. */
  x0: number;
  y0: number;
  dx: number;
  dy: number;
}

export interface Lambert {
  cone: number;
  /** The equator's distance from the pole on the map, in metres. */
  equatorM: number;
  centralLon: number;
}

/** A grid of latitudes and longitudes, unless it has a projection. */
export interface Grid extends Lattice {
  lambert?: Lambert;
}

export interface Cell {
  column: number;
  row: number;
}

const stretch = (lat: number) => Math.tan(Math.PI / 4 + toRadians(lat) / 2);

/** Lambert's conformal conic on a sphere (Snyder 1987, equations 15-1 to 15-4). */
export function lambertOf(
  radiusM: number,
  centralLon: number,
  [first, second]: [number, number],
): Lambert {
  const cos = (lat: number) => Math.cos(toRadians(lat));
  const cone =
    first === second
      ? Math.sin(toRadians(first))
      : Math.log(cos(first) / cos(second)) / Math.log(stretch(second) / stretch(first));
  return { cone, centralLon, equatorM: (radiusM * cos(first) * stretch(first) ** cone) / cone };
}

export const poleDistanceM = ({ cone, equatorM }: Lambert, lat: number): number =>
  equatorM / stretch(lat) ** cone;

export const meridianAngle = ({ cone, centralLon }: Lambert, lon: number): number =>
  cone * toRadians(wrapLongitude(lon - centralLon));

export function project(lambert: Lambert, { lat, lon }: LatLon): { x: number; y: number } {
  const distance = poleDistanceM(lambert, lat);
  const angle = meridianAngle(lambert, lon);
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

export const circlesTheWorld = (grid: Grid): boolean =>
  !grid.lambert && Math.abs(grid.columns * grid.dx - 360) < grid.dx / 2;

export const cellSizeKm = (grid: Grid): number =>
  grid.lambert ? grid.dy / 1000 : grid.dy * KM_PER_DEGREE;

/** A point's column and row as fractions, which may lie outside the grid. */
export function positionOf(grid: Grid, point: LatLon): Cell {
  if (grid.lambert) {
    const { x, y } = project(grid.lambert, point);
    return { column: (x - grid.x0) / grid.dx, row: (y - grid.y0) / grid.dy };
  }
  const halfWidth = ((grid.columns - 1) * grid.dx) / 2;
  return {
    column: (wrapLongitude(point.lon - grid.x0 - halfWidth) + halfWidth) / grid.dx,
    row: (point.lat - grid.y0) / grid.dy,
  };
}

/** The cell nearest to a position, or null outside the grid. */
export function cellAt(grid: Grid, position: Cell): Cell | null {
  const rounded = Math.round(position.column) + 0;
  const column = circlesTheWorld(grid) ? modulo(rounded, grid.columns) : rounded;
  const row = Math.round(position.row) + 0;
  return column >= 0 && column < grid.columns && row >= 0 && row < grid.rows
    ? { column, row }
    : null;
}

export function centreOf({ x0, y0, dx, dy, lambert }: Grid, { column, row }: Cell): LatLon {
  const [x, y] = [x0 + column * dx, y0 + row * dy];
  if (!lambert) return { lat: y, lon: wrapLongitude(x) };
  const { cone, equatorM, centralLon } = lambert;
  return {
    lat: toDegrees(2 * Math.atan((equatorM / Math.hypot(x, y)) ** (1 / cone))) - 90,
    lon: wrapLongitude(centralLon + toDegrees(Math.atan2(x, -y) / cone)),
  };
}
