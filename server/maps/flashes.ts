import { SECOND } from '../../core/clock';
import { distanceKm, type LatLon } from '../../core/geo';
import type { Flash, Satellite } from '../../core/lightning';
import type { TileId, WorldPoint } from '../../core/mercator';

/** Midway between the satellites: each side takes the one that looks down more steeply. */
const SEAM_LON = -106;
/** Seen from two sides, the top of one cloud appears in two places this far apart. */
const SAME_FLASH = { km: 30, ms: SECOND, degrees: 0.6 };

const isEastern = ({ lon }: LatLon) => lon >= SEAM_LON && lon < SEAM_LON + 180;
const isOnSeam = ({ lon }: LatLon) => Math.abs(lon - SEAM_LON) < SAME_FLASH.degrees;

/** One 20-second period as both satellites saw it. With one file missing, all of the other counts. */
export function mergeViews({ east, west }: Partial<Record<Satellite, Flash[]>>): Flash[] {
  if (!east || !west) return east ?? west ?? [];
  // A flash on the seam may fall on both satellites' own sides, or on neither's: pair those up.
  const unpaired = new Set(east.filter(isOnSeam));
  const paired = new Set<Flash>();
  for (const flash of west.filter(isOnSeam)) {
    const twin = [...unpaired].find(
      (other) =>
        Math.abs(other.time - flash.time) <= SAME_FLASH.ms &&
        distanceKm(other, flash) <= SAME_FLASH.km,
    );
    if (twin && unpaired.delete(twin)) paired.add(twin).add(flash);
  }
  return [
    ...east.filter((flash) => paired.has(flash) || isEastern(flash)),
    ...west.filter((flash) => !paired.has(flash) && !isEastern(flash)),
  ];
}

const SPOTS_IN_VIEW = 24_000;
const MOST_SHOWN = 1500;

/**
 * Of flashes given newest first, the newest in each small spot of a block of tiles. On a busy day
 * the spots grow, so that a phone has less to draw and no storm drops out.
 */
export function thinned<Placed extends WorldPoint>(
  flashes: readonly Placed[],
  range: TileId & { columns: number; rows: number },
  spots = SPOTS_IN_VIEW,
): Placed[] {
  const { columns, rows } = range;
  const around = 2 ** range.z;
  const perTile = Math.sqrt(spots / (columns * rows));
  const taken = new Set<number>();
  const kept = flashes.filter((flash) => {
    const y = flash.y * around - range.y;
    if (y < 0 || y >= rows) return false;
    const turns = flash.x - range.x / around;
    const x = (turns - Math.floor(turns)) * around;
    const spot = Math.floor(y * perTile) * SPOTS_IN_VIEW + Math.floor(x * perTile);
    return x < columns && !taken.has(spot) && taken.add(spot);
  });
  return kept.length > MOST_SHOWN ? thinned(kept, range, spots / 2) : kept;
}
