import { GROUND_RASTERS, LINE_EXTENT } from '../../core/map/groundTile';
import type { TileId } from '../../core/mercator';
import { clamp } from '../../core/numbers';
import { cutterOf, readShapes, type Path } from './shapes';

const { size } = GROUND_RASTERS.cover;
const UNITS_PER_CELL = LINE_EXTENT / size;
/** Distances are kept up to this many cells from an edge. */
const REACH = 2;
const FIRST_URBAN_ZOOM = 5;

/** The distance in cells from each cell to the nearest edge, positive inside the rings. */
function signedDistances(rings: Path[]): Float32Array {
  const distances = new Float32Array(size * size).fill(REACH);
  const windings = new Int8Array(size * size);
  const first = (a: number, b: number) => Math.max(0, Math.ceil(Math.min(a, b) - REACH));
  const last = (a: number, b: number) => Math.min(size - 1, Math.max(a, b) + REACH);

  for (const ring of rings) {
    const points = ring.map((point) => point.map((unit) => unit / UNITS_PER_CELL - 0.5)) as Path;
    for (let i = 1; i < points.length; i++) {
      const [[x0, y0], [x1, y1]] = [points[i - 1]!, points[i]!];
      const [dx, dy] = [x1 - x0, y1 - y0];
      for (let y = first(y0, y1); y <= last(y0, y1); y++) {
        for (let x = first(x0, x1); x <= last(x0, x1); x++) {
          const along = clamp(((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1), 0, 1);
          const distance = Math.sqrt((x - x0 - along * dx) ** 2 + (y - y0 - along * dy) ** 2);
          distances[y * size + x] = Math.min(distances[y * size + x]!, distance);
        }
        if (y0 <= y === y1 <= y) continue;
        const crossing = Math.max(0, Math.ceil(x0 + ((y - y0) * dx) / dy));
        if (crossing < size) windings[y * size + crossing]! += Math.sign(dy);
      }
    }
  }

  for (let start = 0; start < distances.length; start += size) {
    for (let i = start, winding = 0; i < start + size; i++) {
      if (!(winding += windings[i]!)) distances[i]! *= -1;
    }
  }
  return distances;
}

export async function readCover(fileNamed: (name: string) => string) {
  const read = async (name: string) =>
    cutterOf(await readShapes(fileNamed(`ne_10m_${name}.shp`)), 2 * REACH * UNITS_PER_CELL);
  const [land, lakes, urban] = await Promise.all([
    read('land'),
    read('lakes'),
    read('urban_areas'),
  ]);
  const toByte = (distance: number, step: number) =>
    Math.min(255, 128 + step * Math.round((distance * 128) / REACH / step));

  return (tile: TileId): Uint8Array => {
    const inLand = signedDistances(land(tile));
    const inLake = signedDistances(lakes(tile));
    const inTown = signedDistances(tile.z < FIRST_URBAN_ZOOM ? [] : urban(tile));
    const cover = new Uint8Array(2 * size * size);
    for (let i = 0; i < size * size; i++) {
      cover[2 * i] = toByte(Math.max(-inLand[i]!, inLake[i]!), 8);
      cover[2 * i + 1] = toByte(inTown[i]!, 16);
    }
    return cover;
  };
}
