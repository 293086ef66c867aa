import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '../../core/clock';
import { cachedEntitlementAt, entitlementAt, trialDaysLeft } from '../../core/entitlement';

test('days left round up: 30 just after sign-up, 1 in the last hour, 0 when expired', () => {
  const left = [SECOND, 30 * DAY - HOUR, 30 * DAY].map((now) => trialDaysLeft(now, 30 * DAY));
  expect(left).toEqual([30, 1, 0]);
});

test('an unpaid account has no days left exactly when it has expired', () => {
  const instant = fc.integer({ min: 0, max: 20 * DAY });
  fc.assert(
    fc.property(instant, instant, (now, trialEndsAt) => {
      const isExpired = entitlementAt(now, { trialEndsAt, paidUntil: null }) === 'expired';
      expect(trialDaysLeft(now, trialEndsAt) === 0).toBe(isExpired);
    }),
  );
});

test('a cached entitlement holds for 24 hours, and never past the end of the trial', () => {
  const paid = { entitlement: 'active', trialEndsAt: 0, checkedAt: 0 } as const;
  expect(cachedEntitlementAt(DAY, paid)).toBe('active');
  expect(cachedEntitlementAt(DAY + 1, paid)).toBe('unconfirmed');

  const trial = { entitlement: 'trial', trialEndsAt: 2 * HOUR, checkedAt: 0 } as const;
  expect(cachedEntitlementAt(HOUR, trial)).toBe('trial');
  expect(cachedEntitlementAt(2 * HOUR, trial)).toBe('expired');
  expect(cachedEntitlementAt(DAY + 1, { ...trial, trialEndsAt: 9 * DAY })).toBe('unconfirmed');
});
