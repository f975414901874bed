import type { GivingRecord } from '@/domain/record';
import type { RecordCriteria } from '@/domain/recordFilter';
import type { SqlConnection } from '@/platform/sqlite';

import { buildRecordCondition } from './recordCriteria';
import { readSettings } from './settingsRepository';

const INSERT_BATCH_SIZE = 2000;

export const RECORD_COLUMNS = `id, category, zakat_type AS zakatType, amount, currency, date, recipient,
  description, snapshot_id AS calcSnapshotId, created_at AS createdAt, updated_at AS updatedAt`;

// "WHERE true" lets the parser tell a following ON CONFLICT from a join constraint.
const INSERT_FROM_JSON = `
  INSERT INTO records (id, category, zakat_type, amount, currency, date, recipient, description, snapshot_id,
    created_at, updated_at)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
    value ->> 7, value ->> 8, value ->> 9, value ->> 10
  FROM json_each(?) WHERE true`;

/** Returns the parameter of INSERT_FROM_JSON. SQLite reads arrays faster than objects. */
function toJsonRows(records: GivingRecord[]): string {
  const rows = records.map((record) => [
    record.id,
    record.category,
    record.zakatType,
    record.amount,
    record.currency,
    record.date,
    record.recipient,
    record.description,
    record.calcSnapshotId,
    record.createdAt,
    record.updatedAt,
  ]);
  return JSON.stringify(rows);
}

export async function insertRecords(connection: SqlConnection, records: GivingRecord[]): Promise<void> {
  for (let index = 0; index < records.length; index += INSERT_BATCH_SIZE) {
    await connection.runQuery(INSERT_FROM_JSON, [
      toJsonRows(records.slice(index, index + INSERT_BATCH_SIZE)),
    ]);
  }
}

/** Inserts `record`, or updates the stored record with its id. The currency and createdAt never change. */
export async function upsertRecord(connection: SqlConnection, record: GivingRecord): Promise<void> {
  await connection.runQuery(
    `${INSERT_FROM_JSON}
     ON CONFLICT (id) DO UPDATE SET category = excluded.category, zakat_type = excluded.zakat_type,
       amount = excluded.amount, date = excluded.date, recipient = excluded.recipient,
       description = excluded.description, snapshot_id = excluded.snapshot_id, updated_at = excluded.updated_at`,
    [toJsonRows([record])],
  );
}

export async function deleteRecord(
  connection: SqlConnection,
  record: GivingRecord,
  deletedAt: string,
): Promise<void> {
  await connection.runQuery('DELETE FROM records WHERE id = ?', [record.id]);
  const { lastBackupAt } = await readSettings(connection);
  if (lastBackupAt !== null && record.createdAt <= lastBackupAt) {
    await connection.runQuery('INSERT INTO record_deletions (deleted_at) VALUES (?)', [deletedAt]);
  }
}

/** Returns every record in insertion order. */
export function listAllRecords(connection: SqlConnection): Promise<GivingRecord[]> {
  return connection.runQuery(`SELECT ${RECORD_COLUMNS} FROM records ORDER BY sequence`);
}

/** Returns every record that matches `criteria`, oldest first. */
export function listRecords(connection: SqlConnection, criteria: RecordCriteria): Promise<GivingRecord[]> {
  const { sql, parameters } = buildRecordCondition(criteria);
  return connection.runQuery(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE ${sql} ORDER BY date, sequence`,
    parameters,
  );
}

/** Returns the records that are linked to a calculation, oldest first. */
export function listPayments(connection: SqlConnection): Promise<GivingRecord[]> {
  return connection.runQuery(
    `SELECT ${RECORD_COLUMNS} FROM records INDEXED BY records_by_snapshot
     WHERE snapshot_id IS NOT NULL ORDER BY date, sequence`,
  );
}

export async function countAllRecords(connection: SqlConnection): Promise<number> {
  const [row] = await connection.runQuery<{ count: number }>('SELECT count(*) AS count FROM records');
  return row?.count ?? 0;
}

/** Returns the most recently added records, latest first. */
export function listRecentRecords(connection: SqlConnection, limit: number): Promise<GivingRecord[]> {
  return connection.runQuery(`SELECT ${RECORD_COLUMNS} FROM records ORDER BY sequence DESC LIMIT ?`, [limit]);
}

export async function findEarliestDate(connection: SqlConnection): Promise<string | null> {
  const [row] = await connection.runQuery<{ date: string | null }>('SELECT min(date) AS date FROM records');
  return row?.date ?? null;
}

export async function hasFitrRecordSince(connection: SqlConnection, startDate: string): Promise<boolean> {
  const rows = await connection.runQuery(
    "SELECT 1 FROM records WHERE category = 'zakat' AND date >= ? AND zakat_type = 'fitr' LIMIT 1",
    [startDate],
  );
  return rows.length > 0;
}
