import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_PLACES } from '../../dev/testLogin';
import { startBackend, type TestBackend } from '../support/backend';
import { openApp, type TestApp } from '../support/browser';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startBackend();
  await backend.signUp();
  await backend.seed('forecast');
});
afterAll(() => backend.close());

async function drag({ page }: TestApp, from: { x: number; y: number }, dx: number, dy: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 10 });
  await page.mouse.up();
}

async function dragRow(app: TestApp, name: string, rows: number) {
  const grip = app.page.getByLabel(`Move ${name}`);
  await grip.hover();
  const { x, y, height } = await grip.boundingBox();
  await drag(app, { x: x + 20, y: y + 30 }, 0, rows * height * 1.1);
}

test('settings change the app at once and follow the account', async () => {
  const user = await backend.signUp();
  const app = await openApp(backend, { user, path: '/settings' });
  const { page } = app;
  await app.tap('Dark', 'radio');
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect
    .poll(() => title.evaluate((node) => getComputedStyle(node).color))
    .toBe('rgb(255, 255, 255)');
  await app.tap('12-hour', 'radio');
  await app.tap(/^Mix units/);
  await app.tap('kn', 'radio');
  await app.tap('Back');
  await app.see('°C · kn · mm');

  await app.tap('Default map layers');
  await app.tap(/^Lightning/, 'checkbox');
  await app.tap('Back');

  await app.tap('Home cards');
  await app.tap('Show Next 10 days', 'checkbox');
  await dragRow(app, 'Next 48 hours', -3);
  await expect
    .poll(async () => {
      const saved = (await user.get('/preferences')).body;
      return { ...saved, cardOrder: saved.cardOrder.slice(0, 2) };
    })
    .toEqual({
      units: 'metric',
      unitOverrides: { wind: 'knots' },
      clock: '12h',
      theme: 'dark',
      defaultLayers: ['radar', 'lightning'],
      hiddenCards: expect.arrayContaining(['daily']),
      cardOrder: ['hourly', 'now'],
    });
  await app.tap('Done');

  await app.setOffline(true);
  await app.tap('Imperial', 'radio');
  await app.see('That setting was not saved');
  await app.see('°C · kn · mm');
  await app.setOffline(false);

  await app.tap('Back');
  await app.see('Next 48 hours');
  await app.see(/\d [AP]M/);
  await app.seeNo('Next 10 days');
});

test('places are added, renamed, reordered, deleted, switched and swiped', async () => {
  const user = await backend.signUp(TEST_PLACES);
  const names = async () => (await user.get('/places')).body.map(({ name }) => name);
  const app = await openApp(backend, { user, path: '/places' });
  await app.fill('Search for a place', 'zurich');
  await app.page
    .getByRole('button', { name: /^Zürich/ })
    .first()
    .click();

  await app.tap('Rename Zürich');
  await app.fill('Name', ' ');
  await app.tap('Save');
  await app.see('This can’t be empty');
  await app.fill('Name', '<b>Lake</b>');
  await app.tap('Save');

  await app.tap('Delete Boston');
  await app.tap('Delete');
  await app.seeNo('Boston');
  await dragRow(app, '<b>Lake</b>', -1);
  await expect.poll(names).toEqual(['Norman', '<b>Lake</b>', 'Vienna']);

  const shows = (name: string) => app.page.getByRole('heading', { name, exact: true }).waitFor();
  await app.tap('Back');
  await shows('<b>Lake</b>');
  await app.tap('Switch places');
  await app.tap(/^Vienna/, 'radio');
  await app.seeNo('Your places');
  await shows('Vienna');
  await drag(app, { x: 350, y: 90 }, -250, 0);
  await shows('Norman');
});
