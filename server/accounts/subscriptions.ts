import { DateTime } from 'luxon';
import type { Plan } from '../../core/entitlement';
import type { Queryable } from '../platform/database';

export const endOfPeriod = (plan: Plan, start: number): number =>
  DateTime.fromMillis(start, { zone: 'utc' })
    .plus(plan === 'yearly' ? { years: 1 } : { months: 1 })
    .toMillis();

/** The only writer of paid access: a store's notice of a purchase, renewal or lapse (null) goes here. */
export async function recordSubscription(
  db: Queryable,
  userId: string,
  subscription: { plan: Plan; paidUntil: number } | null,
): Promise<void> {
  await db.run('update users set plan = $2, paid_until = $3 where id = $1', [
    userId,
    subscription?.plan,
    subscription && new Date(subscription.paidUntil),
  ]);
}
