import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { TextStore } from './textStore';

const KEY = 'lockSecret';

export const nativeSecureStore: TextStore = {
  readText: () => getItemAsync(KEY),
  writeText: (text) => setItemAsync(KEY, text, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteText: () => deleteItemAsync(KEY),
};
