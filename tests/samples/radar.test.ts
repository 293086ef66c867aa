import { afterAll, describe, expect, test } from 'vitest';
import { toIso } from '../../core/clock';
import { distanceKm } from '../../core/geo';
import { NO_ECHO, UNSEEN } from '../../core/radar/codes';
import { createThreads } from '../../server/platform/threads';
import { unfoldVelocity } from '../../server/radar/dealias';
import { buildSweeps } from '../../server/radar/decode';
import { filteredSweep } from '../../server/radar/filteredSweep';
import type { PackedSweep } from '../../server/radar/packedSweep';
import { openRecording, readRecording } from '../../server/radar/recording';
import { siteById } from '../../server/radar/sites';
import type { Volume } from '../../server/radar/sweep';
import { motionField } from '../../server/storms/motion';
import { readSample, readSampleJson, samplePath } from '../support/samples';
import { LEVEL3_INDEX, level3Volume } from './level3Volume';
import { echoOf, expectCut, expectUnfolded, keptShare } from './radarChecks';
import { detect, expectCores, expectStorms, near } from './stormChecks';

// Reading, filtering and detection share this file so that each recording is decoded once.

const references = readSampleJson('radar', 'expected.json');
const volumes = Object.entries<any>(references.volumes);
const threads = createThreads(2);
afterAll(() => threads.close());

const MOORE_1999 = 'archive/KTLX19990503_235621.gz';
const CLEAR_AIR = /KLOT\/901|KTLX2026|KTLX2014|KCRP2021|KFTG|KVBX/;
const PRECIPITATION = { 'chunks/KLOT/548': [10, 0.99], 'chunks/KLOT/940': [15, 0.98] };

const built = new Map<string, PackedSweep[]>();
async function sweepsOf(path: string) {
  if (built.has(path)) return built.get(path)!;
  const { volumeStart, cuts } = await readRecording(threads, samplePath('radar', path));
  return buildSweeps(threads, volumeStart, cuts);
}

let level3: Volume | undefined;
const scanOf2013 = () => (level3 ??= level3Volume());

describe('a recording', () => {
  test.each(volumes.filter(([, { sweeps }]) => sweeps?.length))(
    '%s reads exactly, and is filtered, unfolded and searched for storms well',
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
      built.set(path, sweeps);
      const echo = echoOf(sweeps);
      if (CLEAR_AIR.test(path)) expect(keptShare(echo, 10)).toBeLessThan(0.03);
      const [dbz, share] = PRECIPITATION[path] ?? [];
      if (dbz) expect(keptShare(echo, dbz)).toBeGreaterThan(share);
      const { hail, rotation = [], dealiased } = expected.modelLabelled ?? {};
      for (const core of hail?.cores ?? [])
        expect(keptShare(echo, 40, core)).toBeGreaterThan(0.995);
      for (const hook of rotation) expect(keptShare(echo, 30, hook)).toBeGreaterThan(0.99);
      if (dealiased) expectUnfolded(cuts, sweeps, dealiased.samples ?? dealiased);
      if (expected.modelLabelled) {
        expectStorms({ site, sweeps: sweeps.map(filteredSweep) }, expected.modelLabelled);
      }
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

// Denver's recording cannot judge this: its clear-air echo ends before the mountains do.
test.each([
  ['archive/KVBX20191002_081520_V06', 70],
  ['chunks/KHDX/351', 230],
])('echo thins out where the ground is found to block %s', async (path, withinKm) => {
  const [{ sweep, codes }] = echoOf((await sweepsOf(path)).slice(0, 1));
  const [open, blocked] = [0, 1].map(() => ({ gates: 0, echoes: 0 }));
  // Of the outer third, which lies past the mountains' own echo.
  for (let start = 0; start < codes.length; start += sweep.gates) {
    const ray = codes.subarray(start + (8 / 3) * withinKm, start + 4 * withinKm);
    const tally = ray.includes(NO_ECHO) || !ray.includes(UNSEEN) ? open : blocked;
    tally.gates += ray.length;
    tally.echoes += ray.filter((code) => code > NO_ECHO).length;
  }
  expect(blocked.gates).toBeGreaterThan(open.gates / 20);
  expect(blocked.echoes / blocked.gates).toBeLessThan(open.echoes / open.gates / 4);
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
  for (const { velocity: official, ...sweep } of scanOf2013().sweeps) {
    const measured = official!.map((code) =>
      code < 2 ? code : code - 52 * Math.round((code - 129) / 52),
    );
    const velocity = measured.slice();
    const nyquistMs = new Float32Array(sweep.rays).fill(26);
    unfoldVelocity({ ...sweep, velocity, weather: measured.map(() => 1), nyquistMs });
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

test('finds the 1999 tornado within 3 km, at high severity, by the third of its 14 tilts', async () => {
  const low = (await sweepsOf(MOORE_1999)).filter(({ tiltDeg }) => tiltDeg < 3);
  const [tornado] = references.volumes[MOORE_1999].modelLabelled.rotation;
  const found = detect({ site: siteById('KTLX')!, sweeps: low.map(filteredSweep) });
  expect(near(found, 'rotation', tornado, 3)).toMatchObject([{ severity: 'high' }]);
});

test('finds the 2013 tornado, and sizes the far hail within 30% of the official figure', () => {
  const { official, modelLabelled } = references.level3[LEVEL3_INDEX];
  const found = detect(scanOf2013(), official);
  expect(near(found, 'rotation', official.tvs[0], 3)).toMatchObject([{ severity: 'high' }]);
  expectCores(found, modelLabelled.hail.cores);
  const farCells = official.hail.filter(({ rangeKm }: any) => rangeKm > 130);
  expect(farCells).toHaveLength(4);
  for (const cell of farCells) {
    // The official position is the whole cell's centre of mass, not its core.
    const [match] = near(found, 'hail', cell, 8);
    expect(Math.abs(match?.maxHailMm! / cell.sizeMm - 1), cell.id).toBeLessThan(0.3);
  }
});

test.each<any>(references.modelLabelledMotion)(
  'measures $speedMs m/s toward $towardDeg° within 30% and 25°',
  async ({ from, to, boxKmWESN: [west, east, south, north], speedMs, towardDeg }) => {
    const sweeps = [(await sweepsOf(from[0]))[from[1]], (await sweepsOf(to[0]))[to[1]]];
    const motion = motionField(sweeps.map(filteredSweep))({
      eastKm: (west + east) / 2,
      northKm: (south + north) / 2,
    })!;
    expect(Math.abs(motion.speedMs / speedMs - 1)).toBeLessThan(0.3);
    expect(Math.abs(motion.headingDeg - towardDeg)).toBeLessThan(25);
  },
);
