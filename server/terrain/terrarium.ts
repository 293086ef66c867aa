import { PNG } from 'pngjs';
import { FINE_RASTERS } from '../../core/map/fineTile';
import { hillshade } from '../../core/map/rasters';
import { fromWorld, type TileId, type WorldPoint } from '../../core/mercator';
import { bundledRasterAt } from './bundled';
import { groundHeightM } from './elevation';

const { size } = FINE_RASTERS.heights;
const POSSIBLE_M = { min: -11_500, max: 9000 };
/** Water that the bundled map puts lower than this is a sunken lake, such as the Salton Sea. */
const SUNKEN_M = -25;

/** The source shows the sea floor. Only near water is it raised, or Death Valley would fill. */
function surfaceM(metres: number, point: WorldPoint): number {
  const { bytes, size: side, column, row } = bundledRasterAt('cover', point);
  const isNearWater = bytes[2 * (Math.floor(row) * side + Math.floor(column))] !== 0;
  if (!isNearWater) return metres;
  const level = groundHeightM(fromWorld(point));
  return Math.max(metres, level < SUNKEN_M ? level : 0);
}

function readHeights(png: Buffer, tile: TileId): Float32Array {
  // The size is checked first, since a small file can inflate to any picture that it claims.
  if (png.length < 24 || png.readUInt32BE(16) !== size || png.readUInt32BE(20) !== size) {
    throw new Error(`it is not a PNG of ${size} × ${size} pixels`);
  }
  const { data } = PNG.sync.read(png);
  const cells = size * 2 ** tile.z;
  return new Float32Array(size * size).map((_, i) => {
    const metres = data[4 * i]! * 256 + data[4 * i + 1]! + data[4 * i + 2]! / 256 - 32768;
    if (metres < POSSIBLE_M.min || metres > POSSIBLE_M.max) {
      throw new Error(
        `${Math.round(metres)} m is not a height on Earth, so it is not in Terrarium encoding`,
      );
    }
    if (metres >= 0) return metres;
    const x = (tile.x * size + (i % size) + 0.5) / cells;
    const y = (tile.y * size + Math.floor(i / size) + 0.5) / cells;
    return surfaceM(metres, { x, y });
  });
}

/** Turns a Terrarium PNG into the heights and hillshade that the app draws. */
export function fineTileOf(png: Buffer, tile: TileId): Buffer {
  const metres = readHeights(png, tile);
  const shade = hillshade(metres, tile);
  return Buffer.concat([new Uint8Array(Int16Array.from(metres, Math.round).buffer), shade]);
}
