// Each function takes the most recently added records, latest first.
import type { CurrencyCode } from './currency';
import type { Category, GivingRecord } from './record';

const QUICK_AMOUNT_COUNT = 4;
const RECIPIENT_COUNT = 5;

/** Zakat is never preselected, so that a gift cannot be recorded as zakat by accident. */
export function suggestCategory(recentRecords: GivingRecord[]): Category {
  return recentRecords.find((record) => record.category !== 'zakat')?.category ?? 'sadaqah';
}

/** Returns the most frequent Infaq and Sadaqah amounts in `currency`, smallest first. */
export function suggestAmounts(recentRecords: GivingRecord[], currency: CurrencyCode): number[] {
  const countByAmount = new Map<number, number>();
  for (const record of recentRecords) {
    if (record.currency === currency && record.category !== 'zakat') {
      countByAmount.set(record.amount, (countByAmount.get(record.amount) ?? 0) + 1);
    }
  }
  return [...countByAmount]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, QUICK_AMOUNT_COUNT)
    .map(([amount]) => amount)
    .sort((first, second) => first - second);
}

/** Returns the latest recipients that contain `typedText`, other than `typedText` itself. */
export function suggestRecipients(recentRecords: GivingRecord[], typedText: string): string[] {
  const recipients = new Set(recentRecords.flatMap((record) => record.recipient ?? []));
  return [...recipients]
    .filter(
      (recipient) =>
        recipient !== typedText && recipient.toLowerCase().includes(typedText.trim().toLowerCase()),
    )
    .slice(0, RECIPIENT_COUNT);
}
