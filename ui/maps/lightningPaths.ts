import { project, type MapView } from '../map/view';
import { pairOf } from './windPaths';

const BOLT = 'm1.9 -6.8l-6.1 7.8h3.4l-1.2 5.8l6.2 -8h-3.5z';
const dot = (radius: number) =>
  `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

/** Oldest first, so that new flashes are drawn over old ones. Each shape is relative to its flash. */
export const FLASH_AGES = [
  { underMinutes: 30, shape: dot(2), fill: '#B5558C', opacity: 0.45 },
  { underMinutes: 20, shape: dot(2.5), fill: '#F0662E', opacity: 0.65 },
  { underMinutes: 10, shape: dot(3), fill: '#FFB01F', opacity: 0.88 },
  { underMinutes: 3, shape: BOLT, fill: '#FFF06B', opacity: 1 },
];

export interface FlashMark {
  x: number;
  y: number;
  heightKm: number;
  /** Its place in `FLASH_AGES`. */
  age: number;
}

export function flashPaths(view: MapView, marks: FlashMark[]): string[] {
  'worklet';
  const paths: string[] = new Array(FLASH_AGES.length).fill('');
  for (const mark of marks) {
    const point = project(view, mark, mark.heightKm);
    if (!point || point.x < 0 || point.y < 0 || point.x > view.width || point.y > view.height)
      continue;
    paths[mark.age] += `M${pairOf(point.x, point.y)}${FLASH_AGES[mark.age]!.shape}`;
  }
  return paths;
}
