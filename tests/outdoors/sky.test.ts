import { Body, Observer, SearchAltitude } from 'astronomy-engine';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { KP_PERIOD } from '../../core/api/outdoors/astronomy';
import { floorTo, MINUTE, toIso } from '../../core/clock';
import { auroraTonight, kpNow, stormLevelOf } from '../../core/outdoors/aurora';
import { lightSpans } from '../../core/outdoors/light';
import { phaseName } from '../../core/outdoors/moon';
import { dayOfDate } from '../../core/query/days';
import { localIso } from '../../server/places/zones';
import { placeClock } from '../../server/outdoors/placeClock';
import { magneticLatitude } from '../../server/outdoors/sky/magneticLatitude';
import { moonQuarters, skyDay } from '../../server/outdoors/sky/skyDay';
import { PUBLISHED_DAYS } from './navalObservatory';

const skyDays = (place, zone: string, date: string, count = 1) =>
  placeClock(zone, 0)
    .days(dayOfDate(date), count)
    .map((day) => skyDay(place, day));
const minutesApart = (time: string, instant: number) =>
  Math.abs(Date.parse(time) - instant) / MINUTE;

test('rises and sets match the Naval Observatory’s tables, and a blank there is null here', () => {
  const misses = PUBLISHED_DAYS.flatMap(({ body, place, date, ...published }) => {
    const ours = skyDays(place, 'UTC', date)[0][body];
    return Object.entries(published).flatMap(([event, instant]) => {
      expect(ours[event] === null, `${body} ${event} on ${date}`).toBe(instant === null);
      return instant === null ? [] : minutesApart(ours[event], instant);
    });
  });
  expect(misses).toHaveLength(186);
  expect(Math.max(...misses)).toBeLessThanOrEqual(1);
});

test('twilight, transits and phase match the Observatory’s page for Belgrade on 2026-01-01', () => {
  const [day] = skyDays({ lat: 44.82, lon: 20.46 }, 'UTC', '2026-01-01');
  const published = [
    [day.light.civil.rise, '05:42'],
    [day.sun.transit, '10:42'],
    [day.light.civil.set, '15:41'],
    [day.moon.transit, '21:07'],
  ];
  for (const [ours, theirs] of published)
    expect(minutesApart(ours, Date.parse(`2026-01-01T${theirs}Z`))).toBeLessThanOrEqual(1);
  expect([day.moon.litPercent, phaseName(day, [])]).toEqual([94, 'Waxing gibbous']);
  const [full] = moonQuarters(Date.parse('2026-01-01'), 1);
  expect(full.quarter).toBe(2);
  expect(minutesApart('2026-01-03T10:03Z', full.time)).toBeLessThan(2);
});

test('nautical dawn agrees with the library’s slower, full search', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -50, max: 50 }),
      fc.integer({ min: 1, max: 365 }),
      (lat, dayOfYear) => {
        const midnight = new Date(Date.UTC(2026, 0, dayOfYear));
        const [{ light }] = skyDays({ lat, lon: 0 }, 'UTC', toIso(midnight));
        const { date } = SearchAltitude(Body.Sun, new Observer(lat, 0, 0), 1, midnight, 1, -12);
        expect(minutesApart(light.nautical.rise, date.getTime())).toBeLessThan(0.6);
      },
    ),
    { numRuns: 30 },
  );
});

test('at 74.70 N the sun is up all day on 11 June, and down all day in December', () => {
  const sunOn = (date: string) =>
    skyDays({ lat: 74.7, lon: -94.83 }, 'America/Resolute', date)[0].sun;
  expect(sunOn('2026-06-11')).toMatchObject({
    allDay: 'up',
    rise: null,
    set: null,
    daylightSeconds: 86_400,
  });
  expect(sunOn('2026-12-11')).toMatchObject({ allDay: 'down', rise: null, daylightSeconds: 0 });
});

test('a sunset after midnight still gives the right twilight and length of day', () => {
  const [day, next] = skyDays({ lat: 64.15, lon: -21.94 }, 'Atlantic/Reykjavik', '2026-06-21', 2);
  const { sun } = day;
  expect(lightSpans(day, next, 'civil', 'horizon')).toEqual([
    { to: sun.rise },
    { from: next.sun.set },
  ]);
  expect(sun.set < sun.rise).toBe(true);
  expect(sun.daylightSeconds / 3600).toBeCloseTo(21.15, 1);
});

