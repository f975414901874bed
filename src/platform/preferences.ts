import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TextStore } from './textStore';

const KEY = 'preferences';

export const nativePreferences: TextStore = {
  readText: () => AsyncStorage.getItem(KEY),
  writeText: (text) => AsyncStorage.setItem(KEY, text),
  deleteText: () => AsyncStorage.removeItem(KEY),
};
