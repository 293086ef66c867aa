import loadOpenJpeg from '@cornerstonejs/codec-openjpeg/decodewasmjs';
import { GribError } from './octets';
import type { Packed } from './packed';

const silent = () => {};
let openJpeg: ReturnType<typeof loadOpenJpeg> | undefined;

/** Template 5.40: the values are the pixels of a grey JPEG 2000 image. */
export async function unpackJpeg2000(packed: Packed, out: Float32Array): Promise<void> {
  openJpeg ??= loadOpenJpeg({ print: silent, printErr: silent });
  const decoder = new (await openJpeg).J2KDecoder();
  try {
    const image = packed.data.bytes.subarray(5);
    decoder.getEncodedBuffer(image.length).set(image);
    decoder.decode();
    const { bitsPerSample } = decoder.getFrameInfo();
    const bytes = decoder.getDecodedBuffer();
    const pixels =
      bitsPerSample > 8 ? new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2) : bytes;
    if (bitsPerSample > 16 || pixels.length !== out.length) throw new Error('Wrong size');
    scale(pixels, packed.base, packed.step, out);
  } catch (cause) {
    // A failure may leave the library's memory in any state.
    openJpeg = undefined;
    throw new GribError('GRIB JPEG 2000 data is corrupt or wider than 16 bits', { cause });
  }
  decoder.delete();
}

function scale(pixels: Uint8Array | Uint16Array, base: number, step: number, out: Float32Array) {
  for (let i = 0; i < out.length; i++) out[i] = base + pixels[i]! * step;
}
