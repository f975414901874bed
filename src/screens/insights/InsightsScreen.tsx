import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { YearReport } from '@/components/insights/YearReport';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { StackPage } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CALENDARS, getCalendarYear } from '@/domain/calendarYear';
import { useYearInsights } from '@/hooks/queries/insights';
import { useCurrentDate } from '@/state/currentDateStore';
import { useSettingsStore } from '@/state/settingsStore';

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const dayOffset = useSettingsStore((settings) => settings.hijriDayOffset);
  const [calendarYear, setCalendarYear] = useState(getCalendarYear('gregorian', currentDate, dayOffset));
  const insights = useYearInsights(calendarYear);

  return (
    <StackPage title={t('insights.title')}>
      <SegmentedControl
        label={t('insights.calendar')}
        options={CALENDARS.map((value) => ({ value, label: t(`insights.calendars.${value}`) }))}
        value={calendarYear.calendar}
        onChange={(calendar) => setCalendarYear(getCalendarYear(calendar, currentDate, dayOffset))}
      />
      {insights ? <YearReport insights={insights} onChangeYear={setCalendarYear} /> : <LoadingIndicator />}
    </StackPage>
  );
}
