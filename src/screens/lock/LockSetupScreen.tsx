import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CredentialInput } from '@/components/lock/CredentialInput';
import { Button } from '@/components/ui/Button';
import { StackPage } from '@/components/ui/Page';
import { useSnackbar } from '@/hooks/useSnackbar';
import { enableLock } from '@/lock/configureLock';
import type { Credential } from '@/lock/secret';
import { playHaptic } from '@/platform/haptics';
import type { StackScreenProps } from '@/routes';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

export function LockSetupScreen({ route, navigation }: StackScreenProps<'LockSetup'>): ReactNode {
  const { t } = useTranslation();
  const { credentialType, usesBiometrics } = route.params;
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const otherType = credentialType === 'pin' ? 'pattern' : 'pin';

  function restartSetup(errorMessage?: string): void {
    setFirstEntry(null);
    setError(errorMessage);
  }

  async function submitCredential(credential: Credential): Promise<boolean> {
    if (firstEntry === null) {
      setFirstEntry(credential.value);
      setError(undefined);
      return true;
    }
    if (credential.value !== firstEntry) {
      restartSetup(t(`lock.${credentialType}.mismatch`));
      return false;
    }
    try {
      useSettingsStore.setState(await enableLock(services, { credential, usesBiometrics }));
    } catch {
      restartSetup(t('common.saveFailed'));
      return false;
    }
    playHaptic('success');
    showSnackbar(t(`lock.${credentialType}.saved`));
    navigation.goBack();
    return true;
  }

  function switchType(): void {
    restartSetup();
    navigation.setParams({ credentialType: otherType });
  }

  const hints = [t(`lock.${credentialType}.rule`), usesBiometrics && t('lock.fallbackHint')];
  return (
    <StackPage title={t('lock.title')} isCentered>
      <CredentialInput
        key={credentialType}
        type={credentialType}
        pinLength={null}
        title={t(`lock.${credentialType}.${firstEntry === null ? 'choose' : 'repeat'}`)}
        hint={hints.filter(Boolean).join(' ')}
        error={error}
        onSubmit={submitCredential}
      />
      <Button variant="link" label={t(`lock.${otherType}.useInstead`)} onPress={switchType} />
    </StackPage>
  );
}
