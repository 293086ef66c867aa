import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { distanceKm } from '../../core/geo';
import { pointAt } from '../../core/radar/beam';
import { valueOfCode } from '../../core/radar/codes';
import { cellIndexAt, tileUrlFor, windowFor } from '../../core/radar/tileWindow';
import { openRadarRecording } from '../../dev/replay/radarRecording';
import { bucketListing } from '../../dev/sample/bucketListing';
import { alertOnRadar } from '../../server/alerts/jobs';
import { followRadarJob } from '../../server/radar/jobs';
import { readSweepFacts } from '../../server/radar/store';
import { startBackend } from '../support/backend';
import { readSample, samplePath } from '../support/samples';

test('replaying 1999 puts the user in Moore, with a rotation alert that leads to the hook', async () => {
  const recording = (await openRadarRecording(samplePath('radar/archive/KTLX19990503_235621.gz')))!;
  expect(recording.places).toMatchObject([{ name: 'Moore' }]);
  const backend = await startBackend({ now: recording.endsAt, answer: recording.answer });
  onTestFinished(backend.close);
  const user = await backend.signUp(recording.places);
  await recording.load(backend.ctx, user.places);

  // No model has been read, so the heights are the seasonal ones.
  await backend.drain(alertOnRadar);
  const alerts = (await user.get('/alerts')).body;
  expect(alerts).toMatchObject([
    {
      type: 'rotation',
      severity: 'high',
      notification: { title: expect.stringContaining('of Moore') },
    },
    { type: 'hail' },
  ]);

  // A tap hands the map the alert's position and cell, and the map asks for these two.
  const [alert] = alerts;
  const there = `lat=${alert.lat}&lon=${alert.lon}`;
  const { cells } = (await user.get(`/storms?${there}`)).body;
  const { body } = await user.get(`/radar/frames?${there}&heightKm=0.5`);
  const hook = { eastKm: -37.3, northKm: -10.1 };
  const cell = cells.find(({ id }) => id === alert.cellId);
  expect(cell).toMatchObject({ type: 'rotation', lat: alert.lat, lon: alert.lon });
  expect(distanceKm(alert, pointAt(body.site, hook))).toBeLessThan(1);

  const inflow = { eastKm: -33.5, northKm: -9.3 };
  const window = windowFor({ ...hook, spanKm: 30, isVolume: false, isPlaying: false });
  const tile = (await user.get(tileUrlFor(body.slots.at(-1).frame, window))).body;
  const dbzAt = (offset: typeof hook) =>
    valueOfCode('reflectivity', tile[cellIndexAt(window, offset)!]);
  expect(dbzAt(hook)).toBeGreaterThan(50);
  expect(dbzAt(inflow)).toBeLessThan(25);
});

test('real chunks arriving one by one make a split cut, and a leftover is ignored', async () => {
  const keys = readdirSync(samplePath('radar/chunks/KHDX/351'))
    .sort()
    .map((name) => `KHDX/351/${name}`);
  const arrived: { key: string; size: number; modifiedAt: number }[] = [];
  const backend = await startBackend({
    now: '2024-04-01T21:49:00Z',
    answer: ({ url }) =>
      url.search
        ? bucketListing(url, arrived)
        : new Response(readSample(`radar/chunks${url.pathname}`)),
  });
  onTestFinished(backend.close);
  await backend.signUp([{ lat: 33.08, lon: -106.12 }]);
  for (const key of keys) {
    if (arrived.push({ key, size: 1, modifiedAt: 0 }) > 1)
      await backend.runJob(followRadarJob, { siteId: 'KHDX' });
  }
  expect(await readSweepFacts(backend.ctx.db, 'KHDX', 0, backend.clock.now())).toMatchObject([
    { cut: 1, tiltDeg: 0.5, rays: 720, missingRays: 0, isSecondTurn: false, nyquistMs: null },
    { cut: 2, tiltDeg: 0.5, rays: 720, missingRays: 0, isSecondTurn: true },
  ]);
});
