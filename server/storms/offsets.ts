import type { Offset } from '../../core/radar/beam';

export const kmBetween = (a: Offset, b: Offset): number =>
  Math.sqrt((a.eastKm - b.eastKm) ** 2 + (a.northKm - b.northKm) ** 2);

export function offsetAlong(ray: number, rays: number, groundKm: number): Offset {
  const azimuth = ((ray + 0.5) / rays) * 2 * Math.PI;
  return { eastKm: groundKm * Math.sin(azimuth), northKm: groundKm * Math.cos(azimuth) };
}

/** The strongest first, without those that a stronger one stands for. */
export function strongestApart<Item>(
  items: readonly Item[],
  strengthOf: (item: Item) => number,
  standsFor: (stronger: Item, weaker: Item) => boolean,
): Item[] {
  const kept: Item[] = [];
  for (const item of [...items].sort((a, b) => strengthOf(b) - strengthOf(a))) {
    if (!kept.some((stronger) => standsFor(stronger, item))) kept.push(item);
  }
  return kept;
}
