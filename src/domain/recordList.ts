import { toIsoMonth } from './dates';
import type { GivingRecord } from './record';

export type RecordListItem =
  { type: 'month'; key: string; month: string } | { type: 'record'; key: string; record: GivingRecord };

/** Inserts a header before the first record of each month. */
export function groupByMonth(records: GivingRecord[]): RecordListItem[] {
  const items: RecordListItem[] = [];
  let previousMonth = '';
  for (const record of records) {
    const month = toIsoMonth(record.date);
    if (month !== previousMonth) items.push({ type: 'month', key: month, month });
    items.push({ type: 'record', key: record.id, record });
    previousMonth = month;
  }
  return items;
}
