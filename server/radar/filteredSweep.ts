import { threadTask } from '../platform/threads';
import { unpackPlane, type PackedSweep } from './packedSweep';
import type { Sweep } from './sweep';

/** Unpacks a stored sweep for detection, into memory that threads share. */
export function filteredSweep({ weather, correlation: _, ...sweep }: PackedSweep): Sweep {
  const unpack = (packed: Uint8Array) => {
    const shared = new Uint8Array(new SharedArrayBuffer(sweep.rays * sweep.gates));
    shared.set(unpackPlane(sweep, packed, weather));
    return shared;
  };
  return {
    ...sweep,
    reflectivity: unpack(sweep.reflectivity),
    velocity: sweep.velocity && unpack(sweep.velocity),
  };
}

export const filteredSweepTask = threadTask(__filename, filteredSweep);
