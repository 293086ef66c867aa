import type { Moment, Product } from '../../core/radar/codes';
import { createDeviceStore } from '../deviceStore';

/** Which part of a scan is fetched. */
export type Slice =
  | { kind: 'volume' }
  | { kind: 'height'; heightKm: number }
  | { kind: 'tilt'; tiltDeg: number; moment: Moment };

export const WHOLE_VOLUME: Slice = { kind: 'volume' };

export const momentOf = (slice: Slice): Moment =>
  slice.kind === 'tilt' ? slice.moment : 'reflectivity';

export const useRadarProduct = createDeviceStore('radar', { product: 'filtered' as Product });
