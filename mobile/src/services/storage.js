import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

const inTurn = pLimit(1);

export const storage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),

  /** Replaces the text with `change(text)`, with no other update in between. */
  update: (key, change) =>
    inTurn(async () => AsyncStorage.setItem(key, change(await AsyncStorage.getItem(key)))),

  /** Hears of changes by another copy of the app, of which a phone has none. */
  watch: () => () => {},
};
