import { afterAll, describe, expect, test } from 'vitest';
import { toIso } from '../../core/clock';
import { distanceKm } from '../../core/geo';
import { mean } from '../../core/numbers';
import { codeOfValue, valueOfCode } from '../../core/radar/codes';
import { createThreads } from '../../server/platform/threads';
import type { Cut } from '../../server/radar/cuts';
import { unfoldVelocity } from '../../server/radar/dealias';
import { buildSweeps } from '../../server/radar/decode';
import { unpackPlane, type PackedSweep } from '../../server/radar/packedSweep';
import { openRecording, readRecording } from '../../server/radar/recording';
import { siteById } from '../../server/radar/sites';
import { readSample, readSampleJson, samplePath } from '../support/samples';
import { level3Volume } from './level3Volume';

const volumes = Object.entries<any>(readSampleJson('radar', 'expected.json').volumes);
const threads = createThreads(4);
afterAll(() => threads.close());

const CLEAR_AIR = /KLOT\/901|KTLX2026|KTLX2014|KCRP2021|KFTG|KVBX/;
const PRECIPITATION = { 'chunks/KLOT/548': [10, 0.99], 'chunks/KLOT/940': [15, 0.98] };

function expectCut({ number, runs }: Cut, expected: any) {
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

/** Of the gates at least this strong, within 230 km or within 3 km of a point. */
function keptShare(
  sweeps: PackedSweep[],
  dbz: number,
  near?: { azimuthDeg: number; rangeKm: number },
) {
  const least = codeOfValue('reflectivity', dbz);
  const [first, end] = near
    ? [near.rangeKm - 3, near.rangeKm + 3].map((km) => Math.round(4 * km))
    : [0, 920];
  let [all, kept] = [0, 0];
  for (const sweep of sweeps.filter(({ isSecondTurn }) => !isSecondTurn)) {
    const [codes, weather] = [
      unpackPlane(sweep, sweep.reflectivity),
      unpackPlane(sweep, sweep.weather),
    ];
    for (let ray = 0; ray < sweep.rays; ray++) {
      if (near && (Math.abs((ray * 360) / sweep.rays - near.azimuthDeg) * near.rangeKm) / 57.3 > 3)
        continue;
      const start = ray * sweep.gates;
      for (let at = start + first!, last = start + Math.min(end!, sweep.gates); at < last; at++) {
        if (codes[at]! < least) continue;
        all++;
        kept += weather[at]!;
      }
    }
  }
  return kept / all;
}

function expectUnfolded(cuts: Cut[], sweeps: PackedSweep[], labelled: number[][]) {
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

describe('a recording', () => {
  test.concurrent.each(volumes.filter(([, { sweeps }]) => sweeps?.length))(
    '%s reads exactly, and is filtered and unfolded well',
    async (path, expected) => {
      const { site, cuts, plannedTiltsDeg, volumeStart } = await readRecording(
        threads,
        samplePath('radar', path),
      );
      expect([site.id, cuts.length, cuts[0]!.runs[0]!.vcp]).toEqual([
        expected.site,
        expected.sweeps.length,
        expected.vcp,
      ]);
      expect(toIso(volumeStart).slice(0, 19)).toBe(expected.headerTime.slice(0, 19));
      expect(plannedTiltsDeg.length).toBe(expected.container.plannedCuts ?? 0);
      const { header, records } = openRecording(samplePath('radar', path));
      const bzip2Records = records.filter(({ isCompressed }) => isCompressed).length;
      expect(expected.container).toMatchObject({ header: header!.label, bzip2Records });
      if (expected.location) {
        const { lat, lon, siteHeightM, feedhornM } = expected.location;
        expect(site).toMatchObject({ lat, lon, altitudeM: siteHeightM + feedhornM });
      }
      cuts.forEach((cut, index) => expectCut(cut, expected.sweeps[index]));

      const sweeps = await buildSweeps(threads, volumeStart, cuts);
      if (CLEAR_AIR.test(path)) expect(keptShare(sweeps, 10)).toBeLessThan(0.03);
      const [dbz, share] = PRECIPITATION[path] ?? [];
      if (dbz) expect(keptShare(sweeps, dbz)).toBeGreaterThan(share);
      const { hail, rotation = [], dealiased } = expected.modelLabelled ?? {};
      for (const core of hail?.cores ?? [])
        expect(keptShare(sweeps, 40, core)).toBeGreaterThan(0.995);
      for (const hook of rotation) expect(keptShare(sweeps, 30, hook)).toBeGreaterThan(0.99);
      if (dealiased) expectUnfolded(cuts, sweeps, dealiased.samples ?? dealiased);
    },
    600_000,
  );

  test.each(volumes.filter(([, { sweeps }]) => !sweeps?.length))(
    '%s is said to hold no rays',
    async (path, expected) => {
      const { header } = openRecording(samplePath('radar', path));
      expect([header!.siteId, toIso(header!.time)]).toEqual([expected.site, expected.headerTime]);
      await expect(readRecording(threads, samplePath('radar', path))).rejects.toThrow('no rays');
    },
  );
});

test('every US radar of NCEI’s list is ours, within 200 m and 30 m of height', () => {
  const rows = readSample('radar', 'nexrad-stations.txt').toString().split('\n');
  const operational = rows.filter(
    (row) => /UNITED STATES.*NEXRAD/.test(row) && !/KCRI|KOUN/.test(row),
  );
  expect(operational.length).toBeGreaterThan(150);
  for (const row of operational) {
    const [lat, lon, feet] = row.slice(106, 134).trim().split(/ +/).map(Number) as [
      number,
      number,
      number,
    ];
    const site = siteById(row.slice(9, 13))!;
    expect(distanceKm(site, { lat, lon }), site.id).toBeLessThan(0.2);
    expect(Math.abs(site.altitudeM - feet * 0.3048), site.id).toBeLessThan(30);
  }
});

test('the 2013 supercells, folded again at 26 m/s, unfold as the weather service had them', () => {
  let [gates, agreeing, folded, restored] = [0, 0, 0, 0];
  for (const { velocity: official, ...sweep } of level3Volume().sweeps) {
    const measured = official!.map((code) =>
      code < 2 ? code : code - 52 * Math.round((code - 129) / 52),
    );
    const velocity = measured.slice();
    const nyquistMs = new Float32Array(sweep.rays).fill(26);
    unfoldVelocity({ ...sweep, velocity, weather: measured, nyquistMs });
    official!.forEach((code, at) => {
      if (code < 2) return;
      gates++;
      agreeing += +(velocity[at] === code);
      folded += +(measured[at] !== code);
      restored += +(measured[at] !== code && velocity[at] === code);
    });
  }
  expect(agreeing / gates).toBeGreaterThan(0.995);
  expect(restored / folded).toBeGreaterThan(0.9);
});
