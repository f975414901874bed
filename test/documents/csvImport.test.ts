import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { countAllRecords, listRecords } from '@/db/recordsRepository';
import { createCsvFile } from '@/documents/csvExport';
import { importDrafts, planCsvImport } from '@/documents/csvImport';
import { ALL_DATES } from '@/domain/dates';
import { duplicateRecord } from '@/domain/record';

import { createSampleRecords } from '../../dev/sampleRecords';
import { nodeCryptoProvider } from '../../scripts/node/nodeCryptoProvider';
import { languageArbitrary, recordsArbitrary } from '../support/arbitraries';
import { CURRENT_DATE } from '../support/builders';
import { createPickedFile } from '../support/fakeServices';
import { createTestDatabase, failStatementAt } from '../support/testDatabase';

const OPTIONS = { language: 'en', currency: 'IDR', currentDate: CURRENT_DATE } as const;

function createRepeatedRowsFile(rowCount: number) {
  return createPickedFile(`Date,Category,Amount\n${'2026-01-01,Infaq,5000\n'.repeat(rowCount)}`);
}

async function importFile(database, file, language = 'en') {
  const { newDrafts } = await planCsvImport(database, file, { ...OPTIONS, language });
  await importDrafts({ database, cryptoProvider: nodeCryptoProvider }, newDrafts);
}

async function listDrafts(connection) {
  return (await listRecords(connection, { range: ALL_DATES })).map((record) =>
    duplicateRecord(record, record.date),
  );
}

test('exporting any records and importing them into an empty app gives the same records', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, languageArbitrary, async (records, language) => {
      const source = await createTestDatabase({ records });
      const target = await createTestDatabase();
      await importFile(
        target.database,
        createPickedFile((await createCsvFile(source.database, language)).bytes),
        language,
      );
      expect(await listDrafts(target.connection)).toEqual(await listDrafts(source.connection));
    }),
  );
});

test.each([
  ['two equal rows are two gifts', [2], 2],
  ['importing a file twice adds nothing', [2, 2], 2],
  ['a file that gained an equal row adds one', [2, 3], 3],
])('%s', async (_title, rowCounts, expectedCount) => {
  const { database, connection } = await createTestDatabase();
  for (const rowCount of rowCounts) await importFile(database, createRepeatedRowsFile(rowCount));
  expect(await countAllRecords(connection)).toBe(expectedCount);
});

test('a failure in the second batch imports nothing', async () => {
  const { database, connection } = await createTestDatabase();
  failStatementAt(connection, 2);
  await expect(
    importDrafts({ database, cryptoProvider: nodeCryptoProvider }, createSampleRecords(2001, CURRENT_DATE)),
  ).rejects.toThrow();
  expect(await countAllRecords(connection)).toBe(0);
});

test.each([
  ['spreadsheetFile', zipSync({ 'xl/workbook.xml': new Uint8Array() })],
  ['unsupportedEncoding', Buffer.from('Date,Category,Amount,Café', 'latin1')],
])('a file is rejected as %s', async (cause, bytes) => {
  const { database } = await createTestDatabase();
  expect((await planCsvImport(database, createPickedFile(bytes), OPTIONS)).errors).toMatchObject([{ cause }]);
});

test('a file over 32 MB is refused before it is read', async () => {
  const { database } = await createTestDatabase();
  const file = { ...createRepeatedRowsFile(1), size: 32 * 1024 * 1024 + 1 };
  expect((await planCsvImport(database, file, OPTIONS)).errors).toMatchObject([{ cause: 'fileTooLarge' }]);
  expect(file.readBytes).not.toHaveBeenCalled();
});
