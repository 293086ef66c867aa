import { groups } from 'd3-array';
import { SECOND } from '../../core/clock';
import { sum } from '../../core/numbers';
import type { SweepName } from './store';
import type { SweepFacts } from './sweep';

/**
 * Names exactly these sweeps, so that a tile's URL never changes its content: for each volume its
 * start and a bit for each cut, then the count of missing rays, which falls if a sweep is mended.
 */
export function scanNameOf(sweeps: readonly SweepFacts[]): string {
  const volumes = groups(sweeps, ({ volumeStart }) => volumeStart).map(
    ([start, own]) => `${start / SECOND}.${sum(own.map(({ cut }) => 2 ** cut)).toString(16)}`,
  );
  return `${volumes.join('_')}-${sum(sweeps.map(({ missingRays }) => missingRays))}`;
}

export function parseScanName(name: string): { sweeps: SweepName[]; missingRays: number } | null {
  const [, missingRays] = /^(?:\d{1,10}\.[\da-f]{1,13}[_-]){1,2}(\d+)$/.exec(name) ?? [];
  if (!missingRays) return null;
  const sweeps = [...name.matchAll(/(\d+)\.([\da-f]+)/g)].flatMap(([, seconds, bits = '']) =>
    [...parseInt(bits, 16).toString(2)]
      .reverse()
      .flatMap((bit, cut) => (bit === '1' ? { volumeStart: Number(seconds) * SECOND, cut } : [])),
  );
  return sweeps.length ? { sweeps, missingRays: Number(missingRays) } : null;
}
