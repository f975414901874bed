import type { CalcSnapshot } from '@/domain/zakat/snapshot';
import type { SqlConnection } from '@/platform/sqlite';

/** Inserts each snapshot, or replaces the stored one with its id, which keeps its payments linked. */
export async function upsertSnapshots(connection: SqlConnection, snapshots: CalcSnapshot[]): Promise<void> {
  await connection.runQuery(
    `INSERT INTO snapshots (id, type, currency, inputs, result, date, created_at)
     SELECT value ->> 'id', value ->> 'type', value ->> 'currency', value -> 'inputs', value -> 'result',
       value ->> 'date', value ->> 'createdAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET inputs = excluded.inputs, result = excluded.result, date = excluded.date,
       created_at = excluded.created_at`,
    [JSON.stringify(snapshots)],
  );
}

/** Returns every snapshot, newest first. */
export async function listSnapshots(connection: SqlConnection): Promise<CalcSnapshot[]> {
  const rows = await connection.runQuery<{ json: string }>(
    `SELECT json_object('id', id, 'type', type, 'currency', currency, 'inputs', json(inputs),
       'result', json(result), 'date', date, 'createdAt', created_at) AS json
     FROM snapshots ORDER BY date DESC, created_at DESC`,
  );
  return rows.map((row) => JSON.parse(row.json) as CalcSnapshot);
}

/** The linked records stay: their foreign key becomes null. */
export async function deleteSnapshot(connection: SqlConnection, id: string): Promise<void> {
  await connection.runQuery('DELETE FROM snapshots WHERE id = ?', [id]);
}
