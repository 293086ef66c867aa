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

function closeWindow(view: WantedView): TileWindow {
  const { cells, cellKm } = windowFor(view);
  // Moving in eighths of its side, a window is not fetched again for every small pan.
  const snap = (km: number) => Math.round((8 * km) / (cells * cellKm)) * ((cells * cellKm) / 8);
  const window = windowFor({ ...view, eastKm: snap(view.eastKm), northKm: snap(view.northKm) });
  // Cells under a kilometre and under two points wide would triple a still's bytes unseen.
  const isTooFine = view.isVolume && cells > 256 && cellKm < 1;
  return isTooFine ? { ...window, cells: cells / 2, cellKm: 2 * cellKm } : window;
}

export function windowsFor(view: WantedView): Windows {
  const window = closeWindow(view);
  if (window.cellKm >= WHOLE_RANGE.cellKm) return OVERVIEW;
  if (window.cells * window.cellKm >= 2 * RADAR_RANGE_KM) return { wide: window, near: null };
  return { wide: view.isPlaying ? BACKDROP : WHOLE_RANGE, near: window };
}
