import type { ReactNode } from 'react';

import type { ForegroundColor } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'card' | 'field' | 'plain';
  color?: ForegroundColor;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field },
  card: { backgroundColor: colors.cardBackground, borderWidth: 1, borderColor: colors.divider },
  field: {
    width: 54,
    height: 54,
    backgroundColor: colors.inputBackground,
    borderWidth: 1,
    borderColor: colors.border,
  },
  plain: {},
  disabled: { opacity: 0.35 },
}));
