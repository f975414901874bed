import { getCurrencyPrefix, type CurrencyCode } from '@/domain/currency';
import { formatDate, type DateRange, type DateStyle } from '@/domain/dates';
import type { Language } from '@/domain/language';
import { formatDecimal, formatMoney } from '@/domain/numberFormat';
import { usePreferencesStore } from '@/state/preferencesStore';

export const AMOUNT_MASK = '••••';

type Format = {
  language: Language;
  amountsHidden: boolean;
  /** Formats a stored amount, or masks it while amounts are hidden. */
  formatStoredMoney: (minorUnits: number | bigint, currency: CurrencyCode) => string;
  formatNumber: (value: number | string) => string;
  formatDate: (value: string, style: DateStyle) => string;
  formatRange: (range: DateRange) => string;
};

/** Returns formatters for the app's language. */
export function useFormat(): Format {
  const language = usePreferencesStore((preferences) => preferences.language);
  const amountsHidden = usePreferencesStore((preferences) => preferences.amountsHidden);
  return {
    language,
    amountsHidden,
    formatStoredMoney: (minorUnits, currency) =>
      amountsHidden ? getCurrencyPrefix(currency) + AMOUNT_MASK : formatMoney(minorUnits, currency, language),
    formatNumber: (value) => formatDecimal(String(value), language),
    formatDate: (value, style) => formatDate(value, language, style),
    formatRange: ({ start, end }) =>
      [...new Set([start, end])].map((isoDate) => formatDate(isoDate, language, 'medium')).join(' – '),
  };
}
