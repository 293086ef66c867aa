import { afterAll, beforeAll, expect, test } from 'vitest';
import { importHistory } from '../../server/history/jobs';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';
import { openApp, type TestApp } from '../support/browser';
import { installSmallGguf } from '../translate/smallGguf';

const QUESTION = 'How warm will it be tomorrow?';
const CLOUD = 'http://cloud-model.test';

let backend: TestBackend;
let user: TestUser;
let app: TestApp;
let cloudSays = '';

beforeAll(async () => {
  backend = await startBackend({
    answer: ({ url }) =>
      url.origin === CLOUD
        ? Response.json({ choices: [{ message: { content: cloudSays } }] })
        : undefined,
  });
  user = await backend.signUp();
  await backend.seed('forecast');
  await backend.startWorker(importHistory);
  app = await openApp(backend, { user, path: '/terminal' });
});
afterAll(() => backend.close());

async function ask(text: string) {
  await app.tap('Plain', 'radio');
  await app.fill('Command', text);
  await app.page.keyboard.press('Enter');
}
const sentTo = (path: string) =>
  app.requests.filter(
    (request) => request.method() === 'POST' && request.url().includes(`/v1/${path}`),
  );
const shownQuery = () => app.page.getByTestId('entry').getByTestId('translated-query');

test('acceptance 10: with no model and no network, translation is unavailable and nothing runs', async () => {
  await app.tap('Plain', 'radio');
  await app.setOffline(true);
  await ask(QUESTION);
  await app.see('Translation unavailable offline');
  await app.setOffline(false);
  expect(await shownQuery().count()).toBe(0);
  expect(sentTo('query')).toEqual([]);
});

test('a question goes from typing to a chart and a summary, and only its text is sent', async () => {
  await ask(QUESTION);
  await app.see('Temperature should range');
  await app.page.getByTestId('chart-lines').waitFor();
  expect(await shownQuery().innerText()).toContain('get temp at here on tomorrow');
  const request = sentTo('translate').at(-1);
  expect(new URL(request.url()).search).toBe('');
  expect(request.postDataJSON()).toEqual({ text: QUESTION });
});

test('the translated query can be edited, and runs as a line of the query language', async () => {
  await shownQuery().click();
  expect(await app.page.getByRole('radio', { name: 'Query', exact: true }).isChecked()).toBe(true);
  const query = await app.page.getByLabel('Command', { exact: true }).inputValue();
  await app.fill('Command', query.replace('temp', 'humidity'));
  await app.page.keyboard.press('Enter');
  await app.see('Humidity should range');
});

test('a question is saved as a preset, run from Presets and pinned', async () => {
  await ask('When did it last rain more than half an inch here?');
  await app.see('The last was on');
  await app.tap('Save preset');
  await app.fill('Name', 'Last soaking');
  await app.tap('Save');
  await app.see('Saved “Last soaking”');
  expect((await user.get('/presets')).body).toMatchObject([{ mode: 'natural', lastRunAt: null }]);

  await ask('Tell me a joke');
  await app.see('doesn’t understand “joke”');
  await app.tap('Presets');
  await app.tap('Options for Last soaking');
  await app.tap('Pin to Forecast');
  await app.see('Pinned to Forecast');
  await app.tap(/^Last soaking/);
  await app.see('The last was on');
  expect((await user.get('/presets')).body[0].lastRunAt).not.toBeNull();

  await app.tap('Forecast', 'tab');
  await app.page.getByTestId('pinned-preset').getByText('The last was on').waitFor();
  await app.tap('Terminal', 'tab');
});

test('a cloud translation that does not parse is shown and not run, and nonsense gets a message', async () => {
  backend.ctx.settings.CHAT_COMPLETIONS_URL = CLOUD;
  const before = sentTo('query').length;
  cloudSays = 'get rain at here on tomorrow';
  await ask('Will we get drenched tomorrow?');
  await app.see('There is no field “rain”');
  expect(await shownQuery().innerText()).toContain(cloudSays);

  cloudSays = 'Bananas.';
  await ask('And the day after?');
  await app.see('gave an answer that isn’t a query');
  expect(sentTo('query')).toHaveLength(before);
});

test('the model is downloaded in Settings, then translates and explains with no request', async () => {
  await installSmallGguf(backend);
  await app.page.route('**/parts/1', () => {}, { times: 1 });
  await app.tap('Open settings');
  await app.see('Not downloaded');
  await app.tap(/Language model/);
  await app.see('Test model');
  await app.tap('Download 8 MB');
  await app.see('4 MB of 8 MB');
  await app.tap('Pause');
  await app.page.unroute('**/parts/1');
  await app.tap('Resume');
  await app.see('Checksum verified');

  await app.tap('Back');
  await app.tap('Back');
  const before = sentTo('translate').length;
  await ask('How windy will it be on Friday?');
  await app.see('In short: Wind should range');
  await app.tap('Show plain summary');
  await app.seeNo('In short');
  expect(sentTo('translate')).toHaveLength(before);

  await app.tap('Open settings');
  await app.tap(/Language model/);
  await app.tap('Delete model');
  await app.tap('Delete');
  await app.see('Download 8 MB');
});
