import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { watchConnection } from './state/connection';
import { queryClient } from './state/queryClient';
import { ServicesContext, type Services } from './state/services';
import './theme/global.css';

const routes = require.context('./app');

void preventAutoHideAsync();

/** The whole app. An entry point registers it with the services that it should use. */
export function App({ services }: { services: Services }) {
  useEffect(() => watchConnection(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
