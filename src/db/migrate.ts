import type { SqlConnection } from '@/platform/sqlite';

import { runInTransaction } from './transaction';

export class NewerDatabaseError extends Error {}

async function applyMigration(connection: SqlConnection, sql: string, version: number): Promise<void> {
  await connection.executeScript(sql);
  const violations = await connection.runQuery('PRAGMA foreign_key_check');
  if (violations.length > 0) {
    throw new Error(`Migration ${version} leaves ${violations.length} foreign key violations`);
  }
  await connection.executeScript(`PRAGMA user_version = ${version}`);
}

/** Applies each pending migration in its own transaction. `migrations[n]` leads to user_version n + 1. */
export async function migrateDatabase(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.runQuery<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds the supported ${migrations.length}`);
  }

  // With foreign keys on, a table rebuild would null every link, and the pragma is ignored in a transaction.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const [index, sql] of migrations.entries()) {
    if (index >= version)
      await runInTransaction(connection, () => applyMigration(connection, sql, index + 1));
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}