test('times carry the offset in force, also on days when the clocks change', () => {
  const changes = [
    ['Europe/Vienna', '2025-10-26'],
    ['America/Denver', '2026-03-08'],
    ['America/Santiago', '2026-09-06'],
    ['America/Havana', '2026-11-01'],
    ['Australia/Lord_Howe', '2026-04-05'],
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...changes),
      fc.integer({ min: -96, max: 96 }),
      ([zone, date], quarterHours) => {
        const instant = Date.parse(date) + quarterHours * 15 * MINUTE;
        expect(placeClock(zone, instant).timeOf(instant)).toBe(localIso(instant, zone));
      },
    ),
    { numRuns: 600 },
  );
});

// From the aacgmv2 library, for 2027-06-01.
test.for([
  [51.5, -0.13, 47.18],
  [44.98, -93.27, 53.83],
  [64.84, -147.72, 64.93],
  [69.65, 18.96, 67.08],
  [-42.88, 147.33, -53.37],
])('the magnetic latitude of %f, %f is within 0.3° of AACGM’s', ([lat, lon, published]) => {
  expect(Math.abs(magneticLatitude({ lat, lon }) - published)).toBeLessThan(0.3);
});

test('storm levels start a third below the whole Kp', () => {
  expect([0, 4.33, 4.67, 5.33, 5.67, 8.67, 9].map(stormLevelOf)).toEqual([0, 0, 1, 1, 2, 5, 5]);
});

describe('aurora tonight', () => {
  const MINNEAPOLIS = { lat: 44.98, lon: -93.27, zone: 'America/Chicago' };
  const periodsFrom = (now: number, kp: number) =>
    Array.from({ length: 16 }, (_, i) => ({
      time: toIso(floorTo(now, KP_PERIOD) + (i - 1) * KP_PERIOD),
      kp,
      kind: i ? ('predicted' as const) : ('observed' as const),
    }));

  function outlook(
    kp: number,
    cloud: number | null,
    { place = MINNEAPOLIS, time = '2026-03-20T18:00Z', observed = kp } = {},
  ) {
    const now = Date.parse(time);
    const data = periodsFrom(now, kp);
    data[0].kp = observed;
    const days = skyDays(place, place.zone, localIso(now, place.zone), 3);
    return auroraTonight(
      {
        days,
        kp: { data, fetchedAt: time, state: 'current' },
        magneticLatitude: magneticLatitude(place),
      },
      now,
      () => cloud,
    );
  }

  test.for([
    [2, 0, 'unlikely'],
    [5, 10, 'possible'],
    [7, 10, 'likely'],
    [7, 95, 'clouded'],
    [5, null, 'possible'],
  ] as const)('in Minneapolis, Kp %f under %s%% cloud is "%s"', ([kp, cloud, verdict]) => {
    expect(outlook(kp, cloud)).toMatchObject({ verdict, direction: 'north', best: { cloud } });
  });

  test('a storm under way outranks a quiet forecast', () => {
    expect(outlook(2, 0, { time: '2026-03-21T04:00Z', observed: 8 }).verdict).toBe('likely');
  });

  test('Fairbanks is too light in June, and Hobart looks south', () => {
    const fairbanks = { lat: 64.84, lon: -147.72, zone: 'America/Anchorage' };
    expect(outlook(7, 0, { place: fairbanks, time: '2026-06-20T20:00Z' }).verdict).toBe('bright');
    const hobart = { lat: -42.88, lon: 147.33, zone: 'Australia/Hobart' };
    expect(outlook(5, 0, { place: hobart })).toMatchObject({
      verdict: 'possible',
      direction: 'south',
    });
  });

  test('Kp 0 is a value, and an old file gives no Kp now', () => {
    expect(kpNow(periodsFrom(1e12, 0), 1e12).kp).toBe(0);
    expect(kpNow(periodsFrom(1e12, 3), 2e12)).toBeUndefined();
  });
});
