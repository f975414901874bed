import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional `parameters`, and returns its rows. */
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /** Runs `operation` with exclusive use of the connection. */
  runRead<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if `operation` rejects. */
  runTransaction<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
}

export async function openNativeConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('semai.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    runQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
