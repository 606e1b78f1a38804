import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** The module as a launch finds it, on a phone whose keychain and storage stay as they are. */
function launch() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-secure-store', () => SecureStore);
  return require('../src/services/secureStorage').secureStorage;
}

test('a session outlasts a restart, but not the deletion of the app', async () => {
  const installed = launch();
  await installed.setItem('session', 'anna');
  await AsyncStorage.setItem('device', '{}');
  expect(await installed.getItem('session')).toBe('anna');
  expect(await launch().getItem('session')).toBe('anna');

  await AsyncStorage.clear();
  expect(await launch().getItem('session')).toBeNull();
  await AsyncStorage.setItem('device', '{}');
  expect(await launch().getItem('session')).toBeNull();
});
