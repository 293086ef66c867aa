import { project, type MapView, type ScreenPoint } from '../map/view';
import { STREAMLINE_STEPS, WIND_CLASSES, type Streamline } from './streamlines';

/** A particle's trail is one step of its streamline for each of these, head first. */
export const TRAIL_OPACITIES = [0.8, 0.52, 0.3, 0.12];
const TRAIL_STEPS = TRAIL_OPACITIES.length;
const STRENGTHS = WIND_CLASSES.length;
const ARROW_STEPS = 2;
const BARB = { back: 5.5, aside: 3.5 };

export function pairOf(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function pointAlong(view: MapView, nodes: number[], step: number): ScreenPoint | null {
  'worklet';
  const last = nodes.length / 3 - 1;
  const held = Math.max(0, Math.min(last, step));
  const node = Math.min(last - 1, Math.floor(held));
  const share = held - node;
  const i = 3 * node;
  const x = nodes[i]! + (nodes[i + 3]! - nodes[i]!) * share;
  const y = nodes[i + 1]! + (nodes[i + 4]! - nodes[i + 1]!) * share;
  return project(view, { x, y }, nodes[i + 2]! + (nodes[i + 5]! - nodes[i + 2]!) * share);
}

/** An SVG path for each step of the trails and each strength. `lives` counts a particle's lifetimes. */
export function particlePaths(view: MapView, lines: Streamline[], lives: number): string[] {
  'worklet';
  const paths: string[] = new Array(TRAIL_STEPS * STRENGTHS).fill('');
  for (const { nodes, phase, strength } of lines) {
    const head = ((lives + phase) % 1) * (STREAMLINE_STEPS + TRAIL_STEPS);
    let before = '';
    for (let back = 0; back <= TRAIL_STEPS; back++) {
      const point = pointAlong(view, nodes, head - back);
      const pair = point ? pairOf(point.x, point.y) : '';
      if (pair && before && pair !== before)
        paths[(back - 1) * STRENGTHS + strength] += `M${pair}L${before}`;
      before = pair;
    }
  }
  return paths;
}

/** An SVG path for each strength. */
export function arrowPaths(view: MapView, lines: Streamline[]): string[] {
  'worklet';
  const paths: string[] = new Array(STRENGTHS).fill('');
  for (const { nodes, strength } of lines) {
    const tail = pointAlong(view, nodes, 0);
    const tip = pointAlong(view, nodes, ARROW_STEPS);
    if (!tail || !tip) continue;
    const length = Math.max(2 * BARB.back, Math.hypot(tip.x - tail.x, tip.y - tail.y));
    const x = (tip.x - tail.x) / length;
    const y = (tip.y - tail.y) / length;
    const left = pairOf(
      tip.x - BARB.back * x + BARB.aside * y,
      tip.y - BARB.back * y - BARB.aside * x,
    );
    const right = pairOf(
      tip.x - BARB.back * x - BARB.aside * y,
      tip.y - BARB.back * y + BARB.aside * x,
    );
    const point = pairOf(tip.x, tip.y);
    paths[strength] += `M${pairOf(tail.x, tail.y)}L${point}M${left}L${point}L${right}`;
  }
  return paths;
}
