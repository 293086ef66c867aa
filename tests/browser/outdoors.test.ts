import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY } from '../../core/clock';
import { importHistory } from '../../server/history/jobs';
import { refreshFeed } from '../../server/outdoors/jobs';
import { BOSTON, DENVER, VIENNA } from '../outdoors/tabs';
import { startBackend, type TestBackend } from '../support/backend';
import { openApp } from '../support/browser';

let backend: TestBackend;
let failing: RegExp | undefined;

beforeAll(async () => {
  backend = await startBackend({
    now: '2026-06-11T15:10:00Z',
    answer: ({ url }) =>
      failing?.test(url.href) ? Response.json({ error: { message: 'Down' } }) : undefined,
  });
  await backend.startWorker(refreshFeed, importHistory);
});
afterAll(() => backend.close());

const EVERYWHERE = { Astronomy: 'Geomagnetic storm watch: G2', History: 'June records' };
const IN_THE_STATES = { Reservoirs: 'Past week', Seasonal: 'Jun–Aug 2026' };

async function openEveryTab(place, texts: Record<string, string>) {
  const user = await backend.signUp([place]);
  const app = await openApp(backend, { user, path: '/more' });
  for (const [tab, text] of Object.entries({ ...EVERYWHERE, ...texts })) {
    await app.tap(tab, 'radio');
    await app.see(text);
  }
  return { app, user };
}

test('every tab opens for an inland place, which has no coast', async () => {
  await openEveryTab(DENVER, { ...IN_THE_STATES, Ocean: 'No coast nearby' });
});

test('every tab opens outside the US, and says what is not covered', async () => {
  await openEveryTab(VIENNA, {
    Reservoirs: 'reports no reservoir near',
    Ocean: 'No coast nearby',
    Seasonal: 'only for the fifty US states',
  });
});

test('in the polar day the sun is up all day, and the calendar reaches the polar night', async () => {
  const user = await backend.signUp([{ name: 'Resolute', lat: 74.7, lon: -94.83 }]);
  const app = await openApp(backend, { user, path: '/more' });
  await app.see('Sun up all day');
  await app.see('Too light tonight');
  await app.tap(/Choose a day/);
  await app.tap('Next year');
  for (let month = 0; month < 5; month++) await app.tap('Previous month');
  await app.tap('Jan 3, 2027');
  await app.see('Sun down all day');
});

test('on the coast, a chosen station is kept, cards reach the home screen, and all opens offline', async () => {
  const { app, user } = await openEveryTab(BOSTON, { ...IN_THE_STATES, Ocean: '(MLLW)' });
  await app.tap('Next day');
  await app.see('Fri, Jun 12');
  await app.tap(/^Boston Harbor, MA, 1.4 km SE/);
  await app.tap(/^Boston Light/, 'radio');
  await app.see('the curve between them is approximate');

  await user.patch('/preferences', { hiddenCards: ['radar'] });
  await app.page.goto('/');
  const cards = {
    astronomy: 'Sunrise',
    reservoirs: 'Pool elevation',
    ocean: 'Boston Light',
    seasonal: 'Jun–Aug 2026',
    history: 'Record',
  };
  for (const [id, text] of Object.entries(cards))
    await app.page.getByTestId(`${id}-card`).getByText(text).first().waitFor();

  await app.setOffline(true);
  await app.page.goto('/more');
  for (const [tab, text] of Object.entries({
    ...EVERYWHERE,
    ...IN_THE_STATES,
    Ocean: 'Boston Light',
  })) {
    await app.tap(tab, 'radio');
    await app.see(text);
    await app.see('This is your saved copy, updated at Jun 11, 11:10');
  }
  await app.tap('Forecast', 'tab');
  backend.clock.advance(5 * DAY);
  await app.see(/Was [\d.]+ m, 5 days ago/);
  expect(await app.page.getByTestId('ocean-card').innerText()).toMatch(/(Rising|Falling) now/);

  failing = /ndbc/;
  await app.setOffline(false);
  await app.page.getByTestId('ocean-card').getByText('isn’t answering now').waitFor();
}, 300_000);
