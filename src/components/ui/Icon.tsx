import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

import { getForegroundColor, type ForegroundColor } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useColors } from '@/theme/theme';

type IconProps = { name: IconName; color?: ForegroundColor; size?: number };

/** An icon is decorative: the control around it carries the label. */
export function Icon({ name, color = 'primary', size = 22 }: IconProps): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={getForegroundColor(useColors(), color)} />;
}
