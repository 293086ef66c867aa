import { wrapLongitude, type LatLon } from '../../core/geo';
import { clamp, lerp, modulo, roundTo } from '../../core/numbers';
import {
  SCAN,
  type GribGrid,
  type LambertGribGrid,
  type LatLonGribGrid,
} from '../formats/grib2/gridSection';
import { readMessages } from '../formats/grib2/messages';
import { decodeValues } from '../formats/grib2/values';
import { threadTask } from '../platform/threads';
import type { Area } from '../providers/models/model';
import { circlesTheWorld, lambertOf, positionOf, project, type Grid } from '../../core/models/grid';
import { regrid } from './regrid';

/** How a file's values become the grid that we keep. */
export interface Layout {
  grid: Grid;
  /** For each of our cells, the position of its value in the file, or -1. Threads share it. */
  sources: Int32Array;
  windsFollowGrid: boolean;
}

export interface SourceGrid {
  grid: Grid;
  indexOf(column: number, row: number): number;
}

interface LayoutInput {
  gribGrid: GribGrid;
  area: Area | undefined;
  /** The messages of an unstructured grid's cell centres. */
  centres?: { lat: Uint8Array; lon: Uint8Array };
}

const MARGIN_CELLS = 2;
const AREA_SAMPLES = 128;

/** An area whose east edge is less than its west edge crosses the date line. */
const widthOf = ({ west, east }: Area) => modulo(east - west, 360) || 360;

export function pointsAcross(area: Area): LatLon[] {
  const shares = Array.from({ length: AREA_SAMPLES + 1 }, (_, i) => i / AREA_SAMPLES);
  return shares.flatMap((northward) => {
    // A cone has no image of the south pole.
    const lat = Math.max(-89.99, lerp(area.south, area.north, northward));
    return shares.map((eastward) => ({ lat, lon: area.west + eastward * widthOf(area) }));
  });
}

export function geometryOf(source: LatLonGribGrid | LambertGribGrid): Grid {
  const { columns, rows, firstLat, firstLon } = source;
  if (source.kind === 'lambert') {
    const { stepXM: dx, stepYM: dy } = source;
    const lambert = lambertOf(source.earthRadiusM, source.centralLon, source.standardLats);
    const { x, y } = project(lambert, { lat: firstLat, lon: firstLon });
    const y0 = source.scan & SCAN.northward ? y : y - (rows - 1) * dy;
    return { columns, rows, dx, dy, lambert, x0: x, y0 };
  }
  return {
    columns,
    rows,
    x0: firstLon,
    y0: Math.min(firstLat, source.lastLat),
    dx: roundTo(modulo(source.lastLon - firstLon, 360) / (columns - 1), 9),
    dy: roundTo(Math.abs(source.lastLat - firstLat) / (rows - 1), 9),
  };
}

export function rectangularSource(source: LatLonGribGrid | LambertGribGrid): SourceGrid {
  const { columns, rows, scan } = source;
  if (scan & ~(SCAN.northward | SCAN.alternating)) {
    throw new Error(`GRIB scanning mode ${scan} is not supported`);
  }
  return {
    grid: geometryOf(source),
    indexOf(column, row) {
      const fileRow = scan & SCAN.northward ? row : rows - 1 - row;
      const isReversed = scan & SCAN.alternating && fileRow & 1;
      return fileRow * columns + (isReversed ? columns - 1 - column : column);
    },
  };
}

/** The first index and the count that hold all positions, with a margin. */
function spanOf(positions: number[], size: number): [number, number] {
  const first = clamp(Math.floor(Math.min(...positions)) - MARGIN_CELLS, 0, size - 1);
  const last = clamp(Math.ceil(Math.max(...positions)) + MARGIN_CELLS, first, size - 1);
  return [first, last - first + 1];
}

/** The columns and rows to keep. A world grid starts at 180° W wherever its file does. */
function windowOf(grid: Grid, area: Area | undefined) {
  const isWorld = circlesTheWorld(grid);
  const columnOf = (lon: number) => Math.round(positionOf(grid, { lat: 0, lon }).column);
  let across: [number, number] = [isWorld ? columnOf(-180) : 0, grid.columns];
  if (!area) return { across, up: [0, grid.rows] as const };

  const positions = pointsAcross(area).map((point) => positionOf(grid, point));
  const areaColumns = Math.ceil(widthOf(area) / grid.dx) + 2 * MARGIN_CELLS + 1;
  if (!isWorld)
    across = spanOf(
      positions.map(({ column }) => column),
      grid.columns,
    );
  else if (areaColumns < grid.columns) across = [columnOf(area.west) - MARGIN_CELLS, areaColumns];
  return {
    across,
    up: spanOf(
      positions.map(({ row }) => row),
      grid.rows,
    ),
  };
}

async function sourceOf({ gribGrid, centres }: LayoutInput): Promise<SourceGrid> {
  if (gribGrid.kind !== 'unstructured') return rectangularSource(gribGrid);
  if (!centres) throw new Error('The cell centres of an unstructured grid are missing');
  const decode = (bytes: Uint8Array) => decodeValues(readMessages(bytes)[0]);
  return regrid(await decode(centres.lat), await decode(centres.lon));
}

export async function buildLayout(input: LayoutInput): Promise<Layout> {
  const { grid, indexOf } = await sourceOf(input);
  const { across, up } = windowOf(grid, input.area);
  const [[west, columns], [south, rows]] = [across, up];
  const fileColumns = Int32Array.from({ length: columns }, (_, i) =>
    modulo(west + i, grid.columns),
  );
  const sources = new Int32Array(new SharedArrayBuffer(columns * rows * 4));
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let i = 0; i < columns; i++) sources[cell++] = indexOf(fileColumns[i]!, south + row);
  }
  const x0 = grid.x0 + west * grid.dx;
  const origin = {
    x0: roundTo(grid.lambert ? x0 : wrapLongitude(roundTo(x0, 6)), 6),
    y0: roundTo(grid.y0 + south * grid.dy, 6),
  };
  return {
    grid: { ...grid, ...origin, columns, rows },
    sources,
    windsFollowGrid: input.gribGrid.kind === 'lambert' && input.gribGrid.windsFollowGrid,
  };
}

export const buildLayoutTask = threadTask(__filename, buildLayout);
