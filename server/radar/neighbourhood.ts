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
  const padded = new Int32Array(gates + 2 * reach.gates + 1);
  const columns = padded.subarray(reach.gates + 1);
  const sums = new Int32Array(gates);
  const rayOf = (ray: number) => values.subarray(((ray + rays) % rays) * gates).subarray(0, gates);
  for (let ray = -reach.rays - 1; ray < reach.rays; ray++) slideColumns(columns, rayOf(ray), sums);

  for (let ray = 0; ray < rays; ray++) {
    if (!slideColumns(columns, rayOf(ray + reach.rays), rayOf(ray - reach.rays - 1))) continue;
    sumAlong(padded, 2 * reach.gates + 1, sums);
    visit(ray * gates, sums);
  }
}

function slideColumns(columns: Int32Array, entering: Int32Array, leaving: Int32Array): number {
  let any = 0;
  for (let gate = 0; gate < entering.length; gate++) {
    const change = entering[gate]! - leaving[gate]!;
    if (change) columns[gate]! += change;
    any |= columns[gate]!;
  }
  return any;
}

function sumAlong(padded: Int32Array, width: number, sums: Int32Array): void {
  let sum = 0;
  for (let at = 0; at < width; at++) sum = (sum + padded[at]!) | 0;
  for (let gate = 0; gate < sums.length; gate++) {
    sum = (sum + padded[gate + width]! - padded[gate]!) | 0;
    sums[gate] = sum;
  }
}
