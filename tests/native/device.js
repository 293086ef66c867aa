/* global jest */
// The native halves of libraries, replaced by the mocks that their makers publish where they do.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('expo-location', () => {
  let planned = {};
  let given = {};
  const read = (scope) => async () => {
    const status = given[scope] ?? 'undetermined';
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  const ask = (scope) => () => {
    given[scope] = planned[scope];
    return read(scope)();
  };
  return {
    ...jest.requireActual('expo-location'),
    /** A phone that was never asked, and what its owner and its receiver will say. */
    willAnswer: (answers) => ([planned, given] = [answers, {}]),
    getForegroundPermissionsAsync: read('foreground'),
    getBackgroundPermissionsAsync: read('background'),
    requestForegroundPermissionsAsync: ask('foreground'),
    requestBackgroundPermissionsAsync: ask('background'),
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: async () => planned.position ?? Promise.reject(new Error('Off')),
  };
});
