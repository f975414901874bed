import { createCipheriv, createDecipheriv, createHash, pbkdf2, randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type { CryptoProvider } from '@/platform/cryptoProvider';

const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const nodeCryptoProvider: CryptoProvider = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  hashSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
  deriveKey: (password, salt, iterationCount) =>
    promisify(pbkdf2)(password, salt, iterationCount, KEY_LENGTH, 'sha256'),

  async encryptBytes(key, plaintext, additionalData) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptBytes(key, sealedBytes, additionalData) {
    const nonce = sealedBytes.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_LENGTH })
      .setAAD(additionalData)
      .setAuthTag(sealedBytes.subarray(-TAG_LENGTH));
    return Buffer.concat([
      decipher.update(sealedBytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]);
  },
};
