import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR } from '../../core/clock';
import { sum } from '../../core/numbers';
import { dewPoint, feelsLike, relativeHumidity, wetBulb } from '../../core/weatherFormulas';
import { blendFields, blendWindDirection } from '../../server/forecast/blendFields';
import { explainHour } from '../../server/forecast/engine';
import { membersOf } from '../../server/forecast/members';
import { packIssue, unpackIssue } from '../../server/forecast/packedIssue';
import { curvedHours, sharedHours, straightHours } from '../../server/forecast/steps';
import { steadyModel } from './steadyForecast';

const hours = (...list: number[]) => list.map((hour) => hour * HOUR);
const span = { start: 0, hours: 49 };
const blendOf = (...models) =>
  blendFields({
    issuedAt: 0,
    start: 0,
    members: membersOf(models, 0, span),
    tunings: {},
    station: null,
  });

describe('coarse steps become hours', () => {
  test('a high and a low that fall between six-hour steps are kept', () => {
    const times = hours(0, 6, 12, 18, 24, 30, 36, 42, 48);
    const temps = times.map((time) => 20 + 10 * Math.cos(((time / HOUR - 21) / 12) * Math.PI));
    expect(Math.max(...temps)).toBeCloseTo(27.1, 1);
    const hourly = curvedHours(times, temps, span);
    expect(hourly[21]).toBeGreaterThan(29.5);
    expect(hourly[33]).toBeLessThan(10.5);
  });

  test('one missing step is bridged, and a long gap is not', () => {
    const hourly = straightHours(hours(0, 3, 6, 18, 21), [0, null, 6, 1, 4], span);
    expect([hourly[4], hourly[7], hourly[19], hourly[22]]).toEqual([4, NaN, 2, NaN]);
  });

  test('lines pass through their steps, and precipitation keeps its total', () => {
    const step = fc.tuple(fc.constantFrom(1, 3, 6), fc.integer({ min: 0, max: 40 }));
    fc.assert(
      fc.property(fc.array(step, { minLength: 2, maxLength: 8 }), (steps) => {
        const times = steps.map(
          (_, i) => sum(steps.slice(0, i + 1).map(([length]) => length)) * HOUR,
        );
        const values = steps.map(([, value]) => value);
        const curve = curvedHours(times, values, span);
        expect(times.map((time) => curve[time / HOUR])).toEqual(values);
        const amounts = [...sharedHours(times, values, span)].filter(Number.isFinite);
        expect(sum(amounts)).toBeCloseTo(sum(values.slice(1)));
      }),
    );
  });

  test('a place 1,000 m above the model’s ground is 6.5 °C colder', () => {
    expect(membersOf([steadyModel('GFS', { temp: 20 })], 1000, span).temp.GFS[5]).toBeCloseTo(13.5);
  });

  test('an impossible amount is missing', () => {
    expect(membersOf([steadyModel('GFS', { precip: -3276.8 })], 0, span).precip).toEqual({});
  });
});

describe('blending the fields together', () => {
  test('wind 12 and gust 9 give a gust of 12, and its sum still adds up', () => {
    const { wind, gust } = blendOf(
      steadyModel('GFS', { windU: 8, gust: 9 }),
      steadyModel('AIFS', { windU: 16, gust: null }),
    );
    expect([wind.value[3], gust.value[3]]).toEqual([12, 12]);
    expect(explainHour(gust, 3)).toMatchObject({
      terms: [{ contribution: 9 }],
      adjustments: [{ kind: 'limit', amount: 3 }],
    });
  });

  test('winds from 350° and 10° blend to north', () => {
    const [u, v] = [Math.sin(Math.PI / 18), -Math.cos(Math.PI / 18)];
    const models = [
      steadyModel('GFS', { windU: u, windV: v }),
      steadyModel('ICON', { windU: -u, windV: v }),
    ];
    expect(blendWindDirection(blendOf(models[0]).wind, models)[3]).toBeCloseTo(350);
    expect(blendWindDirection(blendOf(...models).wind, models)[3]).toBeCloseTo(0);
  });

  test('with every model dry it is dry, and one model alone is not certain', () => {
    const { precip, temp } = blendOf(steadyModel('GFS'));
    expect(precip.value[3]).toBe(0);
    expect(temp.p90[3] - temp.p10[3]).toBeGreaterThan(2);
  });
});

describe('formulas', () => {
  const celsius = (fahrenheit: number) => (fahrenheit - 32) / 1.8;

  test('they match the NWS’s charts and Stull’s example', () => {
    expect(feelsLike(celsius(0), 50, 15 * 0.44704)).toBeCloseTo(celsius(-19), 0);
    expect(feelsLike(celsius(96), 65, 2)).toBeCloseTo(celsius(121), 0);
    expect(feelsLike(18, 60, 5)).toBe(18);
    expect(wetBulb(20, 50)).toBeCloseTo(13.7, 1);
  });

  test('dew point undoes humidity', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -50, max: 50 }),
        fc.integer({ min: 1, max: 100 }),
        (temp, humidity) => {
          expect(relativeHumidity(temp, dewPoint(temp, humidity))).toBeCloseTo(humidity);
        },
      ),
    );
  });
});

test('an issue comes back from storage as it went in', () => {
  const value = fc.oneof(
    fc.constant(NaN),
    fc.integer({ min: -9000, max: 30_500 }).map((n) => n / 100),
  );
  const values = fc.array(value, { maxLength: 20 }).map((list) => Float64Array.from(list));
  const members = fc.dictionary(fc.constantFrom('GFS', 'gfs_hrrr', '2'), values, {
    noNullPrototype: true,
  });
  fc.assert(
    fc.property(fc.record({ members, value: values, p10: values, p90: values }), (arrays) => {
      const issue = { issuedAt: 1, start: 0, ...arrays };
      expect(unpackIssue(packIssue(issue, 20))).toEqual(issue);
    }),
  );
});
