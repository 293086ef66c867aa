import { DAY } from './clock';

export const TRIAL_DAYS = 30;
export const ENTITLEMENTS = ['trial', 'active', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

const OFFLINE_GRACE = DAY;

export function entitlementAt(
  now: number,
  { trialEndsAt, paidUntil }: { trialEndsAt: number; paidUntil: number | null },
): Entitlement {
  if (paidUntil !== null && now < paidUntil) return 'active';
  return now < trialEndsAt ? 'trial' : 'expired';
}

/** Rounded up, so that 0 always means expired. */
export const trialDaysLeft = (now: number, trialEndsAt: number): number =>
  Math.max(0, Math.ceil((trialEndsAt - now) / DAY));

/** What the device may conclude from the server's last word. `unconfirmed` asks to reconnect. */
export function cachedEntitlementAt(
  now: number,
  cached: { entitlement: Entitlement; trialEndsAt: number; checkedAt: number },
): Entitlement | 'unconfirmed' {
  if (cached.entitlement === 'expired') return 'expired';
  if (cached.entitlement === 'trial' && now >= cached.trialEndsAt) return 'expired';
  return now - cached.checkedAt > OFFLINE_GRACE ? 'unconfirmed' : cached.entitlement;
}
