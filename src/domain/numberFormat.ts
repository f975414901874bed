// Formatting works on decimal strings because Intl.NumberFormat in Hermes takes no BigInt.
import { Big } from 'big.js';

import { getCurrencyPrefix, getFractionDigits, type CurrencyCode } from './currency';
import { SEPARATORS, type Language } from './language';
import { toMajorUnits } from './money';

const COMPACT_UNITS = [
  { magnitude: 1e12, en: 'T', id: '\u00a0T' },
  { magnitude: 1e9, en: 'B', id: '\u00a0M' },
  { magnitude: 1e6, en: 'M', id: '\u00a0jt' },
  { magnitude: 1e3, en: 'K', id: '\u00a0rb' },
];

export function formatDecimal(decimal: string, language: Language): string {
  const [integer = '', fraction] = decimal.split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].grouping);
  return fraction ? groupedInteger + SEPARATORS[language].decimal + fraction : groupedInteger;
}

export function formatPercentage(rate: string, language: Language): string {
  return `${formatDecimal(new Big(rate).times(100).toFixed(), language)}%`;
}

/** Formats `decimal` for editing: no grouping, so that Backspace removes exactly one digit. */
export function formatEditableDecimal(decimal: string, language: Language): string {
  return decimal.replace('.', SEPARATORS[language].decimal);
}

export function formatEditableMoney(minorUnits: number, currency: CurrencyCode, language: Language): string {
  return formatEditableDecimal(toMajorUnits(minorUnits, currency), language);
}

/** Formats money without its currency. A zero fraction is omitted. */
export function formatMoneyNumber(
  minorUnits: number | bigint,
  currency: CurrencyCode,
  language: Language,
): string {
  const decimal = new Big(toMajorUnits(minorUnits, currency)).toFixed(getFractionDigits(currency));
  return formatDecimal(decimal.replace(/\.0+$/, ''), language);
}

export function formatMoney(minorUnits: number | bigint, currency: CurrencyCode, language: Language): string {
  if (minorUnits < 0) return `-${formatMoney(-minorUnits, currency, language)}`;
  return getCurrencyPrefix(currency) + formatMoneyNumber(minorUnits, currency, language);
}

/** Formats money as "8.45M". It rounds down, so it never overstates a total. */
export function formatCompactMoney(minorUnits: bigint, currency: CurrencyCode, language: Language): string {
  const value = new Big(toMajorUnits(minorUnits, currency));
  const unit = COMPACT_UNITS.find(({ magnitude }) => value.gte(magnitude));
  if (!unit) return formatMoneyNumber(minorUnits, currency, language);
  return formatDecimal(value.div(unit.magnitude).prec(3, Big.roundDown).toFixed(), language) + unit[language];
}
