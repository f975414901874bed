import { readPendingChanges } from '@/db/backupRepository';
import { findRecordIndex, readRecordPage } from '@/db/pagesRepository';
import { deleteRecord, insertRecords, listAllRecords, listRecords } from '@/db/recordsRepository';
import { deleteSnapshot, listSnapshots, upsertSnapshots } from '@/db/snapshotsRepository';
import { ALL_DATES } from '@/domain/dates';

import { buildRecord, buildSnapshot } from '../support/builders';
import { createTestDatabase } from '../support/testDatabase';

test('emoji, Arabic, quotes and line breaks are stored as typed, up to the limit', async () => {
  const record = buildRecord({
    recipient: '🌙'.repeat(100),
    description: `صدقة "100%"\n'); DROP TABLE records; --`,
  });
  const { connection } = await createTestDatabase({ records: [record] });
  expect(await listAllRecords(connection)).toEqual([record]);
});

test.each([
  { amount: 0 },
  { amount: 1.5 },
  { date: '2027-02-30' },
  { recipient: '🌙'.repeat(101) },
  { category: 'infaq', zakatType: 'maal' },
  { category: 'zakat', calcSnapshotId: 'missing' },
])('the schema refuses invalid record %#', async (overrides) => {
  const { connection } = await createTestDatabase();
  await expect(insertRecords(connection, [buildRecord(overrides)])).rejects.toThrow(
    /constraint failed|cannot store/,
  );
});

test('pages hold each record once, newest first, also within one date', async () => {
  const records = Array.from({ length: 150 }, (_, index) =>
    buildRecord({ date: index < 70 ? '2026-01-01' : '2026-01-02' }),
  );
  const { connection } = await createTestDatabase({ records });
  const pagedRecords = [];
  let cursor = null;
  do {
    const page = await readRecordPage(connection, { range: ALL_DATES }, cursor);
    pagedRecords.push(...page.records);
    cursor = page.nextCursor;
  } while (cursor);
  expect(pagedRecords).toEqual(records.reverse());
});

test.each([
  [undefined, 2],
  ['infaq', 1],
  ['sadaqah', null],
])('with category %s, the oldest record has index %s', async (category, expectedIndex) => {
  const records = [buildRecord({ category: 'infaq' }), buildRecord({ category: 'infaq' }), buildRecord()];
  const { connection } = await createTestDatabase({ records });
  expect(await findRecordIndex(connection, { range: ALL_DATES, category }, records[0].id)).toBe(
    expectedIndex,
  );
});

describe('search', () => {
  const TEXTS = ['Masjid Raya', '100% rice', 'a_b', 'a\\b', 'ÉCOLE [*]^', 'صدقة جارية'];

  describe.each(['recipient', 'description'])('in the %s', (fieldName) => {
    test.each([
      ['JID r', 'Masjid Raya'],
      ['%', '100% rice'],
      ['_', 'a_b'],
      ['\\', 'a\\b'],
      ['école [*]^', 'ÉCOLE [*]^'],
      ['جارية', 'صدقة جارية'],
    ])('%s finds only %s', async (searchText, expectedText) => {
      const { connection } = await createTestDatabase({
        records: TEXTS.map((text) => buildRecord({ [fieldName]: text })),
      });
      expect(await listRecords(connection, { range: ALL_DATES, searchText })).toMatchObject([
        { [fieldName]: expectedText },
      ]);
    });
  });
});

describe('a calculation with a payment', () => {
  const snapshot = buildSnapshot();
  const payment = buildRecord({ category: 'zakat', calcSnapshotId: snapshot.id });

  test('keeps the record when it is deleted', async () => {
    const { connection } = await createTestDatabase({ records: [payment], snapshots: [snapshot] });
    await deleteSnapshot(connection, snapshot.id);
    expect(await listAllRecords(connection)).toEqual([{ ...payment, calcSnapshotId: null }]);
  });

  test('keeps the link when it is replaced', async () => {
    const { connection } = await createTestDatabase({ records: [payment], snapshots: [snapshot] });
    const replacement = buildSnapshot({ id: snapshot.id, cash: '200000000' });
    await upsertSnapshots(connection, [replacement]);
    expect(await listSnapshots(connection)).toEqual([replacement]);
    expect(await listAllRecords(connection)).toEqual([payment]);
  });
});

describe('changes since a backup', () => {
  const [before, lastBackupAt, after] = [
    '2027-01-01T00:00:00.000Z',
    '2027-01-02T00:00:00.000Z',
    '2027-01-03T00:00:00.000Z',
  ];
  const unchanged = buildRecord({ createdAt: before, updatedAt: before });
  const added = buildRecord({ createdAt: after, updatedAt: after });

  test('include added and edited records', async () => {
    const edited = buildRecord({ createdAt: before, updatedAt: after });
    const { connection } = await createTestDatabase({ records: [unchanged, added, edited] });
    expect(await readPendingChanges(connection, lastBackupAt)).toEqual({ count: 2, oldestChangedAt: after });
  });

  test.each([
    ['include the deletion of a backed-up record', unchanged, 1],
    ['leave out a record that was added and deleted since', added, 0],
  ])('%s', async (_title, record, count) => {
    const { connection } = await createTestDatabase({ records: [record], settings: { lastBackupAt } });
    await deleteRecord(connection, record, after);
    expect(await readPendingChanges(connection, lastBackupAt)).toMatchObject({ count });
  });
});
