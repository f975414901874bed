import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FittedText } from '@/components/ui/FittedText';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { YearInsights } from '@/db/insightsRepository';
import type { CalendarYear } from '@/domain/calendarYear';
import type { Summary } from '@/domain/totals';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentDate } from '@/state/currentDateStore';

type YearTotalProps = {
  insights: YearInsights;
  summary: Summary;
  onChangeYear: (calendarYear: CalendarYear) => void;
};

export function YearTotal({ insights, summary, onChangeYear }: YearTotalProps): ReactNode {
  const { t } = useTranslation();
  const { formatStoredMoney } = useFormat();
  const { calendar, year } = insights.calendarYear;
  const isCurrentYear = insights.range.end >= useCurrentDate();

  return (
    <Row gap={0}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('insights.previousYear')}
        disabled={!insights.hasEarlierRecords}
        onPress={() => onChangeYear({ calendar, year: year - 1 })}
      />
      <Column accessible testID="year-total" flex={1} gap={0}>
        <Text variant="overline" color="secondary" align="center">
          {t('insights.givenIn', { year: t(`insights.years.${calendar}`, { year }) })}
        </Text>
        <FittedText variant="display" align="center">
          {formatStoredMoney(summary.amount, summary.currency)}
        </FittedText>
        <Text variant="caption" color="secondary" align="center">
          {t('common.recordCount', { count: summary.count })}
        </Text>
      </Column>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('insights.nextYear')}
        disabled={isCurrentYear}
        onPress={() => onChangeYear({ calendar, year: year + 1 })}
      />
    </Row>
  );
}
