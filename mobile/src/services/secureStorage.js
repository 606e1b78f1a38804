import * as SecureStore from 'expo-secure-store';

export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, text) => SecureStore.setItemAsync(key, text),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
  /** Hears of changes by another copy of the app, of which a phone has none. */
  watch() {},
};
