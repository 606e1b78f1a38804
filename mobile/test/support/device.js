// Stands in for the parts of a phone that have no JavaScript side under Jest.
require('react-native-gesture-handler/jestSetup');

global.WebSocket = require('ws');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// Only Metro has `require.context`.
jest.mock('../../src/locales/bundled', () => ({
  bundled: require('@concierge/rules/english/index').withRefusals(require('../../readStrings')()),
}));
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo() {}, remove() {} };
  return { createAudioPlayer: () => player, setAudioModeAsync() {} };
});
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, text) => keychain.set(key, text),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
