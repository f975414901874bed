import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJourneyCard } from '@/components/journey/EmptyJourneyCard';
import { JourneyHeader } from '@/components/journey/JourneyHeader';
import { ReminderCard } from '@/components/journey/ReminderCard';
import { SummaryCard } from '@/components/journey/SummaryCard';
import { TreeCard } from '@/components/journey/TreeCard';
import { SnippetCard } from '@/components/reflections/SnippetCard';
import { Grid } from '@/components/ui/Grid';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { TabPage } from '@/components/ui/Page';
import { PERIODS } from '@/domain/periods';
import { getDailyReflection } from '@/domain/reflection';
import { summarizeCurrencies } from '@/domain/totals';
import { usePeriodTotals } from '@/hooks/queries/totals';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useCurrentDate } from '@/state/currentDateStore';

/** In minor units. A larger total needs the full width to stay readable. */
const MAX_HALF_WIDTH_AMOUNT = 1e12;

export function JourneyScreen(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const reflection = getDailyReflection(useCurrentDate());
  const totals = usePeriodTotals();
  const isEmpty = totals?.all.length === 0;

  return (
    <TabPage header={<JourneyHeader />}>
      <TreeCard hasRecords={!isEmpty} />
      <ReminderCard />
      {isEmpty && <EmptyJourneyCard />}
      {totals ? (
        <Grid
          hasWideCells={summarizeCurrencies(totals.all).some(({ amount }) => amount > MAX_HALF_WIDTH_AMOUNT)}
        >
          {PERIODS.map((period) => (
            <SummaryCard key={period} period={period} totals={totals[period]} />
          ))}
        </Grid>
      ) : (
        <LoadingIndicator />
      )}
      <SnippetCard
        title={t('journey.todaysReflection')}
        reflection={reflection}
        onPress={() => openTab('Reflections')}
      />
    </TabPage>
  );
}
