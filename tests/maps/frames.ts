import { toWorld } from '../../core/mercator';
import { unpackValueTile } from '../../core/models/valueTile';
import { rangeOver, tilesOf } from '../../ui/map/tileRange';

export const runsFor = async (user) => (await user.get(`/places/${user.place.id}/map-runs`)).body;

/** The tiles around a point, held as the app holds them. */
export async function frameAround(user, run, hour, field, point, z) {
  const [{ x, y }, reach] = [toWorld(point), 0.1 / 2 ** z];
  const range = rangeOver(
    { west: x - reach, east: x + reach, north: y - reach, south: y + reach },
    z,
  );
  const tiles = tilesOf(range).map(async (tile) => {
    const reply = await user.get(
      `/maps/${run.model}/${run.run}/${hour}/${field}/${z}/${tile.x}/${tile.y}`,
    );
    return unpackValueTile(reply.body);
  });
  return { run, fields: { [field]: { range, tiles: await Promise.all(tiles) } } };
}
