import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { watchConnection } from '../../state/connection';
import { queryClient } from '../../state/queryClient';
import { ServicesContext, type Services } from '../../state/services';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  useEffect(() => watchConnection(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
