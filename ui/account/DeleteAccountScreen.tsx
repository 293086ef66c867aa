import { deleteAccount } from '../../core/api/account';
import { useAccount } from '../../state/account/account';
import { useBilling } from '../../state/account/useBilling';
import { useServices } from '../../state/services';
import { endSession } from '../../state/session';
import { showToast } from '../../state/toast';
import { useSubmitForm } from '../../state/useSubmitForm';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { Text } from '../Text';
import { FormField } from '../TextField';
import { FIELDS } from './fields';
import { FormCard } from './FormCard';

export function DeleteAccountScreen() {
  const { api } = useServices();
  const { manage } = useBilling();
  const subscribed = useAccount().data?.entitlement === 'active';
  const form = useSubmitForm(deleteAccount.body, { password: '' }, async (body) => {
    await api.call(deleteAccount, { body });
    await endSession();
    showToast('Your account is deleted.');
  });
  return (
    <Page title="Delete account">
      {subscribed && (
        <Notice action={{ label: 'Manage subscription', onPress: manage }}>
          Cancel your subscription first, or the store will go on charging you.
        </Notice>
      )}
      <FormCard form={form} action="Delete my account for good" destructive>
        <Text>
          This removes your account with its places, settings, presets and alerts. It can’t be
          undone. Enter your password to confirm.
        </Text>
        <FormField control={form.control} name="password" {...FIELDS.password} />
      </FormCard>
    </Page>
  );
}
