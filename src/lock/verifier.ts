import { Mutex } from 'async-mutex';

import type { CredentialType } from '@/domain/settings';
import type { Services } from '@/platform/services';

import {
  addFailedAttempt,
  clampLockout,
  getRemainingLockoutMs,
  NO_FAILED_ATTEMPTS,
  type AttemptState,
} from './rules';
import { matchesSecret, readSecret, writeSecret, type Credential, type LockSecret } from './secret';

type Verdict = 'accepted' | 'rejected' | 'lockedOut' | 'unverifiable';

export type LockChallenge = {
  credentialType: CredentialType;
  pinLength: number | null;
  remainingLockoutMs: number;
};

export interface CredentialVerifier {
  /** Resolves to null if the secret cannot be read. */
  readChallenge(now: number): Promise<LockChallenge | null>;
  verifyCredential(credential: Credential, now: number): Promise<Verdict>;
  /** Called after a biometric unlock. */
  clearAttempts(now: number): Promise<void>;
}

export function createCredentialVerifier({
  secureStore,
  cryptoProvider,
}: Pick<Services, 'secureStore' | 'cryptoProvider'>): CredentialVerifier {
  const mutex = new Mutex();
  // Keeps the lockout in force while the secure store cannot be written, as on a full disk.
  let unsavedAttempts: AttemptState | null = null;

  async function saveAttempts(secret: LockSecret, attempts: AttemptState): Promise<void> {
    try {
      await writeSecret(secureStore, { ...secret, ...attempts });
      unsavedAttempts = null;
    } catch {
      unsavedAttempts = attempts;
    }
  }

  async function loadSecret(now: number): Promise<LockSecret | null> {
    const storedSecret = await readSecret(secureStore);
    if (!storedSecret) return null;
    const attempts = unsavedAttempts ?? storedSecret;
    const clampedAttempts = clampLockout(attempts, now);
    if (clampedAttempts !== attempts) await saveAttempts(storedSecret, clampedAttempts);
    return { ...storedSecret, ...clampedAttempts };
  }

  return {
    readChallenge: (now) =>
      mutex.runExclusive(async () => {
        const secret = await loadSecret(now);
        if (!secret) return null;
        return {
          credentialType: secret.pinHash === null ? 'pattern' : 'pin',
          pinLength: secret.pinLength,
          remainingLockoutMs: getRemainingLockoutMs(secret, now),
        };
      }),

    verifyCredential: (credential, now) =>
      mutex.runExclusive(async () => {
        const secret = await loadSecret(now);
        if (!secret) return 'unverifiable';
        if (getRemainingLockoutMs(secret, now) > 0) return 'lockedOut';
        // The attempt is stored before it is checked, so that killing the app cannot erase it.
        await saveAttempts(secret, addFailedAttempt(secret, now));
        if (!(await matchesSecret(credential, secret, cryptoProvider))) return 'rejected';
        await saveAttempts(secret, NO_FAILED_ATTEMPTS);
        return 'accepted';
      }),

    clearAttempts: (now) =>
      mutex.runExclusive(async () => {
        const secret = await loadSecret(now);
        if (secret && secret.failedAttempts > 0) await saveAttempts(secret, NO_FAILED_ATTEMPTS);
      }),
  };
}
