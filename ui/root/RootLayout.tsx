import { focusManager } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../state/account/account';
import { useStoreCheck } from '../../state/account/useBilling';
import { useDevicePlace } from '../../state/location';
import { usePlaces } from '../../state/places';
import { PreferencesProvider, useSavedPreferences } from '../../state/preferences';
import { restoreSession, useSession } from '../../state/session';
import { ConfirmHost } from '../Confirm';
import { ErrorState, LoadingState } from '../States';
import { ToastHost } from '../ToastHost';
import { RootStack } from './RootStack';
import { Themed } from './Themed';
import { useAppFonts } from './useAppFonts';

function Session({ signedIn }: { signedIn: boolean }) {
  const account = useAccount();
  const preferences = useSavedPreferences();
  useStoreCheck(account.data);
  usePlaces();
  useDevicePlace();

  // Waiting for the stored settings avoids a flash of the wrong theme and units.
  const [opened, setOpened] = useState(!signedIn);
  if (!opened && account.data && !preferences.isPending) setOpened(true);

  return (
    <PreferencesProvider saved={signedIn ? preferences.data : undefined}>
      <Themed>
        {opened ? (
          <RootStack account={signedIn ? account.data : undefined} />
        ) : (
          <View className="flex-1 justify-center">
            {account.error ? (
              <ErrorState bare error={account.error} onRetry={account.refetch} />
            ) : (
              <LoadingState bare message="Opening Skyweft…" />
            )}
          </View>
        )}
        <ConfirmHost />
        <ToastHost />
      </Themed>
    </PreferencesProvider>
  );
}

export function RootLayout() {
  const { restored, token } = useSession();
  const ready = useAppFonts() && restored;
  useEffect(() => {
    void restoreSession();
    return focusManager.subscribe(() => void restoreSession());
  }, []);
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  return ready ? <Session signedIn={token !== null} /> : null;
}
