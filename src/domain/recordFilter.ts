import type { CurrencyCode } from './currency';
import type { DateRange } from './dates';
import { getPeriodRange, type Period } from './periods';
import type { Category } from './record';

/** Selects records. An undefined field matches every record. */
export type RecordCriteria = {
  range: DateRange;
  category?: Category;
  currency?: CurrencyCode;
  /** null selects the records without a recipient. */
  recipient?: string | null;
  searchText?: string;
};

/** The user's selection in Records. A period stays symbolic, so that it moves on at midnight. */
export type RecordFilter = Omit<RecordCriteria, 'range'> & { range: Period | DateRange };

export const DEFAULT_FILTER: RecordFilter = { range: 'all' };

export function resolveFilter(filter: RecordFilter, currentDate: string): RecordCriteria {
  const range = typeof filter.range === 'string' ? getPeriodRange(filter.range, currentDate) : filter.range;
  return { ...filter, range };
}
