import type { PolarGrid } from './sweep';

export interface Regions {
  /** For each gate, its region from 1, or 0. */
  labels: Int32Array;
  /** The count of gates, by label. */
  sizes: Int32Array;
}

/** Stretches of one class along each ray. */
interface Runs {
  starts: number[];
  ends: number[];
}

function addRuns(classes: Uint8Array, from: number, to: number, { starts, ends }: Runs): void {
  for (let at = from; at < to;) {
    const own = classes[at];
    if (own) starts.push(at);
    do at++;
    while (at < to && classes[at] === own);
    if (own) ends.push(at);
  }
}

function rootOf(parents: Int32Array, run: number): number {
  while (parents[run] !== run) run = parents[run] = parents[parents[run]!]!;
  return run;
}

/** Labels the connected patches of gates that share a class other than 0. */
export function labelRegions(classes: Uint8Array, { rays, gates }: PolarGrid): Regions {
  const runs: Runs = { starts: [], ends: [] };
  const { starts, ends } = runs;
  const firstRuns = [0];
  for (let ray = 0; ray < rays; ray++) {
    addRuns(classes, ray * gates, (ray + 1) * gates, runs);
    firstRuns.push(starts.length);
  }

  const parents = new Int32Array(starts.length).map((_, run) => run);
  for (let ray = 0; ray < rays; ray++) {
    const next = (ray + 1) % rays;
    const shift = (next - ray) * gates;
    for (
      let a = firstRuns[ray]!, b = firstRuns[next]!;
      a < firstRuns[ray + 1]! && b < firstRuns[next + 1]!;
    ) {
      const isTouching = starts[a]! + shift < ends[b]! && starts[b]! < ends[a]! + shift;
      if (isTouching && classes[starts[a]!] === classes[starts[b]!]) {
        const rootA = rootOf(parents, a);
        const rootB = rootOf(parents, b);
        parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB);
      }
      if (ends[a]! + shift < ends[b]!) a++;
      else b++;
    }
  }

  const labels = new Int32Array(classes.length);
  const sizes = [0];
  parents.forEach((parent, run) => {
    const label = parent === run ? sizes.push(0) - 1 : labels[starts[parent]!]!;
    for (let at = starts[run]!, end = ends[run]!; at < end; at++) labels[at] = label;
    sizes[label]! += ends[run]! - starts[run]!;
  });
  return { labels, sizes: Int32Array.from(sizes) };
}
