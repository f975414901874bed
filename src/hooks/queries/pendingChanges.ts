import { useQuery } from '@tanstack/react-query';

import { readPendingChanges, type PendingChanges } from '@/db/backupRepository';
import { useServices } from '@/state/services';
import { useSettingsStore } from '@/state/settingsStore';

/** Returns the changes that no backup holds yet. */
export function usePendingChanges(): PendingChanges | undefined {
  const { database } = useServices();
  const lastBackupAt = useSettingsStore((settings) => settings.lastBackupAt);
  return useQuery({
    queryKey: ['pendingChanges', lastBackupAt],
    queryFn: () => database.runRead((connection) => readPendingChanges(connection, lastBackupAt)),
  }).data;
}
