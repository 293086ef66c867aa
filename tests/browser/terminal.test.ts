import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { importHistory } from '../../server/history/jobs';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';
import { openApp, type TestApp } from '../support/browser';

const WEEK = 'get temp,precip at here from 2024-01-01 to 2024-01-07 every 1d as csv';

let backend: TestBackend;
let user: TestUser;
let app: TestApp;

beforeAll(async () => {
  backend = await startBackend();
  user = await backend.signUp();
  await backend.seed('forecast');
  app = await openApp(backend, { user, path: '/terminal' });
});
afterAll(() => backend.close());

async function run(text: string) {
  await app.fill('Command', text);
  await app.page.keyboard.press('Enter');
}
const clipboard = () => app.page.evaluate(() => navigator.clipboard.readText());
const tableRows = () => app.page.getByTestId('result-row').filter({ visible: true });

test('acceptance 8: a week of history is a 7-row table, and Copy puts its CSV on the clipboard', async () => {
  await run(WEEK);
  await app.page.getByRole('progressbar', { name: /station/ }).waitFor();
  await backend.startWorker(importHistory);
  await app.see('NOAA daily record: Norman Sample Airport');
  expect(await tableRows().count()).toBe(7);

  const { rows } = (await user.post('/query', { text: WEEK })).body;
  const csv = ['date,temp_C,precip_mm,place', ...rows.map((row) => `${row.join()},Norman`)].join(
    '\n',
  );
  await app.tap('Copy CSV');
  await app.see('Copied as CSV');
  expect(await clipboard()).toBe(csv);

  await app.tap('Copy JSON');
  await app.see('Copied as JSON');
  expect(JSON.parse(await clipboard())[6]).toMatchObject({
    date: '2024-01-07',
    temp_C: rows[6][1],
  });

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Share file')]);
  expect(download.suggestedFilename()).toBe('skyweft-norman-2024-01-01.csv');
  expect(readFileSync(await download.path(), 'utf8')).toBe(csv);
});

test('acceptance 9: a misspelt field gets an error that suggests "temp"', async () => {
  await run('get tmep at here');
  await app.see('There is no field “tmep”. Did you mean “temp”?');
  expect(await app.page.getByTestId('marked-word').innerText()).toBe('tmep');
  await app.tap('temp');
  await app.see('Temperature should range');
  await app.page.getByTestId('chart-lines').waitFor();
});

test('keywords, fields and saved places are suggested with no request, and towns with one', async () => {
  const asked = () =>
    app.requests.filter((request) => /\/v1\/(query|places\/search)/.test(request.url())).length;
  const before = asked();
  for (const name of ['get', 'precip', 'at', 'Norman', 'on', 'yesterday']) {
    await app.page.getByTestId('suggestions').getByRole('button', { name, exact: true }).click();
  }
  expect(await app.page.getByLabel('Command', { exact: true }).inputValue()).toBe(
    'get precip at Norman on yesterday ',
  );
  expect(asked()).toBe(before);

  await app.fill('Command', 'get temp at Bost');
  await app.see('Boston, MA');
});

test('on a short screen the chips give way to a result, and return with the next command', async () => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  const chips = app.page.getByTestId('suggestions');
  await run('get wind');
  await chips.waitFor({ state: 'hidden' });
  const command = app.page.getByLabel('Command', { exact: true });
  await command.click();
  await chips.getByRole('button', { name: 'get', exact: true }).click();
  expect(await command.inputValue()).toBe('get ');
  await app.page.setViewportSize({ width: 390, height: 844 });
});

test('a table of 10,000 rows draws only those in view, down to the last', async () => {
  await run('get temp,precip from start as csv');
  await app.tap('Show all 10,000 rows');
  const list = app.page.getByTestId('result-list');
  await list.getByText('Jan 1, 1970').waitFor();
  await app.page.waitForFunction(
    (element) => {
      for (const scroller of [element!, ...element!.querySelectorAll('div')])
        scroller.scrollTop = scroller.scrollHeight;
      return element!.textContent.includes('May 18, 1997');
    },
    await list.elementHandle(),
  );
  expect(await tableRows().count()).toBeLessThan(150);
  await app.tap('Back');
});

test('acceptance 11: a preset named "Week rain" appears in Presets, and is gone once deleted', async () => {
  await run('get precip at here from -7d to yesterday');
  await app.tap('Save preset');
  await app.fill('Name', 'Week rain');
  await app.tap('Save');
  await app.see('Saved “Week rain”');
  await app.tap('Presets');

  await app.tap('Options for Week rain');
  await app.tap('Delete');
  await app.tap('Delete preset');
  await app.see('No presets yet');
  expect((await user.get('/presets')).body).toEqual([]);
});

test('a preset is made, renamed, edited, pinned and run', async () => {
  await app.tap('New preset');
  await app.fill('Name', 'Hot');
  await app.fill('Query', 'get tmep');
  await app.tap('Save');
  await app.see('There is no field “tmep”');
  await app.fill('Query', 'get temp');
  await app.tap('Save');

  await app.tap('Options for Hot');
  await app.tap('Rename');
  await app.fill('Name', 'Hottest');
  await app.tap('Save');
  await app.tap('Options for Hottest');
  await app.tap('Edit');
  await app.fill('Query', 'get temp.max on last-year top 3');
  await app.tap('Save');
  await app.tap('Options for Hottest');
  await app.tap('Pin to Forecast');
  await app.seeNo('Rename');
  await app.page
    .getByRole('button', { name: /^Hottest/ })
    .getByText('Pinned to Forecast')
    .waitFor();

  await app.tap(/^Hottest/);
  await app.see('The highest temperature was');
  expect((await user.get('/presets')).body).toMatchObject([
    { name: 'Hottest', pinned: true, lastRunAt: '2026-05-20T15:10:00.000Z' },
  ]);
  await app.tap('Forecast', 'tab');
  await app.page.getByTestId('pinned-preset').getByText('The highest temperature was').waitFor();
  await app.tap('Terminal', 'tab');
});

test('offline, past results and presets open, and a live query says "No connection"', async () => {
  await app.setOffline(true);
  await app.page.reload();
  await run('get wind at here');
  await app.page.getByTestId('entry').getByText('No connection').waitFor();
  await app.tap(new RegExp(`^${WEEK}`));
  await app.see('Jan 7, 2024');
  expect(await tableRows().count()).toBe(7);
  await app.tap('Presets');
  await app.page.getByRole('button', { name: 'Options for Hottest' }).waitFor();
});
