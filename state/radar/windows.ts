import { RADAR_RANGE_KM } from '../../core/radar/beam';
import {
  WHOLE_RANGE,
  windowFor,
  type TileWindow,
  type WantedView,
} from '../../core/radar/tileWindow';

/** Storms outside a close window must not vanish, so a coarse one always lies behind it. */
export interface Windows {
  wide: TileWindow;
  near: TileWindow | null;
}

export const OVERVIEW: Windows = { wide: WHOLE_RANGE, near: null };
const BACKDROP: TileWindow = { eastKm: 0, northKm: 0, cellKm: 4, cells: 128 };

export function windowsFor(view: WantedView): Windows {
  const window = windowFor(view);
  if (window.cellKm >= WHOLE_RANGE.cellKm) return OVERVIEW;
  if (window.cells * window.cellKm >= 2 * RADAR_RANGE_KM) return { wide: window, near: null };
  return { wide: view.isPlaying ? BACKDROP : WHOLE_RANGE, near: window };
}
