import { create } from 'zustand';

import { DEFAULT_FILTER, type RecordFilter } from '@/domain/recordFilter';

type RecordListState = {
  filter: RecordFilter;
  /** The record that was just saved. The list scrolls to it, then clears this. */
  scrollTargetId: string | null;
};

export const useRecordListStore = create<RecordListState>(() => ({
  filter: DEFAULT_FILTER,
  scrollTargetId: null,
}));

export function replaceFilter(filter: RecordFilter): void {
  useRecordListStore.setState({ filter, scrollTargetId: null });
}

export function updateFilter(changes: Partial<RecordFilter>): void {
  replaceFilter({ ...useRecordListStore.getState().filter, ...changes });
}
