import { toRadians } from '../../core/geo';
import { landBit } from '../../core/models/fields';
import { circlesTheWorld, type Grid } from '../../core/models/grid';

// Whole grids are large, so these write their results over their inputs.

/** Turns winds along a Lambert grid's axes to true east and north. North is toward the origin. */
export function rotateWinds(
  { columns, rows, x0, y0, dx, dy }: Grid,
  u: Float32Array,
  v: Float32Array,
): void {
  for (let row = 0, i = 0; row < rows; row++) {
    const y = y0 + row * dy;
    for (let column = 0; column < columns; column++, i++) {
      const x = x0 + column * dx;
      const perMetre = 1 / Math.sqrt(x * x + y * y);
      const east = (v[i]! * x - u[i]! * y) * perMetre;
      v[i] = -(v[i]! * y + u[i]! * x) * perMetre;
      u[i] = east;
    }
  }
}

/** Speed becomes the eastward wind, and the direction that it comes from the northward wind. */
export function splitWinds(speeds: Float32Array, fromDegrees: Float32Array): void {
  const sines = Float32Array.from({ length: 451 }, (_, degree) => Math.sin(toRadians(degree)));
  for (let i = 0; i < speeds.length; i++) {
    const from = fromDegrees[i]!;
    const isKnown = from >= 0 && from <= 360;
    const degree = isKnown ? (from + 0.5) | 0 : 0;
    const speed = isKnown ? speeds[i]! : NaN;
    speeds[i] = -speed * sines[degree]!;
    fromDegrees[i] = -speed * sines[degree + 90]!;
  }
}

/** The totals are rounded before they are subtracted, so that drizzle still adds up. */
export function subtractTotals(totals: Float32Array, earlier: Float32Array, perUnit: number): void {
  for (let i = 0; i < totals.length; i++) {
    const units = Math.floor(totals[i]! * perUnit + 0.5) - Math.floor(earlier[i]! * perUnit + 0.5);
    totals[i] = units < 0 ? 0 : units / perUnit;
  }
}

export interface PressureLevel {
  temps: Float32Array;
  heights: Float32Array;
}

/** In °C per metre. An inversion must not throw a height that is extrapolated. */
const LEAST_LAPSE = 0.003;

/** The height at which the air has a temperature, on the line through the two levels around it. */
export function isothermHeights(
  celsius: number,
  [lower, middle, upper]: [PressureLevel, PressureLevel, PressureLevel],
): Float32Array {
  return middle.heights.map((height, i) => {
    const temp = middle.temps[i]!;
    const other = temp > celsius ? upper : lower;
    const lapse = (temp - other.temps[i]!) / (other.heights[i]! - height);
    return Math.max(0, height + (temp - celsius) / Math.max(LEAST_LAPSE, lapse));
  });
}

export function landAround(grid: Grid, landShares: Float32Array): Float32Array {
  const { columns, rows } = grid;
  const wraps = circlesTheWorld(grid);
  const masks = new Float32Array(landShares.length);
  for (const north of [-1, 0, 1]) {
    for (const east of [-1, 0, 1]) {
      const bit = landBit(east, north);
      for (let row = Math.max(0, -north); row < Math.min(rows, rows - north); row++) {
        for (let column = 0; column < columns; column++) {
          const beside = (column + east + columns) % columns;
          const isLand = landShares[(row + north) * columns + beside]! >= 0.5;
          if (isLand && (wraps || beside === column + east)) masks[row * columns + column]! += bit;
        }
      }
    }
  }
  return masks;
}
