import { isIsoDate } from '../dates';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// prettier-ignore
const MONTH_NAME_PATTERNS = [
  /^jan/, /^[fp]eb/, /^mar/, /^apr/, /^(may|mei)/, /^jun/, /^jul/, /^(aug|ag[ust])/, /^sep/, /^o[ck]t/, /^no[vp]/, /^de[cs]/,
];
const LEADING_WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun|sen|sel|rab|kam|jum|sab|min|ahad)[a-z'’]*/;
const TRAILING_TIME =
  /(\d)(t|,? )\d{1,2}[:.]\d{2}([:.]\d{2}(\.\d+)?)? ?(am|pm|wib|wita|wit|z|[+-]\d{2}:?\d{2})?$/;

function splitDateParts(cell: string): string[] {
  return (
    cell
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .trim()
      .replace(LEADING_WEEKDAY, '')
      .replace(TRAILING_TIME, '$1')
      .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
      .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
      .match(/\d+|[a-z]+/g) ?? []
  );
}

function isDayOrMonthNumber(part: string): boolean {
  return /^\d{1,2}$/.test(part);
}

/** Returns the parts as year, month, day. `dateOrder` applies only if the day and the month are both numbers. */
function orderDateParts(
  [first = '', second = '', third = '']: string[],
  dateOrder: DateOrder,
): [string, string, string] {
  if (/^\d{4}$/.test(first)) return [first, second, third];
  const isMonthFirst = !isDayOrMonthNumber(first) || (isDayOrMonthNumber(second) && dateOrder === 'mdy');
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

/** Returns the ISO date in `cell`, or null. A two-digit year is in the 2000s, and a time of day is ignored. */
export function parseDateCell(cell: string, dateOrder: DateOrder): string | null {
  const parts = splitDateParts(cell);
  if (parts.length !== 3) return null;
  const [year, month, day] = orderDateParts(parts, dateOrder);
  const monthNumber = isDayOrMonthNumber(month)
    ? month
    : String(MONTH_NAME_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1);
  const isoDate = `${year.length === 2 ? `20${year}` : year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(isoDate) ? isoDate : null;
}

/** Takes the order from the cells that are valid in only one. Without such evidence, names an ambiguous cell. */
export function inferDateOrder(cells: string[]): { dateOrder: DateOrder } | { ambiguousCell: string } {
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: string | undefined;
  for (const cell of new Set(cells)) {
    const dayFirstDate = parseDateCell(cell, 'dmy');
    const monthFirstDate = parseDateCell(cell, 'mdy');
    if (dayFirstDate === monthFirstDate) continue;
    if (dayFirstDate && monthFirstDate) ambiguousCell ??= cell;
    else provenOrders.add(dayFirstDate ? 'dmy' : 'mdy');
  }
  const [dateOrder = 'dmy'] = provenOrders;
  return ambiguousCell !== undefined && provenOrders.size !== 1 ? { ambiguousCell } : { dateOrder };
}
