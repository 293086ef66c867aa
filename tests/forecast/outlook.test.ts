import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../core/clock';
import { isSunUp } from '../../core/forecast/daylight';
import { turningPoints } from '../../core/forecast/landmarks';
import { outlookAt } from '../../core/forecast/outlook';
import { daySummary, headline, sourceTrouble } from '../../core/forecast/sentences';
import { roundToTotal } from '../../core/forecast/shownSum';
import { timesFor } from '../../core/localTime';
import { sum } from '../../core/numbers';
import { unitsFor } from '../../core/units';
import { steadyForecast } from './steadyForecast';

const format = { units: unitsFor({ units: 'metric' }), times: timesFor('24h') };
const NOW = '2026-01-15T09:20Z';
const outlookWith = (fields: object) =>
  outlookAt(steadyForecast(NOW, 'UTC', fields), Date.parse(NOW));
/** 2 mm an hour between two hours counted from the start of today. */
const wetBetween = (from: number, to: number) => (time: number) => {
  const hour = (time - Date.parse('2026-01-15')) / HOUR;
  return hour > from && hour <= to ? 2 : 0;
};

describe('days are the place’s', () => {
  test('Vienna’s 26 October 2025 is one day of 25 hours', () => {
    const { daily, hourly } = steadyForecast('2025-10-24T10:00Z', 'Europe/Vienna', { precip: 1 });
    expect(daily).toHaveLength(10);
    expect(daily.filter(({ date }) => date === '2025-10-26')).toMatchObject([{ hours: 25 }]);
    expect(daily[2].precip.value).toBeCloseTo(sum(hourly.precip.value.slice(48, 48 + 25)), 0);
  });

  test('Denver’s offset changes within one forecast', () => {
    const { validTime } = steadyForecast('2026-03-06T18:00Z', 'America/Denver').hourly;
    expect(validTime).toContain('2026-03-07T12:00:00-07:00');
    expect(validTime).toContain('2026-03-09T12:00:00-06:00');
  });

  test('at 02:00Z on 27 June, today in Ottawa is the 26th', () => {
    const now = '2026-06-27T02:00Z';
    expect(outlookAt(steadyForecast(now, 'America/Toronto'), Date.parse(now)).days[0].date).toBe(
      '2026-06-26',
    );
  });

  test('in any zone and season, hours follow each other and each lies in one day', () => {
    const zones = [
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'America/Santiago',
      'Pacific/Kiritimati',
      'America/St_Johns',
    ];
    fc.assert(
      fc.property(fc.constantFrom(...zones), fc.nat(365 * 24 * 4), (zone, quarters) => {
        const now = Date.parse('2026-01-01') + (quarters * HOUR) / 4;
        const forecast = steadyForecast(new Date(now).toISOString(), zone);
        const instants = forecast.hourly.validTime.map(Date.parse);
        expect(instants).toEqual(instants.map((_, i) => instants[0] + i * HOUR));
        const { hours, days, current } = outlookAt(forecast, now);
        expect([hours.length, days.length]).toEqual([48, 10]);
        expect(days.map((day) => day.hours.length)).toEqual(forecast.daily.map((day) => day.hours));
        expect(now - current.instant).toBe(now % HOUR);
      }),
      // Lord Howe’s clocks move by half an hour, and Santiago’s skip midnight.
      {
        numRuns: 30,
        examples: [
          ['Australia/Lord_Howe', 92 * 96],
          ['America/Santiago', 246 * 96],
        ],
      },
    );
  });

  test('a day that the models reach only in part is left out', () => {
    expect(steadyForecast(NOW, 'UTC', {}, 25 + 15 + 24 + 9).daily).toHaveLength(2);
  });
});

describe('a saved forecast', () => {
  const hourOfDay = (time: number) => (time % DAY) / HOUR;
  const saved = steadyForecast('2026-01-15T23:00Z', 'UTC', { temp: hourOfDay });

  test('from Thursday 23:00, opened on Friday 07:00, shows Friday 07:00', () => {
    const { current, hours, days } = outlookAt(saved, Date.parse('2026-01-16T07:00Z'));
    expect([current.temp.value, hours.length, days[0].date]).toEqual([7, 48, '2026-01-16']);
  });

  test('runs out rather than showing its last hour for ever', () => {
    expect(outlookAt(saved, Date.parse('2026-01-26T07:00Z'))).toBeNull();
  });
});

