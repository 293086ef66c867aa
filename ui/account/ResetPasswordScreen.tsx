import { router } from 'expo-router';
import { useState } from 'react';
import { requestPasswordReset, resetPassword } from '../../core/api/account';
import { useAuth } from '../../state/account/useAuth';
import { useServices } from '../../state/services';
import { useSubmitForm } from '../../state/useSubmitForm';
import { Button } from '../Button';
import { FormField } from '../TextField';
import { Doorway } from './Doorway';
import { FIELDS, thenFocus, thenSubmit } from './fields';
import { FormCard } from './FormCard';

function NewPasswordForm({ email }: { email: string }) {
  const blank = { email, code: '', password: '' };
  const form = useSubmitForm(resetPassword.body, blank, useAuth().resetPassword);
  const { control, setFocus, submit } = form;
  return (
    <FormCard form={form} action="Save and sign in">
      <FormField
        control={control}
        name="code"
        {...FIELDS.mailCode}
        {...thenFocus(() => setFocus('password'))}
      />
      <FormField
        control={control}
        name="password"
        {...FIELDS.newPassword}
        {...thenSubmit(submit)}
      />
    </FormCard>
  );
}

export function ResetPasswordScreen() {
  const { api } = useServices();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSubmitForm(requestPasswordReset.body, { email: '' }, async (body) => {
    await api.call(requestPasswordReset, { body });
    setSentTo(body.email);
  });

  if (sentTo) {
    return (
      <Doorway
        title="Check your e-mail"
        lead={`If ${sentTo} has an account, a code is on its way.`}
      >
        <NewPasswordForm email={sentTo} />
        <Button kind="link" label="No code? Ask again" onPress={() => setSentTo(null)} />
      </Doorway>
    );
  }
  return (
    <Doorway title="Reset your password" lead="We’ll e-mail you a code to choose a new one.">
      <FormCard form={form} action="Send code">
        <FormField
          control={form.control}
          name="email"
          {...FIELDS.email}
          {...thenSubmit(form.submit)}
        />
      </FormCard>
      <Button kind="link" label="Back to sign-in" onPress={() => router.dismissTo('/sign-in')} />
    </Doorway>
  );
}
