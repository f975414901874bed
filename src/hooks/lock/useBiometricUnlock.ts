import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { CredentialVerifier } from '@/lock/verifier';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';
import { BIOMETRIC_ICONS, type IconName } from '@/theme/icons';

import { useBiometricSupport } from '../queries/biometrics';
import { useIsAppActive } from '../useAppState';

export type BiometricAction = { icon: IconName; label: string; onPress: () => void };

/** `isAllowed` is false during a lockout. */
type BiometricUnlockOptions = { verifier: CredentialVerifier; isAllowed: boolean; onAccepted: () => void };

export function useBiometricPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  return () =>
    biometrics.authenticateUser({
      promptMessage: t('lock.biometricPrompt'),
      cancelLabel: t('common.cancel'),
    });
}

/** Prompts once by itself. Returns the action that prompts again, or undefined if biometrics are not in use. */
export function useBiometricUnlock({
  verifier,
  isAllowed,
  onAccepted,
}: BiometricUnlockOptions): BiometricAction | undefined {
  const { t } = useTranslation();
  const showPrompt = useBiometricPrompt();
  const { type, isEnrolled } = useBiometricSupport();
  const isUsable =
    useSettingsStore((settings) => settings.lockMethod === 'biometric') && isEnrolled && isAllowed;
  const isAppActive = useIsAppActive();
  const hasPromptedRef = useRef(false);
  const isMountedRef = useRef(false);

  async function requestUnlock(): Promise<void> {
    // A late answer to the prompt of an earlier lock screen must not open a later one.
    if (!(await showPrompt()) || !isMountedRef.current) return;
    await verifier.clearAttempts(Date.now());
    onAccepted();
  }

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const promptAutomatically = useEffectEvent(() => void requestUnlock());
  useEffect(() => {
    if (!isUsable || !isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    promptAutomatically();
  }, [isUsable, isAppActive]);

  if (!isUsable) return undefined;
  return { icon: BIOMETRIC_ICONS[type], label: t(`lock.biometricTypes.${type}`), onPress: requestUnlock };
}
