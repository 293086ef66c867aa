import { confirmEmail, getAccount, sendConfirmation } from '../../core/api/account';
import { useAccount } from '../../state/account/account';
import { invalidate } from '../../state/queryClient';
import { useServices } from '../../state/services';
import { showToast } from '../../state/toast';
import { useEndpointMutation } from '../../state/useEndpoint';
import { useSubmitForm } from '../../state/useSubmitForm';
import { Button } from '../Button';
import { goBack } from '../navigation';
import { Page } from '../Page';
import { Text } from '../Text';
import { FormField } from '../TextField';
import { FIELDS, thenSubmit } from './fields';
import { FormCard } from './FormCard';

export function ConfirmEmailScreen() {
  const { api } = useServices();
  const email = useAccount().data?.user.email;
  const form = useSubmitForm(confirmEmail.body, { code: '' }, async (body) => {
    await api.call(confirmEmail, { body });
    await invalidate(getAccount);
    showToast('Your address is confirmed.');
    goBack();
  });
  const resend = useEndpointMutation(sendConfirmation, {
    onSuccess: () => showToast('A new code is on its way.'),
  });
  return (
    <Page title="Confirm your e-mail">
      <FormCard form={form} action="Confirm">
        <Text>Enter the code that we sent to {email}.</Text>
        <FormField
          control={form.control}
          name="code"
          {...FIELDS.mailCode}
          {...thenSubmit(form.submit)}
        />
      </FormCard>
      <Button
        kind="link"
        label="Send a new code"
        busy={resend.isPending}
        onPress={() => resend.mutate({})}
      />
    </Page>
  );
}
