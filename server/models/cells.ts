import { HOUR } from '../../core/clock';
import { toRadians, type LatLon } from '../../core/geo';
import type { Queryable } from '../platform/database';
import type { Block } from './blocks';
import { fromStored, landBit, type StoredField } from '../../core/models/fields';
import { cellAt, positionOf, type Cell, type Grid } from '../../core/models/grid';
import { readCell, squareEnd } from './squares';
import { readTiles, type TileKey } from './store';
import { AREA_SIDE, AREAS_SHEET, tileOf } from './tiling';

/** One step of one run at one cell. */
export interface Reading {
  time: number;
  precipHours: number;
  values: Partial<Record<StoredField, number | null>>;
}

export interface CellRequest {
  blocks: Block[];
  cell: Cell;
}

function readingsIn(area: Uint8Array, { runTime, steps }: Block, cell: Cell): Reading[] {
  const column = cell.column % AREA_SIDE;
  const row = cell.row % AREA_SIDE;
  let start = 0;
  return steps.map(({ step, fields, precipHours }) => {
    const values: Reading['values'] = {};
    for (const field of fields) {
      values[field] = fromStored(field, readCell(area, start, column, row));
      start = squareEnd(area, start);
    }
    return { time: runTime + step * HOUR, precipHours, values };
  });
}

/** For each request, the readings of its blocks in their order. One query serves them all. */
export async function readCells(db: Queryable, requests: CellRequest[]): Promise<Reading[][]> {
  const keys: TileKey[] = [];
  const positions = new Map<string, number>();
  const positionOfArea = ({ id, shelf, grid }: Block, cell: Cell) => {
    const tile = tileOf(grid, AREA_SIDE, cell);
    const position =
      positions.get(`${id} ${tile}`) ??
      keys.push({ shelf, block: id, sheet: AREAS_SHEET, tile }) - 1;
    positions.set(`${id} ${tile}`, position);
    return position;
  };
  const wanted = requests.map(({ blocks, cell }) =>
    blocks.map((block) => ({ block, cell, position: positionOfArea(block, cell) })),
  );
  const areas = await readTiles(db, keys);
  return wanted.map((parts) =>
    parts.flatMap(({ block, cell, position }) => {
      const area = areas[position];
      return area ? readingsIn(area, block, cell) : [];
    }),
  );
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
