import * as v from 'valibot';

// Exponents are ISO 4217 and names are Unicode CLDR. Stored amounts depend on the exponents, so an
// entry is never removed and its exponent never changes. Intl is no substitute: it varies by OS.
import CURRENCIES from './currencies.json';
import type { Language } from './language';

export type CurrencyCode = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as CurrencyCode[];
const COMMON_CURRENCY_CODES: CurrencyCode[] = ['IDR', 'MYR', 'SGD', 'SAR', 'AED', 'USD', 'EUR', 'GBP'];

export const CURRENCY_SYMBOLS: Partial<Record<CurrencyCode, string>> = {
  AUD: 'A$',
  BND: 'B$',
  CAD: 'CA$',
  EUR: '€',
  GBP: '£',
  IDR: 'Rp',
  INR: '₹',
  JPY: '¥',
  MYR: 'RM',
  SGD: 'S$',
  USD: '$',
};

export function isCurrencyCode(value: unknown): value is CurrencyCode {
  return typeof value === 'string' && Object.hasOwn(CURRENCIES, value);
}

export const currencySchema = v.custom<CurrencyCode>(isCurrencyCode);

export function getFractionDigits(currency: CurrencyCode): number {
  return CURRENCIES[currency].exponent;
}

export function getCurrencyName(currency: CurrencyCode, language: Language): string {
  return CURRENCIES[currency][language];
}

/** Returns the text before an amount: the symbol, or the code and a no-break space. */
export function getCurrencyPrefix(currency: CurrencyCode): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
}

/** Returns the currencies whose code, symbol or name in either language contains `query`. */
export function searchCurrencies(query: string): CurrencyCode[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  return [...new Set([...COMMON_CURRENCY_CODES, ...CURRENCY_CODES])].filter((code) =>
    [code, getCurrencyPrefix(code), CURRENCIES[code].en, CURRENCIES[code].id].some((text) =>
      text.toLowerCase().includes(lowerCaseQuery),
    ),
  );
}
