import type { RadarFrame, RadarSite } from '../../core/api/radar';
import type { Moment } from '../../core/radar/codes';
import type { TileWindow } from '../../core/radar/tileWindow';

/** Which part of a scan is fetched. */
export type Slice =
  | { kind: 'volume' }
  | { kind: 'height'; heightKm: number }
  | { kind: 'tilt'; tiltDeg: number; moment: Moment };

export const WHOLE_VOLUME: Slice = { kind: 'volume' };

export const momentOf = (slice: Slice): Moment =>
  slice.kind === 'tilt' ? slice.moment : 'reflectivity';

/** The codes are private because React's development build lists every element of a prop. */
export class RadarTile {
  readonly #codes: Uint8Array;

  constructor(
    readonly window: TileWindow,
    codes: Uint8Array,
  ) {
    this.#codes = codes;
  }

  get codes(): Uint8Array {
    return this.#codes;
  }
}

export interface RadarPicture {
  site: RadarSite;
  frame: RadarFrame;
  slice: Slice;
  wide: RadarTile;
  near: RadarTile | null;
}
