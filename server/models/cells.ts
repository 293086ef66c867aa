import { HOUR } from '../../core/clock';
import { toRadians, type LatLon } from '../../core/geo';
import type { Queryable } from '../platform/database';
import { readAreas, type Area } from './areas';
import type { Block } from './blocks';
import { fromStored, landBit, type StoredField } from '../../core/models/fields';
import { cellAt, positionOf, type Cell, type Grid } from '../../core/models/grid';
import { readCell } from './squares';
import { AREA_SIDE, AREAS_SHEET, tileOf } from './tiling';

/** One step of one run at one cell. */
export interface Reading {
  time: number;
  precipHours: number;
  value(field: StoredField): number | null;
}

export interface CellRequest {
  blocks: Block[];
  cell: Cell;
}

/** A value is unpacked only when it is asked for, as many are hidden by a newer run's. */
function readingsIn({ bytes, starts }: Area, { runTime, steps }: Block, cell: Cell): Reading[] {
  const column = (cell.column % AREA_SIDE) | 0;
  const row = (cell.row % AREA_SIDE) | 0;
  let squares = 0;
  return steps.map(({ step, fields, precipHours }) => {
    const firstSquare = squares;
    squares += fields.length;
    return {
      time: runTime + step * HOUR,
      precipHours,
      value(field) {
        for (let i = 0; i < fields.length; i++) {
          if (fields[i] === field)
            return fromStored(field, readCell(bytes, starts[firstSquare + i]!, column, row));
        }
        return null;
      },
    };
  });
}

/** For each request, the readings of its blocks in their order. At most one query serves them all. */
export async function readCells(db: Queryable, requests: CellRequest[]): Promise<Reading[][]> {
  const keys = requests.flatMap(({ blocks, cell }) =>
    blocks.map(({ id, shelf, grid }) => ({
      shelf,
      block: id,
      sheet: AREAS_SHEET,
      tile: tileOf(grid, AREA_SIDE, cell),
    })),
  );
  const areas = await readAreas(db, keys);
  let next = 0;
  return requests.map(({ blocks, cell }) => {
    const readings: Reading[] = [];
    for (const block of blocks) {
      const area = areas[next++];
      if (area) readings.push(...readingsIn(area, block, cell));
    }
    return readings;
  });
}

/** The nearest land cell of the 3×3 around a point: a town on the shore has the land's weather. */
export function nearestLand(grid: Grid, point: LatLon, landAround: number): Cell | null {
  const position = positionOf(grid, point);
  const columnWidth = grid.lambert ? 1 : Math.cos(toRadians(point.lat));
  let best: { cell: Cell | null; distance: number } = { cell: null, distance: Infinity };
  for (const north of [0, -1, 1]) {
    for (const east of [0, -1, 1]) {
      const column = Math.round(position.column) + east;
      const row = Math.round(position.row) + north;
      const distance = Math.hypot((column - position.column) * columnWidth, row - position.row);
      if (landAround & landBit(east, north) && distance < best.distance) {
        best = { cell: cellAt(grid, { column, row }), distance };
      }
    }
  }
  return best.cell;
}
