import { clamp, lerp } from '../../core/numbers';

/** Colours as #RRGGBB or #RRGGBBAA, at rising values. */
export type Ramp = readonly (readonly [value: number, color: string])[];
export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** Each part from 0 to 1. */
export const rgbaOf = (color: string): Rgba =>
  [1, 3, 5, 7].map((at) => parseInt(color.slice(at, at + 2) || 'FF', 16) / 255) as Rgba;

export function colorAt(ramp: Ramp, value: number): Rgba {
  const next = ramp.findIndex(([stop]) => stop > value);
  const upper = next < 0 ? ramp.length - 1 : Math.max(1, next);
  const [[low, from], [high, to]] = [ramp[upper - 1]!, ramp[upper]!];
  const share = clamp((value - low) / (high - low), 0, 1);
  const end = rgbaOf(to);
  return rgbaOf(from).map((part, i) => lerp(part, end[i]!, share)) as Rgba;
}

/** RGBA bytes for each of the 256 codes of a tile. A code with no value is clear. */
export function paletteOf(ramp: Ramp, valueOf: (code: number) => number | null): Uint8Array {
  const palette = new Uint8Array(256 * 4);
  for (let code = 0; code < 256; code++) {
    const value = valueOf(code);
    if (value !== null)
      palette.set(
        colorAt(ramp, value).map((part) => Math.round(part * 255)),
        code * 4,
      );
  }
  return palette;
}
