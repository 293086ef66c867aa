import { readFileSync } from 'node:fs';
import { decode } from 'jpeg-js';
import { GROUND_RASTERS } from '../../core/map/groundTile';
import type { TileId } from '../../core/mercator';
import { clamp } from '../../core/numbers';
import { resample, type Grid } from './sampling';

/** For islands too small to show in the picture. */
const PLAIN_LAND = Uint8Array.of(52, 72, 32, 255);
const SPREAD_PIXELS = 6;

/** Water is drawn from the shoreline, so land colour must reach past it or coasts turn dark. */
function spreadLandOverWater(rgba: Uint8Array, width: number) {
  const around = [-width, -1, 1, width];
  const isWater = new Uint8Array(rgba.length / 4).map((_, i) =>
    Number(rgba[4 * i + 2]! >= rgba[4 * i + 1]! && rgba[4 * i]! < 100),
  );
  const touches = (mask: Uint8Array, i: number) =>
    mask[i - width] || mask[i - 1] || mask[i + 1] || mask[i + width];
  let isLand = isWater.map((water, i) => Number(!water && !touches(isWater, i)));
  for (let round = 0; round < SPREAD_PIXELS; round++) {
    isLand = isLand.map((land, i, before) => {
      if (land || !touches(before, i)) return land;
      const from = around.filter((step) => before[i + step]);
      for (let part = 4 * i; part < 4 * i + 3; part++) {
        rgba[part] = from.reduce((sum, step) => sum + rgba[part + 4 * step]!, 0) / from.length;
      }
      return 1;
    });
  }
  isLand.forEach((land, i) => land || rgba.set(PLAIN_LAND, 4 * i));
}

/** The red, green and blue of NASA's Blue Marble. */
export function readBlueMarble(file: string): Grid[] {
  const { width, height, data } = decode(readFileSync(file), {
    useTArray: true,
    maxMemoryUsageInMB: 2048,
  });
  spreadLandOverWater(data, width);
  return [0, 1, 2].map((channel) => ({
    columns: width,
    rows: height,
    values: new Uint8Array(width * height).map((_, i) => data[4 * i + channel]!),
    columnOf: (lon) => (lon / 360 + 0.5) * width - 0.5,
    rowOf: (lat) => (0.5 - lat / 180) * height - 0.5,
    isWorldwide: true,
  }));
}

export function colourOf(tile: TileId, channels: Grid[]): Uint8Array {
  const { size } = GROUND_RASTERS.colour;
  const colour = new Uint8Array(size * size * 4).fill(255);
  channels.forEach((grid, channel) =>
    resample(grid, tile, size).forEach((value, i) => {
      // The picture is too dark for a map as it is.
      colour[4 * i + channel] = 4 * Math.round(63 * clamp(value / 255, 0, 1) ** 0.7);
    }),
  );
  return colour;
}
