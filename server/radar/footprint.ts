import { LRUCache } from 'lru-cache';
import type { TileWindow } from '../../core/radar/tileWindow';
import { GATE_KM, MAX_GATES } from './sweep';

/** Distance from the radar is kept in steps this fine, so that beam geometry is a table. */
export const RING_KM = GATE_KM / 2;
export const RINGS = 2 * MAX_GATES;

/** Where each cell of a window lies as the radar sees it. */
export interface Footprint {
  cellKm: number;
  /** RINGS for a cell out of range. */
  rings: Uint16Array;
  /** Clockwise from north, as a share of the full turn. */
  turns: Float32Array;
  /** By ring: 1 if a cell lies on it. */
  hasRing: Uint8Array;
}

function survey({ cells, cellKm, eastKm, northKm }: TileWindow): Footprint {
  const rings = new Uint16Array(cells * cells);
  const turns = new Float32Array(cells * cells);
  const hasRing = new Uint8Array(RINGS + 1);
  for (let row = 0, cell = 0; row < cells; row++) {
    const north = northKm + (row + 0.5 - cells / 2) * cellKm;
    for (let column = 0; column < cells; column++, cell++) {
      const east = eastKm + (column + 0.5 - cells / 2) * cellKm;
      const ring = Math.min(RINGS, Math.sqrt(east * east + north * north) / RING_KM) | 0;
      rings[cell] = ring;
      hasRing[ring] = 1;
      if (ring < RINGS) turns[cell] = Math.atan2(-east, -north) / (2 * Math.PI) + 0.5;
    }
  }
  return { cellKm, rings, turns, hasRing };
}

// A loop asks for one window 24 times, and every radar opens on the same one.
const footprints = new LRUCache<string, Footprint, TileWindow>({
  maxSize: 4 * 2 ** 20,
  sizeCalculation: ({ rings, turns }) => rings.byteLength + turns.byteLength,
  memoMethod: (_key, _stale, { context }) => survey(context),
});

export const footprintOf = (window: TileWindow): Footprint =>
  footprints.memo(JSON.stringify(window), { context: window });
