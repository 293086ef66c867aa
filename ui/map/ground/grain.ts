import { LinearMipmapLinearFilter, MathUtils, RepeatWrapping } from 'three';
import { byteTexture } from '../render/textures';

const SIZE = 128;
/** The grain repeats with each tile of this zoom. */
export const GRAIN_ZOOM = 8;

/** Faint mottling that gives the eye a surface where the satellite's 7 km pixels are a blur. */
export function grainTexture() {
  MathUtils.seededRandom(1);
  const texture = byteTexture(
    new Uint8Array(SIZE * SIZE).map(() => 256 * MathUtils.seededRandom()),
    SIZE,
    1,
  );
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  return texture;
}
