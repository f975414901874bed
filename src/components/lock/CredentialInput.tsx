import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CredentialType } from '@/domain/settings';
import type { BiometricAction } from '@/hooks/lock/useBiometricUnlock';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShort } from '@/hooks/useLayout';
import { useShake } from '@/hooks/useShake';
import { MIN_PATTERN_LENGTH } from '@/lock/pattern';
import type { Credential } from '@/lock/secret';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { PatternGrid } from './PatternGrid';
import { PinPad } from './PinPad';

type CredentialInputProps = {
  type: CredentialType;
  pinLength: number | null;
  title: string;
  hint: string;
  error?: string;
  /** Input is disabled while this is above 0. */
  lockoutSeconds?: number;
  biometricAction?: BiometricAction;
  /** Resolves to false to shake the input. */
  onSubmit: (credential: Credential) => Promise<boolean>;
};

export function CredentialInput({
  type,
  pinLength,
  title,
  hint,
  error,
  lockoutSeconds = 0,
  biometricAction,
  onSubmit,
}: CredentialInputProps): ReactNode {
  const { t } = useTranslation();
  const { shakeStyle, startShake } = useShake();
  const styles = useStyles();
  const isShort = useIsShort();
  const [isPatternTooShort, setIsPatternTooShort] = useState(false);

  const isLockedOut = lockoutSeconds > 0;
  const entryError = isPatternTooShort ? t('lock.patternTooShort') : error;
  const errorText = isLockedOut ? t('lock.lockedOut', { seconds: lockoutSeconds }) : entryError;
  // The countdown is announced once, not every second.
  useAnnouncement(isLockedOut ? t('lock.lockoutAnnouncement') : (entryError ?? title));

  async function submitValue(value: string): Promise<void> {
    // A pattern that is too short to be valid costs no attempt.
    const isTooShort = type === 'pattern' && value.length < MIN_PATTERN_LENGTH;
    setIsPatternTooShort(isTooShort);
    if (isTooShort || !(await onSubmit({ type, value }))) startShake();
  }

  return (
    <Column gap={isShort ? 0 : 8}>
      <Text role="heading" variant={isShort ? 'subtitle' : 'title'} align="center">
        {title}
      </Text>
      <Column align="center" style={styles.status}>
        {errorText === undefined ? (
          <Text color="secondary" align="center">
            {hint}
          </Text>
        ) : (
          <Row gap={6} style={styles.error}>
            <Icon name={isLockedOut ? 'timer' : 'error'} color="danger" size={18} />
            <Text role={isLockedOut ? 'timer' : 'alert'} variant="control" color="danger">
              {errorText}
            </Text>
          </Row>
        )}
      </Column>
      <Animated.View style={shakeStyle}>
        {type === 'pin' ? (
          <PinPad
            expectedLength={pinLength}
            disabled={isLockedOut}
            biometricAction={biometricAction}
            onSubmit={submitValue}
          />
        ) : (
          <PatternGrid disabled={isLockedOut} onSubmit={submitValue} />
        )}
      </Animated.View>
      {type === 'pattern' && biometricAction && <Button variant="link" {...biometricAction} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  status: { minHeight: 42 },
  error: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.row,
    backgroundColor: colors.tones.danger.tint,
  },
}));
