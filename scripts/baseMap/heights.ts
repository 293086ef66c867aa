import { readFileSync } from 'node:fs';
import { decode } from 'seek-bzip';
import { WORLD_ZOOM } from '../../core/map/groundPack';
import { GROUND_RASTERS } from '../../core/map/groundTile';
import type { TileId } from '../../core/mercator';
import { resample, type Grid } from './sampling';

/** PRISM's 2.5′ grid of the contiguous US, inside an R data file. */
export function readPrism(file: string): Grid {
  const [columns, rows, firstByte] = [1405, 621, 16289];
  const bytes = decode(readFileSync(file));
  return {
    columns,
    rows,
    values: new Float32Array(columns * rows).map((_, i) => bytes.readDoubleBE(firstByte + 8 * i)),
    columnOf: (lon) => (lon + 125) * 24,
    rowOf: (lat) => (lat - 24.08333) * 24,
    isWorldwide: false,
  };
}

/** pvlib's 5′ grid of the world, in steps of 28 m. */
export async function readWorldHeights(file: string): Promise<Grid> {
  const noData = 255;
  const { default: h5 } = await import('h5wasm/node');
  await h5.ready;
  const codes = (new h5.File(file, 'r').get('Altitude') as { value: unknown }).value as Uint8Array;
  return {
    columns: 4320,
    rows: 2160,
    values: new Float32Array(codes).map((code) => (code === noData ? 0 : code * 28 - 450)),
    // The grid lies slightly off its nominal place; these shifts fit it to the heights of towns.
    columnOf: (lon) => (lon + 180) * 12 - 0.5 - lon / 150,
    rowOf: (lat) => (90 - lat) * 12 - 0.7,
    isWorldwide: true,
  };
}

export function heightsOf(tile: TileId, world: Grid, finer: Grid | null): Uint8Array {
  const { size } = GROUND_RASTERS.heights;
  const fine = finer && resample(finer, tile, size);
  // Steps finer than the source or the view can tell apart would only cost bytes.
  const [fineStepM, coarseStepM] = tile.z > WORLD_ZOOM ? [1, 4] : [8, 28];
  const heights = Int16Array.from(resample(world, tile, size), (coarse, i) => {
    const metres = fine?.[i] ?? NaN;
    return Number.isNaN(metres)
      ? Math.round(coarse / coarseStepM) * coarseStepM
      : Math.round(metres / fineStepM) * fineStepM;
  });
  return new Uint8Array(heights.buffer);
}
