import type { PolarGrid } from './sweep';

/**
 * Calls `visit` for each ray with the sums of `values` over a box around each of its gates.
 * The box wraps around north. Rays whose box is empty are skipped.
 */
export function forEachBoxSum(
  values: Int32Array,
  { rays, gates }: PolarGrid,
  reach: PolarGrid,
  visit: (rayStart: number, sums: Int32Array) => void,
): void {
  const padding = reach.gates + 1;
  const columns = new Int32Array(gates + 2 * padding);
  const sums = new Int32Array(gates);
  const startOf = (ray: number) => ((ray + rays) % rays) * gates;
  for (let ray = -reach.rays - 1; ray < reach.rays; ray++) {
    const start = startOf(ray);
    for (let gate = 0; gate < gates; gate++) columns[padding + gate]! += values[start + gate]!;
  }

  for (let ray = 0; ray < rays; ray++) {
    const entering = startOf(ray + reach.rays);
    const leaving = startOf(ray - reach.rays - 1);
    let any = 0;
    for (let gate = 0; gate < gates; gate++) {
      any |= columns[padding + gate]! += values[entering + gate]! - values[leaving + gate]!;
    }
    if (!any) continue;
    let sum = 0;
    for (let gate = 0; gate < reach.gates; gate++) sum += columns[padding + gate]!;
    for (let gate = 0; gate < gates; gate++) {
      sum = (sum + columns[gate + 2 * padding - 1]! - columns[gate]!) | 0;
      sums[gate] = sum;
    }
    visit(ray * gates, sums);
  }
}

export interface Regions {
  /** For each gate, its region from 1, or 0. */
  labels: Int32Array;
  /** One more than the highest label. */
  count: number;
}

/** Labels the connected patches of gates that share a class other than 0. */
export function labelRegions(classes: Uint8Array, { rays, gates }: PolarGrid): Regions {
  const labels = new Int32Array(classes.length);
  const parents = [0];
  const rootOf = (label: number) => {
    while (parents[label] !== label) label = parents[label] = parents[parents[label]!]!;
    return label;
  };
  const join = (a: number, b: number) => {
    const rootA = rootOf(a);
    const rootB = rootOf(b);
    parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB);
  };

  for (let ray = 0, at = 0; ray < rays; ray++) {
    for (let gate = 0; gate < gates; gate++, at++) {
      const own = classes[at]!;
      if (!own) continue;
      const inward = gate && classes[at - 1] === own ? labels[at - 1]! : 0;
      const beside = ray && classes[at - gates] === own ? labels[at - gates]! : 0;
      if (inward && beside && inward !== beside) join(inward, beside);
      labels[at] = beside || inward || parents.push(parents.length) - 1;
    }
  }
  for (let gate = 0, last = (rays - 1) * gates; gate < gates; gate++) {
    if (classes[gate] === classes[last + gate]) join(labels[gate]!, labels[last + gate]!);
  }

  const dense = new Int32Array(parents.length);
  let count = 0;
  parents.forEach((parent, label) => (dense[label] = parent === label ? count++ : dense[parent]!));
  for (let at = 0; at < labels.length; at++) if (labels[at]) labels[at] = dense[labels[at]!]!;
  return { labels, count };
}
