import fc from 'fast-check';
import { expect, test } from 'vitest';
import { regionalPreferences } from '../../core/regionalPreferences';
import { DASH, formatNumber, UNITS, unitsFor } from '../../core/units';

const metric = unitsFor({ units: 'metric' });
const imperial = unitsFor({ units: 'imperial' });

test.for([
  ['temperature', 20, '20 °C', '68 °F'],
  ['temperature', -40, '-40 °C', '-40 °F'],
  ['wind', 10, '36 km/h', '22 mph'],
  ['rain', 25.4, '25.4 mm', '1.00 in'],
  ['rain', 0, '0.0 mm', '0.00 in'],
  ['snow', 11.4, '11.4 cm', '4.49 in'],
  ['distance', 40, '40 km', '25 mi'],
  ['height', 1609.344, '1,609 m', '5,280 ft'],
  ['hail', 50.8, '51 mm', '2.0 in'],
  ['percent', 44.4, '44%', '44%'],
  ['temperature', null, DASH, DASH],
])('%s of %s reads %s or %s', ([quantity, value, inMetric, inImperial]) => {
  expect([metric.text(quantity, value), imperial.text(quantity, value)]).toEqual([
    inMetric,
    inImperial,
  ]);
});

test('a difference of 2 °C is 3.6 °F', () => {
  expect(imperial.text('temperature', 2, { difference: true })).toBe('3.6 °F');
});

test('knots go with °C', () => {
  const units = unitsFor({ units: 'metric', unitOverrides: { wind: 'knots' } });
  expect([units.text('wind', 10), units.text('temperature', 10)]).toEqual(['19 kn', '10 °C']);
});

test('a value that rounds to zero has no sign', () => {
  expect([formatNumber(-0.4), formatNumber(0.04, 1, true), formatNumber(0.06, 1, true)]).toEqual([
    '0',
    '0.0',
    '+0.1',
  ]);
});

test('in every unit, a converted difference is the difference of the converted values', () => {
  const value = fc.double({ min: -1e4, max: 1e4, noNaN: true });
  for (const [quantity, table] of Object.entries(UNITS)) {
    for (const unit of Object.keys(table)) {
      const { convert } = unitsFor({ units: 'metric', unitOverrides: { [quantity]: unit } });
      fc.assert(
        fc.property(value, value, (a, b) => {
          expect(convert(quantity, a - b, { difference: true })).toBeCloseTo(
            convert(quantity, a) - convert(quantity, b),
            6,
          );
        }),
      );
    }
  }
});

test.for([
  [{ regionCode: 'US' }, 'imperial', {}, '12h'],
  [{ regionCode: 'AT' }, 'metric', {}, '24h'],
  [{ regionCode: 'GB' }, 'metric', { wind: 'mph', distance: 'mi' }, '24h'],
  [{ regionCode: null }, 'metric', {}, '24h'],
  [
    { regionCode: 'US', temperatureUnit: 'celsius', uses24hourClock: true },
    'imperial',
    { temperature: 'celsius' },
    '24h',
  ],
])('a new account on %j starts with %s units', ([device, units, unitOverrides, clock]) => {
  expect(regionalPreferences(device)).toEqual({ units, unitOverrides, clock });
});
