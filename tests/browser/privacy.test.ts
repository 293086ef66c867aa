import { expect, onTestFinished, test } from 'vitest';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';

const POSITION = { latitude: 35.222571, longitude: -97.439481 };

test('on every tab the app calls only our backend, and sends no more than two decimals', async () => {
  const backend = await startBackend();
  onTestFinished(backend.close);
  const user = await backend.signUp();
  await backend.seed('forecast');
  const app = await openApp(backend, { user, geolocation: POSITION });
  const sent = () => app.requests.map((request) => `${request.url()} ${request.postData() ?? ''}`);
  const waitForCall = (part: string) => expect.poll(() => sent().join('\n')).toContain(part);

  await waitForCall('"lat":35.22,"lon":-97.44');
  await app.see('Next 48 hours');
  await app.tap('Alerts', 'tab');
  await waitForCall('/v1/alerts');
  await app.tap('Terminal', 'tab');
  await app.tap('More', 'tab');
  await app.tap('Accuracy');
  await waitForCall('/accuracy');
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap('Data credits');
  await app.see('GeoNames');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Radar', 'tab');
  await waitForCall('/v1/radar');

  expect(sent().filter((call) => !call.startsWith(`${app.origin}/`))).toEqual([]);
  const finerThanHundredths = /(?<![:\d])\d+\.\d{3}/;
  expect(sent().filter((call) => finerThanHundredths.test(call.split('/v1/')[1] ?? ''))).toEqual(
    [],
  );
  expect(backend.logs.join()).not.toMatch(new RegExp(`${user.email}|${user.token}|-97\\.4`));
});
