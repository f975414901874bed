import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { getForegroundColor, type ForegroundColor } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isBusy?: boolean;
  isSmall?: boolean;
};

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onAccent',
  secondary: 'primary',
  danger: 'onAccent',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  isSmall = variant === 'link',
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = disabled ? 'secondary' : LABEL_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[disabled && variant !== 'link' ? 'disabled' : variant],
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getForegroundColor(colors, color)} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
      <Text variant={isSmall ? 'bodyStrong' : 'itemStrong'} color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderRadius: RADII.row,
  },
  small: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: 14 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.inputBackground },
  disabled: { backgroundColor: colors.disabledButton },
  danger: { backgroundColor: colors.tones.danger.fill },
  link: { paddingHorizontal: 0 },
}));
