import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { MINUTE, toIso } from '../../core/clock';
import { roundCoordinate } from '../../core/geo';
import { pointAt } from '../../core/radar/beam';
import { sampleStormsAt } from '../../dev/sample/radar/storms';
import { alertOnRadar } from '../../server/alerts/jobs';
import { refreshWarnings } from '../../server/alerts/warnings';
import * as models from '../../server/models/read';
import { followRadarJob } from '../../server/radar/jobs';
import { siteById } from '../../server/radar/sites';
import { scanRadar } from '../../server/storms/scan';
import { startBackend, type TestBackend } from '../support/backend';

let backend: TestBackend;
let warningsReply: (() => Response) | undefined;

beforeAll(async () => {
  backend = await startBackend({
    answer: ({ url }) => (url.pathname === '/alerts/active' ? warningsReply?.() : undefined),
  });
});
afterAll(() => backend.close());

it('goes from live chunks to alerts, once, by the models’ heights, and then says when the radar falls silent', async () => {
  const storm = sampleStormsAt(backend.clock.now()).find(
    (one) => one.isSupercell && one.vigour === 1,
  )!;
  const { lat, lon } = pointAt(siteById('KTLX')!, { ...storm, eastKm: storm.eastKm + 20 });
  const user = await backend.signUp([
    { name: 'Home', lat: roundCoordinate(lat), lon: roundCoordinate(lon) },
  ]);
  const coverage = async () => (await user.get('/alerts/watch')).body.places[0];
  expect(await coverage()).toMatchObject({
    state: 'starting',
    radar: { id: 'KTLX', scannedAt: null },
  });

  await backend.runJob(followRadarJob, { siteId: 'KTLX' });
  expect(await coverage()).toMatchObject({ state: 'starting' });
  await backend.drain(alertOnRadar);
  backend.clock.advance(5 * MINUTE);
  await backend.runJob(followRadarJob, { siteId: 'KTLX' });
  await Promise.all([
    backend.drain(alertOnRadar),
    backend.runJob(alertOnRadar, { siteId: 'KTLX' }),
  ]);

  const alerts = (await user.get('/alerts')).body;
  expect(alerts.map(({ type }: any) => type).sort()).toEqual(['hail', 'rotation']);
  for (const { motion, approaching } of alerts) {
    expect(Math.abs(motion.speedMs - 10)).toBeLessThan(2);
    expect(approaching).toBe(true);
  }
  const { state, radar } = await coverage();
  expect(state).toBe('watching');

  vi.spyOn(models, 'readIsothermHeights')
    .mockResolvedValueOnce({ freezingKm: 15, minus20Km: 18 })
    .mockRejectedValueOnce(new Error('The models are unreadable'));
  const findsHail = async () =>
    (await scanRadar(backend.ctx, 'KTLX'))!.detections.some(({ type }) => type === 'hail');
  expect([await findsHail(), await findsHail()]).toEqual([false, true]);

  backend.clock.advance(15 * MINUTE);
  expect(await coverage()).toMatchObject({ state: 'silent', radar });
});

it('takes a farther radar where mountains block the nearest, and else says how much they hide', async () => {
  const radarOver = async (lat: number, lon: number) =>
    (await (await backend.signUp([{ lat, lon }])).get('/alerts/watch')).body.places[0].radar;
  // The Sacramento Mountains stand between Roswell and its nearest radar, KHDX.
  expect(await radarOver(33.39, -104.52)).toMatchObject({ id: 'KFDX', hiddenBelowM: null });
  const rockSprings = await radarOver(41.59, -109.2);
  expect([rockSprings.id, rockSprings.hiddenBelowM > 3000]).toEqual(['KRIW', true]);
});

it('says that no radar covers Vienna', async () => {
  const user = await backend.signUp([{ name: 'Vienna', lat: 48.21, lon: 16.37 }]);
  expect((await user.get('/alerts/watch')).body.places).toMatchObject([
    { state: 'outOfRange', radar: null },
  ]);
});

describe('official warnings', () => {
  /** A square of 0.2°, this far north of Norman. */
  function message(code: string, northDeg: number, properties = {}) {
    const corners = [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ];
    const ring = corners.map(([x, y]) => [-97.44 + x / 10, 35.22 + northDeg + y / 10]);
    return {
      geometry: { type: 'Polygon', coordinates: [ring] },
      properties: {
        ...{ id: code, event: 'Tornado Warning', status: 'Actual', messageType: 'Alert' },
        sent: toIso(backend.clock.now()),
        expires: toIso(backend.clock.now() + 30 * MINUTE),
        parameters: { VTEC: [`/O.${code}.000000T0000Z-260520T1600Z/`] },
        ...properties,
      },
    };
  }
  function publish(...features: unknown[]) {
    warningsReply = () => Response.json({ features });
    return backend.runJob(refreshWarnings);
  }

  it('are listed within the radius, once each, without tests and cancellations', async () => {
    const user = await backend.signUp();
    await publish(
      message('NEW.KOUN.TO.W.0001', 0.3),
      message('CON.KOUN.TO.W.0002', 0),
      message('NEW.KOUN.TO.W.0002', 0.2, { sent: toIso(backend.clock.now() - MINUTE) }),
      message('NEW.KOUN.TO.W.0003', 0.6),
      message('CAN.KOUN.TO.W.0004', 0),
      message('NEW.KOUN.TO.W.0005', 0, { status: 'Test' }),
    );
    expect((await user.get('/alerts/watch')).body.warnings).toMatchObject([
      { id: 'KOUN.TO.W.0002', distanceKm: 0 },
      { id: 'KOUN.TO.W.0001', distanceKm: 22.2 },
    ]);
    expect((await user.get('/storms?lat=35&lon=-97')).body.warnings).toHaveLength(3);
    backend.clock.advance(30 * MINUTE);
    expect((await user.get('/alerts/watch')).body.warnings).toEqual([]);
  });

  it('stay through a failure or an unreadable entry, neither of which counts as a check', async () => {
    const user = await backend.signUp();
    const warning = message('NEW.KOUN.TO.W.0006', 0);
    await publish(warning);
    const expected = {
      warnings: [{ distanceKm: 0 }],
      warningsCheckedAt: toIso(backend.clock.now()),
    };
    backend.clock.advance(MINUTE);
    await publish({ properties: 7 }, warning);
    warningsReply = () => Response.json({ title: 'Unexpected Problem' });
    await expect(backend.runJob(refreshWarnings)).rejects.toThrow('unexpected layout');
    expect((await user.get('/alerts/watch')).body).toMatchObject(expected);
  });
});
