import { createDatabase } from '@/db/database';
import { insertRecords } from '@/db/recordsRepository';
import { writeSettings } from '@/db/settingsRepository';
import { upsertSnapshots } from '@/db/snapshotsRepository';

import { buildRecord } from './builders';
import { openMemoryConnection } from '../../scripts/node/memoryConnection';

/** Returns a migrated in-memory database that holds the given data, and its raw connection. */
export async function createTestDatabase({ records = [], snapshots = [], settings = {} } = {}) {
  const connection = await openMemoryConnection();
  const database = createDatabase(async () => connection);
  await database.runTransaction(async () => {
    await writeSettings(connection, { currency: 'IDR', ...settings });
    await upsertSnapshots(connection, snapshots);
    await insertRecords(connection, records);
  });
  return { database, connection };
}

/** Stops the database file from growing and uses up its free space, so that SQLite reports a full disk. */
export async function fillDisk(connection) {
  await connection.executeScript('PRAGMA max_page_count = 1');
  const records = Array.from({ length: 100 }, () => buildRecord({ date: '2020-01-01' }));
  await Promise.allSettled(records.map((record) => insertRecords(connection, [record])));
}

/** Makes the statement at `failingIndex` fail, counting from now. */
export function failStatementAt(connection, failingIndex: number) {
  let statementCount = 0;
  for (const methodName of ['executeScript', 'runQuery']) {
    const runStatement = connection[methodName];
    connection[methodName] = (...statement) => {
      statementCount += 1;
      return statementCount === failingIndex + 1
        ? Promise.reject(new Error('database or disk is full'))
        : runStatement(...statement);
    };
  }
}
