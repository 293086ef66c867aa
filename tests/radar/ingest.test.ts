import { range } from 'd3-array';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../core/clock';
import { bucketListing } from '../../dev/sample/bucketListing';
import { answerRadarBuckets, chunkObjects, sampleChunk } from '../../dev/sample/radar/buckets';
import type { Answer } from '../../dev/server/devFeature';
import { alerts } from '../../server/alerts';
import { findNewestVolume, listArchive, volumeAfter } from '../../server/providers/nexrad';
import { archiveKeyOf, stampOf } from '../../server/providers/nexradKeys';
import { wantedFeeds, wantFeeds } from '../../server/radar/feeds';
import {
  backfillRadarJob,
  chooseRadarsJob,
  followRadarJob,
  pollRadarsJob,
} from '../../server/radar/jobs';
import { siteById } from '../../server/radar/sites';
import { readSweepFacts } from '../../server/radar/store';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';

// The sample radar starts a volume every 5 minutes, and sends a cut as 3 chunks in 33 seconds.
const START = Date.parse('2026-05-20T15:00:00Z');
const KTLX = siteById('KTLX')!;
let backend: TestBackend;
let user: TestUser;
let tamper: Answer | undefined;
const told = vi.spyOn(alerts, 'onSweepsStored');

// Most tests fetch the same chunks, and compressing one costs more than reading it.
const made = new Map<string, Promise<ArrayBuffer>>();
const madeOnce: Answer = async (request) => {
  const { href } = request.url;
  if (!/-[SIE]$/.test(href)) return undefined;
  const make = async () => (await answerRadarBuckets(request))!.arrayBuffer();
  if (!made.has(href)) made.set(href, make());
  return new Response(await made.get(href));
};

beforeAll(async () => {
  backend = await startBackend({
    now: START,
    answer: async (request) => (await tamper?.(request)) ?? madeOnce(request),
    settings: { WORKER_THREADS: '1' },
  });
  user = await backend.signUp();
});
beforeEach(async () => {
  tamper = undefined;
  told.mockClear();
  backend.clock.set(START);
  await backend.ctx.db.run('truncate radar_feeds, radar_sweeps');
  await wantFeeds(backend.ctx, ['KTLX'], 'place');
});
afterAll(() => backend.close());

function pollAt(seconds: number, siteId = 'KTLX') {
  backend.clock.set(START + seconds * SECOND);
  return backend.runJob(followRadarJob, { siteId });
}
const held = () => readSweepFacts(backend.ctx.db, 'KTLX', START, START + DAY);
const missingRays = async () => (await held()).map((sweep) => sweep.missingRays);
const loop = async () => (await user.get('/radar/frames?lat=35.22&lon=-97.44')).body;

const listing =
  (keysAt: (now: number) => { key: string; modifiedAt?: number }[], pageSize?: number): Answer =>
  ({ url, now }) =>
    url.searchParams.get('prefix')?.includes('KTLX/')
      ? bucketListing(
          url,
          keysAt(now).map((entry) => ({ size: 1, modifiedAt: 0, ...entry })),
          pageSize,
        )
      : undefined;
const without = (hidden: RegExp) =>
  listing((now) => chunkObjects(KTLX, now).filter(({ key }) => !hidden.test(key)));

test('each sweep is stored and told once, as soon as its last chunk appears', async () => {
  await pollAt(15);
  await pollAt(30);
  expect(await held()).toEqual([]);
  await pollAt(36);
  await pollAt(37);
  expect(await held()).toMatchObject([{ cut: 1, tiltDeg: 0.5, time: START + 33 * SECOND }]);
  await Promise.all([pollAt(70), pollAt(70)]);
  expect(told.mock.calls.map(([, { time }]) => (time - START) / SECOND)).toEqual([33, 66]);
});

