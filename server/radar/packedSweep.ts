import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import { MARKS } from '../../core/radar/codes';
import { KINDS, type PolarGrid, type SweepFacts } from './sweep';

const { FIRST_VALUE, NO_ECHO, UNSEEN } = MARKS;
const { CLEAR, WEATHER } = KINDS;

/** A sweep as it is stored: each plane deflated. The raw product is the planes as they stand. */
export interface PackedSweep extends SweepFacts {
  reflectivity: Uint8Array;
  velocity: Uint8Array | null;
  correlation: Uint8Array | null;
  /** One of KINDS for each gate. */
  weather: Uint8Array;
}

/** Radar data is runs of nothing and noise, so longer matches are not worth looking for. */
export const RUN_LENGTH = { strategy: constants.Z_RLE, memLevel: 9, chunkSize: 2 ** 18 };

// Copied, since a view of zlib's larger buffer would take all of it across threads.
export const packPlane = (plane: Uint8Array): Uint8Array =>
  new Uint8Array(deflateRawSync(plane, RUN_LENGTH));

/** With the weather plane, gives the filtered product. */
export function unpackPlane(
  { rays, gates }: PolarGrid,
  packed: Uint8Array,
  weather?: Uint8Array | null,
): Uint8Array {
  const inflated = inflateRawSync(packed, { chunkSize: rays * gates + 64 });
  const plane = new Uint8Array(inflated.buffer, inflated.byteOffset, inflated.length);
  if (weather) keepWeather(plane, unpackPlane({ rays, gates }, weather));
  return plane;
}

const inFours = ({ buffer, byteOffset, length }: Uint8Array) =>
  new Int32Array(buffer, byteOffset, length / 4);

function keepWeather(plane: Uint8Array, weather: Uint8Array): void {
  const [codes, kinds] = [inFours(plane), inFours(weather)];
  for (let four = 0; four < codes.length; four++) {
    // Most runs of four gates are all weather, or hold no echo.
    if (kinds[four] === 0x01010101 || !(codes[four]! & ~0x01010101)) continue;
    for (let at = 4 * four; at < 4 * four + 4; at++) {
      if (weather[at] === WEATHER || plane[at]! < FIRST_VALUE) continue;
      plane[at] = weather[at] === CLEAR ? NO_ECHO : UNSEEN;
    }
  }
}
