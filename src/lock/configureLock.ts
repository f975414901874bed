// The secret is written first and deleted last, so an interruption never leaves the lock on without one.
import { commitSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/platform/services';

import { createSecret, writeSecret, type Credential } from './secret';

type LockServices = Pick<Services, 'database' | 'secureStore' | 'cryptoProvider'>;

export async function enableLock(
  { database, secureStore, cryptoProvider }: LockServices,
  { credential, usesBiometrics }: { credential: Credential; usesBiometrics: boolean },
): Promise<Settings> {
  const previousSecretText = await secureStore.readText().catch(() => null);
  await writeSecret(secureStore, await createSecret(credential, cryptoProvider));
  try {
    return await commitSettings(database, {
      lockEnabled: true,
      lockMethod: usesBiometrics ? 'biometric' : credential.type,
      credentialType: credential.type,
    });
  } catch (error) {
    // The user is told that the change failed, so the previous credential must stay valid.
    if (previousSecretText !== null) await secureStore.writeText(previousSecretText);
    throw error;
  }
}

export async function disableLock({ database, secureStore }: LockServices): Promise<Settings> {
  const settings = await commitSettings(database, { lockEnabled: false });
  // The lock is off already. Startup deletes a secret that this call leaves behind.
  await secureStore.deleteText().catch(() => undefined);
  return settings;
}
