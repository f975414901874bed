import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFractionDigits } from '@/domain/currency';
import { countDaysBetween } from '@/domain/dates';
import { parseBoundedAmount, toMinorUnits } from '@/domain/money';
import { formatEditableDecimal, formatMoney } from '@/domain/numberFormat';
import type { Commodity } from '@/domain/preferences';
import { getAmountErrorMessage } from '@/i18n/labels';
import { useCurrentDate } from '@/state/currentDateStore';
import { usePreferencesStore } from '@/state/preferencesStore';
import { useSettingsStore } from '@/state/settingsStore';

import { useFormat } from '../useFormat';
import { useUpdatePreferences } from '../useUpdatePreferences';

export type NumberFieldState = {
  text: string;
  setText: (text: string) => void;
  /** A decimal string; '0' while the field is empty or invalid. */
  value: string;
  formattedValue: string;
  error?: string;
  isDirty: boolean;
};

/** `ageText` says how old a remembered price is, until the user edits it. */
export type PriceFieldState = NumberFieldState & { ageText?: string };

export function useNumberField(fractionDigits: number, initialValue = '0'): NumberFieldState {
  const { t } = useTranslation();
  const { language, formatNumber } = useFormat();
  const [initialText] = useState(initialValue === '0' ? '' : formatEditableDecimal(initialValue, language));
  const [text, setText] = useState(initialText);

  const result = parseBoundedAmount(text, { language, fractionDigits });
  const value = result.ok ? result.value : '0';
  const error =
    result.ok || result.error === 'empty'
      ? undefined
      : getAmountErrorMessage(t, result.error, fractionDigits);
  return { text, setText, value, formattedValue: formatNumber(value), error, isDirty: text !== initialText };
}

type RangeOptions = { fractionDigits: number; maxValue: number; initialValue: number };

/** A required number from 1 to `maxValue`. While it is invalid, `value` is '1'. */
export function useRangeField({ fractionDigits, maxValue, initialValue }: RangeOptions): NumberFieldState {
  const { t } = useTranslation();
  const field = useNumberField(fractionDigits, String(initialValue));
  if (Number(field.value) >= 1 && Number(field.value) <= maxValue) return field;
  return { ...field, value: '1', error: field.error ?? t('amountErrors.outOfRange', { maxValue }) };
}

/** A field for money in the currency of Settings. */
export function useMoneyField(initialValue?: string): NumberFieldState {
  const { language } = useFormat();
  const currency = useSettingsStore((settings) => settings.currency);
  const field = useNumberField(getFractionDigits(currency), initialValue);
  return { ...field, formattedValue: formatMoney(toMinorUnits(field.value, currency), currency, language) };
}

/** A money field that starts with the price last entered in this currency, and remembers each change. */
export function usePriceField(commodity: Commodity): PriceFieldState {
  const { t } = useTranslation();
  const { language } = useFormat();
  const currentDate = useCurrentDate();
  const currency = useSettingsStore((settings) => settings.currency);
  const updatePreferences = useUpdatePreferences();
  const [rememberedPrice] = useState(() => usePreferencesStore.getState().prices[currency]?.[commodity]);
  const field = useMoneyField(rememberedPrice?.value);

  function setText(text: string): void {
    field.setText(text);
    const result = parseBoundedAmount(text, { language, fractionDigits: getFractionDigits(currency) });
    // An emptied field forgets the price. Otherwise erasing 1000000 digit by digit would leave a price of 1.
    const price =
      result.ok && result.value !== '0' ? { value: result.value, enteredOn: currentDate } : undefined;
    const { prices } = usePreferencesStore.getState();
    updatePreferences({ prices: { ...prices, [currency]: { ...prices[currency], [commodity]: price } } });
  }

  function getAgeText(): string | undefined {
    if (!rememberedPrice || field.isDirty) return undefined;
    const price = t(`calculators.prices.${commodity}`);
    const count = countDaysBetween(rememberedPrice.enteredOn, currentDate);
    return count > 0
      ? t('calculators.priceAge', { price, count })
      : t('calculators.priceFromToday', { price });
  }

  // A price is stored as it is typed, so leaving the screen discards nothing.
  return { ...field, setText, isDirty: false, ageText: getAgeText() };
}
