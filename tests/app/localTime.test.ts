import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../core/clock';
import {
  formatAge,
  formatDuration,
  localDate,
  offsetMinOf,
  timesFor,
  toLocalIso,
} from '../../core/localTime';
import { DASH } from '../../core/units';

test('at 02:00Z on 27 June, today in Ottawa is 26 June', () => {
  const now = { instant: Date.parse('2026-06-27T02:00Z'), offsetMin: -240 };
  expect(localDate(now)).toBe('2026-06-26');
  expect(['2026-06-26', '2026-06-27'].map((date) => timesFor('24h').day(date, now))).toEqual([
    'Today',
    'Sat',
  ]);
});

test('midnight, noon and half-hour zones on the 12-hour clock', () => {
  const times = [
    '2026-01-01T00:00:00-06:00',
    '2026-01-01T12:00:00Z',
    '2026-01-01T17:30:00+05:30',
    null,
  ];
  expect(times.map(timesFor('12h').hour)).toEqual(['12 AM', '12 PM', '5:30 PM', DASH]);
});

test('times read as Luxon gives them, in any zone and season', () => {
  const zone = fc.constantFrom(
    'America/Denver',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Europe/Vienna',
  );
  fc.assert(
    fc.property(fc.integer({ min: 1e9, max: 2e9 }), zone, (seconds, name) => {
      const time = DateTime.fromSeconds(seconds, { zone: name, locale: 'en-US' });
      const iso = toLocalIso(time.toMillis(), time.offset);
      expect(iso).toBe(time.toISO({ suppressMilliseconds: true }));
      expect(offsetMinOf(iso)).toBe(time.offset);
      expect(timesFor('24h').dateClock(iso)).toBe(time.toFormat('LLL d, HH:mm'));
      expect(timesFor('12h').weekdayClock(iso)).toBe(time.toFormat('ccc h:mm a'));
    }),
  );
});

test('ages round down and durations keep their minutes', () => {
  expect([-5, 59.9 * MINUTE, 8.9 * HOUR, 3.5 * DAY].map(formatAge)).toEqual([
    'just now',
    '59 min ago',
    '8 h ago',
    '3 days ago',
  ]);
  expect(formatDuration(200 * MINUTE)).toBe('3 h 20 min');
});
