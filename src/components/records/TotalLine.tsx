import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { countRecords, summarizeCurrencies, type CategoryTotal, type MonthTotal } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';
import { GUTTER } from '@/theme/metrics';

/** Lists the total of each currency, because currencies are never added together. */
function useTotalsText(totals: CategoryTotal[]): string {
  const { formatStoredMoney } = useFormat();
  return summarizeCurrencies(totals)
    .map(({ amount, currency }) => formatStoredMoney(amount, currency))
    .join(' · ');
}

export function MonthHeader({ month, totals }: { month: string; totals: MonthTotal[] }): ReactNode {
  const { formatDate } = useFormat();
  const totalsText = useTotalsText(totals.filter((total) => total.month === month));
  return (
    <Row accessible role="heading" justify="space-between" wraps style={styles.line}>
      <Text variant="overline" color="secondary">
        {formatDate(month, 'monthYear')}
      </Text>
      <Text variant="label" color="secondary">
        {totalsText}
      </Text>
    </Row>
  );
}

/** Keeps its height while `totals` is loading, so that the rows below do not move. */
export function FilterTotal({ totals }: { totals: CategoryTotal[] }): ReactNode {
  const { t } = useTranslation();
  const totalsText = useTotalsText(totals);
  const count = countRecords(totals);
  return (
    <Row accessible testID="filter-total" justify="space-between" wraps style={styles.line}>
      {count > 0 && <Text variant="control">{t('common.recordCount', { count })}</Text>}
      <Text variant="itemStrong">{totalsText}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 31, paddingHorizontal: GUTTER + 4, paddingVertical: 5 },
});
