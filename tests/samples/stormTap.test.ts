import { expect, onTestFinished, test } from 'vitest';
import { openRadarRecording } from '../../dev/replay/radarRecording';
import { launchChromium } from '../../scripts/chromium';
import { alertOnRadar } from '../../server/alerts/jobs';
import { startBackend } from '../support/backend';
import { prepareWebApp } from '../support/browserSetup';
import { serveSite } from '../support/browserSite';
import { findPixels, isCore } from '../support/mapPixels';
import { samplePath } from '../support/samples';

const VIEWPORT = { width: 340, height: 680 };
const TARGET = { x: 170, y: 279 };

async function replay1999() {
  const recording = (await openRadarRecording(samplePath('radar/archive/KTLX19990503_235621.gz')))!;
  const backend = await startBackend({ now: recording.endsAt, answer: recording.answer });
  onTestFinished(backend.close);
  const user = await backend.signUp(recording.places);
  await recording.load(backend.ctx, user.places);
  await backend.drain(alertOnRadar);
  return { backend, user };
}

test('in 1999, a tap on Moore’s rotation alert opens the map on the tornado', async () => {
  // No other test of recordings needs the web app, so this one exports it for itself.
  const exported = prepareWebApp();
  onTestFinished(async () => (await exported).remove());
  const [{ backend, user }, { app }] = await Promise.all([replay1999(), exported]);
  const { origin, close } = await serveSite(backend.url, app);
  onTestFinished(close);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const localStorage = [{ name: 'skyweft.token', value: user.token }];
  const page = await browser.newPage({
    viewport: VIEWPORT,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  page.setDefaultTimeout(60_000);

  await page.goto(`${origin}/alerts`);
  await page.getByRole('button', { name: /^Strong rotation.*21 km SW of Moore/ }).click();

  const marker = page.getByRole('button', { name: 'Strong rotation on the map', expanded: true });
  await expect
    .poll(async () => {
      const { x, y, width } = (await marker.boundingBox())!;
      return Math.hypot(x + width / 2 - TARGET.x, y - TARGET.y);
    })
    .toBeLessThan(10);
  await expect.poll(async () => (await findPixels(page, isCore)).count).toBeGreaterThan(1000);

  // Just over the marker stands the tornado's ball of debris.
  await page.mouse.click(TARGET.x, TARGET.y - 8);
  await expect
    .poll(() => page.getByRole('status', { name: 'Values here' }).textContent())
    .toMatch(/Reflectivity[56]\d dBZ/);
}, 300_000);
