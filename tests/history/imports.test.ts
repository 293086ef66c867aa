import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../core/clock';
import { importHistory, keepHistoryCurrent } from '../../server/history/jobs';
import { askUntilAnswered } from '../query/ask';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';

const QUERY = 'get precip from 2024-01-01 to 2024-01-04 every 1d';
const recordOf = (...tenths: (number | null)[]) =>
  gzipSync(
    tenths
      .flatMap((value, i) =>
        value === null ? [] : `ZZW00000000,2024010${i + 1},PRCP,${value},,,W,`,
      )
      .join('\n'),
  );

let backend: TestBackend;
let user: TestUser;
let serveRecord: (url: URL) => Response;
const ask = (text = QUERY) => askUntilAnswered(backend, user, text);
const amounts = async () => (await ask()).rows.map(([, mm]) => mm);
const downloads = () => backend.providerRequests.filter((url) => url.endsWith('.csv.gz')).length;

beforeAll(async () => {
  backend = await startBackend({
    answer: ({ url }) => (url.pathname.endsWith('.csv.gz') ? serveRecord(url) : undefined),
  });
  user = await backend.signUp();
});
beforeEach(async () => {
  serveRecord = () => new Response(recordOf(10, 20, null, 40));
  backend.providerRequests.length = 0;
  await backend.ctx.db.run(`delete from history_files where key like 'days/%'`);
});
afterAll(() => backend.close());

test('a record is fetched once for all who ask, with rising progress meanwhile', async () => {
  const askTogether = () => Promise.all([1, 2, 3].map(() => user.post('/query', { text: QUERY })));
  const [first] = await askTogether();
  await backend.drain(importHistory);
  const [second] = await askTogether();
  expect([first.status, second.status]).toEqual([202, 202]);
  expect(second.body.progress).toBeGreaterThan(first.body.progress);
  expect(second.body.message).toMatch(/Norman Sample Airport/);
  expect(await amounts()).toEqual([1, 2, null, 4]);
  expect(downloads()).toBe(1);
});

test('a sum over a gap says so', async () => {
  expect((await ask()).summary).toMatch(/at least 7\.0 mm/);
  const month = await ask(QUERY.replace('1d', '1mo'));
  expect(month).toMatchObject({ rows: [['2024-01', 7]], partialRows: [[0]] });
  expect(month.notices.join()).toMatch(/gaps in January 2024.*too low/);
});

test('a record in use is kept current, and a failed refresh leaves the old copy', async () => {
  const refresh = async () => {
    backend.clock.advance(13 * HOUR);
    await backend.runJob(keepHistoryCurrent);
    await backend.drain(importHistory);
  };
  await ask();
  serveRecord = () => new Response(recordOf(10, 20, 30, 40));
  await refresh();
  expect(await amounts()).toEqual([1, 2, 3, 4]);

  serveRecord = () => new Response(recordOf(50, 50, 50, 50).subarray(0, 40));
  await expect(refresh()).rejects.toThrow();
  expect(await amounts()).toEqual([1, 2, 3, 4]);
});

test('an outage is named, and the query works again once it is over', async () => {
  serveRecord = () => new Response(null, { status: 503 });
  expect(await ask()).toMatchObject({ status: 503, code: 'archive-unavailable' });
  serveRecord = () => new Response(recordOf(0, 0, 0, 5));
  backend.clock.advance(2 * MINUTE);
  await ask();
  await backend.drain(importHistory);
  expect(await amounts()).toEqual([0, 0, 0, 0.5]);
});

test('a listed station with no file gives way to the next', async () => {
  serveRecord = (url) =>
    url.href.includes('ZZW00000000')
      ? new Response(null, { status: 404 })
      : new Response(recordOf(1, 1, 1, 1));
  expect((await ask()).stations).toMatchObject([{ name: 'Sample Station' }]);
});

test('far from any station, the past is not covered', async () => {
  await user.post('/places', { name: 'Pole', lat: -89, lon: 0 });
  expect((await ask('get temp at Pole on 2024')).detail).toMatch(/not covered here/);
});

test('a record that nobody has used for 90 days is deleted', async () => {
  await ask();
  backend.clock.advance(91 * DAY);
  await backend.runJob(keepHistoryCurrent);
  expect(await backend.ctx.db.rows('select key from history_files')).toEqual([]);
});
