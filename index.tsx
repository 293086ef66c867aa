import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from './App';
import { systemClock } from './core/clock';
import { backgroundChecks } from './state/alerts/background';
import type { Services } from './state/services';
import { createSessionApi } from './state/sessionApi';
import { llamaTranslator } from './state/translate/llamaTranslator';

// A web build may be served from the API's own origin. A phone has none to fall back on.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!apiUrl && Platform.OS !== 'web') {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API, and build the app again.');
}

const api = createSessionApi(apiUrl);
const services: Services = { api, clock: systemClock, translator: llamaTranslator(api) };

backgroundChecks.define(api);
registerRootComponent(() => <App services={services} />);
