import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readYearInsights, type YearInsights } from '@/db/insightsRepository';
import type { CalendarYear } from '@/domain/calendarYear';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

/** The previous year's result stays until the next is ready; each result names its own year. */
export function useYearInsights(calendarYear: CalendarYear): YearInsights | undefined {
  const { database } = useServices();
  const dayOffset = useSettingsStore((settings) => settings.hijriDayOffset);
  return useQuery({
    queryKey: ['yearInsights', calendarYear, dayOffset],
    queryFn: () => database.runRead((connection) => readYearInsights(connection, calendarYear, dayOffset)),
    placeholderData: keepPreviousData,
  }).data;
}
