import { Stack } from 'expo-router';
import { useEffect } from 'react';
import type { Account } from '../../state/account/account';
import { useWelcome } from '../../state/account/welcome';
import { AlertWatcher } from '../alerts/AlertWatcher';
import { PAGE_OPTIONS, SHEET_OPTIONS, useHome } from '../navigation';

function homeFor(account: Account | undefined, welcomePending: boolean) {
  if (!account) return '/sign-in';
  if (account.entitlement === 'expired') return '/paywall';
  return welcomePending ? '/location' : '/';
}

/** Which screens exist for whom. When one is taken away, the first that is left takes over. */
export function RootStack({ account }: { account?: Account }) {
  const home = homeFor(account, useWelcome().pending);
  useEffect(() => useHome.setState({ href: home }), [home]);
  return (
    <>
      <Stack screenOptions={PAGE_OPTIONS}>
        <Stack.Protected guard={home === '/'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(pages)" />
          <Stack.Screen name="(sheets)" options={SHEET_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={home === '/sign-in'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={home === '/location'}>
          <Stack.Screen name="location" />
        </Stack.Protected>
        <Stack.Protected guard={home === '/paywall' || account?.entitlement === 'trial'}>
          <Stack.Screen name="paywall" />
        </Stack.Protected>
        <Stack.Protected guard={account !== undefined}>
          <Stack.Screen name="(account)" />
          <Stack.Screen name="card-order" options={SHEET_OPTIONS} />
        </Stack.Protected>
        <Stack.Screen name="privacy" />
      </Stack>
      {home === '/' && <AlertWatcher />}
    </>
  );
}
