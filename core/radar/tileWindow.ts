import { RADAR_RANGE_KM, type Offset } from './beam';

export const VOLUME_TOP_KM = 20;
export const CELL_SIZES_KM = [0.25, 0.5, 1, 2, 4] as const;
export const CELL_COUNTS = [128, 256, 512, 1024] as const;
/** A window's centre is a multiple of this many cells, so that nearby views share tiles. */
export const SNAP_CELLS = 16;

/**
 * The square that a tile covers, centred at an offset from the radar. A tile is one code per cell
 * and nothing else: west to east, then south to north, then upward from sea level.
 */
export interface TileWindow extends Offset {
  cellKm: number;
  /** Along each side. */
  cells: number;
}

/** What a frame's `tileUrl` gives as it stands. */
export const WHOLE_RANGE: TileWindow = { eastKm: 0, northKm: 0, cellKm: 2, cells: 256 };

export const layerKmOf = ({ cellKm }: Pick<TileWindow, 'cellKm'>): number =>
  cellKm >= 2 ? 1 : Math.min(cellKm, 0.5);

/** Of a volume tile. A slice or a tilt has one layer. */
export const layersOf = (window: Pick<TileWindow, 'cellKm'>): number =>
  VOLUME_TOP_KM / layerKmOf(window);

export const tileBytes = (window: Pick<TileWindow, 'cellKm' | 'cells'>, isVolume: boolean) =>
  window.cells ** 2 * (isVolume ? layersOf(window) : 1);

export const MAX_TILE_BYTES = tileBytes({ cellKm: 1, cells: 512 }, true);

// 24 of these stay under 10 MB of download in widespread heavy rain.
const PLAYING_BYTES = { volume: tileBytes(WHOLE_RANGE, true), flat: 512 ** 2 };

export interface WantedView extends Offset {
  /** The width of ground that must be covered. */
  spanKm: number;
  isVolume: boolean;
  isPlaying: boolean;
}

/** The finest window that covers a view within the budget of a loop, or of one paused frame. */
export function windowFor(view: WantedView): TileWindow {
  const playingBytes = view.isVolume ? PLAYING_BYTES.volume : PLAYING_BYTES.flat;
  const budget = view.isPlaying ? playingBytes : MAX_TILE_BYTES;
  const spanKm = Math.min(view.spanKm, 2 * RADAR_RANGE_KM);
  for (const cellKm of CELL_SIZES_KM) {
    const cells = CELL_COUNTS.find((count) => count * cellKm >= spanKm);
    if (!cells || tileBytes({ cellKm, cells }, view.isVolume) > budget) continue;
    const stepKm = SNAP_CELLS * cellKm;
    const limitKm = RADAR_RANGE_KM - (cells * cellKm) / 2;
    const snap = (km: number) =>
      Math.max(-limitKm, Math.min(limitKm, Math.round(km / stepKm) * stepKm)) + 0;
    return { eastKm: snap(view.eastKm), northKm: snap(view.northKm), cellKm, cells };
  }
  return WHOLE_RANGE;
}

export function tileUrlFor(frame: { tileUrl: string }, window: TileWindow): string {
  const queryOf = ({ cellKm, cells, eastKm, northKm }: TileWindow) =>
    `?cellKm=${cellKm}&cells=${cells}&eastKm=${eastKm}&northKm=${northKm}`;
  return frame.tileUrl + (queryOf(window) === queryOf(WHOLE_RANGE) ? '' : queryOf(window));
}

/** Where a position lies within one layer of a tile, or null outside it. */
export function cellIndexAt(window: TileWindow, { eastKm, northKm }: Offset): number | null {
  const { cells, cellKm } = window;
  const column = Math.floor((eastKm - window.eastKm) / cellKm + cells / 2);
  const row = Math.floor((northKm - window.northKm) / cellKm + cells / 2);
  return Math.min(column, row) < 0 || Math.max(column, row) >= cells ? null : row * cells + column;
}
