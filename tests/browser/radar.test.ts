import { afterAll, beforeAll, expect, it } from 'vitest';
import { MINUTE } from '../../core/clock';
import { pointAt } from '../../core/radar/beam';
import { sampleStormsAt } from '../../dev/sample/radar/storms';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';
import { glRecordOf, recordGl } from '../support/glRecorder';
import { findPixels, isCore, isInbound, slideTo } from '../support/mapPixels';
import { missingOnPhones } from '../support/phoneGl';

const KTLX = { lat: 35.3331, lon: -97.2778 };
const VIEWPORT = { width: 340, height: 680 };
const TARGET = { x: 170, y: 279 };

// One page serves every test, in order, since compiling shaders in software is most of their cost.
let backend, app, page;
beforeAll(async () => {
  backend = await startBackend();
  const supercells = sampleStormsAt(backend.clock.now() - 15 * MINUTE).filter(
    (storm) => storm.isSupercell,
  );
  const storm = pointAt(KTLX, supercells.sort((a, b) => b.vigour - a.vigour)[0]);
  const user = await backend.signUp();
  await backend.seed('radar');
  app = await openApp(backend, {
    user,
    path: `/radar?lat=${storm.lat}&lon=${storm.lon}&siteId=KTLX`,
    viewport: VIEWPORT,
    reducedMotion: 'reduce',
    hasTouch: true,
    prepare: recordGl,
  });
  page = app.page;
});
afterAll(() => backend.close());

const core = () => findPixels(page, isCore);
const coreSize = async () => (await core()).count;
const shownTime = () => page.getByRole('timer').textContent();
const bubble = () => page.getByRole('status', { name: 'Values here' }).textContent();
const scale = () => page.getByRole('img', { name: /^Scale/ }).textContent();
const loaded = () => page.getByLabel('Loading frame').waitFor({ state: 'detached' });
const tilePaths = (ending) =>
  new Set(
    app.requests
      .map((request) => new URL(request.url()).pathname)
      .filter((path) => path.endsWith(ending)),
  );

it('opens on the whole volume, and a tap on a core reads it at its height', async () => {
  await app.see('NOAA radar KTLX');
  await loaded();
  await expect.poll(coreSize).toBeGreaterThan(500);
  const { x, y } = await core();
  expect(Math.abs(x - TARGET.x)).toBeLessThan(70);
  // It stands up from the ground, so it shows above the point that the camera looks at.
  expect(y).toBeLessThan(TARGET.y - 15);

  await page.mouse.click(x, y);
  await expect
    .poll(bubble)
    .toMatch(
      /Reflectivity[56]\d dBZ.*Height[\d.]+ kmEcho top1\d(\.\d)? km( or more)?Ground height[234]\d\d m/,
    );
  await app.tap('Close values');
});

it('acceptance 6: filtered frames at 5 km replace the raw ones, and all 24 play', async () => {
  await app.tap('North-up 2D');
  await app.tap('Height', 'radio');
  await app.tap('Raw', 'radio');
  await slideTo(page, 'Slice height', 1);
  await expect.poll(() => tilePaths('/raw/reflectivity/20km').size).toBe(1);
  await expect.poll(coreSize).toBe(0);

  await app.tap('Filtered', 'radio');
  await slideTo(page, 'Slice height', 4.5 / 19.5);
  await expect.poll(() => tilePaths('/filtered/reflectivity/5km').size).toBe(1);
  await expect.poll(coreSize).toBeGreaterThan(300);
  const newest = await core();

  await page.getByRole('timer').evaluate((timer) => {
    window.timesShown = [];
    const note = () => window.timesShown.push(timer.textContent);
    new MutationObserver(note).observe(timer, {
      characterData: true,
      childList: true,
      subtree: true,
    });
  });
  const { draws } = await glRecordOf(page);
  await app.tap('Play');
  await page.waitForFunction(() => window.timesShown.length >= 24, null, {
    polling: 200,
    timeout: 0,
  });
  await app.tap('Pause');
  const times = (await page.evaluate(() => window.timesShown)).slice(0, 24);
  expect(times).toEqual([...new Set(times)].sort());
  expect(tilePaths('/filtered/reflectivity/5km').size).toBe(24);
  expect((await glRecordOf(page)).draws).toBeGreaterThanOrEqual(draws + 24);

  // Five frames back the storm stood 15 km, or 85 points, to the west-south-west.
  await slideTo(page, 'Radar time', 18 / 23);
  await expect.poll(shownTime).toBe(times[18]);
  await expect
    .poll(async () => {
      const { x, y } = await core();
      return Math.hypot(x - (newest.x - 74), y - (newest.y + 42));
    })
    .toBeLessThan(20);
}, 300_000);

