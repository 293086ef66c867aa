import { router } from 'expo-router';
import { signIn } from '../../core/api/account';
import { TRIAL_DAYS } from '../../core/entitlement';
import { useAuth } from '../../state/account/useAuth';
import { useSession } from '../../state/session';
import { useSubmitForm } from '../../state/useSubmitForm';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { FormField } from '../TextField';
import { Doorway } from './Doorway';
import { FIELDS, thenFocus, thenSubmit } from './fields';
import { FormCard } from './FormCard';

export function SignInScreen() {
  const form = useSubmitForm(signIn.body, { email: '', password: '' }, useAuth().signIn);
  const { control, setFocus, submit } = form;
  const wasRefused = useSession((session) => session.wasRefused);
  return (
    <Doorway
      title="Skyweft"
      lead="The world’s weather models, woven into one forecast that shows its work."
    >
      {wasRefused && (
        <Notice title="You were signed out">Sign in again to get your forecast and alerts.</Notice>
      )}
      <FormCard form={form} action="Sign in">
        <FormField
          control={control}
          name="email"
          {...FIELDS.email}
          {...thenFocus(() => setFocus('password'))}
        />
        <FormField control={control} name="password" {...FIELDS.password} {...thenSubmit(submit)} />
        <Button
          kind="link"
          label="Forgot your password?"
          className="-my-3 self-end"
          onPress={() => router.push('/reset-password')}
        />
      </FormCard>
      <Text tone="quiet" className="mt-2 text-center">
        New here? The first {TRIAL_DAYS} days are free.
      </Text>
      <Button
        kind="outline"
        label="Create an account"
        className="mx-5"
        onPress={() => router.push('/sign-up')}
      />
    </Doorway>
  );
}
