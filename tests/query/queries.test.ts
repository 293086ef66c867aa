import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { exportResult } from '../../core/query/export';
import * as language from '../../core/query/language';
import { unitsFor } from '../../core/units';
import { TEST_HOME } from '../../dev/testLogin';
import { startBackend, type TestBackend, type TestUser } from '../support/backend';
import { askUntilAnswered } from './ask';

let backend: TestBackend;
let user: TestUser;
const ask = (text: string) => askUntilAnswered(backend, user, text);
const column = (result, index = 1) => result.rows.map((row) => row[index]);
const notices = (result) => result.notices.join(' ');

beforeAll(async () => {
  backend = await startBackend();
  user = await backend.signUp([TEST_HOME]);
  await backend.seed('forecast');
  await user.post('/places', { ...TEST_HOME, name: '=SUM(A1)' });
});
afterAll(() => backend.close());

describe('the forecast', () => {
  test('without dates it is the next 48 hours, with only the chosen fields', async () => {
    const result = await ask('get temp,temp.p10,temp.p90,wind.gfs at here');
    expect(result.columns).toEqual(['time', 'temp_C', 'temp.p10_C', 'temp.p90_C', 'wind.gfs_ms']);
    expect(result.rows).toHaveLength(48);
    expect(result.rows[0][0]).toBe('2026-05-20T10:00:00-05:00');
    expect(
      result.rows.every(([, value, p10, p90, wind]) => p10 <= value && value <= p90 && wind > 0),
    ).toBe(true);
    expect(result.summary).toMatch(/The \d models/);
  });

  test('its days and their bands are those of the Forecast screen', async () => {
    const { daily } = (await user.get(`/places/${user.place.id}/forecast`)).body;
    const result = await ask('get temp.max,temp.min.p10,precip,precip.p90,gust from today to +6d');
    expect(result.rows).toEqual(
      daily
        .slice(0, 7)
        .map((day) => [
          day.date,
          day.high.value,
          day.low.p10,
          day.precip.value,
          day.precip.p90,
          day.gust.value,
        ]),
    );
  });

  test('dates past its end are cut with a notice, or refused if nothing is left', async () => {
    expect(notices(await ask('get temp from today to 2030'))).toMatch(/forecast ends on/);
    expect(await ask('get temp on 2030')).toMatchObject({ status: 400, code: 'beyond-forecast' });
  });
});

describe('past and future together', () => {
  test('the archive, our own reports and the forecast leave no day blank', async () => {
    const result = await ask('get temp.max from -7d to +3d');
    expect(column(result).filter(Number.isFinite)).toHaveLength(11);
    expect(result.stations.map(({ kind }) => kind)).toEqual(['daily', 'recent']);
    expect(result.forecastFrom).toBe('2026-05-20');
    expect(notices(result)).toMatch(/Observed values end and the forecast begins on May 20/);
  });

  test('days that nothing has reached are blank, with a notice', async () => {
    const result = await ask('get temp at Denver from -5d to yesterday');
    expect(column(result).map(Number.isFinite)).toEqual([true, true, true, false, false]);
    expect(notices(result)).toMatch(/from May 18, 2026 on are blank/);
  });
});

describe('the record', () => {
  test('dates before its start are clamped, and rows past 10,000 are cut, each with a notice', async () => {
    const result = await ask('get temp from 1800 to yesterday');
    expect([result.rows.length, result.rows[0][0]]).toEqual([10_000, '1970-01-01']);
    expect(notices(result)).toMatch(/first 10,000 rows.*starts on Jan 1, 1970, so earlier/);
    expect((await ask('get wind from 1800 to 1990')).rows[0][0]).toBe('1984-01-01');
    expect(await ask('get temp on 1800')).toMatchObject({ status: 200, rows: [], summary: null });
  });

  test('a month is made of its days', async () => {
    const days = await ask('get precip,temp.max,temp on 2024-02');
    const [[month, total, wettest, high, mean]] = (
      await ask('get precip,precip.max,temp.max,temp on 2024-02 every 1mo')
    ).rows;
    const sum = (values) => values.reduce((a, b) => a + b);
    expect([month, wettest, high]).toEqual([
      '2024-02',
      Math.max(...column(days)),
      Math.max(...column(days, 2)),
    ]);
    expect(total).toBeCloseTo(sum(column(days)), 2);
    expect(mean).toBeCloseTo(sum(column(days, 3)) / 29, 1);
  });

  test('where, top, first and last pick from all the days, before the cap', async () => {
    const days = (await ask('get temp.max on 2025')).rows;
    const hot = days.filter(([, high]) => high > 30);
    expect((await ask('get temp.max on 2025 where temp.max > 86F')).rows).toEqual(hot);
    expect((await ask('get temp.max on 2025 where temp.max > 30 first 1')).rows).toEqual(
      hot.slice(0, 1),
    );
    expect((await ask('get temp.max from start to 2025 where temp.max > 30 last 3')).rows).toEqual(
      hot.slice(-3),
    );
    expect((await ask('get temp.max on 2025 top 5')).rows).toEqual(
      days.toSorted((a, b) => b[1] - a[1]).slice(0, 5),
    );
  });

  test('a year that has barely begun is not the driest or coldest', async () => {
    const result = await ask('get precip from start to 2026-01 every 1y bottom 1 by precip');
    expect(result.rows[0][0]).not.toBe('2026');
    expect(notices(result)).toMatch(/leaves out 1 incomplete year/);
    expect((await ask('get temp from 2020 to 2026-01 every 1y')).summary).not.toContain('2026');
  });

  test('hours come from only the years asked for, and the repeated hour in autumn is two rows', async () => {
    backend.providerRequests.length = 0;
    const times = column(await ask('get temp on 2023-11-05'), 0);
    expect(times).toHaveLength(25);
    expect(times.slice(1, 3)).toEqual(['2023-11-05T01:00:00-05:00', '2023-11-05T01:00:00-06:00']);
    expect(backend.providerRequests.filter((url) => url.endsWith('.psv'))).toEqual([
      expect.stringMatching(/_2023\.psv$/),
    ]);
  });

  test('a field that the daily record lacks comes from hours over a short span, and is refused over a long one', async () => {
    const hours = column(await ask('get cloud on 2023-06-01'));
    const [[, day]] = (await ask('get cloud on 2023-06-01 every 1d')).rows;
    expect(day).toBeCloseTo(hours.reduce((a, b) => a + b) / 24, 1);
    expect(await ask('get cloud from start top 1')).toMatchObject({
      status: 400,
      detail: expect.stringMatching(/Norman Sample Airport has no “cloud”/),
    });
  });
});

