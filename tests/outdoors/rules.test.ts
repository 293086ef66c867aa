import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/clock';
import { chanceOf, describeLean, oddsOf, THIRDS } from '../../core/outdoors/seasons';
import { dayAt, partsOfDay } from '../../core/query/days';
import { learnBuoys } from '../../server/outdoors/buoyDigest';
import { frostOf } from '../../server/outdoors/climate/frost';
import { recordsOfDate } from '../../server/outdoors/climate/records';
import { longTrend, yearSoFar } from '../../server/outdoors/climate/years';
import { leanAt } from '../../server/outdoors/outlookAreas';
import { tideCurve } from '../../server/outdoors/tideCurve';
import { DAILY_COLUMNS } from '../../server/providers/ghcn/daily';
import { emptySeries } from '../../server/providers/ghcn/series';

describe('the tide curve', () => {
  const turn = (hour: number, value: number, type: 'high' | 'low') => ({
    time: hour * HOUR,
    value,
    type,
  });
  const turns = [turn(0, 0, 'low'), turn(6, 4, 'high'), turn(12, -1, 'low')];

  test('joins highs and lows by the rule of twelfths, and never overshoots', () => {
    const heightAt = tideCurve(turns, []);
    expect([0, 2, 3, 4, 6, 12].map((hour) => heightAt(hour * HOUR))).toEqual(
      [0, 1, 2, 3, 4, -1].map((height) => expect.closeTo(height)),
    );
    fc.assert(
      fc.property(fc.nat(12 * HOUR), (time) => heightAt(time) >= -1 && heightAt(time) <= 4),
    );
  });

  test('passes through hourly predictions too', () => {
    const heightAt = tideCurve(turns, [
      { time: 2 * HOUR, value: 1.4 },
      { time: 3 * HOUR, value: 2.6 },
    ]);
    expect(heightAt(2 * HOUR)).toBeCloseTo(1.4);
    expect(heightAt(6 * HOUR)).toBeCloseTo(4);
  });

  test('has a gap where a turn is missing, and past the last one', () => {
    expect(tideCurve([turns[0], turns[2]], [])(6 * HOUR)).toBeNull();
    expect(tideCurve(turns, [])(13 * HOUR)).toBeNull();
  });
});

test('a buoy is still known for its waves when its latest row has none', () => {
  const row = (time: number, waveHeightM: number | null): any => ({
    station: { id: '44013', lat: 42, lon: -70 },
    time,
    waveHeightM,
    meanPeriodS: null,
    waterTempC: 8,
  });
  const known = learnBuoys([], [row(HOUR, 0)], HOUR);
  expect(learnBuoys(known, [row(2 * HOUR, null)], 2 * HOUR)).toMatchObject([
    { wavesAt: HOUR, waterTempAt: 2 * HOUR },
  ]);
  const another = { ...row(365 * DAY, 1), station: { id: '44098', lat: 43, lon: -70 } };
  expect(learnBuoys(known, [another], 365 * DAY)).toMatchObject([{ id: '44098' }]);
});

