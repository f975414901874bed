import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { CategoryBar, CategoryDot } from '@/components/ui/CategoryBar';
import { Divider } from '@/components/ui/Divider';
import { FittedText } from '@/components/ui/FittedText';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { formatCompactMoney } from '@/domain/numberFormat';
import type { Period } from '@/domain/periods';
import { CATEGORIES, type Category } from '@/domain/record';
import { summarizeCurrencies, summarizeCurrency, type CategoryTotal, type Summary } from '@/domain/totals';
import { useDescribeSummary } from '@/hooks/useDescribeSummary';
import { AMOUNT_MASK, useFormat } from '@/hooks/useFormat';
import { useOpenRecords } from '@/hooks/useOpenTab';
import { useSettingsStore } from '@/state/settingsStore';

function CategoryLine({ category, summary }: { category: Category; summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { language, amountsHidden, formatNumber } = useFormat();
  const { amount, count } = summary.byCategory[category];
  return (
    <Row gap={5} wraps>
      <CategoryDot category={category} />
      <Text variant="caption" color="secondary">
        {[t(`categories.${category}`), formatNumber(count)].join(' · ')}
      </Text>
      <Text variant="label" align="right" style={styles.categoryAmount}>
        {amountsHidden ? AMOUNT_MASK : formatCompactMoney(amount, summary.currency, language)}
      </Text>
    </Row>
  );
}

export function SummaryCard({ period, totals }: { period: Period; totals: CategoryTotal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();
  const describeSummary = useDescribeSummary();
  const openRecords = useOpenRecords();
  const currency = useSettingsStore((settings) => settings.currency);
  const summary = summarizeCurrency(totals, currency);
  const otherSummaries = summarizeCurrencies(totals).filter((other) => other.currency !== currency);
  const description = [
    describeSummary(t(`periods.${period}`), summary),
    ...otherSummaries.map((other) => describeSummary(t('journey.otherCurrency'), other)),
  ].join('. ');

  return (
    <PressableCard
      aria-label={description}
      onPress={() => openRecords({ range: period })}
      style={styles.card}
    >
      <Row justify="space-between" gap={4} wraps>
        <Text variant="overline" color="secondary">
          {t(`periods.${period}`)}
        </Text>
        <Text variant="caption" color="secondary">
          {t('journey.times', { recordCount: summary.count })}
        </Text>
      </Row>
      <FittedText variant="heading">{formatStoredMoney(summary.amount, currency)}</FittedText>
      <CategoryBar summary={summary} style={styles.bar} />
      {summary.count > 0 &&
        CATEGORIES.map((category) => <CategoryLine key={category} category={category} summary={summary} />)}
      {otherSummaries.length > 0 && (
        <Column gap={2} style={styles.otherCurrencies}>
          <Divider />
          <Text variant="caption" color="secondary">
            {t('journey.otherCurrency')}
          </Text>
          {otherSummaries.map((other) => (
            <Text key={other.currency} variant="label">
              {formatStoredMoney(other.amount, other.currency)}
            </Text>
          ))}
        </Column>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 1, padding: 13, borderRadius: 20 },
  bar: { flexDirection: 'row', height: 6, marginVertical: 5 },
  categoryAmount: { flexGrow: 1 },
  otherCurrencies: { marginTop: 5 },
});
