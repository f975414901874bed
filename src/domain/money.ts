import { Big } from 'big.js';

import { parseAmount, type AmountOptions, type AmountResult } from './amount';
import { getFractionDigits, type CurrencyCode } from './currency';
import type { Language } from './language';

/** The largest record amount or calculator input, in major units. */
export const MAX_AMOUNT = 1_000_000_000_000;

export function getMaxMinorUnits(currency: CurrencyCode): number {
  return MAX_AMOUNT * 10 ** getFractionDigits(currency);
}

/** Converts a decimal string in major units to minor units, rounding half up. */
export function toMinorUnits(decimal: string, currency: CurrencyCode): bigint {
  return BigInt(new Big(decimal).times(10 ** getFractionDigits(currency)).toFixed(0, Big.roundHalfUp));
}

export function toMajorUnits(minorUnits: number | bigint, currency: CurrencyCode): string {
  return new Big(`${minorUnits}e-${getFractionDigits(currency)}`).toFixed();
}

/** Reads a number from 0 to MAX_AMOUNT. */
export function parseBoundedAmount(text: string, options: AmountOptions): AmountResult {
  const result = parseAmount(text, options);
  return result.ok && new Big(result.value).gt(MAX_AMOUNT) ? { ok: false, error: 'tooLarge' } : result;
}

/** Reads a record's amount into minor units. */
export function parseRecordAmount(
  text: string,
  language: Language,
  currency: CurrencyCode,
): AmountResult<number> {
  const result = parseBoundedAmount(text, { language, fractionDigits: getFractionDigits(currency) });
  if (!result.ok) return result;
  if (result.value === '0') return { ok: false, error: 'zero' };
  return { ok: true, value: Number(toMinorUnits(result.value, currency)) };
}
