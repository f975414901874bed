import { createDatabase } from '@/db/database';
import { migrateDatabase, NewerDatabaseError } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations';
import { countAllRecords, insertRecords, listAllRecords } from '@/db/recordsRepository';
import { isStorageFullError } from '@/platform/storageError';

import { openMemoryConnection } from '../../scripts/node/memoryConnection';
import { buildRecord, buildSnapshot } from '../support/builders';
import { createTestDatabase, failStatementAt, fillDisk } from '../support/testDatabase';

test('a read waits for a transaction, and sees nothing of it after a rollback', async () => {
  const { database } = await createTestDatabase();
  const transaction = database.runTransaction(async (connection) => {
    await insertRecords(connection, [buildRecord()]);
    await new Promise(setImmediate);
    throw new Error('Interrupted');
  });
  const recordCount = database.runRead(countAllRecords);
  await expect(transaction).rejects.toThrow('Interrupted');
  expect(await recordCount).toBe(0);
});

test('a full disk is reported as such, although SQLite has rolled back already', async () => {
  const { database, connection } = await createTestDatabase();
  await fillDisk(connection);
  const error = await database
    .runTransaction(() => insertRecords(connection, [buildRecord()]))
    .catch((reason) => reason);
  expect(isStorageFullError(error)).toBe(true);
});

test('a database that failed to open is opened again on the next use', async () => {
  const database = createDatabase(
    jest.fn(openMemoryConnection).mockRejectedValueOnce(new Error('Cannot open')),
  );
  await expect(database.runRead(countAllRecords)).rejects.toThrow('Cannot open');
  expect(await database.runRead(countAllRecords)).toBe(0);
});

test('a database of a newer version is refused and left untouched', async () => {
  const { connection } = await createTestDatabase({ records: [buildRecord()] });
  await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalFile = Buffer.from(connection.exportFile());
  await expect(createDatabase(async () => connection).runRead(countAllRecords)).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(originalFile.equals(connection.exportFile())).toBe(true);
});

describe('a later migration', () => {
  const snapshot = buildSnapshot();
  const payment = buildRecord({ category: 'zakat', calcSnapshotId: snapshot.id });
  const createLinkedDatabase = () => createTestDatabase({ records: [payment], snapshots: [snapshot] });

  test('can rebuild a table without losing links', async () => {
    const { connection } = await createLinkedDatabase();
    const rebuild = `CREATE TABLE rebuilt (id TEXT PRIMARY KEY); INSERT INTO rebuilt SELECT id FROM snapshots;
      DROP TABLE snapshots; ALTER TABLE rebuilt RENAME TO snapshots`;
    await migrateDatabase(connection, [...MIGRATIONS, rebuild]);
    expect(await listAllRecords(connection)).toEqual([payment]);
  });

  test('is refused if it leaves a dangling link', async () => {
    const { connection } = await createLinkedDatabase();
    await expect(migrateDatabase(connection, [...MIGRATIONS, 'DELETE FROM snapshots'])).rejects.toThrow(
      'foreign key violations',
    );
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'is applied exactly once if statement %i fails and the app starts again',
    async (failingIndex) => {
      const { connection } = await createLinkedDatabase();
      const migrations = [...MIGRATIONS, 'UPDATE records SET amount = amount + 1'];
      failStatementAt(connection, failingIndex);
      await expect(migrateDatabase(connection, migrations)).rejects.toThrow();
      await migrateDatabase(connection, migrations);
      expect(await listAllRecords(connection)).toEqual([{ ...payment, amount: payment.amount + 1 }]);
    },
  );
});
