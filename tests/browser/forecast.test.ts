import { afterAll, beforeAll, expect, test } from 'vitest';
import { HOUR } from '../../core/clock';
import { sum } from '../../core/numbers';
import { startBackend } from '../support/backend';
import { openApp } from '../support/browser';

let backend, user, forecast;
const temperatureAt = (validTime: string) =>
  forecast.hourly.temp.value[forecast.hourly.validTime.indexOf(validTime)];
const numbersIn = async (app, testId: string) =>
  (await app.page.getByTestId(testId).allInnerTexts()).map(parseFloat);

beforeAll(async () => {
  backend = await startBackend({
    settings: { MODELS: 'GFS,HRRR,ICON', MODEL_AREA: '25,-105,45,-35' },
  });
  user = await backend.signUp();
  await user.patch('/preferences', {
    units: 'metric',
    clock: '24h',
    hiddenCards: ['radar', 'astronomy', 'reservoirs', 'ocean', 'seasonal', 'history'],
  });
  await backend.seed('models', 'forecast');
  forecast = (await user.get(`/places/${user.place.id}/forecast`)).body;
});
afterAll(() => backend.close());

test('acceptance 5: tapping the temperature shows the model lines, the band and weights that sum to 1', async () => {
  const app = await openApp(backend, { user });
  await app.tap(/^Temperature now/);
  await app.see(/Learned from 14 days of observations at Norman Airfield/);

  const sheet = app.page.getByRole('dialog', { name: 'Confidence' });
  await sheet.getByTestId('chart-band').waitFor();
  const dashes = await sheet
    .getByTestId('chart-lines')
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('stroke-dasharray')));
  expect(new Set(dashes).size, 'the blend and three models').toBe(4);

  for (const validTime of ['2026-05-20T10:00:00-05:00', '2026-05-20T11:00:00-05:00']) {
    await app.see(`Wednesday ${validTime.slice(11, 16)}`);
    const [[p10], [value], [p90]] = await Promise.all(
      ['p10', 'value', 'p90'].map((part) => numbersIn(app, `confidence-${part}`)),
    );
    expect(value).toBe(Math.round(temperatureAt(validTime)));
    expect(p10).toBeLessThanOrEqual(value);
    expect(p90).toBeGreaterThanOrEqual(value);
    const weights = await numbersIn(app, 'model-weight');
    expect([weights.length, sum(weights)]).toEqual([3, 100]);
    expect(await numbersIn(app, 'sum-total')).toEqual([temperatureAt(validTime)]);
    expect(sum(await numbersIn(app, 'sum-part'))).toBeCloseTo(temperatureAt(validTime), 6);
    await app.tap('Later hour');
  }
  expect(await sheet.getByTestId('chart-plot').innerText()).toMatch(/Thu\s+12:00\s+Fri/);

  await app.page.route('**/confidence?field=wind', () => {});
  await app.tap('Wind', 'radio');
  const stale = sheet.locator('[aria-busy=true]');
  expect(await stale.innerText(), 'on a slow link, the last field is marked').toContain('in °C');
});

test('there are 48 hours and 10 days, each with its range, and a day opens its detail', async () => {
  const app = await openApp(backend, { user });
  const withRange = (row: string) =>
    app.page.getByTestId(row).filter({ has: app.page.getByTestId('range-band') });
  await app.tap('Show all 48 hours');
  await withRange('hour-row').nth(47).waitFor();
  await withRange('day-row').nth(9).waitFor();
  expect([await withRange('hour-row').count(), await withRange('day-row').count()]).toEqual([
    48, 10,
  ]);

  await app.tap('Show fewer hours');
  const cardTop = async () => (await app.page.getByTestId('hourly-card').boundingBox()).y;
  await expect.poll(cardTop, { message: 'folding keeps the hours in view' }).toBeGreaterThan(0);

  const curve = () => app.page.getByTestId('chart-lines').locator('path').first().getAttribute('d');
  const temperatureCurve = await curve();
  await app.tap('Wind', 'radio');
  await app.tap(/^Sat, May 23\..*km\/h/);
  await app.see('May 23 in Norman');
  expect(await curve(), 'the chart follows the chosen field').not.toBe(temperatureCurve);
  await app.tap(/^Saturday 02:00/);
  await app.see('Sat 02:00, in km/h');
});

test('acceptance 12: in airplane mode the saved forecast shows, with its "updated at" time', async () => {
  const app = await openApp(backend, { user });
  await app.see('Updated at 10:10');
  await app.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('/forecast')),
  );

  await app.setOffline(true);
  backend.clock.advance(21 * HOUR);
  await app.page.reload();
  await app.see('This is your saved forecast. Updated at 10:10 on May 20, 21 h ago.');
  await app.see('No connection');
  expect(await app.page.getByTestId('day-row').first().innerText()).toMatch(/Today\s+May 21/);
  await app.tap(
    new RegExp(`^Temperature now ${Math.round(temperatureAt('2026-05-21T07:00:00-05:00'))} °C`),
  );
  await app.see('This will load when you are back online.');

  await app.setOffline(false);
  await app.see('Thursday 07:00');
  await app.tap('Close');
  await app.see('Updated at 07:10');
  await app.see('This forecast is old');
});
