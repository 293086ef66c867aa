import type { WorldPoint } from '../../core/mercator';
import { project, unproject, type MapView } from '../map/view';

/** The track of one particle: x, y and height in km at each of its evenly timed nodes. */
export interface Streamline {
  nodes: number[];
  /** Where in its life the particle starts, from 0 to 1. */
  phase: number;
  /** Its place in `WIND_CLASSES`. */
  strength: number;
}

/** 20 and 40 km/h part them. */
export const WIND_CLASSES = [
  { fromMs: 0, width: 1 },
  { fromMs: 5.55, width: 1.7 },
  { fromMs: 11.1, width: 2.6 },
];

export const PARTICLES = { spacing: 27, jitter: 1 };
export const ARROWS = { spacing: 46, jitter: 0 };

export const STREAMLINE_STEPS = 10;
/** How far a step goes in a wind of 10 m/s, in points at the camera's target. */
const POINTS_PER_STEP = 17;
/** Pace grows more slowly than speed, so that a breeze still shows beside a gale. */
const PACE_POWER = 0.7;

export interface Surroundings {
  /** m/s toward the east and the north, or null where it is not known. */
  windAt(point: WorldPoint): { u: number; v: number } | null;
  heightKmAt(point: WorldPoint): number;
}

function noise(column: number, row: number, salt: number): number {
  let mixed = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row + 7919 * salt, 0x165667b1);
  mixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

/** In coarse steps, so that a small move of the camera changes nothing. */
const stepped = (size: number) => 2 ** (Math.round(2 * Math.log2(size)) / 2);

/**
 * Starting points about `spacing` apart on the screen. They come from lattices that are fixed to
 * the ground, so the particles that stay in view carry on when the camera moves.
 */
function seedsIn(view: MapView, spacing: number, jitter: number) {
  const seeds = new Map<string, WorldPoint & { phase: number }>();
  for (let y = -spacing; y < view.height + spacing; y += 0.7 * spacing) {
    for (let x = -spacing; x < view.width + spacing; x += 0.7 * spacing) {
      const here = unproject(view, { x, y });
      if (!project(view, here, view.groundKm)) continue;
      const gapTo = (other: WorldPoint) => Math.hypot(other.x - here.x, other.y - here.y);
      const area =
        gapTo(unproject(view, { x: x + spacing, y })) *
        gapTo(unproject(view, { x, y: y + spacing }));
      const size = stepped(Math.sqrt(area));
      const [column, row] = [Math.round(here.x / size), Math.round(here.y / size)];
      seeds.set(`${size} ${column} ${row}`, {
        x: (column + jitter * (noise(column, row, 1) - 0.5)) * size,
        y: (row + jitter * (noise(column, row, 2) - 0.5)) * size,
        phase: noise(column, row, 3),
      });
    }
  }
  return [...seeds.values()];
}

/** Follows the wind from each seed by the midpoint rule. Mercator keeps directions true. */
export function streamlinesIn(
  view: MapView,
  { windAt, heightKmAt }: Surroundings,
  { spacing, jitter }: { spacing: number; jitter: number },
): Streamline[] {
  const reach = (POINTS_PER_STEP * stepped(view.camera.span)) / Math.min(view.width, view.height);
  const moved = (from: WorldPoint, by: WorldPoint | null, share: number) => {
    const wind = by && windAt(by);
    if (!wind) return null;
    const speed = Math.max(0.01, Math.hypot(wind.u, wind.v));
    const scale = (share * reach * (speed / 10) ** PACE_POWER) / speed;
    return { x: from.x + wind.u * scale, y: from.y - wind.v * scale };
  };
  return seedsIn(view, spacing, jitter).flatMap(({ phase, ...seed }) => {
    const nodes: number[] = [];
    let point: WorldPoint | null = seed;
    for (let step = 0; point && step <= STREAMLINE_STEPS; step++) {
      nodes.push(point.x, point.y, heightKmAt(point));
      point = moved(point, moved(point, point, 0.5), 1);
    }
    const { u, v } = windAt(seed) ?? { u: 0, v: 0 };
    const strength = WIND_CLASSES.filter(({ fromMs }) => Math.hypot(u, v) >= fromMs).length - 1;
    return nodes.length > 6 ? [{ nodes, phase, strength }] : [];
  });
}
