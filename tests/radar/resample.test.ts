import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slantOverKm } from '../../core/radar/beam';
import { codeOfValue, NO_ECHO, UNSEEN, valueOfCode } from '../../core/radar/codes';
import { CELL_SIZES_KM } from '../../core/radar/tileWindow';
import { footprintOf } from '../../server/radar/footprint';
import { meanReflectivity, type TiltPlane } from '../../server/radar/resample';

/** The rule for one cell, gate by gate and with no tables. */
function plainMean(plane: TiltPlane, cellKm: number, ring: number, turn: number): number {
  const { rays, gates, codes, tiltDeg } = plane;
  const middle = Math.floor(4 * slantOverKm((ring + 0.5) / 8, tiltDeg));
  if (middle >= gates) return UNSEEN;
  const first = Math.max(0, middle - Math.floor((4 * cellKm - (ring % 2)) / 2));
  const end = Math.min(gates, first + 4 * cellKm);
  const across = (8 * cellKm * rays) / (2 * Math.PI) / (ring + 0.5);
  const width = Math.max(1, Math.min(rays / 12, across));
  const from = (turn + 1) * rays - width / 2;
  let [seen, echo, strength] = [0, 0, 0];
  for (let ray = Math.floor(from); ray < from + width; ray++) {
    const weight = Math.min(ray + 1, from + width) - Math.max(ray, from);
    for (const code of codes.subarray((ray % rays) * gates).subarray(first, end)) {
      const dbz = valueOfCode('reflectivity', code);
      if (code !== UNSEEN) seen += weight;
      if (dbz === null) continue;
      echo += weight;
      strength += weight * 10 ** (0.04 * dbz);
    }
  }
  if (seen < width * (end - first) * (0.25 - 1e-9)) return UNSEEN;
  return echo < seen / 4 ? NO_ECHO : codeOfValue('reflectivity', 25 * Math.log10(strength / seen));
}

test('a cell is the mean of Z^0.4 over its gates, for any codes and across north', () => {
  const code = fc.oneof(fc.constantFrom(UNSEEN, NO_ECHO, 255), fc.nat(255));
  const runs = fc.array(fc.tuple(code, fc.integer({ min: 1, max: 40 })), { minLength: 1 });
  const [sizes, rayCounts] = [fc.constantFrom(...CELL_SIZES_KM), fc.constantFrom(360, 720)];
  fc.assert(
    fc.property(runs, sizes, rayCounts, fc.nat(180), (runs, cellKm, rays, northKm) => {
      const pattern = Buffer.from(runs.flatMap(([code, length]) => Array(length).fill(code)));
      const plane = { rays, gates: 701, tiltDeg: 2.4, codes: Buffer.alloc(rays * 701, pattern) };
      const footprint = footprintOf({ eastKm: 0, northKm, cellKm, cells: 16 });
      expect([...meanReflectivity(plane, footprint)]).toEqual(
        Array.from(footprint.rings, (ring, cell) =>
          plainMean(plane, cellKm, ring, footprint.turns[cell]!),
        ),
      );
    }),
  );
});
