import type { LatLon } from '../../core/geo';
import { shorterWay, toWorld, type WorldPoint } from '../../core/mercator';
import { MISSING, STORED_FIELDS, type MapField } from '../../core/models/fields';
import { cellAt, cellSizeKm, centreOf, positionOf } from '../../core/models/grid';
import { VALUE_TILE_SIZE } from '../../core/models/valueTile';
import type { ModelFrame } from '../../state/maps/useModelFrame';
import type { TileRange } from '../map/tileRange';

export type Frame = ModelFrame<TileRange>;

const SIZE = VALUE_TILE_SIZE;
/** The nearest point of a coarser grid would be too far from the finger. */
const WIDEST_SNAP_KM = 30;

/** A field between its tiles' cells, in stored units; null where nothing is loaded or modelled. */
export function valueAt({ fields }: Frame, field: MapField, point: WorldPoint): number | null {
  const picture = fields[field];
  if (!picture) return null;
  const { range, tiles } = picture;
  const around = 2 ** range.z;
  const half = range.columns / 2;
  const x = (shorterWay(point.x - (range.x + half) / around) * around + half) * SIZE - 0.5;
  const y = (point.y * around - range.y) * SIZE - 0.5;
  let total = 0;
  let known = 0;
  for (let corner = 0; corner < 4; corner++) {
    const column = Math.floor(x) + (corner & 1);
    const row = Math.floor(y) + (corner >> 1);
    if (column < 0 || row < 0 || column >= range.columns * SIZE) continue;
    const tile = tiles[Math.floor(row / SIZE) * range.columns + Math.floor(column / SIZE)];
    const stored = tile?.[(row % SIZE) * SIZE + (column % SIZE)] ?? MISSING;
    if (stored === MISSING) continue;
    const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
    total += weight * stored;
    known += weight;
  }
  return known < 0.25 ? null : total / known / STORED_FIELDS[field].perUnit;
}

/** What the model itself says for a place: its value at the nearest grid point. */
export function modelValueAt(frame: Frame, field: MapField, point: LatLon): number | null {
  const { grid } = frame.run;
  const cell = cellAt(grid, positionOf(grid, point));
  if (!cell) return null;
  const nearest = cellSizeKm(grid) <= WIDEST_SNAP_KM ? centreOf(grid, cell) : point;
  return valueAt(frame, field, toWorld(nearest)) ?? valueAt(frame, field, toWorld(point));
}
