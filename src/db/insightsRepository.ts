import { getMonthRange, getYearRange, MONTH_NUMBERS, type CalendarYear } from '@/domain/calendarYear';
import type { DateRange } from '@/domain/dates';
import type { CategoryTotal, RecipientTotal } from '@/domain/totals';
import type { SqlConnection } from '@/platform/sqlite';

import { findEarliestDate } from './recordsRepository';
import { sumByMonth, sumByRecipient } from './totalsRepository';

type MonthInsights = { month: number; range: DateRange; totals: CategoryTotal[] };

export type YearInsights = {
  calendarYear: CalendarYear;
  range: DateRange;
  months: MonthInsights[];
  recipients: RecipientTotal[];
  hasEarlierRecords: boolean;
};

export async function readYearInsights(
  connection: SqlConnection,
  calendarYear: CalendarYear,
  dayOffset: number,
): Promise<YearInsights> {
  const months: MonthInsights[] = [];
  for (const month of MONTH_NUMBERS) {
    const monthRange = getMonthRange(calendarYear, month, dayOffset);
    months.push({ month, range: monthRange, totals: await sumByMonth(connection, { range: monthRange }) });
  }

  const range = getYearRange(calendarYear, dayOffset);
  const earliestDate = await findEarliestDate(connection);
  return {
    calendarYear,
    range,
    months,
    recipients: await sumByRecipient(connection, { range }),
    hasEarlierRecords: earliestDate !== null && earliestDate < range.start,
  };
}
