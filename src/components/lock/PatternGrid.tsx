import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Polyline, Svg } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Pressable } from '@/components/ui/Pressable';
import { usePatternInput } from '@/hooks/lock/usePatternInput';
import { useIsShort } from '@/hooks/useLayout';
import { DOT_INDEXES, getDotCenter, GRID_SIZE } from '@/lock/pattern';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/theme';

type PatternGridProps = { disabled: boolean; onSubmit: (pattern: string) => Promise<void> };

/** A pattern is drawn in one stroke. For screen readers and switches, it can also be tapped dot by dot. */
export function PatternGrid({ disabled, onSubmit }: PatternGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const cellSize = useIsShort() ? 84 : 100;
  const size = cellSize * GRID_SIZE;
  const { pattern, pointer, gesture, addDot, clearPattern, submitPattern } = usePatternInput({
    cellSize,
    disabled,
    onSubmit,
  });
  const trailPoints = [...pattern.map(getDotCenter), ...(pointer ? [pointer] : [])];

  return (
    <View style={[styles.container, { width: size }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.grid, disabled && styles.disabled]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg
              width={size}
              height={size}
              fill="none"
              stroke={colors.accent}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {trailPoints.length > 1 && (
                <Polyline
                  points={trailPoints.map(({ x, y }) => `${x * cellSize},${y * cellSize}`).join(' ')}
                />
              )}
            </Svg>
          </View>
          {DOT_INDEXES.map((dotIndex) => {
            const isSelected = pattern.includes(dotIndex);
            const center = getDotCenter(dotIndex);
            return (
              <Pressable
                key={dotIndex}
                role="checkbox"
                aria-checked={isSelected}
                aria-label={t('lock.dot', { row: Math.ceil(center.y), column: Math.ceil(center.x) })}
                disabled={disabled}
                onPress={() => addDot(dotIndex)}
                style={[styles.centered, { width: cellSize, height: cellSize }]}
              >
                <View style={[styles.centered, styles.ring, isSelected && styles.selectedRing]}>
                  <View style={[styles.dot, isSelected && styles.selectedDot]} />
                </View>
              </Pressable>
            );
          })}
        </View>
      </GestureDetector>
      {/* The row keeps its height while empty, so that the grid does not move under the finger. */}
      <View style={styles.actions}>
        {pattern.length > 0 && pointer === null && (
          <ButtonRow>
            <Button isSmall variant="secondary" label={t('lock.clearPattern')} onPress={clearPattern} />
            <Button isSmall label={t('common.continue')} onPress={submitPattern} />
          </ButtonRow>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignSelf: 'center' },
  // The extra point keeps pixel rounding from wrapping the third column.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginRight: -1 },
  disabled: { opacity: 0.45 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 64,
    height: 64,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.gradientTop[0] },
  dot: { width: 16, height: 16, borderRadius: RADII.pill, backgroundColor: colors.textSecondary },
  selectedDot: { width: 22, height: 22, backgroundColor: colors.accent },
  actions: { minHeight: MIN_TOUCH_SIZE },
}));
