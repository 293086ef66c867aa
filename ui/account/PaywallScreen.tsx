import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { PLANS, type Plan } from '../../core/entitlement';
import { useAccount } from '../../state/account/account';
import { NO_PURCHASES, useBilling } from '../../state/account/useBilling';
import { haptics } from '../../state/haptics';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { goBack } from '../navigation';
import { Notice } from '../Notice';
import { useStacked } from '../room';
import { Text } from '../Text';
import { Doorway } from './Doorway';
import { PLAN_OFFERS } from './plans';

const BENEFITS = [
  'A blended forecast that corrects itself',
  '3D radar, with hail and rotation alerts',
  'The terminal, history and outdoor data',
  'No ads, and your data is never sold',
];

function Offer({ plan, chosen, onChoose }: { plan: Plan; chosen: boolean; onChoose(): void }) {
  const { name, price, period } = PLAN_OFFERS[plan];
  const stacked = useStacked();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => {
        haptics.tick();
        onChoose();
      }}
      className={`grow active:opacity-80 ${stacked ? 'basis-full' : 'basis-32'}`}
    >
      <Card className={`grow border-2 px-3.5 ${chosen ? 'border-control' : 'border-card'}`}>
        <View className="mb-1 flex-row items-center justify-between">
          <Text variant="label">{name}</Text>
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse'}
            size={22}
            tone={chosen ? 'control' : 'outline'}
            filled={chosen}
          />
        </View>
        <Text
          variant="price"
          className="max-[359px]:text-[28px]"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {price}
        </Text>
        <Text tone="quiet">{period}</Text>
      </Card>
    </Pressable>
  );
}

export function PaywallScreen() {
  const [plan, setPlan] = useState<Plan>('yearly');
  const billing = useBilling();
  const { data: account } = useAccount();
  const expired = account?.entitlement === 'expired';
  return (
    <Doorway
      title={
        expired ? `Your ${account.user.paidUntil ? 'plan' : 'trial'} has ended` : 'Choose a plan'
      }
      lead={
        expired
          ? 'Forecasts and storm alerts are paused. Your places and presets are kept.'
          : 'Keep your forecasts and storm alerts when the trial ends.'
      }
    >
      <Card className="gap-2.5">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row gap-2.5">
            <Icon name="checkmark" tone="observed" />
            <Text className="flex-1">{benefit}</Text>
          </View>
        ))}
      </Card>
      <View role="radiogroup" aria-label="Plan" className="flex-row flex-wrap gap-3">
        {PLANS.map((each) => (
          <Offer key={each} plan={each} chosen={each === plan} onChoose={() => setPlan(each)} />
        ))}
      </View>
      {!billing.available && <Notice>{NO_PURCHASES}</Notice>}
      <Button
        label={`Subscribe ${plan}`}
        busy={billing.busy}
        disabled={!billing.available}
        onPress={() => billing.purchase(plan)}
      />
      <Text variant="note" className="text-center">
        Renews at {PLAN_OFFERS[plan].price} {PLAN_OFFERS[plan].period} until you cancel.
      </Text>
      <View className="-mt-2 flex-row flex-wrap justify-center gap-x-5">
        <Button kind="link" label="Restore purchases" onPress={billing.restore} />
        <Button kind="link" label="Privacy" onPress={() => router.push('/privacy')} />
        {expired ? (
          <>
            <Button kind="link" label="Account" onPress={() => router.push('/account')} />
            <Button kind="link" label="Settings" onPress={() => router.push('/settings')} />
          </>
        ) : (
          <Button kind="link" label="Not now" onPress={goBack} />
        )}
      </View>
    </Doorway>
  );
}
