import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { tokenStore } from './tokenStore';

interface Session {
  restored: boolean;
  token: string | null;
  /** The server ended the last one, and not the user. */
  wasRefused: boolean;
}

export const useSession = create<Session>(() => ({
  restored: false,
  token: null,
  wasRefused: false,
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

// iOS can start the app in the background before the first unlock, while the Keychain is shut.
let wasUnreadable = false;

/** Reads the stored token, once. Background tasks call it too. Tells whether anyone is signed in. */
export async function restoreSession(): Promise<boolean> {
  const { restored, token } = useSession.getState();
  if (!restored || (wasUnreadable && token === null)) {
    const stored = await tokenStore.read().catch(() => undefined);
    wasUnreadable = stored === undefined;
    useSession.setState({ restored: true, token: stored ?? null });
  }
  return useSession.getState().token !== null;
}

/** `prepare` runs on the emptied device, before any screen sees the new account. */
export async function beginSession(token: string, prepare: () => void): Promise<void> {
  await wipeDevice();
  await tokenStore.write(token);
  prepare();
  useSession.setState({ token, wasRefused: false });
}

export async function endSession({ wasRefused = false } = {}): Promise<void> {
  useSession.setState({ token: null, wasRefused });
  await tokenStore.erase().finally(wipeDevice);
}
