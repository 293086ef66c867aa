import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/clock';
import { mean } from '../../core/numbers';
import { replayBlends, replaySeries } from '../../server/forecast/backtest/replay';
import { blend, screenObserved, tune } from '../../server/forecast/engine';
import { lastBlend, mildSpring, noise, record, START } from './record';

const models = {
  warm: (truth, hour, day) => truth + 3 + noise(hour, day, 1),
  noisy: (truth, hour, day) => truth - 1 + 3 * noise(hour, day, 2),
};
const meanOf = (values: Float64Array) => mean([...values]);
const missOf = ({ value, start }) =>
  meanOf(value.map((forecast, i) => Math.abs(forecast - mildSpring((start - START) / HOUR + i))));

test('a steady bias is learned, and the steadier model gets most of the weight', () => {
  const blended = lastBlend({ models });
  const [warm] = blended.members;
  expect(meanOf(warm.bias)).toBeCloseTo(3, 0.5);
  expect(meanOf(warm.weight)).toBeCloseTo(0.9, 1);
  expect(missOf(blended)).toBeLessThan(0.6);
  expect(blended.tuning.days).toBe(14);
});

test('a large bias is mostly gone after two days', () => {
  const cold = (truth, hour) => truth - 6 + noise(hour);
  expect(missOf(lastBlend({ days: 2, models: { a: cold, b: cold } }))).toBeLessThan(1.2);
});

test('a bias of the night is not applied by day', () => {
  const [{ bias }] = lastBlend({
    models: { a: (truth, hour) => truth + (hour % 24 < 12 ? 4 : 0) },
  }).members;
  expect(bias[3 + 6]).toBeGreaterThan(3.5);
  expect(Math.abs(bias[3 + 18])).toBeLessThan(0.5);
});

test('what a station taught fades with trust in it', () => {
  const { tuning } = lastBlend({ models });
  const { issues, observed } = record({ models });
  const biasAt = (trust) =>
    blend({ ...issues.at(-1), field: 'temp', tuning, station: { trust, observed } }).members[0]
      .bias[10];
  expect(biasAt(0.5)).toBeCloseTo(biasAt(1) / 2);
  expect(biasAt(0)).toBe(0);
});

test('the latest report pulls the next hours, by the miss at the station and not at the place', () => {
  const at = (temp) => ({ a: Array(72).fill(temp) });
  const station = { trust: 1, observed: { start: START, values: [22] }, members: at(20) };
  const { value } = blend({
    field: 'temp',
    issuedAt: START,
    start: START,
    members: at(10),
    tuning: null,
    station,
  });
  expect(value[0]).toBeCloseTo(12);
  expect(value[1]).toBeGreaterThan(10.8);
  expect(value[48]).toBeLessThan(10.3);
});

test('the band holds about 80% of the outcomes', () => {
  const report = (truth, hour) => truth + 2 * (noise(hour, 3) + noise(hour, 4));
  const series = record({ days: 30, models, report });
  const inside = replaySeries(series)
    .slice(10)
    .flatMap(({ start, p10, p90 }) =>
      Array.from(p10, (low, i) => {
        const seen = series.observed.values[(start - START) / HOUR + i];
        return Number(seen >= low && seen <= p90[i]);
      }).slice(4),
    );
  expect(mean(inside)).toBeGreaterThan(0.74);
  expect(mean(inside)).toBeLessThan(0.86);
});

describe.each(['temp', 'precip'] as const)('%s: changing later observations', (field) => {
  const series = record({ field, days: 8, models });
  const changedAfter = (hour, by) => ({
    ...series.observed,
    values: series.observed.values.map((value, i) => (i > hour ? value + by : value)),
  });

  test('changes no earlier forecast, and does change the later ones', () => {
    const before = [...replayBlends(series)];
    const shown = (blends) =>
      blends.map(({ value, p10, p90, chance }) => [value, p10, p90, chance].join());
    fc.assert(
      fc.property(fc.oneof(fc.nat(180), fc.constantFrom(24, 96)), (hour) => {
        const after = [...replayBlends({ ...series, observed: changedAfter(hour, 2) })];
        const earlier = Math.floor(hour / 24) + 1;
        expect(shown(after.slice(0, earlier))).toEqual(shown(before.slice(0, earlier)));
        expect(shown(after.slice(earlier))).not.toEqual(shown(before.slice(earlier)));
      }),
      { numRuns: 12 },
    );
  });

  test('changes nothing even when the engine is handed them', () => {
    const issues = replaySeries(series);
    const forecastWith = (observed) => {
      const tuning = tune({ field, issues, observed }, START + 4 * DAY);
      return blend({ ...series.issues[4], field, tuning, station: { trust: 1, observed } });
    };
    expect(forecastWith(changedAfter(96, 5))).toEqual(forecastWith(series.observed));
  });
});

describe('a faulty station', () => {
  const sound = lastBlend({ models });
  const faults = {
    'goes silent': (truth, hour) => (hour > 380 ? NaN : truth),
    'sticks at one value for days': (truth, hour) => (hour > 380 ? 21 : truth),
    'has stuck since this morning': (truth, hour) => (hour > 468 ? 21 : truth),
    'reports 60 °C': (truth, hour) => (hour > 380 ? 60 + noise(hour) : truth),
    'spikes now and then': (truth, hour) => (hour % 12 ? truth : truth + 25),
    'sends Fahrenheit as Celsius': (truth, hour) => (hour > 380 ? truth * 1.8 + 32 : truth),
  };

  test.each(Object.entries(faults))('that %s poisons no bias, weight or forecast', (_, report) => {
    const blended = lastBlend({ models, report });
    expect(Math.abs(meanOf(blended.members[0].bias) - meanOf(sound.members[0].bias))).toBeLessThan(
      0.15,
    );
    expect(meanOf(blended.members[0].weight)).toBeCloseTo(meanOf(sound.members[0].weight), 1);
    expect(missOf(blended)).toBeLessThan(missOf(sound) + 0.1);
  });

  test('that is silent for two weeks leaves equal weights and no bias', () => {
    const { members, tuning } = lastBlend({
      models,
      report: (truth, hour) => (hour > 100 ? NaN : truth),
    });
    expect([tuning.days, members[0].weight[5], members[0].bias[5]]).toEqual([0, 0.5, 0]);
  });

  test('is not suspected for a dry month, a calm night or a grey day', () => {
    for (const [field, value, hours] of [
      ['precip', 0, 720],
      ['wind', 0, 16],
      ['cloud', 100, 72],
      ['temp', 4, 14],
    ] as const) {
      const values = Array(hours).fill(value);
      expect([...screenObserved(field, { start: START, values }).values]).toEqual(values);
    }
  });
});
