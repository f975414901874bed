import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { GAP, GUTTER, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export function Card({ title, children, style, ...props }: ViewProps & { title?: string }): ReactNode {
  return (
    <View {...props} style={[useStyles().card, style]}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="secondary">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export function PressableCard({ style, ...props }: PressableProps): ReactNode {
  return <Pressable {...props} style={[useStyles().card, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: GAP,
    padding: GUTTER,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
}));
