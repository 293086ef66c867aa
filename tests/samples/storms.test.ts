import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { distanceKm, type LatLon } from '../../core/geo';
import { openRadarRecording } from '../../dev/replay/radarRecording';
import { alertOnRadar } from '../../server/alerts/jobs';
import { createThreads } from '../../server/platform/threads';
import { activeAlertsSchema, warningsIn } from '../../server/providers/nws/warnings';
import { buildSweeps } from '../../server/radar/decode';
import { filteredSweep } from '../../server/radar/filteredSweep';
import { readRecording } from '../../server/radar/recording';
import type { Volume } from '../../server/radar/sweep';
import { detectStorms } from '../../server/storms/detect';
import type { Detection } from '../../server/storms/detection';
import { seasonalIsotherms } from '../../server/storms/isotherms';
import { motionField } from '../../server/storms/motion';
import { startBackend } from '../support/backend';
import { runOps } from '../support/ops';
import { readSampleJson, samplePath } from '../support/samples';
import { LEVEL3_INDEX, level3Volume } from './level3Volume';

const expected = readSampleJson('radar/expected.json');
const MOORE_1999 = 'archive/KTLX19990503_235621.gz';

const threads = createThreads(2);
afterAll(() => threads.close());

const volumes = new Map<string, Volume>();
async function volumeAt(path: string): Promise<Volume> {
  if (!volumes.has(path)) {
    const { site, volumeStart, cuts } = await readRecording(threads, samplePath('radar', path));
    volumes.set(path, {
      site,
      sweeps: (await buildSweeps(threads, volumeStart, cuts)).map(filteredSweep),
    });
  }
  return volumes.get(path)!;
}

const detect = (volume: Volume, heights?: any) =>
  detectStorms({
    volume,
    isotherms: heights
      ? { freezingKm: heights.zeroCKmMsl, minus20Km: heights.minus20CKmMsl }
      : seasonalIsotherms(volume.site.lat, volume.sweeps[0].time),
  });

const near = (found: Detection[], type: string, label: LatLon, km: number) =>
  found.filter((one) => one.type === type && distanceKm(one, label) <= km);

function expectCores(found: Detection[], cores: any[]) {
  for (const core of cores.filter(({ meshPeakMm }) => meshPeakMm >= 25)) {
    const [match] = near(found, 'hail', core, 5);
    expect(Math.abs(match?.maxHailMm! / core.meshPeakMm - 1)).toBeLessThan(0.3);
  }
}

it.each(Object.keys(expected.volumes).filter((path) => expected.volumes[path].modelLabelled))(
  '%s gives what its labels call for, and nothing that they forbid',
  async (path) => {
    const {
      hail,
      expect: verdict,
      falseShear = [],
      weakShear = [],
    } = expected.volumes[path].modelLabelled;
    const volume = await volumeAt(path);
    const found = detect(volume, hail);
    for (const type of ['hail', 'rotation'].filter((name) => verdict[name] !== null)) {
      expect(
        found.some((one) => one.type === type),
        type,
      ).toBe(verdict[type]);
    }
    expectCores(found, hail?.cores ?? []);
    expect(
      [...falseShear, ...weakShear].flatMap((label) => near(found, 'rotation', label, 10)),
    ).toEqual([]);
    if (verdict.hail === false) expect(detect(volume)).toEqual([]);
  },
);

it('finds the 1999 tornado within 3 km, at high severity, by the third of its 14 tilts', async () => {
  const { site, sweeps } = await volumeAt(MOORE_1999);
  const [tornado] = expected.volumes[MOORE_1999].modelLabelled.rotation;
  const found = detect({ site, sweeps: sweeps.filter(({ tiltDeg }) => tiltDeg < 3) });
  expect(near(found, 'rotation', tornado, 3)).toMatchObject([{ severity: 'high' }]);
});

it('replays 1999 to a user in Moore as a strong rotation alert, with no model heights', async () => {
  const recording = (await openRadarRecording(samplePath('radar', MOORE_1999)))!;
  const backend = await startBackend({ now: recording.endsAt, answer: recording.answer });
  onTestFinished(() => backend.close());
  const user = await backend.signUp([{ name: 'Moore', lat: 35.34, lon: -97.49 }]);
  await recording.load(backend.ctx, user.places);
  await backend.drain(alertOnRadar);
  expect((await user.get('/alerts')).body).toMatchObject([
    {
      type: 'rotation',
      severity: 'high',
      notification: { title: expect.stringContaining('of Moore') },
    },
    { type: 'hail' },
  ]);
});

it('finds the 2013 tornado, and sizes the far hail within 30% of the official figure', () => {
  const { official, modelLabelled } = expected.level3[LEVEL3_INDEX];
  const found = detect(level3Volume(), official);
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

it.each<any>(expected.modelLabelledMotion)(
  'measures $speedMs m/s toward $towardDeg° within 30% and 25°',
  async ({ from, to, boxKmWESN: [west, east, south, north], speedMs, towardDeg }) => {
    const sweeps = [
      (await volumeAt(from[0])).sweeps[from[1]],
      (await volumeAt(to[0])).sweeps[to[1]],
    ];
    const motion = motionField(sweeps)({
      eastKm: (west + east) / 2,
      northKm: (south + north) / 2,
    })!;
    expect(Math.abs(motion.speedMs / speedMs - 1)).toBeLessThan(0.3);
    expect(Math.abs(motion.headingDeg - towardDeg)).toBeLessThan(25);
  },
);

describe('ops inspect radar', () => {
  const inspect = (...args: string[]) =>
    runOps(['inspect', 'radar', samplePath('radar', MOORE_1999), ...args]);

  it('prints the 1999 volume with its tornado and hail', async () => {
    const { sweeps, modelLabelled } = expected.volumes[MOORE_1999];
    const printed = await inspect(
      '--site',
      'ktlx',
      '--freezing-km',
      '3.81',
      '--minus20-km',
      '6.46',
    );
    expect(printed).toMatchObject({ site: 'KTLX', sweeps: sweeps.length });
    expect(printed.totalMs).toBeGreaterThan(printed.readMs);
    expect(near(printed.detections, 'rotation', modelLabelled.rotation[0], 3)).toMatchObject([
      { severity: 'high', maxHailMm: null },
    ]);
    expectCores(printed.detections, modelLabelled.hail.cores);
  });

  it('refuses heights in the wrong order', () =>
    expect(inspect('--freezing-km', '6', '--minus20-km', '4')).rejects.toThrow('must be above'));
});

it('reads the weather service’s recorded alerts', () => {
  const read = (name: string) =>
    warningsIn(activeAlertsSchema.parse(readSampleJson('observations', `nws_alerts_${name}.json`)));
  const { warnings, unreadable } = read('tornado_2021-12-10');
  expect(unreadable).toBe(0);
  expect(warnings).toMatchObject([
    { id: 'KSGF.SV.W.0166', event: 'Severe Thunderstorm Warning', sender: 'NWS Springfield MO' },
    { id: 'KSGF.TO.W.0031', event: 'Tornado Warning', endsAt: '2021-12-10T18:30:00-06:00' },
  ]);
  expect(warnings[0].outlines[0][0]).toEqual({ lat: 37.9, lon: -92.42 });
  for (const name of ['none', 'heat_2026-08-10'])
    expect(read(name)).toEqual({ warnings: [], unreadable: 0 });
});
