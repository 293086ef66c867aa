import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from './state/services';
import './theme/global.css';
import { Providers } from './ui/root/Providers';

const routes = require.context('./app');

void preventAutoHideAsync();

/** The whole app. An entry point registers it with the services that it should use. */
export function App({ services }: { services: Services }) {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
