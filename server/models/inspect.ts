import Bzip2 from '@foxglove/wasm-bz2';
import { toIso } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { readMessages } from '../formats/grib2/messages';
import { decodeValues } from '../formats/grib2/values';
import { readInputFile } from '../platform/commandInput';

/** An ICON field unpacks to 6 MB. */
const MAX_UNPACKED_MB = 32;

/** Archives hold ICON's files as DWD once served them, in bzip2. */
export async function readGribFile(path: string): Promise<Uint8Array> {
  const bytes = readInputFile(path);
  if (!/\.bz2$/i.test(path)) return bytes;
  const bzip2 = await Bzip2.init();
  try {
    return bzip2.decompress(bytes, MAX_UNPACKED_MB * 2 ** 20);
  } catch (cause) {
    throw new Error(
      `The bzip2 file is cut short, corrupt or over ${MAX_UNPACKED_MB} MB unpacked.`,
      { cause },
    );
  }
}

export function summarise(values: Float32Array) {
  let [present, total, min, max] = [0, 0, Infinity, -Infinity];
  for (let i = 0; i < values.length; i++) {
    const value = values[i]!;
    if (Number.isNaN(value)) continue;
    present++;
    total += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  const range = present
    ? { min, max, mean: total / present }
    : { min: null, max: null, mean: null };
  return { count: values.length, missing: values.length - present, ...range };
}

/** Each message of a GRIB file in its own units, with the best decoding time of `repeat`. */
export async function inspectGrib(file: Uint8Array, repeat: number) {
  const rows = [];
  for (const message of readMessages(file)) {
    let values: Float32Array = new Float32Array();
    let best = Infinity;
    for (let i = 0; i < repeat; i++) {
      const start = performance.now();
      values = await decodeValues(message);
      best = Math.min(best, performance.now() - start);
    }
    rows.push({
      ...summarise(values),
      decodeMs: roundTo(best, 3),
      parameter: message.parameter,
      runTime: toIso(message.runTime),
      validTime: toIso(message.validTime),
      grid: message.grid,
    });
  }
  return rows;
}
