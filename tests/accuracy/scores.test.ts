import fc from 'fast-check';
import { expect, test } from 'vitest';
import { verdictSentence } from '../../core/accuracy/sentences';
import { DAY, HOUR, toIso } from '../../core/clock';
import { scoreField } from '../../server/accuracy/scores';
import { verdictOf } from '../../server/accuracy/verdict';
import { forecastAfter, gridReply } from '../../server/providers/nws/grid';
import { noise, START } from '../engine/record';

const steady = (value: number, hours = 48) => Array(hours).fill(value);

/** Each day's issue, just before midnight, says 11 for 48 hours, the NWS 12 and the model 13. */
function scored({ field = 'temp', days = 5, seen = (_hour) => 10, edit = (_official) => {} } = {}) {
  const calendar = Array.from({ length: days }, (_, day) => {
    const from = START + day * DAY;
    return { date: toIso(from).slice(0, 10), from, to: from + DAY };
  });
  const issues = calendar.map(({ from }) => ({
    issuedAt: from - 1,
    start: from,
    members: { long: steady(13), short: steady(14, 24) },
    value: steady(11),
    p10: steady(9.5),
    p90: steady(12),
  }));
  const official = new Map(
    issues.map(({ issuedAt, start }) => {
      const precip = [0, 6, 12, 18].map((hour) => ({
        from: start + hour * HOUR,
        to: start + (hour + 6) * HOUR,
        mm: 72,
      }));
      return [issuedAt, { temp: { start, values: steady(12) }, precip }];
    }),
  );
  edit(official);
  const observed = {
    start: START,
    values: Array.from({ length: days * 24 + 1 }, (_, hour) => seen(hour)),
  };
  const [week, month] = scoreField({ field, issues, observed }, official, calendar);
  return { week, month };
}

test('both forecasts and each model are scored by day and by lead', () => {
  const { week } = scored();
  expect(week).toMatchObject({
    days: 5,
    appMae: 1,
    officialMae: 2,
    verdict: 'better',
    leadDays: 2,
    bandCover: 1,
  });
  expect(week.byLead).toEqual([1, 2].map((leadDay) => ({ leadDay, appMae: 1, officialMae: 2 })));
  expect(week.byDay[4]).toEqual({ date: '2026-03-05', appMae: 1, officialMae: 2 });
  expect(week.models).toEqual([
    { model: 'long', mae: 3, appMae: 1, leadDays: 2 },
    { model: 'short', mae: 4, appMae: 1, leadDays: 1 },
  ]);
});

test('the windows hold the last 7 and 30 days', () => {
  const { week, month } = scored({ days: 35, seen: (hour) => (hour < 28 * 24 ? 7 : 10) });
  expect([week.days, week.appMae, month.days, month.appMae]).toEqual([7, 1, 30, 3.3]);
});

test('with two days the errors are hidden', () => {
  expect(scored({ days: 2 }).week).toMatchObject({
    days: 2,
    appMae: null,
    officialMae: null,
    verdict: null,
    byDay: [],
    models: [],
  });
});

test('a day counts with 18 observed hours, not with 17', () => {
  const lacking = (hours) =>
    scored({ seen: (hour) => (hour >= 48 && hour < 48 + hours ? NaN : 10) }).week;
  expect(lacking(6).days).toBe(5);
  expect(lacking(7).days).toBe(4);
  expect(lacking(7).byDay[2]).toEqual({ date: '2026-03-03', appMae: null, officialMae: null });
});

test('hours that the official forecast lacks are left out for both sides', () => {
  const { week } = scored({
    seen: (hour) => (hour % 24 === 5 ? 20 : 10),
    edit: (official) => official.forEach(({ temp }) => (temp.values[5] = temp.values[29] = NaN)),
  });
  expect([week.appMae, week.officialMae, week.models[0].mae]).toEqual([1, 2, 3]);
});

test('with no official forecast ours stands beside the models', () => {
  const { week } = scored({ edit: (official) => official.clear() });
  expect(week).toMatchObject({
    appMae: 1,
    officialMae: null,
    verdict: null,
    models: [{ mae: 3 }, { mae: 4 }],
  });
});

test('precipitation is scored on day totals, without a block that has an unobserved hour', () => {
  expect(scored({ field: 'precip' }).week).toMatchObject({ appMae: 24, officialMae: 48 });
  const { week } = scored({ field: 'precip', seen: (hour) => (hour % 24 === 6 ? NaN : 10) });
  expect(week).toMatchObject({ days: 5, appMae: 18, officialMae: 36 });
});

test('the screen says plainly when the official forecast wins', () => {
  const { week } = scored({ seen: () => 13 });
  expect(verdictSentence(week)).toBe(
    'The official forecast won: it missed by 50% less than Skyweft.',
  );
});

test('equal forecasters are called about the same 19 times in 20', () => {
  const verdicts = Array.from({ length: 400 }, (_, run) =>
    verdictOf(
      Array.from({ length: 7 }, (_, day) => ({
        count: 1,
        app: 2 + noise(run, day, 1),
        official: 2 + noise(run, day, 2),
      })),
    ),
  );
  expect(verdicts.filter((verdict) => verdict === 'same').length).toBeGreaterThan(370);
});

test('swapping the sides swaps the verdict', () => {
  const day = fc.record({
    count: fc.integer({ min: 18, max: 24 }),
    app: fc.nat(100),
    official: fc.nat(40),
  });
  fc.assert(
    fc.property(fc.array(day, { minLength: 3 }), (days) => {
      const swapped = days.map(({ count, app, official }) => ({
        count,
        app: official,
        official: app,
      }));
      expect(verdictOf(swapped)).toBe(
        { better: 'worse', same: 'same', worse: 'better' }[verdictOf(days)],
      );
    }),
  );
});

test('a grid’s temperatures are repeated, its totals are not, and absurd values are missing', () => {
  const layer = (uom, values) => ({
    uom,
    values: Object.entries(values).map(([at, value]) => ({
      validTime: `2026-03-01T${at.replace('/', ':00:00+00:00/')}`,
      value,
    })),
  });
  const grid = gridReply.parse({
    properties: {
      updateTime: '2026-03-01T00:30:00+00:00',
      temperature: layer('wmoUnit:degC', {
        '00/PT3H': 5,
        '03/PT1H': null,
        '04/PT1H': 900,
        '05/P1DT1H': 0,
      }),
      quantitativePrecipitation: layer('wmoUnit:mm', {
        '00/PT6H': 1,
        '06/PT6H': 2.5,
        '12/PT6H': -9,
        '18/PT6H': 0,
      }),
    },
  });
  const { temp, precip } = forecastAfter(grid, START + HOUR / 2);
  expect(temp).toEqual({ start: START + HOUR, values: [5, 5, NaN, NaN, ...steady(0, 25)] });
  expect(precip.map(({ from, mm }) => [(from - START) / HOUR, mm])).toEqual([
    [6, 2.5],
    [18, 0],
  ]);
});
