type Values = readonly (number | null | undefined)[];

/**
 * The indexes at which a series peaks (`direction` 1) or bottoms out (-1), at least `reach` apart.
 * A level stretch counts once, at its middle.
 */
export function turningPoints(values: Values, direction: 1 | -1, reach: number): number[] {
  const found: number[] = [];
  for (let first = 0, last = 0; first < values.length; first = ++last) {
    const value = values[first];
    if (value == null) continue;
    while (values[last + 1] === value) last++;
    const around = values.slice(Math.max(0, first - reach), last + reach + 1);
    const middle = Math.floor((first + last) / 2);
    const isUnbeaten = around.every((other) => other == null || (value - other) * direction >= 0);
    if (isUnbeaten && middle - (found.at(-1) ?? -Infinity) > reach) found.push(middle);
  }
  return found;
}
