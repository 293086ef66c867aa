import { router } from 'expo-router';
import { View } from 'react-native';
import { trialDaysLeft } from '../../core/entitlement';
import type { Account } from '../../state/account/account';
import { useFormat } from '../../state/preferences';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card, CardTitle } from '../Card';
import { Text } from '../Text';
import { PLAN_OFFERS } from './plans';

/** A plan belongs to no place, so its dates are those of the device. */
const onDevice = (iso: string) => ({
  instant: Date.parse(iso),
  offsetMin: -new Date(iso).getTimezoneOffset(),
});

function describe({ user, entitlement, daysLeft }: Account, date: (iso: string) => string) {
  const end = date(user.paidUntil ?? user.trialEndsAt);
  const trial = `Trial: ${daysLeft} ${daysLeft === 1 ? 'day' : 'days'} left`;
  switch (entitlement) {
    case 'trial':
      return [trial, `Everything is free until ${date(user.trialEndsAt)}.`];
    case 'active':
      return [
        `${user.plan ? `${PLAN_OFFERS[user.plan].name} plan` : 'Plan'}: active`,
        `Paid until ${end}.`,
      ];
    case 'expired':
      return [user.paidUntil ? 'Plan: expired' : trial, `It ended on ${end}.`];
    case 'unconfirmed':
      return [
        'Plan: not confirmed',
        'Skyweft has been offline for over a day. Reconnect to confirm it.',
      ];
  }
}

export function PlanCard({ account }: { account: Account }) {
  const { times } = useFormat();
  const { user, entitlement, daysLeft } = account;
  const [headline, detail] = describe(account, (iso) => times.fullDate(onDevice(iso)));
  const trialDays = trialDaysLeft(Date.parse(user.createdAt), Date.parse(user.trialEndsAt));
  return (
    <Card className="gap-2.5 p-5">
      <CardTitle title="Your plan" icon="sparkles">
        {entitlement === 'trial' && user.promoCode !== null && (
          <Badge label={user.promoCode} icon="pricetag" />
        )}
      </CardTitle>
      <Text variant="title">{headline}</Text>
      {entitlement === 'trial' && (
        <View className="h-2 rounded-full bg-divider">
          <View
            className="h-2 rounded-full bg-control"
            style={{ width: `${Math.min(100, (100 * daysLeft) / trialDays)}%` }}
          />
        </View>
      )}
      <Text tone="quiet">{detail}</Text>
      {(entitlement === 'trial' || entitlement === 'expired') && (
        <Button
          kind="outline"
          small
          label="See plans"
          className="mt-1 self-start"
          onPress={() => router[entitlement === 'trial' ? 'push' : 'dismissTo']('/paywall')}
        />
      )}
    </Card>
  );
}
