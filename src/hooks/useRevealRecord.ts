import { findRecordIndex, PAGE_SIZE } from '@/db/pagesRepository';
import type { GivingRecord } from '@/domain/record';
import { DEFAULT_FILTER, resolveFilter, type RecordFilter } from '@/domain/recordFilter';
import { useCurrentDate } from '@/state/currentDateStore';
import { useRecordListStore } from '@/state/recordListStore';
import { useServices } from '@/state/services';

import { useOpenTab } from './useOpenTab';

/** A record further down than this is shown by filtering on its date, instead of by loading every page above it. */
const MAX_SCROLL_INDEX = 4 * PAGE_SIZE;

/** The returned function opens Records with `record` in view. `previousDate` is the date before an edit. */
export function useRevealRecord(): (record: GivingRecord, previousDate?: string) => Promise<void> {
  const { database } = useServices();
  const openTab = useOpenTab();

  async function selectFilter(record: GivingRecord, hasMoved: boolean): Promise<RecordFilter> {
    const currentFilter = useRecordListStore.getState().filter;
    for (const filter of [currentFilter, DEFAULT_FILTER]) {
      const criteria = resolveFilter(filter, useCurrentDate.getState());
      const index = await database.runRead((connection) => findRecordIndex(connection, criteria, record.id));
      const isAlreadyLoaded = filter === currentFilter && !hasMoved;
      if (index !== null && (isAlreadyLoaded || index < MAX_SCROLL_INDEX)) return filter;
    }
    return { range: { start: record.date, end: record.date } };
  }

  return async (record, previousDate) => {
    useRecordListStore.setState({
      filter: await selectFilter(record, record.date !== previousDate),
      scrollTargetId: record.id,
    });
    openTab('Records');
  };
}
