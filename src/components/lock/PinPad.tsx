import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { BiometricAction } from '@/hooks/lock/useBiometricUnlock';
import { useAction } from '@/hooks/useAction';
import { useIsShort } from '@/hooks/useLayout';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/lock/rules';
import { playHaptic } from '@/platform/haptics';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_SIZE = 76;
const KEY_GAP = 22;

type PinPadProps = {
  /** The pad submits on the last digit. With null, it shows a Continue button instead. */
  expectedLength: number | null;
  disabled?: boolean;
  biometricAction?: BiometricAction;
  onSubmit: (pin: string) => Promise<void>;
};

export function PinPad({ expectedLength, disabled, biometricAction, onSubmit }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShort = useIsShort();
  const [pin, setPin] = useState('');
  const maxLength = expectedLength ?? MAX_PIN_LENGTH;
  const keyStyle = [styles.key, isShort && styles.shortKey];

  const submitAction = useAction(async (enteredPin: string) => {
    await onSubmit(enteredPin);
    setPin('');
  });

  function appendDigit(digit: string): void {
    if (pin.length >= maxLength) return;
    playHaptic('selection');
    setPin(pin + digit);
    if (pin.length + 1 === expectedLength) submitAction.run(pin + digit);
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Pressable
        key={digit}
        disabled={disabled}
        onPress={() => appendDigit(digit)}
        style={[keyStyle, styles.digitKey, disabled && styles.disabled]}
      >
        <Text variant="title">{digit}</Text>
      </Pressable>
    );
  }

  return (
    <Column align="center" gap={isShort ? 8 : 14}>
      <Row
        accessible
        role="img"
        aria-label={t('lock.digitsEntered', { count: pin.length })}
        gap={16}
        style={{ marginBottom: isShort ? 6 : 20 }}
      >
        {Array.from({ length: maxLength }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={KEY_GAP}>
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap={KEY_GAP}>
        {biometricAction ? (
          <Pressable aria-label={biometricAction.label} onPress={biometricAction.onPress} style={keyStyle}>
            <Icon name={biometricAction.icon} color="accent" size={32} />
          </Pressable>
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        <Pressable
          aria-label={t('lock.deleteDigit')}
          disabled={pin === ''}
          onPress={() => setPin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace" color="secondary" size={24} />
        </Pressable>
      </Row>
      {expectedLength === null && (
        <View style={styles.continueButton}>
          <Button
            isSmall={isShort}
            label={t('common.continue')}
            disabled={pin.length < MIN_PIN_LENGTH}
            onPress={() => submitAction.run(pin)}
          />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: 14, height: 14, borderRadius: RADII.pill, borderWidth: 2, borderColor: colors.textSecondary },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  shortKey: { height: 54 },
  digitKey: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.cardBackground },
  disabled: { opacity: 0.45 },
  continueButton: { width: 3 * KEY_SIZE + 2 * KEY_GAP },
}));