test('following goes on into the next volume, and fetches no chunk twice', async () => {
  backend.providerRequests.length = 0;
  for (const seconds of [250, 270, 303, 340]) await pollAt(seconds);
  expect((await held()).map(({ cut }) => cut)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 1]);
  const fetched = backend.providerRequests.filter((url) => /-[SIE]$/.test(url));
  expect([fetched.length, new Set(fetched).size]).toEqual([29, 29]);
});

test('a poll that dies before it commits loses nothing', async () => {
  told.mockRejectedValueOnce(new Error('killed'));
  await expect(pollAt(36)).rejects.toThrow('killed');
  expect(await held()).toEqual([]);
  await pollAt(39);
  expect(await missingRays()).toEqual([0]);
});

test('a late chunk is waited for', async () => {
  tamper = without(/150000-003-I/);
  await pollAt(40);
  expect(await held()).toEqual([]);
  tamper = undefined;
  await pollAt(50);
  expect(await missingRays()).toEqual([0]);
});

test('a lost chunk is said to be missing, until the archive mends it under a new URL', async () => {
  tamper = without(/150000-003-I/);
  await pollAt(70);
  expect(await missingRays()).toEqual([120, 0]);
  const { frame } = (await loop()).slots.at(-1);
  expect(frame.missing).toBe('Part of the 0.5° tilt is missing.');

  backend.clock.set(START + 290 * SECOND);
  tamper = listing(() => [{ key: `${archiveKeyOf('KTLX', START)}_V06.gz` }]);
  await backend.runJob(backfillRadarJob, { siteId: 'KTLX' });
  expect(await missingRays()).toEqual(Array(8).fill(0));
  expect((await loop()).slots.at(-1).frame.missing).toBeNull();
  expect((await user.get(frame.tileUrl)).status).toBe(404);
});

test('a corrupt chunk and a repeated one each cost a third of their sweep', async () => {
  tamper = async ({ url }) => {
    if (url.href.endsWith('-002-I'))
      return new Response((await sampleChunk(KTLX, START, 2)).fill(1, 99, 199));
    if (url.href.endsWith('-006-I')) return new Response(await sampleChunk(KTLX, START, 5));
  };
  await pollAt(70);
  expect(await missingRays()).toEqual([120, 120]);
});

test('a volume with no end gives what it has, and the next one is followed', async () => {
  tamper = without(/150000-0(0[6-9]|[12]\d)/);
  for (const seconds of [60, 340]) await pollAt(seconds);
  expect(await missingRays()).toEqual([0, 240, 0]);
});

test('a chunk that can never be fetched does not hide the next volume', async () => {
  tamper = ({ url }) =>
    url.href.endsWith('151000-003-I') ? new Response(null, { status: 500 }) : undefined;
  for (const seconds of [636, 940]) await expect(pollAt(seconds)).rejects.toThrow('HTTP 500');
  expect(await held()).toMatchObject([{ cut: 1, volumeStart: START + 15 * MINUTE }]);
});

test('rays from a wrong clock are never shown as live', async () => {
  tamper = async ({ url }) => {
    const number = /-(\d+)-I$/.exec(url.href)?.[1];
    return number ? new Response(await sampleChunk(KTLX, START + DAY, Number(number))) : undefined;
  };
  await pollAt(36);
  expect(await backend.ctx.db.run('select from radar_sweeps')).toBe(0);
});

test('a silent radar is replaced by the next, by name, and takes over again when it is back', async () => {
  expect(await loop()).toMatchObject({ state: 'loading', site: { id: 'KTLX' }, isFilling: true });
  tamper = listing((now) => chunkObjects(KTLX, now - 3 * DAY));
  await pollAt(36);
  await backend.runJob(backfillRadarJob, { siteId: 'KTLX' });
  const { site } = await loop();
  await backend.runJob(pollRadarsJob);
  await backend.drain(followRadarJob);
  expect(await loop()).toMatchObject({
    state: 'live',
    site: { id: site.id },
    silentSite: { id: 'KTLX' },
  });

  tamper = undefined;
  await pollAt(101);
  expect(await loop()).toMatchObject({ state: 'live', site: { id: 'KTLX' }, silentSite: null });
});

