import { insertRecords, listRecords } from '@/db/recordsRepository';
import { BYTES_PER_MEGABYTE, decodeUtf8 } from '@/domain/bytes';
import type { CsvError } from '@/domain/csv/csvError';
import { partitionDrafts } from '@/domain/csv/duplicates';
import { findDateRange } from '@/domain/dates';
import { createRecord, type RecordDraft } from '@/domain/record';
import { parseRecordsCsv, rejectFile, type CsvOptions, type ParsedCsv } from '@/domain/recordsCsv';
import type { PickedFile } from '@/platform/fileSystem';
import type { Services } from '@/platform/services';
import type { Database } from '@/platform/sqlite';

export const MAX_CSV_MEGABYTES = 32;

/** The first bytes of a zip file (.xlsx, .ods, .numbers) and of a compound file (.xls). */
const SPREADSHEET_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export type ImportPlan = { newDrafts: RecordDraft[]; duplicateDrafts: RecordDraft[]; errors: CsvError[] };

async function parseCsvFile(file: PickedFile, options: CsvOptions): Promise<ParsedCsv> {
  if (file.size > MAX_CSV_MEGABYTES * BYTES_PER_MEGABYTE) return rejectFile('fileTooLarge');

  const bytes = await file.readBytes();
  if (SPREADSHEET_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    return rejectFile('spreadsheetFile');
  }

  let text: string;
  try {
    text = decodeUtf8(bytes);
  } catch {
    return rejectFile('unsupportedEncoding');
  }
  return parseRecordsCsv(text, options);
}

/** Works out what importing `file` would add. It writes nothing. */
export async function planCsvImport(
  database: Database,
  file: PickedFile,
  options: CsvOptions,
): Promise<ImportPlan> {
  const { records, errors } = await parseCsvFile(file, options);
  const range = findDateRange(records);
  const storedRecords = range
    ? await database.runRead((connection) => listRecords(connection, { range }))
    : [];
  return { ...partitionDrafts(records, storedRecords), errors };
}

export function importDrafts(
  { database, cryptoProvider }: Pick<Services, 'database' | 'cryptoProvider'>,
  drafts: RecordDraft[],
): Promise<void> {
  const timestamp = new Date().toISOString();
  const records = drafts.map((draft) => createRecord(draft, cryptoProvider.createUuid(), timestamp));
  return database.runTransaction((connection) => insertRecords(connection, records));
}
