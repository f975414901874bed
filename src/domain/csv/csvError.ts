import type { AmountError } from '../amount';

/** These causes reject the whole file. */
const FILE_ERROR_CAUSES = [
  'fileTooLarge',
  'spreadsheetFile',
  'unsupportedEncoding',
  'missingColumns',
  'duplicateColumn',
  'unclosedQuote',
  'ambiguousDateOrder',
] as const;

type RowErrorCause =
  | AmountError
  | 'extraCells'
  | 'emptyDate'
  | 'invalidDate'
  | 'futureDate'
  | 'emptyCategory'
  | 'unknownCategory'
  | 'unknownZakatType'
  | 'unknownCurrency'
  | 'currencyMismatch'
  | 'recipientTooLong'
  | 'descriptionTooLong';

export type CsvErrorCause = (typeof FILE_ERROR_CAUSES)[number] | RowErrorCause;

/** `line` counts from 1. `value` is the offending text. */
export type CsvError = { line: number; cause: CsvErrorCause; value: string };

export function isFileError({ cause }: CsvError): boolean {
  return FILE_ERROR_CAUSES.some((fileCause) => fileCause === cause);
}
