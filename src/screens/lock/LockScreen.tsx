import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { CredentialInput } from '@/components/lock/CredentialInput';
import { ResetPage } from '@/components/settings/ResetPage';
import { Background } from '@/components/ui/Background';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Logo } from '@/components/ui/Logo';
import { ScrollLayout } from '@/components/ui/ScrollLayout';
import { useBiometricUnlock } from '@/hooks/lock/useBiometricUnlock';
import { useCredentialPrompt } from '@/hooks/lock/useCredentialPrompt';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsShort } from '@/hooks/useLayout';
import type { CredentialVerifier } from '@/lock/verifier';

import { SplashScreen } from '../startup/SplashScreen';

type LockScreenProps = {
  verifier: CredentialVerifier;
  onAccepted: () => void;
  /** Given when an action asks for the credential again. The lock itself cannot be cancelled. */
  onCancel?: () => void;
};

export function LockScreen({ verifier, onAccepted, onCancel }: LockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { state, submitCredential } = useCredentialPrompt(verifier, onAccepted);
  const biometricAction = useBiometricUnlock({
    verifier,
    isAllowed: state?.remainingLockoutMs === 0,
    onAccepted,
  });
  const isShort = useIsShort();
  const [isResetOpen, setIsResetOpen] = useState(false);

  useBackButton(() => {
    if (isResetOpen) setIsResetOpen(false);
    else if (onCancel) onCancel();
    else BackHandler.exitApp();
  });

  if (!state) return <SplashScreen />;
  const { credentialType, pinLength, remainingLockoutMs, error } = state;

  return (
    <View style={StyleSheet.absoluteFill}>
      {isResetOpen ? (
        <ResetPage
          requiresCredential={false}
          title={t(`lock.${credentialType}.forgot`)}
          message={t('lock.forgotMessage')}
          onBack={() => setIsResetOpen(false)}
        />
      ) : (
        <Background>
          <ScrollLayout isCentered>
            <Column align="center" style={{ paddingVertical: isShort ? 4 : 12 }}>
              <Logo size={isShort ? 44 : 72} />
            </Column>
            <CredentialInput
              type={credentialType}
              pinLength={pinLength}
              title={t(`lock.${credentialType}.enter`)}
              hint={onCancel ? t('lock.confirmHint') : t('lock.unlockHint')}
              error={error ? t(`lock.${credentialType}.${error}`) : undefined}
              lockoutSeconds={Math.ceil(remainingLockoutMs / 1000)}
              biometricAction={biometricAction}
              onSubmit={submitCredential}
            />
            <Row justify="center" gap={32} wraps>
              {onCancel && <Button variant="link" label={t('common.cancel')} onPress={onCancel} />}
              <Button
                variant="link"
                label={t(`lock.${credentialType}.forgot`)}
                onPress={() => setIsResetOpen(true)}
              />
            </Row>
          </ScrollLayout>
        </Background>
      )}
    </View>
  );
}