describe('in words', () => {
  test.each([
    [{}, 'Dry for the next 24 hours.'],
    [{ precip: wetBetween(14, 17) }, /^Rain (likely|possible) from 14:00/],
    [{ precip: wetBetween(8, 27) }, 'Rain until about 03:00 tomorrow.'],
    [{ precip: wetBetween(0, 99), temp: -4, dewPoint: -5 }, 'Snow for the next 24 hours.'],
  ])('the day ahead (%#)', (fields, sentence) => {
    expect(headline(outlookWith(fields).hours, format)).toMatch(sentence);
  });

  test('a spell that starts in doubt says when it becomes likely', () => {
    const hours = outlookWith({ precip: wetBetween(14, 18) }).hours.map((hour) => ({
      ...hour,
      precipChance: hour.validTime.includes('T16') ? 90 : 35,
    }));
    expect(headline(hours, format)).toBe('Rain possible from 14:00, likely from 16:00.');
  });

  test.each([
    [{ gust: 20 }, 'Sunny. High 15 °C, low 15 °C. Gusts up to 72 km/h.'],
    [{ precip: wetBetween(14, 17) }, /ain from 14:00 to 17:00, about [\d.]+ mm\. /],
    [
      { precip: 1, temp: (time: number) => 9 - 7 * wetBetween(-1, 2)(time), dewPoint: -5 },
      /ain all day, about [\d.]+ mm, with [\d.]+ cm of snow/,
    ],
    [
      { precip: wetBetween(0, 6), temp: -4, dewPoint: -5 },
      /^Snow until 06:00, about [\d.]+ cm of snow/,
    ],
    [{ precip: wetBetween(0, 24), temp: 1.5, dewPoint: 1 }, 'Rain and snow all day'],
  ])('a day (%#)', (fields, sentence) => {
    expect(daySummary(outlookWith(fields).days[0], format)).toMatch(sentence);
  });

  test('what is unknown is not made up', () => {
    const { current, hours } = outlookWith({ cloud: null, precip: null, dewPoint: null });
    expect(headline(hours, format)).toBeNull();
    expect(current).toMatchObject({
      condition: null,
      precip: null,
      feelsLike: null,
      dewPoint: null,
    });
  });

  test('late and missing models are named', () => {
    const models = [
      { model: 'GFS', runTime: '2026-01-14T09:00Z', old: true },
      { model: 'HRRR', runTime: '2026-01-15T07:00Z', old: false },
    ];
    expect(sourceTrouble({ models, missingModels: ['ICON', 'AIFS'] }, Date.parse(NOW))).toBe(
      'GFS is late, and last ran 24 h ago. ICON and AIFS are missing from the blend.',
    );
  });
});

test('the sun rises on London at 03:43 UTC at midsummer, and stays up in the Arctic', () => {
  const london = { lat: 51.51, lon: -0.13 };
  expect(isSunUp(Date.parse('2026-06-21T03:41Z'), london)).toBe(false);
  expect(isSunUp(Date.parse('2026-06-21T03:45Z'), london)).toBe(true);
  expect(isSunUp(Date.parse('2026-06-11T06:20Z'), { lat: 74.7, lon: -94.83 })).toBe(true);
});

test('a chart labels each peak once, and a level stretch in its middle', () => {
  expect(turningPoints([1, 5, 4, 5, 1, 0, null, 3, 3, 3, 1], 1, 2)).toEqual([1, 8]);
});

test('rounded parts add up to the rounded total, each within a step of its own value', () => {
  expect(roundToTotal([100 / 3, 100 / 3, 100 / 3], 100, 0)).toEqual([34, 33, 33]);
  const part = fc.double({ min: -100, max: 100, noNaN: true });
  fc.assert(
    fc.property(fc.array(part, { minLength: 1 }), (parts) => {
      const shown = roundToTotal(parts, sum(parts), 1);
      expect(sum(shown)).toBeCloseTo(Math.round(sum(parts) * 10) / 10, 6);
      shown.forEach((value, i) => expect(Math.abs(value - parts[i])).toBeLessThan(0.1001));
    }),
  );
});
