import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';

// So that a backup carries no session to another phone.
const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// iOS keeps the keychain when an app is deleted, and whoever installs it next must not be signed in.
// Asked at launch, before anything is saved.
const isNewInstall = storage.keys().then(
  (keys) => keys.length === 0,
  () => false,
);
const savedSinceLaunch = new Set();

export const secureStorage = {
  async getItem(key) {
    if ((await isNewInstall) && !savedSinceLaunch.has(key)) await SecureStore.deleteItemAsync(key);
    return SecureStore.getItemAsync(key);
  },
  setItem(key, text) {
    savedSinceLaunch.add(key);
    return SecureStore.setItemAsync(key, text, THIS_PHONE_ONLY);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key),
  /** Hears of changes by another copy of the app, of which a phone has none. */
  watch() {},
};
