import type * as QuickCrypto from 'react-native-quick-crypto';

import type { DeriveKey } from './cryptoProvider';

const KEY_LENGTH = 32;

export const deriveKeyNatively: DeriveKey = (password, salt, iterationCount) =>
  new Promise((resolve, reject) => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- The library is large, and startup does not need it.
    const { pbkdf2 }: typeof QuickCrypto = require('react-native-quick-crypto');
    pbkdf2(password, salt, iterationCount, KEY_LENGTH, 'sha256', (error, key) => {
      if (key) resolve(new Uint8Array(key));
      else reject(error);
    });
  });
