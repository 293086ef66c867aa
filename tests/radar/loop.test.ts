import { afterAll, beforeAll, expect, test } from 'vitest';
import { getRadarLoop } from '../../core/api/radar';
import { HOUR, MINUTE } from '../../core/clock';
import { NO_ECHO, UNSEEN, valueOfCode } from '../../core/radar/codes';
import {
  cellIndexAt,
  tileBytes,
  tileUrlFor,
  WHOLE_RANGE,
  windowFor,
} from '../../core/radar/tileWindow';
import { sampleStormsAt } from '../../dev/sample/radar/storms';
import { expireRadarJob } from '../../server/radar/jobs';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';

const NOW = Date.parse('2026-05-20T14:09:50Z');
let backend: TestBackend;
let user: TestUser;

beforeAll(async () => {
  backend = await startBackend({ now: NOW });
  user = await backend.signUp();
  await backend.seed('radar');
});
afterAll(() => backend.close());

const ask = (query = '') => user.get(`/radar/frames?lat=35.22&lon=-97.44${query}`);
const loopOf = async (query = '') => getRadarLoop.reply.parse((await ask(query)).body);
const newestFrame = async (query = '') => (await loopOf(query)).slots.at(-1)!.frame!;
const tileOf = async (query: string, window = WHOLE_RANGE): Promise<Buffer> =>
  (await user.get(tileUrlFor(await newestFrame(query), window))).body;
const highest = (codes: Uint8Array) => codes.reduce((top, code) => Math.max(top, code));
const supercell = sampleStormsAt(NOW - 3 * MINUTE)[0]!;

test('the loop has 24 five-minute slots, each with the true time of its own scan', async () => {
  const loop = await loopOf();
  expect(loop).toMatchObject({ state: 'live', isFilling: false, silentSite: null });
  expect(loop.site).toMatchObject({ id: 'KTLX', name: 'Oklahoma City, OK' });
  expect(loop.slots[0]).toMatchObject({
    time: '2026-05-20T12:15:00.000Z',
    frame: {
      scanTime: '2026-05-20T12:10:33.000Z',
      product: 'filtered',
      tiltDeg: 0.5,
      missing: null,
    },
  });
  expect(new Set(loop.slots.map(({ frame }) => frame!.tileUrl)).size).toBe(24);
});

test('a volume tile holds the storm where it stands, and tells unseen air from clear', async () => {
  const reply = await user.get((await newestFrame()).tileUrl);
  expect(reply.headers.get('cache-control')).toContain('immutable');
  expect(reply.body.length).toBe(tileBytes(WHOLE_RANGE, true));
  const at = (offset: { eastKm: number; northKm: number }, km: number) =>
    reply.body[km * 256 * 256 + cellIndexAt(WHOLE_RANGE, offset)!];
  expect(valueOfCode('reflectivity', at(supercell, 7))).toBeGreaterThan(55);
  expect(at({ eastKm: 60, northKm: -90 }, 5)).toBe(NO_ECHO);
  expect(at({ eastKm: 60, northKm: -90 }, 0)).toBe(UNSEEN);
  expect(at({ eastKm: 3, northKm: 3 }, 10)).toBe(UNSEEN);
});

test('a closer look has 250 m cells', async () => {
  const window = windowFor({ ...supercell, spanKm: 30, isVolume: true, isPlaying: true });
  const tile = await tileOf('', window);
  expect([window.cellKm, tile.length]).toEqual([0.25, 128 * 128 * 80]);
  expect(valueOfCode('reflectivity', highest(tile))).toBeGreaterThan(60);
});

test('raw shows the insects near the radar, and filtered only the storms', async () => {
  const [raw, filtered] = [await tileOf('&tiltDeg=0&product=raw'), await tileOf('&tiltDeg=0')];
  const nearRadar = cellIndexAt(WHOLE_RANGE, { eastKm: 7, northKm: -7 })!;
  expect(raw[nearRadar]).toBeGreaterThan(NO_ECHO);
  expect(filtered[nearRadar]).toBe(NO_ECHO);
  expect(highest(filtered)).toBe(highest(raw));
});

test('slices come by height, and velocity by the nearest tilt', async () => {
  expect(valueOfCode('reflectivity', highest(await tileOf('&heightKm=5')))).toBeGreaterThan(55);
  expect(highest(await tileOf('&heightKm=19.5'))).toBeLessThanOrEqual(NO_ECHO);
  expect((await newestFrame('&tiltDeg=2.4&moment=velocity')).tiltDeg).toBe(2.6);
  const window = windowFor({ ...supercell, spanKm: 30, isVolume: false, isPlaying: false });
  const velocity = await tileOf('&tiltDeg=0.5&moment=velocity', window);
  // The sample radar folds at 26 m/s.
  expect(valueOfCode('velocity', highest(velocity))).toBeGreaterThan(26);
});

test('a place that no radar reaches is not covered', async () => {
  const { body } = await user.get('/radar/frames?lat=48.21&lon=16.37');
  expect(body).toMatchObject({ state: 'uncovered', site: null, isFilling: false });
});

test('bad requests are refused with their cause', async () => {
  const { tileUrl } = await newestFrame();
  expect((await ask('&moment=velocity')).body.detail).toContain('by tilt');
  expect((await ask('&heightKm=5&tiltDeg=1')).body.detail).toContain('not both');
  expect((await user.get(`${tileUrl}?cellKm=0.25&cells=1024`)).body.detail).toContain('too large');
  expect((await user.get(`${tileUrl}?eastKm=1`)).body.detail).toContain('multiple of 16');
  expect((await user.get(tileUrl.replace('KTLX', 'KBOX'))).status).toBe(404);
  expect((await user.get(tileUrl.replace('-0/', '-7/'))).status).toBe(404);
  expect((await backend.get(tileUrl)).status).toBe(401);
});

test('sweeps leave with their hour, once no loop can show them', async () => {
  const hoursHeld = () => backend.ctx.db.run('select distinct tableoid from radar_sweeps');
  await backend.runJob(expireRadarJob);
  expect(await hoursHeld()).toBe(3);
  backend.clock.advance(2 * HOUR + MINUTE);
  await backend.runJob(expireRadarJob);
  expect(await hoursHeld()).toBe(1);
});
