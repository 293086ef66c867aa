import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { SECOND, type Clock } from '../../core/clock';

const STORAGE_KEY = 'skyweft.dev.serverInfo';

interface ServerInfo {
  now: string | number;
  /** False when the server's clock stands still, as in tests and replays. */
  running: boolean;
  label: string | null;
  /** By the device's own clock. */
  heardAt: number;
}

export const useServerInfo = create<ServerInfo & { known: boolean }>(() => ({
  now: 0,
  running: true,
  label: null,
  heardAt: 0,
  known: false,
}));

export const serverClock: Clock = {
  now() {
    const { now, running, heardAt } = useServerInfo.getState();
    return new Date(now).getTime() + (running ? Date.now() - heardAt : 0);
  },
};

/** Asks the dev server for its time and label each second. Offline, its last answer stands. */
export async function followServer(address: string): Promise<void> {
  try {
    const reply = await fetch(`${address}/dev/info`, { signal: AbortSignal.timeout(10 * SECOND) });
    const info: ServerInfo = { ...(await reply.json()), heardAt: Date.now() };
    useServerInfo.setState({ ...info, known: true });
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(info));
  } catch {
    const stored = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}';
    useServerInfo.setState({ ...JSON.parse(stored), known: true });
  }
  setTimeout(() => void followServer(address), SECOND);
}