describe('seasonal odds', () => {
  test('follow CPC’s worked example, and add up', () => {
    expect(oddsOf({ category: 'above', percent: 40 })).toEqual({
      above: 40,
      normal: 33,
      below: 27,
    });
    expect(THIRDS.map((third) => chanceOf({ category: 'below', percent: 70 }, third))).toEqual([
      '70–80%',
      '17–27%',
      '3%',
    ]);
    fc.assert(
      fc.property(
        fc.constantFrom(...THIRDS),
        fc.integer({ min: 33, max: 94 }),
        (category, percent) => {
          const odds = Object.values(oddsOf({ category, percent }));
          expect([99, 100]).toContain(odds[0] + odds[1] + odds[2]);
          expect(Math.max(...odds)).toBe(percent);
        },
      ),
    );
  });

  test('"equal chances" is an answer, and not "near normal"', () => {
    expect(describeLean('precip', { category: 'equal', percent: 33 }).title).toBe('Equal chances');
    expect(describeLean('precip', { category: 'normal', percent: 33 }).title).toBe(
      'Leaning near normal',
    );
  });

  const square = (west: number, south: number, size: number): [number, number][] => [
    [west, south],
    [west, south + size],
    [west + size, south + size],
    [west + size, south],
    [west, south],
  ];
  const warm = {
    category: 'above' as const,
    percent: 33,
    rings: [square(-100, 30, 10), square(-99, 31, 2)],
  };
  const hot = { category: 'above' as const, percent: 50, rings: [square(-95, 35, 2)] };
  const even = { category: 'equal' as const, percent: 33, rings: [square(-120, 30, 10)] };

  test('a place takes the strongest area that it lies in, and a hole is no part of one', () => {
    expect(leanAt([warm, hot], { lat: 36, lon: -94 })).toEqual({ category: 'above', percent: 50 });
    expect(leanAt([warm, hot], { lat: 32, lon: -98 }).category).toBe('equal');
  });

  test('an island takes the coast’s lean only from a map that draws its equal chances', () => {
    expect(leanAt([warm, even], { lat: 29.4, lon: -95 }).category).toBe('above');
    expect(leanAt([warm], { lat: 29.4, lon: -95 }).category).toBe('equal');
  });
});

describe('a made-up record from 1981 to March 2026', () => {
  const LAST_DAY = dayAt(2026, 3, 10);
  function record(
    isFrosty = ({ month, date }) => month * 100 + date >= 1015 || month * 100 + date <= 410,
  ) {
    const series = emptySeries(DAILY_COLUMNS, dayAt(1981), LAST_DAY - dayAt(1981) + 1);
    for (let i = 0; i < series.length; i++) {
      const parts = partsOfDay(series.first + i);
      series.columns['temp.mean'][i] = series.columns['temp.max'][i] =
        10 + 0.02 * (parts.year - 2005.5);
      series.columns['temp.min'][i] = isFrosty(parts) ? 0 : 0.1;
      series.columns['precip.sum'][i] = parts.year === 2026 ? 3 : 2;
      series.columns['snow.sum'][i] = 0;
    }
    return series;
  }

  test('the trend leaves out years that are not whole', () => {
    const series = record();
    series.columns['temp.mean'].fill(
      NaN,
      dayAt(1990, 7) - series.first,
      dayAt(1990, 8) - series.first,
    );
    const { meanTemps, perDecade } = longTrend(series);
    expect([meanTemps.length, meanTemps[9], perDecade]).toEqual([45, null, 0.2]);
  });

  test('a day without a reading counts in neither this year’s total nor the normal', () => {
    const series = record();
    series.columns['precip.sum'][dayAt(2026, 1, 5) - series.first] = NaN;
    const year = yearSoFar(series, dayAt(2026, 1, 31));
    expect([
      year.precip.at(-1),
      year.normalPrecip.at(-1),
      year.daysWithoutPrecip,
      year.tempDifference,
    ]).toEqual([90, 60, 1, 0.41]);
    expect(year.monthlyTempDifference.slice(0, 2)).toEqual([0.41, null]);
  });

  test('29 February has records of its own, and no snow is no record', () => {
    expect(recordsOfDate(record(), dayAt(2028, 2, 29))).toMatchObject({
      high: { dates: ['2024-02-29'] },
      snow: null,
    });
  });

  test('frost dates follow the hemisphere, and a winter under way has no last frost yet', () => {
    expect(frostOf(record(), 42).season).toMatchObject({
      first: { usual: '2001-10-15', latest: '2025-10-15' },
      last: { usual: '2002-04-10', latest: '2025-04-10' },
      frostFreeDays: 187,
    });
    const southern = frostOf(
      record(({ month }) => month >= 6 && month <= 8),
      -35,
    ).season;
    expect([southern.first.usual, southern.last.usual]).toEqual(['2001-06-01', '2001-08-31']);
    expect(
      frostOf(
        record(() => false),
        25,
      ),
    ).toEqual({ winters: 30, wintersWithFrost: 0, season: null });
  });
});
