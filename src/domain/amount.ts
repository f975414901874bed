import { Big } from 'big.js';

import { CURRENCY_CODES, CURRENCY_SYMBOLS, type CurrencyCode } from './currency';
import { SEPARATORS, type Language } from './language';

export type AmountError =
  | 'empty'
  | 'negative'
  | 'invalidCharacter'
  | 'invalidGrouping'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'zero'
  | 'tooLarge';

export type AmountResult<Value = string> = { ok: true; value: Value } | { ok: false; error: AmountError };

export type AmountOptions = { language: Language; fractionDigits: number };

const CURRENCY_BY_MARKER = new Map(
  CURRENCY_CODES.flatMap((code) =>
    [code, CURRENCY_SYMBOLS[code] ?? code].map((marker) => [marker.toUpperCase(), code] as const),
  ),
);

// A dot after "Rp" abbreviates it ("Rp.500"); after any other marker it starts a fraction ("$.50").
const LEADING_MARKER = /^(?:(rp)\.?|([a-z$€£¥₹]+))\s*/i;
const TRAILING_MARKER = /\s?([a-z$€£¥₹]{1,3})$/i;

/** Groups of three (1,500,000) or the South Asian lakh form (15,00,000), with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

/** Separates a leading or trailing currency code or symbol from the number in `text`. */
export function splitCurrencyMarker(text: string): { currency: CurrencyCode | null; numberText: string } {
  const trimmedText = text.trim();
  const match = LEADING_MARKER.exec(trimmedText) ?? TRAILING_MARKER.exec(trimmedText);
  const currency = CURRENCY_BY_MARKER.get((match?.[1] ?? match?.[2] ?? '').toUpperCase());
  return match && currency
    ? { currency, numberText: trimmedText.replace(match[0], '').trim() }
    : { currency: null, numberText: trimmedText };
}

function normalizeNumberText(text: string, language: Language): string {
  return (
    splitCurrencyMarker(text)
      // Both Arabic-Indic digit blocks start at a multiple of 16.
      .numberText.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, SEPARATORS[language].decimal)
      .replace(/[\s\u066c]+/g, ' ')
      // Drops the Indonesian ",-" suffix, and a separator whose digits are not typed yet.
      .replace(/(\d)[.,]-{0,2}$/, '$1')
  );
}

/** Returns the index of the decimal separator in `text`, -1 without one, or null if it is ambiguous. */
function findDecimalIndex(text: string, { language, fractionDigits }: AmountOptions): number | null {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text.charAt(index);
  if (index === -1 || text.indexOf(separator) !== index) return -1;

  const resemblesGrouping = /^[1-9]\d*[.,]\d{3}$/.test(text);
  if (!resemblesGrouping) return index;

  const allowsThreeDecimals = fractionDigits >= 3;
  if (separator === SEPARATORS[language].grouping) return allowsThreeDecimals ? null : -1;
  return allowsThreeDecimals ? index : null;
}

/** Reads a typed, pasted or imported non-negative number into a plain decimal string such as '1500000.5'. */
export function parseAmount(text: string, options: AmountOptions): AmountResult {
  const numberText = normalizeNumberText(text, options.language);
  if (numberText === '') return { ok: false, error: 'empty' };
  if (/^[-−(].*\d/.test(numberText)) return { ok: false, error: 'negative' };
  if (/[^\d., ]/.test(numberText) || !/\d/.test(numberText)) return { ok: false, error: 'invalidCharacter' };

  const decimalIndex = findDecimalIndex(numberText, options);
  if (decimalIndex === null) return { ok: false, error: 'ambiguousSeparator' };

  const integer = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fraction = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  if (/\D/.test(fraction) || (/\D/.test(integer) && !GROUPED_INTEGER.test(integer))) {
    return { ok: false, error: 'invalidGrouping' };
  }
  // Spreadsheets append ".00" even in a currency without minor units.
  if (fraction.length > options.fractionDigits && fraction !== '00') {
    return { ok: false, error: 'tooManyDecimals' };
  }
  return { ok: true, value: new Big(`0${integer.replace(/\D/g, '')}.${fraction}0`).toFixed() };
}
