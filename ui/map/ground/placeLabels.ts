import type { LatLon } from '../../../core/geo';
import type { GroundTile } from '../../../core/map/groundTile';
import { shorterWay, toWorld, type WorldPoint } from '../../../core/mercator';
import { sum } from '../../../core/numbers';
import type { MapState } from '../mapController';
import { project, type MapView } from '../view';

export interface TownLabel extends LatLon {
  id: string;
  name: string;
  population: number;
  world: WorldPoint;
}

const CITY = 30_000;
/** Farther from the target than this many view widths, only cities are named. */
const VILLAGE_SPANS = 1.2;
const POINTS_PER_LABEL = 13_000;
const GAP = { x: 22, y: 34 };

export const labelSizeOf = ({ population }: TownLabel): number =>
  population >= 250_000 ? 14 : population >= CITY ? 12.5 : 11;

/** Generous for Figtree, whose letters average half their height. */
export const labelWidthOf = (town: TownLabel): number => 0.6 * labelSizeOf(town) * town.name.length;

/** Largest first. */
export const townsOf = (tiles: readonly GroundTile[]): TownLabel[] =>
  [...new Set(tiles)]
    .flatMap((tile) => tile.towns)
    .sort((a, b) => b[3] - a[3])
    .map(([name, lat, lon, population]) => ({
      id: `${name} ${lat} ${lon}`,
      name,
      lat,
      lon,
      population,
      world: toWorld({ lat, lon }),
    }));

/** The largest towns in view whose names keep clear of each other. */
export function placeLabels(
  towns: readonly TownLabel[],
  view: MapView,
  heightKmAt: (point: WorldPoint) => number,
  {
    pins = [],
    controls = [],
    isCovered,
  }: Partial<Pick<MapState, 'pins' | 'controls' | 'isCovered'>> = {},
): TownLabel[] {
  const pinned = pins.flatMap((pin) => {
    const point = project(view, toWorld(pin), heightKmAt(toWorld(pin)));
    return point ? { ...pin, ...point } : [];
  });
  const placed: { town: TownLabel; x: number; y: number; half: number }[] = [];
  const { camera } = view;
  const hidden = sum(controls.map((box) => (box.right - box.left) * (box.bottom - box.top)));
  const limit = (view.width * view.height - hidden) / POINTS_PER_LABEL;
  for (const town of towns) {
    if (placed.length >= limit) break;
    const reach = Math.hypot(shorterWay(town.world.x - camera.x), town.world.y - camera.y);
    if (town.population < CITY && reach > VILLAGE_SPANS * camera.span) continue;
    const rough = project(view, town.world, view.groundKm);
    const half = labelWidthOf(town) / 2;
    if (!rough || rough.x < half || rough.x > view.width - half) continue;
    const { x, y } = project(view, town.world, heightKmAt(town.world)) ?? rough;
    if (y < GAP.y / 2 || y > view.height) continue;
    const isUnderControl = controls.some(
      (box) => x + half > box.left && x - half < box.right && y > box.top && y - 22 < box.bottom,
    );
    if (isUnderControl) continue;
    const collides = placed.some(
      (other) => Math.abs(other.y - y) < GAP.y && Math.abs(other.x - x) < other.half + half + GAP.x,
    );
    // A name sits above its dot, so a pin on the dot itself leaves it readable.
    const isPinned = pinned.some(
      (pin) =>
        Math.abs(pin.x - x) < half + pin.width / 2 && Math.abs(y - 14 - pin.y) < 7 + pin.height / 2,
    );
    if (!collides && !isPinned && !isCovered?.(town, view)) placed.push({ town, x, y, half });
  }
  return placed.map(({ town }) => town);
}
