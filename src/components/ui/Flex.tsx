import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { GAP } from '@/theme/metrics';

type FlexProps = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** The share of the parent's free space that this view takes. */
  flex?: number;
};

export function Column({ gap = GAP, align, justify, flex, style, ...props }: FlexProps): ReactNode {
  return <View {...props} style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} />;
}

export function Row({
  gap = GAP,
  align = 'center',
  justify,
  flex,
  wraps,
  style,
  ...props
}: FlexProps & { wraps?: boolean }): ReactNode {
  const layout = { columnGap: gap, flex, alignItems: align, justifyContent: justify };
  return <View {...props} style={[styles.row, wraps && styles.wrapping, layout, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrapping: { flexWrap: 'wrap' } });
