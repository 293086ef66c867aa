import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { tokenStore } from './tokenStore';

export const useSession = create<{ restored: boolean; token: string | null }>(() => ({
  restored: false,
  token: null,
}));

export const useSignedIn = (): boolean => useSession((session) => session.token !== null);

const cleanups = new Set<() => unknown>();

/** Registers something to forget or stop when the account leaves this device. */
export function onSessionEnd(cleanup: () => unknown): void {
  cleanups.add(cleanup);
}

async function wipeDevice() {
  await Promise.allSettled([...cleanups].map(async (cleanup) => cleanup()));
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}

/** Reads the stored token, once. Background tasks call it too. Tells whether anyone is signed in. */
export async function restoreSession(): Promise<boolean> {
  if (!useSession.getState().restored) {
    // A keystore that was restored from another phone's backup cannot be read.
    const token = await tokenStore.read().catch(() => null);
    useSession.setState({ restored: true, token });
  }
  return useSession.getState().token !== null;
}

/** `prepare` runs on the emptied device, before any screen sees the new account. */
export async function beginSession(token: string, prepare: () => void): Promise<void> {
  await wipeDevice();
  await tokenStore.write(token);
  prepare();
  useSession.setState({ token });
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: null });
  await tokenStore.erase().finally(wipeDevice);
}
