import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import { EmptyRecordList } from '@/components/records/EmptyRecordList';
import { FilterBar } from '@/components/records/FilterBar';
import { RecordRow } from '@/components/records/RecordRow';
import { RecordsHeader } from '@/components/records/RecordsHeader';
import { FilterTotal, MonthHeader } from '@/components/records/TotalLine';
import { Background } from '@/components/ui/Background';
import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import { useTabBarClearance } from '@/hooks/useLayout';
import { useRecordList, type RecordListRef } from '@/hooks/useRecordList';

export function RecordsScreen(): ReactNode {
  const listRef = useRef<RecordListRef>(null);
  const [isListReady, setIsListReady] = useState(false);
  const { items, totals, isLoading, loadNextPage } = useRecordList(listRef, isListReady);
  const paddingBottom = useTabBarClearance();
  useScrollToTop(listRef);

  return (
    <Background>
      <RecordsHeader />
      <FlashList
        ref={listRef}
        testID="record-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'month' ? (
            <MonthHeader month={item.month} totals={totals} />
          ) : (
            <RecordRow record={item.record} />
          )
        }
        ListHeaderComponent={
          <>
            <FilterBar />
            {items.length > 0 && <FilterTotal totals={totals} />}
          </>
        }
        ListEmptyComponent={isLoading ? LoadingIndicator : EmptyRecordList}
        onLoad={() => setIsListReady(true)}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        // The default keeps the old first row in position, which would hide a new row above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      />
    </Background>
  );
}
