import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { storedAmount, withUnits } from '../../core/query/amounts';
import { dateOfDay } from '../../core/query/days';
import * as language from '../../core/query/language';
import { parseQuery } from '../../core/query/parse';
import { printMeasure, printQuery } from '../../core/query/print';
import { NAMED_DATES } from '../../core/query/readDate';
import { resolveText } from '../../core/query/resolve';
import { UNIT_SYSTEMS } from '../../core/units';
import { runOps } from '../support/ops';

const WEDNESDAY = '2026-05-20';
const meaning = (text: string, today = WEDNESDAY) => {
  const { resolved, problem } = resolveText(text, today);
  if (problem) throw new Error(problem.message);
  return resolved;
};

describe('reading a query', () => {
  test('ops parse gives its parts, with dates in the place’s zone', async () => {
    const parse = (text: string) =>
      runOps(['parse', text, '--now', '2026-06-27T02:00:00Z', '--zone', 'America/Toronto']);
    expect(
      await parse('get temp,precip at here from 2024-01-01 to 2024-01-07 every 1d as csv'),
    ).toMatchObject({
      fields: ['temp', 'precip'],
      place: 'here',
      from: '2024-01-01',
      to: '2024-01-07',
      every: '1d',
      format: 'csv',
    });
    expect(await parse('get temp at Ottawa on today')).toMatchObject({
      place: 'Ottawa',
      from: '2026-06-26',
    });
    expect(await parse('get temp at here')).toMatchObject({
      from: null,
      to: null,
      every: '1h',
      format: null,
    });
    await expect(parse('get tmep at here')).rejects.toThrow('Did you mean “temp”?');
    await expect(runOps(['parse', 'get temp', '--zone', 'Mars/Olympus'])).rejects.toThrow(
      'not a time zone',
    );
  });

  test.each([
    'GET Temp , PRECIP  AT  New York  ON 2024-01-07.',
    'get temp precip at “New York” on 2024-1-7',
    "get temp and precip at 'New York' on 2024/01/07",
    'get temp,precip at New York on 7 Jan 2024',
    'get temp,precip at New York from Jan 7, 2024 to 7th of January 2024',
    'get temp,precip,temp on 20240107 at New\u00a0York\n',
    'get temp,precip, at New York 2024–01–07',
  ])('%j means the same as its tidy form', (text) => {
    expect(meaning(text)).toEqual(meaning('get temp,precip at "New York" on 2024-01-07'));
  });

  test.each([
    'Stoke on Trent',
    'Southend on Sea',
    'Last Chance',
    'Friday Harbor',
    'Carmel by the Sea',
    'St. Louis, MO',
    "O'Fallon",
    '73072',
  ])('%s needs no quotes', (name) =>
    expect(meaning(`get temp at ${name} on today`).place).toBe(name),
  );

  test.each([
    ['on 2024', '2024-01-01', '2024-12-31', '1d'],
    ['on feb 2024', '2024-02-01', '2024-02-29', '1d'],
    ['from yesterday to tomorrow', '2026-05-19', '2026-05-21', '1h'],
    ['from today to +3d', '2026-05-20', '2026-05-23', '1d'],
    ['from -7d', '2026-05-13', '2026-05-20', '1d'],
    ['on wednesday', '2026-05-20', '2026-05-20', '1h'],
    ['on last wednesday', '2026-05-13', '2026-05-13', '1h'],
    ['from tue to thu', '2026-05-26', '2026-05-28', '1h'],
    ['from monday to today', '2026-05-18', '2026-05-20', '1h'],
    ['on weekend', '2026-05-23', '2026-05-24', '1h'],
    ['from last-month to this-month', '2026-04-01', '2026-05-31', '1d'],
    ['last year', '2025-01-01', '2025-12-31', '1d'],
    ['on 13/01/2024', '2024-01-13', '2024-01-13', '1h'],
    ['from start to 1950', null, '1950-12-31', '1d'],
  ])('%s', (dates, from, to, every) =>
    expect(meaning(`get temp at here ${dates}`)).toMatchObject({ from, to, every }),
  );

  test('a month back from 31 March is the end of February', () => {
    expect(meaning('get temp on -1mo', '2024-03-31').from).toBe('2024-02-29');
  });

  test.each([
    ['snow >= 6in', 15.2],
    ['temp.max >= 90 °F', 32.2],
    ['temp < 32F', 0],
    ['precip >= 0.75 inches', 19.1],
    ['precip > 0.25mm', 0.25],
    ['wind > 36km/h', 10],
    ['temp>-5', -5],
  ])('%s is compared with %d, as a record would hold it', (condition, stored) => {
    expect(meaning(`get temp where ${condition}`).where[0].value).toBe(stored);
  });

  test('a bare number is in the user’s units', () => {
    const query = parseQuery('get temp where temp.max > 86').query!;
    expect(storedAmount(query.where[0], UNIT_SYSTEMS.imperial)).toBe(30);
    expect(printQuery(withUnits(query, UNIT_SYSTEMS.imperial))).toBe(
      'get temp at here where temp.max > 86F',
    );
  });
});

