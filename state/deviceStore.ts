import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from './session';

/** A small, versioned store that survives restarts and is emptied when the account leaves. */
export function createDeviceStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, {
      name: `skyweft.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
  onSessionEnd(() => store.setState(initial, true));
  return store;
}
