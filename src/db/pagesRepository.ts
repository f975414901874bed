import type { GivingRecord } from '@/domain/record';
import type { RecordCriteria } from '@/domain/recordFilter';
import type { SqlConnection } from '@/platform/sqlite';

import { buildRecordCondition } from './recordCriteria';
import { RECORD_COLUMNS } from './recordsRepository';

export const PAGE_SIZE = 50;

/** The sort key of the last record of the previous page. */
export type PageCursor = { date: string; sequence: number };
export type RecordPage = { records: GivingRecord[]; nextCursor: PageCursor | null };

/** Returns the page after `cursor`, newest first. A null `cursor` selects the first page. */
export async function readRecordPage(
  connection: SqlConnection,
  criteria: RecordCriteria,
  cursor: PageCursor | null,
): Promise<RecordPage> {
  const { date, sequence } = cursor ?? { date: criteria.range.end, sequence: Number.MAX_SAFE_INTEGER };
  // Ending the range at the cursor makes the index seek start there, however deep the page is.
  const { sql, parameters } = buildRecordCondition({ ...criteria, range: { ...criteria.range, end: date } });
  const rows = await connection.runQuery<GivingRecord & PageCursor>(
    `SELECT sequence, ${RECORD_COLUMNS} FROM records WHERE ${sql} AND (date <> ? OR sequence < ?)
     ORDER BY date DESC, sequence DESC LIMIT ${PAGE_SIZE}`,
    [...parameters, date, sequence],
  );
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    records: rows.map(({ sequence: _sequence, ...record }) => record),
    nextCursor: lastRow ? { date: lastRow.date, sequence: lastRow.sequence } : null,
  };
}

/** Returns the index of the record in the newest-first list for `criteria`, or null if it does not match. */
export async function findRecordIndex(
  connection: SqlConnection,
  criteria: RecordCriteria,
  id: string,
): Promise<number | null> {
  const { sql, parameters } = buildRecordCondition(criteria);
  const [row] = await connection.runQuery<{ newerCount: number }>(
    `SELECT (SELECT count(*) FROM records WHERE (date, sequence) > (target.date, target.sequence) AND ${sql})
       AS newerCount
     FROM records AS target WHERE ${sql} AND id = ?`,
    [...parameters, ...parameters, id],
  );
  return row?.newerCount ?? null;
}
