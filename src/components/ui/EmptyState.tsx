import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShort } from '@/hooks/useLayout';
import type { IconName } from '@/theme/icons';
import { GUTTER, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Column } from './Flex';
import { Headline } from './Hero';
import { Icon } from './Icon';

type EmptyStateProps = { icon: IconName; title: string; message: string; action?: ReactNode };

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <Column align="center" gap={14} style={{ paddingHorizontal: GUTTER, paddingVertical: isShort ? 8 : 72 }}>
      <View style={styles.outerCircle}>
        <View style={[styles.innerCircle, { padding: isShort ? 10 : 22 }]}>
          <Icon name={icon} color="accent" size={isShort ? 28 : 40} />
        </View>
      </View>
      <Headline title={title} message={message} />
      {action}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  outerCircle: { padding: GUTTER, borderRadius: RADII.pill, backgroundColor: colors.gradientTop[0] },
  innerCircle: { borderRadius: RADII.pill, backgroundColor: colors.sheetBackground },
}));
