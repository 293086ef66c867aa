import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { backgroundChecks } from '../state/alerts/background';
import type { Services } from '../state/services';
import { createSessionApi } from '../state/sessionApi';
import { showError } from '../state/toast';
import { llamaTranslator } from '../state/translate/llamaTranslator';
import { localBilling } from './phone/localBilling';
import { localPush } from './phone/localPush';
import { localTranslator } from './phone/localTranslator';
import { serverAddress } from './phone/serverAddress';
import { followServer, serverClock, useServerInfo } from './phone/serverInfo';
import { WeatherLabel } from './phone/WeatherLabel';

const address = serverAddress();
const api = createSessionApi(address);
const push = localPush(address);
const services: Services = {
  api,
  clock: serverClock,
  billing: localBilling(api, address),
  push,
  translator: llamaTranslator(api) ?? localTranslator(api),
};

backgroundChecks.define(api);
void followServer(address);

function DevApp() {
  const known = useServerInfo((info) => info.known);
  const label = useServerInfo((info) => info.label);
  if (!known) return null;
  return (
    <>
      <App services={services} />
      {label !== null && (
        <WeatherLabel label={label} onLongPress={() => push.fire().catch(showError)} />
      )}
    </>
  );
}

registerRootComponent(DevApp);
