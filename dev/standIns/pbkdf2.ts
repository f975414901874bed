import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

import type { DeriveKey } from '@/platform/cryptoProvider';

/** For Expo Go. It is far slower than the native PBKDF2 of an installed build. */
export const deriveKeyInJavaScript: DeriveKey = (password, salt, iterationCount) =>
  pbkdf2Async(sha256, password, salt, { c: iterationCount, dkLen: 32 });

export const deriveKeyWithWebCrypto: DeriveKey = async (password, salt, iterationCount) => {
  const passwordKey = await crypto.subtle.importKey('raw', new Uint8Array(password), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const parameters = {
    name: 'PBKDF2',
    hash: 'SHA-256',
    salt: new Uint8Array(salt),
    iterations: iterationCount,
  };
  return new Uint8Array(await crypto.subtle.deriveBits(parameters, passwordKey, 256));
};
