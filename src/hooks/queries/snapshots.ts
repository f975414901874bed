import { useQuery, useQueryClient, type FetchQueryOptions } from '@tanstack/react-query';

import { listPayments } from '@/db/recordsRepository';
import { deleteSnapshot, listSnapshots, upsertSnapshots } from '@/db/snapshotsRepository';
import { calculateBalance, type ZakatBalance } from '@/domain/zakat/balance';
import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import type { Database } from '@/platform/sqlite';
import { useServices } from '@/state/services';

import { useRunTransaction } from './transaction';

function getBalancesQuery(database: Database): FetchQueryOptions<ZakatBalance[]> {
  return {
    queryKey: ['zakatBalances'],
    queryFn: () =>
      database.runRead(async (connection) => {
        const payments = await listPayments(connection);
        return (await listSnapshots(connection)).map((snapshot) => calculateBalance(snapshot, payments));
      }),
  };
}

/** Returns every saved calculation with its payments, newest first. */
export function useZakatBalances(): ZakatBalance[] | undefined {
  return useQuery(getBalancesQuery(useServices().database)).data;
}

export function useFetchZakatBalances(): () => Promise<ZakatBalance[]> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return () => queryClient.fetchQuery(getBalancesQuery(database));
}

export function useSaveSnapshot(): (snapshot: CalcSnapshot) => Promise<void> {
  const runTransaction = useRunTransaction();
  return (snapshot) => runTransaction((connection) => upsertSnapshots(connection, [snapshot]));
}

export function useDeleteSnapshot(): (id: string) => Promise<void> {
  const runTransaction = useRunTransaction();
  return (id) => runTransaction((connection) => deleteSnapshot(connection, id));
}
