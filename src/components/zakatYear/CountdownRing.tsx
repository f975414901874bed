import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/theme';
import { MAX_HEADER_FONT_SCALE } from '@/theme/typography';

const SIZE = 116;
const STROKE_WIDTH = 10;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function CountdownRing({
  remainingDays,
  totalDays,
}: {
  remainingDays: number;
  totalDays: number;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const arcLength = CIRCUMFERENCE * Math.max(0, 1 - remainingDays / totalDays);
  return (
    <Column accessible testID="haul-countdown" align="center" justify="center" gap={0} style={styles.ring}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={SIZE} height={SIZE} fill="none">
          <Circle {...CIRCLE} stroke={colors.progressTrack} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      {remainingDays === 0 ? (
        <Text variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('common.today')}
        </Text>
      ) : (
        <>
          <Text variant="title">{remainingDays}</Text>
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {t('haul.days', { count: remainingDays })}
          </Text>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
