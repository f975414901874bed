import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LockMethod } from '@/domain/settings';
import { disableLock } from '@/lock/configureLock';
import { requestCredential } from '@/state/lockStore';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

import { useSnackbar } from '../useSnackbar';
import { useUpdateSettings } from '../useUpdateSettings';
import { useBiometricPrompt } from './useBiometricUnlock';

type LockSettingsActions = {
  /** null turns the lock off. */
  selectMethod: (method: LockMethod | null) => Promise<void>;
  changeCredential: () => Promise<void>;
};

/** While the lock is on, each action first asks for the current credential. */
export function useLockSettings(): LockSettingsActions {
  const { t } = useTranslation();
  const { lockEnabled, lockMethod, credentialType } = useSettingsStore();
  const navigation = useNavigation();
  const services = useServices();
  const showBiometricPrompt = useBiometricPrompt();
  const showSnackbar = useSnackbar();
  const updateSettings = useUpdateSettings();

  async function turnLockOff(): Promise<void> {
    try {
      useSettingsStore.setState(await disableLock(services));
      showSnackbar(t('lock.turnedOff'));
    } catch {
      showSnackbar(t('common.saveFailed'));
    }
  }

  async function applyMethod(method: LockMethod): Promise<void> {
    const usesBiometrics = method === 'biometric';
    // This first prompt also asks for the Face ID permission, and proves that the sensor works.
    if (usesBiometrics && !(await showBiometricPrompt())) {
      showSnackbar(t('lock.biometricFailed'));
      return;
    }
    const requiredType = usesBiometrics ? credentialType : method;
    if (lockEnabled && requiredType === credentialType) await updateSettings({ lockMethod: method });
    else navigation.navigate('LockSetup', { credentialType: requiredType, usesBiometrics });
  }

  return {
    async selectMethod(method) {
      const isUnchanged = lockEnabled && method === lockMethod;
      if (isUnchanged || !(await requestCredential())) return;
      await (method === null ? turnLockOff() : applyMethod(method));
    },
    async changeCredential() {
      if (await requestCredential())
        navigation.navigate('LockSetup', { credentialType, usesBiometrics: lockMethod === 'biometric' });
    },
  };
}
