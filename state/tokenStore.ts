import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'skyweft.token';
// The iOS Keychain outlives the app, and its permissions do not. A reinstalled app that opened
// signed in would never ask for location or notifications, and so would give no alerts.
const THIS_INSTALL_KEY = 'skyweft.signedInHere';

// Background alerts need the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  async read() {
    const token = await SecureStore.getItemAsync(KEY, OPTIONS);
    return (await AsyncStorage.getItem(THIS_INSTALL_KEY)) ? token : null;
  },
  async write(token: string) {
    await SecureStore.setItemAsync(KEY, token, OPTIONS);
    await AsyncStorage.setItem(THIS_INSTALL_KEY, 'true');
  },
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
