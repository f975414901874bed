import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import { encodeUtf8 } from '@/domain/bytes';
import { timestampSchema } from '@/domain/dates';
import type { CredentialType } from '@/domain/settings';
import type { CryptoProvider } from '@/platform/cryptoProvider';
import type { TextStore } from '@/platform/textStore';

import { NO_FAILED_ATTEMPTS } from './rules';

// No iteration count can protect a million possible PINs. The secure store and the lockout do that.
const ITERATION_COUNT = 10_000;
const SALT_LENGTH = 16;

/** `value` holds the digits of a PIN, or the dot indexes of a pattern. */
export type Credential = { type: CredentialType; value: string };

const lockSecretSchema = v.object({
  pinHash: v.nullable(v.string()),
  patternHash: v.nullable(v.string()),
  /** Lets the PIN pad submit on the last digit. */
  pinLength: v.nullable(v.number()),
  salt: v.string(),
  iterationCount: v.number(),
  failedAttempts: v.number(),
  lockedUntil: v.nullable(timestampSchema),
});

export type LockSecret = v.InferOutput<typeof lockSecretSchema>;

async function hashCredential(
  credential: Credential,
  { salt, iterationCount }: Pick<LockSecret, 'salt' | 'iterationCount'>,
  cryptoProvider: CryptoProvider,
): Promise<string> {
  return bytesToHex(
    await cryptoProvider.deriveKey(encodeUtf8(credential.value), hexToBytes(salt), iterationCount),
  );
}

export async function createSecret(
  credential: Credential,
  cryptoProvider: CryptoProvider,
): Promise<LockSecret> {
  const hashParameters = {
    salt: bytesToHex(cryptoProvider.getRandomBytes(SALT_LENGTH)),
    iterationCount: ITERATION_COUNT,
  };
  const hash = await hashCredential(credential, hashParameters, cryptoProvider);
  const credentialFields =
    credential.type === 'pin'
      ? { pinHash: hash, patternHash: null, pinLength: credential.value.length }
      : { pinHash: null, patternHash: hash, pinLength: null };
  return { ...credentialFields, ...hashParameters, ...NO_FAILED_ATTEMPTS };
}

export async function matchesSecret(
  credential: Credential,
  secret: LockSecret,
  cryptoProvider: CryptoProvider,
): Promise<boolean> {
  const expectedHash = credential.type === 'pin' ? secret.pinHash : secret.patternHash;
  return (await hashCredential(credential, secret, cryptoProvider)) === expectedHash;
}

/** Resolves to null if the secret is missing, damaged or unreadable. */
export async function readSecret(secureStore: TextStore): Promise<LockSecret | null> {
  try {
    return v.parse(v.pipe(v.string(), v.parseJson(), lockSecretSchema), await secureStore.readText());
  } catch {
    return null;
  }
}

export function writeSecret(secureStore: TextStore, secret: LockSecret): Promise<void> {
  return secureStore.writeText(JSON.stringify(secret));
}
