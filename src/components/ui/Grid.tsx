import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useLayout';
import { GAP } from '@/theme/metrics';

/** Lays its children out in two columns, or in one on a narrow screen or with large text. */
export function Grid({ children, hasWideCells }: { children: ReactNode; hasWideCells?: boolean }): ReactNode {
  const cellStyle = useIsNarrow() || hasWideCells ? styles.fullCell : styles.halfCell;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  fullCell: { width: '100%' },
  halfCell: { width: '40%', flexGrow: 1 },
});
