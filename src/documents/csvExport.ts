import { listRecords } from '@/db/recordsRepository';
import { encodeUtf8 } from '@/domain/bytes';
import { ALL_DATES, formatFileTimestamp } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatRecordsCsv } from '@/domain/recordsCsv';
import type { OutputFile } from '@/platform/fileSystem';
import type { Database } from '@/platform/sqlite';

export async function createCsvFile(database: Database, language: Language): Promise<OutputFile> {
  const records = await database.runRead((connection) => listRecords(connection, { range: ALL_DATES }));
  return {
    name: `semai-records-${formatFileTimestamp(new Date())}.csv`,
    mimeType: 'text/csv',
    bytes: encodeUtf8(formatRecordsCsv(records, language)),
  };
}
