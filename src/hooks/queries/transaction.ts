import { useQueryClient } from '@tanstack/react-query';

import type { SqlConnection } from '@/platform/sqlite';
import { useServices } from '@/state/services';

import { refreshQueries } from './queryClient';

/** The returned function runs `operation` in one transaction, and reloads every query after the commit. */
export function useRunTransaction(): (
  operation: (connection: SqlConnection) => Promise<void>,
) => Promise<void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return async (operation) => {
    await database.runTransaction(operation);
    refreshQueries(queryClient);
  };
}
