import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/clock';
import { sum } from '../../core/numbers';
import { FIELD_FACTS, FIELDS } from '../../core/weather';
import { blend, dayBand, explainHour, stationTrust } from '../../server/forecast/engine';
import { lastBlend, noise, START } from './record';

const untuned = (field, members, rest = {}) =>
  blend({ field, members, issuedAt: START, start: START, tuning: null, station: null, ...rest });
const steady = (value: number, hours = 24) => Array(hours).fill(value);

function weightsFor(maes: (number | null)[]) {
  const models = maes.flatMap((mae, m) =>
    mae === null ? [] : { model: `m${m}`, offset: [], excess: 0, mae: [[0, mae]] },
  );
  const members = Object.fromEntries(maes.map((_, m) => [`m${m}`, [10]]));
  return untuned('temp', members, { tuning: { models } }).members.map(({ weight }) => weight[0]);
}
const near = (values: number[]) => values.map((value) => expect.closeTo(value, 9));

test('the floor holds after normalising', () => {
  expect(weightsFor([0.5, 5, 5, 5])).toEqual(near([0.94, 0.02, 0.02, 0.02]));
});

test('weights go with 1 / MAE², and a model with no record gets the mean MAE', () => {
  expect(weightsFor([1, 2])).toEqual(near([0.8, 0.2]));
  expect(weightsFor([1, 3, null])).toEqual(near([36 / 49, 4 / 49, 9 / 49]));
});

test('any errors give weights that sum to 1, keep the floor and favour the better model', () => {
  fc.assert(
    fc.property(
      fc.array(fc.double({ min: 0, max: 50, noNaN: true }), { minLength: 1, maxLength: 12 }),
      (maes) => {
        const weights = weightsFor(maes);
        expect(sum(weights)).toBeCloseTo(1, 9);
        expect(Math.min(...weights)).toBeGreaterThanOrEqual(0.02);
        expect(weights[maes.indexOf(Math.min(...maes))]).toBeCloseTo(Math.max(...weights), 9);
      },
    ),
  );
});

test('an ensemble too large for the floor still sums to 1', () => {
  expect(sum(weightsFor(Array.from({ length: 80 }, (_, m) => 1 + m)))).toBeCloseTo(1, 9);
});

test.each(FIELDS)('%s: the rows add up to the value, inside its band and its range', (field) => {
  const { tuning, issuedAt, start } = lastBlend({
    field,
    days: 5,
    models: { a: (truth, hour) => truth + 2 + noise(hour), b: (truth) => truth * 0.8 },
  });
  const values = fc.array(
    fc.oneof(fc.double({ min: -1, max: 105 }), fc.constantFrom(NaN, 0, -3276.8, Infinity)),
  );
  fc.assert(
    fc.property(fc.record({ a: values, b: values, c: values }), values, (members, reports) => {
      const station = { trust: 0.7, observed: { start, values: reports } };
      const blended = blend({
        field,
        issuedAt,
        start,
        members,
        station,
        tuning: JSON.parse(JSON.stringify(tuning)),
      });
      blended.value.forEach((value, hour) => {
        const { terms, adjustments } = explainHour(blended, hour);
        if (!terms.length)
          return expect([value, blended.p10[hour], blended.p90[hour]]).toEqual([NaN, NaN, NaN]);
        expect(
          sum([...terms.map((term) => term.contribution), ...adjustments.map((row) => row.amount)]),
        ).toBeCloseTo(value, 9);
        const ladder = [
          FIELD_FACTS[field].min,
          blended.p10[hour],
          value,
          blended.p90[hour],
          FIELD_FACTS[field].max,
        ];
        expect(ladder.every((step, i) => !i || step >= ladder[i - 1])).toBe(true);
      });
    }),
  );
});

test('a model fades out before its last hour, so the line has no step', () => {
  const { value } = untuned('temp', { short: steady(14, 18), long: steady(10, 48) });
  expect([value[0], value[18]]).toEqual([12, 10]);
  expect(Math.max(...value.slice(1).map((next, i) => value[i] - next))).toBeLessThanOrEqual(0.5);
});

test('one model alone does not look certain, and looks less so further ahead', () => {
  const { p10, p90 } = untuned('temp', { only: steady(10, 240) });
  expect(p90[0] - p10[0]).toBeGreaterThan(3);
  expect(p90[239] - p10[239]).toBeGreaterThan(1.5 * (p90[0] - p10[0]));
});

test('an impossible value is missing, and one just out of range is clipped', () => {
  expect(explainHour(untuned('precip', { a: [-3276.8], b: [2] }), 0).terms).toMatchObject([
    { model: 'b', weight: 1 },
  ]);
  expect(untuned('humidity', { a: [102] }).value[0]).toBe(100);
});

test('every model dry gives 0 mm, even where the models have been too dry', () => {
  const { value, p90, chance } = lastBlend({
    field: 'precip',
    truth: (hour) => (hour < 470 && hour % 30 < 6 ? 3 + noise(hour) : 0),
    models: { a: (mm) => mm / 2, b: (mm) => mm / 3 },
  });
  expect([sum([...value]), sum([...p90])]).toEqual([0, 0]);
  expect(Math.max(...chance)).toBeLessThan(0.05);
});

test('the chance rises with the number of wet models', () => {
  const chances = [0, 1, 2, 3].map(
    (wet) =>
      untuned('precip', Object.fromEntries([0, 1, 2].map((m) => [m, steady(m < wet ? 3 : 0)])))
        .chance[12],
  );
  expect(chances).toEqual(chances.toSorted((a, b) => a - b));
  expect(chances[3]).toBeGreaterThan(0.6);
});

test('a day’s high counts the hours that have passed as certain', () => {
  const blended = untuned('temp', { a: steady(10), b: steady(12) });
  const known = { start: START, values: [30] };
  expect(dayBand(blended, 'max', START, START + DAY, known)).toMatchObject({
    value: 30,
    p10: 30,
    p90: 30,
  });
  expect(dayBand(blended, 'min', START, START + DAY, known).value).toBe(11);
  expect(dayBand(blended, 'max', START + DAY, START + 2 * DAY)).toBeNull();
});

test('a day’s total has its own band, not the sum of the hours’ bands', () => {
  const blended = untuned('precip', { a: steady(2), b: steady(1) });
  const day = dayBand(blended, 'total', START, START + 24 * HOUR);
  expect(day.value).toBeCloseTo(sum([...blended.value]));
  expect(day.p10).toBeGreaterThan(sum([...blended.p10]));
  expect(day.p90).toBeLessThan(sum([...blended.p90]));
  expect(day.chance).toBeGreaterThan(Math.max(...blended.chance));
});

test('trust in a station fades with distance and with height', () => {
  expect(stationTrust(0, 0)).toBe(1);
  expect(stationTrust(10, 20)).toBeGreaterThan(0.6);
  expect(stationTrust(90, 0)).toBeLessThan(0.1);
  expect(stationTrust(5, -800)).toBeLessThan(0.1);
});
