import { beforeEach, expect, test, vi } from 'vitest';

const phone = vi.hoisted(() => ({ keychain: new Map(), files: new Map(), isLocked: false }));

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  async getItemAsync(key) {
    if (phone.isLocked) throw new Error('User interaction is not allowed.');
    return phone.keychain.get(key) ?? null;
  },
  setItemAsync: async (key, value) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => phone.files.get(key) ?? null,
    setItem: async (key, value) => void phone.files.set(key, value),
    getAllKeys: async () => [...phone.files.keys()],
    multiRemove: async (keys) => keys.forEach((key) => phone.files.delete(key)),
  },
}));

function launch() {
  vi.resetModules();
  return import('../../state/session');
}

beforeEach(async () => (await launch()).beginSession('token', () => {}));

test('a session outlasts a restart, but not signing out', async () => {
  const app = await launch();
  expect(await app.restoreSession()).toBe(true);
  await app.endSession();
  expect([...phone.keychain, ...phone.files]).toEqual([]);
  expect(await (await launch()).restoreSession()).toBe(false);
});

test('an app started before the first unlock finds its session after it', async () => {
  phone.isLocked = true;
  const app = await launch();
  expect(await app.restoreSession()).toBe(false);
  phone.isLocked = false;
  expect(await app.restoreSession()).toBe(true);
});

test('a reinstalled app starts at sign-in, though the Keychain kept its token', async () => {
  phone.files.clear();
  expect(await (await launch()).restoreSession()).toBe(false);
});
