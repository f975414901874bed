import dayjs from 'dayjs';

import { addDays, ALL_DATES, toIsoDate, type DateRange } from './dates';

export const PERIODS = ['week', 'month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** Returns the period that contains `isoDate`. A week runs from Monday to Sunday in every locale. */
export function getPeriodRange(period: Period, isoDate: string): DateRange {
  if (period === 'all') return ALL_DATES;
  const date = dayjs(isoDate);
  if (period === 'week') {
    const daysSinceMonday = (date.day() + 6) % 7;
    return { start: addDays(isoDate, -daysSinceMonday), end: addDays(isoDate, 6 - daysSinceMonday) };
  }
  return { start: toIsoDate(date.startOf(period).toDate()), end: toIsoDate(date.endOf(period).toDate()) };
}
