import { router } from 'expo-router';
import { exportAccount } from '../../core/api/account';
import { useAccount, type Account } from '../../state/account/account';
import { useAuth } from '../../state/account/useAuth';
import { NO_PURCHASES, useBilling } from '../../state/account/useBilling';
import { saveFile } from '../../state/saveFile';
import { useEndpointMutation } from '../../state/useEndpoint';
import { confirm } from '../Confirm';
import { Group, Row } from '../Group';
import { Page } from '../Page';
import { QueryState } from '../States';
import { PlanCard } from './PlanCard';

const SIGN_OUT_QUESTION = {
  title: 'Sign out?',
  message: 'This device forgets your data and gets no more alerts. Your account stays as it is.',
  action: 'Sign out',
};

function AccountDetails({ account }: { account: Account }) {
  const { email, emailConfirmed } = account.user;
  const { signOut } = useAuth();
  const billing = useBilling();
  const storeAction = { chevron: false, disabled: billing.busy || !billing.available };
  const dataExport = useEndpointMutation(exportAccount, {
    onSuccess: (data) =>
      saveFile('skyweft-account.json', JSON.stringify(data, null, 2), 'application/json'),
  });
  return (
    <>
      <PlanCard account={account} />
      <Group title="Subscription" note={billing.available ? undefined : NO_PURCHASES}>
        <Row icon="refresh" label="Restore purchases" onPress={billing.restore} {...storeAction} />
        <Row icon="card" label="Manage subscription" onPress={billing.manage} {...storeAction} />
      </Group>
      <Group title="Sign-in">
        <Row
          icon="mail"
          label={email}
          hint={emailConfirmed ? 'Confirmed' : 'Not confirmed yet'}
          onPress={emailConfirmed ? undefined : () => router.push('/confirm-email')}
        />
        <Row icon="key" label="Change password" onPress={() => router.push('/change-password')} />
        <Row
          icon="log-out"
          label="Sign out"
          chevron={false}
          onPress={async () => (await confirm(SIGN_OUT_QUESTION)) && signOut()}
        />
      </Group>
      <Group title="Your data">
        <Row
          icon="download"
          label="Export my data"
          chevron={false}
          disabled={dataExport.isPending}
          onPress={() => dataExport.mutate({})}
        />
        <Row
          danger
          icon="trash"
          label="Delete account"
          onPress={() => router.push('/delete-account')}
        />
      </Group>
    </>
  );
}

export function AccountScreen() {
  const query = useAccount();
  return (
    <Page title="Account" onRefresh={query.refetch}>
      <QueryState query={query}>{(account) => <AccountDetails account={account} />}</QueryState>
    </Page>
  );
}
