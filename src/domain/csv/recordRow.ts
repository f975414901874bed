import { splitCurrencyMarker } from '../amount';
import { getCurrencyName, type CurrencyCode } from '../currency';
import type { Language } from '../language';
import { parseRecordAmount } from '../money';
import { findTextError, MAX_DESCRIPTION_LENGTH, MAX_RECIPIENT_LENGTH, type RecordDraft } from '../record';
import { normalizeWords, unescapeCell } from './cellText';
import type { CsvError } from './csvError';
import { parseDateCell, type DateOrder } from './dateCell';
import { getCell, type CsvHeader, type CsvRow } from './table';
import { findCategory, findZakatType, type Column } from './vocabulary';

export type RowOptions = {
  language: Language;
  currency: CurrencyCode;
  currentDate: string;
  dateOrder: DateOrder;
};

type CellError = Omit<CsvError, 'line'>;
type CellResult<Field extends keyof RecordDraft> = Pick<RecordDraft, Field> | CellError;

/** Returns the currency that `text` names. A bare "$" names `localCurrency` if that is a dollar or a peso. */
export function findNamedCurrency(text: string, localCurrency: CurrencyCode): CurrencyCode | null {
  const { currency } = splitCurrencyMarker(text);
  const isLocalSymbol =
    currency === 'USD' && text.includes('$') && /Dollar|Peso/.test(getCurrencyName(localCurrency, 'en'));
  return isLocalSymbol ? localCurrency : currency;
}

function parseMoneyCells(
  amountCell: string,
  currencyCell: string,
  options: RowOptions,
): CellResult<'amount' | 'currency'> {
  const columnCurrency = findNamedCurrency(currencyCell.replace(/rupiah/i, 'IDR'), options.currency);
  if (currencyCell !== '' && !columnCurrency) return { cause: 'unknownCurrency', value: currencyCell };

  const rowCurrency = columnCurrency ?? options.currency;
  const currency = findNamedCurrency(amountCell, rowCurrency) ?? rowCurrency;
  if (columnCurrency && currency !== columnCurrency) return { cause: 'currencyMismatch', value: amountCell };

  const amount = parseRecordAmount(amountCell, options.language, currency);
  return amount.ok ? { amount: amount.value, currency } : { cause: amount.error, value: amountCell };
}

function parseCategoryCells(categoryCell: string, typeCell: string): CellResult<'category' | 'zakatType'> {
  // A category such as "Zakat Fitrah" names the type too.
  const typeInCategory = findZakatType(categoryCell);
  const category =
    typeInCategory && /zaka[th]|fith?r/i.test(categoryCell) ? 'zakat' : findCategory(categoryCell);
  if (!category)
    return { cause: categoryCell === '' ? 'emptyCategory' : 'unknownCategory', value: categoryCell };
  if (normalizeWords(typeCell) === '') return { category, zakatType: typeInCategory ?? null };

  const zakatType = findZakatType(typeCell);
  return zakatType && category === 'zakat'
    ? { category, zakatType }
    : { cause: 'unknownZakatType', value: typeCell };
}

/** An unquoted "12,500" in a comma-separated file is two cells, and would otherwise be read as 12. */
function isAmountSplit({ delimiter, columns }: CsvHeader, { cells }: CsvRow): boolean {
  const index = columns.indexOf('amount');
  const resemblesGrouping = /^\D*\d{1,3},\d{3}(\.\d+)?$/.test(cells.slice(index, index + 2).join(delimiter));
  // A column that Semai does not read, such as a running balance, can hold a number of its own.
  const isOwnColumn =
    columns[index + 1] === undefined && cells.length === columns.length && !cells[index + 1]?.startsWith('0');
  return resemblesGrouping && !isOwnColumn;
}

function hasExtraCells(header: CsvHeader, row: CsvRow): boolean {
  return (
    row.cells.slice(header.cells.length).some((cell) => cell.trim() !== '') || isAmountSplit(header, row)
  );
}

export function parseRecordRow(header: CsvHeader, row: CsvRow, options: RowOptions): RecordDraft | CellError {
  const readCell = (column: Column): string => unescapeCell(getCell(header, row, column));
  if (hasExtraCells(header, row)) return { cause: 'extraCells', value: '' };

  const dateCell = readCell('date');
  const date = parseDateCell(dateCell, options.dateOrder);
  if (!date) return { cause: dateCell === '' ? 'emptyDate' : 'invalidDate', value: dateCell };
  if (date > options.currentDate) return { cause: 'futureDate', value: dateCell };

  const classification = parseCategoryCells(readCell('category'), readCell('zakatType'));
  if ('cause' in classification) return classification;

  const money = parseMoneyCells(readCell('amount'), readCell('currency'), options);
  if ('cause' in money) return money;

  const recipient = readCell('recipient');
  const description = readCell('description');
  if (findTextError(recipient, MAX_RECIPIENT_LENGTH)) return { cause: 'recipientTooLong', value: '' };
  if (findTextError(description, MAX_DESCRIPTION_LENGTH)) return { cause: 'descriptionTooLong', value: '' };

  return {
    date,
    ...classification,
    ...money,
    recipient: recipient || null,
    description,
    calcSnapshotId: null,
  };
}
