import * as v from 'valibot';

import { settingsSchema, type Settings } from '@/domain/settings';
import type { Database, SqlConnection } from '@/platform/sqlite';

/** False on the first run, and after a reset. */
export async function hasSettings(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.runQuery('SELECT 1 FROM settings LIMIT 1');
  return rows.length > 0;
}

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.runQuery<{ name: string; value: string }>('SELECT name, value FROM settings');
  return v.parse(
    settingsSchema,
    Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  );
}

export async function writeSettings(connection: SqlConnection, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await connection.runQuery('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}

/** Writes `changes` in one transaction, and returns the resulting settings. */
export function commitSettings(database: Database, changes: Partial<Settings>): Promise<Settings> {
  return database.runTransaction(async (connection) => {
    await writeSettings(connection, changes);
    return readSettings(connection);
  });
}