it('keeps the last frame while the next is slow, and says when it fails', async () => {
  const before = await core();
  const held = [];
  await page.route('**/velocity/tilt*', (route) => held.push(route));
  await page.route('**/reflectivity/tilt*', () => {});
  await app.tap('Tilt', 'radio');
  await app.tap('Velocity', 'radio');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await page.getByLabel('Loading frame').waitFor();
  expect((await coreSize()) / before.count).toBeCloseTo(1, 1);

  await Promise.all(held.map((route) => route.abort()));
  await app.see('No connection');
  expect(await coreSize()).toBeGreaterThan(0);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).evaluateAll(([button]) => button?.click());
  await app.seeNo('No connection');
  await page.getByRole('img', { name: /^Velocity legend/ }).waitFor();
  await expect.poll(async () => (await findPixels(page, isInbound)).count).toBeGreaterThan(100);
});

it('cuts a cross-section along a line that the user draws', async () => {
  await app.tap('Section', 'radio');
  await app.see('Drag a line across a storm');
  await page.getByRole('img', { name: /^Reflectivity legend/ }).waitFor();
  const { x, y } = await core();
  await page.mouse.move(x - 80, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y, { steps: 3 });
  await page.mouse.up();
  await app.see('A cut of 28 km');

  await app.see('15 km');
  // The face is white where the air is clear.
  const isWhite = (...rgb) => Math.min(...rgb) > 240;
  await expect.poll(async () => (await findPixels(page, isWhite)).count).toBeGreaterThan(4000);
  const face = await core();
  await page.mouse.click(face.x, face.y);
  await expect.poll(bubble).toMatch(/Reflectivity[56]\d dBZ.*Height[2-8](\.\d)? km/);
  await app.tap('Close values');
  await app.tap('North-up 2D');
  await app.tap('Height', 'radio');
});

it('pinches, turns and tilts with two fingers', async () => {
  const browser = await page.context().newCDPSession(page);
  async function twoFingers(fingerAt: (share: number, side: number) => { x: number; y: number }) {
    for (let step = 0; step <= 5; step++) {
      const touchPoints = [-1, 1].map((side, id) => ({ ...fingerAt(step / 5, side), id }));
      await browser.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  expect(await scale()).toBe('10 km');
  await twoFingers((share, side) => ({ x: 170 + side * (100 - 75 * share), y: 290 }));
  await expect.poll(scale).toMatch(/^[25]0 km/);

  await twoFingers((share, side) => ({
    x: 170 + side * 60 * Math.cos(share),
    y: 250 + side * 60 * Math.sin(share),
  }));
  await app.tap('North-up 2D');
  await page.getByRole('button', { name: 'Tilt into 3D' }).waitFor();
  await twoFingers((share, side) => ({ x: 170 + side * 50, y: 300 - 120 * share }));
  await app.tap('North-up 2D');
});

it('draws nothing while idle, or while another tab hides a playing loop', async () => {
  const drawsOver = async (frames) => {
    const { draws } = await glRecordOf(page);
    await page.evaluate(async (left) => {
      while (left--) await new Promise(requestAnimationFrame);
    }, frames);
    return (await glRecordOf(page)).draws - draws;
  };
  await loaded();
  await expect.poll(() => drawsOver(30)).toBe(0);
  await app.tap('Play');
  await expect.poll(() => drawsOver(15)).toBeGreaterThan(0);
  await app.tap('Terminal', 'tab');
  await expect.poll(() => drawsOver(60)).toBe(0);
});

it('made only GL calls that expo-gl implements on phones', async () => {
  const { calls } = await glRecordOf(page);
  expect(calls).toEqual(expect.arrayContaining(['texSubImage3D', 'framebufferTexture2D']));
  expect(missingOnPhones(calls)).toEqual([]);

  const absent = ['fenceSync', 'getParameter FRAMEBUFFER_BINDING', 'pixelStorei UNPACK_ROW_LENGTH'];
  expect(missingOnPhones(absent)).toEqual(absent);
});
