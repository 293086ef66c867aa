import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runsOf, smoothed, ticksFor } from '../../ui/charts/geometry';

const reading = fc.integer({ min: -1e6, max: 1e6 }).map((n) => n / 100);

test('ticks are round numbers around the values', () => {
  expect(ticksFor([[-12, null, 7]])).toEqual({ ticks: [-15, -10, -5, 0, 5, 10], decimals: 0 });
  expect(ticksFor([[0, 0.04]]).decimals).toBe(2);
  fc.assert(
    fc.property(fc.array(fc.option(reading)), (values) => {
      const { ticks } = ticksFor([values]);
      expect(ticks.length).toBeGreaterThan(1);
      expect(ticks.length).toBeLessThan(9);
      const outside = (value) =>
        value !== null && (value < ticks[0] - 1e-9 || value > ticks.at(-1) + 1e-9);
      expect(values.filter(outside)).toEqual([]);
    }),
  );
});

test('a gap ends a line, and zero does not', () => {
  expect(runsOf([1, 0, null, 2], 100).map((run) => run.map(({ x }) => x))).toEqual([[0, 1], [3]]);
});

test('thinning keeps the highest and the lowest value', () => {
  fc.assert(
    fc.property(fc.array(reading, { minLength: 200, maxLength: 400 }), (values) => {
      const kept = runsOf(values, 20)
        .flat()
        .map(({ y }) => y);
      expect(kept.length).toBeLessThanOrEqual(40);
      expect([Math.min(...kept), Math.max(...kept)]).toEqual([
        Math.min(...values),
        Math.max(...values),
      ]);
    }),
  );
});

test('a smoothed line never leaves the range of its neighbours, so rain stays above zero', () => {
  fc.assert(
    fc.property(fc.array(reading, { minLength: 2 }), (values) => {
      const overshoots = smoothed(values.map((y, i) => ({ x: i * 30, y }))).filter(({ x, y }) => {
        const ends = [values[Math.floor(x / 30)], values[Math.ceil(x / 30)]];
        return y < Math.min(...ends) - 1e-6 || y > Math.max(...ends) + 1e-6;
      });
      expect(overshoots).toEqual([]);
    }),
  );
});
