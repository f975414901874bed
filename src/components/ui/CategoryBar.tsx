import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CATEGORIES, type Category } from '@/domain/record';
import type { Summary } from '@/domain/totals';
import { RADII } from '@/theme/metrics';
import { useColors } from '@/theme/theme';

/** A decorative bar split by category. `style` sets its size and direction. */
export function CategoryBar({
  summary,
  style,
}: {
  summary: Summary;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const colors = useColors();
  const categories = CATEGORIES.filter((category) => summary.byCategory[category].count > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, style, summary.count === 0 && { backgroundColor: colors.progressTrack }]}
    >
      {categories.map((category) => {
        const flexGrow = (100 * Number(summary.byCategory[category].amount)) / Number(summary.amount);
        return (
          <View
            key={category}
            style={{ flexGrow, flexBasis: 2, backgroundColor: colors.tones[category].fill }}
          />
        );
      })}
    </View>
  );
}

export function CategoryDot({ category }: { category: Category }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useColors().tones[category].fill }]} />;
}

const styles = StyleSheet.create({
  bar: { gap: 1.5, overflow: 'hidden', borderRadius: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
