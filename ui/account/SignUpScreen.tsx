import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { signUp } from '../../core/api/account';
import { TRIAL_DAYS } from '../../core/entitlement';
import { useAuth } from '../../state/account/useAuth';
import { usePromoCheck } from '../../state/account/usePromoCheck';
import { useSubmitForm } from '../../state/useSubmitForm';
import { Button } from '../Button';
import { FormField } from '../TextField';
import { Doorway } from './Doorway';
import { FIELDS, thenFocus, thenSubmit } from './fields';
import { FormCard } from './FormCard';

export function SignUpScreen() {
  const blank = { email: '', password: '', promoCode: '' };
  const form = useSubmitForm(signUp.body, blank, useAuth().signUp);
  const { control, setFocus, getValues, submit } = form;
  // Checked on leaving the field, since the server allows few guesses.
  const [finishedCode, setFinishedCode] = useState('');
  const promo = usePromoCheck(finishedCode);
  const days = promo?.valid ? promo.days : TRIAL_DAYS;
  return (
    <Doorway
      title="Create your account"
      lead={`Everything is free for ${days} days. No card needed.`}
    >
      <FormCard form={form} action="Start free trial">
        <FormField
          control={control}
          name="email"
          {...FIELDS.email}
          {...thenFocus(() => setFocus('password'))}
        />
        <FormField
          control={control}
          name="password"
          {...FIELDS.newPassword}
          label="Password"
          {...thenFocus(() => setFocus('promoCode'))}
        />
        <FormField
          control={control}
          name="promoCode"
          label="Promo code (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          hint={
            promo?.valid ? `This code gives you ${days} days free.` : 'From one of our partners.'
          }
          error={
            promo?.valid === false ? `Not a valid code. You still get ${days} days.` : undefined
          }
          onFocus={() => setFinishedCode('')}
          onBlur={() => setFinishedCode(getValues('promoCode')?.trim() ?? '')}
          {...thenSubmit(submit)}
        />
      </FormCard>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <Button
          kind="link"
          label="I have an account"
          onPress={() => router.dismissTo('/sign-in')}
        />
        <Button kind="link" label="Privacy" onPress={() => router.push('/privacy')} />
      </View>
    </Doorway>
  );
}
