import { expect } from 'vitest';
import { toIso } from '../../core/clock';
import { mean } from '../../core/numbers';
import { codeOfValue, valueOfCode } from '../../core/radar/codes';
import type { Cut } from '../../server/radar/cuts';
import { unpackPlane, type PackedSweep } from '../../server/radar/packedSweep';
import { KINDS } from '../../server/radar/sweep';

export function expectCut({ number, runs }: Cut, expected: any) {
  const rays = runs.flatMap((run) => run.rays);
  expect(expected).toMatchObject({
    elevationNumber: number,
    rays: rays.length,
    start: toIso(rays[0]!.time),
    end: toIso(rays.at(-1)!.time),
    nyquist: [...new Set(rays.map(({ nyquistMs }) => nyquistMs))].sort((a, b) => a - b),
  });
  expect(rays[0]!.azimuthDeg).toBeCloseTo(expected.firstAzimuthDeg, 2);
  expect(mean(rays.map(({ elevationDeg }) => elevationDeg))).toBeCloseTo(expected.meanDeg, 2);
  expect(Object.keys(runs[0]!.moments).sort()).toEqual(Object.keys(expected.moments).sort());

  for (const [name, { samples, sum, ...facts }] of Object.entries<any>(expected.moments)) {
    const parts = runs.map(({ moments }) => moments[name]);
    const { codes: _, ...layout } = parts[0];
    const tally = tallyCodes(parts, name === 'CFP' ? 8 : 2);
    expect({ ...layout, ...tally }).toMatchObject({
      ...facts,
      scale: expect.closeTo(facts.scale, 3),
    });
    expect((tally.rawSum - tally.valid * layout.offset) / layout.scale).toBeCloseTo(sum, 0);
    const byRay = parts.flatMap(({ codes, gates }) =>
      Array.from({ length: codes.length / gates }, (_, ray) => codes.subarray(ray * gates)),
    );
    for (const [ray, gate, code] of samples) expect(byRay[ray][gate]).toBe(code);
  }
}

function tallyCodes(parts: { codes: Uint8Array }[], firstValid: number) {
  let [valid, code1, rawSum] = [0, 0, 0];
  for (const { codes } of parts) {
    for (let at = 0; at < codes.length; at++) {
      const code = codes[at]!;
      if (code === 1) code1++;
      if (code < firstValid) continue;
      valid++;
      rawSum += code;
    }
  }
  return { valid, code1, rawSum };
}

/** Each tilt's raw echo, and which of it the filter keeps. */
export const echoOf = (sweeps: PackedSweep[]) =>
  sweeps
    .filter(({ isSecondTurn }) => !isSecondTurn)
    .map((sweep) => ({
      sweep,
      codes: unpackPlane(sweep, sweep.reflectivity),
      weather: unpackPlane(sweep, sweep.weather),
    }));

/** Of the gates at least this strong, within 230 km or within 3 km of a point. */
export function keptShare(
  echo: ReturnType<typeof echoOf>,
  dbz: number,
  near?: { azimuthDeg: number; rangeKm: number },
) {
  const least = codeOfValue('reflectivity', dbz);
  const [first, end] = near
    ? [near.rangeKm - 3, near.rangeKm + 3].map((km) => Math.round(4 * km))
    : [0, 920];
  const { WEATHER } = KINDS;
  let [all, kept] = [0, 0];
  for (const { sweep, codes, weather } of echo) {
    for (let ray = 0; ray < sweep.rays; ray++) {
      if (near && (Math.abs((ray * 360) / sweep.rays - near.azimuthDeg) * near.rangeKm) / 57.3 > 3)
        continue;
      const start = ray * sweep.gates;
      for (let at = start + first!, last = start + Math.min(end!, sweep.gates); at < last; at++) {
        if (codes[at]! < least) continue;
        all++;
        kept += +(weather[at] === WEATHER);
      }
    }
  }
  return kept / all;
}

export function expectUnfolded(cuts: Cut[], sweeps: PackedSweep[], labelled: number[][]) {
  const errors = labelled.flatMap(([index, ray, gate, , unfolded]) => {
    const [{ runs }, sweep] = [cuts[index!]!, sweeps[index!]!];
    const { azimuthDeg } = runs.flatMap((run) => run.rays)[ray!]!;
    const at = Math.floor((azimuthDeg * sweep.rays) / 360) * sweep.gates + gate! + 8;
    const ms = valueOfCode('velocity', unpackPlane(sweep, sweep.velocity!, sweep.weather)[at]!);
    return ms === null ? [] : Math.abs(ms - unfolded!);
  });
  expect(errors.length).toBeGreaterThan(0.9 * labelled.length);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
}
