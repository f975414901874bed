import type { TFunction } from 'i18next';

import type { AmountError } from '@/domain/amount';
import { MAX_AMOUNT } from '@/domain/money';
import type { GivingRecord } from '@/domain/record';
import type { Reflection } from '@/domain/reflection';

/** Returns the zakat type if the record has one, and otherwise its category. */
export function getCategoryLabel(
  t: TFunction,
  { category, zakatType }: Pick<GivingRecord, 'category' | 'zakatType'>,
): string {
  return zakatType ? t(`zakatTypes.${zakatType}.title`) : t(`categories.${category}`);
}

export function getAmountErrorMessage(t: TFunction, error: AmountError, fractionDigits: number): string {
  if (error === 'tooManyDecimals' && fractionDigits === 0) return t('amountErrors.wholeNumber');
  return t(`amountErrors.${error}`, { fractionDigits, maxAmount: MAX_AMOUNT });
}

export function getReflectionSource(t: TFunction, { type, source }: Reflection): string {
  return type === 'quran' ? t('reflections.verseSource', { source }) : source;
}

/** Returns the line below the source: the translation of a verse, or the narrator of a hadith. */
export function getReflectionCredit(
  t: TFunction,
  { type, narrator, qualifier }: Reflection,
): string | undefined {
  if (type === 'quote') return undefined;
  return type === 'quran'
    ? t('reflections.verseCredit')
    : t(`reflections.hadithCredit.${qualifier ?? 'whole'}`, { narrator });
}
