import { gzipSync } from 'node:zlib';
import type { Moment } from '../../core/radar/codes';
import { layerKmOf, layersOf, type TileWindow } from '../../core/radar/tileWindow';
import { threadTask } from '../platform/threads';
import { footprintOf } from './footprint';
import { RUN_LENGTH, unpackPlane } from './packedSweep';
import { meanReflectivity, nearestGates } from './resample';
import { stackTilts } from './stack';
import { GATE_KM, type PolarGrid } from './sweep';

/** The whole volume, one tilt, or a height in km above sea level. */
export type Slice = 'volume' | 'tilt' | number;

export interface PackedTilt extends PolarGrid {
  tiltDeg: number;
  packed: Uint8Array;
  /** Null for the raw product. */
  weather: Uint8Array | null;
}

export interface TileOrder {
  /** Lowest first. */
  tilts: PackedTilt[];
  moment: Moment;
  slice: Slice;
  window: TileWindow;
  altitudeM: number;
}

const SLICE_THICKNESS_KM = 0.5;

export function tileCodes({ moment, slice, window, altitudeM, ...order }: TileOrder): Uint8Array {
  const footprint = footprintOf(window);
  const tilts = order.tilts.map(({ rays, gates, tiltDeg, packed, weather }) => ({
    rays,
    gates,
    tiltDeg,
    // A tilt that passes over or under the whole tile is never unpacked.
    get codes() {
      return unpackPlane({ rays, gates }, packed, weather);
    },
  }));
  if (slice === 'tilt') {
    const isAveraged = moment === 'reflectivity' && window.cellKm > GATE_KM;
    return (isAveraged ? meanReflectivity : nearestGates)(tilts[0]!, footprint);
  }

  const thicknessKm = slice === 'volume' ? layerKmOf(window) : SLICE_THICKNESS_KM;
  const aboveSeaKm =
    slice === 'volume'
      ? Array.from({ length: layersOf(window) }, (_, layer) => (layer + 0.5) * thicknessKm)
      : [slice];
  const heightsKm = aboveSeaKm.map((km) => km - altitudeM / 1000);
  return stackTilts(tilts, footprint, { heightsKm, thicknessKm });
}

/** A tile as it is sent. */
export function cutTile(order: TileOrder): Uint8Array {
  return new Uint8Array(gzipSync(tileCodes(order), RUN_LENGTH));
}

export const cutTileTask = threadTask(__filename, cutTile);