describe('an error', () => {
  test.each([
    ['get tmep at here', 'tmep', /“temp”/, 'get temp at here'],
    ['get temp,rain.max', 'rain', /“precip”/, 'get temp,precip.max'],
    ['get tmep at here from 2024-02-30', 'tmep', /no field/, 'get temp at here from 2024-02-30'],
    [
      'get temp on 2024-02-30 where wnid > 3',
      'wnid',
      /no field/,
      'get temp on 2024-02-30 where wind > 3',
    ],
    ['get temp.mx', 'temp.mx', /no suffix/, 'get temp.max'],
    ['get temp.sum', 'temp.sum', /no suffix/, 'get temp'],
    ['get temp on 2024-02-30', '2024-02-30', /no 30 February 2024/, 'get temp on 2024-02-29'],
    ['get temp on 01/07/2024', '01/07/2024', /ambiguous/, 'get temp on 2024-01-07'],
    ['get temp at Boston on yesterdy', 'yesterdy', /not a date/, 'get temp at Boston on yesterday'],
    ['get temp at Boston form 2024', 'form', /“from”/, 'get temp at Boston from 2024'],
    ['get temp from 2025 to 2024', '2024', /reversed/, 'get temp at here from 2024 to 2025'],
    ['get temp in Boston', 'in', /follows “at”/, 'get temp at Boston'],
    ['get temp at "Boston', '"', /never closed/, 'get temp at Boston'],
    ['get temp every 3h', '3h', /1h, 1d, 1mo or 1y/, 'get temp every 1h'],
    ['get temp as xml', 'xml', /csv or json/, 'get temp as csv'],
    ['get temp where temp > 3mm', '3mm', /C or F/, 'get temp where temp > 3C'],
    ['get temp where precip > 2,5', '2,5', /point/, 'get temp where precip > 2.5'],
    ['get temp last 7 days', 'last 7 days', /counts rows/, 'get temp from -7d to yesterday'],
    ['get temp top 3 last 1', 'last 1', /not both/, 'get temp top 3'],
    ['get temp from', '', /Add a date/, 'get temp from today'],
    ['temp at here', 'temp', /starts with “get”/, 'get temp at here'],
    ['  ', '', /empty/, 'get temp at here'],
  ])('in %j points at %j and offers a fix', (text, word, cause, fixed) => {
    const problem = resolveText(text, WEDNESDAY).problem!;
    expect(text.slice(problem.start, problem.end)).toBe(word);
    expect(problem.message).toMatch(cause);
    expect(problem.fixes[0].text).toBe(fixed);
  });

  test('names the limit of an over-long query', () => {
    expect(parseQuery(`get ${'temp,'.repeat(2000)}`).problem?.message).toMatch(/too long.*800/);
  });
});

describe('properties', () => {
  const { namesOf } = language;
  const oneOf = (words: readonly any[]) => fc.constantFrom(...words);
  const measure = oneOf(language.FIELD_NAMES).chain((field) =>
    fc.record({
      field: fc.constant(field),
      stat: fc.option(oneOf(language.statsOf(field))),
      variant: fc.option(oneOf(language.variantsOf(field))),
    }),
  );
  const date = fc.oneof(
    oneOf([...NAMED_DATES, '2024', '1999-12', '-7d', '+2w', '-3mo']),
    fc.integer({ min: -40_000, max: 40_000 }).map(dateOfDay),
  );
  const count = fc.integer({ min: 1, max: 10_000 });
  const condition = measure.chain((tested) =>
    fc.record({
      measure: fc.constant(tested),
      operator: oneOf(namesOf(language.OPERATORS)),
      value: fc.integer({ min: -99_999, max: 99_999 }).map((n) => n / 100),
      unit: fc.option(oneOf(language.unitWordsOf(tested.field).map(({ word }) => word))),
    }),
  );
  const query = fc.record({
    fields: fc.uniqueArray(measure, { minLength: 1, maxLength: 12, selector: printMeasure }),
    place: fc.option(
      oneOf([
        'Boston',
        'from',
        'São Paulo',
        "Land's End",
        'a where temp > 3',
        'Washington, D.C.',
        '=SUM(A1)',
        'today',
      ]),
    ),
    from: fc.option(fc.oneof(date, fc.constant('start'))),
    to: fc.option(date),
    every: fc.option(oneOf(namesOf(language.STEPS))),
    where: fc.array(condition, { maxLength: 5 }),
    pick: fc.option(
      fc.oneof(
        fc.record({ kind: oneOf(['top', 'bottom']), count, by: measure }),
        fc.record({ kind: oneOf(['first', 'last']), count }),
      ),
    ),
    format: fc.option(oneOf(language.FORMATS)),
  });

  test('printing a query and parsing it again changes nothing', () => {
    fc.assert(
      fc.property(query, (made) => void expect(parseQuery(printQuery(made)).query).toEqual(made)),
      { numRuns: 400 },
    );
  });

  test('any text gives either a query or an error that points into it', () => {
    const word = fc.oneof(
      oneOf([
        ...namesOf(language.CLAUSES),
        ...language.FIELD_NAMES,
        'by',
        'and',
        'here',
        'start',
        '"',
        "'",
        ',',
        '.',
        '>',
        '5',
        '1d',
        '-99999y',
        'constructor',
        '__proto__',
      ]),
      date,
      fc.string({ maxLength: 4 }),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    const damaged = fc
      .tuple(query.map(printQuery), fc.nat(200), fc.nat(8), word)
      .map(([text, at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut));
    const jumbled = fc.array(word).map((words) => `get temp at ${words.join(' ')}`);
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), damaged, jumbled), (text) => {
        const { query: parsed, problem } = resolveText(text, WEDNESDAY);
        if (parsed) return void expect(parseQuery(printQuery(parsed)).query).toEqual(parsed);
        expect(problem.message).toMatch(/^.{10,}$/);
        expect(
          0 <= problem.start && problem.start <= problem.end && problem.end <= text.length,
        ).toBe(true);
      }),
      { numRuns: 1200 },
    );
  });
});
