import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the query cache when the network or the app comes back. Returns how to stop. */
export function watchConnection(): () => void {
  // Left on, NetInfo would probe a Google address. Our own calls show what can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    foreground.remove();
  };
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

/** False without a network, and while the server cannot be reached. */
export const useOnline = (): boolean =>
  useSyncExternalStore(subscribe, () => onlineManager.isOnline());
