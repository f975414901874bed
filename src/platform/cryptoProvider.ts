import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

/** Returns the 32-byte PBKDF2-HMAC-SHA256 key. */
export type DeriveKey = (
  password: Uint8Array,
  salt: Uint8Array,
  iterationCount: number,
) => Promise<Uint8Array>;

export interface CryptoProvider {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  hashSha256(bytes: Uint8Array): Promise<Uint8Array>;
  deriveKey: DeriveKey;
  /** Returns a fresh 12-byte nonce, the AES-256-GCM ciphertext, then the 16-byte tag. */
  encryptBytes(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** The inverse of encryptBytes. Rejects if authentication fails. */
  decryptBytes(key: Uint8Array, sealedBytes: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** expo-crypto has no PBKDF2, so the entry point supplies `deriveKey`. */
export function createCryptoProvider(deriveKey: DeriveKey): CryptoProvider {
  return {
    deriveKey,
    createUuid: randomUUID,
    // expo-crypto's own getRandomBytes can fall back to Math.random.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    hashSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),

    async encryptBytes(key, plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
        additionalData,
      });
      return sealedData.combined();
    },

    async decryptBytes(key, sealedBytes, additionalData) {
      const sealedData = AESSealedData.fromCombined(sealedBytes);
      const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
        additionalData,
      });
      // Android returns its whole output buffer, which Cipher.getOutputSize may make too long.
      return output.subarray(0, sealedBytes.length - sealedData.ivSize - sealedData.tagSize);
    },
  };
}
