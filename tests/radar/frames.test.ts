import { expect, test } from 'vitest';
import { MINUTE, toIso } from '../../core/clock';
import { frameAt, scanAt, slotTimes } from '../../server/radar/frames';
import { parseScanName, scanNameOf } from '../../server/radar/scanName';
import type { SweepFacts } from '../../server/radar/sweep';

const minute = (count: number) => Date.parse('2026-05-20T15:00:00Z') + count * MINUTE;
const CHOICE = { siteId: 'KTLX', product: 'raw' } as const;

/** A sweep a minute; the lowest tilt comes again in the middle. */
const volume = (start: number): SweepFacts[] =>
  [0.5, 1.5, 0.5, 2.4].map((tiltDeg, index) => ({
    volumeStart: minute(start),
    cut: index + 1,
    time: minute(start + index + 1),
    tiltDeg,
    rays: 360,
    gates: 100,
    nyquistMs: 25,
    isSecondTurn: false,
    hasCorrelation: true,
    missingRays: 0,
    endsVolume: index === 3,
  }));
const minutesShown = (sweeps: SweepFacts[], time: number) =>
  scanAt(sweeps, minute(time))?.sweeps.map((sweep) => (sweep.time - minute(0)) / MINUTE);

test('slots fall on the clock’s five-minute marks, and the last is now', () => {
  expect(slotTimes(minute(2)).slice(-3)).toEqual([minute(-5), minute(0), minute(2)]);
  expect(slotTimes(minute(0)).slice(-2)).toEqual([minute(-5), minute(0)]);
});

test('a volume under way takes its upper tilts from the one before', () => {
  expect(minutesShown([...volume(0), ...volume(4).slice(0, 1)], 5)).toEqual([5, 2, 4]);
});

test('a past slot shows one whole volume, with the lowest tilt as it then stood', () => {
  const sweeps = [...volume(0), ...volume(4)];
  expect(minutesShown(sweeps, 5)).toEqual([5, 6, 8]);
  expect(minutesShown(sweeps, 7)).toEqual([7, 6, 8]);
});

test('a tilt is never shown before it was scanned', () => {
  const frame = frameAt([...volume(0), ...volume(4)], minute(5), { ...CHOICE, tiltDeg: 2.4 });
  expect(frame?.scanTime).toBe(toIso(minute(4)));
});

test('an outage is a gap', () => {
  const sweeps = [...volume(0), ...volume(30)];
  expect([0, 5, 15, 25, 35].map((time) => frameAt(sweeps, minute(time), CHOICE) !== null)).toEqual([
    false,
    true,
    false,
    false,
    true,
  ]);
});

test('a frame says what never arrived', () => {
  const missingOf = (sweeps: SweepFacts[]) => frameAt(sweeps, minute(4), CHOICE)?.missing;
  expect(missingOf(volume(0).filter(({ cut }) => cut !== 2))).toContain('never arrived');
  expect(missingOf([...volume(0).slice(0, 2), ...volume(4)])).toContain('never arrived');
  expect(missingOf(volume(0).slice(0, 2))).toBeNull();
});

test('a scan’s name gives back exactly its sweeps', () => {
  const sweeps = [
    { ...volume(4)[0]!, missingRays: 120 },
    volume(0)[1]!,
    { ...volume(0)[3]!, cut: 48 },
  ];
  expect(parseScanName(scanNameOf(sweeps))).toEqual({
    sweeps: sweeps.map(({ volumeStart, cut }) => ({ volumeStart, cut })),
    missingRays: 120,
  });
  expect(parseScanName('17.0-0')).toBeNull();
});
