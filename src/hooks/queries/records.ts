import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type FetchQueryOptions,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readRecordPage, type PageCursor, type RecordPage } from '@/db/pagesRepository';
import { countAllRecords, deleteRecord, listRecentRecords, upsertRecord } from '@/db/recordsRepository';
import { upsertSnapshots } from '@/db/snapshotsRepository';
import type { GivingRecord } from '@/domain/record';
import type { RecordCriteria } from '@/domain/recordFilter';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import type { Database } from '@/platform/sqlite';
import { useServices } from '@/state/services';

import { RECORD_PAGES_KEY } from './queryClient';
import { useRunTransaction } from './transaction';

const RECENT_RECORD_COUNT = 100;

function flattenPages({ pages }: InfiniteData<RecordPage>): GivingRecord[] {
  return pages.flatMap((page) => page.records);
}

export function useRecordPages(criteria: RecordCriteria): UseInfiniteQueryResult<GivingRecord[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [RECORD_PAGES_KEY, criteria],
    queryFn: ({ pageParam }) =>
      database.runRead((connection) => readRecordPage(connection, criteria, pageParam)),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function getRecentRecordsQuery(database: Database): FetchQueryOptions<GivingRecord[]> {
  return {
    queryKey: ['recentRecords'],
    queryFn: () => database.runRead((connection) => listRecentRecords(connection, RECENT_RECORD_COUNT)),
  };
}

export function useRecentRecords(): GivingRecord[] {
  return useQuery(getRecentRecordsQuery(useServices().database)).data ?? [];
}

export function useRecordCount(): number | undefined {
  const { database } = useServices();
  return useQuery({ queryKey: ['recordCount'], queryFn: () => database.runRead(countAllRecords) }).data;
}

/** `pendingSnapshot` is stored in the same transaction, and only if `record` is linked to it. */
export function useSaveRecord(): (record: GivingRecord, pendingSnapshot?: CalcSnapshot) => Promise<void> {
  const runTransaction = useRunTransaction();
  return (record, pendingSnapshot) =>
    runTransaction(async (connection) => {
      if (pendingSnapshot?.id === record.calcSnapshotId) await upsertSnapshots(connection, [pendingSnapshot]);
      await upsertRecord(connection, record);
    });
}

export function useDeleteRecord(): (record: GivingRecord) => Promise<void> {
  const runTransaction = useRunTransaction();
  return (record) =>
    runTransaction((connection) => deleteRecord(connection, record, new Date().toISOString()));
}
