import { afterAll, beforeAll, expect, test } from 'vitest';
import { followSince } from '../accuracy/station';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';

let backend;
beforeAll(async () => void (backend = await startBackend()));
afterAll(() => backend.close());

test('acceptance 4: a place with 2 days of observations shows "Collecting data: 2 of 3 days"', async () => {
  const user = await backend.signUp([{ name: 'Denver', lat: 39.74, lon: -104.98 }]);
  await followSince(backend, user.place, { id: 'KDEN', days: 2 });
  const app = await openApp(backend, { user, path: '/accuracy' });
  await app.see('Collecting data: 2 of 3 days');
  expect(await app.page.getByTestId('score-temp').count()).toBe(0);
});

test('both errors show for 7 and 30 days, and stay when the server fails or is out of reach', async () => {
  const user = await backend.signUp();
  await user.patch('/preferences', { units: 'imperial' });
  await followSince(backend, user.place, { id: 'KOUN', days: 9 });
  const [week, month] = (await user.get(`/places/${user.place.id}/accuracy`)).body.stats;
  const app = await openApp(backend, { user, path: '/accuracy' });
  async function expectShown({ days, appMae, officialMae }) {
    await app.see(`each hour on ${days} days`);
    const card = await app.page.getByTestId('score-temp').innerText();
    for (const mae of [appMae, officialMae]) expect(card).toContain(`${(mae * 1.8).toFixed(2)} °F`);
  }

  await app.see('(KOUN)');
  await expectShown(week);
  await app.tap('30 days', 'radio');
  await expectShown(month);
  for (const title of [
    'Miss, day by day',
    'Miss by days ahead',
    'The raw models',
    'Inside our range',
  ])
    await app.see(title);

  await app.page.route('**/v1/places/*/accuracy', (route) => route.fulfill({ status: 503 }));
  await app.page.reload();
  await app.see(/Couldn’t refresh\. These scores were updated at May 20/);
  await app.page.unrouteAll();
  await app.tap('30 days', 'radio');
  await app.setOffline(true);
  await app.see(/No connection\. These scores were updated at May 20/);
  await expectShown(month);
});
