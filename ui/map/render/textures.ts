import {
  DataTexture,
  LinearFilter,
  RedFormat,
  RGBAFormat,
  RGFormat,
  type IUniform,
  type Texture,
} from 'three';
import type { RasterShape } from '../../../core/map/rasters';
import type { TileRange } from '../tileRange';

const FORMATS = { 1: RedFormat, 2: RGFormat, 4: RGBAFormat } as const;

export function byteTexture(bytes: Uint8Array, width: number, channels: 1 | 2 | 4): DataTexture {
  const texture = new DataTexture(bytes, width, bytes.length / width / channels, FORMATS[channels]);
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** Joins a range's tiles into one texture, so that filtering leaves no seams. A gap is zeros. */
export function mosaicTexture(
  { columns, rows }: TileRange,
  { size, bytesPerSample }: RasterShape,
  tiles: readonly (Uint8Array | null | undefined)[],
): DataTexture {
  const rowBytes = size * bytesPerSample;
  const bytes = new Uint8Array(columns * rows * size * rowBytes);
  tiles.forEach((tile, i) => {
    const corner = (Math.floor(i / columns) * size * columns + (i % columns)) * rowBytes;
    for (let row = 0; tile && row < size; row++) {
      bytes.set(
        tile.subarray(row * rowBytes, (row + 1) * rowBytes),
        corner + row * columns * rowBytes,
      );
    }
  });
  return byteTexture(bytes, columns * size, bytesPerSample);
}

export const textureSlot = (): IUniform<Texture | null> => ({ value: null });

export function replaceTexture(slot: IUniform<Texture | null>, texture: Texture | null): void {
  slot.value?.dispose();
  slot.value = texture;
}