describe('bad input', () => {
  test.each([
    ['get tmep at Nowhereville', 'unknown-field'],
    ['get temp at Xqzzyville', 'unknown-place'],
    ['get temp at Springfield', 'ambiguous-place'],
    ['get temp at Colorado', 'ambiguous-place'],
    ['get temp at Texas', 'ambiguous-place'],
    ['get temp from today to yesterday', 'reversed-dates'],
    ['get temp.gfs on 2020', 'missing-field'],
    ['get temp from start every 1h top 1', 'too-long'],
    ['get temp on 1960-06-01', 'not-covered'],
    ['', 'empty'],
    ["get temp at x'; drop table users; --", 'unknown-place'],
  ])('%j is refused as %s', async (text, code) => {
    expect(await ask(text)).toMatchObject({ status: 400, code });
  });

  test('each fix for a place leads to one place', async () => {
    const { fixes } = await ask('get temp at Springfield on 2020');
    expect(fixes).toHaveLength(4);
    const own = await user.post('/query', { text: 'get temp at Normn' });
    expect(own.body.fixes[0].text).toBe('get temp at Norman');
    for (const { text } of fixes) {
      const reply = await user.post('/query', {
        text: text.replace('on 2020', 'from 2021 to 2020'),
      });
      expect(reply.body.code).toBe('reversed-dates');
    }
  });

  test('another user’s place does not exist', async () => {
    const other = await backend.signUp([]);
    expect((await other.post('/query', { text: 'get temp', placeId: user.place.id })).status).toBe(
      404,
    );
    expect((await other.post('/query', { text: 'get temp' })).body.code).toBe('unknown-place');
  });
});

test('an export is in the user’s units, keeps a formula as text and a negative number as a number', async () => {
  const result = {
    ...(await ask('get temp,snow at "=SUM(A1)" on 2024-01')),
    rows: [
      ['2024-01-01', -3.5, 11.4],
      ['2024-01-02', null, 0],
    ],
  };
  expect(exportResult(result, 'csv', unitsFor({ units: 'metric' })).split('\n')).toEqual([
    'date,temp_C,snow_cm,place',
    `2024-01-01,-3.5,11.4,"'=SUM(A1)"`,
    `2024-01-02,,0,"'=SUM(A1)"`,
  ]);
  expect(JSON.parse(exportResult(result, 'json', unitsFor({ units: 'imperial' })))).toEqual([
    { date: '2024-01-01', temp_F: 25.7, snow_in: 4.49, place: '=SUM(A1)' },
    { date: '2024-01-02', temp_F: null, snow_in: 0, place: '=SUM(A1)' },
  ]);
});

describe('the manual', () => {
  const manual = readFileSync('docs/query-language.md', 'utf8');
  const examples = [...manual.matchAll(/^get [^<\n].*/gm)].map(([line]) => line);

  test.each([...new Set([...examples, ...language.EXAMPLES.map(({ text }) => text)])])(
    'runs %s',
    async (text) => {
      const result = await ask(text);
      expect(result.status, result.detail).toBe(200);
      expect(result.summary).toMatch(/^[^–]+\.$/);
    },
  );

  test('has examples, and names every word of the language', () => {
    const { CLAUSES, QUERY_FIELDS, STATS, BANDS, STEPS, DATE_WORDS, MODEL_SUFFIXES } = language;
    const words = [CLAUSES, QUERY_FIELDS, STATS, BANDS, STEPS, DATE_WORDS]
      .flatMap(Object.keys)
      .concat(MODEL_SUFFIXES);
    expect(words.filter((word) => !new RegExp(`\`\\.?${word}\\b`).test(manual))).toEqual([]);
    expect(examples.length).toBeGreaterThan(10);
  });
});
