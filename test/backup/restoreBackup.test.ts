import { decryptBackup } from '@/backup/archive';
import { createBackupFile } from '@/backup/exportBackup';
import { restoreBackup } from '@/backup/restoreBackup';
import { deleteAllData } from '@/db/backupRepository';
import { listAllRecords } from '@/db/recordsRepository';
import { listSnapshots } from '@/db/snapshotsRepository';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { TEST_BACKUP_PASSWORD as password } from '../../dev/credentials';
import { createSampleRecords } from '../../dev/sampleRecords';
import { nodeCryptoProvider as cryptoProvider } from '../../scripts/node/nodeCryptoProvider';
import contents from '../fixtures/backup-v1.json';
import { buildRecord, buildSnapshot, CURRENT_DATE } from '../support/builders';
import { createTestDatabase, failStatementAt } from '../support/testDatabase';

async function readAllData(connection) {
  return [
    await listAllRecords(connection),
    await listSnapshots(connection),
    await connection.runQuery('SELECT * FROM settings'),
  ];
}

async function exportContents(storedData, preferences = DEFAULT_PREFERENCES) {
  const { database } = await createTestDatabase(storedData);
  const { bytes } = await createBackupFile(
    { database, cryptoProvider },
    { password, preferences, onStage: jest.fn() },
  );
  return decryptBackup(bytes, password, cryptoProvider);
}

test('restore replaces the records and the calculations', async () => {
  const { database, connection } = await createTestDatabase({
    records: [buildRecord()],
    snapshots: [buildSnapshot()],
  });
  await restoreBackup(database, contents);
  expect(await listAllRecords(connection)).toEqual(contents.records);
  expect(await listSnapshots(connection)).toEqual(contents.snapshots);
});

test('settings and preferences move to another phone', async () => {
  const settings = {
    currency: 'MYR',
    hijriDayOffset: -1,
    haul: { month: 9, day: 1, firstYear: 1448 },
    haulReminderDismissedOn: CURRENT_DATE,
  };
  const preferences = {
    language: 'id',
    themeMode: 'dark',
    amountsHidden: true,
    nisabBasis: 'silver',
    harvestUnit: 'kg',
    prices: contents.settings.prices,
  };
  const { database } = await createTestDatabase();
  expect(await restoreBackup(database, await exportContents({ settings }, preferences))).toMatchObject({
    settings,
    preferences,
  });
});

test.each([true, false])(
  'a phone with lockEnabled %s keeps it, whatever the backup’s phone had',
  async (lockEnabled) => {
    const { database } = await createTestDatabase({ settings: { lockEnabled } });
    const { settings } = await restoreBackup(
      database,
      await exportContents({ settings: { lockEnabled: !lockEnabled } }),
    );
    expect(settings.lockEnabled).toBe(lockEnabled);
  },
);

test.each([
  [
    'restore',
    (database) => restoreBackup(database, { ...contents, records: createSampleRecords(2001, CURRENT_DATE) }),
  ],
  ['reset', (database) => database.runTransaction(deleteAllData)],
])('%s keeps all old data when its Nth statement fails, for every N', async (_title, runOperation) => {
  const storedData = { records: [buildRecord()], snapshots: [buildSnapshot()] };
  let failureCount = 0;
  for (;;) {
    const { database, connection } = await createTestDatabase(storedData);
    const oldData = await readAllData(connection);
    failStatementAt(connection, failureCount);
    const [{ status }] = await Promise.allSettled([runOperation(database)]);
    if (status === 'fulfilled') break;
    expect(await readAllData(connection)).toEqual(oldData);
    failureCount += 1;
  }
  expect(failureCount).toBeGreaterThanOrEqual(4);
});

test('reset leaves no record text in the database file', async () => {
  const { database, connection } = await createTestDatabase({
    records: createSampleRecords(500, CURRENT_DATE),
  });
  await database.runTransaction(deleteAllData);
  expect(Buffer.from(connection.exportFile()).includes('Orphanage')).toBe(false);
});
