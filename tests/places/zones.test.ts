import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { expect, it } from 'vitest';
import { HOUR } from '../../core/clock';
import { offsetIn } from '../../server/places/zones';

it.each([
  ['America/Chicago', '2026-03-08T08:00Z'],
  ['America/St_Johns', '2026-11-01T04:30Z'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z'],
])('a remembered offset never outlasts the change of the clocks in %s', (zone, change) => {
  const changesAt = Date.parse(change);
  expect(offsetIn(zone, changesAt - 1)).not.toBe(offsetIn(zone, changesAt));
  fc.assert(
    fc.property(fc.integer({ min: changesAt - HOUR, max: changesAt + HOUR }), (instant) => {
      expect(offsetIn(zone, instant)).toBe(IANAZone.create(zone).offset(instant));
    }),
  );
});
