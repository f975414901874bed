import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, type RefObject } from 'react';

import { resolveFilter } from '@/domain/recordFilter';
import { groupByMonth, type RecordListItem } from '@/domain/recordList';
import type { MonthTotal } from '@/domain/totals';
import { useCurrentDate } from '@/state/currentDateStore';
import { useRecordListStore } from '@/state/recordListStore';

import { useRecordPages } from './queries/records';
import { useMonthTotals } from './queries/totals';

/** The tab bar and the snackbar cover about this many of the list's last visible items. */
const COVERED_ITEM_COUNT = 3;
const NO_TOTALS: MonthTotal[] = [];

export type RecordListRef = FlashListRef<RecordListItem>;
type RecordList = {
  items: RecordListItem[];
  totals: MonthTotal[];
  isLoading: boolean;
  loadNextPage: () => void;
};

function scrollIntoView(list: RecordListRef, index: number): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index <= startIndex || index > endIndex - COVERED_ITEM_COUNT)
    void list.scrollToIndex({ index, viewPosition: 0.35 });
}

/** Loads the items for the current filter, and scrolls the list to a record that was just saved. */
export function useRecordList(listRef: RefObject<RecordListRef | null>, isListReady: boolean): RecordList {
  const { filter, scrollTargetId } = useRecordListStore();
  const criteria = resolveFilter(filter, useCurrentDate());
  const { data: records, isFetching, hasNextPage, fetchNextPage } = useRecordPages(criteria);
  const totals = useMonthTotals(criteria) ?? NO_TOTALS;
  const items = useMemo(() => groupByMonth(records ?? []), [records]);

  function loadNextPage(): void {
    // Fetching a page would cancel a reload that is under way.
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter, listRef]);

  const loadTargetPage = useEffectEvent(loadNextPage);
  useEffect(() => {
    if (!scrollTargetId || !isListReady || !listRef.current || isFetching) return;
    const index = items.findIndex((item) => item.key === scrollTargetId);
    if (index === -1) {
      loadTargetPage();
    } else {
      scrollIntoView(listRef.current, index);
      useRecordListStore.setState({ scrollTargetId: null });
    }
  }, [scrollTargetId, items, isFetching, isListReady, listRef]);

  return { items, totals, isLoading: isFetching, loadNextPage };
}
