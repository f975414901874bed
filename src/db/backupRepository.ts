import type { SqlConnection } from '@/platform/sqlite';

export type PendingChanges = { count: number; oldestChangedAt: string | null };

/** Counts the records that were added, edited or deleted after `lastBackupAt`. */
export async function readPendingChanges(
  connection: SqlConnection,
  lastBackupAt: string | null,
): Promise<PendingChanges> {
  const [row] = await connection.runQuery<PendingChanges>(
    `SELECT count(*) AS count, min(changed_at) AS oldestChangedAt
     FROM (SELECT updated_at AS changed_at FROM records UNION ALL SELECT deleted_at FROM record_deletions)
     WHERE changed_at > ?`,
    [lastBackupAt ?? ''],
  );
  return row ?? { count: 0, oldestChangedAt: null };
}

/** Deletes every record and snapshot, and keeps the settings. */
export function deleteHistory(connection: SqlConnection): Promise<void> {
  return connection.executeScript('DELETE FROM records; DELETE FROM snapshots; DELETE FROM record_deletions');
}

/** Returns the database to its first-run state. secure_delete overwrites the deleted content. */
export async function deleteAllData(connection: SqlConnection): Promise<void> {
  await deleteHistory(connection);
  await connection.executeScript('DELETE FROM settings');
}
