import fc from 'fast-check';
import { expect, it } from 'vitest';
import { shortReachKm } from '../../core/alerts/coverage';
import { isQuietAt, readQuietHours, writeQuietHours } from '../../core/alerts/quietHours';
import { carriedFor, hailSeverity, sighting } from '../../core/alerts/rules';
import { arrivalOf, hailSizeOf } from '../../core/alerts/wording';
import { MINUTE, toIso } from '../../core/clock';
import { destination, distanceKm } from '../../core/geo';
import { unitsFor } from '../../core/units';
import { kmToOutline } from '../../server/alerts/outline';

const HERE = { lat: 35, lon: -97 };

it('rates hail low under 25 mm, moderate under 50, else high', () => {
  expect([24.9, 25, 49.9, 50].map(hailSeverity)).toEqual(['low', 'moderate', 'moderate', 'high']);
});

it('names hail after the largest object that it reaches', () => {
  const units = unitsFor({ units: 'imperial' });
  expect([8, 25.4, 43, 70].map((maxHailMm) => hailSizeOf({ maxHailMm }, units))).toEqual([
    'Up to pea size (0.3 in)',
    'Up to quarter size (1.0 in)',
    'Up to ping-pong ball size (1.7 in)',
    'Up to baseball size (2.8 in)',
  ]);
});

it.each([
  [18, { speedMs: 10, headingDeg: 90 }, 0, 'Could arrive in 30 min'],
  [18, { speedMs: 10, headingDeg: 90 }, 4, 'Could arrive in 26 min'],
  [6, { speedMs: 10, headingDeg: 90 }, 12, 'Could arrive now'],
  [18, { speedMs: 10, headingDeg: 90 }, 20, 'Last seen 20 min ago'],
  [18, { speedMs: 10, headingDeg: 270 }, 0, 'Moving away'],
  [2, { speedMs: 10, headingDeg: 270 }, 0, 'Overhead now'],
  [18, { speedMs: 0, headingDeg: 0 }, 0, 'Hardly moving'],
  [18, null, 0, 'Arrival not known yet'],
])('a cell %d km west with motion %j, %d minutes on: %s', (km, motion, minutes, words) => {
  const alert: any = {
    ...sighting(HERE, destination(HERE, 270, km), motion),
    motion,
    lastSeenAt: toIso(0),
  };
  expect(arrivalOf(alert, minutes * MINUTE)).toBe(words);
});

it('calls a cell approaching exactly when its course brings it nearer', () => {
  fc.assert(
    fc.property(
      fc.nat(359),
      fc.nat(359),
      fc.integer({ min: 1, max: 100 }),
      (bearing, headingDeg, km) => {
        const cell = destination(HERE, bearing, km);
        const motion = { speedMs: 10, headingDeg };
        const gain = km - distanceKm(HERE, carriedFor(cell, motion, 100));
        fc.pre(Math.abs(gain) > 1e-5);
        expect(sighting(HERE, cell, motion).approaching).toBe(gain > 0);
      },
    ),
  );
});

it('knows when a radius reaches past what the radar sees', () => {
  const reachAt = (distanceKm: number) => shortReachKm({ radar: { distanceKm } } as any, 40);
  expect([190, 215, 230].map(reachAt)).toEqual([null, 15, 0]);
});

it('reads quiet hours as people write them', () => {
  for (const text of ['22:00-07:00', ' 22.00 – 7:00 ', '22 to 7']) {
    expect(readQuietHours(text)).toEqual({ start: 1320, end: 420 });
  }
  for (const text of ['', '22:00', '22:00-22:00', '24:30-07:00', '1-2-3', '10pm-7am']) {
    expect(readQuietHours(text)).toBeNull();
  }
});

it('puts every instant in either the quiet hours or the rest of the day', () => {
  const offsets = fc.integer({ min: -720, max: 840 });
  fc.assert(
    fc.property(fc.nat(1439), fc.nat(1439), fc.nat(), offsets, (start, end, instant, offset) => {
      fc.pre(start !== end);
      const hours = writeQuietHours({ start, end });
      const rest = writeQuietHours({ start: end, end: start });
      expect(isQuietAt(hours, instant, offset)).toBe(!isQuietAt(rest, instant, offset));
      expect(isQuietAt(hours, (start - offset) * MINUTE, offset)).toBe(true);
    }),
  );
});

it('measures to an outline’s nearest edge, and 0 from inside', () => {
  const circle = Array.from({ length: 73 }, (_, i) => destination(HERE, (i * 5) % 360, 30));
  fc.assert(
    fc.property(fc.nat(359), fc.nat(120), (bearing, km) => {
      expect(kmToOutline(destination(HERE, bearing, km), circle)).toBeCloseTo(
        Math.max(0, km - 30),
        1,
      );
    }),
  );
});
