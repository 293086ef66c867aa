import { byteLengthOf, type RasterShape } from './rasters';

/** A tile of the finer elevation pack is these two rasters, one after the other. */
export const FINE_RASTERS = {
  heights: { size: 256, bytesPerSample: 2 },
  shade: { size: 256, bytesPerSample: 1 },
} as const satisfies Record<string, RasterShape>;

export type FineTile = Record<keyof typeof FINE_RASTERS, Uint8Array>;

/** Coarser tiles would add nothing to the bundled map. */
export const FINE_ZOOMS = { min: 7, max: 12 } as const;

export const decodeFineTile = (bytes: Uint8Array): FineTile => ({
  heights: bytes.subarray(0, byteLengthOf(FINE_RASTERS.heights)),
  shade: bytes.subarray(byteLengthOf(FINE_RASTERS.heights)),
});
