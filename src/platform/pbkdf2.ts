// react-native-quick-crypto needs its native module at import, so only index.ts imports this file.
import { pbkdf2 } from 'react-native-quick-crypto';

import type { DeriveKey } from './cryptoProvider';

const KEY_LENGTH = 32;

export const deriveKeyNatively: DeriveKey = (password, salt, iterationCount) =>
  new Promise((resolve, reject) => {
    pbkdf2(password, salt, iterationCount, KEY_LENGTH, 'sha256', (error, key) => {
      if (key) resolve(new Uint8Array(key));
      else reject(error);
    });
  });
