import { keepPreviousData, useQuery, type FetchQueryOptions } from '@tanstack/react-query';

import { sumByMonth, sumByPeriod } from '@/db/totalsRepository';
import type { Period } from '@/domain/periods';
import type { RecordCriteria } from '@/domain/recordFilter';
import type { CategoryTotal, MonthTotal } from '@/domain/totals';
import type { Database } from '@/platform/sqlite';
import { useCurrentDate } from '@/state/currentDateStore';
import { useServices } from '@/state/services';

export type PeriodTotals = Record<Period, CategoryTotal[]>;

export function getPeriodTotalsQuery(
  database: Database,
  currentDate: string,
): FetchQueryOptions<PeriodTotals> {
  return {
    queryKey: ['periodTotals', currentDate],
    queryFn: () => database.runRead((connection) => sumByPeriod(connection, currentDate)),
  };
}

export function usePeriodTotals(): PeriodTotals | undefined {
  const query = getPeriodTotalsQuery(useServices().database, useCurrentDate());
  return useQuery({ ...query, placeholderData: keepPreviousData }).data;
}

export function useMonthTotals(criteria: RecordCriteria): MonthTotal[] | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: ['monthTotals', criteria],
    queryFn: () => database.runRead((connection) => sumByMonth(connection, criteria)),
  }).data;
}
