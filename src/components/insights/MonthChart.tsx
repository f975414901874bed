import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryBar } from '@/components/ui/CategoryBar';
import { Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { DateRange } from '@/domain/dates';
import type { Summary } from '@/domain/totals';
import { useDescribeSummary } from '@/hooks/useDescribeSummary';
import { MAX_HEADER_FONT_SCALE } from '@/theme/typography';

const MAX_BAR_HEIGHT = 132;
const MIN_BAR_HEIGHT = 9;
const EMPTY_BAR_HEIGHT = 4;

type MonthChartProps = {
  months: { name: string; range: DateRange; summary: Summary }[];
  onSelect: (range: DateRange) => void;
};

/** Each bar is labelled with its figures. The bars are narrow, so the screen also lists the months as rows. */
export function MonthChart({ months, onSelect }: MonthChartProps): ReactNode {
  const { t } = useTranslation();
  const describeSummary = useDescribeSummary();
  const maxAmount = Math.max(...months.map(({ summary }) => Number(summary.amount)));

  return (
    <Row role="group" aria-label={t('insights.chart')} testID="month-chart" gap={0} align="stretch">
      {months.map(({ name, range, summary }) => {
        const isEmpty = summary.count === 0;
        const height = isEmpty
          ? EMPTY_BAR_HEIGHT
          : Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Number(summary.amount)) / maxAmount);
        return (
          <Pressable
            key={name}
            aria-label={describeSummary(name, summary)}
            disabled={isEmpty}
            onPress={() => onSelect(range)}
            style={styles.column}
          >
            <CategoryBar summary={summary} style={[styles.bar, { height }]} />
            <Text variant="tab" color="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {name.charAt(0)}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: { width: '66%', flexDirection: 'column-reverse' },
});