test('the next radar is followed after 3 minutes without a sweep, long before 15', async () => {
  const inMuskogee = await backend.signUp([{ lat: 35.85, lon: -95.2 }]);
  onTestFinished(async () => void (await inMuskogee.delete(`/places/${inMuskogee.place.id}`)));
  await pollAt(36, 'KINX');
  const isFortSmithFollowedAt = async (seconds: number) => {
    backend.clock.set(START + seconds * SECOND);
    await backend.runJob(chooseRadarsJob);
    return (await wantedFeeds(backend.ctx)).some(({ siteId }) => siteId === 'KSRX');
  };
  expect([await isFortSmithFollowedAt(200), await isFortSmithFollowedAt(220)]).toEqual([
    false,
    true,
  ]);
});

test('only radars near a place or an open map are followed', async () => {
  const followed = async () => (await wantedFeeds(backend.ctx)).map(({ siteId }) => siteId);
  await pollAt(36);
  await user.get('/radar/frames?lat=39.74&lon=-104.99');
  expect(await followed()).toEqual(['KFTG', 'KTLX']);
  backend.clock.advance(11 * MINUTE);
  await backend.runJob(chooseRadarsJob);
  // Norman is too near KTLX for it to see hail overhead.
  expect(await followed()).toEqual(['KFDR', 'KTLX']);
});

test.each([
  ['past the wrap', [...range(980, 1000), ...range(1, 12)]],
  ['with no gap in the ring', [...range(401, 1000), ...range(1, 401)]],
  ['beside a larger stray gap', [...range(30, 40), ...range(700, 1000), ...range(1, 21)]],
])('the newest live volume is found %s', async (_, folders) => {
  const keyOf = (folder: number, time: number) => ({
    key: `KTLX/${folder}/${stampOf(time, '-')}-001-S`,
  });
  const keys = folders.map((folder, index) =>
    keyOf(folder, START - (folders.length - 1 - index) * 5 * MINUTE),
  );
  keys.push(keyOf(folders.at(-1)!, START - 4 * DAY), keyOf(folders.at(-1)!, START + 400 * DAY));
  tamper = listing(() => keys, 400);
  expect(await findNewestVolume(backend.ctx, 'KTLX')).toEqual({
    folder: String(folders.at(-1)),
    volumeStart: START,
  });
});

test('folder 1 follows folder 999, once it holds more than a leftover', async () => {
  const keys = [{ key: `KTLX/1/${stampOf(START - 3 * DAY, '-')}-055-E` }];
  tamper = listing(() => keys);
  const next = () =>
    volumeAfter(backend.ctx, 'KTLX', { folder: '999', volumeStart: START - 5 * MINUTE }, 1);
  expect(await next()).toBeNull();
  keys.push({ key: `KTLX/1/${stampOf(START, '-')}-001-S` });
  expect(await next()).toEqual({ folder: '1', volumeStart: START });
});

test('the archive is listed across midnight, without model data', async () => {
  backend.clock.set(Date.parse('2026-05-21T00:20:00Z'));
  const keys = [
    '2026/05/20/KTLX/KTLX20260520_210000_V06',
    '2026/05/20/KTLX/KTLX20260520_235800_V06',
    '2026/05/20/KTLX/KTLX20260520_235800_V06_MDM',
    '2026/05/21/KTLX/KTLX20260521_000300_V06',
  ];
  tamper = listing(() => keys.map((key) => ({ key })), 1);
  const volumes = await listArchive(backend.ctx, 'KTLX', backend.clock.now() - 120 * MINUTE);
  expect(volumes.map(({ key }) => key)).toEqual([keys[1], keys[3]]);
});
