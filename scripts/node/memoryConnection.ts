import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/platform/sqlite';

export interface MemoryConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database to do so, which resets its pragmas. */
  exportFile(): Uint8Array;
}

/** Opens an empty in-memory SQLite database, for tests and benchmarks. */
export async function openMemoryConnection(): Promise<MemoryConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runQuery<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    exportFile: () => database.export(),
  };
}
