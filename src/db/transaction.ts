import type { SqlConnection } from '@/platform/sqlite';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already. The failing ROLLBACK must not hide `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
