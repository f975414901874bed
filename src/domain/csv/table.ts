import { parse } from 'papaparse';

import type { Language } from '../language';
import type { CsvError } from './csvError';
import { COLUMN_TERMS, findColumn, type Column } from './vocabulary';

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS: Column[] = ['date', 'category', 'amount'];

/** The header is within this many lines of the start of the file. */
const MAX_HEADER_LINE = 100;

export type CsvRow = { line: number; cells: string[] };
export type CsvHeader = CsvRow & { delimiter: string; columns: (Column | undefined)[] };
type CsvTable = { header: CsvHeader; rows: CsvRow[] };

type HeaderCandidate = CsvHeader & { missingColumns: Column[] };

/** Returns the line and the delimiter that name the most required columns. */
function findHeader(lines: string[]): HeaderCandidate {
  return lines
    .flatMap((lineText, index) =>
      DELIMITERS.map((delimiter): HeaderCandidate => {
        const [cells = []] = parse<string[]>(lineText, { delimiter }).data;
        const columns = cells.map(findColumn);
        const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
        return { line: index + 1, cells, columns, delimiter, missingColumns };
      }),
    )
    .reduce((best, candidate) =>
      candidate.missingColumns.length < best.missingColumns.length ? candidate : best,
    );
}

function findHeaderError(
  { line, cells, columns, missingColumns }: HeaderCandidate,
  language: Language,
): CsvError | null {
  if (missingColumns.length > 0) {
    return {
      line,
      cause: 'missingColumns',
      value: missingColumns.map((column) => COLUMN_TERMS[column][language]).join(', '),
    };
  }
  const duplicate = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (!duplicate) return null;
  return {
    line,
    cause: 'duplicateColumn',
    value: cells.filter((_, index) => columns[index] === duplicate).join(', '),
  };
}

/** Splits `text` into its header and the non-empty rows below it. */
export function readCsvTable(text: string, language: Language): CsvTable | CsvError {
  // Splitting at LF also reads a file that mixes LF and CRLF; the CR is removed below.
  const newline = text.includes('\n') ? '\n' : '\r';
  const leadingLines = text.split(newline, MAX_HEADER_LINE);
  const header = findHeader(leadingLines);
  const headerError = findHeaderError(header, language);
  if (headerError) return headerError;

  const body = text.slice(leadingLines.slice(0, header.line).join(newline).length + 1);
  const { data, errors } = parse<string[]>(body, { delimiter: header.delimiter, newline });
  const rows: CsvRow[] = [];
  let line = header.line + 1;
  for (const [index, cells] of data.entries()) {
    // After a stray quote the parser merges the following rows, so none of them can be trusted.
    if (errors[0]?.row === index) return { line, cause: 'unclosedQuote', value: '' };
    cells.push((cells.pop() ?? '').replace(/\r$/, ''));
    const rowText = cells.join('');
    if (rowText.trim() !== '') rows.push({ line, cells });
    line += rowText.split(newline).length;
  }
  return { header, rows };
}

export function getCell(header: CsvHeader, row: CsvRow, column: Column): string {
  return row.cells[header.columns.indexOf(column)] ?? '';
}
