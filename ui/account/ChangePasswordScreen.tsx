import { changePassword } from '../../core/api/account';
import { useServices } from '../../state/services';
import { showToast } from '../../state/toast';
import { useSubmitForm } from '../../state/useSubmitForm';
import { goBack } from '../navigation';
import { Page } from '../Page';
import { Text } from '../Text';
import { FormField } from '../TextField';
import { FIELDS, thenFocus, thenSubmit } from './fields';
import { FormCard } from './FormCard';

export function ChangePasswordScreen() {
  const { api } = useServices();
  const blank = { password: '', newPassword: '' };
  const form = useSubmitForm(changePassword.body, blank, async (body) => {
    await api.call(changePassword, { body });
    showToast('Your password is changed.');
    goBack();
  });
  const { control, setFocus, submit } = form;
  return (
    <Page title="Change password">
      <FormCard form={form} action="Save password">
        <Text>Your other devices will be signed out.</Text>
        <FormField
          control={control}
          name="password"
          {...FIELDS.password}
          label="Current password"
          {...thenFocus(() => setFocus('newPassword'))}
        />
        <FormField
          control={control}
          name="newPassword"
          {...FIELDS.newPassword}
          {...thenSubmit(submit)}
        />
      </FormCard>
    </Page>
  );
}
