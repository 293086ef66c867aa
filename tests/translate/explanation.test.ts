import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keepsToFacts } from '../../core/translate/explanation';

const FACTS =
  'Lows ranged from -3.5 °C on Jan 2 to 12.0 °C on Jan 7, averaging 4.2 °C. That is 1.5 °C above normal.';

test.for([
  FACTS,
  'Nights went from −3.5°C on January 2nd up to 12 °C, which is warmer than usual.',
  'It got down to minus 3.5 degrees Celsius, and later up to twelve.',
])('a wording that keeps to the facts is shown: %s', (wording) => {
  expect(keepsToFacts(wording, FACTS)).toBe(true);
});

test.for([
  ['a new number', 'Lows ran from -3.5 °C to 13 °C.'],
  ['a number in words', 'It was -3.5 °C for three nights.'],
  ['a lost sign', 'Lows ran from 3.5 °C to 12.0 °C.'],
  ['another unit', 'Lows ran from -3.5 °F to 12.0 °F.'],
  ['a date as an amount', 'Lows ran from -3.5 °C to 7 °C.'],
  ['swapped dates', 'It was -3.5 °C on Jan 7 and 12.0 °C on Jan 2.'],
  ['another month', 'It was -3.5 °C on Feb 2.'],
  ['the wrong side of normal', 'At -3.5 °C it was colder than usual.'],
  ['a claim of its own', 'At -3.5 °C it was the coldest night ever.'],
  ['a wrong impression', 'It was a cold spell, down to -3.5 °C.'],
  ['a denial', 'It never reached -3.5 °C.'],
  ['no answer', 'It was a lovely week.'],
  ['nothing', ''],
])('the plain summary stands against %s', ([, wording]) => {
  expect(keepsToFacts(wording, FACTS)).toBe(false);
});

test('any amount that is not among the facts is caught', () => {
  const amount = fc
    .integer({ min: -99_999, max: 99_999 })
    .map((tenths) => (tenths / 10).toLocaleString('en-US'));
  fc.assert(
    fc.property(amount, amount, (fact, said) => {
      expect(keepsToFacts(`There was ${fact} mm, or ${said} mm.`, `It came to ${fact} mm.`)).toBe(
        fact === said,
      );
    }),
  );
});
