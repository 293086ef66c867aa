import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that served this bundle. */
export function serverAddress(): string {
  const bundle = new URL(
    Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  const port = process.env.EXPO_PUBLIC_API_PORT;
  return port ? `${bundle.protocol}//${bundle.hostname}:${port}` : bundle.origin;
}
