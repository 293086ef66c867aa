import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../core/clock';
import { destination } from '../../core/geo';
import { TEST_HOME } from '../../dev/testLogin';
import { pruneAlerts } from '../../server/alerts/jobs';
import { raiseAlerts } from '../../server/alerts/raise';
import type { TestUser } from '../support/backend';
import { alertScene } from './scene';

const scene = alertScene();
const { hail, detect } = scene;
const alertsOf = async (user: TestUser) => (await user.get('/alerts')).body;
const wait = (minutes: number) => scene.backend.clock.advance(minutes * MINUTE);
const TULSA = { name: 'Tulsa', lat: 36.15, lon: -95.99 };

describe('a detection', () => {
  it('20 km away gives an alert with distance, bearing and arrival, which expires after 60 minutes', async () => {
    const user = await scene.backend.signUp();
    await detect(hail());
    expect(await alertsOf(user)).toMatchObject([
      {
        ...{ type: 'hail', severity: 'moderate', maxHailMm: 30, state: 'active' },
        ...{ distanceKm: 20, bearingDeg: 225, etaMin: 28, approaching: true },
        detectedAt: '2026-05-20T10:10:00-05:00',
        expiresAt: '2026-05-20T11:10:00-05:00',
      },
    ]);
    expect(scene.pushes).toMatchObject([
      { userId: user.id, title: 'Large hail 20 km SW of Norman' },
    ]);
    wait(59);
    expect(await alertsOf(user)).toMatchObject([{ state: 'active', notification: null }]);
    wait(1);
    expect(await alertsOf(user)).toMatchObject([{ state: 'expired' }]);
  });

  it('alerts exactly when it is inside the radius', async () => {
    const user = await scene.backend.signUp([]);
    const degrees = (min: number, max: number) =>
      fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
    const cases = fc.record({
      lat: degrees(13, 68),
      lon: degrees(-170, 150),
      radiusKm: fc.integer({ min: 5, max: 100 }),
      bearing: fc.nat(359),
      isInside: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(cases, async ({ lat, lon, radiusKm, bearing, isInside }) => {
        wait(90);
        await user.post('/places', { lat, lon, isCurrent: true });
        await user.patch('/alerts/settings', { radiusKm });
        const at = destination({ lat, lon }, bearing, radiusKm + (isInside ? -0.01 : 0.01));
        expect(await raiseAlerts(scene.backend.ctx, [{ ...hail(), ...at }])).toBe(Number(isInside));
      }),
      { numRuns: 20 },
    );
  });

  it('found 90 minutes late, while a timelapse fills, gives nothing', async () => {
    const user = await scene.backend.signUp();
    const old = hail();
    wait(90);
    await detect(old);
    expect([await alertsOf(user), scene.pushes]).toEqual([[], []]);
  });

  it('of a type that is switched off gives nothing', async () => {
    const user = await scene.backend.signUp();
    await user.patch('/alerts/settings', { hail: false });
    await detect(hail(), { ...hail(), type: 'rotation', maxHailMm: null, motion: null });
    expect(await alertsOf(user)).toMatchObject([
      { type: 'rotation', etaMin: null, approaching: null },
    ]);
  });

  it('reaches nobody whose trial has ended', async () => {
    await scene.backend.signUp();
    scene.backend.clock.advance(30 * DAY);
    expect(await raiseAlerts(scene.backend.ctx, [hail()])).toBe(0);
  });
});

describe('grouping', () => {
  it('joins the same cell after 14 minutes, and replaces the alert after 16', async () => {
    const user = await scene.backend.signUp();
    await detect(hail(35));
    const [{ id }] = await alertsOf(user);
    wait(14);
    await detect(hail(25));
    expect(await alertsOf(user)).toMatchObject([
      { id, distanceKm: 25, expiresAt: '2026-05-20T11:24:00-05:00' },
    ]);
    expect(scene.pushes).toHaveLength(1);
    wait(16);
    await detect(hail(14));
    expect(await alertsOf(user)).toMatchObject([
      { state: 'active', distanceKm: 14 },
      { state: 'expired', id },
    ]);
    expect(scene.pushes).toHaveLength(2);
  });

  it('notifies again only for a new worst severity, even after a dismissal', async () => {
    const user = await scene.backend.signUp();
    await detect(hail(20, 30));
    const [{ id }] = await alertsOf(user);
    expect((await user.post(`/alerts/${id}/dismiss`)).status).toBe(204);
    for (const mm of [20, 49]) {
      wait(1);
      await detect(hail(20, mm));
    }
    expect(await alertsOf(user)).toMatchObject([{ state: 'dismissed' }]);
    await detect(hail(20, 50));
    await user.post(`/alerts/${id}/dismiss?severity=moderate`);
    expect(await alertsOf(user)).toMatchObject([{ id, state: 'active', severity: 'high' }]);
    expect(scene.pushes.map((push) => push.id)).toEqual([`${id}-0`, `${id}-1`]);
  });

  it('follows a storm that lasts: down in silence, up with a notification, and past at its worst', async () => {
    const user = await scene.backend.signUp();
    async function scan(...sizesMm: number[]) {
      for (const mm of sizesMm) {
        wait(8);
        await detect({ ...hail(20, mm), motion: null });
      }
      return alertsOf(user);
    }
    const [{ id, notification }] = await scan(70);
    expect(await scan(20)).toMatchObject([{ id, severity: 'high', maxHailMm: 70 }]);
    expect(await scan(20)).toMatchObject([
      { id, severity: 'low', maxHailMm: 20, notification: { id: notification.id } },
    ]);
    await user.post(`/alerts/${id}/dismiss`);
    expect(await scan(20, 55)).toMatchObject([{ id, state: 'active', maxHailMm: 55 }]);
    await scan(20, 20);
    expect(scene.pushes.map((push) => push.id)).toEqual([`${id}-0`, `${id}-1`]);
    wait(60);
    expect(await alertsOf(user)).toMatchObject([{ severity: 'high', maxHailMm: 70 }]);
  });

  it('rates a cell by the radar that sees it worst, even one that runs minutes late', async () => {
    const user = await scene.backend.signUp();
    const rotation = (severity: any) =>
      ({ ...hail(), type: 'rotation', maxHailMm: null, severity }) as const;
    const fromNearRadar = rotation('high');
    wait(5);
    await detect(rotation('low'));
    await detect(fromNearRadar);
    wait(1);
    await detect(rotation('low'));
    const { cells } = (await user.get('/storms?lat=35.22&lon=-97.44')).body;
    expect([cells, await alertsOf(user)]).toMatchObject([
      [{ severity: 'high' }],
      [{ severity: 'high' }],
    ]);
  });

  it('keeps two storms apart, and two cores of one storm together', async () => {
    const user = await scene.backend.signUp();
    await detect(hail(10, 30), hail(16, 40), hail(38, 60));
    expect(await alertsOf(user)).toMatchObject([{ distanceKm: 38 }, { distanceKm: 16 }]);
  });

  it('makes one alert when two workers or two radars report one storm at once', async () => {
    const user = await scene.backend.signUp();
    await Promise.all([20, 20, 22, 21].map((km) => raiseAlerts(scene.backend.ctx, [hail(km)])));
    await detect();
    expect([(await alertsOf(user)).length, scene.pushes.length]).toEqual([1, 1]);
  });

  it('lets a late scan raise the severity, but not move the cell back', async () => {
    const user = await scene.backend.signUp();
    const late = hail(22, 60);
    wait(2);
    await detect(hail(20, 30));
    await detect(late);
    expect(await alertsOf(user)).toMatchObject([{ distanceKm: 20, severity: 'high' }]);
  });

  it('gives the map the cell’s track', async () => {
    const user = await scene.backend.signUp();
    const seen = [];
    for (const km of [30, 26, 22]) {
      wait(5);
      seen.push(hail(km));
      await detect(hail(km));
    }
    const { cells } = (await user.get('/storms?lat=35.22&lon=-97.44')).body;
    expect(cells).toMatchObject([{ track: seen.map(({ lat, lon }) => ({ lat, lon })) }]);
  });
});

describe('the watched places', () => {
  it('give one notification for a cell near both here and Home', async () => {
    const user = await scene.backend.signUp([
      { ...TEST_HOME, name: 'Home' },
      { lat: 35.15, lon: -97.5, isCurrent: true },
    ]);
    await user.patch('/alerts/settings', { placeIds: [user.place.id] });
    await detect(hail());
    expect(scene.pushes).toMatchObject([{ title: 'Large hail 11 km SW of you' }]);
  });

  it('go by their town, not by “you”, once the device’s position is old', async () => {
    await scene.backend.signUp([{ ...TEST_HOME, isCurrent: true }]);
    wait(31);
    await detect(hail());
    expect(scene.pushes).toMatchObject([{ title: 'Large hail 20 km SW of Norman' }]);
  });

  it('are the device’s position, the active place and those switched on', async () => {
    const user = await scene.backend.signUp([TEST_HOME, TULSA]);
    const watched = async (change: object) => {
      await user.patch('/alerts/settings', change);
      return (await user.get('/alerts/watch')).body.places.map(
        (place: any) => `${place.placeName} ${place.reason}`,
      );
    };
    expect(await watched({})).toEqual(['Norman active']);
    expect(await watched({ activePlaceId: user.places[1].id })).toEqual(['Tulsa active']);
    await user.post('/places', { name: 'Enid', lat: 36.4, lon: -97.88, isCurrent: true });
    expect(await watched({ activePlaceId: null })).toEqual(['Enid device']);
    expect(await watched({ placeIds: [user.place.id] })).toEqual(['Enid device', 'Norman chosen']);
    await user.delete(`/places/${user.place.id}`);
    expect((await user.patch('/alerts/settings', { hail: false })).body.placeIds).toEqual([]);
  });

  it('hear of a known cell at once on moving near it or widening the radius', async () => {
    const driver = await scene.backend.signUp([{ ...TULSA, isCurrent: true }]);
    const neighbour = await scene.backend.signUp();
    await detect(hail(50));
    await driver.post('/places', { lat: 35, lon: -97.7, isCurrent: true });
    expect([await alertsOf(driver), await alertsOf(neighbour)]).toMatchObject([
      [{ state: 'active' }],
      [],
    ]);
    await neighbour.patch('/alerts/settings', { radiusKm: 60 });
    expect(await alertsOf(neighbour)).toMatchObject([{ distanceKm: 50 }]);
  });
});

describe('settings and records', () => {
  it.each([
    { radiusKm: 4 },
    { radiusKm: 101 },
    { radiusKm: 7.5 },
    { quietHours: '25:00-07:00' },
    { hail: 'yes' },
  ])('refuse %j and keep the defaults', async (change) => {
    const user = await scene.backend.signUp([]);
    const { status, body } = await user.patch('/alerts/settings', change);
    expect([status, body.errors[0].field]).toEqual([400, Object.keys(change)[0]]);
    expect((await user.get('/alerts/settings')).body).toMatchObject({
      radiusKm: 40,
      hail: true,
      rotation: true,
      quietHours: null,
    });
  });

  it('belong to one user', async () => {
    const owner = await scene.backend.signUp();
    const other = await scene.backend.signUp([TULSA]);
    for (const change of [{ placeIds: [owner.place.id] }, { activePlaceId: owner.place.id }]) {
      expect((await other.patch('/alerts/settings', change)).status).toBe(404);
    }
    await detect(hail());
    const [{ id }] = (await owner.get('/account/export')).body.alerts;
    expect((await other.post(`/alerts/${id}/dismiss`)).status).toBe(404);
    expect(await alertsOf(other)).toEqual([]);
  });

  it('are kept for 30 days', async () => {
    await scene.backend.signUp();
    await detect(hail());
    const countAfter = async (days: number) => {
      scene.backend.clock.advance(days * DAY);
      await scene.backend.runJob(pruneAlerts);
      return scene.backend.ctx.db.run('select from alerts');
    };
    expect([await countAfter(29), await countAfter(2)]).toEqual([1, 0]);
  });
});
