import { Mutex } from 'async-mutex';

import type { Database, SqlConnection } from '@/platform/sqlite';

import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './transaction';

/**
 * Serialises all access to one connection, so that no query joins another caller's transaction.
 * The first use opens and migrates the database; after a failure, the next use tries again.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let migratedConnection: SqlConnection | undefined;

  async function prepareConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    // The default rollback journal is kept: a write-ahead log would retain the text of deleted records.
    await connection.executeScript(
      'PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -65536',
    );
    await migrateDatabase(connection, MIGRATIONS);
    return connection;
  }

  const runRead: Database['runRead'] = (operation) =>
    mutex.runExclusive(async () => {
      migratedConnection ??= await prepareConnection();
      return operation(migratedConnection);
    });

  return {
    runRead,
    runTransaction: (operation) => runRead((connection) => runInTransaction(connection, operation)),
  };
}
