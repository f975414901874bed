import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FileErrorNotice } from '@/components/files/FileErrorNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import type { YearInsights } from '@/db/insightsRepository';
import { getMonthName, type CalendarYear } from '@/domain/calendarYear';
import type { DateRange } from '@/domain/dates';
import { summarizeCurrencies, summarizeCurrency } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRecords } from '@/hooks/useOpenTab';
import { useShareStatement } from '@/hooks/useShareStatement';
import { useSettingsStore } from '@/state/settingsStore';

import { CategorySplit } from './CategorySplit';
import { MonthChart } from './MonthChart';
import { RecipientList } from './RecipientList';
import { YearTotal } from './YearTotal';

type YearReportProps = { insights: YearInsights; onChangeYear: (calendarYear: CalendarYear) => void };

/** Shows one currency at a time. */
export function YearReport({ insights, onChangeYear }: YearReportProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatStoredMoney } = useFormat();
  const openRecords = useOpenRecords();
  const statementAction = useShareStatement(insights.calendarYear, insights.range);
  const [preferredCurrency, setPreferredCurrency] = useState(
    useSettingsStore((settings) => settings.currency),
  );

  const summaries = summarizeCurrencies(insights.months.flatMap((month) => month.totals));
  const summary = summaries.find((candidate) => candidate.currency === preferredCurrency) ?? summaries[0];
  if (!summary) {
    return (
      <>
        <Card>
          <YearTotal
            insights={insights}
            summary={summarizeCurrency([], preferredCurrency)}
            onChangeYear={onChangeYear}
          />
        </Card>
        <EmptyState icon="bar-chart" title={t('insights.emptyTitle')} message={t('insights.emptyMessage')} />
      </>
    );
  }

  const { currency } = summary;
  const hasSeveralCurrencies = summaries.length > 1;
  const months = insights.months.map(({ month, range, totals }) => ({
    name: getMonthName(insights.calendarYear, month, language),
    range,
    summary: summarizeCurrency(totals, currency),
  }));

  function showRecords(range: DateRange, recipient?: string | null): void {
    openRecords({ range, recipient, currency: hasSeveralCurrencies ? currency : undefined });
  }

  return (
    <>
      <Card>
        <YearTotal insights={insights} summary={summary} onChangeYear={onChangeYear} />
        {hasSeveralCurrencies && (
          <ChipGroup
            label={t('settings.currency')}
            options={summaries.map((option) => ({ value: option.currency, label: option.currency }))}
            value={currency}
            onChange={setPreferredCurrency}
          />
        )}
        <MonthChart months={months} onSelect={showRecords} />
        <Divider />
        <CategorySplit summary={summary} />
      </Card>
      <RecipientList
        totals={insights.recipients.filter((total) => total.currency === currency)}
        onSelect={(recipient) => showRecords(insights.range, recipient)}
      />
      <FileErrorNotice error={statementAction.error} />
      <Button
        variant="secondary"
        icon="picture-as-pdf"
        label={t('statement.action')}
        isBusy={statementAction.isPending}
        onPress={statementAction.run}
      />
      <ListGroup title={t('insights.byMonth')}>
        {months
          .filter((month) => month.summary.count > 0)
          .map((month) => (
            <ListRow
              key={month.name}
              title={month.name}
              value={formatStoredMoney(month.summary.amount, currency)}
              onPress={() => showRecords(month.range)}
            />
          ))}
      </ListGroup>
    </>
  );
}
