import { PRODUCTS } from '../../core/radar/codes';
import { WHOLE_RANGE, type TileWindow } from '../../core/radar/tileWindow';
import { roundTo, sum } from '../../core/numbers';
import { RANGE_FOLDED } from '../formats/level2/radial';
import type { Threads } from '../platform/threads';
import type { Cut } from './cuts';
import { cutTileTask } from './cutTile';
import { buildSweeps } from './decode';
import { filteredSweep } from './filteredSweep';
import type { PackedSweep } from './packedSweep';
import { readRecording, withThreads, type RecordingOptions } from './recording';
import { newestByTilt, type Volume } from './sweep';

const FULL_DETAIL: TileWindow = { ...WHOLE_RANGE, cellKm: 1, cells: 512 };

function maxDbzOf(cuts: readonly Cut[]): number | null {
  let maxDbz = -Infinity;
  for (const { moments } of cuts.flatMap(({ runs }) => runs)) {
    if (!moments.REF) continue;
    const { codes, offset, scale } = moments.REF;
    let top = 0;
    for (let at = 0; at < codes.length; at++) if (codes[at]! > top) top = codes[at]!;
    if (top > RANGE_FOLDED) maxDbz = Math.max(maxDbz, (top - offset) / scale);
  }
  return maxDbz > -Infinity ? maxDbz : null;
}

/** Both products' volumes over the whole range, at full detail and as the first picture. */
function cutVolumeTiles(threads: Threads, sweeps: PackedSweep[], altitudeM: number) {
  const stack = newestByTilt(sweeps.filter(({ isSecondTurn }) => !isSecondTurn));
  return Promise.all(
    [FULL_DETAIL, WHOLE_RANGE].flatMap((window) =>
      PRODUCTS.map(async (product) => {
        const tilts = stack.map(({ rays, gates, tiltDeg, reflectivity, weather }) => ({
          rays,
          gates,
          tiltDeg,
          packed: reflectivity,
          weather: product === 'filtered' ? weather : null,
        }));
        const order = {
          tilts,
          window,
          altitudeM,
          moment: 'reflectivity',
          slice: 'volume',
        } as const;
        const { length } = await threads.run(cutTileTask, order);
        return { product, cellKm: window.cellKm, bytes: length };
      }),
    ),
  );
}

/** From a file's bytes to its stored tilts and volume tiles, by the code that the server runs. */
export async function processRecording(threads: Threads, path: string, options?: RecordingOptions) {
  const start = performance.now();
  const { site, volumeStart, cuts, faults } = await readRecording(threads, path, options);
  const readMs = performance.now() - start;
  const rays = sum(cuts.flatMap(({ runs }) => runs.map((run) => run.rays.length)));
  const maxDbz = maxDbzOf(cuts);
  const sweeps = await buildSweeps(threads, volumeStart, cuts);
  const tiles = await cutVolumeTiles(threads, sweeps, site.altitudeM);
  return { site, sweeps, rays, maxDbz, faults, tiles, readMs, totalMs: performance.now() - start };
}

/** The times are the best of `repeat` runs. */
export const inspectRecording = (
  path: string,
  options: RecordingOptions & { repeat?: number } = {},
) =>
  withThreads(async (threads) => {
    const { site, sweeps, ...best } = await processRecording(threads, path, options);
    for (let run = 1; run < (options.repeat ?? 1); run++) {
      const { readMs, totalMs } = await processRecording(threads, path, options);
      best.readMs = Math.min(best.readMs, readMs);
      best.totalMs = Math.min(best.totalMs, totalMs);
    }
    const volume: Volume = { site, sweeps: sweeps.map(filteredSweep) };
    const times = { readMs: roundTo(best.readMs, 1), totalMs: roundTo(best.totalMs, 1) };
    return { volume, summary: { site: site.id, sweeps: sweeps.length, ...best, ...times } };
  });
