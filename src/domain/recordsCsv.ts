// The format is specified in docs/input-formats.md.
import { unparse } from 'papaparse';

import { escapeCell } from './csv/cellText';
import type { CsvError, CsvErrorCause } from './csv/csvError';
import { inferDateOrder, type DateOrder } from './csv/dateCell';
import { findNamedCurrency, parseRecordRow, type RowOptions } from './csv/recordRow';
import { getCell, readCsvTable } from './csv/table';
import { CATEGORY_TERMS, COLUMN_TERMS, COLUMNS, ZAKAT_TYPE_TERMS, type Column } from './csv/vocabulary';
import type { Language } from './language';
import { formatEditableMoney } from './numberFormat';
import type { RecordDraft } from './record';

export type CsvOptions = Omit<RowOptions, 'dateOrder'> & { dateOrder?: DateOrder };
export type ParsedCsv = { records: RecordDraft[]; errors: CsvError[] };

/** Without a byte order mark, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Excel expects a semicolon wherever the decimal separator is a comma. */
const EXPORT_DELIMITERS: Record<Language, string> = { en: ',', id: ';' };

function formatRow(record: RecordDraft, language: Language): string[] {
  const cells: Record<Column, string> = {
    date: record.date,
    category: CATEGORY_TERMS[record.category][language],
    zakatType: record.zakatType ? ZAKAT_TYPE_TERMS[record.zakatType][language] : '',
    recipient: escapeCell(record.recipient ?? ''),
    description: escapeCell(record.description),
    amount: formatEditableMoney(record.amount, record.currency, language),
    currency: record.currency,
  };
  return COLUMNS.map((column) => cells[column]);
}

export function formatRecordsCsv(records: RecordDraft[], language: Language): string {
  const header = COLUMNS.map((column) => COLUMN_TERMS[column][language]);
  const csv = unparse([header, ...records.map((record) => formatRow(record, language))], {
    delimiter: EXPORT_DELIMITERS[language],
    // Quoted text stays in one cell if a spreadsheet splits at another delimiter.
    quotes: COLUMNS.map((column) => column === 'recipient' || column === 'description'),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

export function rejectFile(cause: CsvErrorCause): ParsedCsv {
  return { records: [], errors: [{ line: 1, cause, value: '' }] };
}

export function parseRecordsCsv(text: string, options: CsvOptions): ParsedCsv {
  // NUL characters mean UTF-16 or binary content.
  if (text.includes('\0')) return rejectFile('unsupportedEncoding');

  const table = readCsvTable(text, options.language);
  if ('cause' in table) return { records: [], errors: [table] };
  const { header, rows } = table;

  const dateCells = rows.map((row) => getCell(header, row, 'date'));
  const order = options.dateOrder ? { dateOrder: options.dateOrder } : inferDateOrder(dateCells);
  if ('ambiguousCell' in order) {
    const { line } = rows[dateCells.indexOf(order.ambiguousCell)] ?? header;
    return {
      records: [],
      errors: [{ line, cause: 'ambiguousDateOrder', value: order.ambiguousCell.trim() }],
    };
  }

  const amountUnit = /\(([^()]*)\)/.exec(getCell(header, header, 'amount'))?.[1] ?? '';
  const rowOptions = {
    ...options,
    ...order,
    currency: findNamedCurrency(amountUnit, options.currency) ?? options.currency,
  };
  const parsedCsv: ParsedCsv = { records: [], errors: [] };
  for (const row of rows) {
    const result = parseRecordRow(header, row, rowOptions);
    if ('cause' in result) parsedCsv.errors.push({ line: row.line, ...result });
    else parsedCsv.records.push(result);
  }
  return parsedCsv;
}
