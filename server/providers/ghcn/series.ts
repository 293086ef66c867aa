/** Evenly spaced values in our units, NaN where missing. */
export interface Series<Name extends string> {
  /** The day or hour of index 0, counted from 1970. */
  first: number;
  length: number;
  columns: Record<Name, Float64Array>;
}

export const missingValues = (length: number): Float64Array => new Float64Array(length).fill(NaN);

export function emptySeries<Name extends string>(
  names: readonly Name[],
  first: number,
  length: number,
): Series<Name> {
  const columns = Object.fromEntries(names.map((name) => [name, missingValues(length)]));
  return { first, length, columns: columns as Record<Name, Float64Array> };
}

/** The indexes of the first and last value, both -1 when there is none. */
export function extentOf(values: Float64Array): [number, number] {
  let [first, last] = [0, values.length - 1];
  while (last >= 0 && Number.isNaN(values[last])) last--;
  while (first < last && Number.isNaN(values[first])) first++;
  return [Math.min(first, last), last];
}
