import { afterAll, beforeAll, expect, it } from 'vitest';
import { fetchLightningJob } from '../../server/maps/jobs';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';
import { copySampleModels } from '../support/modelSnapshot';

let backend;
beforeAll(async () => {
  backend = await startBackend();
  await copySampleModels(backend.ctx);
  await backend.startWorker(fetchLightningJob);
});
afterAll(() => backend.close());

function countRenders() {
  window.renders = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => window.renders++,
  };
}

async function openMap(defaultLayers, options = {}, places?) {
  const user = await backend.signUp(places);
  await user.patch('/preferences', { defaultLayers, units: 'metric', clock: '24h' });
  const prepare = (page) => page.addInitScript(countRenders);
  const app = await openApp(backend, { user, path: '/radar', prepare, ...options });
  const { page } = app;
  const picture = (name) => page.getByRole('img', { name });
  return {
    ...app,
    picture,
    shapesOf: (name) =>
      picture(name)
        .locator('path')
        .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')).join('')),
    bubble: () => page.getByRole('status', { name: 'Values here' }).textContent(),
    tileRequests: () =>
      app.requests.filter((request) => request.url().includes('/v1/maps/')).length,
    async toggle(...names) {
      await app.tap('Layers');
      for (const name of names) await app.tap(name, 'checkbox');
      await page
        .getByRole('button', { name: 'Close layers' })
        .click({ position: { x: 5, y: 450 } });
    },
    async scrubTo(share) {
      const { x, y, width, height } = await page
        .getByRole('slider', { name: 'Forecast hour' })
        .boundingBox();
      await page.mouse.click(x + 1 + share * (width - 2), y + height / 2);
    },
  };
}

it('goes through every layer of the map', async () => {
  const map = await openMap(['temperature']);
  await map.see('NOAA HRRR, run of Wed 09:00');
  await map.picture('Temperature legend, from -40 to 40 °C').waitFor();
  await map.page.mouse.click(230, 480);
  await expect.poll(map.bubble).toMatch(/Temperature\d+\.\d °C/);

  await map.scrubTo(1);
  await map.see('May 21, forecast hour 18');
  await map.page.getByLabel('Loading frame').waitFor({ state: 'detached' });
  const atNight = await map.bubble();
  await map.scrubTo(0);
  await expect.poll(map.bubble).not.toBe(atNight);
  const requests = map.tileRequests();
  await map.scrubTo(1);
  await expect.poll(map.bubble).toBe(atNight);
  expect(requests).toBeGreaterThan(0);
  expect(map.tileRequests()).toBe(requests);
  await map.tap('Play');
  await map.see(/May 20, forecast hour [2-9]/);
  await map.tap('Pause');

  await map.toggle('Clouds');
  await expect.poll(map.bubble).toMatch(/Cloud cover\d+%/);
  await map.toggle('Simulated radar');
  await expect.poll(map.bubble).toMatch(/Simulated radar(No echo|\d+ dBZ)/);
  await map.toggle('Precipitation', 'GFS');
  await map.see('NOAA GFS, run of Wed 01:00');
  await map.scrubTo(1);
  await map.see('Precipitation, 3 h to 01:00');
  await map.see('Jun 5, forecast hour 384');

  await map.toggle('HRRR', 'Lightning', 'Wind particles');
  await map.see(/Nearest flash \d+ km/);
  await expect
    .poll(map.bubble)
    .toMatch(/Precipitation, 1 h[\d.]+ mmWind\d+ km\/h from \w+Lightning/);
  await expect.poll(() => map.shapesOf('Lightning flashes')).toMatch(/z/);

  // Of the frames in which the particles moved, how many came with no React render.
  const quietFrames = await map.picture('Wind particles').evaluate(async (svg) => {
    let quiet = 0;
    for (let moved = 0; moved < 20;) {
      const before = [svg.innerHTML, window.renders];
      await new Promise(requestAnimationFrame);
      if (svg.innerHTML !== before[0] && ++moved && window.renders === before[1]) quiet++;
    }
    return quiet;
  });
  expect(quietFrames).toBeGreaterThan(5);

  await map.toggle('Wind particles', 'Radar');
  await map.seeNo(/NOAA HRRR/);
});

it('shows still arrows under Reduce Motion, and says what is not covered or cannot be reached', async () => {
  const map = await openMap(['wind', 'lightning', 'hrrr'], { reducedMotion: 'reduce' }, [
    { lat: 51.51, lon: -0.11 },
  ]);
  await map.see('Lightning: not covered here');
  await map.see('HRRR: not covered here');
  await map.tap('Show GFS');
  await map.see('NOAA GFS, run of Wed 07:00');
  await expect.poll(() => map.shapesOf('Wind arrows')).toMatch(/L.*L/);
  expect(await map.picture('Wind particles').count()).toBe(0);

  await map.setOffline(true);
  await map.scrubTo(1);
  await map.see('No connection');
  await map.see('May 20, forecast hour 9');
});
