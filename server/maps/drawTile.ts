import { constants, gzipSync } from 'node:zlib';
import type { TileId } from '../../core/mercator';
import type { Grid } from '../../core/models/grid';
import { packValueTile } from '../../core/models/valueTile';
import { readPatch } from '../models/tiling';
import { threadTask } from '../platform/threads';
import { footprintOf, patchesUnder, resample } from './resample';

interface TileOnGrid {
  grid: Grid;
  tile: TileId;
}

/** Differences hold runs but no phrases, so searching for phrases only costs time. */
const RUNS_ONLY = { strategy: constants.Z_RLE };

/** What must be read to draw a tile. */
export function findPatches({ grid, tile }: TileOnGrid) {
  const footprint = footprintOf(grid, tile);
  return { level: footprint.level, numbers: patchesUnder(footprint) };
}

/** A tile as it is sent, from its stored patches by number. */
export function drawTile({ grid, tile, stored }: TileOnGrid & { stored: Map<number, Uint8Array> }) {
  const footprint = footprintOf(grid, tile);
  const patches: Int16Array[] = [];
  for (const [number, bytes] of stored) patches[number] = readPatch(footprint.grid, number, bytes);
  const values = stored.size ? resample(footprint, patches) : null;
  return new Uint8Array(gzipSync(packValueTile(values), RUNS_ONLY));
}

export const findPatchesTask = threadTask(__filename, findPatches);
export const drawTileTask = threadTask(__filename, drawTile);
